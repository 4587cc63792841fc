// Calendar arithmetic on `yyyy-MM-dd` strings. It uses UTC day numbers, so no time zone affects it.

export const MINUTE_MS = 60_000;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

/** Returns the number of days from 1970-01-01 to `date`. */
export function getEpochDay(date) {
  return Date.parse(date) / DAY_MS;
}

/** The inverse of `getEpochDay`. */
export function formatEpochDay(epochDay) {
  return new Date(epochDay * DAY_MS).toISOString().slice(0, 10);
}

/** Returns the date `dayCount` days after `date`. `dayCount` may be negative. */
export function addDays(date, dayCount) {
  return formatEpochDay(getEpochDay(date) + dayCount);
}

/** Returns the earlier of two dates. */
export function getEarlierDate(firstDate, secondDate) {
  return firstDate < secondDate ? firstDate : secondDate;
}

/** Returns the later of two dates. */
export function getLaterDate(firstDate, secondDate) {
  return firstDate > secondDate ? firstDate : secondDate;
}

/** Returns true when `date` is in [fromDate, toDate]. */
export function isDateInRange(date, { fromDate, toDate }) {
  return fromDate <= date && date <= toDate;
}

/** Returns the number of dates in [fromDate, toDate]. */
export function countDays(fromDate, toDate) {
  return getEpochDay(toDate) - getEpochDay(fromDate) + 1;
}

/** Returns every date in [fromDate, toDate]. */
export function listDates(fromDate, toDate) {
  return Array.from({ length: countDays(fromDate, toDate) }, (_, index) =>
    addDays(fromDate, index),
  );
}

/** Returns 0 for Monday to 6 for Sunday. Epoch day 0 is a Thursday. */
export function getWeekday(date) {
  return (getEpochDay(date) + 3) % 7;
}

/** Returns the Monday of the week that contains `date`. */
export function getWeekStartDate(date) {
  return addDays(date, -getWeekday(date));
}

/** Returns Monday to Sunday of the week that contains `date`. */
export function getWeekRange(date) {
  const fromDate = getWeekStartDate(date);
  return { fromDate, toDate: addDays(fromDate, 6) };
}

/** Returns the first and last date of the month `monthOffset` months after the month of `date`. */
export function getMonthRange(date, monthOffset = 0) {
  const [year, month] = date.split('-').map(Number);
  return {
    fromDate: formatEpochDay(Date.UTC(year, month - 1 + monthOffset, 1) / DAY_MS),
    toDate: formatEpochDay(Date.UTC(year, month + monthOffset, 0) / DAY_MS),
  };
}

/** Returns the number of Monday–Sunday weeks from the week of 1970-01-01 to that of `epochDay`. */
export function getEpochWeek(epochDay) {
  return Math.floor((epochDay + 3) / 7);
}

/** Returns the epoch day of the Monday of `epochWeek`. */
export function getEpochWeekStartDay(epochWeek) {
  return epochWeek * 7 - 3;
}

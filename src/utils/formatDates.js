import { getEpochDay, getLocalDateTime } from '@rotaline/domain';
import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';
import { t } from 'i18next';

const RELATIVE_DAY_KEYS = { '-1': 'common.yesterday', 0: 'common.today', 1: 'common.tomorrow' };

/** Formats a `yyyy-MM-dd` date. It is parsed and printed in one zone, so the day never changes. */
function formatDatePattern(date, pattern) {
  return format(parseISO(date), pattern);
}

/** "Wed 10 March" */
export function formatDate(date) {
  return formatDatePattern(date, 'EEE d MMMM');
}

/** "Wednesday 10 March" */
export function formatLongDate(date) {
  return formatDatePattern(date, 'EEEE d MMMM');
}

/** "Wed 10 Mar 2027" */
export function formatDateWithYear(date) {
  return formatDatePattern(date, 'EEE d MMM yyyy');
}

/** "10 March" */
export function formatDayMonth(date) {
  return formatDatePattern(date, 'd MMMM');
}

/** "March 2027" */
export function formatMonth(date) {
  return formatDatePattern(date, 'MMMM yyyy');
}

/** "Wed" */
export function formatWeekday(date) {
  return formatDatePattern(date, 'EEE');
}

/** "10" */
export function formatDayOfMonth(date) {
  return formatDatePattern(date, 'd');
}

/** "Yesterday", "Today", "Tomorrow", "Fri 12 March" or, in another year, "Mon 3 Jan 2028". */
export function formatRelativeDate(date, today) {
  const key = RELATIVE_DAY_KEYS[getEpochDay(date) - getEpochDay(today)];
  if (key) return t(key);
  return isSameYear(date, today) ? formatDate(date) : formatDateWithYear(date);
}

/**
 * "Mon 8 March", "8 – 14 March", "29 March – 4 April" or "27 Dec 2027 – 2 Jan 2028". With `today`,
 * a range in another year also states its year.
 */
export function formatDateRange(fromDate, toDate, today = toDate) {
  if (!isSameYear(fromDate, toDate)) {
    return [fromDate, toDate].map((date) => formatDatePattern(date, 'd MMM yyyy')).join(' – ');
  }
  const yearSuffix = isSameYear(toDate, today) ? '' : formatDatePattern(toDate, ' yyyy');
  if (fromDate === toDate) return formatDate(fromDate) + yearSuffix;
  const isSameMonth = fromDate.slice(0, 7) === toDate.slice(0, 7);
  const fromText = isSameMonth ? formatDayOfMonth(fromDate) : formatDayMonth(fromDate);
  return `${fromText} – ${formatDayMonth(toDate)}${yearSuffix}`;
}

/** "06:00–14:00" */
export function formatTimeRange({ startTime, endTime }) {
  return `${startTime}–${endTime}`;
}

/** "Wed 10 March, 05:12" in `timeZone`, or "05:12" when the instant falls on `today`. */
export function formatInstant(instant, timeZone, today) {
  const { date, time } = getLocalDateTime(instant, timeZone);
  return date === today ? time : `${formatDate(date)}, ${time}`;
}

function isSameYear(firstDate, secondDate) {
  return firstDate.slice(0, 4) === secondDate.slice(0, 4);
}

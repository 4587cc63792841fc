import { partition } from 'es-toolkit';

import {
  DAY_MINUTES,
  doIntervalsOverlap,
  getMinuteOfDay,
  getWallClockMinutes,
  getWeekday,
} from '../time/index.js';

const WEEK_MINUTES = 7 * DAY_MINUTES;

// Returns an interval in wall-clock minutes from Monday 00:00.
function createWeekInterval(weekday, times) {
  const start = weekday * DAY_MINUTES + getMinuteOfDay(times.startTime);
  return { start, end: start + getWallClockMinutes(times) };
}

// Sunday night runs into Monday, so each row repeats in the previous and the next week.
function createSortedWindows(rows) {
  const windows = rows
    .map((row) => createWeekInterval(row.weekday, row))
    .sort((first, second) => first.start - second.start);
  return [-WEEK_MINUTES, 0, WEEK_MINUTES].flatMap((offset) =>
    windows.map(({ start, end }) => ({ start: start + offset, end: end + offset })),
  );
}

function isIntervalCovered(interval, sortedWindows) {
  let coveredUntil = interval.start;
  for (const { start, end } of sortedWindows) {
    if (start > coveredUntil) break;
    coveredUntil = Math.max(coveredUntil, end);
  }
  return coveredUntil >= interval.end;
}

/** Converts one member's Availability rows to the input of `matchesAvailability`. */
export function createAvailabilityIndex(availability) {
  const [availableRows, unavailableRows] = partition(availability, (row) => row.available);
  return {
    availableWindows: createSortedWindows(availableRows),
    unavailableWindows: createSortedWindows(unavailableRows),
  };
}

/**
 * Returns true when `shift` overlaps no unavailable window and, if the member has any available
 * windows, lies wholly inside them.
 */
export function matchesAvailability({ availableWindows, unavailableWindows }, shift) {
  if (availableWindows.length === 0 && unavailableWindows.length === 0) return true;
  const interval = createWeekInterval(getWeekday(shift.startDate), shift);
  if (unavailableWindows.some((other) => doIntervalsOverlap(other, interval))) return false;
  return availableWindows.length === 0 || isIntervalCovered(interval, availableWindows);
}

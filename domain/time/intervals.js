import { DomainError } from '../errors.js';
import { MINUTE_MS, addDays } from './dates.js';
import { getInstant } from './timeZones.js';

/**
 * Converts a shift's local times to instants. An `endTime` before `startTime` is on the next day.
 * Throws `invalidShiftTimes` when no time elapses between them.
 * @param {{ startDate: string, startTime: string, endTime: string, timeZone: string }} localTimes
 * @returns {{ startDate: string, startTime: string, endTime: string, start: number, end: number }}
 */
export function createShiftInterval({ startDate, startTime, endTime, timeZone }) {
  const endDate = endTime < startTime ? addDays(startDate, 1) : startDate;
  const start = getInstant({ date: startDate, time: startTime, timeZone });
  const end = getInstant({ date: endDate, time: endTime, timeZone });
  if (end > start) return { startDate, startTime, endTime, start, end };
  throw new DomainError(
    'invalidShiftTimes',
    `endTime ${endTime} must be after startTime ${startTime} on ${startDate} in ${timeZone}`,
    { startDate, startTime, endTime },
  );
}

/** Returns the shift's elapsed minutes minus its unpaid break. */
export function getPaidMinutes({ start, end, breakMinutes }) {
  return (end - start) / MINUTE_MS - (breakMinutes ?? 0);
}

/** Returns the shift's elapsed hours minus its unpaid break. */
export function getPaidHours(shift) {
  return getPaidMinutes(shift) / 60;
}

/** Intervals are half-open, [start, end), so two that touch do not overlap. */
export function doIntervalsOverlap(first, second) {
  return first.start < second.end && second.start < first.end;
}

import { partition } from 'es-toolkit';

import { DomainError } from '../errors.js';
import { doesLeaveAffectShift, doesLeaveCoverShift } from '../rules/index.js';
import { compareShiftsByStart } from '../shifts/index.js';
import { addDays, getInstant } from '../time/index.js';

/**
 * Converts local dates and times to a request's period. On a single date, a `toTime` before
 * `fromTime` is on the next day. Throws `invalidLeaveTimes` when no time elapses.
 * @param {{ fromDate: string, toDate: string, isAllDay: boolean, fromTime?: string, toTime?: string }} input
 * @param {string} timeZone
 */
export function createRequestPeriod({ fromDate, toDate, isAllDay, fromTime, toTime }, timeZone) {
  if (isAllDay) {
    const from = getInstant({ date: fromDate, time: '00:00', timeZone });
    const to = getInstant({ date: addDays(toDate, 1), time: '00:00', timeZone });
    return { isAllDay, from, to, fromDate, toDate, fromTime: null, toTime: null };
  }
  const endDate = fromDate === toDate && toTime < fromTime ? addDays(toDate, 1) : toDate;
  const from = getInstant({ date: fromDate, time: fromTime, timeZone });
  const to = getInstant({ date: endDate, time: toTime, timeZone });
  if (to <= from) {
    throw new DomainError(
      'invalidLeaveTimes',
      `toTime ${toTime} must be after fromTime ${fromTime} on ${fromDate} in ${timeZone}`,
    );
  }
  return { isAllDay, from, to, fromDate, toDate: endDate, fromTime, toTime };
}

/** Returns the `startDate` range of the shifts that `classifyLeaveShifts` needs. */
export function getLeaveShiftRange({ fromDate, toDate }) {
  return { fromDate: addDays(fromDate, -1), toDate };
}

function isPartlyWorked(leave, shift, now) {
  return shift.start <= now && !leave.isAllDay && !doesLeaveCoverShift(leave, shift);
}

/**
 * Classifies one member's shifts by what approving `leave` at `now` does to them.
 * @param {{ from: number, to: number, isAllDay: boolean }} leave
 * @param {import('../entities.js').Shift[]} memberShifts
 * @param {number} now
 * @returns {{ affectedShifts: object[], displacedShifts: object[], partlyWorkedShifts: object[], precedingShift: ?object }}
 *   The member leaves `displacedShifts` and stays on `partlyWorkedShifts`; `affectedShifts` is both.
 *   `precedingShift` is an unaffected night that runs into the first whole day.
 */
export function classifyLeaveShifts(leave, memberShifts, now) {
  const shifts = memberShifts
    .filter((shift) => shift.status !== 'cancelled')
    .sort(compareShiftsByStart);
  const [affectedShifts, otherShifts] = partition(shifts, (shift) =>
    doesLeaveAffectShift(leave, shift),
  );
  const [partlyWorkedShifts, displacedShifts] = partition(affectedShifts, (shift) =>
    isPartlyWorked(leave, shift, now),
  );
  const precedingShift =
    otherShifts.find((shift) => shift.start < leave.from && shift.end > leave.from) ?? null;
  return { affectedShifts, displacedShifts, partlyWorkedShifts, precedingShift };
}

/**
 * Splits whole-day leave into the days before `returnDate` and the days from it, each with its own
 * displaced shifts. Throws `invalidReturnDate` unless both parts have a day.
 * @param {{ leave: object, returnDate: string, displacedShifts: object[], timeZone: string }} input
 * @returns {[import('./entities.js').Request, import('./entities.js').Request]}
 */
export function splitLeave({ leave, returnDate, displacedShifts, timeZone }) {
  if (returnDate <= leave.fromDate || returnDate > leave.toDate) {
    const range = { fromDate: addDays(leave.fromDate, 1), toDate: leave.toDate };
    throw new DomainError(
      'invalidReturnDate',
      `returnDate must be in [${range.fromDate}, ${range.toDate}], received ${returnDate}`,
      range,
    );
  }

  function createPart(fromDate, toDate) {
    const period = createRequestPeriod({ fromDate, toDate, isAllDay: true }, timeZone);
    const shifts = displacedShifts.filter((shift) => doesLeaveAffectShift(period, shift));
    return {
      ...leave,
      ...period,
      displacedShiftIds: shifts.map(({ id }) => id),
      shiftCount: shifts.filter(({ status }) => status === 'published').length,
    };
  }
  return [
    createPart(leave.fromDate, addDays(returnDate, -1)),
    createPart(returnDate, leave.toDate),
  ];
}

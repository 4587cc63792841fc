import { orderBy, partition } from 'es-toolkit';

import { DomainError } from '../errors.js';
import { doesLeaveAffectShift, doesLeaveCoverShift } from '../rules/index.js';
import { compareShiftsByStart } from '../shifts/index.js';
import { addDays, getDayStart, getInstant } from '../time/index.js';

/**
 * Converts local dates and times to a request's period. On a single date, a `toTime` before
 * `fromTime` is on the next day. Throws `invalidLeaveTimes` when no time elapses.
 * @param {{ fromDate: string, toDate: string, isAllDay: boolean, fromTime?: string, toTime?: string }} input
 * @param {string} timeZone
 */
export function createRequestPeriod({ fromDate, toDate, isAllDay, fromTime, toTime }, timeZone) {
  if (isAllDay) {
    const from = getDayStart(fromDate, timeZone);
    const to = getDayStart(addDays(toDate, 1), timeZone);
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

/** Returns the `shiftCount` of leave that affects `shifts`. */
export function countPublishedShifts(shifts) {
  return shifts.filter(({ status }) => status === 'published').length;
}

function doesLeaveCoverPartOfShift(leave, shift) {
  return (
    !leave.isAllDay && doesLeaveAffectShift(leave, shift) && !doesLeaveCoverShift(leave, shift)
  );
}

/**
 * Returns the ids of the members of `shift` whose leave covers part of it and ends after `now`.
 * @param {import('../entities.js').Shift} shift
 * @param {import('./entities.js').Request[]} approvedLeave
 * @param {number} now
 */
export function listAbsentMemberIds(shift, approvedLeave, now) {
  const partialLeave = approvedLeave.filter(
    (leave) => leave.to > now && doesLeaveCoverPartOfShift(leave, shift),
  );
  return shift.memberIds.filter((id) => partialLeave.some(({ memberId }) => memberId === id));
}

/**
 * Classifies one member's shifts by what approving `leave` at `now` does to them.
 * @param {{ from: number, to: number, isAllDay: boolean }} leave
 * @param {import('../entities.js').Shift[]} memberShifts
 * @param {number} now
 * @param {import('./entities.js').Request[]} [approvedLeave] The member's. A started shift that one
 *   of them covers in part stays partly worked, even when `leave` covers all of it.
 * @returns {{ affectedShifts: object[], displacedShifts: object[], partlyWorkedShifts: object[], precedingShift: ?object }}
 *   The member leaves `displacedShifts` and stays on `partlyWorkedShifts`; `affectedShifts` is both.
 *   `precedingShift` is an unaffected night that runs into the first whole day.
 */
export function classifyLeaveShifts(leave, memberShifts, now, approvedLeave = []) {
  const shifts = memberShifts
    .filter((shift) => shift.status !== 'cancelled')
    .sort(compareShiftsByStart);
  const [affectedShifts, otherShifts] = partition(shifts, (shift) =>
    doesLeaveAffectShift(leave, shift),
  );
  const [partlyWorkedShifts, displacedShifts] = partition(
    affectedShifts,
    (shift) =>
      shift.start <= now &&
      [leave, ...approvedLeave].some((period) => doesLeaveCoverPartOfShift(period, shift)),
  );
  const precedingShift =
    otherShifts.find((shift) => shift.start < leave.from && shift.end > leave.from) ?? null;
  return { affectedShifts, displacedShifts, partlyWorkedShifts, precedingShift };
}

/**
 * Returns the shifts that `leave` would displace if `earlierLeave` had not already vacated them.
 * Each date has one source, so that a reassignment does not count twice: `memberShifts` if any
 * starts on it, otherwise the most recently decided leave that vacated a shift on it.
 * @param {object} input
 * @param {{ from: number, to: number, isAllDay: boolean }} input.leave
 * @param {import('./entities.js').Request[]} input.earlierLeave The member's, approved or cancelled.
 * @param {import('../entities.js').Shift[]} input.vacatedShifts Those that `earlierLeave` displaced.
 * @param {import('../entities.js').Shift[]} input.memberShifts The member's that `leave` affects.
 * @param {number} input.now
 */
export function selectInheritedShifts({ leave, earlierLeave, vacatedShifts, memberShifts, now }) {
  const { displacedShifts } = classifyLeaveShifts(leave, vacatedShifts, now);
  const inheritedShifts = [];
  for (const { displacedShiftIds } of orderBy(earlierLeave, ['decidedAt'], ['desc'])) {
    const countedDates = new Set(
      [...memberShifts, ...inheritedShifts].map(({ startDate }) => startDate),
    );
    inheritedShifts.push(
      ...displacedShifts.filter(
        ({ id, startDate }) => displacedShiftIds.includes(id) && !countedDates.has(startDate),
      ),
    );
  }
  return inheritedShifts;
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
      shiftCount: countPublishedShifts(shifts),
    };
  }
  return [
    createPart(leave.fromDate, addDays(returnDate, -1)),
    createPart(returnDate, leave.toDate),
  ];
}

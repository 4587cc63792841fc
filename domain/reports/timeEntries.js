import { groupBy, sortBy, uniqBy } from 'es-toolkit';

import { doesLeaveCoverShift, getAddedOvertimeMinutes } from '../rules/index.js';
import { compareShiftsByStart, groupShiftsByMember } from '../shifts/index.js';
import {
  MINUTE_MS,
  getEpochDay,
  getEpochWeek,
  getLocalDate,
  getPaidMinutes,
} from '../time/index.js';

/**
 * @typedef {object} TimeEntry What one shift or one overtime claim adds to one member's figures.
 * @property {?import('../entities.js').Shift} shift Null for a claim.
 * @property {string} date
 * @property {string} departmentId
 * @property {number} rosteredMinutes
 * @property {number} rosteredOvertimeMinutes The part of `rosteredMinutes` past the threshold.
 * @property {number} claimedMinutes
 * @property {number} holidayMinutes
 * @property {number} absenceMinutes
 */

const LEAVE_FIELD_NAMES = { holiday: 'holidayMinutes', absence: 'absenceMinutes' };

function createEntry(date, departmentId, shift) {
  return {
    shift,
    date,
    departmentId,
    rosteredMinutes: 0,
    rosteredOvertimeMinutes: 0,
    claimedMinutes: 0,
    holidayMinutes: 0,
    absenceMinutes: 0,
  };
}

// Leave from 10:00 on a 06:00–14:00 shift moves 4 h from rostered to leave. Leave that covers the
// whole shift moves nothing: the member can be on that shift only by an override, and works it.
function createAssignedEntry(shift, timedLeave) {
  const entry = createEntry(shift.startDate, shift.departmentId, shift);
  entry.rosteredMinutes = getPaidMinutes(shift);
  let countedUntil = shift.start;
  for (const leave of timedLeave) {
    const from = Math.max(leave.from, countedUntil);
    const to = Math.min(leave.to, shift.end);
    if (from >= to || doesLeaveCoverShift(leave, shift)) continue;
    const missedMinutes = Math.min((to - from) / MINUTE_MS, entry.rosteredMinutes);
    entry.rosteredMinutes -= missedMinutes;
    entry[LEAVE_FIELD_NAMES[leave.type]] += missedMinutes;
    countedUntil = to;
  }
  return entry;
}

// With a threshold of 40 h and five 9 h shifts, the fifth shift carries all 5 h of overtime.
function allocateOvertime(assignedEntries, constraints, epochWeeksByDate) {
  let currentWeek = null;
  let weekMinutes = 0;
  for (const entry of assignedEntries) {
    const epochWeek = epochWeeksByDate.get(entry.date);
    if (epochWeek !== currentWeek) weekMinutes = 0;
    currentWeek = epochWeek;
    entry.rosteredOvertimeMinutes = getAddedOvertimeMinutes(
      weekMinutes,
      entry.rosteredMinutes,
      constraints,
    );
    weekMinutes += entry.rosteredMinutes;
  }
}

function createDisplacedEntries(leave, shiftsById) {
  return (leave.displacedShiftIds ?? [])
    .map((shiftId) => shiftsById.get(shiftId))
    .filter((shift) => shift && !shift.memberIds.includes(leave.memberId))
    .map((shift) => ({
      ...createEntry(shift.startDate, shift.departmentId, shift),
      [LEAVE_FIELD_NAMES[leave.type]]: getPaidMinutes(shift),
    }));
}

function createClaimEntry(claim, timeZone) {
  return {
    ...createEntry(getLocalDate(claim.from, timeZone), claim.departmentIds[0], null),
    claimedMinutes: claim.hours * 60,
  };
}

/**
 * Indexes the published shifts and approved requests of `members`.
 * @returns {(memberId: string) => TimeEntry[]} Lists one member's entries in every department.
 */
export function indexTimeEntries({ shifts, members, requests, constraints, timeZone }) {
  const publishedShifts = shifts
    .filter((shift) => shift.status === 'published')
    .sort(compareShiftsByStart);
  const shiftsById = new Map(publishedShifts.map((shift) => [shift.id, shift]));
  const shiftsByMemberId = groupShiftsByMember(
    publishedShifts,
    members.map((member) => member.id),
  );
  const epochWeeksByDate = new Map(
    publishedShifts.map(({ startDate }) => [startDate, getEpochWeek(getEpochDay(startDate))]),
  );
  const approvedRequests = requests.filter((request) => request.status === 'approved');
  const requestsByMemberId = groupBy(
    sortBy(approvedRequests, ['from']),
    (request) => request.memberId,
  );

  return function listTimeEntries(memberId) {
    const memberRequests = requestsByMemberId[memberId] ?? [];
    const allLeave = memberRequests.filter((request) => request.type in LEAVE_FIELD_NAMES);
    const timedLeave = allLeave.filter((leave) => !leave.isAllDay);
    const claims = memberRequests.filter((request) => request.type === 'overtime');

    const assignedEntries = shiftsByMemberId
      .get(memberId)
      .map((shift) => createAssignedEntry(shift, timedLeave));
    allocateOvertime(assignedEntries, constraints, epochWeeksByDate);
    // `uniqBy` keeps the first entry, so a shift that both types of leave list counts as absence.
    const displacedEntries = sortBy(allLeave, [({ type }) => type !== 'absence']).flatMap((leave) =>
      createDisplacedEntries(leave, shiftsById),
    );
    return [
      ...assignedEntries,
      ...uniqBy(displacedEntries, (entry) => entry.shift.id),
      ...claims.map((claim) => createClaimEntry(claim, timeZone)),
    ];
  };
}

/**
 * Totals `entries` in unrounded hours. `overtimeHours` is `rosteredOvertimeHours` + `claimedHours`.
 * @param {TimeEntry[]} entries
 */
export function sumTimeEntries(entries) {
  const total = createEntry(null, null, null);
  for (const entry of entries) {
    total.rosteredMinutes += entry.rosteredMinutes;
    total.rosteredOvertimeMinutes += entry.rosteredOvertimeMinutes;
    total.claimedMinutes += entry.claimedMinutes;
    total.holidayMinutes += entry.holidayMinutes;
    total.absenceMinutes += entry.absenceMinutes;
  }
  return {
    rosteredHours: total.rosteredMinutes / 60,
    rosteredOvertimeHours: total.rosteredOvertimeMinutes / 60,
    claimedHours: total.claimedMinutes / 60,
    overtimeHours: (total.rosteredOvertimeMinutes + total.claimedMinutes) / 60,
    holidayHours: total.holidayMinutes / 60,
    absenceHours: total.absenceMinutes / 60,
  };
}

import { groupBy } from 'es-toolkit';

import { isDateInRange, listDates } from '../time/index.js';
import { findClosure, summariseStaffing } from './staffing.js';

/**
 * @typedef {object} RosterDay
 * @property {string} date
 * @property {object[]} shifts In time order.
 * @property {Record<string, object[]>} shiftsByDepartmentId
 * @property {object[]} closures Those that cover the date in one of the departments.
 * @property {object[]} leave Approved leave that covers the date.
 * @property {{ requiredCount: number, filledCount: number, vacancyCount: number }} staffing Without closed departments.
 * @property {object} [ownShift] The first of `shifts` that the viewer works.
 * @property {boolean} hasOwnLeave
 * @property {boolean} hasOverlap
 * @property {boolean} hasOnlyDrafts
 */

/** Returns a RosterDay for each date in [fromDate, toDate], as the member `viewerId` sees it. */
export function buildRosterDays({
  fromDate,
  toDate,
  departmentIds,
  viewerId,
  shifts = [],
  closures = [],
  leave = [],
}) {
  const shiftsByDate = groupBy(shifts, (shift) => shift.startDate);
  const departmentClosures = closures.filter((closure) =>
    closure.departmentIds.some((id) => departmentIds.includes(id)),
  );

  return listDates(fromDate, toDate).map((date) => {
    const dayShifts = shiftsByDate[date] ?? [];
    const dayClosures = departmentClosures.filter((closure) => isDateInRange(date, closure));
    const dayLeave = leave.filter((request) => isDateInRange(date, request));
    return {
      date,
      shifts: dayShifts,
      shiftsByDepartmentId: groupBy(dayShifts, (shift) => shift.departmentId),
      closures: dayClosures,
      leave: dayLeave,
      staffing: summariseStaffing(
        dayShifts.filter((shift) => !findClosure(dayClosures, shift.departmentId, date)),
      ),
      ownShift: dayShifts.find((shift) => shift.memberIds.includes(viewerId)),
      hasOwnLeave: dayLeave.some((request) => request.memberId === viewerId),
      hasOverlap: dayShifts.some((shift) => shift.overlappingMemberIds.length > 0),
      hasOnlyDrafts: dayShifts.length > 0 && dayShifts.every((shift) => shift.status === 'draft'),
    };
  });
}

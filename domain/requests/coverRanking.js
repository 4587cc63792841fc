import { pick, sortBy } from 'es-toolkit';

import { indexTimeEntries, sumTimeEntries } from '../reports/timeEntries.js';
import { isShiftWorker } from '../rules/eligibility.js';
import { findViolations, selectErrors } from '../rules/index.js';
import { getDistinctNames } from '../staff/index.js';
import { addDays, getWeekStartDate } from '../time/index.js';
import { getWorkload } from './workload.js';

const RECENT_DAY_COUNT = 28;

/**
 * @typedef {object} CoverCandidate
 * @property {string} id The member's.
 * @property {string} name
 * @property {string} distinctName `name`, with a suffix when another member shares it.
 * @property {?string} phone
 * @property {string[]} departmentIds
 * @property {boolean} isOwnDepartment
 * @property {boolean} isAvailable False when the shift is outside the member's availability.
 * @property {boolean} canOffer True when the member would find the shift under Open Shifts and may offer.
 * @property {number} weeklyHours With the shift.
 * @property {number} overtimeHours With the shift.
 * @property {number} addedOvertimeHours
 * @property {number} [recentOvertimeHours] In the 28 days before the shift; eligible candidates only.
 * @property {object[]} errors The violations that block the assignment.
 */

/**
 * Returns what taking `shift` would mean for one member: the violations and the week's hours.
 * @param {import('../entities.js').Shift} shift
 * @param {object} schedule The parameters of `findViolations` without `shift`.
 */
export function assessShift(shift, schedule) {
  const shiftsBefore = schedule.assignedShifts.filter(({ id }) => id !== shift.id);
  return {
    violations: findViolations({ shift, ...schedule }),
    ...getWorkload({
      shiftsBefore,
      shiftsAfter: [...shiftsBefore, shift],
      date: shift.startDate,
      constraints: schedule.constraints,
    }),
  };
}

/**
 * Returns the members of `schedules` who could be asked to work `shift`, unranked.
 * @returns {CoverCandidate[]}
 */
export function buildCoverCandidates(shift, schedules) {
  const namesById = getDistinctNames(schedules.map(({ member }) => member));
  return schedules
    .filter((schedule) => isShiftWorker(schedule) && !shift.memberIds.includes(schedule.member.id))
    .map((schedule) => {
      const { member } = schedule;
      const { violations, ...workload } = assessShift(shift, schedule);
      const errors = selectErrors(violations);
      const isOwnDepartment = member.departmentIds.includes(shift.departmentId);
      return {
        ...pick(member, ['id', 'name', 'phone', 'departmentIds']),
        ...workload,
        distinctName: namesById[member.id],
        isOwnDepartment,
        isAvailable: !violations.some(({ ruleName }) => ruleName === 'availability'),
        canOffer: isOwnDepartment && errors.length === 0 && member.status === 'active',
        errors,
      };
    });
}

/** Returns the dates of the shifts and claims that decide recent overtime. It starts on a Monday. */
export function getRecentOvertimeRange({ startDate }) {
  return {
    fromDate: getWeekStartDate(addDays(startDate, -RECENT_DAY_COUNT)),
    toDate: addDays(startDate, -1),
  };
}

/**
 * Ranks those who break no rule by availability, least resulting overtime, own department, then
 * least overtime in the last four weeks. Those who would break a rule follow, fewest rules first.
 * @param {object} input
 * @param {import('../entities.js').Shift} input.shift
 * @param {object[]} input.schedules Per member, the parameters of `findViolations` without `shift`.
 * @param {{ shifts: object[], requests: object[], constraints: object, timeZone: string }} input.history
 *   The shifts and overtime claims in `getRecentOvertimeRange(shift)`.
 * @returns {{ eligibleCandidates: CoverCandidate[], blockedCandidates: CoverCandidate[] }}
 */
export function rankCoverCandidates({ shift, schedules, history }) {
  const candidates = buildCoverCandidates(shift, schedules);
  const eligibleCandidates = candidates.filter(({ errors }) => errors.length === 0);
  const blockedCandidates = candidates.filter(({ errors }) => errors.length > 0);

  const listTimeEntries = indexTimeEntries({ ...history, members: eligibleCandidates });
  const firstRecentDate = addDays(shift.startDate, -RECENT_DAY_COUNT);
  function addRecentOvertime(candidate) {
    const entries = listTimeEntries(candidate.id).filter(
      ({ date }) => date >= firstRecentDate && date < shift.startDate,
    );
    return { ...candidate, recentOvertimeHours: sumTimeEntries(entries).overtimeHours };
  }

  return {
    eligibleCandidates: sortBy(eligibleCandidates.map(addRecentOvertime), [
      ({ isAvailable }) => !isAvailable,
      'overtimeHours',
      ({ isOwnDepartment }) => !isOwnDepartment,
      'recentOvertimeHours',
      'weeklyHours',
      'name',
    ]),
    blockedCandidates: sortBy(blockedCandidates, [
      ({ errors }) => errors.length,
      ({ isOwnDepartment }) => !isOwnDepartment,
      'name',
    ]),
  };
}

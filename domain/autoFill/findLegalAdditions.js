import {
  addShiftToSchedule,
  createSchedule,
  findScheduleViolations,
  hasErrors,
} from '../rules/index.js';
import { getVacancyCount, isUnderstaffed } from '../shifts/index.js';
import { addsOvertime } from './overtime.js';

/** Returns true when `shift` is understaffed and has not started. */
export function canAutoFillShift(shift, now) {
  return isUnderstaffed(shift) && shift.start > now;
}

function canJoinShift(schedule, shift, allowOvertime) {
  const { member } = schedule;
  return (
    member.status !== 'removed' &&
    member.departmentIds.includes(shift.departmentId) &&
    !shift.memberIds.includes(member.id) &&
    !hasErrors(findScheduleViolations(schedule, shift)) &&
    (allowOvertime || !addsOvertime(schedule, shift))
  );
}

/**
 * Checks proposed assignments against the current roster and against each other.
 * @param {object} parameters
 * @param {{ shift: Shift, memberIds: string[] }[]} parameters.additions
 * @param {object[]} parameters.memberSchedules As for `createSchedule`.
 * @param {boolean} parameters.allowOvertime
 * @returns {{ shift: Shift, members: Member[] }[]} The members who still fit a vacancy and break no
 *   rule. Shifts with none are omitted.
 */
export function findLegalAdditions({ additions, memberSchedules, allowOvertime }) {
  const schedulesByMemberId = new Map(
    memberSchedules.map((schedule) => [schedule.member.id, createSchedule(schedule)]),
  );
  const legalAdditions = [];
  for (const { shift, memberIds } of additions) {
    const members = [];
    for (const memberId of memberIds) {
      if (members.length === getVacancyCount(shift)) break;
      const schedule = schedulesByMemberId.get(memberId);
      if (!schedule || !canJoinShift(schedule, shift, allowOvertime)) continue;
      addShiftToSchedule(schedule, shift);
      members.push(schedule.member);
    }
    if (members.length > 0) legalAdditions.push({ shift, members });
  }
  return legalAdditions;
}

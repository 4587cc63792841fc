import { getSkillKey } from '../text.js';
import { doIntervalsOverlap } from '../time/index.js';

/**
 * Returns true when `member` may be proposed for a shift. A supervisor's `departmentIds` say where
 * they supervise, so only `assignedShifts` show that they also work shifts.
 */
export function isShiftWorker({ member, assignedShifts = [] }) {
  return member.status !== 'removed' && (member.appRole === 'worker' || assignedShifts.length > 0);
}

/** Returns the `requiredSkills` of `shift` that `member` does not hold. */
export function findMissingSkills(member, shift) {
  const { requiredSkills = [] } = shift;
  const { skillTags = [] } = member;
  return requiredSkills.filter(
    (skill) => !skillTags.some((skillTag) => getSkillKey(skillTag) === getSkillKey(skill)),
  );
}

/** Returns true when `member` holds all `requiredSkills` of `shift`. */
export function hasRequiredSkills(member, shift) {
  return findMissingSkills(member, shift).length === 0;
}

/**
 * Whole-day leave affects the shifts that start on its days. Leave with times affects the shifts
 * that it overlaps.
 * @param {{ from: number, to: number, isAllDay: boolean }} leavePeriod `to` is exclusive.
 * @param {{ start: number, end: number }} shift
 */
export function doesLeaveAffectShift({ from, to, isAllDay }, shift) {
  if (isAllDay) return from <= shift.start && shift.start < to;
  return doIntervalsOverlap({ start: from, end: to }, shift);
}

/** Returns true when [from, to) contains the whole of `shift`. */
export function doesLeaveCoverShift({ from, to }, shift) {
  return from <= shift.start && to >= shift.end;
}

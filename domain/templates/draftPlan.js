import { keyBy, sortBy, sumBy, uniq, uniqBy } from 'es-toolkit';

import { addShiftToSchedule, createSchedule, findScheduleViolations } from '../rules/index.js';
import { HOUR_MS, getWallClockMinutes } from '../time/index.js';

/**
 * @typedef {object} Position One person proposed for one shift.
 * @property {Member} member
 * @property {Violation[]} violations
 * @property {boolean} isVacant True when an error among `violations` is not overridden.
 * @property {?{ reason: string, violations: Violation[] }} override
 *
 * @typedef {{ shift: Shift, memberIds: string[] }} Draft A shift and the people proposed for it.
 * @typedef {Draft & { positions: Position[] }} CheckedDraft
 */

const CUMULATIVE_RULE_NAMES = ['maxHoursWeek', 'maxConsecutiveDays'];

function getConflictGroupKey(ruleName, memberId) {
  return `${ruleName}:${memberId}`;
}

function checkPosition(schedule, shift, reasonsByGroupKey) {
  const { member } = schedule;
  const violations = findScheduleViolations(schedule, shift);
  const errors = violations.filter(({ severity }) => severity === 'error');
  if (errors.length === 0) return { member, violations, isVacant: false, override: null };

  const reasons = errors.map(({ ruleName }) =>
    reasonsByGroupKey.get(getConflictGroupKey(ruleName, member.id)),
  );
  const isVacant = reasons.includes(undefined);
  const override = isVacant ? null : { reason: uniq(reasons).join('; '), violations: errors };
  return { member, violations, isVacant, override };
}

/**
 * Checks every position in time order. A filled position joins its person's schedule and counts
 * toward the later ones; a vacant one does not.
 * @param {object} parameters
 * @param {Draft[]} parameters.drafts
 * @param {Map<string, Schedule>} parameters.schedulesByMemberId Mutated.
 * @param {{ reason: string, groupKeys: string[] }[]} parameters.overrides
 * @returns {CheckedDraft[]} Ordered by `start`.
 */
export function checkDrafts({ drafts, schedulesByMemberId, overrides }) {
  const reasonsByGroupKey = new Map(
    overrides.flatMap(({ reason, groupKeys }) => groupKeys.map((key) => [key, reason])),
  );
  return sortBy(drafts, [({ shift }) => shift.start]).map((draft) => {
    const positions = draft.memberIds.map((memberId) => {
      const schedule = schedulesByMemberId.get(memberId);
      const position = checkPosition(schedule, draft.shift, reasonsByGroupKey);
      if (!position.isVacant) addShiftToSchedule(schedule, draft.shift);
      return position;
    });
    return { ...draft, positions };
  });
}

function addViolationToGroup(groupsByKey, { startDate }, member, violation) {
  const { ruleName, severity, actualValue, limitValue } = violation;
  const key = getConflictGroupKey(ruleName, member.id);
  const group = groupsByKey.get(key) ?? {
    key,
    ruleName,
    severity,
    memberId: member.id,
    memberName: member.name,
    shiftCount: 0,
    fromDate: startDate,
    actualValue,
    limitValue,
  };
  group.shiftCount += 1;
  group.toDate = startDate;
  if (Math.abs(actualValue - limitValue) > Math.abs(group.actualValue - limitValue)) {
    group.actualValue = actualValue;
  }
  groupsByKey.set(key, group);
}

function getClockChangeHours(shift) {
  return (shift.end - shift.start) / HOUR_MS - getWallClockMinutes(shift) / 60;
}

// Returns the startDate of a shift whose extra time at a clock change alone exceeds `maxHoursWeek`.
function findClockChangeDate(checkedDrafts) {
  const longShift = checkedDrafts.find(({ shift }) => getClockChangeHours(shift) > 0)?.shift;
  if (!longShift) return null;
  const { startDate } = longShift;
  const extraHours = getClockChangeHours(longShift);
  const isCausedByClockChange = (violation) =>
    violation.ruleName === 'maxHoursWeek' &&
    violation.fromDate <= startDate &&
    startDate <= violation.toDate &&
    violation.actualValue <= violation.limitValue + extraHours / violation.averagingWeeks;
  const hasViolation = checkedDrafts.some(({ positions }) =>
    positions.some(({ violations }) => violations.some(isCausedByClockChange)),
  );
  return hasViolation ? startDate : null;
}

/**
 * Groups the violations of `checkedDrafts` by rule and person, and counts their effect. An emptied
 * shift is one whose proposed people are all left off it.
 * @param {CheckedDraft[]} checkedDrafts
 */
export function summariseConflicts(checkedDrafts) {
  const groupsByKey = new Map();
  for (const { shift, positions } of checkedDrafts) {
    for (const { member, violations } of positions) {
      for (const violation of uniqBy(violations, ({ ruleName }) => ruleName)) {
        addViolationToGroup(groupsByKey, shift, member, violation);
      }
    }
  }
  const countPositions = (predicate) =>
    sumBy(checkedDrafts, ({ positions }) => positions.filter(predicate).length);
  return {
    conflictGroups: [...groupsByKey.values()],
    vacancyCount: countPositions(({ isVacant }) => isVacant),
    overrideCount: countPositions(({ override }) => override !== null),
    emptiedShiftCount: checkedDrafts.filter(
      ({ positions }) => positions.length > 0 && positions.every(({ isVacant }) => isVacant),
    ).length,
    clockChangeDate: findClockChangeDate(checkedDrafts),
  };
}

/**
 * Returns `conflictGroups` with the `actualValue` that overriding each would give. Of six 12-hour
 * days, the fifth and the sixth reach 60 hours while vacant, but 72 once both are filled.
 * @param {object[]} conflictGroups From `summariseConflicts`.
 * @param {{ checkedDrafts: CheckedDraft[], schedules: Map<string, object> }} plan `schedules` holds
 *   each member's parameters of `createSchedule`.
 * @param {{ reason: string, groupKeys: string[] }[]} overrides
 */
export function projectOverriddenValues(conflictGroups, { checkedDrafts, schedules }, overrides) {
  const groups = conflictGroups.filter(({ ruleName }) => CUMULATIVE_RULE_NAMES.includes(ruleName));
  const schedulesByMemberId = new Map(
    groups.map(({ memberId }) => [memberId, createSchedule(schedules.get(memberId))]),
  );
  const projectedDrafts = checkDrafts({
    drafts: checkedDrafts.map(({ shift, memberIds }) => ({
      shift,
      memberIds: memberIds.filter((memberId) => schedulesByMemberId.has(memberId)),
    })),
    schedulesByMemberId,
    overrides: [...overrides, { reason: '', groupKeys: groups.map(({ key }) => key) }],
  });
  const projectedGroups = keyBy(
    summariseConflicts(projectedDrafts).conflictGroups,
    ({ key }) => key,
  );
  return conflictGroups.map((group) => ({
    ...group,
    actualValue: (projectedGroups[group.key] ?? group).actualValue,
  }));
}

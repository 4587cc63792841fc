import { keyBy, sumBy, uniqBy } from 'es-toolkit';

import { createSchedule } from '../rules/index.js';
import { getWallClockMinutes, HOUR_MS, isDateInRange } from '../time/index.js';
import { checkDrafts, getConflictGroupKey } from './draftPlan.js';

/** @typedef {import('./draftPlan.js').CheckedDraft} CheckedDraft */

const CUMULATIVE_RULE_NAMES = ['maxHoursWeek', 'maxConsecutiveDays'];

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
    isDateInRange(startDate, violation) &&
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

import { sortBy, uniq } from 'es-toolkit';

import { addShiftToSchedule, findScheduleViolations, selectErrors } from '../rules/index.js';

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

/** Returns the `key` of a ConflictGroup, by which an override names it. */
export function getConflictGroupKey(ruleName, memberId) {
  return `${ruleName}:${memberId}`;
}

function checkPosition(schedule, shift, reasonsByGroupKey) {
  const { member } = schedule;
  const violations = findScheduleViolations(schedule, shift);
  const errors = selectErrors(violations);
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

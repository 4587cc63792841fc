import {
  assertMemberNotRemoved,
  assertViolationsOverridden,
  findViolations,
  getShiftDateRange,
  groupShiftsByMember,
  selectErrors,
  SHIFT_SUMMARY_FIELD_NAMES,
} from '@rotaline/domain';
import { difference, isEqual, pick } from 'es-toolkit';

import { loadSchedules } from './loadSchedules.js';

const RULE_INPUT_FIELD_NAMES = ['start', 'end', 'breakMinutes', 'requiredSkills'];

function listMemberIdsToCheck({ before, after }) {
  if (!after || after.status === 'cancelled') return [];
  const hasSameRuleInputs =
    before && RULE_INPUT_FIELD_NAMES.every((name) => isEqual(before[name], after[name]));
  return hasSameRuleInputs ? difference(after.memberIds, before.memberIds) : after.memberIds;
}

// A removed member stays on the shifts that have started, and is on no other.
function assertMemberAssignable(member, { before, after }, now) {
  const isPastAssignment = before?.memberIds.includes(member.id) && after.start <= now;
  if (!isPastAssignment) assertMemberNotRemoved(member);
}

/**
 * Returns the violations of everyone whom `changes` add to a shift, and of everyone on a shift whose
 * times or skills change. It checks the state after all the changes, so a swap is checked as a whole.
 * Each violation also carries `memberId`, `memberName`, `shiftId` and a summary of the `shift`.
 * @param {import('../core/runCallable.js').Context} context
 * @param {import('./writeShiftChanges.js').ShiftChange[]} changes
 */
export async function findChangeViolations(context, changes) {
  const memberIds = changes.flatMap(listMemberIdsToCheck);
  if (memberIds.length === 0) return [];

  const changedShifts = changes.map(({ after }) => after).filter(Boolean);
  const [members, constraints] = await Promise.all([
    context.store.getDocuments('members', memberIds),
    context.store.getConstraints(),
  ]);
  const schedules = await loadSchedules(context, {
    members,
    constraints,
    ...getShiftDateRange(changedShifts),
  });

  const changedShiftIds = new Set(changes.map(({ before, after }) => (before ?? after).id));
  const changedShiftsByMemberId = groupShiftsByMember(changedShifts, memberIds);
  for (const [memberId, schedule] of schedules) {
    schedule.assignedShifts = [
      ...schedule.assignedShifts.filter((shift) => !changedShiftIds.has(shift.id)),
      ...changedShiftsByMemberId.get(memberId),
    ];
  }

  return changes.flatMap((change) =>
    listMemberIdsToCheck(change).flatMap((memberId) => {
      const schedule = schedules.get(memberId);
      assertMemberAssignable(schedule.member, change, context.now);
      return findViolations({ shift: change.after, ...schedule }).map((violation) => ({
        ...violation,
        memberId,
        memberName: schedule.member.name,
        shiftId: change.after.id,
        shift: pick(change.after, SHIFT_SUMMARY_FIELD_NAMES),
      }));
    }),
  );
}

/**
 * Throws `rulesViolated` unless `override` covers every rule that `changes` break.
 * @param {import('../core/runCallable.js').Context} context In a transaction.
 * @param {import('./writeShiftChanges.js').ShiftChange[]} changes
 * @param {?{ reason: string, violationKeys: string[] }} [override]
 * @returns {Promise<{ changes: object[], warnings: object[] }>} The changes with their `overrides`.
 */
export async function checkAssignments(context, changes, override) {
  const violations = await findChangeViolations(context, changes);
  assertViolationsOverridden(violations, override);

  const errors = selectErrors(violations);
  function buildOverride(shiftId, memberId) {
    const memberErrors = errors.filter(
      (error) => error.shiftId === shiftId && error.memberId === memberId,
    );
    return memberErrors.length > 0 ? { reason: override.reason, violations: memberErrors } : null;
  }

  return {
    changes: changes.map((change) => ({
      ...change,
      overrides: Object.fromEntries(
        listMemberIdsToCheck(change).map((memberId) => [
          memberId,
          buildOverride(change.after.id, memberId),
        ]),
      ),
    })),
    warnings: violations.filter((violation) => violation.severity === 'warning'),
  };
}

import { MINUTE_MS } from '@rotaline/domain';
import { difference, intersection, keyBy, uniq } from 'es-toolkit';

/** Returns the document id of the assignment of `memberId` to `shiftId`. */
export function getAssignmentId(shiftId, memberId) {
  return `${shiftId}_${memberId}`;
}

function needsReminder(shift, now) {
  return shift?.status === 'published' && shift.start > now;
}

/** Returns when the member's reminder for `shift` is due, or null when it needs none. */
export function getRemindAt(shift, member, now) {
  return needsReminder(shift, now) ? shift.start - member.reminderLeadMinutes * MINUTE_MS : null;
}

function getOverrideFields(override) {
  return {
    overrideReason: override?.reason ?? null,
    overriddenRuleNames: uniq(override?.violations.map(({ ruleName }) => ruleName) ?? []),
  };
}

function diffChange({ before, after, overrides = {} }) {
  const previousMemberIds = before?.memberIds ?? [];
  const currentMemberIds = after?.memberIds ?? [];
  return {
    before,
    after,
    overrides,
    shiftId: (before ?? after).id,
    addedMemberIds: difference(currentMemberIds, previousMemberIds),
    removedMemberIds: difference(previousMemberIds, currentMemberIds),
    keptMemberIds: intersection(currentMemberIds, previousMemberIds),
    isRescheduled: before?.start !== after?.start || before?.status !== after?.status,
  };
}

async function loadRemindedMembers({ store, now }, diffs) {
  const memberIds = diffs
    .filter((diff) => needsReminder(diff.after, now))
    .flatMap((diff) => (diff.isRescheduled ? diff.after.memberIds : diff.addedMemberIds));
  return keyBy(await store.getDocuments('members', memberIds), (member) => member.id);
}

async function countOverrides(store, { before, shiftId, removedMemberIds, overrides }) {
  const newOverrideCount = Object.values(overrides).filter(Boolean).length;
  if (!before?.overrideCount) return newOverrideCount;
  const replacedAssignments = await store.getDocuments(
    'assignments',
    [...removedMemberIds, ...Object.keys(overrides)].map((memberId) =>
      getAssignmentId(shiftId, memberId),
    ),
  );
  const replacedOverrideCount = replacedAssignments.filter(
    (assignment) => assignment.overrideReason,
  ).length;
  return before.overrideCount - replacedOverrideCount + newOverrideCount;
}

function writeDiff({ store, caller, now }, diff, membersById) {
  const { before, after, shiftId, overrides } = diff;
  const getReminderFields = (memberId) => ({
    remindAt: getRemindAt(after, membersById[memberId], now),
    reminderSentAt: null,
  });

  for (const memberId of diff.removedMemberIds) {
    store.deleteDocument('assignments', getAssignmentId(shiftId, memberId));
  }
  for (const memberId of diff.addedMemberIds) {
    store.setDocument('assignments', {
      id: getAssignmentId(shiftId, memberId),
      shiftId,
      memberId,
      departmentId: after.departmentId,
      createdBy: caller.id,
      ...getOverrideFields(overrides[memberId]),
      ...getReminderFields(memberId),
    });
  }
  for (const memberId of diff.keptMemberIds) {
    const fields = {
      ...(before.departmentId !== after.departmentId && { departmentId: after.departmentId }),
      ...(memberId in overrides && getOverrideFields(overrides[memberId])),
      ...(diff.isRescheduled && getReminderFields(memberId)),
    };
    if (Object.keys(fields).length > 0) {
      store.updateDocument('assignments', getAssignmentId(shiftId, memberId), fields);
    }
  }
}

/**
 * Updates the assignment documents to match each change's `after`.
 * @param {import('../core/runCallable.js').Context} context In a transaction.
 * @param {import('./writeShiftChanges.js').ShiftChange[]} changes
 * @returns {Promise<number[]>} Each shift's new `overrideCount`, in the order of `changes`.
 */
export async function writeAssignments(context, changes) {
  const diffs = changes.map(diffChange);
  const membersById = await loadRemindedMembers(context, diffs);
  for (const diff of diffs) writeDiff(context, diff, membersById);
  return Promise.all(diffs.map((diff) => (diff.after ? countOverrides(context.store, diff) : 0)));
}

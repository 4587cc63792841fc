import { addShiftMember, assertNotOnShift, DomainError, removeShiftMember } from '@rotaline/domain';

import { runTransaction } from '../core/index.js';
import {
  checkAssignments,
  getEditableShift,
  notifyShiftChanges,
  recordAssignmentChanges,
  writeShiftChanges,
} from '../roster/index.js';

async function commitAssignmentChanges(context, changes) {
  const editedChanges = changes.map((change) => ({
    ...change,
    after: { ...change.after, isEdited: true },
  }));
  const storedChanges = await writeShiftChanges(context, editedChanges);
  recordAssignmentChanges(context, changes);
  notifyShiftChanges(context, changes);
  return Object.fromEntries(storedChanges.map(({ after }) => [after.id, after.updatedAt]));
}

function buildRemoval(sourceShift, memberId) {
  if (!sourceShift.memberIds.includes(memberId)) {
    throw new DomainError(
      'staleShift',
      `memberId ${memberId} is not on fromShiftId ${sourceShift.id}`,
    );
  }
  return { before: sourceShift, after: removeShiftMember(sourceShift, memberId) };
}

/**
 * Puts a member on a shift after the constraint check. With `fromShiftId` it is a move.
 * @returns {Promise<{ warnings: object[], updatedAtByShiftId: Record<string, number> }>}
 *   `warnings` are the violations that do not block, such as availability.
 */
export function assignMember(callContext, { shiftId, memberId, fromShiftId, override }) {
  return runTransaction(callContext, async (context) => {
    const [shift, sourceShift, member] = await Promise.all([
      getEditableShift(context, shiftId),
      fromShiftId ? getEditableShift(context, fromShiftId) : null,
      context.store.getDocument('members', memberId),
    ]);

    const isRetry =
      shift.memberIds.includes(memberId) && !sourceShift?.memberIds.includes(memberId);
    if (isRetry) return { warnings: [], updatedAtByShiftId: {} };
    assertNotOnShift(shift, member);

    const addition = { before: shift, after: addShiftMember(shift, member) };
    const uncheckedChanges = sourceShift
      ? [buildRemoval(sourceShift, memberId), addition]
      : [addition];
    const { changes, warnings } = await checkAssignments(context, uncheckedChanges, override);
    return { warnings, updatedAtByShiftId: await commitAssignmentChanges(context, changes) };
  });
}

/** Takes a member off a shift. Does nothing when they are not on it. */
export function unassignMember(callContext, { shiftId, memberId }) {
  return runTransaction(callContext, async (context) => {
    const shift = await getEditableShift(context, shiftId);
    const changes = shift.memberIds.includes(memberId) ? [buildRemoval(shift, memberId)] : [];
    return { updatedAtByShiftId: await commitAssignmentChanges(context, changes) };
  });
}

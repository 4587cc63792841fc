import {
  assertCanEditDepartment,
  assertShiftLength,
  createShift,
  createShiftInterval,
  DomainError,
} from '@rotaline/domain';
import { isEqual, pick } from 'es-toolkit';

import { getEditableDepartment, runTransaction } from '../core/index.js';
import {
  assertShiftNotCancelled,
  assertShiftUnchanged,
  checkAssignments,
} from '../roster/index.js';
import { commitShiftChange } from './commitShiftChange.js';

async function insertShift(context, shiftId, fields) {
  assertShiftLength(fields, await context.store.getConstraints());
  const change = { before: null, after: createShift({ id: shiftId, ...fields }) };
  return commitShiftChange(context, change, { action: 'create', eventName: 'shiftCreated' });
}

async function updateShift(context, before, fields, { expectedUpdatedAt, override }) {
  assertCanEditDepartment(context.caller, before.departmentId);
  // Also true for the retry of a save that timed out after it had committed.
  const isAlreadySaved = isEqual(pick(before, Object.keys(fields)), fields);
  if (isAlreadySaved) return before;

  assertShiftUnchanged(before, expectedUpdatedAt);
  assertShiftNotCancelled(before);
  if (before.status === 'published' && fields.status === 'draft') {
    throw new DomainError(
      'shiftAlreadyPublished',
      `status of shiftId ${before.id} cannot change from published to draft`,
    );
  }
  if (before.startTime !== fields.startTime || before.endTime !== fields.endTime) {
    assertShiftLength(fields, await context.store.getConstraints());
  }

  const after = { ...before, ...fields, isEdited: true };
  const { changes } = await checkAssignments(context, [{ before, after }], override);
  const eventName = before.status === after.status ? 'shiftUpdated' : 'shiftPublished';
  return commitShiftChange(context, changes[0], { action: 'update', eventName });
}

/**
 * Creates a shift (`expectedUpdatedAt` is null) or updates one. New times or skills check everyone on it again.
 * @returns {Promise<{ updatedAt: number }>}
 */
export function saveShift(callContext, { shiftId, expectedUpdatedAt, override, ...formFields }) {
  return runTransaction(callContext, async (context) => {
    const { store } = context;
    const [{ timeZone }, before] = await Promise.all([
      store.getOrganisation(),
      expectedUpdatedAt === null
        ? store.findDocument('shifts', shiftId)
        : store.getDocument('shifts', shiftId),
      getEditableDepartment(context, formFields.departmentId),
    ]);
    const fields = { ...formFields, ...createShiftInterval({ ...formFields, timeZone }) };
    const { updatedAt } = before
      ? await updateShift(context, before, fields, { expectedUpdatedAt, override })
      : await insertShift(context, shiftId, fields);
    return { updatedAt };
  });
}

import { assertCanEditDepartment, DomainError } from '@rotaline/domain';

export function assertShiftNotCancelled(shift) {
  if (shift.status === 'cancelled') {
    throw new DomainError('shiftCancelled', `shiftId ${shift.id} has status cancelled`);
  }
}

/** Throws `staleShift` when the shift was saved after the caller read it. */
export function assertShiftUnchanged(shift, expectedUpdatedAt) {
  if (shift.updatedAt !== expectedUpdatedAt) {
    throw new DomainError(
      'staleShift',
      `expectedUpdatedAt ${expectedUpdatedAt} differs from updatedAt ${shift.updatedAt}`,
    );
  }
}

/** Returns the shift if the caller may change it; otherwise throws. */
export async function getEditableShift({ store, caller }, shiftId) {
  const shift = await store.getDocument('shifts', shiftId);
  assertCanEditDepartment(caller, shift.departmentId);
  assertShiftNotCancelled(shift);
  return shift;
}

import {
  assertCanEditDepartment,
  canReadShift,
  DomainError,
  isUnderstaffed,
} from '@rotaline/domain';

/** Throws `shiftCancelled` when the status of `shift` is `cancelled`. */
export function assertShiftNotCancelled(shift) {
  if (shift.status === 'cancelled') {
    throw new DomainError('shiftCancelled', `shiftId ${shift.id} has status cancelled`);
  }
}

/** Throws `shiftEnded` when `shift` ended at or before `now`. */
export function assertShiftNotEnded(shift, now) {
  if (shift.end <= now) {
    throw new DomainError('shiftEnded', `shiftId ${shift.id} ended at ${shift.end}`);
  }
}

/** Throws `shiftFull` when `shift` has no vacancy. */
export function assertShiftUnderstaffed(shift) {
  if (!isUnderstaffed(shift)) {
    throw new DomainError(
      'shiftFull',
      `shiftId ${shift.id} has reached requiredCount ${shift.requiredCount}`,
    );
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

/** Returns a published shift that the caller may read. A hidden shift is reported as a missing one. */
export async function getPublishedShift({ store, caller }, shiftId) {
  const shift = await store.findDocument('shifts', shiftId);
  if (!shift || shift.status === 'draft' || !canReadShift(caller, shift)) {
    throw new DomainError('notFound', `shiftId ${shiftId} matches no published shift`);
  }
  assertShiftNotCancelled(shift);
  return shift;
}

// Changes stored shifts through the real callables.
import { callAs } from './server.js';

export function updateShiftAs(member, shift, fields) {
  return callAs(member, 'saveShift', {
    ...shift,
    shiftId: shift.id,
    expectedUpdatedAt: shift.updatedAt,
    ...fields,
  });
}

export function deleteShiftAs(member, shift) {
  return callAs(member, 'deleteShift', { shiftId: shift.id, expectedUpdatedAt: shift.updatedAt });
}

import { assertCanEditDepartment, discardShift } from '@rotaline/domain';

import { runTransaction } from '../core/index.js';
import { assertShiftUnchanged } from '../roster/index.js';
import { commitShiftChange } from './commitShiftChange.js';

/** Removes a draft, or cancels a published shift. Does nothing when that has already happened. */
export function deleteShift(callContext, { shiftId, expectedUpdatedAt }) {
  return runTransaction(callContext, async (context) => {
    const before = await context.store.findDocument('shifts', shiftId);
    if (!before) return;
    assertCanEditDepartment(context.caller, before.departmentId);
    if (before.status === 'cancelled') return;
    assertShiftUnchanged(before, expectedUpdatedAt);

    const after = discardShift(before);
    await commitShiftChange(
      context,
      { before, after },
      { action: 'delete', eventName: after ? 'shiftCancelled' : 'shiftDeleted' },
    );
  });
}

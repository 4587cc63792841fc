import { buildAssignmentChange, canEditDepartment, compareShiftsByStart } from '@rotaline/domain';

import { runTransaction } from '../core/index.js';
import {
  checkAssignments,
  notifyShiftChanges,
  recordAssignmentChanges,
  writeShiftChanges,
} from '../roster/index.js';
import { getReviewableRequest } from './requestGuards.js';

/** Returns the shifts that cancelled leave displaced and that the caller can put the member back on. */
async function listRestorableShifts({ store, caller }, request) {
  if (request.status !== 'cancelled') return [];
  const shifts = await store.getDocuments('shifts', request.displacedShiftIds);
  return shifts
    .filter((shift) => shift.status !== 'cancelled' && !shift.memberIds.includes(request.memberId))
    .filter((shift) => canEditDepartment(caller, shift.departmentId))
    .sort(compareShiftsByStart);
}

/**
 * Puts a member back on those of `shiftIds` that their cancelled leave displaced, after the constraint check.
 * @returns {Promise<{ restoredCount: number }>}
 */
export function restoreLeaveShifts(callContext, { requestId, shiftIds, override }) {
  return runTransaction(callContext, async (context) => {
    const request = await getReviewableRequest(context, requestId);
    const [member, shifts] = await Promise.all([
      context.store.getDocument('members', request.memberId),
      listRestorableShifts(context, request),
    ]);
    const additions = shifts
      .filter(({ id }) => shiftIds.includes(id))
      .map((shift) => buildAssignmentChange(shift, member));

    const { changes } = await checkAssignments(context, additions, override);
    await writeShiftChanges(context, changes);
    recordAssignmentChanges(context, changes);
    notifyShiftChanges(context, changes);
    return { restoredCount: changes.length };
  });
}

import { buildAssignmentChange, canRestoreShift } from '@rotaline/domain';
import { difference, intersection } from 'es-toolkit';

import { runTransaction } from '../core/index.js';
import {
  checkAssignments,
  notifyShiftChanges,
  recordAssignmentChanges,
  writeShiftChanges,
} from '../roster/index.js';
import { getReviewableRequest } from './requestGuards.js';

/**
 * Puts a member back on those of `shiftIds` that their cancelled leave displaced, after the
 * constraint check. They leave its `displacedShiftIds`, so that later leave does not inherit them.
 * @returns {Promise<{ restoredCount: number }>}
 */
export function restoreLeaveShifts(callContext, { requestId, shiftIds, override }) {
  return runTransaction(callContext, async (context) => {
    const { store, caller } = context;
    const request = await getReviewableRequest(context, requestId);
    const [member, shifts] = await Promise.all([
      store.getDocument('members', request.memberId),
      store.getDocuments('shifts', intersection(request.displacedShiftIds, shiftIds)),
    ]);
    const additions = shifts
      .filter((shift) => canRestoreShift(caller, request, shift))
      .map((shift) => buildAssignmentChange(shift, member));

    const { changes } = await checkAssignments(context, additions, override);
    await writeShiftChanges(context, changes);
    const restoredShiftIds = changes.map(({ after }) => after.id);
    store.updateDocument('requests', requestId, {
      displacedShiftIds: difference(request.displacedShiftIds, restoredShiftIds),
    });
    recordAssignmentChanges(context, changes);
    notifyShiftChanges(context, changes);
    return { restoredCount: changes.length };
  });
}

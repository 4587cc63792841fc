import { canCancelRequest, DomainError, isLeaveRequest } from '@rotaline/domain';

import { runTransaction } from '../core/index.js';
import { notifyAboutRequest, notifyApprovers } from './requestNotifications.js';
import { applyRequestStatus, writeRequestChange } from './writeRequestChange.js';

/** Cancels a request. Approved leave keeps its `displacedShiftIds`, for a supervisor to restore. */
export function cancelRequest(callContext, { requestId }) {
  return runTransaction(callContext, async (context) => {
    const { store, caller, now } = context;
    const before = await store.getDocument('requests', requestId);
    if (before.status === 'cancelled' && before.decidedBy === caller.id) return;
    if (!canCancelRequest(caller, before, now)) {
      throw new DomainError(
        'requestNotCancellable',
        `memberId ${caller.id} cannot cancel requestId ${requestId}`,
      );
    }

    const after = applyRequestStatus(context, before, 'cancelled');
    writeRequestChange(
      context,
      { before, after },
      { action: 'update', eventName: 'requestCancelled' },
    );
    notifyAboutRequest(context, after, 'requestCancelled', [after.memberId, after.coverMemberId]);
    if (before.status === 'approved' && isLeaveRequest(before)) {
      await notifyApprovers(context, after, 'leaveCancelled');
    }
  });
}

import { canEndLeaveEarly, DomainError, splitLeave } from '@rotaline/domain';

import { runTransaction } from '../core/index.js';
import { notifyAboutRequest } from './requestNotifications.js';
import { applyRequestStatus, writeRequestChange } from './writeRequestChange.js';
import { findRetriedRequest, getReviewableRequest } from './requestGuards.js';

/**
 * Ends approved whole-day leave before `returnDate`. The remaining days become a cancelled request
 * with the id `remainderId`, from which their shifts can be restored.
 */
export function endLeaveEarly(callContext, { requestId, returnDate, remainderId }) {
  return runTransaction(callContext, async (context) => {
    if (await findRetriedRequest(context, remainderId)) return;

    const { store, caller, now } = context;
    const before = await getReviewableRequest(context, requestId);
    if (!canEndLeaveEarly(caller, before)) {
      throw new DomainError(
        'requestNotCancellable',
        `memberId ${caller.id} cannot shorten requestId ${requestId}`,
      );
    }
    const [displacedShifts, { timeZone }] = await Promise.all([
      store.getDocuments('shifts', before.displacedShiftIds),
      store.getOrganisation(),
    ]);
    const [takenLeave, remainingLeave] = splitLeave({
      leave: before,
      returnDate,
      displacedShifts,
      timeZone,
    });
    const remainder = {
      ...applyRequestStatus(context, remainingLeave, 'cancelled'),
      id: remainderId,
      createdBy: caller.id,
      createdAt: now,
    };

    writeRequestChange(
      context,
      { before, after: takenLeave },
      { action: 'update', eventName: 'leaveShortened' },
    );
    writeRequestChange(
      context,
      { before, after: remainder },
      { action: 'update', eventName: 'requestCancelled' },
    );
    notifyAboutRequest(context, remainder, 'requestCancelled', [remainder.memberId]);
  });
}

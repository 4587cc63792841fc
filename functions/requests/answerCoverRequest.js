import { DomainError } from '@rotaline/domain';

import { runTransaction } from '../core/index.js';
import { notifyAboutRequest, notifyApprovers } from './requestNotifications.js';
import { applyRequestStatus, writeRequestChange } from './writeRequestChange.js';
import { assertRequestPending } from './requestGuards.js';

async function acceptCover(context, before) {
  assertRequestPending(before);
  if (before.coverAcceptedAt) return;
  const after = { ...before, coverAcceptedAt: context.now };
  writeRequestChange(context, { before, after }, { action: 'update', eventName: 'coverAccepted' });
  notifyAboutRequest(context, after, 'coverAccepted', [after.memberId]);
  await notifyApprovers(context, after, 'requestReceived');
}

function declineCover(context, before) {
  if (before.status === 'declined' && before.decidedBy === context.caller.id) return;
  assertRequestPending(before);
  const after = { ...applyRequestStatus(context, before, 'declined'), coverAcceptedAt: null };
  writeRequestChange(context, { before, after }, { action: 'decline', eventName: 'coverDeclined' });
  notifyAboutRequest(context, after, 'coverDeclined', [after.memberId]);
}

/** Stores the answer of the colleague whom a cover request names. They can decline until approval. */
export function answerCoverRequest(callContext, { requestId, isAccepted }) {
  return runTransaction(callContext, async (context) => {
    const request = await context.store.getDocument('requests', requestId);
    if (request.coverMemberId !== context.caller.id) {
      throw new DomainError(
        'requestForbidden',
        `requestId ${requestId} does not name memberId ${context.caller.id}`,
      );
    }
    return isAccepted ? acceptCover(context, request) : declineCover(context, request);
  });
}

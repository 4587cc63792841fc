import { createRequest } from '@rotaline/domain';

import { runTransaction } from '../core/index.js';
import { buildRequestFields } from './buildRequestFields.js';
import { notifyAboutRequest, notifyApprovers } from './requestNotifications.js';
import { writeRequestChange } from './writeRequestChange.js';
import { assertNotDuplicate, findRetriedRequest } from './requestGuards.js';

/** Creates a pending request of the caller, and notifies whoever has to answer it first. */
export function submitRequest(callContext, input) {
  return runTransaction(callContext, async (context) => {
    if (await findRetriedRequest(context, input.requestId)) return;

    const request = createRequest(context.caller, {
      id: input.requestId,
      type: input.type,
      reason: input.reason,
      createdAt: context.now,
      ...(await buildRequestFields(context, input)),
    });
    await assertNotDuplicate(
      context,
      request,
      request.shiftId ? ['pending'] : ['pending', 'approved'],
    );

    writeRequestChange(
      context,
      { before: null, after: request },
      { action: 'create', eventName: 'requestSubmitted' },
    );
    if (request.coverMemberId) {
      notifyAboutRequest(context, request, 'coverAsked', [request.coverMemberId]);
    } else await notifyApprovers(context, request, 'requestReceived');
  });
}

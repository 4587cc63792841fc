import { runTransaction } from '../core/index.js';
import { applyRequestToRoster, listOpenedShiftIds } from './applyRequestToRoster.js';
import { notifyAboutRequest } from './requestNotifications.js';
import { applyRequestStatus, writeRequestChange } from './writeRequestChange.js';
import { assertCanDecide, assertRequestPending } from './requestGuards.js';

const OUTCOMES = {
  approve: {
    status: 'approved',
    eventName: 'requestApproved',
    colleagueNotificationType: 'coverApproved',
  },
  decline: {
    status: 'declined',
    eventName: 'requestDeclined',
    colleagueNotificationType: 'requestDeclined',
  },
};

async function commitDecision(context, { requestId, decision, note, ...approvalOptions }) {
  const { status, eventName, colleagueNotificationType } = OUTCOMES[decision];
  const before = await context.store.getDocument('requests', requestId);
  await assertCanDecide(context, before);
  if (before.status === status && before.decidedBy === context.caller.id) return before;
  assertRequestPending(before);

  const request =
    decision === 'approve' ? await applyRequestToRoster(context, before, approvalOptions) : before;
  const after = applyRequestStatus(context, request, status, note);
  writeRequestChange(context, { before, after }, { action: decision, eventName });
  notifyAboutRequest(context, after, eventName, [after.memberId]);
  notifyAboutRequest(context, after, colleagueNotificationType, [after.coverMemberId]);
  return after;
}

/**
 * Approves or declines a pending request, once. Repeating one's own decision changes nothing.
 * @returns {Promise<{ openShiftIds: string[] }>} See `listOpenedShiftIds`.
 */
export async function decideRequest(callContext, input) {
  const request = await runTransaction(callContext, (context) => commitDecision(context, input));
  return { openShiftIds: await listOpenedShiftIds(callContext, request) };
}

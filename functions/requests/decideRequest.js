import { buildShiftNotifications, DomainError, findApprovalErrorCode } from '@rotaline/domain';

import { createNotification, runTransaction } from '../core/index.js';
import { checkAssignments, recordAssignmentChanges, writeShiftChanges } from '../roster/index.js';
import { planApproval } from './planApproval.js';
import { applyRequestStatus, notifyAboutRequest, writeRequestChange } from './requestEvents.js';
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

// The parties to a request hear of the decision instead, unless the change is at short notice:
// that notification is also e-mailed.
function notifyOfApprovedChanges(context, request, changes) {
  for (const notification of buildShiftNotifications(changes, context.now)) {
    const isParty = [request.memberId, request.coverMemberId].includes(notification.memberId);
    if (!isParty || notification.isShortNotice) createNotification(context, notification);
  }
}

/**
 * Checks and writes the shift changes that `request` asks for. The caller stores the request.
 * @param {import('../core/runCallable.js').Context} context In a transaction.
 * @param {import('@rotaline/domain/requests/entities.js').Request} request
 * @param {{ coverMemberId?: ?string, override?: ?object }} [options]
 * @returns {Promise<object>} `request` with the fields that record those changes.
 */
export async function applyRequestToRoster(context, request, { coverMemberId, override } = {}) {
  const errorCode = findApprovalErrorCode(request, context.now);
  if (errorCode) {
    throw new DomainError(errorCode, `requestId ${request.id} cannot be approved: ${errorCode}`, {
      coverMemberName: request.coverMemberName,
    });
  }
  const plan = await planApproval(context, request, coverMemberId);
  const { changes } = await checkAssignments(context, plan.changes, override);
  await writeShiftChanges(context, changes, { ignoredRequestIds: [request.id] });
  recordAssignmentChanges(context, changes);
  notifyOfApprovedChanges(context, request, changes);
  return { ...request, ...plan.requestFields };
}

/** Approves or declines a pending request, once. Repeating one's own decision does nothing. */
export function decideRequest(callContext, { requestId, decision, note, ...approvalOptions }) {
  const { status, eventName, colleagueNotificationType } = OUTCOMES[decision];
  return runTransaction(callContext, async (context) => {
    const before = await context.store.getDocument('requests', requestId);
    await assertCanDecide(context, before);
    if (before.status === status && before.decidedBy === context.caller.id) return;
    assertRequestPending(before);

    const request =
      decision === 'approve'
        ? await applyRequestToRoster(context, before, approvalOptions)
        : before;
    const after = { ...applyRequestStatus(context, request, status), decisionNote: note };
    writeRequestChange(context, { before, after }, { action: decision, eventName });
    notifyAboutRequest(context, after, eventName, [after.memberId]);
    notifyAboutRequest(context, after, colleagueNotificationType, [after.coverMemberId]);
  });
}

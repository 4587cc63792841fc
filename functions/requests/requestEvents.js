import { getRequestMessageParams, hasRequestAuthority } from '@rotaline/domain';
import { compact, intersection, pick } from 'es-toolkit';

import { createActiveRoleQuery, createNotification, recordAuditEntry } from '../core/index.js';

/**
 * Records a change to `request`, once per department. Neither its reason nor its note is copied.
 * @param {import('../core/runCallable.js').Context} context In a transaction.
 * @param {{ before: ?object, after: object }} change The request; `before` is null on creation.
 * @param {{ action: string, eventName: string }} event
 */
function recordRequestChange(context, { before, after }, event) {
  const fieldNames = before && before.toDate !== after.toDate ? ['toDate'] : ['status'];
  const departmentIds = after.departmentIds.length > 0 ? after.departmentIds : [null];
  for (const departmentId of departmentIds) {
    recordAuditEntry(context, {
      ...event,
      entity: 'request',
      entityId: after.id,
      messageParams: getRequestMessageParams(after),
      before: before && pick(before, fieldNames),
      after: pick(after, fieldNames),
      departmentId,
      shiftId: after.shiftId,
      shiftIds: compact([after.shiftId, after.swapShiftId, ...after.displacedShiftIds]),
      memberIds: compact([after.memberId, after.coverMemberId]),
    });
  }
}

/** Stores `change.after` together with its audit entries. */
export function writeRequestChange(context, change, event) {
  context.store.setDocument('requests', change.after);
  recordRequestChange(context, change, event);
}

/** Returns `request` with `status` and `decisionNote`, as set by the caller now. */
export function applyRequestStatus({ caller, now }, request, status, decisionNote = '') {
  return {
    ...request,
    status,
    decidedBy: caller.id,
    decidedByName: caller.name,
    decidedAt: now,
    decisionNote,
  };
}

/** Notifies `memberIds` about `request`. Nulls and the caller are skipped. */
export function notifyAboutRequest(context, request, type, memberIds) {
  for (const memberId of compact(memberIds)) {
    if (memberId === context.caller.id) continue;
    createNotification(context, {
      memberId,
      type,
      requestId: request.id,
      messageParams: getRequestMessageParams(request),
    });
  }
}

/**
 * Notifies the supervisors and managers who belong to the request's departments and may decide it.
 * When there are none, it notifies every manager.
 */
export async function notifyApprovers(context, request, type) {
  const { store } = context;
  const [supervisors, managers] = await Promise.all([
    store.listDocumentsIn(
      createActiveRoleQuery(store, 'supervisor'),
      'departmentIds',
      'array-contains-any',
      request.departmentIds,
    ),
    store.listDocuments(createActiveRoleQuery(store, 'manager')),
  ]);
  const approvers = [...supervisors, ...managers].filter(
    (member) => member.id !== request.memberId && hasRequestAuthority(member, request),
  );
  const departmentApprovers = approvers.filter(
    (member) => intersection(member.departmentIds, request.departmentIds).length > 0,
  );
  const recipients = departmentApprovers.length > 0 ? departmentApprovers : approvers;
  notifyAboutRequest(
    context,
    request,
    type,
    recipients.map(({ id }) => id),
  );
}

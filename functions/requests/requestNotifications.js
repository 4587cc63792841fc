import { getRequestMessageParams, hasRequestAuthority } from '@rotaline/domain';
import { compact, intersection } from 'es-toolkit';

import { createActiveRoleQuery, createNotification } from '../core/index.js';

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

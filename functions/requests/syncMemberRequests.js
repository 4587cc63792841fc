import { isLeaveRequest } from '@rotaline/domain';
import { isEqual } from 'es-toolkit';

import { notifyAboutRequest, writeRequestChange } from './requestEvents.js';

async function listRequestsInvolving({ store }, memberId) {
  const results = await Promise.all(
    ['memberId', 'coverMemberId'].map((fieldName) =>
      store.listDocuments(store.getCollection('requests').where(fieldName, '==', memberId)),
    ),
  );
  return results.flat();
}

function cancelPendingRequest(context, before) {
  const after = {
    ...before,
    status: 'cancelled',
    closeCause: 'memberRemoved',
    decidedAt: context.now,
  };
  writeRequestChange(
    context,
    { before, after },
    { action: 'update', eventName: 'requestCancelled' },
  );
  return after;
}

// Leave that is over stays with the departments that decided it.
function copyMemberFields(request, member, now) {
  if (request.memberId !== member.id) return { ...request, coverMemberName: member.name };
  const isCurrentLeave =
    isLeaveRequest(request) && (request.status === 'pending' || request.to > now);
  return {
    ...request,
    memberName: member.name,
    departmentIds: isCurrentLeave ? member.departmentIds : request.departmentIds,
  };
}

/**
 * Updates what requests copy from a member after a rename or a change of departments. After a
 * removal it cancels the pending requests that the member made or is named in.
 * @param {import('../core/runCallable.js').Context} context In a transaction.
 * @param {{ before: object, after: object }} memberChange
 */
export async function syncMemberRequests(context, { before, after }) {
  const isRemoved = after.status === 'removed';
  if (
    !isRemoved &&
    before.name === after.name &&
    isEqual(before.departmentIds, after.departmentIds)
  )
    return;

  for (const request of await listRequestsInvolving(context, after.id)) {
    if (isRemoved && request.status === 'pending') {
      const otherMemberIds = [request.memberId, request.coverMemberId].filter(
        (memberId) => memberId !== after.id,
      );
      notifyAboutRequest(
        context,
        cancelPendingRequest(context, request),
        'requestCancelled',
        otherMemberIds,
      );
      continue;
    }
    const updatedRequest = copyMemberFields(request, after, context.now);
    if (!isEqual(updatedRequest, request)) context.store.setDocument('requests', updatedRequest);
  }
}

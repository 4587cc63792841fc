import { isLeaveRequest } from '@rotaline/domain';
import { isEqual, partition, uniqBy, xor } from 'es-toolkit';

import { notifyAboutRequest } from './requestNotifications.js';
import { writeRequestChange } from './writeRequestChange.js';

function affectsRequests({ before, after }) {
  if (!before) return false;
  return (
    after.status === 'removed' ||
    before.name !== after.name ||
    xor(before.departmentIds, after.departmentIds).length > 0
  );
}

async function listRequestsInvolving({ store }, memberIds) {
  const results = await Promise.all(
    ['memberId', 'coverMemberId'].map((fieldName) =>
      store.listDocumentsIn(store.getCollection('requests'), fieldName, 'in', memberIds),
    ),
  );
  return uniqBy(results.flat(), ({ id }) => id);
}

function cancelPendingRequest(context, before, remainingMemberIds) {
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
  notifyAboutRequest(context, after, 'requestCancelled', remainingMemberIds);
}

// Leave that is over stays with the departments that decided it.
function copyMemberFields(request, membersById, now) {
  const requester = membersById.get(request.memberId);
  const colleague = membersById.get(request.coverMemberId);
  const isCurrentLeave =
    isLeaveRequest(request) && (request.status === 'pending' || request.to > now);
  return {
    ...request,
    ...(requester && { memberName: requester.name }),
    ...(requester && isCurrentLeave && { departmentIds: requester.departmentIds }),
    ...(colleague && { coverMemberName: colleague.name }),
  };
}

/**
 * Updates what requests copy from a member after a rename or a change of departments. After a
 * removal it cancels the pending requests that the member made or is named in.
 * @param {import('../core/runCallable.js').Context} context In a transaction.
 * @param {{ before: ?object, after: object }[]} memberChanges `before` is null for a new member.
 */
export async function syncMemberRequests(context, memberChanges) {
  const membersById = new Map(
    memberChanges.filter(affectsRequests).map(({ after }) => [after.id, after]),
  );

  for (const request of await listRequestsInvolving(context, [...membersById.keys()])) {
    const [removedIds, remainingIds] = partition(
      [request.memberId, request.coverMemberId],
      (id) => membersById.get(id)?.status === 'removed',
    );
    if (request.status === 'pending' && removedIds.length > 0) {
      cancelPendingRequest(context, request, remainingIds);
      continue;
    }
    const updatedRequest = copyMemberFields(request, membersById, context.now);
    if (!isEqual(updatedRequest, request)) context.store.setDocument('requests', updatedRequest);
  }
}

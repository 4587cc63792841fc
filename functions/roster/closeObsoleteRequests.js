import { getShiftMessageParams } from '@rotaline/domain';
import { difference, uniqBy } from 'es-toolkit';

import { createNotification, createRequestStatusQuery, recordAuditEntry } from '../core/index.js';

function hasShiftMoved({ before, after }) {
  return ['start', 'end', 'departmentId'].some((name) => before[name] !== after[name]);
}

function canAffectRequests(change) {
  const { before, after } = change;
  if (before?.status !== 'published') return false;
  const hasLostMember = difference(before.memberIds, after.memberIds).length > 0;
  return after.status === 'cancelled' || before.isOpen || hasLostMember || hasShiftMoved(change);
}

/** Returns the request's `closeCause` after a change to its shift or swap shift, or null. */
function findCloseCause(request, change) {
  const shift = change.after;
  if (shift.status === 'cancelled') return 'shiftCancelled';
  if (hasShiftMoved(change)) return 'shiftChanged';
  if (request.type === 'offer') {
    if (shift.memberIds.includes(request.memberId)) return 'shiftChanged';
    return shift.isOpen ? null : 'shiftFilled';
  }
  const assignedMemberId = shift.id === request.shiftId ? request.memberId : request.coverMemberId;
  return shift.memberIds.includes(assignedMemberId) ? null : 'shiftChanged';
}

function closeRequest(context, request, shift, closeCause) {
  const status = closeCause === 'shiftFilled' ? 'declined' : 'cancelled';
  context.store.updateDocument('requests', request.id, {
    status,
    closeCause,
    decidedAt: context.now,
  });
  createNotification(context, {
    memberId: request.memberId,
    type: 'requestClosed',
    requestId: request.id,
    messageParams: { context: closeCause, shiftName: request.shiftName, date: request.fromDate },
  });
  recordAuditEntry(context, {
    entity: 'request',
    entityId: request.id,
    action: status === 'declined' ? 'decline' : 'update',
    eventName: 'requestClosedWithShift',
    messageParams: {
      ...getShiftMessageParams(shift),
      memberId: request.memberId,
      memberName: request.memberName,
    },
    before: { status: request.status },
    after: { status },
    departmentId: shift.departmentId,
    shiftId: shift.id,
    memberIds: [request.memberId],
  });
}

/**
 * Closes the pending cover requests and offers that `changes` leave with nothing to decide.
 * @param {import('../core/runCallable.js').Context} context In a transaction.
 * @param {import('./writeShiftChanges.js').ShiftChange[]} changes
 * @param {string[]} ignoredRequestIds Requests that the transaction writes itself.
 */
export async function closeObsoleteRequests(context, changes, ignoredRequestIds) {
  const { store } = context;
  const changesByShiftId = new Map(
    changes.filter(canAffectRequests).map((change) => [change.after.id, change]),
  );
  const pendingQuery = createRequestStatusQuery(store, 'pending');
  const results = await Promise.all(
    ['shiftId', 'swapShiftId'].map((fieldName) =>
      store.listDocumentsIn(pendingQuery, fieldName, 'in', [...changesByShiftId.keys()]),
    ),
  );

  for (const request of uniqBy(results.flat(), ({ id }) => id)) {
    if (ignoredRequestIds.includes(request.id)) continue;
    const closingChange = [request.shiftId, request.swapShiftId]
      .map((shiftId) => changesByShiftId.get(shiftId))
      .find((change) => change && findCloseCause(request, change));
    if (closingChange) {
      closeRequest(context, request, closingChange.after, findCloseCause(request, closingChange));
    }
  }
}

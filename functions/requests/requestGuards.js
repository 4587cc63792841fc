import {
  canReviewRequest,
  DomainError,
  findDecisionErrorCode,
  findDuplicateRequest,
  getRequestMessageParams,
} from '@rotaline/domain';

import { createActiveRoleQuery } from '../core/index.js';
import { listMemberRequests } from './listMemberRequests.js';

/** Returns the request if the caller supervises any of its departments; otherwise throws. */
export async function getReviewableRequest({ store, caller }, requestId) {
  const request = await store.getDocument('requests', requestId);
  if (!canReviewRequest(caller, request)) {
    throw new DomainError(
      'requestForbidden',
      `memberId ${caller.id} cannot review requestId ${requestId}`,
    );
  }
  return request;
}

/** Throws `requestNotPending` unless the request's status is `pending`. */
export function assertRequestPending({ id, status }) {
  if (status !== 'pending') {
    throw new DomainError('requestNotPending', `requestId ${id} has status ${status}`, {
      context: status,
    });
  }
}

/** Returns the error code that stops the caller from deciding `request`, or null. */
export async function loadDecisionErrorCode({ store, caller }, request) {
  const isOnlyManager =
    request.memberId === caller.id &&
    caller.appRole === 'manager' &&
    (await store.countDocuments(createActiveRoleQuery(store, 'manager'))) === 1;
  return findDecisionErrorCode(caller, request, { isOnlyManager });
}

/** Throws `requestForbidden` or `ownRequest` unless the caller may decide `request`. */
export async function assertCanDecide(context, request) {
  const errorCode = await loadDecisionErrorCode(context, request);
  if (errorCode) {
    throw new DomainError(
      errorCode,
      `memberId ${context.caller.id} cannot decide requestId ${request.id}`,
    );
  }
}

/** Returns the request that an earlier attempt of this call stored under `requestId`, or null. */
export async function findRetriedRequest({ store, caller }, requestId) {
  const request = await store.findDocument('requests', requestId);
  if (request && request.createdBy !== caller.id) {
    throw new DomainError(
      'requestForbidden',
      `requestId ${requestId} was created by another member`,
    );
  }
  return request;
}

/** Throws `duplicateRequest` when the member has a request in one of `statuses` that `request` repeats. */
export async function assertNotDuplicate({ store }, request, statuses) {
  // A swap's period is that of its own shift only, so a search by shift cannot be bounded by time.
  const from = request.shiftId ? 0 : request.from;
  const memberRequests = await listMemberRequests(
    store,
    { memberId: request.memberId, from },
    statuses,
  );
  const duplicate = findDuplicateRequest(request, memberRequests);
  if (duplicate) {
    throw new DomainError(
      'duplicateRequest',
      `requestId ${request.id} repeats requestId ${duplicate.id}`,
      getRequestMessageParams(duplicate),
    );
  }
}

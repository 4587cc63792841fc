import { canEditDepartment } from '../permissions.js';
import { isAwaitingColleague, isLeaveRequest } from './request.js';

/** Returns whether `member` supervises any of the request's departments, and so may read it. */
export function canReviewRequest(member, { departmentIds }) {
  return (
    member.appRole === 'manager' ||
    departmentIds.some((departmentId) => canEditDepartment(member, departmentId))
  );
}

/** Leave needs any one of its departments. A swap across two departments needs both. */
export function hasRequestAuthority(member, request) {
  if (isLeaveRequest(request)) return canReviewRequest(member, request);
  return request.departmentIds.every((departmentId) => canEditDepartment(member, departmentId));
}

/**
 * Returns the error code that stops `member` from approving and declining `request`, or null.
 * @param {import('../entities.js').Member} member
 * @param {import('./entities.js').Request} request
 * @param {{ isOnlyManager: boolean }} organisationState
 */
export function findDecisionErrorCode(member, request, { isOnlyManager }) {
  if (!hasRequestAuthority(member, request)) return 'requestForbidden';
  return request.memberId === member.id && !isOnlyManager ? 'ownRequest' : null;
}

/** Returns the error code that stops anyone from approving a pending request, or null. */
export function findApprovalErrorCode(request, now) {
  if (request.shiftId && request.to <= now) return 'shiftEnded';
  return isAwaitingColleague(request) ? 'coverNotAccepted' : null;
}

// Only someone who could approve their own request, an only manager, can take that approval back.
function canRevokeApproval(member, request) {
  return (
    hasRequestAuthority(member, request) &&
    (request.memberId !== member.id || request.decidedBy === member.id)
  );
}

/**
 * The requester cancels a pending request, and approved leave until it starts. Someone with
 * authority cancels approved leave or an approved claim at any time.
 */
export function canCancelRequest(member, request, now) {
  const isRequester = request.memberId === member.id;
  if (request.status === 'pending') return isRequester;
  if (request.status !== 'approved' || request.shiftId) return false;
  if (canRevokeApproval(member, request)) return true;
  return isRequester && isLeaveRequest(request) && request.from > now;
}

/** Returns whether `member` can cancel the last days of `request` and keep the rest. */
export function canEndLeaveEarly(member, request) {
  const hasSeveralDays = request.isAllDay && request.fromDate < request.toDate;
  return request.status === 'approved' && hasSeveralDays && canRevokeApproval(member, request);
}

/** Returns whether `member` can put the requester of cancelled `leave` back on a shift that it displaced. */
export function canRestoreShift(member, leave, shift) {
  return (
    leave.status === 'cancelled' &&
    shift.status !== 'cancelled' &&
    !shift.memberIds.includes(leave.memberId) &&
    canEditDepartment(member, shift.departmentId)
  );
}

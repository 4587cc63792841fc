import {
  buildShiftNotifications,
  canEditDepartment,
  compareShiftsByStart,
  DomainError,
  findApprovalErrorCode,
} from '@rotaline/domain';

import { createNotification } from '../core/index.js';
import {
  assertShiftNotEnded,
  checkAssignments,
  recordAssignmentChanges,
  writeShiftChanges,
} from '../roster/index.js';
import { planApproval } from './planApproval.js';

// The parties to a request are notified of the decision instead, unless the change is at short
// notice: that notification is also e-mailed.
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
  if (request.swapShiftId) {
    for (const { before } of plan.changes) assertShiftNotEnded(before, context.now);
  }

  const { changes } = await checkAssignments(context, plan.changes, override);
  await writeShiftChanges(context, changes, { ignoredRequestIds: [request.id] });
  recordAssignmentChanges(context, changes);
  notifyOfApprovedChanges(context, request, changes);
  return { ...request, ...plan.requestFields };
}

/** Returns the ids of the shifts that `request` left open and that the caller can edit, earliest first. */
export async function listOpenedShiftIds({ store, caller }, request) {
  if (request.status !== 'approved') return [];
  const shifts = await store.getDocuments(
    'shifts',
    request.type === 'cover' ? [request.shiftId] : request.displacedShiftIds,
  );
  return shifts
    .filter((shift) => shift.isOpen && canEditDepartment(caller, shift.departmentId))
    .sort(compareShiftsByStart)
    .map(({ id }) => id);
}

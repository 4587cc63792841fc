import {
  buildCoverCandidates,
  DomainError,
  getShiftDateRange,
  getShiftMessageParams,
  HOUR_MS,
} from '@rotaline/domain';
import { chunk, difference } from 'es-toolkit';

import { createNotification, recordAuditEntry, runTransaction } from '../core/index.js';
import {
  assertShiftNotEnded,
  assertShiftUnderstaffed,
  getEditableShift,
  listDepartmentSchedules,
  writeShiftChanges,
} from '../roster/index.js';

const MIN_ANNOUNCEMENT_INTERVAL_MS = HOUR_MS;
const NOTIFICATIONS_PER_TRANSACTION = 1_000;

async function getAnnounceableShift(context, shiftId) {
  const shift = await getEditableShift(context, shiftId);
  assertShiftNotEnded(shift, context.now);
  if (shift.status === 'draft') {
    throw new DomainError('shiftNotPublished', `shiftId ${shiftId} has status draft`);
  }
  assertShiftUnderstaffed(shift);
  return shift;
}

async function listEligibleMemberIds(context, shiftId) {
  const [shift, constraints] = await Promise.all([
    getAnnounceableShift(context, shiftId),
    context.store.getConstraints(),
  ]);
  const schedules = await listDepartmentSchedules(context, {
    ...getShiftDateRange([shift]),
    departmentIds: [shift.departmentId],
    constraints,
  });
  return buildCoverCandidates(shift, schedules)
    .filter(({ canOffer }) => canOffer)
    .map(({ id }) => id);
}

async function listRecentRecipientIds({ store, now }, shiftId) {
  const notifications = await store.listDocuments(
    store
      .getCollection('notifications')
      .where('shiftId', '==', shiftId)
      .where('type', '==', 'openShift'),
  );
  return notifications
    .filter(({ createdAt }) => now - createdAt < MIN_ANNOUNCEMENT_INTERVAL_MS)
    .map(({ memberId }) => memberId);
}

async function announceToMembers(context, shiftId, eligibleMemberIds) {
  const shift = await getAnnounceableShift(context, shiftId);
  const memberIds = difference(eligibleMemberIds, await listRecentRecipientIds(context, shiftId));
  if (shift.isOpen && memberIds.length === 0) return 0;

  if (!shift.isOpen) {
    await writeShiftChanges(context, [{ before: shift, after: { ...shift, isOpen: true } }]);
  }
  const messageParams = getShiftMessageParams(shift);
  for (const memberId of memberIds) {
    createNotification(context, { memberId, type: 'openShift', shiftId, messageParams });
  }
  recordAuditEntry(context, {
    entity: 'shift',
    entityId: shiftId,
    action: 'update',
    eventName: 'openShiftAnnounced',
    messageParams: { ...messageParams, count: memberIds.length },
    before: { isOpen: shift.isOpen },
    after: { isOpen: true },
    departmentId: shift.departmentId,
    shiftId,
  });
  return memberIds.length;
}

/**
 * Opens a shift and notifies the members of its department who would break no rule by taking it.
 * Nobody is notified of one shift twice within an hour.
 * @returns {Promise<{ notifiedCount: number }>}
 */
export async function announceOpenShift(callContext, { shiftId }) {
  // Read outside the transaction, which would otherwise lock the whole department's roster.
  const memberIds = await listEligibleMemberIds(callContext, shiftId);

  // With nobody to notify, one empty chunk still opens the shift.
  const chunks = memberIds.length > 0 ? chunk(memberIds, NOTIFICATIONS_PER_TRANSACTION) : [[]];
  let notifiedCount = 0;
  for (const chunkMemberIds of chunks) {
    notifiedCount += await runTransaction(callContext, (context) =>
      announceToMembers(context, shiftId, chunkMemberIds),
    );
  }
  return { notifiedCount };
}

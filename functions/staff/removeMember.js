import { getLocalDate, removeShiftMember } from '@rotaline/domain';

import { runTransaction } from '../core/index.js';
import { changeShiftsInChunks, listMemberShifts } from '../roster/index.js';
import { recordMemberEvent } from './memberAudit.js';
import { assertManagerRemains } from './memberGuards.js';
import { writeMemberChanges } from './writeMemberChanges.js';

const PERSONAL_COLLECTION_NAMES = ['availability', 'deviceTokens'];

function buildRemoval(member) {
  return { before: member, after: { ...member, status: 'removed', invitedAt: null } };
}

async function listFutureShifts(context, memberId) {
  const { timeZone } = await context.store.getOrganisation();
  const fromDate = getLocalDate(context.now, timeZone);
  const shifts = await listMemberShifts(context, { memberIds: [memberId], fromDate });
  return shifts.filter((shift) => isFutureAssignment(shift, memberId, context.now));
}

function isFutureAssignment(shift, memberId, now) {
  return shift.status !== 'cancelled' && shift.start > now && shift.memberIds.includes(memberId);
}

async function deletePersonalDocuments({ store }, memberId) {
  for (const collectionName of PERSONAL_COLLECTION_NAMES) {
    const query = store.getCollection(collectionName).where('memberId', '==', memberId);
    for (const { id } of await store.listDocuments(query)) store.deleteDocument(collectionName, id);
  }
}

async function revokeAccess(context, memberId) {
  const member = await context.store.getDocument('members', memberId);
  if (member.status === 'removed') return;
  const changes = [buildRemoval(member)];
  await assertManagerRemains(context, changes);
  await Promise.all([
    writeMemberChanges(context, changes),
    deletePersonalDocuments(context, memberId),
  ]);
  recordMemberEvent(context, member, {
    action: 'delete',
    eventName: 'memberRemoved',
    before: { status: member.status },
    after: { status: 'removed' },
  });
}

/**
 * Returns how many shifts a removal would open, or throws `lastManager`.
 * @returns {Promise<{ shiftCount: number }>}
 */
export async function previewMemberRemoval(context, { memberId }) {
  const member = await context.store.getDocument('members', memberId);
  await assertManagerRemains(context, [buildRemoval(member)]);
  return { shiftCount: (await listFutureShifts(context, memberId)).length };
}

/**
 * Ends a member's access, then opens their shifts that have not started. Past assignments stay for
 * reports. A repeated call finishes an interrupted one.
 * @returns {Promise<{ shiftCount: number }>}
 */
export async function removeMember(callContext, { memberId }) {
  await runTransaction(callContext, (context) => revokeAccess(context, memberId));
  const member = await callContext.store.getDocument('members', memberId);
  const shiftCount = await changeShiftsInChunks(callContext, {
    shifts: await listFutureShifts(callContext, memberId),
    changeShift: (shift) =>
      isFutureAssignment(shift, memberId, callContext.now)
        ? { ...removeShiftMember(shift, memberId), isOpen: true }
        : shift,
    auditEntry: {
      action: 'unassign',
      eventName: 'removedMemberUnassigned',
      messageParams: { memberId, memberName: member.name },
    },
    excludedMemberIds: [memberId],
  });
  return { shiftCount };
}

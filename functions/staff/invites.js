import {
  applyProfileChanges,
  createMember,
  deriveNameFromEmail,
  DomainError,
  needsInvite,
} from '@rotaline/domain';

import { enforceRateLimit, runTransaction } from '../core/index.js';
import { deliverInvites } from './deliverInvites.js';
import { recordMemberEvent } from './memberAudit.js';
import { findCurrentMember, getCurrentMember } from './memberGuards.js';
import { commitProfileChange } from './saveMember.js';
import { writeMemberChanges } from './writeMemberChanges.js';

function assertNotActive(member) {
  if (member?.status === 'active') {
    throw new DomainError('alreadyActive', `memberId ${member.id} already has status active`, {
      fieldName: 'email',
      memberName: member.name,
    });
  }
}

async function deliverInvite(context, member) {
  await enforceRateLimit(context, 'invitePerEmail', `${context.orgId}:${member.email}`);
  const { failedCount } = await deliverInvites(context, [member]);
  if (failedCount > 0) {
    throw new DomainError('inviteMailFailed', `sendMail failed for memberId ${member.id}`, {
      email: member.email,
    });
  }
}

async function saveInvitee(context, { memberId, name, ...fields }) {
  const existingMember = await findCurrentMember(context, 'email', fields.email);
  // A retry after a failed mail finds the member by id, also when it corrects the address.
  const before = existingMember ?? (await context.store.findDocument('members', memberId));
  assertNotActive(before);
  const member = before ?? createMember({ id: memberId, orgId: context.orgId });
  const memberName =
    member.id === memberId ? name || deriveNameFromEmail(fields.email) : member.name;
  return commitProfileChange(context, {
    before,
    after: applyProfileChanges(member, { ...fields, name: memberName }),
  });
}

/** Invites an address. Someone on the staff list who has it gets the role and departments given. */
export async function sendInvite(callContext, input) {
  const member = await runTransaction(callContext, (context) => saveInvitee(context, input));
  await deliverInvite(callContext, member);
}

/** Mails a member their invitation, for the first time or again, and restarts its expiry. */
export async function resendInvite(context, { memberId }) {
  const member = await getCurrentMember(context, memberId);
  assertNotActive(member);
  if (member.email === null) {
    throw new DomainError('emailMissing', `memberId ${memberId} has no email`, {
      memberName: member.name,
    });
  }
  await deliverInvite(context, member);
}

/**
 * Invites those of the members who have no valid invitation, so a retry mails nobody twice.
 * @returns {Promise<{ sentCount: number, failedCount: number }>}
 */
export async function inviteMembers(context, { memberIds }) {
  const members = await context.store.getDocuments('members', memberIds);
  return deliverInvites(
    context,
    members.filter((member) => needsInvite(member, context.now)),
  );
}

/** Voids a member's invitation. They stay on the staff list and on their shifts. */
export function withdrawInvite(callContext, { memberId }) {
  return runTransaction(callContext, async (context) => {
    const member = await getCurrentMember(context, memberId);
    assertNotActive(member);
    if (member.invitedAt === null) return;
    await writeMemberChanges(context, [{ before: member, after: { ...member, invitedAt: null } }]);
    recordMemberEvent(context, member, { action: 'update', eventName: 'inviteWithdrawn' });
  });
}

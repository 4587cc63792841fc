import { DomainError, isInviteExpired } from '@rotaline/domain';

import { recordAuditEntry, runTransaction } from '../core/index.js';
import { findMemberByEmail } from './listMemberships.js';
import { createMemberToken, getVerifiedUser } from './users.js';

function acceptInvite(context, member, userId) {
  context.store.updateDocument('members', member.id, { userId, status: 'active', invitedAt: null });
  recordAuditEntry(
    { ...context, caller: member },
    {
      entity: 'member',
      entityId: member.id,
      action: 'update',
      eventName: 'inviteAccepted',
      messageParams: { email: member.email },
      before: { status: 'invited' },
      after: { status: 'active' },
    },
  );
}

/**
 * Returns a custom token for `user` in the organisation, accepting their invitation if they have one.
 * @param {import('../core/runCallable.js').Context} callContext
 * @param {{ userId: string, email: string }} user The address must be verified.
 * @param {string} orgId
 */
export async function enterOrganisation(callContext, { userId, email }, orgId) {
  const member = await runTransaction({ ...callContext, orgId }, async (context) => {
    const storedMember = await findMemberByEmail(context, email);
    if (!storedMember) {
      throw new DomainError('memberInactive', `userId ${userId} has no member in orgId ${orgId}`);
    }
    if (isInviteExpired(storedMember, callContext.now)) {
      throw new DomainError(
        'inviteExpired',
        `invitation of memberId ${storedMember.id} has expired`,
      );
    }
    if (storedMember.status === 'invited') {
      acceptInvite(context, storedMember, userId);
    } else if (storedMember.userId !== userId) {
      // The Auth user was deleted, and signing in created a new one for the same address.
      context.store.updateDocument('members', storedMember.id, { userId });
    }
    return storedMember;
  });
  return createMemberToken(callContext.auth, { ...member, userId });
}

/**
 * Returns a custom token with the caller's current role in `orgId`. The app calls it after a role
 * change, and to pick, join or switch organisation.
 * @param {import('../core/runCallable.js').Context} context
 * @param {{ orgId: string }} input
 */
export async function refreshClaims(context, { orgId }) {
  return { customToken: await enterOrganisation(context, await getVerifiedUser(context), orgId) };
}

import { applyProfileChanges, createMember } from '@rotaline/domain';

import { runTransaction } from '../core/index.js';
import { recordProfileChanges } from './memberAudit.js';
import { assertMemberChangeAllowed } from './memberGuards.js';
import { syncShiftMemberNames } from './syncShiftMemberNames.js';
import { writeMemberChanges } from './writeMemberChanges.js';

/**
 * Checks, writes and audits one new or changed profile.
 * @param {import('../core/runCallable.js').Context} context In a transaction.
 * @param {import('./writeMemberChanges.js').MemberChange} change
 * @returns {Promise<import('@rotaline/domain/entities.js').Member>} The member as stored.
 */
export async function commitProfileChange(context, change) {
  await assertMemberChangeAllowed(context, change);
  const storedChanges = await writeMemberChanges(context, [change]);
  await recordProfileChanges(context, storedChanges);
  return storedChanges[0].after;
}

/** Adds a person to the staff list without inviting them. A retry updates the same person. */
export async function addMember(callContext, { memberId, ...fields }) {
  await runTransaction(callContext, async (context) => {
    const before = await context.store.findDocument('members', memberId);
    const member = before ?? createMember({ id: memberId, orgId: context.orgId });
    await commitProfileChange(context, { before, after: applyProfileChanges(member, fields) });
  });
}

/** Changes the given profile fields, the app role included, and keeps the others. */
export async function updateMember(callContext, { memberId, ...fields }) {
  const member = await runTransaction(callContext, async (context) => {
    const before = await context.store.getDocument('members', memberId);
    return commitProfileChange(context, { before, after: applyProfileChanges(before, fields) });
  });
  if (fields.name) await syncShiftMemberNames(callContext, [member]);
}

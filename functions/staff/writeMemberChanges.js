import { deleteMembership, needsMembership, saveMembership } from '../core/index.js';
import { syncMemberRequests } from '../requests/syncMemberRequests.js';
import { syncMemberTeams } from '../templates/syncMemberTeams.js';
import { updateSkillCatalogue } from './skillCatalogue.js';

/**
 * @typedef {object} MemberChange
 * @property {?import('@rotaline/domain/entities.js').Member} before As read in this transaction;
 *   null to create.
 * @property {import('@rotaline/domain/entities.js').Member} after
 */

/**
 * Writes members together with what derives from them: the sign-in lookup, the skill catalogue,
 * their teams and the copies on their requests. Call it once per transaction.
 * @param {import('../core/runCallable.js').Context} context In a transaction.
 * @param {MemberChange[]} changes
 * @returns {Promise<MemberChange[]>} The changes with `after` as stored.
 */
export async function writeMemberChanges(context, changes) {
  const storedChanges = await updateSkillCatalogue(context, changes);
  for (const { before, after } of storedChanges) {
    context.store.setDocument('members', after);
    if (needsMembership(after)) saveMembership(context, after);
    else if (before && needsMembership(before)) deleteMembership(context, before);
  }
  await Promise.all([
    syncMemberRequests(context, storedChanges),
    syncMemberTeams(context, storedChanges),
  ]);
  return storedChanges;
}

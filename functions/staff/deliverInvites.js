import * as logger from 'firebase-functions/logger';
import pMap from 'p-map';

import { enforceRateLimit, runTransaction } from '../core/index.js';
import { MAX_SMTP_CONNECTION_COUNT } from '../mail/createMailer.js';
import { renderInviteMail } from './inviteMail.js';
import { recordMemberEvent } from './memberAudit.js';
import { writeMemberChanges } from './writeMemberChanges.js';

async function trySendInviteMail(context, member, organisation) {
  try {
    await context.mailer.sendMail({
      to: member.email,
      ...renderInviteMail(context, { member, organisation }),
    });
    return true;
  } catch (error) {
    logger.error(`sendMail failed for the invitation of memberId ${member.id}`, error);
    return false;
  }
}

async function markInvited(context, recipients) {
  const emailsById = new Map(recipients.map(({ id, email }) => [id, email]));
  const members = await context.store.getDocuments('members', [...emailsById.keys()]);
  const changes = members
    .filter(({ id, status, email }) => status === 'invited' && email === emailsById.get(id))
    .map((before) => ({ before, after: { ...before, invitedAt: context.now } }));

  await writeMemberChanges(context, changes);
  for (const { before } of changes) {
    const eventName = before.invitedAt === null ? 'inviteSent' : 'inviteResent';
    recordMemberEvent(context, before, { action: 'update', eventName });
  }
}

/**
 * Mails the invitations, then sets `invitedAt` on those that the SMTP server accepted. A failure
 * therefore leaves the member as they were, ready for another attempt. Throws `rateLimited`, and
 * mails nobody, when `members` would exceed the organisation's daily limit.
 * @param {import('../core/runCallable.js').Context} callContext Not in a transaction.
 * @param {import('@rotaline/domain/entities.js').Member[]} members
 * @returns {Promise<{ sentCount: number, failedCount: number }>}
 */
export async function deliverInvites(callContext, members) {
  if (members.length === 0) return { sentCount: 0, failedCount: 0 };
  await enforceRateLimit(callContext, 'invitePerOrganisation', callContext.orgId, members.length);

  const organisation = await callContext.store.getOrganisation();
  const sentFlags = await pMap(
    members,
    (member) => trySendInviteMail(callContext, member, organisation),
    { concurrency: MAX_SMTP_CONNECTION_COUNT },
  );
  const recipients = members.filter((_, index) => sentFlags[index]);
  await runTransaction(callContext, (context) => markInvited(context, recipients));
  return { sentCount: recipients.length, failedCount: members.length - recipients.length };
}

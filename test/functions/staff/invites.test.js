import { DAY_MS } from '@rotaline/domain';
import * as logger from 'firebase-functions/logger';

import { FROZEN_NOW, serverDependencies } from '../../support/emulators.js';
import { createTestEmail, createTestId } from '../../support/factories.js';
import { waitForMail } from '../../support/inbox.js';
import { createTestPlant } from '../../support/plant.js';
import { callAs } from '../../support/server.js';
import { findMembership } from './findMembership.js';

jest.mock('firebase-functions/logger');

const EXPIRED_INVITED_AT = FROZEN_NOW - 7 * DAY_MS;
let plant;
let invite;

beforeEach(async () => {
  plant = await createTestPlant();
  invite = {
    memberId: createTestId(),
    email: createTestEmail(),
    name: 'Tom Reid',
    appRole: 'supervisor',
    departmentIds: [plant.packing.id],
  };
});

function addInvitee(fields) {
  return plant.addMember({ status: 'invited', userId: null, ...fields });
}

function createRejectingMailer(rejectedAddress) {
  return {
    async sendMail(mail) {
      if (mail.to === rejectedAddress) throw new Error('550 mailbox unavailable');
      await serverDependencies.mailer.sendMail(mail);
    },
  };
}

describe('sendInvite', () => {
  it('rejects the sixth invitation to one address in a window', async () => {
    for (let sentCount = 0; sentCount < 5; sentCount += 1) {
      await callAs(plant.manager, 'sendInvite', invite);
    }

    await expect(callAs(plant.manager, 'sendInvite', invite)).rejects.toMatchObject({
      code: 'rateLimited',
    });
  });

  it('creates an invited member with a sign-in lookup entry', async () => {
    const { memberId, ...fields } = invite;

    await callAs(plant.manager, 'sendInvite', invite);

    expect(await plant.findDocument('members', memberId)).toMatchObject({
      ...fields,
      status: 'invited',
      invitedAt: FROZEN_NOW,
    });
    expect(await findMembership(plant, memberId)).toMatchObject({ email: invite.email });
  });

  it('mails the invitation as text and HTML', async () => {
    await callAs(plant.manager, 'sendInvite', invite);

    const { subject, text, html } = await waitForMail(invite.email);
    expect(subject).toBe('Paul Grant invited you to Northfield Works on Rotaline');
    for (const body of [text, html]) {
      expect(body).toContain('expires in 7 days');
      expect(body).toContain(`?email=${encodeURIComponent(invite.email)}`);
    }
  });

  it('rejects the address of an active member in any letter case', async () => {
    await expect(
      callAs(plant.manager, 'sendInvite', { ...invite, email: plant.worker.email.toUpperCase() }),
    ).rejects.toMatchObject({ code: 'alreadyActive' });
  });

  it('invites the listed member who has the address, and creates no other', async () => {
    const { id } = await addInvitee({ email: invite.email, name: 'Thomas Reid' });

    await callAs(plant.manager, 'sendInvite', invite);

    expect(await plant.findDocument('members', id)).toMatchObject({
      name: 'Thomas Reid',
      invitedAt: FROZEN_NOW,
    });
    expect(await plant.findDocument('members', invite.memberId)).toBeNull();
  });

  it('leaves the member uninvited after an SMTP failure', async () => {
    const mailer = createRejectingMailer(invite.email);

    await expect(callAs(plant.manager, 'sendInvite', invite, { mailer })).rejects.toMatchObject({
      code: 'inviteMailFailed',
    });

    expect(await plant.findDocument('members', invite.memberId)).toMatchObject({ invitedAt: null });
  });

  it('logs an SMTP failure with the memberId', async () => {
    const mailer = createRejectingMailer(invite.email);

    await expect(callAs(plant.manager, 'sendInvite', invite, { mailer })).rejects.toMatchObject({
      code: 'inviteMailFailed',
    });

    expect(logger.error).toHaveBeenCalledWith(
      expect.stringContaining(invite.memberId),
      expect.any(Error),
    );
  });

  it('updates the same member when a retry corrects the address', async () => {
    await addInvitee({ id: invite.memberId });

    await callAs(plant.manager, 'sendInvite', invite);

    expect(await plant.findDocument('members', invite.memberId)).toMatchObject({
      email: invite.email,
      invitedAt: FROZEN_NOW,
    });
  });
});

describe('resendInvite', () => {
  it('restarts the expiry of an expired invitation', async () => {
    const { id } = await addInvitee({ invitedAt: EXPIRED_INVITED_AT });

    await callAs(plant.manager, 'resendInvite', { memberId: id });

    expect(await plant.findDocument('members', id)).toMatchObject({ invitedAt: FROZEN_NOW });
  });

  it('audits a second invitation as resent', async () => {
    const { id } = await addInvitee({ invitedAt: EXPIRED_INVITED_AT });

    await callAs(plant.manager, 'resendInvite', { memberId: id });

    expect(await plant.listDocuments('auditEntries')).toMatchObject([
      { eventName: 'inviteResent' },
    ]);
  });

  it.each([
    ['emailMissing', { email: null }],
    ['alreadyActive', { status: 'active' }],
    ['memberRemoved', { status: 'removed' }],
  ])('throws %s for a member with %j', async (code, fields) => {
    const { id } = await addInvitee(fields);

    await expect(callAs(plant.manager, 'resendInvite', { memberId: id })).rejects.toMatchObject({
      code,
    });
  });

  it('grants no access to a member who is removed while the mail is sent', async () => {
    const { id: memberId } = await addInvitee();
    const mailer = { sendMail: () => callAs(plant.manager, 'removeMember', { memberId }) };

    await callAs(plant.manager, 'resendInvite', { memberId }, { mailer });

    expect(await plant.findDocument('members', memberId)).toMatchObject({ status: 'removed' });
    expect(await findMembership(plant, memberId)).toBeUndefined();
  });
});

describe('inviteMembers', () => {
  it('mails only the members who have an address and no valid invitation', async () => {
    const members = await Promise.all(
      [
        {},
        { invitedAt: EXPIRED_INVITED_AT },
        { invitedAt: FROZEN_NOW },
        { email: null },
        { status: 'active' },
      ].map(addInvitee),
    );
    const mailer = { sendMail: jest.fn() };

    await callAs(
      plant.manager,
      'inviteMembers',
      { memberIds: members.map(({ id }) => id) },
      { mailer },
    );

    expect(mailer.sendMail.mock.calls.map(([mail]) => mail.to)).toEqual([
      members[0].email,
      members[1].email,
    ]);
  });

  it('invites the others when one mail fails', async () => {
    const [rejected, accepted] = await Promise.all([addInvitee(), addInvitee()]);
    const mailer = createRejectingMailer(rejected.email);

    const result = await callAs(
      plant.manager,
      'inviteMembers',
      { memberIds: [rejected.id, accepted.id] },
      { mailer },
    );

    expect(result).toEqual({ sentCount: 1, failedCount: 1 });
    expect(await findMembership(plant, accepted.id)).toBeDefined();
    expect(await findMembership(plant, rejected.id)).toBeUndefined();
  });
});

describe('withdrawInvite', () => {
  it('deletes the sign-in lookup entry and keeps the member', async () => {
    const { id } = await addInvitee({ invitedAt: FROZEN_NOW });

    await callAs(plant.manager, 'withdrawInvite', { memberId: id });

    expect(await plant.findDocument('members', id)).toMatchObject({
      status: 'invited',
      invitedAt: null,
    });
    expect(await findMembership(plant, id)).toBeUndefined();
  });

  it('rejects a member who has signed in', async () => {
    await expect(
      callAs(plant.manager, 'withdrawInvite', { memberId: plant.worker.id }),
    ).rejects.toMatchObject({ code: 'alreadyActive' });
  });
});

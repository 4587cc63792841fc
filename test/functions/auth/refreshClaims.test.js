import { DAY_MS } from '@rotaline/domain';

import { FROZEN_NOW } from '../../support/emulators.js';
import { createTestPlant } from '../../support/plant.js';
import { callAs, getMemberClaims } from '../../support/server.js';
import {
  addInvitedMember,
  createUnverifiedUser,
  decodeCustomToken,
  signInByLink,
} from '../../support/signIn.js';

const EXPIRED_INVITED_AT = FROZEN_NOW - 7 * DAY_MS;

let plant;

beforeEach(async () => {
  plant = await createTestPlant();
});

async function refreshClaims(user) {
  return decodeCustomToken(await callAs(user, 'refreshClaims', { orgId: plant.orgId })).claims;
}

describe('refreshClaims', () => {
  it('returns the current appRole after a role change', async () => {
    const user = await signInByLink(plant.supervisor.email);
    await plant.updateDocument('members', plant.supervisor.id, { appRole: 'worker' });

    expect(await refreshClaims(user)).toEqual({ ...user.claims, appRole: 'worker' });
  });

  it('accepts an invitation just before 7 days', async () => {
    const user = await signInByLink();
    const member = await addInvitedMember(plant, {
      email: user.email,
      invitedAt: EXPIRED_INVITED_AT + 1,
    });

    expect(await refreshClaims(user)).toEqual(getMemberClaims(member));
  });

  it('rejects an invitation at 7 days', async () => {
    const user = await signInByLink();
    await addInvitedMember(plant, { email: user.email, invitedAt: EXPIRED_INVITED_AT });

    await expect(refreshClaims(user)).rejects.toMatchObject({ code: 'inviteExpired' });
  });

  it('audits an acceptance once when it is repeated', async () => {
    const user = await signInByLink();
    const member = await addInvitedMember(plant, { email: user.email });

    await refreshClaims(user);
    await refreshClaims(user);

    expect(await plant.listDocuments('auditEntries')).toMatchObject([
      { eventName: 'inviteAccepted', actorId: member.id },
    ]);
  });

  it('rejects a user with no member in the organisation', async () => {
    await expect(refreshClaims(await signInByLink())).rejects.toMatchObject({
      code: 'memberInactive',
    });
  });

  it('rejects a removed member', async () => {
    const user = await signInByLink(plant.worker.email);
    await plant.updateDocument('members', plant.worker.id, { status: 'removed' });

    await expect(refreshClaims(user)).rejects.toMatchObject({ code: 'memberInactive' });
  });

  it('rejects a user whose address is unverified', async () => {
    const user = await createUnverifiedUser(plant.manager.email);

    await expect(refreshClaims(user)).rejects.toMatchObject({ code: 'unauthenticated' });
  });
});

describe('listMemberships', () => {
  it.each([
    ['active', { status: 'active', invitedAt: null }],
    ['invited', {}],
    ['expired', { invitedAt: EXPIRED_INVITED_AT }],
  ])('lists a membership with status %s', async (status, memberFields) => {
    const user = await signInByLink();
    await addInvitedMember(plant, { email: user.email, ...memberFields });

    const { memberships } = await callAs(user, 'listMemberships');

    expect(memberships).toEqual([
      { orgId: plant.orgId, organisationName: 'Northfield Works', appRole: 'worker', status },
    ]);
  });

  it('omits the organisation of a removed member', async () => {
    const user = await signInByLink(plant.worker.email);
    await plant.updateDocument('members', plant.worker.id, { status: 'removed' });

    expect(await callAs(user, 'listMemberships')).toEqual({ memberships: [] });
  });
});

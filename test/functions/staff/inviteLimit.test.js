import { DAY_MS, HOUR_MS, LIMITS } from '@rotaline/domain';

import { enforceRateLimit, RATE_LIMITS } from '../../../functions/core/rateLimits.js';
import { FROZEN_NOW, serverDependencies } from '../../support/emulators.js';
import { createTestPlant } from '../../support/plant.js';
import { callAs } from '../../support/server.js';

describe('the invitePerOrganisation limit', () => {
  const { maxCount } = RATE_LIMITS.invitePerOrganisation;
  let plant;
  let memberIds;
  let mailer;

  beforeEach(async () => {
    plant = await createTestPlant();
    const addInvitee = () => plant.addMember({ status: 'invited', userId: null });
    memberIds = (await Promise.all([addInvitee(), addInvitee()])).map(({ id }) => id);
    mailer = { sendMail: jest.fn() };
  });

  function recordInvites(inviteCount, orgId = plant.orgId) {
    const context = { ...serverDependencies, now: FROZEN_NOW };
    return enforceRateLimit(context, 'invitePerOrganisation', orgId, inviteCount);
  }

  function inviteMembers(now = FROZEN_NOW + HOUR_MS) {
    return callAs(plant.manager, 'inviteMembers', { memberIds }, { mailer, now });
  }

  it('exceeds the maximum memberCount', () => {
    expect(maxCount).toBeGreaterThan(LIMITS.memberCount);
  });

  it('accepts a batch that reaches maxCount', async () => {
    await recordInvites(maxCount - 2);

    expect(await inviteMembers()).toMatchObject({ sentCount: 2 });
  });

  it('rejects a batch that exceeds maxCount before it sends any mail', async () => {
    await recordInvites(maxCount - 1);

    await expect(inviteMembers()).rejects.toMatchObject({ code: 'rateLimited' });
    expect(mailer.sendMail).not.toHaveBeenCalled();
  });

  it('rejects a single invitation with the limit and the hours until the next window', async () => {
    await recordInvites(maxCount);

    await expect(
      callAs(plant.manager, 'resendInvite', { memberId: memberIds[0] }),
    ).rejects.toMatchObject({
      details: { context: 'invitePerOrganisation', limit: maxCount, count: 19 },
    });
  });

  it('resets on the next day', async () => {
    await recordInvites(maxCount);

    expect(await inviteMembers(FROZEN_NOW + DAY_MS)).toMatchObject({ sentCount: 2 });
  });

  it('ignores the invitations of another organisation', async () => {
    await recordInvites(maxCount, `${plant.orgId}-other`);

    expect(await inviteMembers()).toMatchObject({ sentCount: 2 });
  });
});

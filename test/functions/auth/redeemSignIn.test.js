import { DAY_MS, MINUTE_MS } from '@rotaline/domain';

import { FROZEN_NOW } from '../../support/emulators.js';
import { createTestEmail } from '../../support/factories.js';
import { createTestPlant } from '../../support/plant.js';
import { callAs, getMemberClaims } from '../../support/server.js';
import {
  addInvitedMember,
  createUnverifiedUser,
  requestCredential,
  signInByLink,
} from '../../support/signIn.js';

const EXPIRES_AT = FROZEN_NOW + 15 * MINUTE_MS;

function redeemSignIn(input, options) {
  return callAs(null, 'redeemSignIn', input, options);
}

async function submitWrongCodes({ email, code }, attemptCount) {
  const wrongCode = code === '0000 0000' ? '1111 1111' : '0000 0000';
  for (let attemptIndex = 0; attemptIndex < attemptCount; attemptIndex += 1) {
    await expect(redeemSignIn({ email, code: wrongCode })).rejects.toMatchObject({
      code: 'wrongCode',
    });
  }
}

describe('redeemSignIn with a link token', () => {
  it('accepts a token just before 15 minutes', async () => {
    const { token } = await requestCredential();

    await expect(redeemSignIn({ token }, { now: EXPIRES_AT - 1 })).resolves.toHaveProperty(
      'customToken',
    );
  });

  it('rejects a token at 15 minutes', async () => {
    const { token } = await requestCredential();

    await expect(redeemSignIn({ token }, { now: EXPIRES_AT })).rejects.toMatchObject({
      code: 'linkExpired',
    });
  });

  it('accepts one of two simultaneous redemptions', async () => {
    const { token } = await requestCredential();

    const results = await Promise.allSettled([redeemSignIn({ token }), redeemSignIn({ token })]);

    expect(results.map(({ status, reason }) => reason?.code ?? status).sort()).toEqual([
      'fulfilled',
      'linkExpired',
    ]);
  });

  it('rejects a token whose code was used', async () => {
    const { email, code, token } = await requestCredential();
    await redeemSignIn({ email, code });

    await expect(redeemSignIn({ token })).rejects.toMatchObject({ code: 'linkExpired' });
  });

  it('accepts the first token after a second request', async () => {
    const { email, token } = await requestCredential();
    await requestCredential(email);

    await expect(redeemSignIn({ token })).resolves.toHaveProperty('customToken');
  });

  it('accepts a token after 5 wrong codes', async () => {
    const credential = await requestCredential();
    await submitWrongCodes(credential, 5);

    await expect(redeemSignIn({ token: credential.token })).resolves.toHaveProperty('customToken');
  });
});

describe('redeemSignIn with a code', () => {
  it('accepts the code after 4 wrong attempts', async () => {
    const { email, code } = await requestCredential();
    await submitWrongCodes({ email, code }, 4);

    await expect(redeemSignIn({ email, code })).resolves.toHaveProperty('customToken');
  });

  it('rejects the code after 5 wrong attempts', async () => {
    const { email, code } = await requestCredential();
    await submitWrongCodes({ email, code }, 5);

    await expect(redeemSignIn({ email, code })).rejects.toMatchObject({ code: 'codeExpired' });
  });

  it('rejects a code at 15 minutes', async () => {
    const { email, code } = await requestCredential();

    await expect(redeemSignIn({ email, code }, { now: EXPIRES_AT })).rejects.toMatchObject({
      code: 'codeExpired',
    });
  });

  it('rejects a code whose token was used', async () => {
    const { email, code, token } = await requestCredential();
    await redeemSignIn({ token });

    await expect(redeemSignIn({ email, code })).rejects.toMatchObject({ code: 'codeExpired' });
  });

  it('rejects the code of another address', async () => {
    const [{ email }, { code }] = await Promise.all([requestCredential(), requestCredential()]);

    await expect(redeemSignIn({ email, code })).rejects.toMatchObject({ code: 'wrongCode' });
  });

  it('rejects an email without a code', async () => {
    const { email } = await requestCredential();

    await expect(redeemSignIn({ email })).rejects.toMatchObject({ code: 'invalidInput' });
  });
});

describe('the token that redeemSignIn returns', () => {
  it('has no claims for a new address', async () => {
    expect((await signInByLink()).claims).toEqual({});
  });

  it('has the same userId at each sign-in', async () => {
    const { email, userId } = await signInByLink();

    expect((await signInByLink(email)).userId).toBe(userId);
  });

  it('does not reuse a user whose address is unverified', async () => {
    const { email, userId } = await createUnverifiedUser(createTestEmail());

    expect((await signInByLink(email)).userId).not.toBe(userId);
  });

  it('has the claims of the only membership', async () => {
    const { supervisor } = await createTestPlant();

    expect((await signInByLink(supervisor.email)).claims).toEqual(getMemberClaims(supervisor));
  });

  it('has the claims of the only invitation, and activates the member', async () => {
    const plant = await createTestPlant();
    const member = await addInvitedMember(plant);

    const { claims, userId } = await signInByLink(member.email);

    expect(claims).toEqual(getMemberClaims(member));
    expect(await plant.findDocument('members', member.id)).toMatchObject({
      status: 'active',
      userId,
    });
  });

  it('has no claims when the only invitation has expired', async () => {
    const member = await addInvitedMember(await createTestPlant(), {
      invitedAt: FROZEN_NOW - 7 * DAY_MS,
    });

    expect((await signInByLink(member.email)).claims).toEqual({});
  });

  it('has no claims for a member who was never invited', async () => {
    const member = await addInvitedMember(await createTestPlant(), { invitedAt: null });

    expect((await signInByLink(member.email)).claims).toEqual({});
  });

  it('has no claims when there are several organisations', async () => {
    const { worker } = await createTestPlant();
    await addInvitedMember(await createTestPlant(), { email: worker.email });

    expect((await signInByLink(worker.email)).claims).toEqual({});
  });
});

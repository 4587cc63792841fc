import { MINUTE_MS } from '@rotaline/domain';
import { range } from 'es-toolkit';

import { RATE_LIMITS } from '../../../functions/core/rateLimits.js';
import { FROZEN_NOW, serverDependencies } from '../../support/emulators.js';
import { createTestEmail, createTestId } from '../../support/factories.js';
import { waitForMail } from '../../support/inbox.js';
import { createTestPlant } from '../../support/plant.js';
import { callAs } from '../../support/server.js';
import { parseSignInMail, requestCredential } from '../../support/signIn.js';

jest.mock('firebase-functions/logger');

afterEach(() => jest.restoreAllMocks());

async function exhaustEmailLimit() {
  const email = createTestEmail();
  await Promise.all(range(5).map(() => requestCredential(email)));
  return email;
}

describe('requestSignIn', () => {
  it('mails a link to the sign-in page and a code over SMTP', async () => {
    const email = createTestEmail();

    await callAs(null, 'requestSignIn', { email: ` ${email.toUpperCase()} ` });

    const mail = await waitForMail(email);
    const { token, code } = parseSignInMail(mail);
    expect(mail.html).toContain(`href="${serverDependencies.config.signInPageUrl}#token=${token}"`);
    expect(mail.html).toContain(code);
  });

  it('stores neither the token nor the code', async () => {
    const { email, token, code } = await requestCredential();

    const { docs } = await serverDependencies.firestore
      .collection('signInTokens')
      .where('email', '==', email)
      .get();

    const storedText = JSON.stringify([docs[0].id, docs[0].data()]);
    expect(storedText).not.toContain(token);
    expect(storedText).not.toContain(code.replace(' ', ''));
  });

  it('answers the same for a known and an unknown address', async () => {
    const { worker } = await createTestPlant();

    const knownResult = await callAs(null, 'requestSignIn', { email: worker.email });
    const unknownResult = await callAs(null, 'requestSignIn', { email: createTestEmail() });

    expect(knownResult).toEqual(unknownResult);
  });

  it('rejects a malformed email by field name', async () => {
    await expect(requestCredential('asha@')).rejects.toMatchObject({
      code: 'invalidInput',
      details: { issues: [{ path: ['email'] }] },
    });
  });

  it('reports an SMTP failure', async () => {
    const mailer = { sendMail: () => Promise.reject(new Error('550 mailbox unavailable')) };

    await expect(requestCredential(createTestEmail(), { mailer })).rejects.toMatchObject({
      code: 'signInMailFailed',
    });
  });

  it('rejects the sixth request for an address with the minutes until the window ends', async () => {
    const email = await exhaustEmailLimit();

    await expect(requestCredential(email)).rejects.toMatchObject({
      code: 'rateLimited',
      details: { count: 13 },
    });
  });

  it('accepts the address again in the next window', async () => {
    const email = await exhaustEmailLimit();

    const credential = await requestCredential(email, { now: FROZEN_NOW + 13 * MINUTE_MS });

    expect(credential.token).toHaveLength(64);
  });

  it('accepts 40 simultaneous requests from one IP address', async () => {
    const ipAddress = createTestId();

    const credentials = await Promise.all(
      range(40).map(() => requestCredential(createTestEmail(), { ipAddress })),
    );

    expect(new Set(credentials.map(({ token }) => token)).size).toBe(40);
  });

  it('rejects a request past the limit of its IP address', async () => {
    jest.replaceProperty(RATE_LIMITS.signInPerIpAddress, 'maxCount', 1);
    const ipAddress = createTestId();
    await requestCredential(createTestEmail(), { ipAddress });

    await expect(requestCredential(createTestEmail(), { ipAddress })).rejects.toMatchObject({
      code: 'rateLimited',
    });
  });
});

import { FROZEN_NOW, serverDependencies } from './emulators.js';
import { createTestEmail } from './factories.js';
import { callAs } from './server.js';

/** Returns the link token and the code in a sign-in mail. */
export function parseSignInMail({ text }) {
  return { token: text.match(/#token=(\w+)/)[1], code: text.match(/^\d{4} \d{4}$/m)[0] };
}

/** Calls requestSignIn, and returns the `{ email, token, code }` that it mailed. */
export async function requestCredential(email = createTestEmail(), options = {}) {
  const sendMail = jest.fn();
  await callAs(null, 'requestSignIn', { email }, { mailer: { sendMail }, ...options });
  return { email, ...parseSignInMail(sendMail.mock.lastCall[0]) };
}

export function decodeCustomToken({ customToken }) {
  const { uid, claims = {} } = JSON.parse(Buffer.from(customToken.split('.')[1], 'base64url'));
  return { userId: uid, claims };
}

/** Signs in by link, and returns `{ email, userId, claims }`, which `callAs` accepts as a caller. */
export async function signInByLink(email = createTestEmail()) {
  const { token } = await requestCredential(email);
  return { email, ...decodeCustomToken(await callAs(null, 'redeemSignIn', { token })) };
}

export function addInvitedMember(plant, fields) {
  return plant.addMember({ status: 'invited', userId: null, invitedAt: FROZEN_NOW, ...fields });
}

export async function createUnverifiedUser(email) {
  const { uid } = await serverDependencies.auth.createUser({ email, emailVerified: false });
  return { userId: uid, email };
}

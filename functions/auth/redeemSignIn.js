import { consumeCode, consumeToken } from './credentials.js';
import { findMemberships } from './listMemberships.js';
import { enterOrganisation } from './refreshClaims.js';
import { findOrCreateUserId } from './users.js';

/**
 * Exchanges a link token, or an address with its code, for a custom token. With exactly one
 * membership or valid invitation the token opens that organisation; otherwise it has no claims.
 * @param {import('../core/runCallable.js').Context} context
 * @param {{ token: string } | { email: string, code: string }} input
 */
export async function redeemSignIn(context, input) {
  const email = input.token
    ? await consumeToken(context, input.token)
    : await consumeCode(context, input.email, input.code);
  const [userId, memberships] = await Promise.all([
    findOrCreateUserId(context.auth, email),
    findMemberships(context, email),
  ]);

  const validMemberships = memberships.filter(({ status }) => status !== 'expired');
  const customToken =
    validMemberships.length === 1
      ? await enterOrganisation(context, { userId, email }, validMemberships[0].orgId)
      : await context.auth.createCustomToken(userId);
  return { customToken };
}

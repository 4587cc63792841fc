import { callables } from '../../functions/callables.js';
import { runCallable } from '../../functions/core/index.js';
import { serverDependencies } from './emulators.js';
import { createTestId } from './factories.js';

/** Returns the claims of the member's custom token. */
export function getMemberClaims(member) {
  return { orgId: member.orgId, memberId: member.id, appRole: member.appRole };
}

/**
 * Runs a callable's guard, schema and handler in this process.
 * @param {?object} member The caller; null when signed out.
 * @param {string} name The callable's wire name.
 * @param {object} [data]
 * @param {object} [options] `now`, `ipAddress`, `authData`, or dependencies to replace, such as `mailer`.
 */
export function callAs(member, name, data, options = {}) {
  const {
    now = serverDependencies.clock.now(),
    ipAddress = createTestId(),
    authData = member && {
      uid: member.userId,
      token: { email: member.email, ...getMemberClaims(member) },
    },
    ...replacedDependencies
  } = options;
  const dependencies = {
    ...serverDependencies,
    clock: { now: () => now },
    ...replacedDependencies,
  };
  return runCallable(callables[name], dependencies, { auth: authData, data, ipAddress });
}

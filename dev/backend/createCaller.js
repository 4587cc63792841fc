import { randomUUID } from 'node:crypto';

import { callables } from '../../functions/callables.js';
import { runCallable } from '../../functions/core/index.js';
import { getAuthData } from './memberTokens.js';

/**
 * Returns `callAs`, which runs a callable's guard, schema and handler in this process.
 * @param {import('../../functions/core/runCallable.js').Dependencies} dependencies
 */
export function createCaller(dependencies) {
  /**
   * @param {?object} member The caller; null when signed out.
   * @param {string} name The callable's wire name.
   * @param {object} [data]
   * @param {object} [options] `now`, `ipAddress`, `authData`, or dependencies to replace, such as `mailer`.
   */
  return function callAs(member, name, data, options = {}) {
    const {
      now = dependencies.clock.now(),
      ipAddress = randomUUID(),
      authData = member && getAuthData(member),
      ...replacedDependencies
    } = options;
    return runCallable(
      callables[name],
      { ...dependencies, clock: { now: () => now }, ...replacedDependencies },
      { auth: authData, data, ipAddress },
    );
  };
}

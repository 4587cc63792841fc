import { mapValues } from 'es-toolkit';
import { onCall, onRequest } from 'firebase-functions/https';

import { serveSignInPage } from './auth/signInPage.js';
import { callables } from './callables.js';
import { toHttpsError } from './core/httpsErrors.js';
import { runCallable } from './core/index.js';

// Google's front end appends the peer address to X-Forwarded-For; the client controls the rest.
function getIpAddress(rawRequest) {
  const forwardedAddress = rawRequest.get('x-forwarded-for')?.split(',').at(-1).trim();
  return forwardedAddress ?? rawRequest.ip ?? 'unknown';
}

function createCallableFunction(name, callable, getDependencies) {
  return onCall(callable.runtimeOptions ?? {}, async ({ auth, data, rawRequest }) => {
    try {
      return await runCallable(callable, getDependencies(), {
        auth,
        data,
        ipAddress: getIpAddress(rawRequest),
      });
    } catch (error) {
      throw toHttpsError(error, name);
    }
  });
}

/**
 * Returns every Cloud Function by its deployed name.
 * @param {() => import('./core/runCallable.js').Dependencies} getDependencies Called per
 *   invocation, because secrets and parameters have no value while the functions are being deployed.
 */
export function createFunctions(getDependencies) {
  return {
    ...mapValues(callables, (callable, name) =>
      createCallableFunction(name, callable, getDependencies),
    ),
    signInPage: onRequest(serveSignInPage),
  };
}

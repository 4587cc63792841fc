import { mapValues } from 'es-toolkit';
import { onDocumentCreated } from 'firebase-functions/firestore';
import { onCall, onRequest } from 'firebase-functions/https';
import { onSchedule } from 'firebase-functions/scheduler';

import { serveSignInPage } from './auth/signInPage.js';
import { callables } from './callables.js';
import { toHttpsError } from './core/httpsErrors.js';
import { BULK_RUNTIME_OPTIONS, runCallable } from './core/index.js';
import {
  deliverNotification,
  DELIVERY_RUNTIME_OPTIONS,
} from './notifications/deliverNotification.js';
import { sendDueReminders } from './notifications/sendDueReminders.js';
import { finishOrganisationDeletions } from './settings/deleteOrganisation.js';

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
    deliverNotification: onDocumentCreated(
      { document: 'orgs/{orgId}/notifications/{notificationId}', ...DELIVERY_RUNTIME_OPTIONS },
      ({ params }) => deliverNotification(getDependencies(), params),
    ),
    sendDueReminders: onSchedule({ schedule: '* * * * *', memory: '1GiB' }, () =>
      sendDueReminders(getDependencies()),
    ),
    finishOrganisationDeletions: onSchedule(
      { schedule: 'every 15 minutes', ...BULK_RUNTIME_OPTIONS },
      () => finishOrganisationDeletions(getDependencies()),
    ),
  };
}

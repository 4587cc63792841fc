import { createMailer } from '../../functions/mail/createMailer.js';
import { createPushGateway } from '../../functions/notifications/createPushGateway.js';
import { connectAdmin } from './connectAdmin.js';
import { getFunctionsEmulatorUrl, LOOPBACK_HOST, TEST_ENVIRONMENT } from './environments.js';
import { retryClosedTransactions } from './retryClosedTransactions.js';

/**
 * Returns the dependencies of the server's handlers for a local backend.
 * @param {import('./environments.js').Environment} environment
 * @param {{ auth: object, firestore: object }} admin Admin SDK services on the emulators.
 * @param {string} [publicHost] The host of the links in e-mails.
 */
export function createDependencies(environment, { auth, firestore }, publicHost) {
  return {
    auth,
    firestore: retryClosedTransactions(firestore),
    clock: { now: () => environment.frozenNow ?? Date.now() },
    mailer: createMailer({
      smtpUrl: `smtp://${LOOPBACK_HOST}:${environment.ports.smtp}`,
      fromAddress: 'Rotaline <no-reply@rotaline.test>',
    }),
    pushGateway: createPushGateway({ firestore }),
    config: { signInPageUrl: `${getFunctionsEmulatorUrl(environment, publicHost)}/signInPage` },
  };
}

/** Returns the dependencies for a Firestore project of the test backend. */
export function createTestDependencies(projectId) {
  return createDependencies(TEST_ENVIRONMENT, connectAdmin(TEST_ENVIRONMENT, projectId));
}

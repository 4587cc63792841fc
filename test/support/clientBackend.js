import { deleteApp } from 'firebase/app';
import { signInWithCustomToken } from 'firebase/auth';
import { setLogLevel } from 'firebase/firestore';

import { createEmulatorBackend } from '../../dev/backend/connectClient';
import { LOOPBACK_HOST, TEST_ENVIRONMENT } from '../../dev/backend/environments';
import { loadRules } from '../../dev/backend/temporaryProjects';
import { createMemberToken } from '../../functions/auth/users';
import { serverDependencies, TEST_PROJECT_ID, USES_FUNCTIONS_EMULATOR } from './emulators';
import { createTestId } from './factories';

export const TEST_PORTS = {
  ...TEST_ENVIRONMENT.ports,
  ...(!USES_FUNCTIONS_EMULATOR && { functions: Number(process.env.CALLABLE_SERVER_PORT) }),
};

// The SDK logs every refused or interrupted stream, which several tests cause on purpose.
setLogLevel('silent');

// When a write arrives while a listener starts, the emulator can drop the update or corrupt the
// stream. A test that uses listeners therefore gets one retry, and its first failure is printed.
jest.retryTimes(1, { logErrorsBeforeRetry: true });

// React captures a stack for each element, which is slow, so only a retry records stack frames.
const startedTestNames = new Set();
beforeEach(() => {
  const { currentTestName } = expect.getState();
  Error.stackTraceLimit = startedTestNames.has(currentTestName) ? 10 : 0;
  startedTestNames.add(currentTestName);
});

export async function signInAs({ auth }, member) {
  await serverDependencies.auth.importUsers([
    { uid: member.userId, email: member.email, emailVerified: true },
  ]);
  await signInWithCustomToken(auth, await createMemberToken(serverDependencies.auth, member));
}

/**
 * Returns the app's `backend` service on the emulators.
 * @param {{ member?: object, projectId?: string, ports?: object, persistence?: object }} [options]
 *   Signs in as `member`.
 */
export async function createTestBackend({
  member,
  projectId = TEST_PROJECT_ID,
  ports,
  persistence,
} = {}) {
  if (!USES_FUNCTIONS_EMULATOR) await loadRules(projectId);
  const backend = createEmulatorBackend({
    projectId,
    host: LOOPBACK_HOST,
    ports: { ...TEST_PORTS, ...ports },
    // Auth stores its user under the app's name, so a restart needs the same name.
    appName: persistence ? 'persistent' : createTestId(),
    persistence,
  });
  if (member) await signInAs(backend, member);
  return backend;
}

export function closeTestBackend({ auth }) {
  return deleteApp(auth.app);
}

import { readFile, writeFile } from 'node:fs/promises';
import { createRequire } from 'node:module';

import { EMULATOR_PROJECT_ID, LOOPBACK_HOST, TEST_ENVIRONMENT } from './environments.js';
import { isPortOpen, startProcess, waitUntilReady } from './processes.js';

const MAILDEV_PATH = createRequire(import.meta.url).resolve('maildev/bin/maildev');

// The Functions emulator starts a 140 MB process for each concurrent invocation.
const MAX_PARALLEL_INVOCATIONS = 4;

function createFirebaseConfig({ ports }, host) {
  return {
    firestore: { rules: 'firestore.rules' },
    functions: { source: 'dev/functions' },
    emulators: {
      auth: { host, port: ports.auth },
      firestore: { host, port: ports.firestore, websocketPort: ports.firestoreWebsocket },
      functions: { host, port: ports.functions },
      eventarc: { host: LOOPBACK_HOST, port: ports.eventarc },
      tasks: { host: LOOPBACK_HOST, port: ports.tasks },
      hub: { host: LOOPBACK_HOST, port: ports.hub },
      logging: { host: LOOPBACK_HOST, port: ports.logging },
      ui: { enabled: false },
      singleProjectMode: false,
    },
  };
}

async function startEmulators(environment, publicHost) {
  const configPath = `firebase.${environment.name}.local.json`;
  const logPath = `emulators.${environment.name}.log`;
  const listenHost = publicHost === LOOPBACK_HOST ? LOOPBACK_HOST : '0.0.0.0';
  await writeFile(configPath, JSON.stringify(createFirebaseConfig(environment, listenHost)));

  const args = ['--config', configPath, '--project', EMULATOR_PROJECT_ID];
  const env = {
    FUNCTIONS_EMULATOR_PARALLEL: MAX_PARALLEL_INVOCATIONS,
    FUNCTIONS_DISCOVERY_TIMEOUT: 120,
    METADATA_SERVER_DETECTION: 'none',
    NO_UPDATE_NOTIFIER: 1,
    ENVIRONMENT_NAME: environment.name,
    PUBLIC_HOST: publicHost,
  };
  const child = await startProcess(
    'firebase',
    ['emulators:start', '--only', 'auth,firestore,functions', ...args],
    { env, logPath },
  );
  const isReady = async () => (await readFile(logPath, 'utf8')).includes('All emulators ready');
  await waitUntilReady(child, isReady, logPath);
  return child;
}

async function startInbox({ name, ports }) {
  const logPath = `inbox.${name}.log`;
  const args = ['--ip', LOOPBACK_HOST, '--smtp', ports.smtp, '--web', ports.inbox];
  const child = await startProcess(
    process.execPath,
    [MAILDEV_PATH, ...args, '--hide-extensions', 'STARTTLS'],
    { logPath },
  );
  await waitUntilReady(child, () => isPortOpen(ports.inbox), logPath);
  return child;
}

/**
 * Starts the Auth, Firestore and Functions emulators and the SMTP inbox.
 * @param {import('./environments.js').Environment} environment
 * @param {string} [publicHost] The address at which clients reach the emulators.
 * @returns {Promise<import('node:child_process').ChildProcess[]>} Once they accept requests.
 */
export async function startBackend(environment, publicHost = LOOPBACK_HOST) {
  for (const serviceName of ['auth', 'firestore', 'functions', 'inbox']) {
    const port = environment.ports[serviceName];
    if (await isPortOpen(port)) throw new Error(`Port ${port} (${serviceName}) is already in use`);
  }
  return Promise.all([startEmulators(environment, publicHost), startInbox(environment)]);
}

/** Starts the test backend, unless `npm run emulators` is already running it. */
export async function ensureTestBackend() {
  if (await isPortOpen(TEST_ENVIRONMENT.ports.hub)) return;
  console.log('Starting the emulators…');
  await startBackend(TEST_ENVIRONMENT);
}

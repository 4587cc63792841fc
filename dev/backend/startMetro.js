import { createRequire } from 'node:module';

import { startProcess, waitUntilReady } from './processes.js';

const EXPO_PATH = createRequire(import.meta.url).resolve('expo/bin/cli');

export function getMetroUrl({ ports }) {
  return `http://localhost:${ports.metro}`;
}

export function isMetroRunning(environment) {
  return fetch(`${getMetroUrl(environment)}/status`).then(
    (response) => response.ok,
    () => false,
  );
}

/**
 * Serves the development entry point.
 * @param {import('./environments.js').Environment} environment
 * @param {{ lanHost?: string, logPath?: string }} [options] Without `lanHost` it uses loopback.
 */
export async function startMetro(environment, { lanHost, logPath } = {}) {
  const args = ['--dev-client', '--scheme', 'rotaline', '--port', environment.ports.metro];
  const child = await startProcess(
    process.execPath,
    [EXPO_PATH, 'start', 'dev/app', ...args, lanHost ? '--lan' : '--localhost'],
    {
      env: { EXPO_OFFLINE: 1, EXPO_NO_TELEMETRY: 1, REACT_NATIVE_PACKAGER_HOSTNAME: lanHost },
      logPath,
    },
  );
  await waitUntilReady(child, () => isMetroRunning(environment), logPath);
  return child;
}

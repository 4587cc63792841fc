import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { openSync } from 'node:fs';
import { connect } from 'node:net';
import { setTimeout as delay } from 'node:timers/promises';

import { LOOPBACK_HOST } from './environments.js';

const POLL_INTERVAL_MS = 200;
const START_TIMEOUT_MS = 180_000;

const runningChildren = new Set();

/**
 * Spawns a child process that `runScript` stops when the script ends.
 * @param {{ env?: object, logPath?: string }} [options] Without `logPath`, it inherits stdio.
 * @returns {Promise<import('node:child_process').ChildProcess>}
 */
export async function startProcess(command, args, { env, logPath } = {}) {
  const logFile = logPath && openSync(logPath, 'w');
  const child = spawn(command, args, {
    env: { ...process.env, ...env },
    stdio: logFile ? ['ignore', logFile, logFile] : 'inherit',
    // Ctrl-C must reach a background process only through stopChildrenAndExit, and so only once.
    detached: Boolean(logFile),
  });
  try {
    await once(child, 'spawn');
  } catch (cause) {
    throw new Error(`Cannot run "${command}". The README lists the prerequisites.`, { cause });
  }
  runningChildren.add(child);
  child.once('exit', () => runningChildren.delete(child));
  return child;
}

/** Resolves to the exit code of `child`, which is 1 if a signal ended it. */
export async function waitForExit(child) {
  if (runningChildren.has(child)) await once(child, 'exit');
  return child.exitCode ?? 1;
}

export function isPortOpen(port) {
  return new Promise((resolve) => {
    const socket = connect(port, LOOPBACK_HOST);
    socket.once('error', () => resolve(false));
    socket.once('connect', () => {
      socket.destroy();
      resolve(true);
    });
  });
}

/** Polls `isReady`. Rejects if `child` exits first or the start timeout passes. */
export async function waitUntilReady(child, isReady, logPath = 'the output above') {
  const deadline = Date.now() + START_TIMEOUT_MS;
  while (!(await isReady())) {
    if (!runningChildren.has(child) || Date.now() > deadline) {
      throw new Error(`"${child.spawnargs.join(' ')}" did not start. See ${logPath}.`);
    }
    await delay(POLL_INTERVAL_MS);
  }
}

async function stopChildrenAndExit(exitCode) {
  const children = [...runningChildren];
  // A second SIGINT would make the Firebase CLI exit before it has stopped its emulators.
  children.filter((child) => !child.killed).forEach((child) => child.kill('SIGINT'));
  await Promise.all(children.map(waitForExit));
  process.exit(exitCode);
}

/**
 * Runs a script's main function, then stops every process that it started, also after Ctrl-C.
 * @param {() => Promise<number | void>} runMain Resolves to the exit code.
 */
export async function runScript(runMain) {
  for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) {
    process.on(signal, () => stopChildrenAndExit(130));
  }
  try {
    await stopChildrenAndExit((await runMain()) ?? 0);
  } catch (error) {
    console.error(error);
    await stopChildrenAndExit(1);
  }
}

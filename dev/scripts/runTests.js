// Runs Jest against the test backend. Every argument is passed on to Jest.

import { createRequire } from 'node:module';

import { runScript, startProcess, waitForExit } from '../backend/processes.js';
import { ensureTestBackend } from '../backend/startBackend.js';

const JEST_PATH = createRequire(import.meta.url).resolve('jest/bin/jest');

// Over one test run, the JVM's optimising compiler costs the Firestore emulator more than it saves.
process.env.JAVA_TOOL_OPTIONS ??= '-XX:TieredStopAtLevel=1 -XX:+UseSerialGC';

await runScript(async () => {
  await ensureTestBackend();
  return waitForExit(await startProcess(process.execPath, [JEST_PATH, ...process.argv.slice(2)]));
});

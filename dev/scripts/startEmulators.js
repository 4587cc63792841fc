// Keeps the test backend running, so that `npx jest`, screenshots and benchmarks start at once.

import { TEST_ENVIRONMENT } from '../backend/environments.js';
import { runScript, waitForExit } from '../backend/processes.js';
import { startBackend } from '../backend/startBackend.js';

await runScript(async () => {
  const children = await startBackend(TEST_ENVIRONMENT);
  console.log('The test backend is running. Press Ctrl-C to stop it.');
  return Promise.race(children.map(waitForExit));
});

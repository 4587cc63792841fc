// Fails unless the installed functions artefact loads and exports each kind of function.

import assert from 'node:assert/strict';
import { createRequire } from 'node:module';

const [artefactDirectory] = process.argv.slice(2);
const cloudFunctions = createRequire(import.meta.url)(artefactDirectory);

for (const name of ['assign', 'signInPage', 'deliverNotification', 'sendDueReminders']) {
  assert.equal(typeof cloudFunctions[name], 'function', `The artefact does not export ${name}`);
}

// Fails unless the exported iOS and Android bundles hold the app and no development or server code.

import assert from 'node:assert/strict';
import { readdirSync, readFileSync } from 'node:fs';

const [exportDirectory] = process.argv.slice(2);

for (const platform of ['ios', 'android']) {
  const directory = `${exportDirectory}/_expo/static/js/${platform}`;
  const sourceMapName = readdirSync(directory).find((fileName) => fileName.endsWith('.map'));
  const { sources } = JSON.parse(readFileSync(`${directory}/${sourceMapName}`, 'utf8'));

  assert(sources.includes('/App.js'), `The ${platform} bundle has no /App.js`);
  assert.deepEqual(
    sources.filter((path) => /^\/(dev|test|functions)\//.test(path)),
    [],
  );
}

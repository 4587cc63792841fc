import { once } from 'node:events';

import express from 'express';

import { LOOPBACK_HOST, TEST_ENVIRONMENT } from '../backend/environments.js';
import { getMetroUrl, isMetroRunning, startMetro } from '../backend/startMetro.js';

const METRO_URL = getMetroUrl(TEST_ENVIRONMENT);
const BUNDLE_PATH = '/dev/app/index.bundle?platform=web&dev=false&minify=false&lazy=false';

const PAGE_HTML = `<!doctype html>
<html lang="en-GB">
<meta charset="utf-8">
<link rel="icon" href="data:,">
<style>
  html, body, #root { height: 100%; margin: 0; overflow: hidden }
  #root { display: flex }
  * { outline: none !important; transition: none !important }
  [style*="system-ui"] { font-family: Roboto, system-ui !important }
</style>
<div id="root"></div>
<script src="/bundle.js"></script>
</html>`;

async function fetchFromMetro(path) {
  const response = await fetch(METRO_URL + path);
  if (!response.ok) {
    throw new Error(
      `Metro returned ${response.status} for ${path}: ${(await response.text()).slice(0, 1_500)}`,
    );
  }
  return Buffer.from(await response.arrayBuffer());
}

/**
 * Serves one build of the app, so that edits during a run do not affect it.
 * @returns {Promise<string>} Its URL.
 */
export async function startAppServer() {
  if (!(await isMetroRunning(TEST_ENVIRONMENT))) {
    console.log('Starting Metro…');
    await startMetro(TEST_ENVIRONMENT, { logPath: 'metro.test.log' });
  }
  const bundle = await fetchFromMetro(BUNDLE_PATH);

  const server = express()
    .get('/', (_request, response) => response.send(PAGE_HTML))
    .get('/bundle.js', (_request, response) =>
      response.type('js').set('Cache-Control', 'max-age=3600').send(bundle),
    )
    .get('/assets{/*path}', async (request, response) =>
      response.set('Cache-Control', 'max-age=3600').send(await fetchFromMetro(request.originalUrl)),
    )
    .listen(0, LOOPBACK_HOST);
  await once(server, 'listening');
  return `http://${LOOPBACK_HOST}:${server.address().port}/`;
}

import { once } from 'node:events';

import { memoize } from 'es-toolkit';
import express from 'express';

import { createFunctions } from '../../functions/createFunctions.js';
import { createTestDependencies } from './createDependencies.js';
import { LOOPBACK_HOST } from './environments.js';

const getProjectFunctions = memoize((projectId) => {
  const dependencies = createTestDependencies(projectId);
  return createFunctions(() => dependencies);
});

/**
 * Serves the HTTP functions of any test project from this process, at the Functions emulator's
 * paths. The emulator itself starts a process per function, which takes about a second each.
 * @param {import('express').Router} [router] Further routes to serve.
 * @returns {Promise<number>} The ephemeral port.
 */
export async function startCallableServer(router = express.Router()) {
  const server = express()
    .use(router)
    .use(express.json({ limit: '32mb' }))
    .all('/:projectId/us-central1/:name', (request, response) =>
      getProjectFunctions(request.params.projectId)[request.params.name](request, response),
    )
    .listen(0, LOOPBACK_HOST);
  // A busy test process can reuse an idle socket before it notices that the server closed it.
  server.keepAliveTimeout = 0;
  await once(server, 'listening');
  return server.address().port;
}

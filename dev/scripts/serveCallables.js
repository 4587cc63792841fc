// The child process of `startCallableServer`. It reports its port, and ends when its parent does.

import { memoize } from 'es-toolkit';
import express from 'express';

import { createFunctions } from '../../functions/createFunctions.js';
import { createTestDependencies } from '../backend/createDependencies.js';
import { LOOPBACK_HOST } from '../backend/environments.js';

const getProjectFunctions = memoize((projectId) => {
  const dependencies = createTestDependencies(projectId);
  return createFunctions(() => dependencies);
});

const server = express()
  .use(express.json({ limit: '32mb' }))
  .all('/:projectId/us-central1/:name', (request, response) =>
    getProjectFunctions(request.params.projectId)[request.params.name](request, response),
  )
  .listen(0, LOOPBACK_HOST, () => process.send({ port: server.address().port }));

// A busy client can reuse an idle socket before it notices that the server has closed it.
server.keepAliveTimeout = 0;
process.on('disconnect', () => process.exit());

// Jest forks this script for the screen tests. It reports its port, and ends when Jest does.

import { startCallableServer } from '../backend/callableServer.js';

process.on('disconnect', () => process.exit());
process.send({ port: await startCallableServer() });

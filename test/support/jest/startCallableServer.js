import { startCallableServer } from '../../../dev/backend/callableServer.js';

export default async function setUpScreenTests() {
  process.env.CALLABLE_SERVER_PORT = await startCallableServer();
}

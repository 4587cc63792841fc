// Usage: npm run dev -- [--lan]

import { networkInterfaces } from 'node:os';
import { setTimeout as delay } from 'node:timers/promises';
import { parseArgs } from 'node:util';

import { MINUTE_MS } from '@rotaline/domain';

import { sendDueReminders } from '../../functions/notifications/sendDueReminders.js';
import { connectAdmin } from '../backend/connectAdmin.js';
import { createDependencies } from '../backend/createDependencies.js';
import {
  DEVELOPMENT_ENVIRONMENT as environment,
  EMULATOR_PROJECT_ID,
  LOOPBACK_HOST,
} from '../backend/environments.js';
import { runScript, waitForExit } from '../backend/processes.js';
import { startBackend } from '../backend/startBackend.js';
import { getMetroUrl, startMetro } from '../backend/startMetro.js';
import { seedDemoPlant } from '../demo/plant/seedDemoPlant.js';

// Expo prints a long banner just after Metro starts. The instructions follow it.
const EXPO_BANNER_DELAY_MS = 2_000;

const { values: options } = parseArgs({ options: { lan: { type: 'boolean' } } });

function findLanHost() {
  const lanInterface = Object.values(networkInterfaces())
    .flat()
    .find(({ family, internal }) => family === 'IPv4' && !internal);
  const lanHost = process.env.REACT_NATIVE_PACKAGER_HOSTNAME ?? lanInterface?.address;
  if (!lanHost) throw new Error('--lan needs a network interface with an IPv4 address');
  return lanHost;
}

function printInstructions(lanHost) {
  const phoneInstruction = lanHost
    ? `open http://${lanHost}:${environment.ports.metro} in the development build`
    : 'start with `npm run dev -- --lan`';
  console.log(`
Rotaline is running with the demo plant. Press Ctrl-C to stop it.

  Browser preview  ${getMetroUrl(environment)}
  Phone            ${phoneInstruction}
  Mail inbox       http://${LOOPBACK_HOST}:${environment.ports.inbox}
  Server log       emulators.${environment.name}.log

On the sign-in screen, tap Manager, Supervisor or Worker, or enter any e-mail address.
`);
}

await runScript(async () => {
  const lanHost = options.lan ? findLanHost() : undefined;
  console.log('Starting the emulators…');
  const backendProcesses = await startBackend(environment, lanHost);

  console.log('Creating the demo plant…');
  const dependencies = createDependencies(
    environment,
    connectAdmin(environment, EMULATOR_PROJECT_ID),
    lanHost,
  );
  await seedDemoPlant(dependencies);
  // The Functions emulator runs no scheduled function.
  setInterval(() => sendDueReminders(dependencies).catch(console.error), MINUTE_MS);

  const metroProcess = await startMetro(environment, { lanHost });
  await delay(EXPO_BANNER_DELAY_MS);
  printInstructions(lanHost);
  return Promise.race([...backendProcesses, metroProcess].map(waitForExit));
});

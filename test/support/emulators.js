import { connectAdmin } from '../../dev/backend/connectAdmin.js';
import { createDependencies } from '../../dev/backend/createDependencies.js';
import {
  EMULATOR_PROJECT_ID,
  HANDLER_PROJECT_ID,
  TEST_ENVIRONMENT,
} from '../../dev/backend/environments.js';

/** Only the acceptance tests write to the project whose triggers fire. */
export const TEST_PROJECT_ID = USES_FUNCTIONS_EMULATOR ? EMULATOR_PROJECT_ID : HANDLER_PROJECT_ID;

export const FROZEN_NOW = TEST_ENVIRONMENT.frozenNow;

/** `{ firestore, auth, clock, mailer, pushGateway, config }` on the test backend. */
export const serverDependencies = createDependencies(
  TEST_ENVIRONMENT,
  connectAdmin(TEST_ENVIRONMENT, TEST_PROJECT_ID),
);

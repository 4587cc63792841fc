import { createTestDependencies } from '../../dev/backend/createDependencies.js';
import { EMULATOR_PROJECT_ID, TEST_ENVIRONMENT } from '../../dev/backend/environments.js';
import { createProjectId } from '../../dev/backend/temporaryProjects.js';

/** Only the acceptance tests write to the project whose triggers fire. */
export const TEST_PROJECT_ID = USES_FUNCTIONS_EMULATOR ? EMULATOR_PROJECT_ID : createProjectId();

export const FROZEN_NOW = TEST_ENVIRONMENT.frozenNow;

/** `{ firestore, auth, clock, mailer, pushGateway, config }` on the test backend. */
export const serverDependencies = createTestDependencies(TEST_PROJECT_ID);

afterAll(() => serverDependencies.firestore.terminate());

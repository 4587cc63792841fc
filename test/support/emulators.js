import { createTestDependencies } from '../../dev/backend/createDependencies.js';
import { EMULATOR_PROJECT_ID, TEST_ENVIRONMENT } from '../../dev/backend/environments.js';
import { createProjectId } from '../../dev/backend/temporaryProjects.js';
import { assertIndexesDeclared } from './indexes.js';

/** Acceptance tests run against the Functions emulator, in the project whose triggers fire. */
export const USES_FUNCTIONS_EMULATOR = /[\\/]test[\\/]acceptance[\\/]/.test(
  expect.getState().testPath,
);

export const TEST_PROJECT_ID = USES_FUNCTIONS_EMULATOR ? EMULATOR_PROJECT_ID : createProjectId();

export const FROZEN_NOW = TEST_ENVIRONMENT.frozenNow;

/** `{ firestore, auth, clock, mailer, pushGateway, config }` on the test backend. */
export const serverDependencies = createTestDependencies(TEST_PROJECT_ID);

afterAll(() => serverDependencies.firestore.terminate());

// Covers every query that the file's tests ran, on the server or in the app.
afterAll(() => assertIndexesDeclared(TEST_PROJECT_ID));

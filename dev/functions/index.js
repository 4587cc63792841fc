// The entry point of the Functions emulator: the production functions with the local mail inbox.

import { once } from 'es-toolkit';
import { initializeApp } from 'firebase-admin/app';
import { getAuth } from 'firebase-admin/auth';
import { getFirestore } from 'firebase-admin/firestore';

import { createFunctions } from '../../functions/createFunctions.js';
import { createDependencies } from '../backend/createDependencies.js';
import { DEVELOPMENT_ENVIRONMENT, TEST_ENVIRONMENT } from '../backend/environments.js';

function createEmulatorDependencies() {
  const environment =
    process.env.ENVIRONMENT_NAME === TEST_ENVIRONMENT.name
      ? TEST_ENVIRONMENT
      : DEVELOPMENT_ENVIRONMENT;
  return createDependencies(
    environment,
    { auth: getAuth(), firestore: getFirestore() },
    process.env.PUBLIC_HOST,
  );
}

initializeApp();

export const cloudFunctions = createFunctions(once(createEmulatorDependencies));

import { initializeApp } from 'firebase-admin/app';
import { getAuth } from 'firebase-admin/auth';
import { getFirestore } from 'firebase-admin/firestore';

import { EMULATOR_PROJECT_ID, getEmulatorVariables } from './environments.js';

/**
 * Connects the Admin SDK of this process to the emulators. Auth always uses EMULATOR_PROJECT_ID,
 * because the Auth emulator signs every client in to that project.
 * @param {import('./environments.js').Environment} environment
 * @param {string} projectId The Firestore project.
 */
export function connectAdmin(environment, projectId) {
  Object.assign(process.env, getEmulatorVariables(environment));
  return {
    auth: getAuth(initializeApp({ projectId: EMULATOR_PROJECT_ID })),
    firestore: getFirestore(initializeApp({ projectId }, projectId)),
  };
}

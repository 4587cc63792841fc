import { initializeApp } from 'firebase-admin/app';
import { getAuth } from 'firebase-admin/auth';
import { getFirestore } from 'firebase-admin/firestore';

import { EMULATOR_PROJECT_ID, LOOPBACK_HOST } from './environments.js';

/**
 * Connects the Admin SDK of this process to the emulators. Auth always uses EMULATOR_PROJECT_ID,
 * because the Auth emulator signs every client in to that project.
 * @param {import('./environments.js').Environment} environment
 * @param {string} projectId The Firestore project.
 */
export function connectAdmin({ ports }, projectId) {
  process.env.FIREBASE_AUTH_EMULATOR_HOST = `${LOOPBACK_HOST}:${ports.auth}`;
  process.env.FIRESTORE_EMULATOR_HOST = `${LOOPBACK_HOST}:${ports.firestore}`;
  process.env.METADATA_SERVER_DETECTION = 'none';

  return {
    auth: getAuth(initializeApp({ projectId: EMULATOR_PROJECT_ID })),
    firestore: getFirestore(initializeApp({ projectId }, projectId)),
  };
}

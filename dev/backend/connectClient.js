import { initializeApp } from 'firebase/app';
import { connectAuthEmulator, initializeAuth, inMemoryPersistence } from 'firebase/auth';
import { connectFirestoreEmulator, getFirestore } from 'firebase/firestore';
import { connectFunctionsEmulator, getFunctions } from 'firebase/functions';

/** The emulators accept any API key. */
export const EMULATOR_API_KEY = 'emulator';

/** Points the app's `backend` service at the emulators, and returns it. */
export function connectToEmulators(backend, { host, ports }) {
  connectAuthEmulator(backend.auth, `http://${host}:${ports.auth}`, { disableWarnings: true });
  connectFirestoreEmulator(backend.firestore, host, ports.firestore);
  connectFunctionsEmulator(backend.functions, host, ports.functions);
  return backend;
}

/** Returns a `backend` service on the emulators, for Node or a browser. */
export function createEmulatorBackend({
  projectId,
  host,
  ports,
  appName,
  persistence = inMemoryPersistence,
}) {
  const app = initializeApp({ apiKey: EMULATOR_API_KEY, projectId }, appName);
  const backend = {
    auth: initializeAuth(app, { persistence }),
    firestore: getFirestore(app),
    functions: getFunctions(app),
  };
  return connectToEmulators(backend, { host, ports });
}

// The two local backends. Their ports differ, so tests can run while `npm run dev` does.

/** The project of the Auth and Functions emulators. Its Firestore writes fire the triggers. */
export const EMULATOR_PROJECT_ID = 'demo-rotaline';

export const LOOPBACK_HOST = '127.0.0.1';

/**
 * @typedef {object} Environment
 * @property {string} name
 * @property {?number} frozenNow The constant value of the server's clock; null for real time.
 * @property {Record<string, number>} ports
 */

/** @type {Environment} */
export const DEVELOPMENT_ENVIRONMENT = {
  name: 'development',
  frozenNow: null,
  ports: {
    auth: 9099,
    firestore: 8080,
    firestoreWebsocket: 9150,
    functions: 5001,
    eventarc: 9299,
    tasks: 9499,
    hub: 4400,
    logging: 4500,
    smtp: 1025,
    inbox: 1080,
    metro: 8081,
  },
};

/** Serves tests, screenshots and benchmarks. @type {Environment} */
export const TEST_ENVIRONMENT = {
  name: 'test',
  // A Tuesday, 05:32 in Europe/London.
  frozenNow: Date.parse('2027-03-09T05:32:00Z'),
  ports: Object.fromEntries(
    Object.entries(DEVELOPMENT_ENVIRONMENT.ports).map(([name, port]) => [name, port + 10_000]),
  ),
};

/** Returns the URL under which the Functions emulator serves each function by name. */
export function getFunctionsEmulatorUrl({ ports }, host = LOOPBACK_HOST) {
  return `http://${host}:${ports.functions}/${EMULATOR_PROJECT_ID}/us-central1`;
}

/** Returns the variables through which Google's Node libraries find the emulators. */
export function getEmulatorVariables({ ports }) {
  return {
    FIREBASE_AUTH_EMULATOR_HOST: `${LOOPBACK_HOST}:${ports.auth}`,
    FIRESTORE_EMULATOR_HOST: `${LOOPBACK_HOST}:${ports.firestore}`,
    METADATA_SERVER_DETECTION: 'none',
  };
}

import { LOOPBACK_HOST, TEST_ENVIRONMENT } from '../../../dev/backend/environments.js';

const { ports } = TEST_ENVIRONMENT;

// The Admin SDK and @firebase/rules-unit-testing find the emulators through these variables.
process.env.FIREBASE_AUTH_EMULATOR_HOST = `${LOOPBACK_HOST}:${ports.auth}`;
process.env.FIRESTORE_EMULATOR_HOST = `${LOOPBACK_HOST}:${ports.firestore}`;
process.env.METADATA_SERVER_DETECTION = 'none';

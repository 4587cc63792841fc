import { getEmulatorVariables, TEST_ENVIRONMENT } from '../../../dev/backend/environments.js';

Object.assign(process.env, getEmulatorVariables(TEST_ENVIRONMENT));

import { createCaller } from '../../dev/backend/createCaller.js';
import { serverDependencies } from './emulators.js';

export { getMemberClaims } from '../../dev/backend/memberTokens.js';

export const callAs = createCaller(serverDependencies);

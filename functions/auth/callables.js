import { redeemSignInSchema, refreshClaimsSchema, requestSignInSchema } from '@rotaline/domain';
import { z } from 'zod';

import { listMemberships } from './listMemberships.js';
import { redeemSignIn } from './redeemSignIn.js';
import { refreshClaims } from './refreshClaims.js';
import { requestSignIn } from './requestSignIn.js';

export const authCallables = {
  // An offline app polls this to learn that the functions answer again.
  checkConnection: { access: 'public', schema: z.object({}), handler: async () => ({}) },
  requestSignIn: { access: 'public', schema: requestSignInSchema, handler: requestSignIn },
  redeemSignIn: { access: 'public', schema: redeemSignInSchema, handler: redeemSignIn },
  listMemberships: { access: 'signedIn', schema: z.object({}), handler: listMemberships },
  refreshClaims: { access: 'signedIn', schema: refreshClaimsSchema, handler: refreshClaims },
};

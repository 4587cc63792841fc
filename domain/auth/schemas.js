import { z } from 'zod';

import { emailSchema, idSchema } from '../fields.js';

export const APP_URL_PREFIX = 'rotaline://';
export const SIGN_IN_APP_URL = `${APP_URL_PREFIX}sign-in`;
export const SIGN_IN_EXPIRY_MINUTES = 15;
export const SIGN_IN_CODE_LENGTH = 8;

export const requestSignInSchema = z.object({ email: emailSchema });

export const signInCodeSchema = z.object({
  email: emailSchema,
  code: z
    .string()
    .overwrite((code) => code.replace(/[\s-]/g, ''))
    .refine((code) => code.length === SIGN_IN_CODE_LENGTH && /^\d+$/.test(code), {
      params: { code: 'signInCodeFormat', digitCount: SIGN_IN_CODE_LENGTH },
    }),
});

/** Either the link's `token`, or the `email` with its `code`. */
export const redeemSignInSchema = signInCodeSchema
  .extend({ token: z.string().min(1).max(200) })
  .partial()
  .refine(({ token, email, code }) => Boolean(token ?? (email && code)), {
    path: ['token'],
    params: { code: 'signInCredentialRequired' },
  });

export const refreshClaimsSchema = z.object({ orgId: idSchema });

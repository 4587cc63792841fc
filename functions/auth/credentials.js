import { randomBytes, randomInt, scrypt } from 'node:crypto';
import { promisify } from 'node:util';

import {
  DomainError,
  MINUTE_MS,
  SIGN_IN_CODE_LENGTH,
  SIGN_IN_EXPIRY_MINUTES,
} from '@rotaline/domain';

import { hashText, runTransaction } from '../core/index.js';

// A credential is one `signInTokens` document: a link token and a code, of which only hashes are
// stored. Its id is the hash of the token.

const MAX_FAILED_ATTEMPT_COUNT = 5;
const CODE_HASH_BYTE_COUNT = 32;

// A code has few enough values to enumerate under a fast hash.
async function hashCode(email, code) {
  const hash = await promisify(scrypt)(code, email, CODE_HASH_BYTE_COUNT);
  return hash.toString('hex');
}

function getReference(store, tokenHash) {
  return store.getRootCollection('signInTokens').doc(tokenHash);
}

function listCredentials(store, email) {
  return store.listDocuments(store.getRootCollection('signInTokens').where('email', '==', email));
}

function deleteCredentials(store, credentials) {
  for (const credential of credentials) store.deleteReference(getReference(store, credential.id));
}

/** Stores a new credential for `email`, and returns its `{ token, code }`. */
export async function issueCredential(context, email) {
  const token = randomBytes(32).toString('hex');
  const code = String(randomInt(10 ** SIGN_IN_CODE_LENGTH)).padStart(SIGN_IN_CODE_LENGTH, '0');
  const credential = {
    email,
    codeHash: await hashCode(email, code),
    failedAttemptCount: 0,
    expiresAt: context.now + SIGN_IN_EXPIRY_MINUTES * MINUTE_MS,
  };
  await runTransaction(context, ({ store }) =>
    store.setReference(getReference(store, hashText(token)), credential),
  );
  return { token, code };
}

/** Returns the address that `token` was sent to, and deletes all its credentials. */
export function consumeToken(context, token) {
  return runTransaction(context, async ({ store, now }) => {
    const [credential] = await store.readReferences([getReference(store, hashText(token))]);
    if (!credential || now >= credential.expiresAt) {
      throw new DomainError('linkExpired', 'token is unknown, used or expired');
    }
    deleteCredentials(store, await listCredentials(store, credential.email));
    return credential.email;
  });
}

/**
 * Returns `email` when `code` was sent to it, and deletes all its credentials. Wrong attempts
 * disable only the code, so someone who knows the address cannot disable its link.
 */
export async function consumeCode(context, email, code) {
  const codeHash = await hashCode(email, code);

  // The error is returned, because throwing it would roll back the count of failed attempts.
  const error = await runTransaction(context, async ({ store, now }) => {
    const credentials = await listCredentials(store, email);
    const validCredentials = credentials.filter(
      ({ expiresAt, failedAttemptCount }) =>
        now < expiresAt && failedAttemptCount < MAX_FAILED_ATTEMPT_COUNT,
    );
    if (validCredentials.length === 0) {
      return new DomainError('codeExpired', 'email has no unexpired code with attempts left');
    }
    if (validCredentials.some((credential) => credential.codeHash === codeHash)) {
      deleteCredentials(store, credentials);
      return null;
    }
    for (const { id, failedAttemptCount } of validCredentials) {
      store.updateReference(getReference(store, id), {
        failedAttemptCount: failedAttemptCount + 1,
      });
    }
    return new DomainError('wrongCode', 'code matches no credential of email');
  });

  if (error) throw error;
  return email;
}

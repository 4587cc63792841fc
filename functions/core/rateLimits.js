import { DomainError, MINUTE_MS } from '@rotaline/domain';
import { FieldValue } from 'firebase-admin/firestore';

import { toTimestamp } from './converter.js';
import { hashText } from './hashText.js';

const WINDOW_MS = 15 * MINUTE_MS;

/** Requests per window. A whole crew shares the IP address of the plant's Wi-Fi. */
export const RATE_LIMITS = { signInPerEmail: 5, signInPerIpAddress: 1_000, invitePerEmail: 5 };

/**
 * Counts one request for `key`, and throws `rateLimited` when the window's limit is exceeded.
 * @param {import('./runCallable.js').Context} context
 * @param {keyof RATE_LIMITS} limitName
 * @param {string} key
 */
export async function enforceRateLimit({ firestore, now }, limitName, key) {
  const windowEnd = (Math.floor(now / WINDOW_MS) + 1) * WINDOW_MS;
  const reference = firestore
    .collection('rateLimits')
    .doc(hashText(`${limitName}:${windowEnd}:${key}`));

  // An increment needs no transaction, so simultaneous requests do not abort each other.
  await reference.set(
    { requestCount: FieldValue.increment(1), expiresAt: toTimestamp(windowEnd) },
    { merge: true },
  );
  const { requestCount } = (await reference.get()).data();
  if (requestCount > RATE_LIMITS[limitName]) {
    throw new DomainError(
      'rateLimited',
      `${limitName} allows ${RATE_LIMITS[limitName]} requests per window, received ${requestCount}`,
      { context: limitName, count: Math.ceil((windowEnd - now) / MINUTE_MS) },
    );
  }
}

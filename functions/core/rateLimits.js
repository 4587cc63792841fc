import { DAY_MS, DomainError, HOUR_MS, MINUTE_MS } from '@rotaline/domain';
import { FieldValue } from 'firebase-admin/firestore';

import { toTimestamp } from './converter.js';
import { hashText } from './hashText.js';

// `retryUnitMs` is the unit in which the user text states the time until the next window.
const QUARTER_HOUR_WINDOW = { windowMs: 15 * MINUTE_MS, retryUnitMs: MINUTE_MS };
const DAY_WINDOW = { windowMs: DAY_MS, retryUnitMs: HOUR_MS };

/** `maxCount` is the number of requests per window. */
export const RATE_LIMITS = {
  signInPerEmail: { maxCount: 5, ...QUARTER_HOUR_WINDOW },
  // A whole crew shares the IP address of the plant's Wi-Fi.
  signInPerIpAddress: { maxCount: 1_000, ...QUARTER_HOUR_WINDOW },
  invitePerEmail: { maxCount: 5, ...QUARTER_HOUR_WINDOW },
  // `LIMITS.memberCount`, plus a margin for failed and repeated invitations.
  invitePerOrganisation: { maxCount: 12_000, ...DAY_WINDOW },
};

/**
 * Counts requests for `key`, and throws `rateLimited` when the window's limit is exceeded.
 * @param {import('./runCallable.js').Context} context
 * @param {keyof RATE_LIMITS} limitName
 * @param {string} key
 * @param {number} [addedCount] The number of requests to count.
 */
export async function enforceRateLimit({ firestore, now }, limitName, key, addedCount = 1) {
  const { maxCount, windowMs, retryUnitMs } = RATE_LIMITS[limitName];
  const windowEnd = (Math.floor(now / windowMs) + 1) * windowMs;
  const reference = firestore
    .collection('rateLimits')
    .doc(hashText(`${limitName}:${windowEnd}:${key}`));

  // An increment needs no transaction, so simultaneous requests do not abort each other.
  await reference.set(
    { requestCount: FieldValue.increment(addedCount), expiresAt: toTimestamp(windowEnd) },
    { merge: true },
  );
  const { requestCount } = (await reference.get()).data();
  if (requestCount > maxCount) {
    throw new DomainError(
      'rateLimited',
      `${limitName} allows ${maxCount} requests per window, received ${requestCount}`,
      { context: limitName, limit: maxCount, count: Math.ceil((windowEnd - now) / retryUnitMs) },
    );
  }
}

import { createHash } from 'node:crypto';

/** Returns 24 hexadecimal characters that depend only on `values`. */
export function createDigest(values) {
  return createHash('sha256').update(JSON.stringify(values)).digest('hex').slice(0, 24);
}

import { hashText } from '../core/index.js';

/** Returns 24 hexadecimal characters that depend only on `values`. */
export function createDigest(values) {
  return hashText(JSON.stringify(values)).slice(0, 24);
}

import { createHash } from 'node:crypto';

/** Returns the SHA-256 digest of `text`. The default encoding is a valid document id. */
export function hashText(text, encoding = 'hex') {
  return createHash('sha256').update(text).digest(encoding);
}

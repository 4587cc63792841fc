import { DomainError } from '../../errors.js';

/**
 * Decodes UTF-8 strictly, so that a file in another encoding is refused and no name is garbled.
 * @param {Uint8Array} bytes
 * @returns {string}
 */
export function decodeStaffFile(bytes) {
  try {
    return new TextDecoder('utf-8', { fatal: true }).decode(bytes);
  } catch (error) {
    throw new DomainError('fileNotUtf8', `bytes must be valid UTF-8: ${error.message}`);
  }
}

import { DomainError } from '@rotaline/domain';

// A callable's response holds at most 32 MB, JSON escapes included.
const MAX_FILE_MEGABYTES = 24;

/** Throws `exportTooLarge` when the UTF-8 encoding of `text` does not fit in a response. */
export function assertFileSize({ fileName, text }) {
  const byteCount = Buffer.byteLength(text);
  if (byteCount > MAX_FILE_MEGABYTES * 1_000_000) {
    throw new DomainError(
      'exportTooLarge',
      `${fileName} must be at most ${MAX_FILE_MEGABYTES} MB, received ${byteCount} bytes`,
      { maxMegabytes: MAX_FILE_MEGABYTES },
    );
  }
}

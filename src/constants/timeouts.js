/** Exceeds the server's 540 s limit for bulk work, so that the server's own result arrives first. */
export const BULK_CALL_TIMEOUT_MS = 550_000;

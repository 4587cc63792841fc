import { setTimeout as delay } from 'node:timers/promises';

export const WAIT_TIMEOUT_MS = 40_000;
const POLL_INTERVAL_MS = 50;

/** Polls `getValue` and resolves to its first truthy result. */
export async function waitUntil(getValue, timeoutMs = WAIT_TIMEOUT_MS) {
  const deadline = Date.now() + timeoutMs;
  let value = await getValue();
  while (!value && Date.now() < deadline) {
    await delay(POLL_INTERVAL_MS);
    value = await getValue();
  }
  if (value) return value;
  throw new Error(
    `No truthy result within ${timeoutMs} ms from: ${String(getValue).slice(0, 120)}`,
  );
}

import { MINUTE_MS } from '@rotaline/domain';
import { useSyncExternalStore } from 'react';

import { useServices } from './useServices';

const POLL_INTERVAL_MS = 1_000;
const listeners = new Set();
let intervalId;

// One timer serves every subscriber, so that they all change minute in the same render.
function subscribeToTicks(listener) {
  if (listeners.size === 0) {
    intervalId = setInterval(() => listeners.forEach((notify) => notify()), POLL_INTERVAL_MS);
  }
  listeners.add(listener);
  return () => {
    listeners.delete(listener);
    if (listeners.size === 0) clearInterval(intervalId);
  };
}

/** Returns the start of the current minute in epoch milliseconds, and re-renders when it changes. */
export function useNow() {
  const { clock } = useServices();
  return useSyncExternalStore(
    subscribeToTicks,
    () => Math.floor(clock.now() / MINUTE_MS) * MINUTE_MS,
  );
}

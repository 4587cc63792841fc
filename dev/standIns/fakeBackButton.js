/** Returns a `backButton` service. `press` returns whether a listener consumed the event. */
export function createFakeBackButton() {
  const listeners = new Set();
  return {
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    press() {
      const latestListener = [...listeners].at(-1);
      latestListener?.();
      return Boolean(latestListener);
    },
  };
}

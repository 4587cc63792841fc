/** Returns a `network` service whose state is set by `setConnected`, as airplane mode would. */
export function createFakeNetwork({ isConnected = true } = {}) {
  const listeners = new Set();
  let isCurrentlyConnected = isConnected;
  return {
    subscribe(listener) {
      listeners.add(listener);
      listener(isCurrentlyConnected);
      return () => listeners.delete(listener);
    },
    setConnected(nextIsConnected) {
      isCurrentlyConnected = nextIsConnected;
      listeners.forEach((listener) => listener(nextIsConnected));
    },
  };
}

/** Returns a `links` service. `initialUrl` starts the app; `openUrl` reaches the running app. */
export function createFakeLinks({ initialUrl = null } = {}) {
  const listeners = new Set();
  return {
    getInitialUrl: async () => initialUrl,
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    openUrl(url) {
      listeners.forEach((listener) => listener(url));
    },
  };
}

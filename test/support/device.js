import { inMemoryPersistence } from 'firebase/auth';

import { createFakeNetwork } from '../../dev/standIns/fakeNetwork';
import { createMemoryStorage } from '../../dev/standIns/memoryStorage';
import { TEST_PORTS } from './clientBackend';
import { closeApp, renderApp } from './renderApp';
import { startTcpProxy } from './tcpProxy';

// Firebase Auth leaves its 30-second timer running after a failed request, which would stop Jest
// from exiting. Returns the function that restores `setTimeout`.
function unrefNewTimers() {
  const originalSetTimeout = global.setTimeout;
  global.setTimeout = (...args) => originalSetTimeout(...args).unref();
  return () => {
    global.setTimeout = originalSetTimeout;
  };
}

/**
 * Returns a device whose storage and Auth session outlive the app, and whose connections to the
 * emulators pass through TCP proxies. `startApp` takes the options of `renderApp`.
 */
export async function createTestDevice() {
  const restoreTimers = unrefNewTimers();
  const storage = createMemoryStorage();
  const network = createFakeNetwork();
  // Auth keeps one instance of each persistence class for the life of the process.
  const persistence = class extends inMemoryPersistence {};
  const proxies = await Promise.all(
    [TEST_PORTS.auth, TEST_PORTS.firestore, TEST_PORTS.functions].map(startTcpProxy),
  );
  const [authProxy, firestoreProxy, functionsProxy] = proxies;
  const ports = {
    auth: authProxy.port,
    firestore: firestoreProxy.port,
    functions: functionsProxy.port,
  };

  return {
    storage,
    network,
    functionsProxy,
    startApp: ({ services, ...options } = {}) =>
      renderApp({ ...options, ports, persistence, services: { storage, network, ...services } }),
    readStoredText: async () => JSON.stringify(await storage.multiGet(await storage.getAllKeys())),
    disconnect: () => proxies.forEach((proxy) => proxy.disconnect()),
    pause: () => proxies.forEach((proxy) => proxy.pause()),
    reconnect: () => proxies.forEach((proxy) => proxy.reconnect()),
    async close() {
      await closeApp();
      await Promise.all(proxies.map((proxy) => proxy.close()));
      restoreTimers();
    },
  };
}

import { createNavigationContainerRef } from '@react-navigation/native';
import { act, cleanupAsync, renderAsync } from '@testing-library/react-native';
import { View } from 'react-native';

import { App } from '../../App';
import { createStandInServices } from '../../dev/standIns/createStandInServices';
import { closeTestBackend, createTestBackend } from './clientBackend';
import { FROZEN_NOW } from './emulators';
import { waitForScreen } from './screenQueries';

let runningBackend = null;

function createTestClock() {
  let now = FROZEN_NOW;
  return {
    now: () => now,
    setNow(instant) {
      now = instant;
    },
  };
}

/** Unmounts the running app and closes its connections, as ending its process would. */
export async function closeApp() {
  if (!runningBackend) return;
  const backend = runningBackend;
  runningBackend = null;
  await cleanupAsync();
  await closeTestBackend(backend);
}

afterEach(closeApp);

/**
 * Starts the real app on the emulators, after closing the one that is running.
 * @param {object} [options]
 * @param {object} [options.member] Signs in as this member and waits for the tabs.
 * @param {string} [options.route] A route to open, with `params`.
 * @param {object} [options.params]
 * @param {object} [options.services] Replacements for the stand-in services.
 * @param {{ auth?: number, firestore?: number, functions?: number }} [options.ports]
 * @param {object} [options.persistence] An Auth persistence that outlives the app.
 * @param {string} [options.projectId] A Firestore project other than the test file's.
 * @param {import('react').ComponentType} [options.wrapper] Rendered around the app.
 */
export async function renderApp({
  member,
  route,
  params,
  services: overrides,
  wrapper,
  ...backendOptions
} = {}) {
  await closeApp();
  runningBackend = await createTestBackend({ member, ...backendOptions });
  const services = createStandInServices({
    backend: runningBackend,
    clock: createTestClock(),
    DateTimePicker: View,
    ...overrides,
  });
  const navigationRef = createNavigationContainerRef();
  await renderAsync(<App services={services} navigationRef={navigationRef} />, { wrapper });

  const getRoute = () => (navigationRef.isReady() ? navigationRef.getCurrentRoute() : undefined);
  const app = {
    services,
    navigationRef,
    getRoute,
    waitForRoute: (name) =>
      waitForScreen(`route ${name}`, () => getRoute()?.name === name && getRoute()),
    navigate: (name, routeParams) =>
      act(async () => navigationRef.navigate(name, routeParams, { pop: true })),
    goBack: () => act(async () => navigationRef.goBack()),
  };
  if (member) await waitForScreen('the navigator', getRoute);
  if (route) await app.navigate(route, params);
  return app;
}

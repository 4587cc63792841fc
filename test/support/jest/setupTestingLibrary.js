import { performance } from 'node:perf_hooks';

import { cleanupAsync, configure } from '@testing-library/react-native';
import { Dimensions } from 'react-native';

import { WAIT_TIMEOUT_MS } from '../waitUntil';

const FRAME_MS = 16;
const PHONE_WINDOW = { width: 390, height: 844, scale: 3, fontScale: 1 };

const mockStores = new Set();

// Zustand's stores are module state, so each is reset between tests.
jest.mock('zustand', () => {
  const zustand = jest.requireActual('zustand');
  function createTrackedStore(initialiser) {
    const store = zustand.create(initialiser);
    mockStores.add(store);
    return store;
  }
  return { ...zustand, create: createTrackedStore };
});

// Firestore's listeners update the app at any time, as on a phone, so `act` cannot wrap them.
globalThis.IS_REACT_ACT_ENVIRONMENT = false;
// The preset's mock function would record each of React's calls.
globalThis.performance.now = () => performance.now();
// The preset's frames have no delay, so an animation would occupy a whole core.
globalThis.requestAnimationFrame = (callback) =>
  setTimeout(() => callback(performance.now()), FRAME_MS);

configure({ asyncUtilTimeout: WAIT_TIMEOUT_MS });

beforeEach(() => Dimensions.set({ window: PHONE_WINDOW, screen: PHONE_WINDOW }));

afterEach(async () => {
  await cleanupAsync();
  mockStores.forEach((store) => store.setState(store.getInitialState(), true));
});

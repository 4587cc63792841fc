// Installs the Jest mock that each native library publishes.

import 'react-native-gesture-handler/jestSetup';

jest.mock('react-native-keyboard-controller', () =>
  require('react-native-keyboard-controller/jest'),
);
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);
jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);

// FlashList's own jestSetup mocks this module too, but in 2.0.2 it also unsets the FlashList export.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => ({
  ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
  measureParentSize: () => ({ x: 0, y: 0, width: 400, height: 2_000 }),
  measureFirstChildLayout: () => ({ x: 0, y: 0, width: 400, height: 2_000 }),
  measureItemLayout: () => ({ x: 0, y: 0, width: 400, height: 100 }),
}));

const IGNORED_WARNINGS = [
  // React Navigation's stack reads this export when it loads.
  'InteractionManager has been deprecated',
  // A drag near the edge of the roster scrolls it on every frame.
  '[Reanimated] scrollTo() is not supported with Jest',
];

const printWarning = console.warn;
console.warn = (message, ...args) => {
  const isIgnored = IGNORED_WARNINGS.some((prefix) => String(message).startsWith(prefix));
  if (!isIgnored) printWarning(message, ...args);
};

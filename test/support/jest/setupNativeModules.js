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

// React Navigation's stack reads this deprecated export, which would warn in every test file.
const printWarning = console.warn;
console.warn = (message, ...args) => {
  if (!String(message).startsWith('InteractionManager has been deprecated')) {
    printWarning(message, ...args);
  }
};

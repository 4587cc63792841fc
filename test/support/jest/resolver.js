const resolveReactNative = require('@react-native/jest-preset/jest/resolver');
const resolveWorklets = require('react-native-worklets/jest/resolver');

const FIREBASE_PACKAGE_PATTERN = /^(firebase|@firebase)\//;
const SERVER_PACKAGE_PATTERN = /^(jose|uuid)$/;

// The tests talk to the emulators from Node, so these packages need their Node builds.
module.exports = function resolveModule(request, options) {
  if (FIREBASE_PACKAGE_PATTERN.test(request) || SERVER_PACKAGE_PATTERN.test(request)) {
    return options.defaultResolver(request, {
      ...options,
      conditions: ['node', 'require', 'default'],
    });
  }
  return resolveWorklets(request, {
    ...options,
    defaultResolver: (_request, workletOptions) =>
      resolveReactNative(request, { ...workletOptions, defaultResolver: options.defaultResolver }),
  });
};

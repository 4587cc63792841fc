const androidPreset = require('jest-expo/android/jest-preset');
const iosPreset = require('jest-expo/ios/jest-preset');

const SUPPORT_DIRECTORY = '<rootDir>/test/support/jest';

// Stops Expo from replacing Node's fetch, which the tests need to reach the emulators.
process.env.EXPO_PUBLIC_USE_RN_FETCH = '1';
// setupTestingLibrary.js registers the clean-up.
process.env.RNTL_SKIP_AUTO_CLEANUP = 'true';

const sharedConfig = {
  modulePathIgnorePatterns: ['<rootDir>/dist/'],
  globals: { USES_FUNCTIONS_EMULATOR: false },
};

const nodeProject = {
  ...sharedConfig,
  displayName: 'node',
  testMatch: ['<rootDir>/{domain,functions,dev,scripts,test}/**/*.test.js'],
  testPathIgnorePatterns: ['/node_modules/', '<rootDir>/test/(screens|acceptance)/'],
  transform: {
    '\\.js$': ['babel-jest', { configFile: false, plugins: ['@babel/transform-modules-commonjs'] }],
  },
  transformIgnorePatterns: ['/node_modules/(?!p-map)'],
  setupFiles: [`${SUPPORT_DIRECTORY}/setupEnvironment.js`],
  sandboxInjectedGlobals: ['Math'],
};

function createAppProject(preset, config) {
  const [packagePattern, ...otherPatterns] = preset.transformIgnorePatterns;
  return {
    ...sharedConfig,
    preset: `jest-expo/${preset.haste.defaultPlatform}`,
    resolver: `${SUPPORT_DIRECTORY}/resolver.js`,
    transformIgnorePatterns: [packagePattern.replace('(?!(', '(?!(p-map|'), ...otherPatterns],
    setupFiles: [
      `${SUPPORT_DIRECTORY}/setupEnvironment.js`,
      `${SUPPORT_DIRECTORY}/setupNativeModules.js`,
    ],
    setupFilesAfterEnv: [`${SUPPORT_DIRECTORY}/setupTestingLibrary.js`],
    ...config,
  };
}

module.exports = {
  testTimeout: 120_000,
  projects: [
    nodeProject,
    createAppProject(iosPreset, { displayName: 'app', testMatch: ['<rootDir>/src/**/*.test.js'] }),
    createAppProject(iosPreset, {
      displayName: 'screens',
      testMatch: ['<rootDir>/test/screens/**/*.test.js'],
      globalSetup: `${SUPPORT_DIRECTORY}/startCallableServer.js`,
    }),
    ...[iosPreset, androidPreset].map((preset) =>
      createAppProject(preset, {
        displayName: `acceptance-${preset.haste.defaultPlatform}`,
        testMatch: ['<rootDir>/test/acceptance/**/*.test.js'],
        globals: { USES_FUNCTIONS_EMULATOR: true },
      }),
    ),
  ],
};

const androidPreset = require('jest-expo/android/jest-preset');
const iosPreset = require('jest-expo/ios/jest-preset');

const SUPPORT_DIRECTORY = '<rootDir>/test/support/jest';
const ES_MODULE_PACKAGES = ['p-map', '@formatjs', '@shopify/flash-list'];

const sharedConfig = {
  modulePathIgnorePatterns: ['<rootDir>/dist/'],
};

const nodeProject = {
  ...sharedConfig,
  displayName: 'node',
  testMatch: ['<rootDir>/{domain,functions,dev,scripts,test}/**/*.test.js'],
  testPathIgnorePatterns: ['/node_modules/', '<rootDir>/test/(screens|acceptance)/'],
  transform: {
    '\\.js$': ['babel-jest', { configFile: false, plugins: ['@babel/transform-modules-commonjs'] }],
  },
  transformIgnorePatterns: [`/node_modules/(?!${ES_MODULE_PACKAGES.join('|')})`],
  setupFiles: [`${SUPPORT_DIRECTORY}/setupEnvironment.js`],
  sandboxInjectedGlobals: ['Math'],
  globals: { USES_FUNCTIONS_EMULATOR: false },
};

function createAppProject({ displayName, preset, testMatch, usesFunctionsEmulator }) {
  const [packagePattern, ...otherPatterns] = preset.transformIgnorePatterns;
  return {
    ...sharedConfig,
    displayName,
    testMatch,
    preset: `jest-expo/${preset.haste.defaultPlatform}`,
    resolver: `${SUPPORT_DIRECTORY}/resolver.js`,
    transformIgnorePatterns: [
      packagePattern.replace('(?!(', `(?!(${ES_MODULE_PACKAGES.join('|')}|`),
      ...otherPatterns,
    ],
    setupFiles: [
      `${SUPPORT_DIRECTORY}/setupEnvironment.js`,
      `${SUPPORT_DIRECTORY}/setupNativeModules.js`,
    ],
    globals: { USES_FUNCTIONS_EMULATOR: usesFunctionsEmulator },
  };
}

module.exports = {
  testTimeout: 120_000,
  projects: [
    nodeProject,
    createAppProject({
      displayName: 'screens',
      preset: iosPreset,
      testMatch: ['<rootDir>/{src,test/screens}/**/*.test.js'],
      usesFunctionsEmulator: false,
    }),
    ...[iosPreset, androidPreset].map((preset) =>
      createAppProject({
        displayName: `acceptance-${preset.haste.defaultPlatform}`,
        preset,
        testMatch: ['<rootDir>/test/acceptance/**/*.test.js'],
        usesFunctionsEmulator: true,
      }),
    ),
  ],
};

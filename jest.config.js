const { availableParallelism } = require('node:os');

const expoPreset = require('jest-expo/jest-preset');

const SUPPORT_DIRECTORY = '<rootDir>/test/support/jest';
// Reading a global through Jest's sandbox is slow, and React and Firestore read these constantly.
const INJECTED_GLOBALS = ['Array', 'Error', 'Map', 'Math', 'Number', 'Object', 'Set', 'String'];

// Stops Expo from replacing Node's fetch, which the tests need to reach the emulators.
process.env.EXPO_PUBLIC_USE_RN_FETCH = '1';
// setupTestingLibrary.js registers the clean-up.
process.env.RNTL_SKIP_AUTO_CLEANUP = 'true';

const nodeProject = {
  id: 'rotaline-node',
  displayName: 'node',
  testMatch: ['<rootDir>/{domain,functions,dev,test}/**/*.test.js'],
  testPathIgnorePatterns: ['/node_modules/', '<rootDir>/test/(screens|acceptance)/'],
  modulePathIgnorePatterns: ['<rootDir>/dist/'],
  transform: {
    '\\.js$': ['babel-jest', { configFile: false, plugins: ['@babel/transform-modules-commonjs'] }],
  },
  transformIgnorePatterns: ['/node_modules/(?!p-map)'],
  setupFiles: [`${SUPPORT_DIRECTORY}/setupEnvironment.js`],
  sandboxInjectedGlobals: INJECTED_GLOBALS,
};

// Compiles for Hermes, as Metro does. The preset's default is an older engine, with more transforms.
function createBabelOptions(platform) {
  return {
    configFile: require.resolve('./test/support/jest/babel.config.js'),
    caller: { name: 'metro', bundler: 'jest', engine: 'hermes', platform },
  };
}

function createAppProject(platform, directories) {
  const [packagePattern, ...otherPatterns] = expoPreset.transformIgnorePatterns;
  return {
    id: `rotaline-${platform}`,
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: directories.map((directory) => `<rootDir>/${directory}/**/*.test.js`),
    modulePathIgnorePatterns: ['<rootDir>/dist/'],
    resolver: `${SUPPORT_DIRECTORY}/resolver.js`,
    transform: { '\\.[jt]sx?$': ['babel-jest', createBabelOptions(platform)] },
    // p-map is published as an ES module only. A library's CommonJS build needs no transform.
    transformIgnorePatterns: [
      packagePattern.replace('(?!(', '(?!(p-map|'),
      ...otherPatterns,
      '/react-native-(paper|svg|screens|gesture-handler)/lib/commonjs/.*\\.js$',
    ],
    setupFiles: [
      `${SUPPORT_DIRECTORY}/setupEnvironment.js`,
      `${SUPPORT_DIRECTORY}/setupNativeModules.js`,
    ],
    setupFilesAfterEnv: [`${SUPPORT_DIRECTORY}/setupTestingLibrary.js`],
    sandboxInjectedGlobals: INJECTED_GLOBALS,
  };
}

module.exports = {
  testTimeout: 240_000,
  // A worker often waits for the emulators, so there is one more than there are cores.
  maxWorkers: Math.min(availableParallelism() + 1, 4),
  // Jest warns when a worker takes over 500 ms to exit, which freeing a large heap can. App tests
  // leave such a heap, so they run first and the limit replaces their workers before the end.
  testSequencer: `${SUPPORT_DIRECTORY}/sequencer.js`,
  workerIdleMemoryLimit: '900MB',
  projects: [
    nodeProject,
    {
      ...createAppProject('ios', ['src', 'test/screens', 'test/acceptance']),
      globalSetup: `${SUPPORT_DIRECTORY}/startCallableServer.js`,
    },
    createAppProject('android', ['test/acceptance']),
  ],
};

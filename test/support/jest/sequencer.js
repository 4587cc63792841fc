const { default: DefaultSequencer } = require('@jest/test-sequencer');
const { partition } = require('es-toolkit');

const isAppTest = ({ context }) => context.config.displayName.name !== 'node';
const isHardeningTest = ({ path }) => /[\\/]test[\\/]hardening[\\/]/.test(path);

/**
 * Runs the app projects before the node project. While the first app test fills Babel's cache, the
 * other workers run the hardening tests, so that they do not compile the same modules.
 */
module.exports = class AppFirstSequencer extends DefaultSequencer {
  sort(tests) {
    const [appTests, nodeTests] = partition(super.sort(tests), isAppTest);
    const [hardeningTests, otherTests] = partition(nodeTests, isHardeningTest);
    return [...appTests.slice(0, 1), ...hardeningTests, ...appTests.slice(1), ...otherTests];
  }
};

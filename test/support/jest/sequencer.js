const { default: DefaultSequencer } = require('@jest/test-sequencer');
const { partition } = require('es-toolkit');

/** Runs the app projects before the node project, each in Jest's default order. */
module.exports = class AppFirstSequencer extends DefaultSequencer {
  sort(tests) {
    const isAppTest = ({ context }) => context.config.displayName.name !== 'node';
    return partition(super.sort(tests), isAppTest).flat();
  }
};

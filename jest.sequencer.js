const { default: Sequencer } = require('@jest/test-sequencer');
const { partition } = require('es-toolkit');

/**
 * Runs one app test file beside the Node tests, and the others after them. That file fills the
 * transform cache, which every worker would otherwise compute at the same time.
 */
module.exports = class AppCacheSequencer extends Sequencer {
  sort(tests) {
    const [appTests, nodeTests] = partition(
      super.sort(tests),
      test => test.context.config.displayName.name === 'app',
    );
    return [...appTests.slice(0, 1), ...nodeTests, ...appTests.slice(1)];
  }
};

const DefaultSequencer = require('@jest/test-sequencer').default;

const SLOW_TEST_PATTERN = /everyScreen|faultSimulation/;

/** Without cached timings Jest starts the smallest files last, and the slowest tests are small. */
module.exports = class SlowFirstSequencer extends DefaultSequencer {
  sort(tests) {
    const isSlow = test => SLOW_TEST_PATTERN.test(test.path);
    return [...tests.filter(isSlow), ...super.sort(tests.filter(test => !isSlow(test)))];
  }
};

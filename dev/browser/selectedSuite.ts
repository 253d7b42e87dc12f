import {
  BENCH_SUITE,
  DEV_SUITE,
  SCREENSHOT_SUITE,
  TEST_SUITES,
  type EmulatorSuite,
} from '../emulatorSuites';

/** The EMULATOR_SUITE environment variable at build time; see vite.config.mts in this directory. */
declare const __EMULATOR_SUITE__: string;

const SUITES = [DEV_SUITE, ...TEST_SUITES, BENCH_SUITE, SCREENSHOT_SUITE];

export function getSelectedSuite(): EmulatorSuite {
  const suite = SUITES.find(({ name }) => name === __EMULATOR_SUITE__);
  if (!suite) {
    const suiteNames = SUITES.map(({ name }) => name).join(', ');
    throw new Error(`EMULATOR_SUITE "${__EMULATOR_SUITE__}" is not one of: ${suiteNames}`);
  }
  return suite;
}

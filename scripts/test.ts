import { availableParallelism } from 'node:os';
import { TEST_SUITES } from '../dev/emulatorSuites';
import { runCommand } from './lib/childProcesses';
import { runMain } from './lib/commandLine';
import { runWithEmulatorSuites } from './lib/emulators';
import { getChromiumPath } from './lib/prerequisites';

runMain(async () => {
  const environment = { CHROMIUM_PATH: getChromiumPath(), METADATA_SERVER_DETECTION: 'none' };
  const suites = TEST_SUITES.slice(0, availableParallelism());
  const jestArguments = [`--maxWorkers=${suites.length}`, ...process.argv.slice(2)];
  return runWithEmulatorSuites(suites, () => runCommand('jest', jestArguments, environment));
});

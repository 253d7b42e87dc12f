import { seedDemoData } from '../dev/demo/seedDemoData';
import { TEST_SUITE } from '../dev/emulatorSuites';
import { runCommand } from './lib/childProcesses';
import { runMain } from './lib/commandLine';
import { runWithEmulators } from './lib/emulators';
import { getChromiumPath } from './lib/prerequisites';

runMain(async () => {
  const environment = { CHROMIUM_PATH: getChromiumPath() };
  return runWithEmulators(TEST_SUITE, async () => {
    // Seeding pauses the triggers, so it cannot run beside other tests.
    await seedDemoData(TEST_SUITE);
    return runCommand('jest', process.argv.slice(2), environment);
  });
});

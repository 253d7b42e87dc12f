import { mkdirSync } from 'node:fs';
import path from 'node:path';
import { DEMO_LOGINS, DEMO_PASSWORD } from '../dev/demo/demoLogins';
import { seedDemoData } from '../dev/demo/seedDemoData';
import { DEV_SUITE, EMULATOR_HOST } from '../dev/emulatorSuites';
import { startServerProcess, type ServerProcess } from './lib/childProcesses';
import { runMain } from './lib/commandLine';
import { getSuiteDirectory, runWithEmulators } from './lib/emulators';
import { assertPortsFree } from './lib/prerequisites';
import { watchFunctions } from './lib/watchFunctions';

const PORTS = { web: 5173, metro: 8081 };
const LOG_DIRECTORY = '.cache/logs';

function startMetro(): ServerProcess {
  return startServerProcess({
    name: 'Metro',
    command: process.execPath,
    commandArguments: ['--import', 'tsx', 'scripts/lib/metroProcess.ts', String(PORTS.metro)],
    logPath: path.join(LOG_DIRECTORY, 'metro.log'),
    readyText: 'Metro is ready',
  });
}

function startVite(): ServerProcess {
  return startServerProcess({
    name: 'Vite',
    command: 'vite',
    commandArguments: ['--config=dev/browser/vite.config.mts', `--port=${PORTS.web}`],
    env: { EMULATOR_SUITE: DEV_SUITE.name },
    logPath: path.join(LOG_DIRECTORY, 'vite.log'),
    readyText: 'ready in',
  });
}

function printInstructions(): void {
  const suiteDirectory = path.relative('.', getSuiteDirectory(DEV_SUITE));
  const emailWidth = Math.max(...DEMO_LOGINS.map(({ email }) => email.length));
  const loginLines = DEMO_LOGINS.map(
    ({ email, label }) => `  ${email.padEnd(emailWidth)}  ${label}`,
  );
  console.log(`
Brewslip is running at http://${EMULATOR_HOST}:${PORTS.web}

Test logins (password: ${DEMO_PASSWORD})
${loginLines.join('\n')}

Phone:  npm run android, or npm run ios, in another terminal
Logs:   ${LOG_DIRECTORY} and ${suiteDirectory}
Reset:  stop, then delete ${suiteDirectory}
Stop:   Ctrl-C`);
}

runMain(async () => {
  await assertPortsFree(PORTS);
  mkdirSync(LOG_DIRECTORY, { recursive: true });
  const servers: ServerProcess[] = [];

  /** Stays pending until a server fails. The web port opens only after the demo data is stored. */
  async function serveApp(): Promise<never> {
    console.log('Preparing the demo data…');
    await seedDemoData();
    servers.push(startMetro(), startVite());
    await Promise.all(servers.map(server => server.ready));
    watchFunctions();
    printInstructions();
    return Promise.race(servers.map(server => server.failure));
  }

  try {
    return await runWithEmulators(DEV_SUITE, serveApp, { persistData: true });
  } finally {
    await Promise.all(servers.map(server => server.stop()));
  }
});

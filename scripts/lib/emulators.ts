import { mkdirSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { EMULATOR_HOST, getAdminEnvironment, type EmulatorSuite } from '../../dev/emulatorSuites';
import firebaseConfig from '../../firebase.json';
import {
  runRequiredCommand,
  startServerProcess,
  waitForShutdownSignal,
  type ServerProcess,
} from './childProcesses';
import { assertEmulatorPrerequisites, assertPortsFree } from './prerequisites';

const INTERRUPTED_EXIT_CODE = 130;

/** Keeps the CLI off the network: no metadata probe, update check or discovery port. */
const CLI_ENVIRONMENT = {
  METADATA_SERVER_DETECTION: 'none',
  FIREBASE_FUNCTIONS_DISCOVERY_OUTPUT_PATH: 'true',
  FUNCTIONS_DISCOVERY_TIMEOUT: '60',
  NO_UPDATE_NOTIFIER: '1',
  npm_config_offline: 'true',
};

export function getSuiteDirectory(suite: EmulatorSuite): string {
  return path.resolve('.cache/emulators', suite.name);
}

/** The CLI refuses rules outside the configuration's directory, so the file is in the root. */
function writeSuiteConfig({ name, ports }: EmulatorSuite): string {
  const { firestoreWebsocket, ...emulatorPorts } = ports;
  const listeners = Object.fromEntries(
    Object.entries(emulatorPorts).map(([emulator, port]) => [
      emulator,
      { host: EMULATOR_HOST, port },
    ]),
  );
  const emulators = {
    ...firebaseConfig.emulators,
    ...listeners,
    firestore: { ...listeners.firestore, websocketPort: firestoreWebsocket },
  };
  const configPath = path.resolve(`firebase.${name}.local.json`);
  writeFileSync(configPath, JSON.stringify({ ...firebaseConfig, emulators }));
  return configPath;
}

function startSuite(suite: EmulatorSuite, persistData: boolean): ServerProcess {
  const suiteDirectory = getSuiteDirectory(suite);
  mkdirSync(suiteDirectory, { recursive: true });
  return startServerProcess({
    name: 'The Firebase emulator suite',
    command: 'firebase',
    commandArguments: [
      'emulators:start',
      '--only=auth,firestore,functions',
      `--project=${suite.projectId}`,
      `--config=${writeSuiteConfig(suite)}`,
      ...(persistData ? ['--import=data', '--export-on-exit'] : []),
    ],
    cwd: suiteDirectory,
    env: CLI_ENVIRONMENT,
    logPath: path.join(suiteDirectory, 'emulators.log'),
    readyText: 'All emulators ready',
  });
}

/**
 * Starts `suites`, runs `task` and stops them. Returns the exit code of `task`, or 130 when a
 * signal interrupts it.
 */
export async function runWithEmulatorSuites(
  suites: EmulatorSuite[],
  task: () => Promise<number>,
  { persistData = false } = {},
): Promise<number> {
  assertEmulatorPrerequisites();
  await Promise.all(suites.map(suite => assertPortsFree(suite.ports)));
  await runRequiredCommand(process.execPath, ['functions/bundle.js']);

  console.log('Starting the Firebase emulators…');
  const interruption = waitForShutdownSignal().then(() => INTERRUPTED_EXIT_CODE);
  const servers = suites.map(suite => startSuite(suite, persistData));
  try {
    const result = Promise.all(servers.map(server => server.ready)).then(task);
    return await Promise.race([result, interruption, ...servers.map(server => server.failure)]);
  } finally {
    await Promise.all(servers.map(server => server.stop()));
  }
}

/** Runs `task` with one suite, at which it also points the Admin SDK. */
export function runWithEmulators(
  suite: EmulatorSuite,
  task: () => Promise<number>,
  options?: { persistData: boolean },
): Promise<number> {
  function runTask() {
    Object.assign(process.env, getAdminEnvironment(suite));
    return task();
  }
  return runWithEmulatorSuites([suite], runTask, options);
}

import { initializeApp } from 'firebase-admin/app';
import { DEV_SUITE, getAdminEnvironment } from '../../dev/emulatorSuites';
import { UsageError } from '../lib/commandLine';

const EMULATOR_VARIABLES = ['FIRESTORE_EMULATOR_HOST', 'FIREBASE_AUTH_EMULATOR_HOST'] as const;

interface TargetOptions {
  emulator?: boolean;
  project?: string;
}

/** The Admin SDK retries an unreachable emulator for minutes without a message. */
async function assertEmulatorIsRunning(host: string): Promise<void> {
  await fetch(`http://${host}`).catch(() => {
    throw new UsageError(`No emulator answers at ${host}. Start it with \`npm run dev\`.`);
  });
}

async function connectToEmulators(projectId: string): Promise<string> {
  const devEnvironment = getAdminEnvironment(DEV_SUITE);
  process.env.METADATA_SERVER_DETECTION = devEnvironment.METADATA_SERVER_DETECTION;
  for (const name of EMULATOR_VARIABLES) {
    const host = process.env[name] || devEnvironment[name];
    process.env[name] = host;
    await assertEmulatorIsRunning(host);
  }
  initializeApp({ projectId });
  return `emulators of ${projectId}`;
}

/** Initialises the Admin SDK and returns a description of the target. */
export async function connectToTarget({ emulator, project }: TargetOptions): Promise<string> {
  const unsetVariables = EMULATOR_VARIABLES.filter(name => !process.env[name]);
  if (unsetVariables.length === 0) {
    return connectToEmulators(project ?? process.env.GCLOUD_PROJECT ?? DEV_SUITE.projectId);
  }
  if (emulator) {
    return connectToEmulators(project ?? DEV_SUITE.projectId);
  }
  // With one variable, the account and its documents would end up in different places.
  if (unsetVariables.length === 1) {
    throw new UsageError(`Set both ${EMULATOR_VARIABLES.join(' and ')}, or neither.`);
  }
  if (!project) {
    throw new UsageError('Choose the target with --emulator or --project <project-id>.');
  }
  initializeApp({ projectId: project });
  return `Firebase project ${project}`;
}

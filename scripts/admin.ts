import { parseArgs } from 'node:util';
import { COMMANDS } from './admin/commands';
import { connectToTarget } from './admin/target';
import { runMain, UsageError } from './lib/commandLine';

const USAGE = `Usage: npm run admin -- <command> <target> [options]

Commands
  create-company --name <name> --manager-name <name> --manager-email <address> [--currency EUR]
      Creates a company with an active subscription, its first manager and the default
      activity types.
  activate-subscription --company <id>
  deactivate-subscription --company <id>
  list-companies
      Prints the id, subscription state and name of each company.

Target
  --emulator        The emulators of \`npm run dev\`.
  --project <id>    A Firebase project. GOOGLE_APPLICATION_CREDENTIALS names the key file of
                    its service account.

FIRESTORE_EMULATOR_HOST and FIREBASE_AUTH_EMULATOR_HOST direct every command to those emulators.`;

const OPTIONS = {
  help: { type: 'boolean', short: 'h' },
  emulator: { type: 'boolean' },
  project: { type: 'string' },
  company: { type: 'string' },
  name: { type: 'string' },
  currency: { type: 'string' },
  'manager-name': { type: 'string' },
  'manager-email': { type: 'string' },
} as const;

function parseCommandLine() {
  try {
    return parseArgs({ options: OPTIONS, allowPositionals: true });
  } catch (error) {
    throw error instanceof Error ? new UsageError(`${error.message}\n\n${USAGE}`) : error;
  }
}

runMain(async () => {
  const { values, positionals } = parseCommandLine();
  const { help, emulator, project, ...commandOptions } = values;
  const [commandName, extraArgument] = positionals;
  if (help || commandName === undefined) {
    console.log(USAGE);
    return;
  }
  const runCommand = COMMANDS.get(commandName);
  if (!runCommand) {
    throw new UsageError(`Unknown command "${commandName}".\n\n${USAGE}`);
  }
  if (extraArgument !== undefined) {
    throw new UsageError(`Unexpected argument "${extraArgument}". Quote a value that has spaces.`);
  }
  console.error(`Target: ${await connectToTarget({ emulator, project })}`);
  await runCommand(commandOptions);
});

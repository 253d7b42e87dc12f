import { execFile } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { promisify } from 'node:util';
import { confirmPasswordReset, signInWithEmailAndPassword } from 'firebase/auth';
import { getAdminEnvironment } from '../../dev/emulatorSuites';
import {
  DEFAULT_ACTIVITY_LABELS,
  type ActivityType,
} from '../../src/domain/masterData/activityType';
import { createClient, TEST_PASSWORD } from '../support/emulatorAccounts';
import { listDocuments, readDocument } from '../support/emulatorDatabase';
import { createTestCompany } from '../support/testCompany';
import { TEST_SUITE } from '../support/testSuite';

async function runAdmin(
  commandArguments: string[],
  environment: Record<string, string> = {},
): Promise<string> {
  const { stdout } = await promisify(execFile)(
    process.execPath,
    ['--import', 'tsx', 'scripts/admin.ts', ...commandArguments],
    {
      env: { ...process.env, ...getAdminEnvironment(TEST_SUITE), ...environment },
    },
  );
  return stdout;
}

function createCompany(email: string): Promise<string> {
  return runAdmin([
    'create-company',
    '--name=Alster Kaffee',
    '--manager-name=Jana Holt',
    `--manager-email=${email}`,
  ]);
}

function matchFailure(messagePart: string) {
  return { code: 1, stderr: expect.stringContaining(messagePart) };
}

describe('admin create-company', () => {
  const email = `${randomUUID()}@example.com`;
  let companyId: string;
  let resetCode: string;

  beforeAll(async () => {
    const output = await createCompany(email);
    companyId = /Company id: (\w+)/.exec(output)?.[1] ?? '';
    resetCode = /oobCode=([\w-]+)/.exec(output)?.[1] ?? '';
  });

  it('stores the company with an active subscription', async () => {
    expect(await readDocument('companies', companyId)).toMatchObject({
      name: 'Alster Kaffee',
      currency: 'EUR',
      subscriptionActive: true,
    });
  });

  it('adds the default activity types', async () => {
    const activityTypes = await listDocuments<ActivityType>('activityTypes', companyId);

    expect(activityTypes.map(({ label }) => label).sort()).toEqual(
      [...DEFAULT_ACTIVITY_LABELS].sort(),
    );
  });

  it('prints a link with which the manager sets a password', async () => {
    const { auth } = createClient();

    await confirmPasswordReset(auth, resetCode, TEST_PASSWORD);

    const { user } = await signInWithEmailAndPassword(auth, email, TEST_PASSWORD);
    expect((await user.getIdTokenResult()).claims).toMatchObject({ companyId, role: 'manager' });
  });

  it('shows the company in list-companies', async () => {
    expect(await runAdmin(['list-companies'])).toContain(`${companyId}  active    Alster Kaffee`);
  });

  it('refuses an address that has an account', async () => {
    await expect(createCompany(email)).rejects.toMatchObject(
      matchFailure('already has an account'),
    );
  });

  it('names a missing option', async () => {
    await expect(runAdmin(['create-company'])).rejects.toMatchObject(
      matchFailure('--manager-email is required'),
    );
  });
});

describe('admin subscription commands', () => {
  it.each([
    ['activate-subscription', true],
    ['deactivate-subscription', false],
  ])('%s stores the state and audits it', async (command, subscriptionActive) => {
    const { id } = await createTestCompany({ subscriptionActive: !subscriptionActive });

    await runAdmin([command, '--company', id]);

    expect(await readDocument('companies', id)).toMatchObject({ subscriptionActive });
    expect(await listDocuments('auditEntries', id)).toMatchObject([
      { action: 'subscriptionChanged', details: { subscriptionActive } },
    ]);
  });

  it('refuses an unknown company', async () => {
    await expect(runAdmin(['activate-subscription', '--company', 'unknown'])).rejects.toMatchObject(
      matchFailure('No company has the id unknown'),
    );
  });
});

describe('admin target', () => {
  it('has no default', async () => {
    const environment = { FIRESTORE_EMULATOR_HOST: '', FIREBASE_AUTH_EMULATOR_HOST: '' };

    await expect(runAdmin(['list-companies'], environment)).rejects.toMatchObject(
      matchFailure('Choose the target'),
    );
  });

  it('is refused when only one emulator variable is set', async () => {
    await expect(
      runAdmin(['list-companies'], { FIREBASE_AUTH_EMULATOR_HOST: '' }),
    ).rejects.toMatchObject(matchFailure('Set both'));
  });
});

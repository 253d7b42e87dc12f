import { randomUUID } from 'node:crypto';
import { deleteApp } from 'firebase/app';
import { inMemoryPersistence, signInWithEmailAndPassword } from 'firebase/auth';
import { createEmulatorSettings } from '../../dev/emulatorSettings';
import { EMULATOR_HOST } from '../../dev/emulatorSuites';
import { initializeFirebase } from '../../src/core/firebase/initializeFirebase';
import type { FirebaseServices } from '../../src/core/services/appServices';
import type { User } from '../../src/domain/company/user';
import { registerCleanup } from './cleanup';
import { TEST_SUITE } from './testSuite';

export const TEST_PASSWORD = 'test-password';
export const AUTH_EMULATOR_URL = `http://${EMULATOR_HOST}:${TEST_SUITE.ports.auth}`;

async function postToAuthEmulator(method: string, body: object): Promise<void> {
  const url = `${AUTH_EMULATOR_URL}/identitytoolkit.googleapis.com/v1/projects/${TEST_SUITE.projectId}/${method}`;
  const response = await fetch(url, {
    method: 'POST',
    headers: { Authorization: 'Bearer owner', 'Content-Type': 'application/json' },
    body: JSON.stringify(body),
  });
  const responseText = await response.text();
  if (!response.ok) {
    throw new Error(`${method} returned status ${response.status}: ${responseText}`);
  }
}

export async function createAccount({ id, email, companyId, role }: User): Promise<void> {
  await postToAuthEmulator('accounts', { localId: id, email, password: TEST_PASSWORD });
  await postToAuthEmulator('accounts:update', {
    localId: id,
    customAttributes: JSON.stringify({ companyId, role }),
  });
}

/** Returns a client of the test emulators with no signed-in user. */
export function createClient(): FirebaseServices {
  const settings = createEmulatorSettings(TEST_SUITE);
  const client = initializeFirebase(settings, inMemoryPersistence, randomUUID());
  registerCleanup(() => deleteApp(client.auth.app));
  return client;
}

export async function createSignedInClient(user: User): Promise<FirebaseServices> {
  const client = createClient();
  await signInWithEmailAndPassword(client.auth, user.email, TEST_PASSWORD);
  return client;
}

/** Returns the addresses to which the Auth emulator would have sent a password e-mail. */
export async function listPasswordEmailRecipients(): Promise<string[]> {
  const response = await fetch(
    `${AUTH_EMULATOR_URL}/emulator/v1/projects/${TEST_SUITE.projectId}/oobCodes`,
  );
  const { oobCodes } = (await response.json()) as { oobCodes: { email: string }[] };
  return oobCodes.map(code => code.email);
}

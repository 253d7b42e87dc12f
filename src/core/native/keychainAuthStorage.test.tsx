// Runs under the React Native preset, which selects the Auth SDK's React Native build.
import { deleteApp, getApps } from 'firebase/app';
import { getReactNativePersistence, signInWithEmailAndPassword, signOut } from 'firebase/auth';
import { createEmulatorSettings } from '../../../dev/emulatorSettings';
import { createFakeKeyValueStorage } from '../../../dev/fakes/fakeKeyValueStorage';
import { buildUser } from '../../../tests/support/builders';
import { createAccount, TEST_PASSWORD } from '../../../tests/support/emulatorAccounts';
import { initializeFirebase } from '../firebase/initializeFirebase';
import { createKeychainAuthStorage } from './keychainAuthStorage';
import { TEST_SUITE } from '../../../tests/support/testSuite';

let mockCredentials: { username: string; password: string } | false;
let mockWriteCount: number;

jest.mock('react-native-keychain', () => ({
  ACCESSIBLE: {},
  STORAGE_TYPE: {},
  getGenericPassword: async () => mockCredentials,
  async setGenericPassword(username: string, password: string) {
    mockCredentials = { username, password };
    mockWriteCount += 1;
    return { service: 'test' };
  },
  async resetGenericPassword() {
    mockCredentials = false;
  },
}));

const user = buildUser();
const storage = createFakeKeyValueStorage();

async function terminateApp(): Promise<void> {
  await Promise.all(getApps().map(deleteApp));
}

async function launchApp() {
  await terminateApp();
  const persistence = getReactNativePersistence(createKeychainAuthStorage(storage));
  const { auth } = initializeFirebase(createEmulatorSettings(TEST_SUITE), persistence);
  await auth.authStateReady();
  return auth;
}

async function signIn() {
  const auth = await launchApp();
  const credential = await signInWithEmailAndPassword(auth, user.email, TEST_PASSWORD);
  return { auth, refreshToken: credential.user.refreshToken };
}

beforeAll(() => createAccount(user));

beforeEach(() => {
  mockCredentials = false;
  mockWriteCount = 0;
  storage.entries.clear();
});

afterAll(terminateApp);

it('stores the refresh token in the keychain', async () => {
  const { refreshToken } = await signIn();

  expect(mockCredentials).toEqual({ username: user.id, password: refreshToken });
});

it('never writes the refresh token to AsyncStorage', async () => {
  const setItem = jest.spyOn(storage, 'setItem');

  const { refreshToken } = await signIn();
  await launchApp();

  const writtenText = setItem.mock.calls.join();
  expect(writtenText).toContain(user.email);
  expect(writtenText).not.toContain(refreshToken);
});

it('restores a session that can refresh its ID token', async () => {
  await signIn();

  const { currentUser } = await launchApp();

  expect(await currentUser?.getIdTokenResult(true)).toMatchObject({ claims: { sub: user.id } });
});

it('does not rewrite an unchanged token at launch', async () => {
  await signIn();

  await launchApp();

  expect(mockWriteCount).toBe(1);
});

it('empties both stores on sign-out', async () => {
  const { auth } = await signIn();

  await signOut(auth);

  expect(mockCredentials).toBe(false);
  expect(storage.entries.size).toBe(0);
});

it('discards a token that outlived a reinstallation', async () => {
  await signIn();
  storage.entries.clear();

  await launchApp();

  expect(mockCredentials).toBe(false);
});

it('starts signed out when the keychain is empty', async () => {
  await signIn();
  mockCredentials = false;

  expect((await launchApp()).currentUser).toBeNull();
});

it('starts signed out when the keychain holds another user’s token', async () => {
  const { refreshToken } = await signIn();
  mockCredentials = { username: 'another-user', password: refreshToken };

  expect((await launchApp()).currentUser).toBeNull();
});

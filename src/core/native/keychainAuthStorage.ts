import type { ReactNativeAsyncStorage } from 'firebase/auth';
import {
  ACCESSIBLE,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
  STORAGE_TYPE,
} from 'react-native-keychain';

const USER_KEY_PREFIX = 'firebase:authUser:';
const KEYCHAIN_ITEM = { service: 'com.brewslip.app.refreshToken' };

/** The fields of the Auth SDK's stored user that this module reads. */
interface StoredUser {
  uid: string;
  stsTokenManager: { refreshToken: string };
}

function serializeUser(user: StoredUser, refreshToken: string): string {
  return JSON.stringify({ ...user, stsTokenManager: { ...user.stsTokenManager, refreshToken } });
}

async function readRefreshToken(uid: string): Promise<string | null> {
  const credentials = await getGenericPassword(KEYCHAIN_ITEM);
  return credentials && credentials.username === uid ? credentials.password : null;
}

async function writeRefreshToken(uid: string, refreshToken: string): Promise<void> {
  const result = await setGenericPassword(uid, refreshToken, {
    ...KEYCHAIN_ITEM,
    accessible: ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
    // The other Android storage types require biometric authentication on every read.
    storage: STORAGE_TYPE.AES_GCM_NO_AUTH,
  });
  if (!result) {
    throw new Error(`The keychain did not store the refresh token of uid "${uid}"`);
  }
}

/**
 * Returns storage for `getReactNativePersistence` that keeps the user's refresh token in the
 * keychain and everything else in `storage`.
 */
export function createKeychainAuthStorage(
  storage: ReactNativeAsyncStorage,
): ReactNativeAsyncStorage {
  // iOS replaces an item by deleting it first, so an unchanged token is not written again.
  let keychainToken: string | null = null;

  return {
    async getItem(key) {
      const value = await storage.getItem(key);
      if (value === null || !key.startsWith(USER_KEY_PREFIX)) {
        return value;
      }
      const user: StoredUser = JSON.parse(value);
      keychainToken = await readRefreshToken(user.uid);
      return keychainToken === null ? null : serializeUser(user, keychainToken);
    },

    async setItem(key, value) {
      if (!key.startsWith(USER_KEY_PREFIX)) {
        return storage.setItem(key, value);
      }
      const user: StoredUser = JSON.parse(value);
      const { refreshToken } = user.stsTokenManager;
      if (refreshToken !== keychainToken) {
        await writeRefreshToken(user.uid, refreshToken);
        keychainToken = refreshToken;
      }
      return storage.setItem(key, serializeUser(user, ''));
    },

    async removeItem(key) {
      await storage.removeItem(key);
      if (key.startsWith(USER_KEY_PREFIX)) {
        keychainToken = null;
        await resetGenericPassword(KEYCHAIN_ITEM);
      }
    },
  };
}

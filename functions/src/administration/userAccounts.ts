import { randomBytes } from 'node:crypto';
import type { WriteBatch } from 'firebase-admin/firestore';
import type { User } from '../../../src/domain/company/user';
import { getAdminAuth, getDatabase } from '../common/database';

type NewUser = Omit<User, 'id' | 'active'>;

export function writeUserClaims({ id, companyId, role }: User): Promise<void> {
  return getAdminAuth().setCustomUserClaims(id, { companyId, role });
}

export function isEmailTakenError(error: unknown): boolean {
  return error instanceof Error && 'code' in error && error.code === 'auth/email-already-exists';
}

/**
 * Creates the Auth account, its claims and its user document, which commits together with the
 * writes of `addWrites`. Rejects when the address has an account, because anyone can register one.
 */
export async function createUserAccount(
  newUser: NewUser,
  addWrites: (batch: WriteBatch, user: User) => void,
): Promise<User> {
  const auth = getAdminAuth();
  // Nobody learns this password: the user sets their own through a reset link.
  const password = randomBytes(32).toString('base64');
  const { uid } = await auth.createUser({ email: newUser.email, password });
  const user: User = { ...newUser, id: uid, active: true };
  try {
    await writeUserClaims(user);
    const batch = getDatabase().batch();
    batch.create(getDatabase().collection('users').doc(uid), user);
    addWrites(batch, user);
    await batch.commit();
    return user;
  } catch (error) {
    // An account without a user document would block every later invitation of its address.
    await auth.deleteUser(uid);
    throw error;
  }
}

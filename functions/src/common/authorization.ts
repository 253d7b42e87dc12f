import type { DecodedIdToken } from 'firebase-admin/auth';
import { HttpsError } from 'firebase-functions/https';
import { companySchema, type Company } from '../../../src/domain/company/company';
import { userSchema, type User } from '../../../src/domain/company/user';
import { decodeSnapshot, getDatabase } from './database';

export interface Caller {
  user: User;
  company: Company;
}

export type AccessLevel = 'member' | 'manager';

/** Loads the caller's user and company, active or not. */
export async function loadCaller(token: DecodedIdToken | undefined): Promise<Caller> {
  if (!token) {
    throw new HttpsError('unauthenticated', 'The request has no valid ID token');
  }
  const { uid, companyId } = token;
  if (typeof companyId !== 'string') {
    throw new HttpsError('permission-denied', `uid ${uid} has no companyId claim`);
  }
  const database = getDatabase();
  const [userSnapshot, companySnapshot] = await database.getAll(
    database.collection('users').doc(uid),
    database.collection('companies').doc(companyId),
  );
  if (userSnapshot.get('companyId') !== companyId || !companySnapshot.exists) {
    throw new HttpsError(
      'permission-denied',
      `uid ${uid} is not a member of companyId ${companyId}`,
    );
  }
  return {
    user: userSchema.parse(decodeSnapshot(userSnapshot)),
    company: companySchema.parse(decodeSnapshot(companySnapshot)),
  };
}

/** Applies the checks of the Firestore rules. ID tokens outlive a change, so documents decide. */
export async function authorizeCaller(
  token: DecodedIdToken | undefined,
  accessLevel: AccessLevel,
): Promise<Caller> {
  const { user, company } = await loadCaller(token);
  if (!user.active) {
    throw new HttpsError('permission-denied', `uid ${user.id} is deactivated`);
  }
  if (!company.subscriptionActive) {
    throw new HttpsError('permission-denied', `companyId ${company.id} has no active subscription`);
  }
  if (accessLevel === 'manager' && user.role !== 'manager') {
    throw new HttpsError('permission-denied', `uid ${user.id} has role ${user.role}, not manager`);
  }
  return { user, company };
}

import { doc } from 'firebase/firestore';
import { z } from 'zod';
import { callFunction } from '../../../core/firebase/callFunction';
import { readServerDocument, SERVER_TIMEOUT_MS } from '../../../core/firebase/serverDocuments';
import type { AppServices, KeyValueStorage } from '../../../core/services/appServices';
import {
  enqueueWrite,
  parseStoredValue,
  type RecordOwner,
} from '../../../core/storage/recordStore';
import { companySchema } from '../../../domain/company/company';
import { userSchema } from '../../../domain/company/user';
import { subscriptionStateSchema } from '../../../domain/requests/subscriptionState';

const PROFILE_KEY = 'profile';

const profileSchema = z.object({
  schemaVersion: z.literal(1),
  user: userSchema,
  company: companySchema,
  checkedAt: z.number(),
  latestSeenAt: z.number(),
  /** Server time of the last subscription check. */
  serverCheckedAt: z.number(),
});

/** What the app must know to start without a connection. */
export type Profile = z.infer<typeof profileSchema>;

export function getRecordOwner({ user }: Profile): RecordOwner {
  return { companyId: user.companyId, userId: user.id };
}

export async function loadCachedProfile(storage: KeyValueStorage): Promise<Profile | null> {
  return parseStoredValue(await storage.getItem(PROFILE_KEY), profileSchema);
}

export function saveCachedProfile(
  storage: KeyValueStorage,
  profile: Profile | null,
): Promise<void> {
  return enqueueWrite(storage, () =>
    profile
      ? storage.setItem(PROFILE_KEY, JSON.stringify(profile))
      : storage.removeItem(PROFILE_KEY),
  );
}

/** Returns null when the account belongs to no company. */
export async function fetchProfile(
  { firebase, clock }: AppServices,
  userId: string,
): Promise<Profile | null> {
  const userDocument = await readServerDocument(doc(firebase.firestore, 'users', userId));
  if (userDocument === null) {
    return null;
  }
  const user = userSchema.parse(userDocument);
  const [companyDocument, subscriptionState] = await Promise.all([
    readServerDocument(doc(firebase.firestore, 'companies', user.companyId)),
    callFunction(firebase.functions, 'getSubscriptionState', {}, SERVER_TIMEOUT_MS),
  ]);
  const now = clock.getTime();
  return {
    schemaVersion: 1,
    user,
    company: companySchema.parse(companyDocument),
    checkedAt: now,
    latestSeenAt: now,
    serverCheckedAt: subscriptionStateSchema.parse(subscriptionState).checkedAt,
  };
}

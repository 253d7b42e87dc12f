import { randomUUID } from 'node:crypto';
import { deleteApp, initializeApp } from 'firebase/app';
import {
  connectFirestoreEmulator,
  doc,
  getFirestore,
  serverTimestamp,
  setDoc,
  setLogLevel,
  type Firestore,
} from 'firebase/firestore';
import { EMULATOR_HOST } from '../../dev/emulatorSuites';
import { getErrorCode } from '../../src/core/errors/userMessage';
import { toDocumentData } from '../../src/core/firebase/documentData';
import type { Company } from '../../src/domain/company/company';
import type { User } from '../../src/domain/company/user';
import {
  buildActivityType,
  buildArticle,
  buildCompany,
  buildCustomer,
  buildMachine,
  buildUser,
} from '../support/builders';
import type { EntityType } from '../../src/domain/masterData/entityTypes';
import { registerCleanup } from '../support/cleanup';
import { writeDocument } from '../support/emulatorDatabase';
import { TEST_SUITE } from '../support/testSuite';

// The SDK logs every refused write, and refusals are what these tests provoke.
setLogLevel('silent');

/** A caller, and the company whose documents the caller addresses. */
export interface Actor {
  firestore: Firestore;
  userId: string;
  companyId: string;
}

/** Returns a client with the claims of `user`, or with no login. */
export function connectFirestore(user: User | null): Firestore {
  const app = initializeApp({ projectId: TEST_SUITE.projectId }, randomUUID());
  registerCleanup(() => deleteApp(app));
  const firestore = getFirestore(app);
  connectFirestoreEmulator(firestore, EMULATOR_HOST, TEST_SUITE.ports.firestore, {
    mockUserToken: user ? { sub: user.id, companyId: user.companyId, role: user.role } : undefined,
  });
  return firestore;
}

/** Stores a new company with one user. */
export async function createActor(
  userFields: Partial<User> = {},
  companyFields: Partial<Company> = {},
): Promise<Actor> {
  const { id: companyId } = await writeDocument('companies', buildCompany(companyFields));
  const user = await writeDocument('users', buildUser({ companyId, ...userFields }));
  return { firestore: connectFirestore(user), userId: user.id, companyId };
}

export async function getOutcome(operation: Promise<unknown>): Promise<'allowed' | 'denied'> {
  try {
    await operation;
    return 'allowed';
  } catch (error) {
    if (getErrorCode(error) !== 'permission-denied') {
      throw error;
    }
    return 'denied';
  }
}

export function buildRecord(entityType: EntityType, { companyId, userId }: Actor) {
  const fields = { companyId, createdBy: userId };
  const builders = {
    customers: () => buildCustomer(fields),
    machines: () => buildMachine({ ...fields, qrCode: randomUUID() }),
    articles: () => buildArticle(fields),
    activityTypes: () => buildActivityType(fields),
  };
  return builders[entityType]();
}

/** Writes master data as the app does. A merge into a missing document is a create. */
export function writeRecord(
  actor: Actor,
  entityType: EntityType,
  id: string,
  fields: object,
): Promise<void> {
  const data = { serverUpdatedAt: serverTimestamp(), ...toDocumentData(fields) };
  return setDoc(doc(actor.firestore, entityType, id), data, { merge: true });
}

export function createRecord(
  actor: Actor,
  entityType: EntityType,
  overrides: object = {},
): Promise<void> {
  const record = {
    ...buildRecord(entityType, actor),
    serverUpdatedAt: serverTimestamp(),
    ...overrides,
  };
  return writeRecord(actor, entityType, record.id, record);
}

/** Stores a record that `actor` created, then edits it as `actor`. */
export async function editRecord(
  actor: Actor,
  entityType: EntityType,
  changes: object,
): Promise<void> {
  const { id, updatedAt } = await writeDocument(entityType, buildRecord(entityType, actor));
  await writeRecord(actor, entityType, id, { updatedAt: updatedAt + 1, ...changes });
}

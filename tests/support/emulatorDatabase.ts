import { deleteApp, initializeApp } from 'firebase/app';
import {
  collection,
  connectFirestoreEmulator,
  doc,
  getDocFromServer,
  getDocsFromServer,
  query,
  setDoc,
  updateDoc,
  where,
} from 'firebase/firestore';
import { EMULATOR_HOST, TEST_SUITE } from '../../dev/emulatorSuites';
import { decodeSnapshot, toDocumentData } from '../../src/core/firebase/documentData';
import { createFirestore } from '../../src/core/firebase/initializeFirebase';

const app = initializeApp({ projectId: TEST_SUITE.projectId }, 'owner');

/** The emulator's "owner" token bypasses the security rules. */
export const ownerFirestore = createFirestore(app);
connectFirestoreEmulator(ownerFirestore, EMULATOR_HOST, TEST_SUITE.ports.firestore, {
  mockUserToken: 'owner',
});

afterAll(() => deleteApp(app));

export async function writeDocument<Fields extends { id: string }>(
  collectionName: string,
  record: Fields,
): Promise<Fields> {
  await setDoc(doc(ownerFirestore, collectionName, record.id), toDocumentData(record));
  return record;
}

export function updateDocument(collectionName: string, id: string, fields: object): Promise<void> {
  return updateDoc(doc(ownerFirestore, collectionName, id), toDocumentData(fields));
}

export async function readDocument<Fields>(
  collectionName: string,
  id: string,
): Promise<Fields | null> {
  const snapshot = await getDocFromServer(doc(ownerFirestore, collectionName, id));
  return snapshot.exists() ? (decodeSnapshot(snapshot) as Fields) : null;
}

export async function listDocuments<Fields>(
  collectionName: string,
  companyId: string,
): Promise<Fields[]> {
  const snapshot = await getDocsFromServer(
    query(collection(ownerFirestore, collectionName), where('companyId', '==', companyId)),
  );
  return snapshot.docs.map(decodeSnapshot) as Fields[];
}

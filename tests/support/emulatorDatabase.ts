import { initializeApp } from 'firebase/app';
import {
  collection,
  connectFirestoreEmulator,
  deleteDoc,
  doc,
  getDoc,
  getDocs,
  getFirestore,
  query,
  setDoc,
  Timestamp,
  updateDoc,
  where,
  type DocumentSnapshot,
} from 'firebase/firestore/lite';
import { EMULATOR_HOST, TEST_SUITE } from '../../dev/emulatorSuites';
import { decodeTimestamps, encodeTimestamps } from '../../src/domain/common/timestampFields';

// The Lite SDK makes one request per call, so no cache or stream lies between a test and the data.
// The emulator's "owner" token bypasses the security rules.
const firestore = getFirestore(initializeApp({ projectId: TEST_SUITE.projectId }, 'owner'));
connectFirestoreEmulator(firestore, EMULATOR_HOST, TEST_SUITE.ports.firestore, {
  mockUserToken: 'owner',
});

function decodeDocument<Fields>(snapshot: DocumentSnapshot): Fields {
  return { ...decodeTimestamps(snapshot.data() ?? {}), id: snapshot.id } as Fields;
}

export async function writeDocument<Fields extends { id: string }>(
  collectionName: string,
  record: Fields,
): Promise<Fields> {
  await setDoc(
    doc(firestore, collectionName, record.id),
    encodeTimestamps(record, Timestamp.fromMillis),
  );
  return record;
}

export function updateDocument(collectionName: string, id: string, fields: object): Promise<void> {
  return updateDoc(
    doc(firestore, collectionName, id),
    encodeTimestamps(fields, Timestamp.fromMillis),
  );
}

export function deleteDocument(collectionName: string, id: string): Promise<void> {
  return deleteDoc(doc(firestore, collectionName, id));
}

export async function readDocument<Fields>(
  collectionName: string,
  id: string,
): Promise<Fields | null> {
  const snapshot = await getDoc(doc(firestore, collectionName, id));
  return snapshot.exists() ? decodeDocument<Fields>(snapshot) : null;
}

export async function listDocuments<Fields>(
  collectionName: string,
  companyId: string,
): Promise<Fields[]> {
  const snapshot = await getDocs(
    query(collection(firestore, collectionName), where('companyId', '==', companyId)),
  );
  return snapshot.docs.map(decodeDocument<Fields>);
}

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
import { EMULATOR_HOST } from '../../dev/emulatorSuites';
import { decodeTimestamps, encodeTimestamps } from '../../src/domain/common/timestampFields';
import { TEST_SUITE } from './testSuite';

// The Lite SDK makes one request per call, so no cache or stream lies between a test and the data.
// The emulator's "owner" token bypasses the security rules.
const firestore = getFirestore(initializeApp({ projectId: TEST_SUITE.projectId }, 'owner'));
connectFirestoreEmulator(firestore, EMULATOR_HOST, TEST_SUITE.ports.firestore, {
  mockUserToken: 'owner',
});

function decodeDocument<Fields>(snapshot: DocumentSnapshot): Fields {
  return { ...decodeTimestamps(snapshot.data() ?? {}), id: snapshot.id } as Fields;
}

const MAX_WRITE_ATTEMPTS = 5;

/** The emulator reports a stored commit as failed when any client closes a listener meanwhile. */
async function retryWrite(write: () => Promise<void>, attemptCount = 1): Promise<void> {
  try {
    await write();
  } catch (error) {
    if (attemptCount === MAX_WRITE_ATTEMPTS) {
      throw error;
    }
    await retryWrite(write, attemptCount + 1);
  }
}

export async function writeDocument<Fields extends { id: string }>(
  collectionName: string,
  record: Fields,
): Promise<Fields> {
  await retryWrite(() =>
    setDoc(
      doc(firestore, collectionName, record.id),
      encodeTimestamps(record, Timestamp.fromMillis),
    ),
  );
  return record;
}

export function updateDocument(collectionName: string, id: string, fields: object): Promise<void> {
  return retryWrite(() =>
    updateDoc(doc(firestore, collectionName, id), encodeTimestamps(fields, Timestamp.fromMillis)),
  );
}

export function deleteDocument(collectionName: string, id: string): Promise<void> {
  return retryWrite(() => deleteDoc(doc(firestore, collectionName, id)));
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

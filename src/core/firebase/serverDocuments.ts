import {
  getDocFromServer,
  getDocsFromServer,
  type DocumentReference,
  type Query,
  type QueryDocumentSnapshot,
} from 'firebase/firestore';
import { assertOnline } from '../errors/assertOnline';
import { awaitWithTimeout } from '../errors/timeout';
import { isPermissionError } from '../errors/userMessage';
import type { NetworkStatus } from '../services/appServices';
import { decodeSnapshot } from './documentData';

/** Firestore keeps a request pending for as long as it has no connection. */
export const SERVER_TIMEOUT_MS = 15_000;

/** Returns the decoded document as the server has it, or null when it does not exist. */
export async function readServerDocument(reference: DocumentReference): Promise<unknown> {
  const snapshot = await awaitWithTimeout(getDocFromServer(reference), SERVER_TIMEOUT_MS);
  // A queued write makes a document "exist" although the server has not stored it.
  if (snapshot.metadata.hasPendingWrites) {
    throw new Error(`Document ${reference.path} has pending writes`);
  }
  return snapshot.exists() ? decodeSnapshot(snapshot) : null;
}

export async function readServerQuery(
  networkStatus: NetworkStatus,
  query: Query,
): Promise<QueryDocumentSnapshot[]> {
  assertOnline(networkStatus);
  return (await awaitWithTimeout(getDocsFromServer(query), SERVER_TIMEOUT_MS)).docs;
}

/**
 * Awaits `creation` and returns the stored document. A repeated create is an update under the
 * rules, so permission-denied counts as success when the document exists.
 */
export async function confirmCreation(
  reference: DocumentReference,
  creation: Promise<void>,
): Promise<unknown> {
  try {
    await awaitWithTimeout(creation, SERVER_TIMEOUT_MS);
  } catch (error) {
    const storedDocument = isPermissionError(error) ? await readServerDocument(reference) : null;
    if (storedDocument === null) {
      throw error;
    }
    return storedDocument;
  }
  return readServerDocument(reference);
}

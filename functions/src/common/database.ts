import { getApps, initializeApp, type App } from 'firebase-admin/app';
import { getAuth, type Auth } from 'firebase-admin/auth';
import {
  getFirestore,
  Timestamp,
  type DocumentData,
  type DocumentReference,
  type DocumentSnapshot,
  type Firestore,
  type SetOptions,
} from 'firebase-admin/firestore';
import { decodeTimestamps, encodeTimestamps } from '../../../src/domain/common/timestampFields';

/** A transaction or a write batch. */
export interface DocumentWriter {
  create(reference: DocumentReference, data: DocumentData): unknown;
  set(reference: DocumentReference, data: DocumentData, options: SetOptions): unknown;
}

// Initialised on first use, because the CLI loads this module to discover the functions.
function getAdminApp(): App {
  return getApps()[0] ?? initializeApp();
}

export function getDatabase(): Firestore {
  return getFirestore(getAdminApp());
}

export function getAdminAuth(): Auth {
  return getAuth(getAdminApp());
}

export function toDocumentData(record: object): DocumentData {
  return encodeTimestamps(record, Timestamp.fromMillis);
}

/** Returns the document's fields and id, with timestamps as epoch milliseconds. */
export function decodeSnapshot(snapshot: DocumentSnapshot): unknown {
  return { ...decodeTimestamps(snapshot.data() ?? {}), id: snapshot.id };
}

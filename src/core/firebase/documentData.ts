import { Timestamp, type DocumentData, type DocumentSnapshot } from 'firebase/firestore';
import { decodeTimestamps, encodeTimestamps } from '../../domain/common/timestampFields';

export function toDocumentData(record: object): DocumentData {
  return encodeTimestamps(record, Timestamp.fromMillis);
}

/** Returns the document's fields and id, with timestamps as epoch milliseconds. */
export function decodeSnapshot(snapshot: DocumentSnapshot): unknown {
  return { ...decodeTimestamps(snapshot.data() ?? {}), id: snapshot.id };
}

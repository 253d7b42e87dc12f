import {
  onSnapshot,
  type DocumentReference,
  type Query,
  type QueryDocumentSnapshot,
} from 'firebase/firestore';
import { decodeSnapshot } from '../firebase/documentData';
import type { Subscribe } from './liveQuery';

// Without a connection Firestore delivers an empty snapshot from its cache. These subscriptions
// wait for the server, so that "offline" never looks like "no data".
const LISTEN_OPTIONS = { includeMetadataChanges: true };

/** Delivers the decoded documents in query order. Only changed documents are decoded again. */
export function subscribeToQuery<Item>(
  firestoreQuery: Query,
  decodeDocument = decodeSnapshot as (snapshot: QueryDocumentSnapshot) => Item,
): Subscribe<Item[]> {
  return (onData, onError) => {
    const itemsById = new Map<string, Item>();
    let hasPendingChanges = true;
    return onSnapshot(
      firestoreQuery,
      LISTEN_OPTIONS,
      snapshot => {
        try {
          for (const { doc } of snapshot.docChanges()) {
            itemsById.set(doc.id, decodeDocument(doc));
            hasPendingChanges = true;
          }
        } catch (error) {
          return onError(error);
        }
        if (hasPendingChanges && !snapshot.metadata.fromCache) {
          hasPendingChanges = false;
          onData(snapshot.docs.map(({ id }) => itemsById.get(id) as Item));
        }
      },
      onError,
    );
  };
}

/** Delivers null while the document does not exist. */
export function subscribeToDocument<Item>(reference: DocumentReference): Subscribe<Item | null> {
  return (onData, onError) =>
    onSnapshot(
      reference,
      LISTEN_OPTIONS,
      snapshot => {
        if (!snapshot.metadata.fromCache) {
          onData(snapshot.exists() ? (decodeSnapshot(snapshot) as Item) : null);
        }
      },
      onError,
    );
}

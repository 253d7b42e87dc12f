import { disableNetwork, enableNetwork, type Firestore } from 'firebase/firestore';
import { logFailure } from '../errors/logFailure';
import type { AppServices } from '../services/appServices';

/** Resets Firestore's backoff, which lasts up to 90 s. */
export function restartFirestoreNetwork(firestore: Firestore): void {
  // Both calls enter the SDK's queue together, so no new request sees the disabled state.
  Promise.all([disableNetwork(firestore), enableNetwork(firestore)]).catch(
    logFailure('restartFirestoreNetwork'),
  );
}

export function restartFirestoreOnReconnection({
  firebase,
  networkStatus,
}: AppServices): () => void {
  return networkStatus.subscribe(() => {
    if (networkStatus.isOnline()) {
      restartFirestoreNetwork(firebase.firestore);
    }
  });
}

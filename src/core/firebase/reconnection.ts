import { disableNetwork, enableNetwork } from 'firebase/firestore';
import { logFailure } from '../errors/logFailure';
import type { AppServices } from '../services/appServices';

/** Resets Firestore's backoff, which lasts up to 90 s, whenever the device reconnects. */
export function restartFirestoreOnReconnection({
  firebase,
  networkStatus,
}: AppServices): () => void {
  return networkStatus.subscribe(() => {
    if (networkStatus.isOnline()) {
      // Both calls enter the SDK's queue together, so no request sees the disabled state.
      Promise.all([disableNetwork(firebase.firestore), enableNetwork(firebase.firestore)]).catch(
        logFailure('restartFirestoreOnReconnection'),
      );
    }
  });
}

import { doc } from 'firebase/firestore';
import { useEffect, useSyncExternalStore } from 'react';
import { logFailure } from '../../../core/errors/logFailure';
import { restartFirestoreOnReconnection } from '../../../core/firebase/reconnection';
import { subscribeToDocument } from '../../../core/query/firestoreSubscriptions';
import { subscribeToForeground } from '../../../core/services/foreground';
import { useServices } from '../../../core/services/servicesContext';
import { companySchema } from '../../../domain/company/company';
import { userSchema } from '../../../domain/company/user';
import { HOUR_MS } from '../../../domain/time/localTime';
import type { SessionController } from './sessionController';
import type { SessionState } from './sessionSlice';

/** Runs `controller` for the lifetime of the app and returns its state. */
export function useSessionLifecycle(controller: SessionController): SessionState {
  const services = useServices();
  const state = useSyncExternalStore(controller.store.subscribe, controller.store.getState);

  useEffect(() => {
    const checkSubscription = () => controller.checkSubscriptionInBackground();
    const intervalId = setInterval(checkSubscription, HOUR_MS);
    const stopFunctions = [
      restartFirestoreOnReconnection(services),
      controller.startSession(),
      services.networkStatus.subscribe(checkSubscription),
      subscribeToForeground(checkSubscription),
      () => clearInterval(intervalId),
    ];
    return () => stopFunctions.forEach(stop => stop());
  }, [controller, services]);

  const user = state.status === 'signedIn' ? state.profile.user : null;
  const userId = user?.id;
  const companyId = user?.companyId;

  // A deactivation, a new role or a lapsed subscription applies while the app is open.
  useEffect(() => {
    if (!userId || !companyId) {
      return;
    }
    const { firestore } = services.firebase;
    const stopFunctions = [
      subscribeToDocument(doc(firestore, 'users', userId))(
        fields =>
          fields
            ? controller.updateProfile({ user: userSchema.parse(fields) })
            : controller.signOut(),
        logFailure('users listener'),
      ),
      subscribeToDocument(doc(firestore, 'companies', companyId))(
        fields =>
          fields
            ? controller.updateProfile({ company: companySchema.parse(fields) })
            : controller.signOut(),
        logFailure('companies listener'),
      ),
    ];
    return () => stopFunctions.forEach(stop => stop());
  }, [controller, services, userId, companyId]);

  return state;
}

import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { Provider } from 'react-redux';
import { subscribeToForeground } from '../core/services/foreground';
import { useServices } from '../core/services/servicesContext';
import { MINUTE_MS } from '../domain/time/localTime';
import { restartUploads } from '../features/outbox/data/outboxSlice';
import { useProfile } from '../features/session/data/sessionContext';
import { OfflineBanner } from '../shared/components/states/OfflineBanner';
import { startBackgroundSync } from './backgroundSync';
import { LaunchView } from './LaunchView';
import { loadUserStore, type LoadedUserStore } from './loadUserStore';
import { OfficeNavigator } from './navigation/OfficeNavigator';
import { TechnicianNavigator } from './navigation/TechnicianNavigator';

function createQueryClient(): QueryClient {
  // Queries check the connection themselves and show "Retry", instead of pausing without a message.
  return new QueryClient({
    defaultOptions: { queries: { networkMode: 'always', retry: false, gcTime: MINUTE_MS } },
  });
}

function UserDataProviders({ store }: { store: LoadedUserStore }) {
  const { networkStatus, capture } = useServices();
  const { user, serverCheckedAt } = useProfile();
  const [queryClient] = useState(createQueryClient);
  const [pastServerTime] = useState(serverCheckedAt);
  const isManager = user.role === 'manager';

  useEffect(() => {
    const stopFunctions = [
      startBackgroundSync(store, networkStatus, pastServerTime),
      subscribeToForeground(() => store.dispatch(restartUploads())),
      networkStatus.subscribe(() =>
        queryClient.invalidateQueries({ predicate: query => query.state.status === 'error' }),
      ),
      () => queryClient.clear(),
    ];
    return () => stopFunctions.forEach(stop => stop());
  }, [store, networkStatus, pastServerTime, queryClient]);

  return (
    <Provider store={store}>
      <QueryClientProvider client={queryClient}>
        <OfflineBanner
          message={
            isManager || !capture
              ? 'Offline. What you see may be out of date.'
              : 'Offline. Reports are saved on this phone.'
          }
        />
        {isManager ? <OfficeNavigator /> : <TechnicianNavigator />}
      </QueryClientProvider>
    </Provider>
  );
}

export function SignedInApp() {
  const services = useServices();
  const { id: userId, companyId } = useProfile().user;
  const [store, setStore] = useState<LoadedUserStore>();
  const [storageError, setStorageError] = useState<unknown>();

  useEffect(() => {
    loadUserStore({ services, owner: { companyId, userId } }).then(setStore, setStorageError);
  }, [services, companyId, userId]);

  if (storageError) {
    // Continuing with an empty store would hide pending reports. The recovery screen retries.
    throw storageError;
  }
  return store ? <UserDataProviders store={store} /> : <LaunchView />;
}

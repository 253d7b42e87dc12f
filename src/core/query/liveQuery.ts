import { hashKey, useQuery, type QueryClient, type QueryKey } from '@tanstack/react-query';
import { awaitWithTimeout } from '../errors/timeout';
import { SERVER_TIMEOUT_MS } from '../firebase/serverDocuments';
import { assertOnline } from '../errors/assertOnline';
import { useServices } from '../services/servicesContext';

/** Starts a listener and returns the function that stops it. */
export type Subscribe<Data> = (
  onData: (data: Data) => void,
  onError: (error: unknown) => void,
) => () => void;

const listenersByClient = new WeakMap<QueryClient, Map<string, () => void>>();

/** Returns the client's stop functions by query hash. A listener stops when its query is evicted. */
function getListeners(client: QueryClient): Map<string, () => void> {
  const existingListeners = listenersByClient.get(client);
  if (existingListeners) {
    return existingListeners;
  }
  const listeners = new Map<string, () => void>();
  listenersByClient.set(client, listeners);
  client.getQueryCache().subscribe(({ type, query }) => {
    if (type === 'removed') {
      listeners.get(query.queryHash)?.();
      listeners.delete(query.queryHash);
    }
  });
  return listeners;
}

function startListener<Data>(
  client: QueryClient,
  queryKey: QueryKey,
  subscribe: Subscribe<Data>,
): Promise<Data> {
  const listeners = getListeners(client);
  const queryHash = hashKey(queryKey);
  listeners.get(queryHash)?.();
  return new Promise((resolve, reject) => {
    let hasData = false;
    const stopListener = subscribe(
      data => {
        hasData = true;
        client.setQueryData(queryKey, data);
        resolve(data);
      },
      // A failed listener stays closed. The reset starts a new one, which reports its own error.
      error => (hasData ? client.resetQueries({ queryKey, exact: true }) : reject(error)),
    );
    listeners.set(queryHash, stopListener);
  });
}

interface LiveQueryOptions<Data> {
  queryKey: QueryKey;
  subscribe: Subscribe<Data>;
  enabled?: boolean;
}

/** A query that a listener keeps current. All users of `queryKey` share one listener. */
export function useLiveQuery<Data>({ queryKey, subscribe, enabled }: LiveQueryOptions<Data>) {
  const { networkStatus } = useServices();
  return useQuery({
    queryKey,
    enabled,
    staleTime: Infinity,
    structuralSharing: false,
    async queryFn({ client }) {
      assertOnline(networkStatus);
      return awaitWithTimeout(startListener(client, queryKey, subscribe), SERVER_TIMEOUT_MS);
    },
  });
}

import { useInfiniteQuery, type QueryKey } from '@tanstack/react-query';
import {
  limit,
  query,
  startAfter,
  type Query,
  type QueryDocumentSnapshot,
} from 'firebase/firestore';
import { decodeSnapshot } from '../firebase/documentData';
import { readServerQuery } from '../firebase/serverDocuments';
import { useServices } from '../services/servicesContext';

/** Reads the ordered `firestoreQuery` one page at a time. The data is all loaded items. */
export function usePagedQuery<Item>(queryKey: QueryKey, firestoreQuery: Query, pageSize = 50) {
  const { networkStatus } = useServices();
  return useInfiniteQuery({
    queryKey,
    initialPageParam: null as QueryDocumentSnapshot | null,
    queryFn: ({ pageParam: lastDocument }) =>
      readServerQuery(
        networkStatus,
        query(firestoreQuery, ...(lastDocument ? [startAfter(lastDocument)] : []), limit(pageSize)),
      ),
    getNextPageParam: page => (page.length === pageSize ? page[pageSize - 1] : null),
    select: ({ pages }) => pages.flat().map(decodeSnapshot) as Item[],
  });
}

import { useMemo } from 'react';
import { subscribeToQuery } from '../../../core/query/firestoreSubscriptions';
import { useLiveQuery } from '../../../core/query/liveQuery';
import { sortByText } from '../../../domain/common/sorting';
import type { User } from '../../../domain/company/user';
import type { Option } from '../../../shared/components/overlays/OptionSheet';
import { useCompanyQueries } from '../../session/data/useCompanyQueries';

/** For managers only. `users` is undefined until the server has answered. */
export function useCompanyUsers() {
  const queries = useCompanyQueries();
  const { data, error, refetch } = useLiveQuery({
    queryKey: ['users'],
    subscribe: subscribeToQuery<User>(queries.queryUsers()),
  });
  const users = useMemo(() => data && sortByText(data, user => user.displayName), [data]);
  const userNamesById = useMemo(
    () => new Map<string | null, string>(data?.map(user => [user.id, user.displayName])),
    [data],
  );
  return { users, userNamesById, error, refetch };
}

/** The choices for a machine's responsible technician. */
export function useAssigneeOptions(): Option<string | null>[] {
  const { users = [] } = useCompanyUsers();
  const technicians = users.filter(user => user.active && user.role === 'technician');
  return [
    { value: null, label: 'Anyone' },
    ...technicians.map(user => ({ value: user.id, label: user.displayName })),
  ];
}

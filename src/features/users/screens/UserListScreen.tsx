import { useState } from 'react';
import { useStackNavigation } from '../../../core/navigation/routes';
import { formatCount } from '../../../domain/common/numberFormat';
import { ROLE_NAMES, type User } from '../../../domain/company/user';
import { Button } from '../../../shared/components/basic/Button';
import { SearchField } from '../../../shared/components/inputs/SearchField';
import { Page, PageToolbar } from '../../../shared/components/layout/Page';
import { DataTable } from '../../../shared/components/lists/DataTable';
import type { ListRowContentProps } from '../../../shared/components/lists/ListRow';
import type { TableColumn } from '../../../shared/components/lists/tableColumns';
import { useSortedTable } from '../../../shared/components/lists/useSortedTable';
import { NoMatchPanel } from '../../../shared/components/states/MessagePanel';
import { PageQueryFallback } from '../../../shared/components/states/QueryFallback';
import { useWindowSize } from '../../../shared/design/windowSize';
import { useSearchResults } from '../../../shared/hooks/useSearchResults';
import { ACTIVE_STATE_COLUMN, ActiveStatePill } from '../../masterData/components/ActiveStatePill';
import { useCompanyUsers } from '../data/useCompanyUsers';

const COLUMNS: TableColumn<User>[] = [
  { key: 'name', header: 'Name', isEmphasized: true, getValue: user => user.displayName },
  { key: 'email', header: 'E-mail', flex: 1.4, getValue: user => user.email },
  { key: 'role', header: 'Role', width: 96, getValue: user => ROLE_NAMES[user.role] },
  ACTIVE_STATE_COLUMN,
];

function getUserSearchText({ displayName, email }: User): string {
  return `${displayName} ${email}`;
}

function describeUser({ displayName, email, role, active }: User): ListRowContentProps {
  return {
    icon: role === 'manager' ? 'account-tie-outline' : 'account-wrench-outline',
    title: displayName,
    subtitle: `${ROLE_NAMES[role]} · ${email}`,
    trailing: !active && <ActiveStatePill active={false} />,
  };
}

export function UserListScreen() {
  const navigation = useStackNavigation();
  const { isWide } = useWindowSize();
  const [search, setSearch] = useState('');
  const { users, ...query } = useCompanyUsers();
  const table = useSortedTable(useSearchResults(users ?? [], getUserSearchText, search), COLUMNS);
  const inviteButton = (
    <Button
      isExpanded={!isWide}
      icon="account-plus-outline"
      label="Invite user"
      onPress={() => navigation.navigate('UserForm')}
    />
  );

  return (
    <Page
      level="section"
      title="Users"
      subtitle={users ? formatCount(users.length, 'user') : ' '}
      actions={isWide && inviteButton}
      footer={!isWide && inviteButton}
    >
      <PageToolbar>
        <SearchField placeholder="Name or e-mail" value={search} onChangeText={setSearch} />
      </PageToolbar>
      {users ? (
        <DataTable
          table={table}
          describeItem={describeUser}
          onItemPress={user => navigation.navigate('UserForm', { userId: user.id })}
          emptyContent={<NoMatchPanel onClear={() => setSearch('')} />}
        />
      ) : (
        <PageQueryFallback query={query} />
      )}
    </Page>
  );
}

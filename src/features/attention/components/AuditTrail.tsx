import { useStackNavigation } from '../../../core/navigation/routes';
import { usePagedQuery } from '../../../core/query/pagedQuery';
import { useServices } from '../../../core/services/servicesContext';
import type { AuditEntry } from '../../../domain/audit/auditEntry';
import { describeAuditEntry } from '../../../domain/audit/auditText';
import { formatDateTime } from '../../../domain/time/timeFormat';
import { CardList } from '../../../shared/components/lists/CardList';
import { ListRow, type ListRowProps } from '../../../shared/components/lists/ListRow';
import { LoadMoreButton } from '../../../shared/components/lists/LoadMoreButton';
import { MessagePanel } from '../../../shared/components/states/MessagePanel';
import { PageQueryFallback } from '../../../shared/components/states/QueryFallback';
import { useCompanyQueries } from '../../session/data/useCompanyQueries';

export function AuditTrail() {
  const navigation = useStackNavigation();
  const { clock } = useServices();
  const query = usePagedQuery<AuditEntry>(
    ['auditEntries'],
    useCompanyQueries().queryAuditEntries(),
  );

  function describeTarget({ action, targetId }: AuditEntry): Partial<ListRowProps> {
    if (action.startsWith('report')) {
      return {
        icon: 'file-document-outline',
        onPress: () => navigation.navigate('ReportDetail', { reportId: targetId }),
      };
    }
    if (action === 'machineReassigned') {
      return {
        icon: 'swap-horizontal',
        onPress: () => navigation.navigate('Machine', { machineId: targetId }),
      };
    }
    if (action === 'statementCreated') {
      return {
        icon: 'receipt-text-outline',
        onPress: () => navigation.navigate('Statement', { statementId: targetId }),
      };
    }
    return { icon: action.startsWith('user') ? 'account-outline' : 'cog-outline' };
  }

  if (!query.data) {
    return <PageQueryFallback query={query} />;
  }
  return (
    <CardList
      items={query.data}
      getKey={entry => entry.id}
      renderItem={entry => (
        <ListRow
          isTitleMultiline
          title={describeAuditEntry(entry)}
          subtitle={formatDateTime(entry.at, clock.getUtcOffsetMinutes(entry.at))}
          {...describeTarget(entry)}
        />
      )}
      footer={<LoadMoreButton query={query} />}
      emptyContent={
        <MessagePanel
          icon="history"
          title="Nothing has happened yet"
          message="Reports, moves, statements and user changes are logged here."
        />
      }
    />
  );
}

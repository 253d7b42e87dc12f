import { useStackNavigation } from '../../../core/navigation/routes';
import { subscribeToQuery } from '../../../core/query/firestoreSubscriptions';
import { useLiveQuery } from '../../../core/query/liveQuery';
import { useServices } from '../../../core/services/servicesContext';
import type { BillingStatement } from '../../../domain/billing/statement';
import { formatStatementTotals } from '../../../domain/billing/statementTotals';
import { formatCount } from '../../../domain/common/numberFormat';
import { addDays, getStartOfDay, type LocalDate } from '../../../domain/time/localTime';
import { formatRangeForFileName, type DateRange } from '../../../domain/time/period';
import { PeriodChip } from '../../../shared/components/inputs/PeriodChip';
import { SearchField } from '../../../shared/components/inputs/SearchField';
import { Page, PageToolbar, ToolbarChips } from '../../../shared/components/layout/Page';
import { DataTable } from '../../../shared/components/lists/DataTable';
import { useSortedTable } from '../../../shared/components/lists/useSortedTable';
import { MessagePanel, NoMatchPanel } from '../../../shared/components/states/MessagePanel';
import { PageQueryFallback } from '../../../shared/components/states/QueryFallback';
import { usePeriod } from '../../../shared/hooks/usePeriod';
import { useSearchResults } from '../../../shared/hooks/useSearchResults';
import { useCompanyQueries } from '../../session/data/useCompanyQueries';
import { describeStatement, STATEMENT_COLUMNS } from './billingColumns';
import { StatementExportButtons } from './StatementExportButtons';
import type { BillingPageProps } from './UnbilledPage';

const NO_STATEMENTS: BillingStatement[] = [];

function getStatementSearchText({ statementNumber, customerName }: BillingStatement): string {
  return `${statementNumber} ${customerName}`;
}

function useStatementsCreatedIn({ from, to }: DateRange) {
  const { clock } = useServices();
  const getMidnight = (date: LocalDate) =>
    getStartOfDay(date, clock.getUtcOffsetMinutes(getStartOfDay(date, 0)));
  return useLiveQuery({
    queryKey: ['statementList', from, to],
    subscribe: subscribeToQuery<BillingStatement>(
      useCompanyQueries().queryStatements(getMidnight(from), getMidnight(addDays(to, 1))),
    ),
  });
}

export function StatementListPage({
  route: { params },
  navigation: { setParams },
  viewControl,
}: BillingPageProps) {
  const navigation = useStackNavigation();
  const search = params?.search ?? '';
  const period = usePeriod(params, 'last90Days');
  const query = useStatementsCreatedIn(period);
  const statements = useSearchResults(query.data ?? NO_STATEMENTS, getStatementSearchText, search);
  const table = useSortedTable(statements, STATEMENT_COLUMNS, { key: 'number', direction: 'desc' });

  return (
    <Page
      level="section"
      title="Billing"
      subtitle={
        statements.length > 0
          ? `${formatStatementTotals(statements)} on ${formatCount(statements.length, 'statement')}`
          : ' '
      }
      actions={
        <StatementExportButtons
          baseName={`statements-${formatRangeForFileName(period)}`}
          statements={table.items}
        />
      }
    >
      <PageToolbar>
        {viewControl}
        <SearchField
          placeholder="Number or customer"
          value={search}
          onChangeText={text => setParams({ search: text || undefined })}
        />
        <ToolbarChips>
          <PeriodChip period={period} onChange={setParams} />
        </ToolbarChips>
      </PageToolbar>
      {query.data ? (
        <DataTable
          table={table}
          describeItem={describeStatement}
          onItemPress={statement => navigation.navigate('Statement', { statementId: statement.id })}
          emptyContent={
            search ? (
              <NoMatchPanel onClear={() => setParams({ search: undefined })} />
            ) : (
              <MessagePanel
                icon="receipt-text-outline"
                title="No statements in this period"
                message="Create them under “Not billed”."
              />
            )
          }
        />
      ) : (
        <PageQueryFallback query={query} />
      )}
    </Page>
  );
}

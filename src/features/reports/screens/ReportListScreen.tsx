import { memo, useDeferredValue, useMemo } from 'react';
import {
  useStackNavigation,
  type ReportListParams,
  type ScreenProps,
} from '../../../core/navigation/routes';
import { useToday } from '../../../core/services/clockHooks';
import { calculateTotals } from '../../../domain/analysis/reportTotals';
import { formatCount, formatNumber } from '../../../domain/common/numberFormat';
import { joinNonEmpty } from '../../../domain/common/text';
import {
  filterReportRows,
  getReportSearchText,
  sortNewestFirst,
} from '../../../domain/reports/reportFilter';
import type { ReportRow } from '../../../domain/reports/reportSummary';
import { formatRangeForFileName, type Period } from '../../../domain/time/period';
import { formatDuration } from '../../../domain/time/timeFormat';
import { Page } from '../../../shared/components/layout/Page';
import { DataTable } from '../../../shared/components/lists/DataTable';
import { SortChip } from '../../../shared/components/lists/SortChip';
import { sortByColumn } from '../../../shared/components/lists/tableColumns';
import type { SortedTable } from '../../../shared/components/lists/useSortedTable';
import { NoMatchPanel } from '../../../shared/components/states/MessagePanel';
import { PageQueryFallback } from '../../../shared/components/states/QueryFallback';
import { ExportButtons } from '../../../shared/export/ExportButtons';
import { usePeriod } from '../../../shared/hooks/usePeriod';
import { useSearchResults } from '../../../shared/hooks/useSearchResults';
import { EmptyPeriodPanel } from '../components/EmptyPeriodPanel';
import { describeReportRowWithFigures, REPORT_COLUMNS } from '../components/reportColumns';
import { ReportFilterBar } from '../components/ReportFilterBar';
import { useReportExport } from '../data/useReportExport';
import { useReportRows } from '../data/useReportRows';

const NO_FILTERS = {
  userId: undefined,
  customerId: undefined,
  machineId: undefined,
  activityId: undefined,
  search: undefined,
};

function formatTotals(rows: readonly ReportRow[]): string {
  const { visitCount, minutes, unitsSold } = calculateTotals(rows);
  const uncountedCount = rows.length - visitCount;
  return joinNonEmpty([
    formatCount(visitCount, 'report'),
    formatDuration(minutes),
    `${formatCount(unitsSold, 'unit')} sold`,
    uncountedCount > 0 ? `${formatNumber(uncountedCount)} not counted` : null,
  ]);
}

interface ReportTableProps {
  table: SortedTable<ReportRow>;
  period: Period;
  isPeriodEmpty: boolean;
  scrollResetKey: string;
  onParamsChange(params: ReportListParams): void;
}

/** Memoised, so that a keystroke renders the rows once, with the deferred search text. */
const ReportTable = memo(
  ({ period, isPeriodEmpty, onParamsChange, ...tableProps }: ReportTableProps) => {
    const navigation = useStackNavigation();
    const today = useToday();
    return (
      <DataTable
        {...tableProps}
        describeItem={row => describeReportRowWithFigures(row, today)}
        onItemPress={row => navigation.navigate('ReportDetail', { reportId: row.id })}
        emptyContent={
          isPeriodEmpty ? (
            <EmptyPeriodPanel period={period} onChange={onParamsChange} />
          ) : (
            <NoMatchPanel onClear={() => onParamsChange(NO_FILTERS)} />
          )
        }
      />
    );
  },
);

export function ReportListScreen({
  route: { params = {} },
  navigation: { setParams },
}: ScreenProps<'Reports'>) {
  const { userId, customerId, machineId, activityId, sort = 'date', direction = 'desc' } = params;
  const search = useDeferredValue(params.search ?? '');
  const period = usePeriod(params);
  const query = useReportRows(period);
  const buildExportTables = useReportExport(query.rows?.length ?? 0);

  const periodRows = useMemo(() => sortNewestFirst(query.rows ?? []), [query.rows]);
  // Sorting comes first, so that a keystroke or a filter does not sort again.
  const sortedRows = useMemo(
    () => sortByColumn(periodRows, REPORT_COLUMNS, { key: sort, direction }),
    [periodRows, sort, direction],
  );
  const foundRows = useSearchResults(sortedRows, getReportSearchText, search);
  const rows = useMemo(
    () => filterReportRows(foundRows, { userId, customerId, machineId, activityId }),
    [foundRows, userId, customerId, machineId, activityId],
  );
  const totalsText = useMemo(() => formatTotals(rows), [rows]);
  const table = useMemo<SortedTable<ReportRow>>(
    () => ({
      items: rows,
      columns: REPORT_COLUMNS,
      sortOrder: { key: sort, direction },
      onSortChange: order => setParams({ sort: order.key, direction: order.direction }),
    }),
    [rows, sort, direction, setParams],
  );

  return (
    <Page
      level="tab"
      title="Reports"
      subtitle={query.rows ? totalsText : ' '}
      actions={
        <ExportButtons
          isPrimary
          baseName={`reports-${formatRangeForFileName(period)}`}
          isDisabled={rows.length === 0}
          buildTables={task => buildExportTables(table.items, task)}
        />
      }
    >
      <ReportFilterBar params={params} period={period} onChange={setParams}>
        <SortChip table={table} />
      </ReportFilterBar>
      {query.rows ? (
        <ReportTable
          table={table}
          period={period}
          isPeriodEmpty={periodRows.length === 0}
          scrollResetKey={JSON.stringify([
            period,
            userId,
            customerId,
            machineId,
            activityId,
            search,
          ])}
          onParamsChange={setParams}
        />
      ) : (
        <PageQueryFallback query={query} />
      )}
    </Page>
  );
}

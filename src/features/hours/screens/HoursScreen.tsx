import { useMemo } from 'react';
import { useOfficeTabNavigation, type ScreenProps } from '../../../core/navigation/routes';
import { listWorkingDays, listWorkingMonths } from '../../../domain/analysis/workingHours';
import { sortByText } from '../../../domain/common/sorting';
import { sumBy } from '../../../domain/common/sumBy';
import { buildWorkingDayTable, buildWorkingMonthTable } from '../../../domain/export/hoursTables';
import { filterReportRows } from '../../../domain/reports/reportFilter';
import { getMonthEnd, getMonthStart } from '../../../domain/time/localTime';
import { formatRangeForFileName } from '../../../domain/time/period';
import { formatDuration } from '../../../domain/time/timeFormat';
import { PeriodChip } from '../../../shared/components/inputs/PeriodChip';
import { SegmentedControl } from '../../../shared/components/inputs/SegmentedControl';
import { Page, PageToolbar, ToolbarChips } from '../../../shared/components/layout/Page';
import { DataTable } from '../../../shared/components/lists/DataTable';
import type { SortOrder } from '../../../shared/components/lists/tableColumns';
import { useSortedTable } from '../../../shared/components/lists/useSortedTable';
import { PageQueryFallback } from '../../../shared/components/states/QueryFallback';
import { ExportButtons } from '../../../shared/export/ExportButtons';
import { usePeriod } from '../../../shared/hooks/usePeriod';
import { EmptyPeriodPanel } from '../../reports/components/EmptyPeriodPanel';
import { useReportRows } from '../../reports/data/useReportRows';
import { TechnicianFilterChip } from '../../users/components/TechnicianFilterChip';
import {
  DAY_COLUMNS,
  describeWorkingDay,
  describeWorkingMonth,
  MONTH_COLUMNS,
} from '../components/hoursColumns';

const VIEWS = [
  { value: 'days', label: 'Days' },
  { value: 'months', label: 'Month totals' },
] as const;

const NEWEST_FIRST: SortOrder = { key: 'date', direction: 'desc' };

export function HoursScreen({
  route: { params },
  navigation: { setParams },
}: ScreenProps<'Hours'>) {
  const openOfficeTab = useOfficeTabNavigation();
  const userId = params?.userId;
  const view = params?.view === 'months' ? 'months' : 'days';
  const period = usePeriod(params, 'thisMonth');
  // A month total always covers the whole month.
  const range =
    view === 'days' ? period : { from: getMonthStart(period.from), to: getMonthEnd(period.to) };
  const query = useReportRows(range);

  const days = useMemo(
    () =>
      sortByText(
        listWorkingDays(filterReportRows(query.rows ?? [], { userId })),
        day => day.userName,
      ),
    [query.rows, userId],
  );
  const months = useMemo(() => listWorkingMonths(days), [days]);
  const dayTable = useSortedTable(days, DAY_COLUMNS, NEWEST_FIRST);
  const monthTable = useSortedTable(months, MONTH_COLUMNS, NEWEST_FIRST);
  const emptyContent = <EmptyPeriodPanel period={period} onChange={setParams} />;

  function buildTables() {
    return [
      view === 'days'
        ? buildWorkingDayTable(dayTable.items)
        : buildWorkingMonthTable(monthTable.items),
    ];
  }

  return (
    <Page
      level="section"
      title="Hours"
      subtitle={
        query.rows
          ? `${formatDuration(sumBy(days, day => day.minutes))} on site, overlaps counted once`
          : ' '
      }
      actions={
        <ExportButtons
          isPrimary
          baseName={`hours-${formatRangeForFileName(range)}`}
          isDisabled={days.length === 0}
          buildTables={buildTables}
        />
      }
    >
      <PageToolbar>
        <SegmentedControl
          label="View"
          segments={VIEWS}
          value={view}
          onChange={value => setParams({ view: value })}
        />
        <ToolbarChips>
          <PeriodChip period={period} onChange={setParams} />
          <TechnicianFilterChip value={userId} onChange={value => setParams({ userId: value })} />
        </ToolbarChips>
      </PageToolbar>
      {!query.rows && <PageQueryFallback query={query} />}
      {query.rows && view === 'days' && (
        <DataTable
          table={dayTable}
          describeItem={describeWorkingDay}
          emptyContent={emptyContent}
          onItemPress={day =>
            openOfficeTab('Reports', { userId: day.userId, from: day.date, to: day.date })
          }
        />
      )}
      {query.rows && view === 'months' && (
        <DataTable
          table={monthTable}
          describeItem={describeWorkingMonth}
          emptyContent={emptyContent}
          onItemPress={month =>
            setParams({
              view: 'days',
              userId: month.userId,
              period: undefined,
              from: month.monthStart,
              to: getMonthEnd(month.monthStart),
            })
          }
        />
      )}
    </Page>
  );
}

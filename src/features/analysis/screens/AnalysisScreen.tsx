import { useMemo } from 'react';
import { useStackNavigation, type ScreenProps } from '../../../core/navigation/routes';
import { analyzeMachines } from '../../../domain/analysis/machineAnalysis';
import { sumUnitsSold } from '../../../domain/analysis/reportTotals';
import { analyzeTechnicians } from '../../../domain/analysis/technicianAnalysis';
import { buildTimeSeries } from '../../../domain/analysis/timeSeries';
import { buildMachineTables, buildTechnicianTable } from '../../../domain/export/analysisTables';
import type { ReportRow } from '../../../domain/reports/reportSummary';
import {
  formatDateRange,
  formatRangeForFileName,
  toPeriodSelection,
} from '../../../domain/time/period';
import { PeriodChip } from '../../../shared/components/inputs/PeriodChip';
import { SegmentedControl } from '../../../shared/components/inputs/SegmentedControl';
import { Page, PageToolbar, ToolbarChips } from '../../../shared/components/layout/Page';
import { DataTable } from '../../../shared/components/lists/DataTable';
import { SortChip } from '../../../shared/components/lists/SortChip';
import { useSortedTable } from '../../../shared/components/lists/useSortedTable';
import { PageQueryFallback } from '../../../shared/components/states/QueryFallback';
import { ExportButtons } from '../../../shared/export/ExportButtons';
import { usePeriod } from '../../../shared/hooks/usePeriod';
import { EmptyPeriodPanel } from '../../reports/components/EmptyPeriodPanel';
import { useReportRows } from '../../reports/data/useReportRows';
import {
  describeMachineFigures,
  describeTechnicianFigures,
  MACHINE_COLUMNS,
  TECHNICIAN_COLUMNS,
} from '../components/analysisColumns';
import { VisitChart } from '../components/VisitChart';

const VIEWS = [
  { value: 'technicians', label: 'Technicians' },
  { value: 'machines', label: 'Machines' },
] as const;

const NO_ROWS: ReportRow[] = [];

export function AnalysisScreen({ route, navigation: { setParams } }: ScreenProps<'Analysis'>) {
  const navigation = useStackNavigation();
  const isMachineView = route.params?.view === 'machines';
  const view = isMachineView ? 'machines' : 'technicians';
  const period = usePeriod(route.params);
  const query = useReportRows(period);
  const rows = query.rows ?? NO_ROWS;

  const technicians = useMemo(
    () => (isMachineView ? [] : analyzeTechnicians(rows)),
    [rows, isMachineView],
  );
  const machines = useMemo(
    () => (isMachineView ? analyzeMachines(rows) : []),
    [rows, isMachineView],
  );
  const technicianTable = useSortedTable(technicians, TECHNICIAN_COLUMNS, {
    key: 'visits',
    direction: 'desc',
  });
  const machineTable = useSortedTable(machines, MACHINE_COLUMNS, {
    key: 'unitsSold',
    direction: 'desc',
  });

  function buildTables() {
    return isMachineView
      ? buildMachineTables(machineTable.items, buildTimeSeries(rows, period, sumUnitsSold).points)
      : [buildTechnicianTable(technicianTable.items)];
  }

  const listProps = {
    header: rows.length > 0 && (
      <VisitChart metric={isMachineView ? 'unitsSold' : 'hours'} rows={rows} range={period} />
    ),
    emptyContent: <EmptyPeriodPanel period={period} onChange={setParams} />,
  };

  return (
    <Page
      level="tab"
      title="Analysis"
      subtitle={formatDateRange(period)}
      actions={
        <ExportButtons
          baseName={`${view}-${formatRangeForFileName(period)}`}
          isDisabled={rows.length === 0}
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
          {isMachineView ? <SortChip table={machineTable} /> : <SortChip table={technicianTable} />}
        </ToolbarChips>
      </PageToolbar>
      {!query.rows && <PageQueryFallback query={query} />}
      {query.rows && isMachineView && (
        <DataTable
          {...listProps}
          table={machineTable}
          describeItem={describeMachineFigures}
          onItemPress={({ id }) =>
            navigation.navigate('Machine', { machineId: id, ...toPeriodSelection(period) })
          }
        />
      )}
      {query.rows && !isMachineView && (
        <DataTable
          {...listProps}
          table={technicianTable}
          describeItem={describeTechnicianFigures}
          onItemPress={({ id }) =>
            navigation.navigate('TechnicianAnalysis', { userId: id, ...toPeriodSelection(period) })
          }
        />
      )}
    </Page>
  );
}

import { useMemo } from 'react';
import { StyleSheet } from 'react-native';
import { useOfficeTabNavigation, type ScreenProps } from '../../../core/navigation/routes';
import { calculateTotals } from '../../../domain/analysis/reportTotals';
import {
  analyzeTechnicians,
  type TechnicianFigures,
} from '../../../domain/analysis/technicianAnalysis';
import { formatNumber } from '../../../domain/common/numberFormat';
import { filterReportRows } from '../../../domain/reports/reportFilter';
import type { ReportRow } from '../../../domain/reports/reportSummary';
import { formatDateRange, toPeriodSelection, type Period } from '../../../domain/time/period';
import { formatDuration } from '../../../domain/time/timeFormat';
import { SecondaryText } from '../../../shared/components/basic/AppText';
import { KeyFigures } from '../../../shared/components/charts/KeyFigures';
import { RankingCard } from '../../../shared/components/charts/RankingCard';
import { PeriodChip } from '../../../shared/components/inputs/PeriodChip';
import { Card } from '../../../shared/components/layout/Card';
import { KeyValueRow } from '../../../shared/components/layout/KeyValueRow';
import {
  Page,
  PageScrollView,
  PageToolbar,
  ToolbarChips,
} from '../../../shared/components/layout/Page';
import { SplitColumns } from '../../../shared/components/layout/SplitColumns';
import { QueryFallback } from '../../../shared/components/states/QueryFallback';
import { usePeriod } from '../../../shared/hooks/usePeriod';
import { EmptyPeriodPanel } from '../../reports/components/EmptyPeriodPanel';
import { useReportRows } from '../../reports/data/useReportRows';
import { useCompanyUsers } from '../../users/data/useCompanyUsers';
import { VisitChart } from '../components/VisitChart';

function TechnicianTrend({
  figures,
  rows,
  period,
}: {
  figures: TechnicianFigures;
  rows: ReportRow[];
  period: Period;
}) {
  const openOfficeTab = useOfficeTabNavigation();
  const { visitCount, minutes, machineCount } = calculateTotals(rows);
  const filter = { ...toPeriodSelection(period), userId: figures.id };
  return (
    <>
      <KeyFigures
        figures={[
          {
            label: 'Visits',
            icon: 'file-document-outline',
            value: formatNumber(visitCount),
            onPress: () => openOfficeTab('Reports', filter),
          },
          {
            label: 'On site',
            icon: 'clock-outline',
            value: formatDuration(minutes),
            onPress: () => openOfficeTab('Hours', filter),
          },
          {
            label: 'Per visit',
            icon: 'timer-outline',
            value: formatDuration(Math.round(minutes / visitCount)),
          },
          { label: 'Machines', icon: 'coffee-maker-outline', value: formatNumber(machineCount) },
        ]}
      />
      <SplitColumns
        left={<VisitChart metric="visits" rows={rows} range={period} />}
        right={<VisitChart metric="hours" rows={rows} range={period} />}
      />
      <SplitColumns
        left={
          <RankingCard
            title="Activities"
            entries={figures.activities}
            onEntryPress={activityId => openOfficeTab('Reports', { ...filter, activityId })}
          />
        }
        right={
          <Card title="Delivered, per unit" style={styles.deliveries}>
            {figures.deliveries.length === 0 && (
              <SecondaryText>No goods in this period.</SecondaryText>
            )}
            {figures.deliveries.map(({ unit, quantity }) => (
              <KeyValueRow key={unit} label={unit} value={formatNumber(quantity)} />
            ))}
          </Card>
        }
      />
    </>
  );
}

export function TechnicianAnalysisScreen({
  route: { params },
  navigation: { setParams },
}: ScreenProps<'TechnicianAnalysis'>) {
  const { userId } = params;
  const period = usePeriod(params);
  const query = useReportRows(period);
  const rows = useMemo(() => filterReportRows(query.rows ?? [], { userId }), [query.rows, userId]);
  const figures = useMemo(() => analyzeTechnicians(rows).at(0), [rows]);
  const userName = useCompanyUsers().userNamesById.get(userId) ?? figures?.userName;

  return (
    <Page title={userName ?? 'Technician'} subtitle={formatDateRange(period)}>
      <PageToolbar>
        <ToolbarChips>
          <PeriodChip period={period} onChange={setParams} />
        </ToolbarChips>
      </PageToolbar>
      <PageScrollView>
        {!query.rows && <QueryFallback query={query} />}
        {query.rows && !figures && <EmptyPeriodPanel period={period} onChange={setParams} />}
        {figures && <TechnicianTrend figures={figures} rows={rows} period={period} />}
      </PageScrollView>
    </Page>
  );
}

const styles = StyleSheet.create({
  deliveries: { flexGrow: 1 },
});

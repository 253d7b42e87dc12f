import { memo } from 'react';
import { StyleSheet } from 'react-native';
import { useOfficeTabNavigation, useStackNavigation } from '../../../core/navigation/routes';
import { buildTimeSeries } from '../../../domain/analysis/timeSeries';
import { rankByVisitCount } from '../../../domain/analysis/visitRanking';
import { sortNewestFirst } from '../../../domain/reports/reportFilter';
import type { ReportRow } from '../../../domain/reports/reportSummary';
import type { DateRange } from '../../../domain/time/period';
import { Button } from '../../../shared/components/basic/Button';
import { BarChart } from '../../../shared/components/charts/BarChart';
import { RankingCard } from '../../../shared/components/charts/RankingCard';
import { ListCard } from '../../../shared/components/layout/Card';
import { SplitColumns } from '../../../shared/components/layout/SplitColumns';
import { ListRow } from '../../../shared/components/lists/ListRow';
import { describeReportRow } from '../../reports/components/reportColumns';

const LATEST_REPORT_COUNT = 5;
const RANKING_LENGTH = 8;

function SeeAllButton({ subject, onPress }: { subject: string; onPress(): void }) {
  return (
    <Button
      variant="link"
      label="See all"
      accessibilityLabel={`See all ${subject}`}
      onPress={onPress}
    />
  );
}

export const OverviewPanels = memo(({ rows, range }: { rows: ReportRow[]; range: DateRange }) => {
  const navigation = useStackNavigation();
  const openOfficeTab = useOfficeTabNavigation();
  const latestRows = sortNewestFirst(rows).slice(0, LATEST_REPORT_COUNT);
  const technicians = rankByVisitCount(
    rows,
    row => row.userId,
    row => row.userName,
  );
  const machines = rankByVisitCount(
    rows,
    row => row.machineId,
    row => `${row.machineQr} · ${row.customerName}`,
  );

  return (
    <>
      <SplitColumns
        ratio={1.6}
        left={
          <BarChart
            title="Reports per day"
            unit="report"
            points={buildTimeSeries(rows, range, visits => visits.length).points}
          />
        }
        right={
          <ListCard
            title="Latest reports"
            style={styles.latestReports}
            action={<SeeAllButton subject="reports" onPress={() => openOfficeTab('Reports', {})} />}
          >
            {latestRows.map(row => (
              <ListRow
                key={row.id}
                {...describeReportRow(row, range.to)}
                onPress={() => navigation.navigate('ReportDetail', { reportId: row.id })}
              />
            ))}
          </ListCard>
        }
      />
      <SplitColumns
        left={
          <RankingCard
            title="Reports per technician"
            entries={technicians.slice(0, RANKING_LENGTH)}
            action={
              <SeeAllButton
                subject="technicians"
                onPress={() => openOfficeTab('Analysis', { view: 'technicians' })}
              />
            }
            onEntryPress={userId => openOfficeTab('Reports', { userId })}
          />
        }
        right={
          <RankingCard
            title="Reports per machine"
            entries={machines.slice(0, RANKING_LENGTH)}
            action={
              <SeeAllButton
                subject="machines"
                onPress={() => openOfficeTab('Analysis', { view: 'machines' })}
              />
            }
            onEntryPress={machineId => openOfficeTab('Reports', { machineId })}
          />
        }
      />
    </>
  );
});

const styles = StyleSheet.create({
  latestReports: { flexGrow: 1 },
});

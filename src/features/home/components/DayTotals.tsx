import { calculateTotals } from '../../../domain/analysis/reportTotals';
import { formatNumber } from '../../../domain/common/numberFormat';
import type { ReportRow } from '../../../domain/reports/reportSummary';
import { formatDuration } from '../../../domain/time/timeFormat';
import { AppText, SecondaryText } from '../../../shared/components/basic/AppText';
import { Card } from '../../../shared/components/layout/Card';
import { Column, Row } from '../../../shared/components/layout/Flex';

function DayFigure({ value, label }: { value: string; label: string }) {
  return (
    <Column accessible flex={1}>
      <AppText variant="title" numberOfLines={1} adjustsFontSizeToFit>
        {value}
      </AppText>
      <SecondaryText>{label}</SecondaryText>
    </Column>
  );
}

export function DayTotals({ rows }: { rows: ReportRow[] }) {
  const { visitCount, minutes, unitsSold } = calculateTotals(rows);
  return (
    <Card>
      <Row align="flex-start">
        <DayFigure value={formatNumber(visitCount)} label={visitCount === 1 ? 'Visit' : 'Visits'} />
        <DayFigure value={formatDuration(minutes)} label="On site" />
        <DayFigure value={formatNumber(unitsSold)} label="Units sold" />
      </Row>
    </Card>
  );
}

import { useMemo, type ReactNode } from 'react';
import { useOfficeTabNavigation } from '../../../core/navigation/routes';
import { calculateTotals, type ReportTotals } from '../../../domain/analysis/reportTotals';
import { formatNumber } from '../../../domain/common/numberFormat';
import type { ReportRow } from '../../../domain/reports/reportSummary';
import { AppText } from '../../../shared/components/basic/AppText';
import { KeyFigures } from '../../../shared/components/charts/KeyFigures';
import { useWindowSize } from '../../../shared/design/windowSize';

function PercentChange({ value, previousValue }: { value: number; previousValue: number }) {
  const { isLarge } = useWindowSize();
  if (previousValue === 0) {
    return 'Nothing to compare';
  }
  const percent = Math.round((100 * (value - previousValue)) / previousValue);
  return (
    <>
      <AppText variant="captionStrong" color={percent > 0 ? 'success' : 'secondaryText'}>
        {`${percent < 0 ? '−' : '+'}${formatNumber(Math.abs(percent))}%`}
      </AppText>
      {isLarge ? ' on the 30 days before' : ' vs. before'}
    </>
  );
}

export function OverviewFigures({
  rows,
  previousRows,
}: {
  rows: ReportRow[];
  previousRows?: ReportRow[];
}) {
  const openOfficeTab = useOfficeTabNavigation();
  const totals = useMemo(() => calculateTotals(rows), [rows]);
  const previousTotals = useMemo(
    () => previousRows && calculateTotals(previousRows),
    [previousRows],
  );

  function renderChange(name: keyof ReportTotals): ReactNode {
    return previousTotals ? (
      <PercentChange value={totals[name]} previousValue={previousTotals[name]} />
    ) : (
      ' '
    );
  }

  return (
    <KeyFigures
      figures={[
        {
          label: 'Reports',
          icon: 'file-document-outline',
          value: formatNumber(totals.visitCount),
          note: renderChange('visitCount'),
          onPress: () => openOfficeTab('Reports', {}),
        },
        {
          label: 'Hours on site',
          icon: 'clock-outline',
          value: formatNumber(totals.minutes / 60, 1),
          note: renderChange('minutes'),
          onPress: () => openOfficeTab('Hours', { period: 'last30Days' }),
        },
        {
          label: 'Units sold',
          icon: 'coffee-outline',
          value: formatNumber(totals.unitsSold),
          note: renderChange('unitsSold'),
          onPress: () => openOfficeTab('Reports', { sort: 'unitsSold' }),
        },
        {
          label: 'Machines visited',
          icon: 'coffee-maker-outline',
          value: formatNumber(totals.machineCount),
          note: renderChange('machineCount'),
          onPress: () => openOfficeTab('Analysis', { view: 'machines' }),
        },
      ]}
    />
  );
}

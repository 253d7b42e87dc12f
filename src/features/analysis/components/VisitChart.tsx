import { useMemo } from 'react';
import { sumUnitsSold } from '../../../domain/analysis/reportTotals';
import { buildTimeSeries } from '../../../domain/analysis/timeSeries';
import { calculateMinutesOnSite } from '../../../domain/analysis/workingHours';
import type { ReportRow } from '../../../domain/reports/reportSummary';
import type { DateRange } from '../../../domain/time/period';
import { BarChart } from '../../../shared/components/charts/BarChart';

const METRICS = {
  visits: { title: 'Visits', unit: 'visit', measureVisits: (visits: ReportRow[]) => visits.length },
  hours: {
    title: 'Hours',
    unit: 'hour',
    measureVisits: (visits: ReportRow[]) => calculateMinutesOnSite(visits) / 60,
  },
  unitsSold: { title: 'Units sold', unit: 'unit', measureVisits: sumUnitsSold },
};

interface VisitChartProps {
  metric: keyof typeof METRICS;
  rows: readonly ReportRow[];
  range: DateRange;
}

export function VisitChart({ metric, rows, range }: VisitChartProps) {
  const { title, unit, measureVisits } = METRICS[metric];
  const { intervalName, points } = useMemo(
    () => buildTimeSeries(rows, range, measureVisits),
    [rows, range, measureVisits],
  );
  return <BarChart title={`${title} per ${intervalName}`} unit={unit} points={points} />;
}

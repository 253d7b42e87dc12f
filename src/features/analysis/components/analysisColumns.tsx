import type { MachineFigures } from '../../../domain/analysis/machineAnalysis';
import {
  formatActivityCounts,
  formatDeliveries,
  type TechnicianFigures,
} from '../../../domain/analysis/technicianAnalysis';
import { formatCount, formatNumber } from '../../../domain/common/numberFormat';
import { joinNonEmpty } from '../../../domain/common/text';
import { formatDuration } from '../../../domain/time/timeFormat';
import { TrailingFigure, type ListRowContentProps } from '../../../shared/components/lists/ListRow';
import { TwoLineCell } from '../../../shared/components/lists/TableCells';
import type { TableColumn } from '../../../shared/components/lists/tableColumns';

export const TECHNICIAN_NAME_COLUMN: TableColumn<{ userName: string }> = {
  key: 'technician',
  header: 'Technician',
  isEmphasized: true,
  getValue: item => item.userName,
};

export const VISIT_COUNT_COLUMN: TableColumn<{ visitCount: number }> = {
  key: 'visits',
  header: 'Visits',
  width: 72,
  isNumeric: true,
  getValue: item => item.visitCount,
};

export const TIME_ON_SITE_COLUMN: TableColumn<{ minutes: number }> = {
  key: 'minutes',
  header: 'On site',
  width: 92,
  isNumeric: true,
  getValue: item => item.minutes,
  renderCell: item => formatDuration(item.minutes),
};

export const TECHNICIAN_COLUMNS: TableColumn<TechnicianFigures>[] = [
  TECHNICIAN_NAME_COLUMN,
  VISIT_COUNT_COLUMN,
  TIME_ON_SITE_COLUMN,
  { key: 'deliveries', header: 'Delivered', flex: 2, getValue: formatDeliveries },
  {
    key: 'activities',
    header: 'Activities',
    flex: 2,
    isSecondary: true,
    getValue: formatActivityCounts,
  },
];

export const MACHINE_COLUMNS: TableColumn<MachineFigures>[] = [
  {
    key: 'machine',
    header: 'Machine',
    getValue: ({ lastVisit }) => lastVisit.machineQr,
    renderCell: ({ lastVisit }) => (
      <TwoLineCell title={lastVisit.machineQr} subtitle={lastVisit.machineModel} />
    ),
  },
  {
    key: 'customer',
    header: 'Customer',
    flex: 1.5,
    isEmphasized: true,
    getValue: ({ lastVisit }) => lastVisit.customerName,
  },
  VISIT_COUNT_COLUMN,
  {
    key: 'interval',
    header: 'Days between',
    width: 120,
    isNumeric: true,
    getValue: machine => machine.averageIntervalDays,
  },
  {
    key: 'unitsSold',
    header: 'Units sold',
    width: 100,
    isNumeric: true,
    getValue: machine => machine.unitsSold,
  },
];

export function describeTechnicianFigures(figures: TechnicianFigures): ListRowContentProps {
  return {
    title: figures.userName,
    subtitle: joinNonEmpty([formatDuration(figures.minutes), formatDeliveries(figures)]),
    trailing: <TrailingFigure value={formatNumber(figures.visitCount)} unit="visits" />,
  };
}

export function describeMachineFigures({
  lastVisit,
  visitCount,
  averageIntervalDays,
  unitsSold,
}: MachineFigures): ListRowContentProps {
  const intervalText =
    averageIntervalDays === null ? null : `every ${formatNumber(averageIntervalDays, 1)} days`;
  return {
    title: `${lastVisit.machineQr} · ${lastVisit.customerName}`,
    subtitle: joinNonEmpty([formatCount(visitCount, 'visit'), intervalText]),
    trailing: <TrailingFigure value={formatNumber(unitsSold)} unit="units sold" />,
  };
}

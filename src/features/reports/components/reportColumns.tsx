import { formatCount } from '../../../domain/common/numberFormat';
import { joinNonEmpty } from '../../../domain/common/text';
import { getReportNumber } from '../../../domain/reports/reportNumber';
import { getReportStatus, REPORT_STATUS_NAMES } from '../../../domain/reports/reportStatus';
import type { ReportRow } from '../../../domain/reports/reportSummary';
import { formatEffectiveUnitsSold, formatVisitStart } from '../../../domain/reports/reportText';
import type { LocalDate } from '../../../domain/time/localTime';
import { formatDateTime, formatDuration } from '../../../domain/time/timeFormat';
import { SecondaryText } from '../../../shared/components/basic/AppText';
import type { ListRowContentProps } from '../../../shared/components/lists/ListRow';
import { TwoLineCell } from '../../../shared/components/lists/TableCells';
import type { TableColumn } from '../../../shared/components/lists/tableColumns';
import { ReportStatusPill } from './ReportStatusPill';

export const REPORT_COLUMNS: TableColumn<ReportRow>[] = [
  {
    key: 'date',
    header: 'Date',
    width: 132,
    getValue: row => row.startAt,
    renderCell: row => (
      <TwoLineCell
        title={formatDateTime(row.startAt, row.utcOffsetMinutes)}
        subtitle={getReportNumber(row)}
      />
    ),
  },
  {
    key: 'customer',
    header: 'Customer',
    flex: 1.4,
    isEmphasized: true,
    getValue: row => row.customerName,
  },
  {
    key: 'machine',
    header: 'Machine',
    getValue: row => row.machineQr,
    renderCell: row => <TwoLineCell title={row.machineQr} subtitle={row.machineModel} />,
  },
  { key: 'technician', header: 'Technician', getValue: row => row.userName },
  {
    key: 'activities',
    header: 'Activities',
    flex: 1.2,
    isSecondary: true,
    getValue: row => row.activityLabels.join(', '),
  },
  {
    key: 'minutes',
    header: 'Minutes',
    width: 76,
    isNumeric: true,
    isSecondary: true,
    getValue: row => row.minutes,
  },
  {
    key: 'unitsSold',
    header: 'Units sold',
    width: 96,
    isNumeric: true,
    isSecondary: true,
    getValue: row => row.effectiveUnitsSold,
    renderCell: row =>
      row.effectiveUnitsSold ?? (
        <SecondaryText align="right">{formatEffectiveUnitsSold(row)}</SecondaryText>
      ),
  },
  {
    key: 'status',
    header: 'Status',
    width: 104,
    getValue: row => REPORT_STATUS_NAMES[getReportStatus(row)],
    renderCell: row => <ReportStatusPill row={row} />,
  },
];

export function describeReportRow(row: ReportRow, today: LocalDate): ListRowContentProps {
  return {
    icon: 'coffee-maker-outline',
    title: row.customerName,
    subtitle: `${formatVisitStart(row, today)} · ${row.userName}`,
    trailing: <ReportStatusPill row={row} />,
  };
}

/** Also shows the figures by which the report list can be sorted. */
export function describeReportRowWithFigures(
  row: ReportRow,
  today: LocalDate,
): ListRowContentProps {
  const { trailing: badge, ...content } = describeReportRow(row, today);
  const unitsSold =
    row.effectiveUnitsSold === null ? null : formatCount(row.effectiveUnitsSold, 'unit');
  return {
    ...content,
    badge,
    detail: joinNonEmpty([row.machineQr, formatDuration(row.minutes), unitsSold]),
  };
}

import type { MachineFigures } from '../analysis/machineAnalysis';
import type { TechnicianFigures } from '../analysis/technicianAnalysis';
import type { SeriesPoint } from '../analysis/timeSeries';
import { getVisitDate, toMidnightDate } from '../time/localTime';
import { createExportTable, type ExportColumn, type ExportTable } from './exportTable';
import { TIME_ON_SITE_COLUMNS } from './hoursTables';

/** Has one column per unit and one per activity. */
export function buildTechnicianTable(technicians: readonly TechnicianFigures[]): ExportTable {
  const units = new Set(
    technicians.flatMap(({ deliveries }) => deliveries.map(({ unit }) => unit)),
  );
  const activityLabelsById = new Map(
    technicians.flatMap(({ activities }) =>
      activities.map(({ id, label }) => [id, label] as const),
    ),
  );
  const columns: ExportColumn<TechnicianFigures>[] = [
    { header: 'Technician', type: 'text', getValue: technician => technician.userName },
    ...TIME_ON_SITE_COLUMNS,
  ];
  for (const unit of units) {
    columns.push({
      header: `Delivered (${unit})`,
      type: 'number',
      getValue: ({ deliveries }) =>
        deliveries.find(delivery => delivery.unit === unit)?.quantity ?? 0,
    });
  }
  for (const [id, label] of activityLabelsById) {
    columns.push({
      header: label,
      type: 'number',
      getValue: ({ activities }) => activities.find(activity => activity.id === id)?.count ?? 0,
    });
  }
  return createExportTable('Technicians', columns, technicians);
}

const MACHINE_COLUMNS: ExportColumn<MachineFigures>[] = [
  { header: 'Machine code', type: 'text', getValue: ({ lastVisit }) => lastVisit.machineQr },
  { header: 'Model', type: 'text', getValue: ({ lastVisit }) => lastVisit.machineModel },
  { header: 'Customer', type: 'text', getValue: ({ lastVisit }) => lastVisit.customerName },
  { header: 'Visits', type: 'number', getValue: machine => machine.visitCount },
  { header: 'Units sold', type: 'number', getValue: machine => machine.unitsSold },
  {
    header: 'Average days between visits',
    type: 'number',
    getValue: ({ averageIntervalDays }) =>
      averageIntervalDays && Number(averageIntervalDays.toFixed(1)),
  },
  {
    header: 'Last visit',
    type: 'date',
    getValue: ({ lastVisit }) => toMidnightDate(getVisitDate(lastVisit)),
  },
];

const SERIES_COLUMNS: ExportColumn<SeriesPoint>[] = [
  { header: 'From', type: 'date', getValue: point => toMidnightDate(point.date) },
  { header: 'Units sold', type: 'number', getValue: point => point.value },
];

export function buildMachineTables(
  machines: readonly MachineFigures[],
  unitsSoldSeries: SeriesPoint[],
): ExportTable[] {
  return [
    createExportTable('Machines', MACHINE_COLUMNS, machines),
    createExportTable('Units sold over time', SERIES_COLUMNS, unitsSoldSeries),
  ];
}

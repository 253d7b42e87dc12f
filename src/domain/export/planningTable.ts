import { formatCustomerAddress } from '../masterData/customer';
import { getLastVisitDate } from '../masterData/machine';
import { DUE_STATUS_NAMES, groupVisitsByCustomer, type PlannedVisit } from '../planning/visitPlan';
import { addDays, toMidnightDate, type LocalDate } from '../time/localTime';
import { createExportTable, type ExportColumn, type ExportTable } from './exportTable';

export function buildPlanningTable(
  visits: readonly PlannedVisit[],
  userNamesById: ReadonlyMap<string | null, string>,
  today: LocalDate,
): ExportTable {
  const toDateCell = (date: LocalDate | null) => (date === null ? null : toMidnightDate(date));
  const columns: ExportColumn<PlannedVisit>[] = [
    { header: 'Customer', type: 'text', getValue: ({ customer }) => customer.name },
    {
      header: 'Address',
      type: 'text',
      getValue: ({ customer }) => formatCustomerAddress(customer),
    },
    { header: 'Phone', type: 'text', getValue: ({ customer }) => customer.contactPhone },
    { header: 'Machine code', type: 'text', getValue: ({ machine }) => machine.qrCode },
    { header: 'Model', type: 'text', getValue: ({ machine }) => machine.model },
    { header: 'Location', type: 'text', getValue: ({ machine }) => machine.location },
    { header: 'Status', type: 'text', getValue: ({ status }) => DUE_STATUS_NAMES[status] },
    {
      header: 'Due',
      type: 'date',
      getValue: ({ daysUntilDue }) =>
        toDateCell(daysUntilDue === null ? null : addDays(today, daysUntilDue)),
    },
    {
      header: 'Last visit',
      type: 'date',
      getValue: ({ machine }) => toDateCell(getLastVisitDate(machine)),
    },
    { header: 'Interval (days)', type: 'number', getValue: ({ intervalDays }) => intervalDays },
    {
      header: 'Units sold per day',
      type: 'number',
      getValue: ({ machine: { unitsSoldPerDay } }) =>
        unitsSoldPerDay && Number(unitsSoldPerDay.toFixed(1)),
    },
    {
      header: 'Technician',
      type: 'text',
      getValue: ({ machine }) => userNamesById.get(machine.assignedUserId) ?? null,
    },
  ];
  return createExportTable('Visit planning', columns, groupVisitsByCustomer(visits).flat());
}

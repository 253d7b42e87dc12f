import { groupBy } from '../common/groupBy';
import { formatCount } from '../common/numberFormat';
import type { Customer } from '../masterData/customer';
import { getLastVisitEpochDay, type Machine } from '../masterData/machine';
import { getWeekdayIndex, toEpochDay, type LocalDate } from '../time/localTime';

export const DUE_STATUS_NAMES = {
  overdue: 'Overdue',
  today: 'Today',
  thisWeek: 'This week',
  later: 'Later',
  unscheduled: 'No rhythm yet',
} as const;

export type DueStatus = keyof typeof DUE_STATUS_NAMES;

export interface PlannedVisit {
  machine: Machine;
  customer: Customer;
  /** The interval that the office set, or else the machine's own average. */
  intervalDays: number | null;
  /** Negative when overdue; null without an interval. */
  daysUntilDue: number | null;
  status: DueStatus;
}

function getIntervalDays({ visitIntervalDays, averageVisitIntervalDays }: Machine): number | null {
  return (
    visitIntervalDays ??
    (averageVisitIntervalDays === null ? null : Math.round(averageVisitIntervalDays))
  );
}

function getDueStatus(daysUntilDue: number | null, daysUntilSunday: number): DueStatus {
  if (daysUntilDue === null) {
    return 'unscheduled';
  }
  if (daysUntilDue <= 0) {
    return daysUntilDue === 0 ? 'today' : 'overdue';
  }
  return daysUntilDue <= daysUntilSunday ? 'thisWeek' : 'later';
}

/** Plans the active machines of active customers, most urgent first. */
export function planVisits(
  machines: readonly Machine[],
  customersById: ReadonlyMap<string, Customer>,
  today: LocalDate,
): PlannedVisit[] {
  const todayEpochDay = toEpochDay(today);
  const daysUntilSunday = 6 - getWeekdayIndex(today);

  function planVisit(machine: Machine, customer: Customer): PlannedVisit {
    const intervalDays = getIntervalDays(machine);
    const lastVisitDay = getLastVisitEpochDay(machine);
    let daysUntilDue = null;
    if (intervalDays !== null) {
      // A machine that has an interval but no visit yet is due at once.
      daysUntilDue = lastVisitDay === null ? 0 : lastVisitDay + intervalDays - todayEpochDay;
    }
    return {
      machine,
      customer,
      intervalDays,
      daysUntilDue,
      status: getDueStatus(daysUntilDue, daysUntilSunday),
    };
  }

  return machines
    .flatMap(machine => {
      const customer = customersById.get(machine.customerId);
      return machine.active && customer?.active ? planVisit(machine, customer) : [];
    })
    .sort(
      (first, second) =>
        (first.daysUntilDue ?? Number.MAX_SAFE_INTEGER) -
        (second.daysUntilDue ?? Number.MAX_SAFE_INTEGER),
    );
}

export function isDueByEndOfWeek({ status }: PlannedVisit): boolean {
  return status === 'overdue' || status === 'today' || status === 'thisWeek';
}

/** Keeps the order of `visits`: a customer's position is that of its most urgent machine. */
export function groupVisitsByCustomer(visits: readonly PlannedVisit[]): PlannedVisit[][] {
  return [...groupBy(visits, visit => visit.customer.id).values()];
}

export function formatDueTime({ daysUntilDue }: PlannedVisit): string {
  if (daysUntilDue === null) {
    return DUE_STATUS_NAMES.unscheduled;
  }
  if (daysUntilDue === 0) {
    return DUE_STATUS_NAMES.today;
  }
  const days = formatCount(Math.abs(daysUntilDue), 'day');
  return daysUntilDue < 0 ? `${days} late` : `In ${days}`;
}

export function formatVisitInterval(machine: Machine): string | null {
  const intervalDays = getIntervalDays(machine);
  if (intervalDays === null) {
    return null;
  }
  return `${machine.visitIntervalDays === null ? 'About every' : 'Every'} ${formatCount(intervalDays, 'day')}`;
}

/** A technician sees their own machines and the unassigned ones. */
export function isVisitVisibleToUser({ machine }: PlannedVisit, userId: string): boolean {
  return machine.assignedUserId === null || machine.assignedUserId === userId;
}

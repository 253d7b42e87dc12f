import { groupBy } from '../common/groupBy';
import { sumBy } from '../common/sumBy';
import { isEffectiveReport, type ReportRow } from '../reports/reportSummary';
import { getMonthStart, getVisitDate, getVisitEpochDay, type LocalDate } from '../time/localTime';
import { calculateCoveredMinutes } from '../time/timeOnSite';

/** One technician's effective visits that started on one date. */
export interface WorkingDay {
  id: string;
  userId: string;
  userName: string;
  date: LocalDate;
  firstVisit: ReportRow;
  /** The visit that ended last. */
  lastVisit: ReportRow;
  visitCount: number;
  /** Time on site, with overlapping visits counted once. */
  minutes: number;
}

export interface WorkingMonth extends Pick<
  WorkingDay,
  'id' | 'userId' | 'userName' | 'visitCount' | 'minutes'
> {
  monthStart: LocalDate;
  dayCount: number;
}

function summarizeDay(visits: ReportRow[], previousDayVisits: ReportRow[]): WorkingDay {
  const firstVisit = visits.reduce((first, visit) =>
    visit.startAt < first.startAt ? visit : first,
  );
  const lastVisit = visits.reduce((last, visit) => (visit.endAt > last.endAt ? visit : last));
  // A visit that ran past midnight is already counted in full on the previous day.
  const countedVisits = previousDayVisits.filter(visit => visit.endAt > firstVisit.startAt);
  const date = getVisitDate(firstVisit);
  return {
    id: `${firstVisit.userId}/${date}`,
    userId: firstVisit.userId,
    userName: lastVisit.userName,
    date,
    firstVisit,
    lastVisit,
    visitCount: visits.length,
    minutes:
      calculateCoveredMinutes([...countedVisits, ...visits]) -
      calculateCoveredMinutes(countedVisits),
  };
}

export function listWorkingDays(rows: readonly ReportRow[]): WorkingDay[] {
  const visitsByUserId = groupBy(rows.filter(isEffectiveReport), row => row.userId);
  return [...visitsByUserId.values()].flatMap(userVisits => {
    const visitsByDay = groupBy(userVisits, getVisitEpochDay);
    return [...visitsByDay].map(([epochDay, visits]) =>
      summarizeDay(visits, visitsByDay.get(epochDay - 1) ?? []),
    );
  });
}

export function listWorkingMonths(workingDays: readonly WorkingDay[]): WorkingMonth[] {
  const daysByMonth = groupBy(workingDays, day => `${day.userId}/${getMonthStart(day.date)}`);
  return [...daysByMonth].map(([id, days]) => ({
    id,
    userId: days[0].userId,
    userName: days[days.length - 1].userName,
    monthStart: getMonthStart(days[0].date),
    dayCount: days.length,
    visitCount: sumBy(days, day => day.visitCount),
    minutes: sumBy(days, day => day.minutes),
  }));
}

/** The one definition of time on site, for totals, analysis and payroll. */
export function calculateMinutesOnSite(rows: readonly ReportRow[]): number {
  return sumBy(listWorkingDays(rows), day => day.minutes);
}

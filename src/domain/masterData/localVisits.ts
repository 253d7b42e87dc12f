import type { Report } from '../reports/report';
import { toLastVisit } from '../reports/reportSummary';
import type { Machine } from './machine';

function isKnownToServer(report: Report, machine: Machine): boolean {
  return (
    report.serverCreatedAt !== null && report.serverCreatedAt <= (machine.serverUpdatedAt ?? 0)
  );
}

/**
 * Returns `machine` with the visit fields that the server will derive from `ownReports`: this
 * phone's reports for the machine, without replaced versions.
 */
export function overlayLocalVisits(machine: Machine, ownReports: readonly Report[]): Machine {
  const latestReport = ownReports
    .filter(report => !isKnownToServer(report, machine))
    .sort((first, second) => first.startAt - second.startAt)
    .at(-1);
  if (!latestReport) {
    return machine;
  }
  const correctsLastVisit = latestReport.originalReportId === machine.lastVisit?.reportId;
  if (latestReport.startAt < (machine.lastVisitAt ?? 0) && !correctsLastVisit) {
    return machine;
  }
  return {
    ...machine,
    lastCounter: latestReport.counterNow,
    lastVisitAt: latestReport.startAt,
    lastVisit: toLastVisit(latestReport),
  };
}

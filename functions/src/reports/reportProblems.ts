import { deriveMachineId } from '../../../src/domain/masterData/machine';
import { calculateContentHash } from '../../../src/domain/reports/contentHash';
import { getReportDirectory, listMediaPaths } from '../../../src/domain/reports/mediaPaths';
import type { Report } from '../../../src/domain/reports/report';
import { calculateUnitsSold } from '../../../src/domain/reports/unitsSold';
import { calculateMinutes } from '../../../src/domain/time/timeOnSite';

function listDerivedValueProblems(report: Report): string[] {
  const expectedValues = [
    ['contentHash', calculateContentHash(report)],
    ['machineId', deriveMachineId(report.companyId, report.machineQr)],
    ['minutes', calculateMinutes(report)],
    ['unitsSold', calculateUnitsSold(report)],
  ] as const;
  return expectedValues
    .filter(([fieldName, expectedValue]) => report[fieldName] !== expectedValue)
    .map(
      ([fieldName, expectedValue]) =>
        `${fieldName} is ${report[fieldName]}, expected ${expectedValue}`,
    );
}

function listInvariantProblems(report: Report): string[] {
  const problems = [
    !report.powerOk && !report.powerNote && 'powerOk is false and powerNote is empty',
    !report.lightingOk && !report.lightingNote && 'lightingOk is false and lightingNote is empty',
    report.activities.length !== report.activityLabels.length &&
      'activities and activityLabels differ in length',
    report.deliveryLines.some(line => line.reportId !== report.id) &&
      'deliveryLines has a line with another reportId',
    (report.originalReportId === null) !== (report.revision === 0) &&
      `revision ${report.revision} contradicts originalReportId ${report.originalReportId}`,
    report.customerSignaturePath === report.employeeSignaturePath &&
      'customerSignaturePath equals employeeSignaturePath',
  ];
  return problems.filter(problem => problem !== false);
}

function findFileProblem(report: Report, path: string, storedDigest?: string): string | null {
  if (!path.startsWith(`${getReportDirectory(report)}/`)) {
    return `path ${path} is outside the report's directory`;
  }
  if (!report.fileDigests[path]) {
    return `fileDigests has no entry for path ${path}`;
  }
  if (storedDigest && storedDigest !== report.fileDigests[path]) {
    return `path ${path} has digest ${storedDigest}, expected ${report.fileDigests[path]}`;
  }
  return null;
}

/** Returns everything in `report` that the app cannot have sealed. A missing file is no problem. */
export function listReportProblems(report: Report, storedDigests: Map<string, string>): string[] {
  return [
    ...listDerivedValueProblems(report),
    ...listInvariantProblems(report),
    ...listMediaPaths(report).flatMap(
      path => findFileProblem(report, path, storedDigests.get(path)) ?? [],
    ),
  ];
}

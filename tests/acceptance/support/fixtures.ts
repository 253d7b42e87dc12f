import { waitFor } from '@testing-library/react-native';
import type { Machine } from '../../../src/domain/masterData/machine';
import type { Report, ReportContent } from '../../../src/domain/reports/report';
import type { ReportSummary } from '../../../src/domain/reports/reportSummary';
import { listDocuments } from '../../support/emulatorDatabase';
import { submitRecentReports } from '../../support/recentReports';
import { createCompanyWithMachine } from '../../support/testCompany';
import { launchSignedIn } from './testPhone';
import { openReportForm } from './userActions';

/** Launches a technician's phone in a company whose machine "M-00417" last read 1200. */
export async function setUpTechnician(machineFields: Partial<Machine> = {}) {
  const fixture = await createCompanyWithMachine({ lastCounter: 1200, ...machineFields });
  return { ...fixture, phone: await launchSignedIn(fixture.company.technician) };
}

export async function setUpReportForm(machineFields: Partial<Machine> = {}) {
  const fixture = await setUpTechnician(machineFields);
  await openReportForm(fixture.phone);
  return fixture;
}

export async function waitForDocuments<Fields>(
  collectionName: string,
  companyId: string,
  expectedCount = 1,
): Promise<Fields[]> {
  return waitFor(
    async () => {
      const documents = await listDocuments<Fields>(collectionName, companyId);
      expect(documents).toHaveLength(expectedCount);
      return documents;
    },
    { interval: 200, timeout: 60_000 },
  );
}

export async function waitForVerifiedReport(companyId: string) {
  const [summary] = await waitForDocuments<ReportSummary>('reportSummaries', companyId);
  const [report] = await waitForDocuments<Report>('reports', companyId);
  expect(summary.verificationStatus).toBe('verified');
  return report;
}

/** Stores `reportFields` as reports of "M-00417", in order, and launches the manager's phone. */
export async function setUpOffice(...reportFields: Partial<ReportContent>[]) {
  const fixture = await createCompanyWithMachine();
  const reports = await submitRecentReports(fixture, fixture.company.technician, reportFields);
  return { ...fixture, reports, phone: await launchSignedIn(fixture.company.manager) };
}

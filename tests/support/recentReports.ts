import type { User } from '../../src/domain/company/user';
import type { Report, ReportContent } from '../../src/domain/reports/report';
import { DAY_MS, HOUR_MS } from '../../src/domain/time/localTime';
import { buildDeliveryLine } from './builders';
import { createSignedInClient } from './emulatorAccounts';
import { buildMachineReport, submitReport } from './submitReport';
import { createCompanyWithMachine, type CompanyWithMachine } from './testCompany';

/** Returns the time at `hour` UTC on the day `dayCount` days ago. */
export function getTimeDaysAgo(dayCount: number, hour = 9): number {
  return (Math.floor(Date.now() / DAY_MS) - dayCount) * DAY_MS + hour * HOUR_MS;
}

/** By default the visits are two days old and one hour apart. */
export async function submitRecentReports(
  fixture: CompanyWithMachine,
  author: User,
  reportFields: Partial<ReportContent>[],
): Promise<Report[]> {
  const client = await createSignedInClient(author);
  const reports = reportFields.map((fields, index) =>
    buildMachineReport(fixture, {
      userId: author.id,
      userName: author.displayName,
      startAt: getTimeDaysAgo(2, 9 + index),
      ...fields,
    }),
  );
  for (const report of reports) {
    await submitReport(client, report);
  }
  return reports;
}

/** Anna Weber has two reports, of 30 and 45 minutes, and Ben Okafor has one. */
export async function createCompanyWithThreeReports() {
  const fixture = await createCompanyWithMachine();
  const colleague = await fixture.company.addUser({ displayName: 'Ben Okafor' });
  const reports = await submitRecentReports(fixture, fixture.company.technician, [
    {
      startAt: getTimeDaysAgo(4),
      counterNow: 1200,
      deliveryLines: [buildDeliveryLine()],
      remarks: '=1+1',
    },
    {
      startAt: getTimeDaysAgo(3, 9),
      endAt: getTimeDaysAgo(3, 9.75),
      counterPrev: 1200,
      counterNow: 1450,
      deliveryLines: [
        buildDeliveryLine({ articleName: 'Cups', quantity: 200, unit: 'pcs', unitPrice: 0.05 }),
      ],
    },
  ]);
  await submitRecentReports(fixture, colleague, [{ counterPrev: 1450, counterNow: 1600 }]);
  return { ...fixture, reports };
}

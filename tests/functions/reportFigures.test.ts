import { collection, getDocsFromServer, query, where } from 'firebase/firestore';
import { callFunction } from '../../src/core/firebase/callFunction';
import { createShortKey } from '../../src/domain/summaries/weeklySummary';
import { DAY_MS } from '../../src/domain/time/localTime';
import { buildDeliveryLine } from '../support/builders';
import { readDocument } from '../support/emulatorDatabase';
import { createReportDocument, waitForSummary } from '../support/submitReport';
import { MONDAY_START_AT } from '../support/summaryBuilders';
import {
  createReportFixture,
  readSummary,
  type ReportFixture,
  type TestMachine,
} from './reportFixture';

const MONDAY_VISIT = {
  startAt: MONDAY_START_AT,
  counterPrev: 1200,
  counterNow: 1450,
  deliveryLines: [buildDeliveryLine({ quantity: 2 })],
};
const TUESDAY_VISIT = { startAt: MONDAY_START_AT + DAY_MS, counterPrev: 1200, counterNow: 1600 };

let fixture: ReportFixture;
let machine: TestMachine;

beforeEach(async () => {
  fixture = await createReportFixture();
  machine = await fixture.addMachine({ openingCounter: 1200, lastCounter: 1200 });
});

async function listUnitsSold() {
  return (await machine.listVisitRows()).map(row => row.effectiveUnitsSold);
}

it('counts 250 and 150 for two readings that one phone sealed offline', async () => {
  await machine.submitVisit(MONDAY_VISIT);
  await machine.submitVisit({ ...TUESDAY_VISIT, counterPrev: 1450 });

  expect(await listUnitsSold()).toEqual([250, 150]);
});

it("totals 400, not 650, when Monday's reading arrives after Tuesday's", async () => {
  const tuesday = await machine.submitVisit(TUESDAY_VISIT);

  await machine.submitVisit(MONDAY_VISIT);

  expect(await listUnitsSold()).toEqual([250, 150]);
  expect(await machine.readFields()).toMatchObject({ lastCounter: 1600 });
  expect(await readDocument('reports', tuesday.id)).toMatchObject({ unitsSold: 400 });
});

it("counts Monday's visit once after its reading is corrected to 1405", async () => {
  await machine.submitVisit(TUESDAY_VISIT);
  const { id: originalReportId } = await machine.submitVisit(MONDAY_VISIT);

  await machine.submitVisit({ ...MONDAY_VISIT, counterNow: 1405, originalReportId, revision: 1 });

  expect(await machine.listVisitRows()).toMatchObject([
    { effectiveUnitsSold: 205, minutes: 30, deliveryLines: [{ quantity: 2 }] },
    { effectiveUnitsSold: 195, minutes: 30, deliveryLines: [] },
  ]);
});

it('counts 150 for a second phone that confirms the same reset', async () => {
  const reset = { counterPrev: 1450, counterReset: true };

  await machine.submitVisit({ ...MONDAY_VISIT, ...reset, counterNow: 30 });
  await machine.submitVisit({ ...TUESDAY_VISIT, ...reset, counterNow: 180 });

  expect(await listUnitsSold()).toEqual([null, 150]);
});

it('supersedes an original that arrives after its correction', async () => {
  const { id } = machine.buildReport();
  const correction = await machine.submitVisit({ originalReportId: id, revision: 1 });

  await machine.submitVisit({ id });

  expect(await readSummary(id)).toMatchObject({ supersededByReportId: correction.id });
});

it('orders reports that arrive at once for one machine', async () => {
  const reports = Array.from({ length: 15 }, (_, dayIndex) =>
    machine.buildReport({
      startAt: MONDAY_START_AT + dayIndex * DAY_MS,
      counterPrev: 1200,
      counterNow: 1210 + dayIndex * 10,
    }),
  ).reverse();

  await Promise.all(reports.map(report => createReportDocument(fixture.technicianClient, report)));
  for (const report of reports) {
    await waitForSummary(report.id);
  }

  expect(await listUnitsSold()).toEqual(reports.map(() => 10));
  expect(await machine.readFields()).toMatchObject({
    lastCounter: 1350,
    averageVisitIntervalDays: 1,
    unitsSoldPerDay: 10,
  });
});

describe('the query for weeks with pending billing', () => {
  async function listPendingKeysByWeek(): Promise<string[][]> {
    const snapshot = await getDocsFromServer(
      query(
        collection(fixture.managerClient.firestore, 'weeklySummaries'),
        where('companyId', '==', fixture.company.id),
        where('billingPendingKeys', '!=', []),
      ),
    );
    return snapshot.docs.map(week => week.get('billingPendingKeys'));
  }

  it('names a correction instead of its unbilled original', async () => {
    const original = await machine.submitVisit();

    const correction = await machine.submitVisit({ originalReportId: original.id, revision: 1 });

    expect(await listPendingKeysByWeek()).toEqual([[createShortKey(correction.id)]]);
  });

  it('omits a week with nothing left to bill', async () => {
    const { id: reportId } = await machine.submitVisit();

    await callFunction(fixture.managerClient.functions, 'voidReport', { reportId, reason: 'Test' });

    expect(await listPendingKeysByWeek()).toEqual([]);
  });
});

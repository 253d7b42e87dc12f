import { callFunction } from '../../src/core/firebase/callFunction';
import type { FirebaseServices } from '../../src/core/services/appServices';
import type { BillingStatement } from '../../src/domain/billing/statement';
import { getReportNumber } from '../../src/domain/reports/reportNumber';
import type {
  CreateStatementRequest,
  CreateStatementResponse,
} from '../../src/domain/requests/createStatement';
import { listLineFigures } from '../support/billingLedger';
import { buildDeliveryLine } from '../support/builders';
import { createSignedInClient } from '../support/emulatorAccounts';
import { listDocuments } from '../support/emulatorDatabase';
import { createTestCompany } from '../support/testCompany';
import {
  createReportFixture,
  readSummary,
  type ReportFixture,
  type TestMachine,
} from './reportFixture';

const MONDAY_AT = Date.parse('2026-11-02T09:00Z');
const TUESDAY_AT = Date.parse('2026-11-03T09:00Z');
/** Concurrent transactions wait for each other's locks in the emulator. */
const CALL_TIMEOUT_MS = 80_000;

let fixture: ReportFixture;
let machine: TestMachine;

beforeEach(async () => {
  fixture = await createReportFixture();
  machine = await fixture.addMachine();
});

function requestStatements(
  client: FirebaseServices,
  request: Partial<CreateStatementRequest> = {},
) {
  return callFunction<CreateStatementRequest, CreateStatementResponse>(
    client.functions,
    'createStatement',
    { to: '2026-11-30', ...request },
    CALL_TIMEOUT_MS,
  );
}

function listStatements(): Promise<BillingStatement[]> {
  return listDocuments('billingStatements', fixture.company.id);
}

/** Bills as the manager and returns the stored statements of that run. */
async function runBilling(request?: Partial<CreateStatementRequest>): Promise<BillingStatement[]> {
  const { runId } = await requestStatements(fixture.managerClient, request);
  return (await listStatements()).filter(statement => statement.runId === runId);
}

it('stores a numbered statement that is complete in itself', async () => {
  const customer = await fixture.company.addCustomer({ customerNumber: '10001', city: 'Hamburg' });
  const article = await fixture.company.addArticle({ articleNumber: 'A-1010', price: 99 });
  const deliveryLines = [buildDeliveryLine({ articleId: article.id, unitPrice: 18.9 })];
  const reportNumber = getReportNumber(
    await machine.submitVisit({ customerId: customer.id, deliveryLines }),
  );

  expect(await runBilling({ customerId: customer.id })).toMatchObject([
    {
      schemaVersion: 1,
      statementNumber: 'S-000001',
      companyName: 'Elbe Kaffeeservice',
      customerName: 'Café Nord',
      customerNumber: '10001',
      customerAddress: 'Hamburg',
      createdAt: expect.any(Number),
      totalCents: 7725,
      lines: [
        { reportNumber, amountCents: 3000 },
        { reportNumber, amountCents: 4725, articleNumber: 'A-1010' },
      ],
    },
  ]);
});

it("marks the report as billed in the office's rows", async () => {
  await machine.submitVisit();

  const [statement] = await runBilling();

  expect(await machine.listVisitRows()).toMatchObject([{ statementId: statement.id }]);
});

it('audits the statement', async () => {
  await machine.submitVisit();

  const [statement] = await runBilling();

  expect(await fixture.listAuditEntries(statement.id)).toMatchObject([
    { action: 'statementCreated', userName: 'Jana Holt', details: { totalCents: 3000 } },
  ]);
});

it('bills a report once when two managers request it together', async () => {
  const secondClient = await createSignedInClient(
    await fixture.company.addUser({ role: 'manager' }),
  );
  await machine.submitVisit();

  await Promise.all([requestStatements(fixture.managerClient), requestStatements(secondClient)]);

  expect(await listStatements()).toMatchObject([{ statementNumber: 'S-000001', totalCents: 3000 }]);
});

it('puts a late report in the next statement and leaves the first unchanged', async () => {
  await machine.submitVisit({ startAt: TUESDAY_AT });
  const [firstStatement] = await runBilling();
  const lateReport = await machine.submitVisit({ startAt: MONDAY_AT });

  await runBilling();

  expect(await listStatements()).toMatchObject([
    firstStatement,
    { statementNumber: 'S-000002', lines: [{ reportId: lateReport.id }] },
  ]);
});

it('deducts the overlap with a billed report of the week before', async () => {
  const sundayReport = await machine.submitVisit({ startAt: Date.parse('2026-11-01T23:50+01:00') });
  const mondayReport = await machine.submitVisit({ startAt: Date.parse('2026-11-02T00:10+01:00') });
  await runBilling({ reportId: sundayReport.id });

  const [statement] = await runBilling({ reportId: mondayReport.id });

  expect(listLineFigures(statement)).toEqual([['charge', 20, 2000]]);
});

it('credits a corrected report and bills its correction', async () => {
  const original = await machine.submitVisit({ deliveryLines: [buildDeliveryLine()] });
  await runBilling();
  await machine.submitVisit({ originalReportId: original.id, revision: 1 });

  const [statement] = await runBilling();

  expect(listLineFigures(statement)).toEqual([
    ['credit', -30, -3000],
    ['credit', -2.5, -4725],
    ['charge', 30, 3000],
  ]);
});

it('credits a voided report once', async () => {
  const { id: reportId } = await machine.submitVisit();
  await runBilling();
  await callFunction(fixture.managerClient.functions, 'voidReport', {
    reportId,
    reason: 'Duplicate',
  });

  await runBilling();
  await runBilling();

  expect(await listStatements()).toMatchObject([{ totalCents: 3000 }, { totalCents: -3000 }]);
});

it('leaves a report with a missing price unbilled', async () => {
  const report = await machine.submitVisit({
    deliveryLines: [buildDeliveryLine({ unitPrice: null })],
  });

  expect(await runBilling()).toEqual([]);
  expect(await readSummary(report.id)).toMatchObject({ statementId: null });
});

it("bills nothing for another company's manager", async () => {
  const { id: reportId, customerId } = await machine.submitVisit();
  const otherClient = await createSignedInClient((await createTestCompany()).manager);

  const { statements } = await requestStatements(otherClient, { reportId, customerId });

  expect(statements).toEqual([]);
  expect(await readSummary(reportId)).toMatchObject({ statementId: null });
});

it.each([
  ['a technician', async () => fixture.company.technician],
  ['a deactivated manager', () => fixture.company.addUser({ role: 'manager', active: false })],
  [
    'a manager with an inactive subscription',
    async () => (await createTestCompany({ subscriptionActive: false })).manager,
  ],
])('refuses %s', async (_description, getUser) => {
  const client = await createSignedInClient(await getUser());

  await expect(requestStatements(client)).rejects.toMatchObject({
    code: 'functions/permission-denied',
  });
});

it('refuses a date that does not exist', async () => {
  await expect(runBilling({ to: '2026-02-30' })).rejects.toMatchObject({
    code: 'functions/invalid-argument',
  });
});

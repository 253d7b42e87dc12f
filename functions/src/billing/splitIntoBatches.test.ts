import { getCurrentPrices } from '../../../src/domain/billing/reportLines';
import type { ReportSummary } from '../../../src/domain/reports/reportSummary';
import { HOUR_MS } from '../../../src/domain/time/localTime';
import { BillingLedger } from '../../../tests/support/billingLedger';
import { buildCompany, buildDeliveryLine } from '../../../tests/support/builders';
import { buildReportSummary } from '../../../tests/support/summaryBuilders';
import { splitIntoBatches } from './splitIntoBatches';

const PRICES = getCurrentPrices(buildCompany(), []);

/** Each row has the most and longest lines that the form allows. Four of them fill a batch. */
function buildLargeRows(customerIds: string[]): ReportSummary[] {
  const line = buildDeliveryLine({ articleName: '豆'.repeat(120) });
  const fields = { machineQr: '機'.repeat(500), deliveryLines: Array(100).fill(line) };
  return customerIds.map((customerId, index) =>
    buildReportSummary({ ...fields, customerId, startAt: index * HOUR_MS }),
  );
}

it("keeps a customer's rows in one batch", () => {
  const rows = buildLargeRows(['b', 'a', 'b', 'a', 'a']);

  const batches = splitIntoBatches(rows, PRICES);

  expect(batches.map(batch => batch.map(row => row.customerId))).toEqual([
    ['a', 'a', 'a'],
    ['b', 'b'],
  ]);
});

it('splits a large customer into statements below 1 MiB', () => {
  const rows = buildLargeRows(Array(10).fill('customer-1'));

  const statements = splitIntoBatches(rows, PRICES).flatMap(batch => {
    const ledger = new BillingLedger();
    batch.forEach(row => ledger.addReport(row));
    return ledger.runBilling();
  });

  const byteLengths = statements.map(statement => Buffer.byteLength(JSON.stringify(statement)));
  expect(statements.flatMap(statement => statement.lines)).toHaveLength(10 * 101);
  expect(Math.max(...byteLengths)).toBeLessThan(1024 * 1024);
});

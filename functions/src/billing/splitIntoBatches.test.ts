import { getCurrentPrices } from '../../../src/domain/billing/reportLines';
import type { ReportSummary } from '../../../src/domain/reports/reportSummary';
import { HOUR_MS } from '../../../src/domain/time/localTime';
import { BillingLedger } from '../../../tests/support/billingLedger';
import { buildCompany, buildDeliveryLine } from '../../../tests/support/builders';
import { buildReportSummary } from '../../../tests/support/summaryBuilders';
import { splitIntoBatches } from './splitIntoBatches';

const PRICES = getCurrentPrices(buildCompany(), []);

function buildRows(rowCount: number, getOverrides: (index: number) => Partial<ReportSummary>) {
  return Array.from({ length: rowCount }, (_, index) =>
    buildReportSummary({ startAt: index * HOUR_MS, ...getOverrides(index) }),
  );
}

it('puts all rows of at most 30 customers in a batch', () => {
  const rows = buildRows(70, index => ({ customerId: `customer-${index % 35}` }));

  expect(splitIntoBatches(rows, PRICES).map(batch => batch.length)).toEqual([60, 10]);
});

it('splits a large customer into statements below 1 MiB', () => {
  const line = buildDeliveryLine({ articleName: '豆'.repeat(120) });
  const deliveryLines = Array.from({ length: 100 }, () => line);
  const rows = buildRows(10, () => ({ machineQr: '機'.repeat(500), deliveryLines }));

  const statements = splitIntoBatches(rows, PRICES).flatMap(batch => {
    const ledger = new BillingLedger();
    batch.forEach(row => ledger.addReport(row));
    return ledger.runBilling();
  });

  const byteLengths = statements.map(statement => Buffer.byteLength(JSON.stringify(statement)));
  expect(statements.flatMap(statement => statement.lines)).toHaveLength(10 * 101);
  expect(Math.max(...byteLengths)).toBeLessThan(1024 * 1024);
});

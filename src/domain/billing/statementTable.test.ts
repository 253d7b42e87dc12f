import { BillingLedger } from '../../../tests/support/billingLedger';
import { buildArticle, buildCustomer, buildDeliveryLine } from '../../../tests/support/builders';
import { getReportNumber } from '../reports/reportNumber';
import { buildStatementTable } from './statementTable';

it('exports each line with its statement, customer, report and article numbers', () => {
  const ledger = new BillingLedger();
  const line = buildDeliveryLine();
  const report = ledger.addReport({ deliveryLines: [line] });
  ledger.customers = [buildCustomer({ id: report.customerId, customerNumber: '00417' })];
  ledger.articles = [buildArticle({ id: line.articleId, articleNumber: 'A-1010' })];

  const { columns, rows } = buildStatementTable(ledger.runBilling());

  const records = rows.map(row =>
    Object.fromEntries(columns.map(({ header }, index) => [header, row[index]])),
  );
  expect(records).toMatchObject([
    { Item: 'Time on site', Quantity: 30, Unit: 'min', Price: 60, 'Price per': 'h', Amount: 30 },
    {
      Statement: 'S-000001',
      'Statement date': new Date('2027-01-01'),
      'Customer number': '00417',
      Report: getReportNumber(report),
      'Article number': 'A-1010',
      Quantity: 2.5,
      Price: 18.9,
      Amount: 47.25,
      Currency: 'EUR',
    },
  ]);
});

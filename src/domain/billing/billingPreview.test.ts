import { BillingLedger, listLineFigures } from '../../../tests/support/billingLedger';
import { buildArticle, buildCustomer, buildDeliveryLine } from '../../../tests/support/builders';

/** 2.5 kg at €18.90. */
const SEALED_LINE = buildDeliveryLine();
const UNPRICED_LINE = buildDeliveryLine({ unitPrice: null });

let ledger: BillingLedger;

beforeEach(() => {
  ledger = new BillingLedger();
});

function setCurrentPrice(price: number): void {
  ledger.articles = [buildArticle({ id: SEALED_LINE.articleId, price })];
}

function listBilledReportIds(request: Parameters<BillingLedger['runBilling']>[0]): string[] {
  return ledger.runBilling(request).flatMap(({ lines }) => lines.map(line => line.reportId));
}

describe('prices', () => {
  it('bills the sealed amounts after a customer is renamed and an article repriced', () => {
    const { customerId } = ledger.addReport({ deliveryLines: [SEALED_LINE] });
    ledger.customers = [buildCustomer({ id: customerId, name: 'Café Süd' })];
    ledger.company.hourlyRate = 90;
    setCurrentPrice(25);

    expect(listLineFigures(ledger.runBilling()[0])).toEqual([
      ['charge', 30, 3000],
      ['charge', 2.5, 4725],
    ]);
  });

  it('uses the current price and rate where none was sealed', () => {
    ledger.addReport({ hourlyRate: null, deliveryLines: [UNPRICED_LINE] });
    ledger.company.hourlyRate = 90;
    setCurrentPrice(20);

    expect(ledger.runBilling()[0].totalCents).toBe(4500 + 5000);
  });

  it('keeps a sealed price and rate of zero', () => {
    ledger.addReport({ hourlyRate: 0, deliveryLines: [buildDeliveryLine({ unitPrice: 0 })] });
    setCurrentPrice(20);

    expect(ledger.runBilling()[0].totalCents).toBe(0);
  });

  it('totals the rounded lines', () => {
    const halfCentLine = buildDeliveryLine({ quantity: 1, unitPrice: 0.005 });
    ledger.addReport({ hourlyRate: 0, deliveryLines: [halfCentLine, halfCentLine] });

    expect(ledger.runBilling()[0].totalCents).toBe(2);
  });

  it('shows a missing price as missing and leaves its report out of the total', () => {
    ledger.addReport({ deliveryLines: [UNPRICED_LINE] });

    expect(ledger.previewRun()).toMatchObject([
      {
        content: { lines: [], totalCents: 0 },
        unpricedReports: [
          { lines: [{ amountCents: 3000 }, { unitPrice: null, amountCents: null }] },
        ],
      },
    ]);
  });

  it('leaves a report unbilled until its missing rate is set', () => {
    ledger.addReport({ hourlyRate: null });
    ledger.company.hourlyRate = null;
    expect(ledger.runBilling()).toEqual([]);

    ledger.company.hourlyRate = 50;
    expect(ledger.runBilling()[0].totalCents).toBe(2500);
  });
});

describe('currencies', () => {
  it('creates one statement for each sealed currency', () => {
    ledger.addReport({ currency: 'EUR' });
    ledger.addReport({ currency: 'CHF', hourlyRate: 80, userId: 'user-2' });

    expect(ledger.runBilling()).toMatchObject([
      { currency: 'CHF', totalCents: 4000 },
      { currency: 'EUR', totalCents: 3000 },
    ]);
  });

  it('does not complete sealed amounts with a current price in another currency', () => {
    ledger.addReport({ currency: 'CHF', deliveryLines: [UNPRICED_LINE] });
    setCurrentPrice(20);

    expect(ledger.runBilling()).toEqual([]);
  });

  it('bills a report that sealed no amount in the current currency', () => {
    ledger.addReport({ currency: 'CHF', hourlyRate: null });

    expect(ledger.runBilling()).toMatchObject([{ currency: 'EUR', totalCents: 3000 }]);
  });
});

describe('selection', () => {
  it('ends at the local visit date', () => {
    const octoberReport = ledger.addReport({ startAt: Date.parse('2026-10-31T22:30Z') });
    ledger.addReport({ startAt: Date.parse('2026-10-31T23:30Z') });

    expect(listBilledReportIds({ to: '2026-10-31' })).toEqual([octoberReport.id]);
  });

  it('covers only the requested customer', () => {
    ledger.addReport();
    const report = ledger.addReport({ customerId: 'customer-2' });

    expect(listBilledReportIds({ customerId: 'customer-2' })).toEqual([report.id]);
  });

  it('covers only the requested report', () => {
    ledger.addReport();
    const report = ledger.addReport();

    expect(listBilledReportIds({ reportId: report.id })).toEqual([report.id]);
  });

  it('omits a report that arrived after the preview', () => {
    const previewedReportIds = [ledger.addReport().id];
    ledger.addReport();

    expect(listBilledReportIds({ previewedReportIds })).toEqual(previewedReportIds);
  });

  it('omits a mismatching report', () => {
    ledger.addReport({ verificationStatus: 'mismatch' });

    expect(ledger.previewRun()).toEqual([]);
  });
});

describe('credits', () => {
  it('credits the original when only its correction is requested', () => {
    const original = ledger.addReport({ deliveryLines: [SEALED_LINE] });
    ledger.runBilling();
    const deliveryLines = [buildDeliveryLine({ quantity: 1 })];
    const correction = ledger.addReport({
      originalReportId: original.id,
      revision: 1,
      deliveryLines,
    });

    expect(listLineFigures(ledger.runBilling({ reportId: correction.id })[0])).toEqual([
      ['credit', -30, -3000],
      ['credit', -2.5, -4725],
      ['charge', 30, 3000],
      ['charge', 1, 1890],
    ]);
  });

  it('credits a voided report at the price that was billed', () => {
    const report = ledger.addReport({ deliveryLines: [UNPRICED_LINE] });
    setCurrentPrice(20);
    ledger.runBilling();
    setCurrentPrice(99);
    ledger.voidReport(report.id);

    expect(ledger.runBilling()[0].totalCents).toBe(-8000);
  });

  it('credits nothing for a report that was voided before it was billed', () => {
    ledger.voidReport(ledger.addReport().id);

    expect(ledger.previewRun()).toEqual([]);
  });
});

describe('statements', () => {
  it('numbers the statements of a run by customer name', () => {
    ledger.addReport({ customerId: 'customer-1', customerName: 'Zoo' });
    ledger.addReport({ customerId: 'customer-2', customerName: 'Ärztehaus' });

    expect(ledger.runBilling()).toMatchObject([
      { statementNumber: 'S-000001', customerName: 'Ärztehaus' },
      { statementNumber: 'S-000002', customerName: 'Zoo' },
    ]);
  });

  it('states the effective units sold', () => {
    ledger.addReport({
      startAt: Date.parse('2026-11-02T09:00Z'),
      counterPrev: 1200,
      counterNow: 1450,
    });
    ledger.addReport({
      startAt: Date.parse('2026-11-03T09:00Z'),
      counterPrev: 1200,
      counterNow: 1600,
    });

    expect(ledger.runBilling()[0].unitsSold).toBe(400);
  });
});

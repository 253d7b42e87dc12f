import { BillingLedger, listLineFigures } from '../../../tests/support/billingLedger';
import type { ReportSummary } from '../reports/reportSummary';

let ledger: BillingLedger;

beforeEach(() => {
  ledger = new BillingLedger();
});

function addVisit(startTime: string, endTime: string, overrides: Partial<ReportSummary> = {}) {
  const [startAt, endAt] = [startTime, endTime].map(time => Date.parse(`2026-11-02T${time}Z`));
  return ledger.addReport({ startAt, endAt, ...overrides });
}

it('bills overlapping time on the visit that started first', () => {
  addVisit('09:20', '09:50');
  addVisit('09:00', '09:30');

  expect(ledger.runBilling()[0].lines).toMatchObject([
    { quantity: 30, amountCents: 3000, description: 'Time on site' },
    { quantity: 20, amountCents: 2000, description: 'Time on site, less 10 min overlap' },
  ]);
});

it.each([{ userId: 'user-2' }, { customerId: 'customer-2' }])(
  'bills the same time in full for %o',
  overrides => {
    addVisit('09:00', '09:30');
    addVisit('09:00', '09:30', overrides);

    expect(ledger.runBilling().flatMap(listLineFigures)).toEqual([
      ['charge', 30, 3000],
      ['charge', 30, 3000],
    ]);
  },
);

it('does not bill time that an earlier statement covers', () => {
  addVisit('09:00', '09:30');
  ledger.runBilling();
  addVisit('09:20', '09:50');

  expect(listLineFigures(ledger.runBilling()[0])).toEqual([['charge', 20, 2000]]);
});

it('adjusts a billed visit when a late report started before it', () => {
  addVisit('09:20', '09:50');
  ledger.runBilling();
  addVisit('09:00', '09:30');

  expect(listLineFigures(ledger.runBilling()[0])).toEqual([
    ['charge', 30, 3000],
    ['adjustment', -30, -3000],
    ['adjustment', 20, 2000],
  ]);
});

it('moves the overlap of a credited visit to the visit that remains', () => {
  const firstVisit = addVisit('09:00', '09:30');
  addVisit('09:20', '09:50');
  ledger.runBilling();
  ledger.voidReport(firstVisit.id);

  expect(listLineFigures(ledger.runBilling()[0])).toEqual([
    ['credit', -30, -3000],
    ['adjustment', -20, -2000],
    ['adjustment', 30, 3000],
  ]);
});

it('deducts no time for a visit that stays unbilled', () => {
  ledger.company.hourlyRate = null;
  addVisit('09:00', '09:30', { hourlyRate: null });
  addVisit('09:20', '09:50');

  expect(listLineFigures(ledger.runBilling()[0])).toEqual([['charge', 30, 3000]]);
});

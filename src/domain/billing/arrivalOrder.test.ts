import fc from 'fast-check';
import { BillingLedger } from '../../../tests/support/billingLedger';
import { buildDeliveryLine } from '../../../tests/support/builders';
import type { ReportSummary } from '../reports/reportSummary';
import type { CreateStatementRequest } from '../requests/createStatement';
import { MINUTE_MS } from '../time/localTime';

const PROPERTY_OPTIONS = { seed: 20_261_102, numRuns: 300 };
/** 23:00 local time on a Sunday, so that the visits span two dates and two weeks. */
const FIRST_START_AT = Date.parse('2026-11-01T22:00:00Z');

const customerIdArbitrary = fc.constantFrom('customer-1', 'customer-1', 'customer-2');

const versionArbitrary = fc.record({
  startMinute: fc.nat(120),
  minutes: fc.integer({ min: 1, max: 60 }),
  rateCents: fc.constantFrom(5850, 6199),
  cupCount: fc.integer({ min: 1, max: 99 }),
  counterNow: fc.nat(2000),
  counterReset: fc.boolean(),
});

const visitArbitrary = fc.record({
  userId: fc.constantFrom('user-1', 'user-1', 'user-2'),
  customerId: customerIdArbitrary,
  machineQr: fc.constantFrom('M-1', 'M-2'),
  versions: fc.array(versionArbitrary, { minLength: 1, maxLength: 3 }),
  isVoided: fc.constantFrom(false, false, false, true),
});

const reportsArbitrary = fc.array(visitArbitrary, { minLength: 2, maxLength: 8 }).map(visits =>
  visits.flatMap(({ versions, isVoided, ...visit }, visitIndex) =>
    versions.map((version, revision) => ({
      ...visit,
      ...version,
      id: `report-${visitIndex}-${revision}`,
      originalReportId: revision > 0 ? `report-${visitIndex}-0` : null,
      revision,
      isVoided: isVoided && revision === versions.length - 1,
      isEffective: !isVoided && revision === versions.length - 1,
    })),
  ),
);

type ModelReport = (typeof reportsArbitrary extends fc.Arbitrary<infer List>
  ? List
  : never)[number];
type BillingRequest = Partial<CreateStatementRequest>;
type LedgerEvent = { report: ModelReport } | { request: BillingRequest };

/** A voided report has two events: the first is its arrival and the second voids it. */
const scenarioArbitrary = reportsArbitrary.chain(reports => {
  const requestArbitrary = fc.oneof<fc.Arbitrary<BillingRequest>[]>(
    fc.constantFrom({}, { to: '2026-11-01' }),
    fc.record({ customerId: customerIdArbitrary }),
    fc.record({ reportId: fc.constantFrom(...reports.map(report => report.id)) }),
  );
  return fc.array(requestArbitrary, { minLength: 2, maxLength: 10 }).chain(requests => {
    const events: LedgerEvent[] = [
      ...[...reports, ...reports.filter(report => report.isVoided)].map(report => ({ report })),
      ...requests.map(request => ({ request })),
    ];
    return fc.record({
      reports: fc.constant(reports),
      events: fc.shuffledSubarray(events, { minLength: events.length }),
    });
  });
});

function toSummaryFields(report: ModelReport): Partial<ReportSummary> {
  const startAt = FIRST_START_AT + report.startMinute * MINUTE_MS;
  return {
    ...report,
    startAt,
    endAt: startAt + report.minutes * MINUTE_MS,
    counterPrev: report.counterReset ? 2001 : 0,
    hourlyRate: report.rateCents / 100,
    deliveryLines: [buildDeliveryLine({ quantity: report.cupCount, unitPrice: 0.065 })],
  };
}

/** Applies `events` and then bills whatever is left. */
function replayEvents(events: LedgerEvent[]): BillingLedger {
  const ledger = new BillingLedger();
  for (const event of events) {
    if ('request' in event) {
      ledger.runBilling(event.request);
    } else if (ledger.rows.some(row => row.id === event.report.id)) {
      ledger.voidReport(event.report.id);
    } else {
      ledger.addReport(toSummaryFields(event.report));
    }
  }
  ledger.runBilling();
  return ledger;
}

function listEffectiveReports(reports: ModelReport[]): ModelReport[] {
  return reports
    .filter(report => report.isEffective)
    .sort((first, second) => first.startMinute - second.startMinute);
}

/** Computes each report's cents minute by minute, without the code under test. */
function calculateExpectedCents(reports: ModelReport[]): Record<string, number> {
  const centsByReportId = Object.fromEntries(reports.map(report => [report.id, 0]));
  const coveredMinutes = new Set<string>();
  for (const report of listEffectiveReports(reports)) {
    const previousSize = coveredMinutes.size;
    for (let offset = 0; offset < report.minutes; offset++) {
      coveredMinutes.add(`${report.userId}/${report.customerId}/${report.startMinute + offset}`);
    }
    const timeCents = Math.round(((coveredMinutes.size - previousSize) * report.rateCents) / 60);
    centsByReportId[report.id] = timeCents + Math.round(report.cupCount * 6.5);
  }
  return centsByReportId;
}

function sumBilledCents({ rows, statements }: BillingLedger): Record<string, number> {
  const centsByReportId = Object.fromEntries(rows.map(row => [row.id, 0]));
  for (const line of statements.flatMap(statement => statement.lines)) {
    centsByReportId[line.reportId] += line.amountCents;
  }
  return centsByReportId;
}

function sumUnitsSold({ rows }: BillingLedger): number {
  return rows.reduce((total, row) => total + (row.effectiveUnitsSold ?? 0), 0);
}

describe('for any order of reports, corrections, voids and billing runs', () => {
  it('the statements sum to each effective report exactly once', () => {
    fc.assert(
      fc.property(scenarioArbitrary, ({ reports, events }) => {
        expect(sumBilledCents(replayEvents(events))).toEqual(calculateExpectedCents(reports));
      }),
      PROPERTY_OPTIONS,
    );
  });

  it('the units sold equal those of the effective reports arriving in visit order', () => {
    fc.assert(
      fc.property(scenarioArbitrary, ({ reports, events }) => {
        const orderedEvents = listEffectiveReports(reports).map(report => ({ report }));

        expect(sumUnitsSold(replayEvents(events))).toBe(sumUnitsSold(replayEvents(orderedEvents)));
      }),
      PROPERTY_OPTIONS,
    );
  });
});

import fc from 'fast-check';
import { buildVisitSummary } from '../../../tests/support/summaryBuilders';
import type { ReportSummary } from '../reports/reportSummary';
import { deriveMachineVisitFields, RECENT_VISIT_COUNT } from './machineVisitFields';
import { planSummaryChange, type MachineHistory } from './planSummaryChange';
import { getVisitKey, reconcileSummaries } from './reconcileSummaries';
import { listEffectiveVisits } from './visitOrder';

const OPENING_COUNTER = 1000;
const PROPERTY_OPTIONS = { seed: 20270108, numRuns: 150 };

function createFakeHistory(summaries: ReportSummary[]): MachineHistory {
  const visits = listEffectiveVisits(summaries).reverse();
  return {
    openingCounter: OPENING_COUNTER,
    listVersions: async visitKey => summaries.filter(summary => getVisitKey(summary) === visitKey),
    listVisitsFrom: async startAt => visits.filter(visit => visit.startAt >= startAt),
    listVisitsBefore: async (startAt, limit) =>
      visits.filter(visit => visit.startAt < startAt).slice(0, limit),
  };
}

/** Applies each arrival as the trigger does, then each void as the callable does. */
async function applyArrivals(arrivals: ReportSummary[]) {
  const summariesById = new Map<string, ReportSummary>();
  let visitFields = deriveMachineVisitFields([], OPENING_COUNTER);
  const changes = [
    ...arrivals.map(summary => ({ ...summary, voidedAt: null })),
    ...arrivals.filter(summary => summary.voidedAt !== null),
  ];
  for (const change of changes) {
    const plan = await planSummaryChange(change, createFakeHistory([...summariesById.values()]));
    plan.summariesToWrite.forEach(summary => summariesById.set(summary.id, summary));
    visitFields = plan.visitFields;
  }
  return { summariesById, visitFields };
}

function shuffleSummaries(summaries: ReportSummary[]) {
  return fc.shuffledSubarray(summaries, { minLength: summaries.length });
}

/** Narrow ranges make equal start times, stale resets and backward readings frequent. */
const versionArbitrary = fc.record({
  dayIndex: fc.nat(20),
  counterPrev: fc.nat(8),
  counterNow: fc.nat(8),
  userId: fc.constantFrom('user-1', 'user-1', 'user-2'),
  verificationStatus: fc.constantFrom('verified', 'verified', 'fileMissing', 'mismatch'),
  voidedAt: fc.constantFrom(null, null, null, null, 1),
});

const irregularHistoryArbitrary = fc
  .array(fc.array(versionArbitrary, { minLength: 1, maxLength: 3 }), {
    maxLength: 2 * RECENT_VISIT_COUNT,
    size: 'max',
  })
  .map(visits =>
    visits.flatMap((versions, visitIndex) =>
      versions.map(({ dayIndex, ...fields }, revision) =>
        buildVisitSummary(dayIndex, {
          ...fields,
          id: `visit-${visitIndex}-${revision}`,
          originalReportId: revision === 0 ? null : `visit-${visitIndex}-0`,
          revision,
          counterReset: fields.counterNow < fields.counterPrev,
        }),
      ),
    ),
  );

it('gives the visit-order result for any arrival order of readings, resets and corrections', async () => {
  await fc.assert(
    fc.asyncProperty(irregularHistoryArbitrary.chain(shuffleSummaries), async arrivals => {
      const expectedSummaries = reconcileSummaries(
        [...arrivals].sort((first, second) => first.startAt - second.startAt),
      );

      const { summariesById, visitFields } = await applyArrivals(arrivals);

      expect(expectedSummaries.map(({ id }) => summariesById.get(id))).toEqual(expectedSummaries);
      expect(visitFields).toEqual(deriveMachineVisitFields(expectedSummaries, OPENING_COUNTER));
    }),
    PROPERTY_OPTIONS,
  );
});

it('totals the rise of the counter when every phone knew only the opening reading', async () => {
  const risingHistoryArbitrary = fc
    .array(fc.integer({ min: OPENING_COUNTER, max: 9000 }), { minLength: 1 })
    .map(readings =>
      [...readings]
        .sort((first, second) => first - second)
        .map((counterNow, dayIndex) =>
          buildVisitSummary(dayIndex, { counterPrev: OPENING_COUNTER, counterNow }),
        ),
    );

  await fc.assert(
    fc.asyncProperty(risingHistoryArbitrary.chain(shuffleSummaries), async arrivals => {
      const { summariesById } = await applyArrivals(arrivals);

      const total = [...summariesById.values()].reduce(
        (sum, summary) => sum + (summary.effectiveUnitsSold ?? 0),
        0,
      );
      expect(total).toBe(Math.max(...arrivals.map(visit => visit.counterNow)) - OPENING_COUNTER);
    }),
    PROPERTY_OPTIONS,
  );
});

it('writes only a late report and the visit that follows it', async () => {
  const [first, late, ...following] = [0, 1, 2, 3].map(dayIndex =>
    buildVisitSummary(dayIndex, { counterNow: 100 * dayIndex }),
  );
  const history = createFakeHistory(reconcileSummaries([first, ...following]));

  const { summariesToWrite } = await planSummaryChange(late, history);

  expect(summariesToWrite.map(summary => summary.id)).toEqual([late.id, following[0].id]);
});

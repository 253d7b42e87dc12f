import { buildVisitSummary } from '../../../tests/support/summaryBuilders';
import type { ReportSummary } from '../reports/reportSummary';
import { reconcileSummaries } from './reconcileSummaries';

const original = buildVisitSummary(1, { id: 'original', counterPrev: 1200, counterNow: 1450 });
const POWER_FAULT = { powerOk: false, powerNote: 'Loose plug' };

function buildCorrection(overrides: Partial<ReportSummary> = {}, dayIndex = 1): ReportSummary {
  const fields = { id: 'correction', originalReportId: original.id, revision: 1 };
  return buildVisitSummary(dayIndex, {
    ...fields,
    counterPrev: 1200,
    counterNow: 1405,
    ...overrides,
  });
}

function listUnitsSold(summaries: ReportSummary[]) {
  return reconcileSummaries(summaries).map(summary => summary.effectiveUnitsSold);
}

function listSupersedingIds(summaries: ReportSummary[]) {
  return reconcileSummaries(summaries).map(summary => summary.supersededByReportId);
}

describe('units sold', () => {
  it('keeps the sealed value without a preceding report', () => {
    expect(listUnitsSold([original])).toEqual([250]);
  });

  it('measures from the preceding visit, not from the reading that the phone knew', () => {
    const laterVisit = buildVisitSummary(2, { counterPrev: 1200, counterNow: 1600 });

    expect(listUnitsSold([laterVisit, original])).toEqual([150, 250]);
  });

  it('is empty and flagged after a reset', () => {
    const reset = buildVisitSummary(2, { counterPrev: 1450, counterNow: 30, counterReset: true });

    expect(reconcileSummaries([original, reset])[1]).toMatchObject({
      effectiveUnitsSold: null,
      openFlags: ['counterReset'],
    });
  });

  it('is an ordinary difference for a reset confirmed against a stale reading', () => {
    const reset = buildVisitSummary(2, { counterPrev: 1450, counterNow: 30, counterReset: true });
    const stale = buildVisitSummary(3, { counterPrev: 1450, counterNow: 180, counterReset: true });

    expect(reconcileSummaries([reset, stale])[1]).toMatchObject({
      effectiveUnitsSold: 150,
      openFlags: [],
    });
  });

  it('is empty and flagged when the reading runs backwards', () => {
    const lowerReading = buildVisitSummary(2, { counterPrev: 1200, counterNow: 1300 });

    expect(reconcileSummaries([original, lowerReading])[1]).toMatchObject({
      effectiveUnitsSold: null,
      openFlags: ['counterBackwards'],
    });
  });

  it('orders visits with the same start by their reading', () => {
    const twin = buildVisitSummary(1, { id: 'a', counterPrev: 1200, counterNow: 1460 });

    expect(listUnitsSold([twin, original])).toEqual([10, 250]);
  });

  it.each<Partial<ReportSummary>>([{ voidedAt: 1 }, { verificationStatus: 'mismatch' }])(
    'skips a report with %j',
    state => {
      const laterVisit = buildVisitSummary(3, { counterPrev: 9000, counterNow: 9100 });
      const skippedVisit = buildVisitSummary(2, { counterPrev: 1450, counterNow: 9000, ...state });

      expect(listUnitsSold([original, skippedVisit, laterVisit])).toEqual([250, null, 7650]);
    },
  );
});

describe('corrections', () => {
  it('lets the highest revision supersede every other version', () => {
    const second = buildCorrection({ id: 'a-second', revision: 2 });

    expect(listSupersedingIds([second, original, buildCorrection()])).toEqual([
      null,
      second.id,
      second.id,
    ]);
  });

  it('decides between equal revisions by id', () => {
    const versions = [buildCorrection({ id: 'b' }), buildCorrection({ id: 'a' })];

    expect(listSupersedingIds(versions)).toEqual([null, 'b']);
  });

  it('counts a correction whose original has not arrived', () => {
    expect(listUnitsSold([buildCorrection()])).toEqual([205]);
  });

  it('moves the visit to the start time of its correction', () => {
    const otherVisit = buildVisitSummary(2, { counterPrev: 1200, counterNow: 1300 });

    expect(listUnitsSold([original, otherVisit, buildCorrection({}, 3)])).toEqual([null, 100, 105]);
  });

  it.each<Partial<ReportSummary>>([{ userId: 'user-2' }, { verificationStatus: 'mismatch' }])(
    'ignores a correction with %j',
    fields => {
      expect(listSupersedingIds([original, buildCorrection(fields)])).toEqual([null, null]);
    },
  );

  it('does not revive a voided visit with a later correction', () => {
    expect(listUnitsSold([{ ...original, voidedAt: 1 }, buildCorrection()])).toEqual([null, null]);
  });

  it('cancels the whole visit when its correction is voided', () => {
    expect(listUnitsSold([original, buildCorrection({ voidedAt: 1 })])).toEqual([null, null]);
  });
});

describe('open flags', () => {
  it.each<[string, Partial<ReportSummary>, string[]]>([
    ['a power fault', POWER_FAULT, ['powerFault']],
    ['a lighting fault', { lightingOk: false }, ['lightingFault']],
    ['a missing file', { verificationStatus: 'fileMissing' }, ['fileMissing']],
    ['a mismatch with a fault', { ...POWER_FAULT, verificationStatus: 'mismatch' }, ['mismatch']],
    ['a resolved fault', { ...POWER_FAULT, resolvedFlags: ['powerFault'] }, []],
    ['a voided report with a fault', { ...POWER_FAULT, voidedAt: 1 }, []],
  ])('derives the flags of %s', (_, fields, expectedFlags) => {
    expect(reconcileSummaries([{ ...original, ...fields }])[0].openFlags).toEqual(expectedFlags);
  });

  it('closes the flags of a superseded report', () => {
    const [superseded] = reconcileSummaries([{ ...original, ...POWER_FAULT }, buildCorrection()]);

    expect(superseded.openFlags).toEqual([]);
  });
});

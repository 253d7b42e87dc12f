import { buildVisitSummary } from '../../../tests/support/summaryBuilders';
import {
  calculateAverageVisitIntervalDays,
  deriveMachineVisitFields,
  RECENT_VISIT_COUNT,
} from './machineVisitFields';

function buildVisits(dayIndexes: number[]) {
  return dayIndexes.map(dayIndex => buildVisitSummary(dayIndex));
}

describe('deriveMachineVisitFields', () => {
  it('takes the last reading from the latest effective visit', () => {
    const latest = buildVisitSummary(5, { counterNow: 1600 });
    const voided = buildVisitSummary(9, { counterNow: 9000, voidedAt: 1 });

    expect(deriveMachineVisitFields([latest, voided, buildVisitSummary(1)], 100)).toMatchObject({
      lastCounter: 1600,
      lastVisitAt: latest.startAt,
      lastVisit: { reportId: latest.id },
    });
  });

  it('falls back to the opening counter without an effective visit', () => {
    const fields = deriveMachineVisitFields([buildVisitSummary(1, { voidedAt: 1 })], 100);

    expect(fields).toMatchObject({ lastCounter: 100, lastVisitAt: null, lastVisit: null });
  });

  it('leaves an interval without a figure out of the units sold per day', () => {
    const visits = [
      buildVisitSummary(0, { effectiveUnitsSold: 999 }),
      buildVisitSummary(10, { effectiveUnitsSold: 200 }),
      buildVisitSummary(40, { effectiveUnitsSold: null }),
      buildVisitSummary(45, { effectiveUnitsSold: 250 }),
    ];

    expect(deriveMachineVisitFields(visits, null).unitsSoldPerDay).toBe(30);
  });

  it('averages the interval over recent visits only', () => {
    const weeklyDays = Array.from({ length: RECENT_VISIT_COUNT }, (_, index) => 300 + index * 7);

    const fields = deriveMachineVisitFields(buildVisits([0, ...weeklyDays]), null);

    expect(fields.averageVisitIntervalDays).toBe(7);
  });
});

describe('calculateAverageVisitIntervalDays', () => {
  it('counts several visits on one date once', () => {
    expect(calculateAverageVisitIntervalDays(buildVisits([15, 0, 7, 7]))).toBe(7.5);
  });

  it('has no value for a single date', () => {
    expect(calculateAverageVisitIntervalDays(buildVisits([3, 3]))).toBeNull();
  });
});

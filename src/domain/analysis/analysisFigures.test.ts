import { buildReportSummary } from '../../../tests/support/summaryBuilders';
import type { ReportSummary } from '../reports/reportSummary';
import { analyzeMachines } from './machineAnalysis';
import { calculateTotals, sumUnitsSold } from './reportTotals';
import { analyzeTechnicians } from './technicianAnalysis';
import { buildTimeSeries } from './timeSeries';
import { listWorkingDays, listWorkingMonths } from './workingHours';

/** `start` and `end` are wall-clock times in Berlin in winter. */
function buildVisit(
  userId: string,
  machineQr: string,
  start: string,
  end: string,
  overrides: Partial<ReportSummary> = {},
) {
  return buildReportSummary({
    userId,
    userName: userId,
    machineQr,
    startAt: Date.parse(`2026-${start}+01:00`),
    endAt: Date.parse(`2026-${end}+01:00`),
    ...overrides,
  });
}

function buildLine(quantity: number, unit: string) {
  return { articleId: unit, articleName: unit, quantity, unit, unitPrice: null };
}

const REPAIR = { activities: ['repair'], activityLabels: ['Repair'] };

// The expected values below are worked out on paper from these seven reports.
const ROWS = [
  buildVisit('anna', 'A', '11-02T09:00', '11-02T09:30', { deliveryLines: [buildLine(2.5, 'kg')] }),
  buildVisit('anna', 'B', '11-02T09:20', '11-02T10:00', {
    effectiveUnitsSold: 40,
    deliveryLines: [buildLine(1, 'kg'), buildLine(200, 'pcs')],
  }),
  buildVisit('anna', 'A', '11-12T14:00', '11-12T14:20', { effectiveUnitsSold: 250, ...REPAIR }),
  buildVisit('ben', 'A', '12-01T00:30', '12-01T01:15', { effectiveUnitsSold: 150 }),
  buildVisit('anna', 'A', '11-12T14:00', '11-12T15:00', {
    effectiveUnitsSold: 999,
    supersededByReportId: 'correction',
  }),
  buildVisit('ben', 'C', '11-20T08:00', '11-20T09:00', { effectiveUnitsSold: 999, voidedAt: 1 }),
  buildVisit('ben', 'C', '11-21T08:00', '11-21T09:00', {
    effectiveUnitsSold: 999,
    verificationStatus: 'mismatch',
  }),
];

it('totals only the effective reports', () => {
  expect(calculateTotals(ROWS)).toEqual({
    visitCount: 4,
    minutes: 125,
    unitsSold: 440,
    machineCount: 2,
  });
});

describe('analyzeTechnicians', () => {
  const [anna, ben] = analyzeTechnicians(ROWS);

  it('counts visits, and overlapping minutes once', () => {
    expect([anna, ben]).toMatchObject([
      { visitCount: 3, minutes: 80 },
      { visitCount: 1, minutes: 45 },
    ]);
  });

  it('sums deliveries per unit', () => {
    expect(anna.deliveries).toEqual([
      { unit: 'pcs', quantity: 200 },
      { unit: 'kg', quantity: 3.5 },
    ]);
  });

  it('counts activities', () => {
    expect(anna.activities).toMatchObject([
      { label: 'Cleaning', count: 2 },
      { label: 'Repair', count: 1 },
    ]);
  });
});

it('derives visits, units sold and the average interval per machine', () => {
  expect(analyzeMachines(ROWS)).toMatchObject([
    { visitCount: 3, unitsSold: 400, averageIntervalDays: 14.5 },
    { visitCount: 1, unitsSold: 40, averageIntervalDays: null },
  ]);
});

describe('buildTimeSeries', () => {
  it('assigns a visit to the month of its local date', () => {
    const { points } = buildTimeSeries(
      ROWS,
      { from: '2026-01-01', to: '2026-12-31' },
      sumUnitsSold,
    );

    expect(points.slice(-2)).toMatchObject([
      { label: 'November 2026', value: 290 },
      { label: 'December 2026', value: 150 },
    ]);
  });

  it('has a zero for each day without a visit', () => {
    const { points } = buildTimeSeries(
      ROWS,
      { from: '2026-11-01', to: '2026-11-03' },
      visits => visits.length,
    );

    expect(points.map(point => point.value)).toEqual([0, 2, 0]);
  });
});

describe('working hours', () => {
  it('span a day from its first start to its last end', () => {
    expect(listWorkingDays(ROWS)[0]).toMatchObject({
      date: '2026-11-02',
      firstVisit: ROWS[0],
      lastVisit: ROWS[1],
      minutes: 60,
    });
  });

  it('add up per technician and month', () => {
    expect(listWorkingMonths(listWorkingDays(ROWS))).toMatchObject([
      { userId: 'anna', monthStart: '2026-11-01', dayCount: 2, visitCount: 3, minutes: 80 },
      { userId: 'ben', monthStart: '2026-12-01', dayCount: 1, visitCount: 1, minutes: 45 },
    ]);
  });

  it('count an overlap across midnight once', () => {
    const days = listWorkingDays([
      buildVisit('anna', 'A', '11-02T23:50', '11-03T00:20'),
      buildVisit('anna', 'B', '11-03T00:10', '11-03T00:30'),
    ]);

    expect(days.map(day => day.minutes)).toEqual([30, 10]);
  });

  it('count the simultaneous visits of two technicians separately', () => {
    const rows = [
      buildVisit('anna', 'A', '11-02T09:00', '11-02T09:30'),
      buildVisit('ben', 'B', '11-02T09:00', '11-02T09:30'),
    ];

    expect(calculateTotals(rows).minutes).toBe(60);
  });
});

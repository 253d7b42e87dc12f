import { buildDeliveryLine, buildSealedReport } from '../../../tests/support/builders';
import type { ReportRow } from '../reports/reportSummary';
import { toReportRow } from './createReportSummary';
import { decodeWeeklySummary, encodeWeeklyRows, getWeeklySummaryId } from './weeklySummary';

const ordinaryRow = toReportRow(
  buildSealedReport({
    machineId: 'company-1_abc',
    counterPrev: 1200,
    counterNow: 1450,
    deliveryLines: [buildDeliveryLine()],
  }),
);

const VERSION_1_FIELDS = {
  rows: {
    [ordinaryRow.id]:
      '[1,1793610000000,1800000,30,"customer-1","Café Nord","_abc","M-00417",' +
      '"WMF 1500 S+","82bfbe5a86ef",[["b98b5dd1e75c",2.5]],1200,1450,250,250,null]',
  },
  sharedValues: {
    '82bfbe5a86ef':
      '{"userName":"Anna Weber","utcOffsetMinutes":60,"activities":["activity-1"],' +
      '"activityLabels":["Cleaning"],"currency":"EUR","hourlyRate":60}',
    b98b5dd1e75c:
      '{"articleId":"article-1","articleName":"Espresso beans","unit":"kg","unitPrice":18.9}',
  },
};

function decodeRows(fields: ReturnType<typeof encodeWeeklyRows>): ReportRow[] {
  const { companyId, userId } = ordinaryRow;
  return decodeWeeklySummary({ companyId, userId, ...fields });
}

it('opens a stored row of format version 1', () => {
  expect(decodeRows(VERSION_1_FIELDS)).toEqual([ordinaryRow]);
});

it('omits the default state and everything that the document holds', () => {
  expect(encodeWeeklyRows([ordinaryRow])).toEqual(VERSION_1_FIELDS);
});

it('stores a value that two rows share once', () => {
  const { sharedValues } = encodeWeeklyRows([ordinaryRow, { ...ordinaryRow, id: 'r2' }]);

  expect(sharedValues).toEqual(VERSION_1_FIELDS.sharedValues);
});

it('keeps the sealed price of each row when an article is repriced', () => {
  const repricedRow = {
    ...ordinaryRow,
    id: 'r2',
    deliveryLines: [{ ...ordinaryRow.deliveryLines[0], unitPrice: 25 }],
  };

  expect(decodeRows(encodeWeeklyRows([ordinaryRow, repricedRow]))).toEqual([
    ordinaryRow,
    repricedRow,
  ]);
});

it.each<Partial<ReportRow>>([
  { originalReportId: 'r0', revision: 2 },
  { powerOk: false, openFlags: ['powerFault'] },
  { lightingOk: false },
  { counterReset: true, effectiveUnitsSold: null },
  { verificationStatus: 'mismatch', machineId: 'unknown' },
  { supersededByReportId: 'r2', voidedAt: 1793610000001 },
  { statementId: 'company-1_7', creditStatementId: 'company-1_8' },
])('restores a row with %j', fields => {
  const row = { ...ordinaryRow, ...fields };

  expect(decodeRows(encodeWeeklyRows([row]))).toEqual([row]);
});

it('refuses an unknown format version', () => {
  expect(() => decodeRows({ rows: { r1: '[2]' }, sharedValues: {} })).toThrow('formatVersion 2');
});

it('assigns a visit to the week of its local date', () => {
  const mondayInBerlin = { startAt: Date.parse('2026-11-01T23:30:00Z'), utcOffsetMinutes: 60 };

  expect(getWeeklySummaryId({ ...ordinaryRow, ...mondayInBerlin })).toBe(
    'company-1_2026-11-02_user-1',
  );
});

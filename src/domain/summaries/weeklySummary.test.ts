import { buildDeliveryLine, buildSealedReport } from '../../../tests/support/builders';
import type { ReportRow } from '../reports/reportSummary';
import { toReportRow } from './createReportSummary';
import { decodeWeeklySummary, encodeReportRow, getWeeklySummaryId } from './weeklySummary';

const ordinaryRow = toReportRow(
  buildSealedReport({
    machineId: 'company-1_abc',
    counterPrev: 1200,
    counterNow: 1450,
    deliveryLines: [buildDeliveryLine()],
  }),
);

const VERSION_1_ROW =
  '[1,1793610000000,1800000,30,60,"Anna Weber","customer-1","Café Nord","_abc","M-00417",' +
  '"WMF 1500 S+",["activity-1"],["Cleaning"],[["article-1","Espresso beans",2.5,"kg",18.9]],' +
  '1200,1450,250,250,"EUR",60,null]';

function decodeRow(rowJson: string): ReportRow {
  const { id, companyId, userId } = ordinaryRow;
  return decodeWeeklySummary({ companyId, userId, rows: { [id]: rowJson } })[0];
}

it('opens a stored row of format version 1', () => {
  expect(decodeRow(VERSION_1_ROW)).toEqual(ordinaryRow);
});

it('omits the default state and everything that the document holds', () => {
  expect(encodeReportRow(ordinaryRow)).toBe(VERSION_1_ROW);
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

  expect(decodeRow(encodeReportRow(row))).toEqual(row);
});

it('refuses an unknown format version', () => {
  expect(() => decodeRow('[2]')).toThrow('formatVersion 2');
});

it('assigns a visit to the week of its local date', () => {
  const mondayInBerlin = { startAt: Date.parse('2026-11-01T23:30:00Z'), utcOffsetMinutes: 60 };

  expect(getWeeklySummaryId({ ...ordinaryRow, ...mondayInBerlin })).toBe(
    'company-1_2026-11-02_user-1',
  );
});

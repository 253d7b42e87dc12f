import { z } from 'zod';
import type { ReportFlag, ReportRow, VerificationStatus } from '../reports/reportSummary';
import { getVisitDate, getWeekStart, type LocalDate } from '../time/localTime';

/** Appending an element to a tuple keeps the version. Any other change needs a new one. */
const ROW_FORMAT_VERSION = 1;

type Bit = 0 | 1;

type DeliveryLineTuple = [
  articleId: string,
  articleName: string,
  quantity: number,
  unit: string,
  unitPrice: number | null,
];

/** The fields that have their default values in most rows, which then omit the tuple. */
type RareFieldsTuple = [
  originalReportId: string | null,
  revision: number,
  powerOk: Bit,
  lightingOk: Bit,
  counterReset: Bit,
  verificationStatus: VerificationStatus,
  supersededByReportId: string | null,
  voidedAt: number | null,
  openFlags: ReportFlag[],
  creditStatementId: string | null,
];

type RowTuple = [
  formatVersion: number,
  startAt: number,
  durationMs: number,
  minutes: number,
  utcOffsetMinutes: number,
  userName: string,
  customerId: string,
  customerName: string,
  shortMachineId: string,
  machineQr: string,
  machineModel: string | null,
  activities: string[],
  activityLabels: string[],
  deliveryLines: DeliveryLineTuple[],
  counterPrev: number | null,
  counterNow: number,
  unitsSold: number | null,
  effectiveUnitsSold: number | null,
  currency: string,
  hourlyRate: number | null,
  shortStatementId: string | null,
  rareFields?: RareFieldsTuple,
];

const DEFAULT_RARE_FIELDS: RareFieldsTuple = [null, 0, 1, 1, 0, 'verified', null, null, [], null];

const weeklySummarySchema = z.object({
  companyId: z.string(),
  userId: z.string(),
  /** Maps each report id to the result of `encodeReportRow`. */
  rows: z.record(z.string(), z.string()),
});

type RowOwner = Pick<ReportRow, 'companyId' | 'userId'>;
type VisitTime = Pick<ReportRow, 'startAt' | 'utcOffsetMinutes'>;

/** Returns the Monday of the visit's local date. */
export function getVisitWeekStart(row: VisitTime): LocalDate {
  return getWeekStart(getVisitDate(row));
}

export function getWeeklySummaryId(row: RowOwner & VisitTime): string {
  return `${row.companyId}_${getVisitWeekStart(row)}_${row.userId}`;
}

/** Shortens "{companyId}_x" to "_x". No document id starts with "_", so this is reversible. */
function shortenId(id: string, companyId: string): string {
  return id.startsWith(`${companyId}_`) ? id.slice(companyId.length) : id;
}

function expandId(shortId: string, companyId: string): string {
  return shortId.startsWith('_') ? companyId + shortId : shortId;
}

/** Returns a JSON array without `id`, `companyId` and `userId`, which the document holds. */
export function encodeReportRow(row: ReportRow): string {
  const rareFields: RareFieldsTuple = [
    row.originalReportId,
    row.revision,
    row.powerOk ? 1 : 0,
    row.lightingOk ? 1 : 0,
    row.counterReset ? 1 : 0,
    row.verificationStatus,
    row.supersededByReportId,
    row.voidedAt,
    row.openFlags,
    row.creditStatementId,
  ];
  const commonFields: RowTuple = [
    ROW_FORMAT_VERSION,
    row.startAt,
    row.endAt - row.startAt,
    row.minutes,
    row.utcOffsetMinutes,
    row.userName,
    row.customerId,
    row.customerName,
    shortenId(row.machineId, row.companyId),
    row.machineQr,
    row.machineModel,
    row.activities,
    row.activityLabels,
    row.deliveryLines.map(line => [
      line.articleId,
      line.articleName,
      line.quantity,
      line.unit,
      line.unitPrice,
    ]),
    row.counterPrev,
    row.counterNow,
    row.unitsSold,
    row.effectiveUnitsSold,
    row.currency,
    row.hourlyRate,
    row.statementId && shortenId(row.statementId, row.companyId),
  ];
  const hasDefaultRareFields = JSON.stringify(rareFields) === JSON.stringify(DEFAULT_RARE_FIELDS);
  return JSON.stringify(hasDefaultRareFields ? commonFields : [...commonFields, rareFields]);
}

function decodeReportRow(id: string, rowJson: string, { companyId, userId }: RowOwner): ReportRow {
  const fields = JSON.parse(rowJson) as RowTuple;
  if (fields[0] !== ROW_FORMAT_VERSION) {
    throw new Error(`Row ${id} has formatVersion ${fields[0]}, expected ${ROW_FORMAT_VERSION}`);
  }
  const rareFields = fields[21] ?? DEFAULT_RARE_FIELDS;
  return {
    id,
    companyId,
    userId,
    startAt: fields[1],
    endAt: fields[1] + fields[2],
    minutes: fields[3],
    utcOffsetMinutes: fields[4],
    userName: fields[5],
    customerId: fields[6],
    customerName: fields[7],
    machineId: expandId(fields[8], companyId),
    machineQr: fields[9],
    machineModel: fields[10],
    activities: fields[11],
    activityLabels: fields[12],
    deliveryLines: fields[13].map(line => ({
      articleId: line[0],
      articleName: line[1],
      quantity: line[2],
      unit: line[3],
      unitPrice: line[4],
    })),
    counterPrev: fields[14],
    counterNow: fields[15],
    unitsSold: fields[16],
    effectiveUnitsSold: fields[17],
    currency: fields[18],
    hourlyRate: fields[19],
    statementId: fields[20] && expandId(fields[20], companyId),
    originalReportId: rareFields[0],
    revision: rareFields[1],
    powerOk: rareFields[2] === 1,
    lightingOk: rareFields[3] === 1,
    counterReset: rareFields[4] === 1,
    verificationStatus: rareFields[5],
    supersededByReportId: rareFields[6],
    voidedAt: rareFields[7],
    openFlags: rareFields[8].slice(),
    creditStatementId: rareFields[9],
  };
}

/** Throws on an unknown row format, because a skipped row would silently lower every total. */
export function decodeWeeklySummary(documentData: unknown): ReportRow[] {
  const weeklySummary = weeklySummarySchema.parse(documentData);
  return Object.entries(weeklySummary.rows).map(([id, rowJson]) =>
    decodeReportRow(id, rowJson, weeklySummary),
  );
}

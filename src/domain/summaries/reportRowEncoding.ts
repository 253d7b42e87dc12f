import type { ReportFlag, ReportRow, VerificationStatus } from '../reports/reportSummary';

/** Appending an element to a tuple keeps the version. Any other change needs a new one. */
const ROW_FORMAT_VERSION = 1;

type Bit = 0 | 1;

type ArticleTuple = [
  articleId: string,
  articleName: string,
  unit: string,
  unitPrice: number | null,
];
type ActivitiesTuple = [activities: string[], activityLabels: string[]];

/** A value that many rows of a week repeat. A row holds only its key. */
export type SharedValue = ArticleTuple | ActivitiesTuple;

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
  activitiesKey: string,
  deliveryLines: [articleKey: string, quantity: number][],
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

/** What the document holds for all of its rows. */
interface RowContext extends Pick<ReportRow, 'companyId' | 'userId'> {
  sharedValuesByKey: ReadonlyMap<string, SharedValue>;
}

/** Shortens "{companyId}_x" to "_x". No document id starts with "_", so this is reversible. */
function shortenId(id: string, companyId: string): string {
  return id.startsWith(`${companyId}_`) ? id.slice(companyId.length) : id;
}

function expandId(shortId: string, companyId: string): string {
  return shortId.startsWith('_') ? companyId + shortId : shortId;
}

/** Returns a JSON array without `id`, `companyId` and `userId`, which the document holds. */
export function encodeReportRow(
  row: ReportRow,
  storeSharedValue: (value: SharedValue) => string,
): string {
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
    storeSharedValue([row.activities, row.activityLabels]),
    row.deliveryLines.map(line => [
      storeSharedValue([line.articleId, line.articleName, line.unit, line.unitPrice]),
      line.quantity,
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

export function decodeReportRow(
  id: string,
  rowJson: string,
  { companyId, userId, sharedValuesByKey }: RowContext,
): ReportRow {
  const fields = JSON.parse(rowJson) as RowTuple;
  if (fields[0] !== ROW_FORMAT_VERSION) {
    throw new Error(`Row ${id} has formatVersion ${fields[0]}, expected ${ROW_FORMAT_VERSION}`);
  }
  const [activities, activityLabels] = sharedValuesByKey.get(fields[11]) as ActivitiesTuple;
  const rareFields = fields[20] ?? DEFAULT_RARE_FIELDS;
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
    activities,
    activityLabels,
    deliveryLines: fields[12].map(([articleKey, quantity]) => {
      const [articleId, articleName, unit, unitPrice] = sharedValuesByKey.get(
        articleKey,
      ) as ArticleTuple;
      return { articleId, articleName, quantity, unit, unitPrice };
    }),
    counterPrev: fields[13],
    counterNow: fields[14],
    unitsSold: fields[15],
    effectiveUnitsSold: fields[16],
    currency: fields[17],
    hourlyRate: fields[18],
    statementId: fields[19] && expandId(fields[19], companyId),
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

import type { ReportFlag, ReportRow, VerificationStatus } from '../reports/reportSummary';

/** Appending an element to a tuple keeps the version. Any other change needs a new one. */
const ROW_FORMAT_VERSION = 1;

type Bit = 0 | 1;

type ArticleFields = Omit<ReportRow['deliveryLines'][number], 'quantity'>;
type WorkFields = Pick<
  ReportRow,
  'userName' | 'utcOffsetMinutes' | 'activities' | 'activityLabels' | 'currency' | 'hourlyRate'
>;

/** Fields that many rows of a week repeat. A row holds only their key. */
export type SharedValue = ArticleFields | WorkFields;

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
  customerId: string,
  customerName: string,
  shortMachineId: string,
  machineQr: string,
  machineModel: string | null,
  workKey: string,
  deliveryLines: [articleKey: string, quantity: number][],
  counterPrev: number | null,
  counterNow: number,
  unitsSold: number | null,
  effectiveUnitsSold: number | null,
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
  const { userName, utcOffsetMinutes, activities, activityLabels, currency, hourlyRate } = row;
  const commonFields: RowTuple = [
    ROW_FORMAT_VERSION,
    row.startAt,
    row.endAt - row.startAt,
    row.minutes,
    row.customerId,
    row.customerName,
    shortenId(row.machineId, row.companyId),
    row.machineQr,
    row.machineModel,
    storeSharedValue({
      userName,
      utcOffsetMinutes,
      activities,
      activityLabels,
      currency,
      hourlyRate,
    }),
    row.deliveryLines.map(({ articleId, articleName, unit, unitPrice, quantity }) => [
      storeSharedValue({ articleId, articleName, unit, unitPrice }),
      quantity,
    ]),
    row.counterPrev,
    row.counterNow,
    row.unitsSold,
    row.effectiveUnitsSold,
    row.statementId && shortenId(row.statementId, row.companyId),
  ];
  const hasDefaultRareFields = JSON.stringify(rareFields) === JSON.stringify(DEFAULT_RARE_FIELDS);
  return JSON.stringify(hasDefaultRareFields ? commonFields : [...commonFields, rareFields]);
}

/** Avoids destructuring and spreading, which are slow before the engine has optimised the code. */
export function decodeReportRow(
  id: string,
  rowJson: string,
  { companyId, userId, sharedValuesByKey }: RowContext,
): ReportRow {
  const fields = JSON.parse(rowJson) as RowTuple;
  if (fields[0] !== ROW_FORMAT_VERSION) {
    throw new Error(`Row ${id} has formatVersion ${fields[0]}, expected ${ROW_FORMAT_VERSION}`);
  }
  const work = sharedValuesByKey.get(fields[9]) as WorkFields;
  const rareFields = fields[16] ?? DEFAULT_RARE_FIELDS;
  return {
    id,
    companyId,
    userId,
    startAt: fields[1],
    endAt: fields[1] + fields[2],
    minutes: fields[3],
    utcOffsetMinutes: work.utcOffsetMinutes,
    userName: work.userName,
    customerId: fields[4],
    customerName: fields[5],
    machineId: expandId(fields[6], companyId),
    machineQr: fields[7],
    machineModel: fields[8],
    activities: work.activities,
    activityLabels: work.activityLabels,
    deliveryLines: fields[10].map(line => {
      const article = sharedValuesByKey.get(line[0]) as ArticleFields;
      return {
        articleId: article.articleId,
        articleName: article.articleName,
        quantity: line[1],
        unit: article.unit,
        unitPrice: article.unitPrice,
      };
    }),
    counterPrev: fields[11],
    counterNow: fields[12],
    unitsSold: fields[13],
    effectiveUnitsSold: fields[14],
    currency: work.currency,
    hourlyRate: work.hourlyRate,
    statementId: fields[15] && expandId(fields[15], companyId),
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

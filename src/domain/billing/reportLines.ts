import type { Company } from '../company/company';
import type { Article } from '../masterData/article';
import { getReportNumber } from '../reports/reportNumber';
import type { ReportRow } from '../reports/reportSummary';
import { getVisitDate } from '../time/localTime';
import { calculateAmountCents } from './amountCents';
import type { LineKind, PreviewLine, StatementLine } from './statement';

const MINUTES_PER_HOUR = 60;

export interface CurrentPrices extends Pick<Company, 'currency' | 'hourlyRate'> {
  articlesById: ReadonlyMap<string, Article>;
}

export function getCurrentPrices(
  { currency, hourlyRate }: Pick<Company, 'currency' | 'hourlyRate'>,
  articles: readonly Article[],
): CurrentPrices {
  const articlesById = new Map(articles.map(article => [article.id, article]));
  return { currency, hourlyRate, articlesById };
}

/** A report that sealed no amount takes the current currency along with the current prices. */
export function getChargeCurrency(row: ReportRow, prices: CurrentPrices): string {
  const hasSealedAmount =
    row.hourlyRate !== null || row.deliveryLines.some(line => line.unitPrice !== null);
  return hasSealedAmount ? row.currency : prices.currency;
}

function describeTime(row: ReportRow, billableMinutes: number): string {
  const overlapMinutes = row.minutes - billableMinutes;
  return overlapMinutes > 0 ? `Time on site, less ${overlapMinutes} min overlap` : 'Time on site';
}

/** Returns the time line, with the whole visit time, followed by one line for each delivery. */
export function buildChargeLines(row: ReportRow, prices: CurrentPrices): PreviewLine[] {
  const canUseCurrentPrices = getChargeCurrency(row, prices) === prices.currency;
  const hourlyRate = row.hourlyRate ?? (canUseCurrentPrices ? prices.hourlyRate : null);
  const timeLine: PreviewLine = {
    kind: 'charge',
    reportId: row.id,
    reportNumber: getReportNumber(row),
    visitDate: getVisitDate(row),
    userName: row.userName,
    machineQr: row.machineQr,
    itemType: 'time',
    articleId: null,
    articleNumber: null,
    description: describeTime(row, row.minutes),
    quantity: row.minutes,
    unit: 'min',
    unitPrice: hourlyRate,
    amountCents:
      hourlyRate === null ? null : calculateAmountCents(row.minutes, hourlyRate, MINUTES_PER_HOUR),
    unitsSold: row.effectiveUnitsSold,
  };
  const goodsLines = row.deliveryLines.map((delivery): PreviewLine => {
    const article = prices.articlesById.get(delivery.articleId);
    const unitPrice = delivery.unitPrice ?? (article && canUseCurrentPrices ? article.price : null);
    return {
      ...timeLine,
      itemType: 'goods',
      articleId: delivery.articleId,
      articleNumber: article?.articleNumber ?? null,
      description: delivery.articleName,
      quantity: delivery.quantity,
      unit: delivery.unit,
      unitPrice,
      amountCents: unitPrice === null ? null : calculateAmountCents(delivery.quantity, unitPrice),
      unitsSold: null,
    };
  });
  return [timeLine, ...goodsLines];
}

export function isPricedLine(line: PreviewLine): line is StatementLine {
  return line.amountCents !== null;
}

/** Returns the `lines` of `row` with the time line set to `billableMinutes`. */
export function applyBillableMinutes(
  lines: readonly StatementLine[],
  row: ReportRow,
  billableMinutes: number,
): StatementLine[] {
  return lines.map(line =>
    line.itemType === 'time' && line.quantity !== billableMinutes
      ? {
          ...line,
          description: describeTime(row, billableMinutes),
          quantity: billableMinutes,
          amountCents: calculateAmountCents(billableMinutes, line.unitPrice, MINUTES_PER_HOUR),
        }
      : line,
  );
}

/** Unary minus would turn 0 into -0, which Firestore stores as a distinct double. */
function negateNumber(value: number): number {
  return 0 - value;
}

export function reverseLine(line: StatementLine, kind: LineKind): StatementLine {
  return {
    ...line,
    kind,
    quantity: negateNumber(line.quantity),
    amountCents: negateNumber(line.amountCents),
    unitsSold: line.unitsSold === null ? null : negateNumber(line.unitsSold),
  };
}

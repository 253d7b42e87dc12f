import type { ReportRow } from '../reports/reportSummary';
import { calculateBillableMinutes } from './overlappingVisits';
import {
  applyBillableMinutes,
  buildChargeLines,
  getChargeCurrency,
  isPricedLine,
  reverseLine,
  type CurrentPrices,
} from './reportLines';
import type { BillingStatement, PreviewLine, StatementLine } from './statement';

/** The lines that a billing run adds for one report. */
export interface ReportChange {
  row: ReportRow;
  currency: string;
  lines: PreviewLine[];
}

export interface ChangeContext {
  selectedIds: ReadonlySet<string>;
  prices: CurrentPrices;
  statementsById: ReadonlyMap<string, BillingStatement>;
}

/** True from the statement that charges `row` until the statement that credits it. */
export function isBilled(row: ReportRow): row is ReportRow & { statementId: string } {
  return row.statementId !== null && row.creditStatementId === null;
}

function getOriginalCharge(reportId: string, statementId: string, context: ChangeContext) {
  const statement = context.statementsById.get(statementId);
  if (!statement) {
    throw new Error(`statementId ${statementId} of reportId ${reportId} is not loaded`);
  }
  const lines = statement.lines.filter(line => line.reportId === reportId);
  return { currency: statement.currency, lines };
}

function buildAdjustmentLines(
  row: ReportRow,
  billedLines: readonly StatementLine[],
  billableMinutes: number,
): StatementLine[] {
  const timeLine = billedLines.find(line => line.itemType === 'time');
  if (!timeLine || timeLine.quantity === billableMinutes) {
    return [];
  }
  const adjustedLine: StatementLine = { ...timeLine, kind: 'adjustment', unitsSold: null };
  return [
    reverseLine(adjustedLine, 'adjustment'),
    ...applyBillableMinutes([adjustedLine], row, billableMinutes),
  ];
}

/**
 * Returns the difference between what is billed for one group of overlapping visits before and
 * after the run. A selected report with a missing price is returned with its unpriced lines and
 * takes no time from the others.
 */
export function listReportChanges(
  group: readonly ReportRow[],
  context: ChangeContext,
): ReportChange[] {
  const { selectedIds, prices } = context;
  const charges = group
    .filter(row => selectedIds.has(row.id) && !isBilled(row))
    .map(row => ({ row, lines: buildChargeLines(row, prices) }));
  const chargedRows = charges
    .filter(({ lines }) => lines.every(isPricedLine))
    .map(({ row }) => row);
  const billedBefore = group.filter(isBilled);
  const billedAfter = group.filter(row =>
    selectedIds.has(row.id) ? chargedRows.includes(row) : isBilled(row),
  );

  const changes: ReportChange[] = charges.map(({ row, lines }) => ({
    row,
    currency: getChargeCurrency(row, prices),
    lines: lines.every(isPricedLine)
      ? applyBillableMinutes(lines, row, calculateBillableMinutes(row, billedAfter))
      : lines,
  }));
  for (const row of billedBefore) {
    const original = getOriginalCharge(row.id, row.statementId, context);
    const billedMinutes = calculateBillableMinutes(row, billedBefore);
    const billedLines = applyBillableMinutes(original.lines, row, billedMinutes);
    const lines = selectedIds.has(row.id)
      ? billedLines.map(line => reverseLine(line, 'credit'))
      : buildAdjustmentLines(row, billedLines, calculateBillableMinutes(row, billedAfter));
    if (lines.length > 0) {
      changes.push({ row, currency: original.currency, lines });
    }
  }
  return changes;
}

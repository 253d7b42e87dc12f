import { compareVisitOrder } from '../../../src/domain/billing/overlappingVisits';
import { buildChargeLines, type CurrentPrices } from '../../../src/domain/billing/reportLines';
import { groupBy } from '../../../src/domain/common/groupBy';
import { compareStrings } from '../../../src/domain/common/text';
import type { ReportRow } from '../../../src/domain/reports/reportSummary';

/** A statement comes from one batch, so this keeps it below Firestore's 1 MiB document limit. */
const MAX_BATCH_BYTES = 900_000;

interface RowGroup {
  rows: ReportRow[];
  byteLength: number;
}

/** Includes the two time lines that adjust an overlapping report. */
function estimateLineBytes(row: ReportRow, prices: CurrentPrices): number {
  const lines = buildChargeLines(row, prices);
  const [timeLine] = lines;
  return Buffer.byteLength(JSON.stringify([...lines, timeLine, timeLine]));
}

/** Merges consecutive `groups` as far as MAX_BATCH_BYTES allows. */
function mergeGroups(groups: RowGroup[]): RowGroup[] {
  const mergedGroups: RowGroup[] = [];
  for (const { rows, byteLength } of groups) {
    const lastGroup = mergedGroups.at(-1);
    if (lastGroup && lastGroup.byteLength + byteLength <= MAX_BATCH_BYTES) {
      lastGroup.rows.push(...rows);
      lastGroup.byteLength += byteLength;
    } else {
      mergedGroups.push({ rows: [...rows], byteLength });
    }
  }
  return mergedGroups;
}

/**
 * Returns the rows of each transaction in `customerId` order, so that one range query reads a
 * batch. A customer spans batches only when its own lines exceed MAX_BATCH_BYTES.
 */
export function splitIntoBatches(rows: readonly ReportRow[], prices: CurrentPrices): ReportRow[][] {
  const sortedRows = [...rows].sort(
    (first, second) =>
      compareStrings(first.customerId, second.customerId) || compareVisitOrder(first, second),
  );
  const customerGroups = [...groupBy(sortedRows, row => row.customerId).values()].flatMap(
    customerRows =>
      mergeGroups(
        customerRows.map(row => ({ rows: [row], byteLength: estimateLineBytes(row, prices) })),
      ),
  );
  return mergeGroups(customerGroups).map(batch => batch.rows);
}

import { compareVisitOrder } from '../../../src/domain/billing/overlappingVisits';
import { buildChargeLines, type CurrentPrices } from '../../../src/domain/billing/reportLines';
import { groupBy } from '../../../src/domain/common/groupBy';
import { sortByText } from '../../../src/domain/common/sorting';
import type { ReportRow } from '../../../src/domain/reports/reportSummary';

/** Firestore's limit for the values of an "in" filter. */
const MAX_BATCH_CUSTOMER_COUNT = 30;
/** A statement comes from one batch, so this keeps it below Firestore's 1 MiB document limit. */
const MAX_BATCH_BYTES = 900_000;

interface CustomerRows {
  rows: ReportRow[];
  byteLength: number;
}

/** Includes the two time lines that adjust an overlapping report. */
function estimateLineBytes(row: ReportRow, prices: CurrentPrices): number {
  const lines = buildChargeLines(row, prices);
  const [timeLine] = lines;
  return Buffer.byteLength(JSON.stringify([...lines, timeLine, timeLine]));
}

/** Returns a single part unless the lines of `customerRows` exceed MAX_BATCH_BYTES. */
function splitCustomerRows(customerRows: ReportRow[], prices: CurrentPrices): CustomerRows[] {
  const parts: CustomerRows[] = [];
  for (const row of customerRows.sort(compareVisitOrder)) {
    const byteLength = estimateLineBytes(row, prices);
    const lastPart = parts.at(-1);
    if (lastPart && lastPart.byteLength + byteLength <= MAX_BATCH_BYTES) {
      lastPart.rows.push(row);
      lastPart.byteLength += byteLength;
    } else {
      parts.push({ rows: [row], byteLength });
    }
  }
  return parts;
}

function fitsInBatch(parts: CustomerRows[]): boolean {
  const byteLength = parts.reduce((total, part) => total + part.byteLength, 0);
  return parts.length <= MAX_BATCH_CUSTOMER_COUNT && byteLength <= MAX_BATCH_BYTES;
}

/** Returns the rows of each transaction, in customer name order. */
export function splitIntoBatches(rows: readonly ReportRow[], prices: CurrentPrices): ReportRow[][] {
  const rowsByCustomer = [...groupBy(rows, row => row.customerId).values()];
  const parts = sortByText(rowsByCustomer, ([row]) => row.customerName).flatMap(customerRows =>
    splitCustomerRows(customerRows, prices),
  );
  const batches: CustomerRows[][] = [];
  for (const part of parts) {
    const lastBatch = batches.at(-1);
    if (lastBatch && fitsInBatch([...lastBatch, part])) {
      lastBatch.push(part);
    } else {
      batches.push([part]);
    }
  }
  return batches.map(batch => batch.flatMap(part => part.rows));
}

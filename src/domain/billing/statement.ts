import type { LocalDate } from '../time/localTime';

export const STATEMENT_SCHEMA_VERSION = 1;

/**
 * A charge bills a report and a credit reverses it. Adjustments come in pairs that reverse and
 * bill again the time of a billed report whose overlap with another report has changed.
 */
export type LineKind = 'charge' | 'credit' | 'adjustment';

export const LINE_KIND_NAMES: Record<LineKind, string> = {
  charge: 'Charge',
  credit: 'Credit',
  adjustment: 'Time adjustment',
};

export interface StatementLine {
  kind: LineKind;
  reportId: string;
  reportNumber: string;
  visitDate: LocalDate;
  userName: string;
  machineQr: string;
  itemType: 'time' | 'goods';
  /** Null on a time line. */
  articleId: string | null;
  articleNumber: string | null;
  description: string;
  /** Minutes on a time line. Negative on a line that reverses another. */
  quantity: number;
  unit: string;
  /** The hourly rate on a time line. */
  unitPrice: number;
  amountCents: number;
  /** For information. Only the time line of a charge or a credit carries it. */
  unitsSold: number | null;
}

/** A line whose price or rate can be missing. */
export interface PreviewLine extends Omit<StatementLine, 'unitPrice' | 'amountCents'> {
  unitPrice: number | null;
  amountCents: number | null;
}

/** What one customer is billed in one currency. */
export interface StatementContent {
  customerId: string;
  customerName: string;
  customerNumber: string | null;
  customerAddress: string | null;
  currency: string;
  /** In visit order. The lines of one report are adjacent. */
  lines: StatementLine[];
  /** The count of charged and credited reports. */
  reportCount: number;
  unitsSold: number;
  totalCents: number;
  /** The offset of the last visit. It dates the statement, because the server has no time zone. */
  utcOffsetMinutes: number;
}

/** A `billingStatements` document. It never changes and needs no other document to be read. */
export interface BillingStatement extends StatementContent {
  id: string;
  schemaVersion: typeof STATEMENT_SCHEMA_VERSION;
  /** Counts from 1 within the company, without gaps. */
  sequenceNumber: number;
  /** `sequenceNumber` as shown to people: "S-000042". */
  statementNumber: string;
  companyId: string;
  companyName: string;
  companyAddress: string | null;
  /** Shared by the statements of one request. */
  runId: string;
  /** The last visit date that the request covered. */
  to: LocalDate;
  issueDate: LocalDate;
  createdAt: number;
  createdBy: string;
}

/** Returns the unit that `unitPrice` refers to. */
export function getPriceUnit(line: PreviewLine): string {
  return line.itemType === 'time' ? 'h' : line.unit;
}

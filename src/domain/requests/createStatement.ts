import { z } from 'zod';
import type { BillingStatement } from '../billing/statement';
import { documentIdSchema } from '../common/documentId';

/** Without `customerId` and `reportId` the request covers every customer. */
export const createStatementRequestSchema = z.object({
  /** The last visit date to bill, inclusive. */
  to: z.iso.date(),
  // The callable protocol encodes an undefined property as null.
  customerId: documentIdSchema.nullish(),
  reportId: documentIdSchema.nullish(),
  /** When given, a report that has arrived since the preview is left for the next statement. */
  previewedReportIds: z.array(documentIdSchema).nullish(),
});

export type CreateStatementRequest = z.infer<typeof createStatementRequestSchema>;

/** The time limit of the function, and so of a client that waits for it. */
export const CREATE_STATEMENT_TIMEOUT_MS = 540_000;

export interface CreateStatementResponse {
  /** The `runId` of every statement that the request created. */
  runId: string;
  /** In number order. Empty when nothing was left to bill. */
  statements: Pick<
    BillingStatement,
    'id' | 'statementNumber' | 'customerName' | 'totalCents' | 'currency'
  >[];
}

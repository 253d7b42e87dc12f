import { z } from 'zod';
import { documentIdSchema } from '../common/documentId';
import { createOptionalTextSchema, createRequiredTextSchema } from '../common/text';
import { REPORT_FLAGS } from '../reports/reportSummary';

const MAX_COMMENT_LENGTH = 500;

export const voidReportRequestSchema = z.object({
  reportId: documentIdSchema,
  reason: createRequiredTextSchema(MAX_COMMENT_LENGTH, 'Enter a reason'),
});

export const resolveReportFlagRequestSchema = z.object({
  reportId: documentIdSchema,
  flag: z.enum(REPORT_FLAGS),
  note: createOptionalTextSchema(MAX_COMMENT_LENGTH),
});

// Both callables respond with null. The change reaches the client through its summary listeners.
export type VoidReportRequest = z.input<typeof voidReportRequestSchema>;
export type ResolveReportFlagRequest = z.input<typeof resolveReportFlagRequestSchema>;

import { z } from 'zod';
import { documentIdSchema } from '../../../src/domain/common/documentId';
import { reportSchema } from '../../../src/domain/reports/report';
import type { SummarizedFields } from '../../../src/domain/summaries/createReportSummary';
import { epochMsSchema } from '../../../src/domain/time/epochMs';

/** About twice the largest report that the form allows, and far below a weekly document's 1 MiB. */
const MAX_REPORT_JSON_LENGTH = 80_000;
const UNKNOWN_ID = 'unknown';

/** Adds the bounds that summaries rely on. Unknown fields are refused, as no hash covers them. */
export const storedReportSchema = z
  .strictObject({
    ...reportSchema.shape,
    originalReportId: documentIdSchema.nullable().default(null),
    customerId: documentIdSchema,
    machineId: documentIdSchema,
    startAt: epochMsSchema,
    endAt: epochMsSchema,
    deviceCreatedAt: epochMsSchema,
  })
  .refine(
    report => JSON.stringify(report).length <= MAX_REPORT_JSON_LENGTH,
    `The report exceeds MAX_REPORT_JSON_LENGTH (${MAX_REPORT_JSON_LENGTH})`,
  );

const readableTextSchema = z.string().max(500).catch('Unknown');

/**
 * Returns enough of a schema-invalid report for the office to list it. Throws a ZodError without
 * a company and an author, which the security rules require of every client.
 */
export function recoverSummarizedFields(fields: unknown, receivedAt: number): SummarizedFields {
  const readableFieldsSchema = z.object({
    id: documentIdSchema,
    companyId: documentIdSchema,
    userId: documentIdSchema,
    userName: readableTextSchema,
    customerId: documentIdSchema.catch(UNKNOWN_ID),
    customerName: readableTextSchema,
    machineId: documentIdSchema.catch(UNKNOWN_ID),
    machineQr: readableTextSchema,
    counterNow: reportSchema.shape.counterNow.catch(0),
    startAt: epochMsSchema.catch(receivedAt),
    utcOffsetMinutes: reportSchema.shape.utcOffsetMinutes.catch(0),
  });
  const readableFields = readableFieldsSchema.parse(fields);
  return {
    ...readableFields,
    originalReportId: null,
    revision: 0,
    currency: '',
    hourlyRate: null,
    machineModel: null,
    activities: [],
    activityLabels: [],
    powerOk: true,
    powerNote: null,
    lightingOk: true,
    lightingNote: null,
    deliveryLines: [],
    counterPrev: null,
    counterReset: false,
    unitsSold: null,
    endAt: readableFields.startAt,
    minutes: 0,
    customerSignerName: '',
  };
}

import { z } from 'zod';
import { priceSchema } from '../company/company';

export const REPORT_SCHEMA_VERSION = 1;
export const MAX_PHOTO_COUNT = 5;
export const MAX_DELIVERY_LINE_COUNT = 100;
export const MAX_QUANTITY = 1_000_000;
export const MAX_COUNTER_VALUE = 999_999_999;
export const MAX_VISIT_MINUTES = 12 * 60;
export const MAX_FAULT_NOTE_LENGTH = 500;
export const MAX_SIGNER_NAME_LENGTH = 120;
/** The limit for typed remarks. */
export const MAX_REMARKS_LENGTH = 1000;
/** Typed remarks plus the automatic remarks for a counter reset and a correction. */
const MAX_SEALED_REMARKS_LENGTH = MAX_REMARKS_LENGTH + 300;

const sha256HexSchema = z.string().regex(/^[0-9a-f]{64}$/);
const counterSchema = z.int().min(0).max(MAX_COUNTER_VALUE);
const nullableStringSchema = z.string().nullable().default(null);
const nullablePriceSchema = priceSchema.nullable().default(null);
const faultNoteSchema = z.string().max(MAX_FAULT_NOTE_LENGTH).nullable().default(null);

const deliveryLineSchema = z.object({
  reportId: z.string(),
  articleId: z.string(),
  articleName: z.string(),
  quantity: z.number().positive().max(MAX_QUANTITY),
  unit: z.string(),
  unitPrice: nullablePriceSchema,
});

/** Every field that `contentHash` covers. Parsing never alters a present value. */
export const reportContentSchema = z.object({
  id: z.string(),
  schemaVersion: z.literal(REPORT_SCHEMA_VERSION),
  /** The id of the first version of the visit. Null on that first version. */
  originalReportId: nullableStringSchema,
  revision: z.int().min(0),

  companyId: z.string(),
  companyName: z.string(),
  companyAddress: nullableStringSchema,
  currency: z.string().regex(/^[A-Z]{3}$/),
  hourlyRate: nullablePriceSchema,
  userId: z.string(),
  userName: z.string(),
  customerId: z.string(),
  customerName: z.string(),
  customerAddress: nullableStringSchema,
  machineId: z.string(),
  machineQr: z.string(),
  machineModel: nullableStringSchema,
  machineSerial: nullableStringSchema,

  /** Activity type ids, in the same order as `activityLabels`. */
  activities: z.array(z.string()).min(1),
  activityLabels: z.array(z.string()).min(1),
  remarks: z.string().max(MAX_SEALED_REMARKS_LENGTH),
  powerOk: z.boolean(),
  powerNote: faultNoteSchema,
  lightingOk: z.boolean(),
  lightingNote: faultNoteSchema,
  deliveryLines: z.array(deliveryLineSchema).max(MAX_DELIVERY_LINE_COUNT),

  counterPrev: counterSchema.nullable().default(null),
  counterNow: counterSchema,
  counterReset: z.boolean(),
  unitsSold: counterSchema.nullable().default(null),

  startAt: z.int(),
  endAt: z.int(),
  minutes: z.int().min(1).max(MAX_VISIT_MINUTES),
  utcOffsetMinutes: z
    .int()
    .min(-14 * 60)
    .max(14 * 60),
  deviceCreatedAt: z.int(),

  customerSignerName: z.string().min(1).max(MAX_SIGNER_NAME_LENGTH),
  customerSignaturePath: z.string(),
  employeeSignaturePath: z.string(),
  photoPaths: z.array(z.string()).max(MAX_PHOTO_COUNT),
  /** Maps each signature and photo path to the SHA-256 of the file's bytes. */
  fileDigests: z.record(z.string(), sha256HexSchema),
});

export const reportSchema = reportContentSchema.extend({
  status: z.enum(['sealed', 'synced']),
  /** Null until the server has stored the report. */
  serverCreatedAt: z.number().nullable(),
  contentHash: sha256HexSchema,
});

export type DeliveryLine = z.infer<typeof deliveryLineSchema>;
export type ReportContent = z.infer<typeof reportContentSchema>;
export type Report = z.infer<typeof reportSchema>;

import { z } from 'zod';
import { reportContentSchema } from '../reports/report';

/** The form as typed. Every value is storable, whether or not it is valid. */
export const draftValuesSchema = z.object({
  activities: z.array(z.object({ activityId: z.string(), label: z.string() })),
  remarks: z.string(),
  powerOk: z.boolean(),
  powerNote: z.string(),
  lightingOk: z.boolean(),
  lightingNote: z.string(),
  deliveryLines: z.array(
    z.object({
      articleId: z.string(),
      articleName: z.string(),
      unit: z.string(),
      unitPrice: z.number().nullable(),
      quantity: z.string(),
    }),
  ),
  counter: z.string(),
  /** The unusual reading that the technician confirmed. A different reading asks again. */
  confirmedCounter: z.number().nullable(),
  startAt: z.number(),
  /** Null while the end time follows the clock. */
  endAt: z.number().nullable(),
  photos: z.array(z.object({ path: z.string(), digest: z.string() })),
});

/** A draft holds everything that sealing needs, so it does not depend on cached master data. */
export const draftSchema = z.object({
  schemaVersion: z.literal(1),
  /** Becomes the id of the report, which makes sealing idempotent. */
  id: z.string(),
  deviceCreatedAt: z.number(),
  editedAt: z.number(),
  utcOffsetMinutes: z.number(),
  subject: reportContentSchema.pick({
    customerId: true,
    customerName: true,
    customerAddress: true,
    machineId: true,
    machineQr: true,
    machineModel: true,
    machineSerial: true,
    counterPrev: true,
  }),
  correction: reportContentSchema
    .pick({ revision: true, currency: true, hourlyRate: true })
    .extend({ originalReportId: z.string(), correctedReportNumber: z.string() })
    .nullable(),
  values: draftValuesSchema,
});

export type DraftValues = z.infer<typeof draftValuesSchema>;
export type Draft = z.infer<typeof draftSchema>;
export type DraftDeliveryLine = DraftValues['deliveryLines'][number];
export type AttachedFile = DraftValues['photos'][number];

/** True when the form was opened and nothing was entered. */
export function isEmptyDraft({ values, deviceCreatedAt }: Draft): boolean {
  const { activities, deliveryLines, photos, remarks, counter } = values;
  return (
    [activities, deliveryLines, photos, remarks, counter].every(entries => entries.length === 0) &&
    values.powerOk &&
    values.lightingOk &&
    values.startAt === deviceCreatedAt
  );
}

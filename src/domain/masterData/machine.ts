import { z } from 'zod';
import { numberInputSchema } from '../common/numberInput';
import { hashText } from '../common/sha256';
import { createOptionalTextSchema, createRequiredTextSchema, normalizeText } from '../common/text';
import { getEpochDay, toLocalDate, type LocalDate } from '../time/localTime';
import { masterDataRecordSchema } from './masterDataRecord';

/** The fields that a manager can edit. */
export const machineFieldsSchema = z.object({
  serial: createOptionalTextSchema(120),
  model: createOptionalTextSchema(120),
  location: createOptionalTextSchema(120),
  visitIntervalDays: z
    .int('Enter a whole number of days')
    .min(1, 'Enter at least 1 day')
    .max(730, 'Enter at most 730 days')
    .nullable()
    .default(null),
  assignedUserId: z.string().nullable().default(null),
});

/** Converts the text of an interval field. */
export const visitIntervalInputSchema = numberInputSchema.pipe(
  machineFieldsSchema.shape.visitIntervalDays.unwrap(),
);

/** After creation `qrCode` is immutable and only the server changes `customerId`. */
export const newMachineFieldsSchema = machineFieldsSchema.extend({
  qrCode: createRequiredTextSchema(500, 'Enter the machine’s code'),
  customerId: z.string('Choose a customer').min(1, 'Choose a customer'),
});

const lastVisitSchema = z.object({
  reportId: z.string(),
  userId: z.string(),
  userName: z.string(),
  customerId: z.string(),
  utcOffsetMinutes: z.number(),
  activities: z.array(z.string()),
  deliveryLines: z.array(z.object({ articleId: z.string(), quantity: z.number() })),
  customerSignerName: z.string(),
  powerNote: z.string().nullable(),
  lightingNote: z.string().nullable(),
});

/** The fields that only the server writes. */
export const machineVisitFieldsSchema = z.object({
  /** The imported reading that `lastCounter` holds while the machine has no effective report. */
  openingCounter: z.number().nullable().default(null),
  lastCounter: z.number().nullable().default(null),
  lastVisitAt: z.number().nullable().default(null),
  lastVisit: lastVisitSchema.nullable().default(null),
  averageVisitIntervalDays: z.number().nullable().default(null),
  unitsSoldPerDay: z.number().nullable().default(null),
});

export const machineSchema = masterDataRecordSchema
  .extend(newMachineFieldsSchema.shape)
  .extend(machineVisitFieldsSchema.shape);

export type MachineFields = z.infer<typeof machineFieldsSchema>;
export type NewMachineFields = z.infer<typeof newMachineFieldsSchema>;
export type LastVisit = z.infer<typeof lastVisitSchema>;
export type MachineVisitFields = z.infer<typeof machineVisitFieldsSchema>;
export type Machine = z.infer<typeof machineSchema>;

/** The id derives from `qrCode`, so two offline phones that register one code create one machine. */
export function deriveMachineId(companyId: string, qrCode: string): string {
  return `${companyId}_${hashText(normalizeText(qrCode))}`;
}

export function getLastVisitDate({ lastVisitAt, lastVisit }: Machine): LocalDate | null {
  return lastVisitAt === null ? null : toLocalDate(lastVisitAt, lastVisit?.utcOffsetMinutes ?? 0);
}

export function getLastVisitEpochDay({ lastVisitAt, lastVisit }: Machine): number | null {
  return lastVisitAt === null ? null : getEpochDay(lastVisitAt, lastVisit?.utcOffsetMinutes ?? 0);
}

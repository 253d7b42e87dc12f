import { z } from 'zod';

/** The fields that every customer, machine, article and activity type carries. */
export const masterDataRecordSchema = z.object({
  id: z.string(),
  companyId: z.string(),
  active: z.boolean(),
  createdBy: z.string(),
  /** Client time of the last edit. The later value wins a conflict. */
  updatedAt: z.number(),
  /** The sync cursor. Null while the record exists only on this device. */
  serverUpdatedAt: z.number().nullable().default(null),
});

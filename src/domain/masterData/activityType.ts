import { z } from 'zod';
import { createRequiredTextSchema } from '../common/text';
import { masterDataRecordSchema } from './masterDataRecord';

export const DEFAULT_ACTIVITY_LABELS = [
  'Cleaning',
  'Refilling',
  'Descaling',
  'Installation',
  'Repair',
  'Other',
] as const;

export const activityTypeFieldsSchema = z.object({
  label: createRequiredTextSchema(60, 'Enter a name for the activity'),
});

export const activityTypeSchema = masterDataRecordSchema.extend(activityTypeFieldsSchema.shape);

export type ActivityTypeFields = z.infer<typeof activityTypeFieldsSchema>;
export type ActivityType = z.infer<typeof activityTypeSchema>;

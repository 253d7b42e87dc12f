import { z } from 'zod';
import { sortByText } from '../common/sorting';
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

function getDefaultIndex({ label }: ActivityType): number {
  const index = DEFAULT_ACTIVITY_LABELS.findIndex(defaultLabel => defaultLabel === label);
  return index === -1 ? DEFAULT_ACTIVITY_LABELS.length : index;
}

/** Returns the default activities, most frequent first, then the company's own by label. */
export function sortActivityTypes(activityTypes: readonly ActivityType[]): ActivityType[] {
  return sortByText(activityTypes, activityType => activityType.label).sort(
    (first, second) => getDefaultIndex(first) - getDefaultIndex(second),
  );
}

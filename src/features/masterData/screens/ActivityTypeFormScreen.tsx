import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import type { ScreenProps } from '../../../core/navigation/routes';
import { useUserSelector } from '../../../core/store/storeHooks';
import {
  activityTypeFieldsSchema,
  type ActivityType,
} from '../../../domain/masterData/activityType';
import { FormTextField } from '../../../shared/components/inputs/FormTextField';
import { MissingRecordPage } from '../components/MissingRecordPage';
import { RecordFormPage } from '../components/RecordFormPage';
import { selectActivityTypes } from '../data/masterDataSelectors';

function ActivityTypeForm({ activityType }: { activityType?: ActivityType }) {
  const form = useForm({
    resolver: zodResolver(activityTypeFieldsSchema),
    defaultValues: { label: activityType?.label ?? '' },
  });
  return (
    <RecordFormPage
      entityType="activityTypes"
      record={activityType}
      recordName={activityType?.label}
      form={form}
    >
      <FormTextField
        control={form.control}
        name="label"
        label="Name"
        hint="Technicians tick it on the report."
      />
    </RecordFormPage>
  );
}

export function ActivityTypeFormScreen({ route }: ScreenProps<'ActivityTypeForm'>) {
  const activityTypeId = route.params?.activityTypeId;
  const activityType = useUserSelector(selectActivityTypes).find(({ id }) => id === activityTypeId);
  return activityTypeId && !activityType ? (
    <MissingRecordPage entityName="Activity type" />
  ) : (
    <ActivityTypeForm activityType={activityType} />
  );
}

import { useState, type PropsWithChildren } from 'react';
import type { FieldValues, UseFormReturn } from 'react-hook-form';
import { v4 as createUuid } from 'uuid';
import { useStackNavigation } from '../../../core/navigation/routes';
import { useUserDispatch } from '../../../core/store/storeHooks';
import type {
  EditableFieldsByEntityType,
  EntityType,
  RecordByEntityType,
} from '../../../domain/masterData/entityTypes';
import { FormPage } from '../../../shared/components/layout/FormPage';
import { useSnackbar } from '../../../shared/feedback/SnackbarProvider';
import { createRecord, updateRecords } from '../data/managerActions';
import { ActivationCard } from './ActivationCard';
import { ENTITY_PRESENTATIONS } from './entityPresentations';

interface RecordFormPageProps<
  Type extends EntityType,
  Values extends FieldValues,
  Fields,
> extends PropsWithChildren {
  entityType: Type;
  /** Absent for a new record. */
  record: RecordByEntityType[Type] | undefined;
  recordName: string | undefined;
  form: UseFormReturn<Values, unknown, Fields>;
  /** Replaces the default, which creates or updates the record with the form's fields. */
  saveFields?(fields: Fields): Promise<void>;
}

export function RecordFormPage<
  Type extends EntityType,
  Values extends FieldValues,
  Fields extends EditableFieldsByEntityType[Type],
>(props: RecordFormPageProps<Type, Values, Fields>) {
  const { entityType, record, recordName = '', form, saveFields = saveRecord, children } = props;
  const navigation = useStackNavigation();
  const dispatch = useUserDispatch();
  const showSnackbar = useSnackbar();
  // One id per form, so that saving again after a timeout creates no duplicate.
  const [newRecordId] = useState(() => createUuid());

  function saveRecord(fields: Fields): Promise<void> {
    return dispatch(
      record
        ? updateRecords(entityType, [record], fields)
        : createRecord(entityType, newRecordId, fields),
    );
  }

  async function submitForm(fields: Fields) {
    await saveFields(fields);
    showSnackbar('Saved');
    navigation.goBack();
  }

  return (
    <FormPage
      title={`${record ? 'Edit' : 'Add'} ${ENTITY_PRESENTATIONS[entityType].singular}`}
      form={form}
      submitLabel="Save"
      onSubmit={submitForm}
      contentBelowForm={
        record && (
          <ActivationCard
            name={recordName}
            active={record.active}
            consequence="Technicians can’t choose it. Its reports are kept."
            setActive={active => dispatch(updateRecords(entityType, [record], { active }))}
          />
        )
      }
    >
      {children}
    </FormPage>
  );
}

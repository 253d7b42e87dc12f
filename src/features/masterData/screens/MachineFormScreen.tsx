import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import type { ScreenProps } from '../../../core/navigation/routes';
import { useUserDispatch, useUserSelector } from '../../../core/store/storeHooks';
import { formatNumberInput } from '../../../domain/common/numberInput';
import {
  deriveMachineId,
  machineFieldsSchema,
  newMachineFieldsSchema,
  visitIntervalInputSchema,
  type Machine,
  type NewMachineFields,
} from '../../../domain/masterData/machine';
import { findMachineByCode, proposeMachineCode } from '../../../domain/masterData/machineLookup';
import { FormSelectField } from '../../../shared/components/inputs/FormSelectField';
import { FormTextField } from '../../../shared/components/inputs/FormTextField';
import { InsetPanel } from '../../../shared/components/layout/Card';
import { KeyValueRow } from '../../../shared/components/layout/KeyValueRow';
import { useProfile } from '../../session/data/sessionContext';
import { useAssigneeOptions } from '../../users/data/useCompanyUsers';
import { MissingRecordPage } from '../components/MissingRecordPage';
import { RecordFormPage } from '../components/RecordFormPage';
import { createRecord, moveMachine, updateRecords } from '../data/managerActions';
import {
  selectCustomersById,
  selectIsMasterDataLoaded,
  selectMachines,
  selectMachinesById,
} from '../data/masterDataSelectors';
import { selectCustomerOptions } from '../data/recordOptions';

const machineFormSchema = newMachineFieldsSchema.extend({
  visitIntervalDays: visitIntervalInputSchema,
});

function MachineForm({ machine, customerId = '' }: { machine?: Machine; customerId?: string }) {
  const dispatch = useUserDispatch();
  const companyId = useProfile().company.id;
  const machines = useUserSelector(selectMachines);
  const customersById = useUserSelector(selectCustomersById);
  const customerOptions = useUserSelector(selectCustomerOptions).filter(
    ({ value }) => value === customerId || customersById.get(value)?.active,
  );
  const assigneeOptions = useAssigneeOptions();
  const form = useForm({
    resolver: zodResolver(
      machineFormSchema.refine(({ qrCode }) => machine || !findMachineByCode(machines, qrCode), {
        path: ['qrCode'],
        message: 'Another machine already has this code',
      }),
    ),
    defaultValues: {
      qrCode: machine?.qrCode ?? proposeMachineCode(machines),
      customerId,
      model: machine?.model ?? '',
      serial: machine?.serial ?? '',
      location: machine?.location ?? '',
      visitIntervalDays: formatNumberInput(machine?.visitIntervalDays),
      assignedUserId: machine?.assignedUserId ?? null,
    },
  });
  const { control } = form;

  async function saveMachine(fields: NewMachineFields) {
    if (!machine) {
      return dispatch(createRecord('machines', deriveMachineId(companyId, fields.qrCode), fields));
    }
    await dispatch(updateRecords('machines', [machine], machineFieldsSchema.parse(fields)));
    // Compared with the value at opening, so that a technician's move in the meantime is kept.
    if (fields.customerId !== form.formState.defaultValues?.customerId) {
      await dispatch(moveMachine(machine, fields.customerId));
    }
  }

  return (
    <RecordFormPage
      entityType="machines"
      record={machine}
      recordName={machine?.qrCode}
      form={form}
      saveFields={saveMachine}
    >
      {machine ? (
        <InsetPanel>
          <KeyValueRow label="Code" value={machine.qrCode} />
        </InsetPanel>
      ) : (
        <FormTextField
          control={control}
          name="qrCode"
          label="Code"
          hint="Printed on the QR label. It can’t be changed later."
          autoCapitalize="none"
          autoCorrect={false}
        />
      )}
      <FormSelectField
        control={control}
        name="customerId"
        label="Customer"
        options={customerOptions}
      />
      <FormTextField control={control} name="model" label="Model" />
      <FormTextField control={control} name="serial" label="Serial number" autoCorrect={false} />
      <FormTextField
        control={control}
        name="location"
        label="Location"
        hint="Where it stands, such as “Lobby”."
      />
      <FormTextField
        control={control}
        name="visitIntervalDays"
        label="Days between visits"
        inputMode="numeric"
        hint="Leave empty to follow the machine’s own average."
      />
      <FormSelectField
        control={control}
        name="assignedUserId"
        label="Responsible technician"
        options={assigneeOptions}
      />
    </RecordFormPage>
  );
}

export function MachineFormScreen({ route }: ScreenProps<'MachineForm'>) {
  const { machineId = '', customerId } = route.params ?? {};
  const machine = useUserSelector(selectMachinesById).get(machineId);
  // A code can be proposed only when every existing code is known.
  if (!useUserSelector(selectIsMasterDataLoaded) || (machineId && !machine)) {
    return <MissingRecordPage entityName="Machine" />;
  }
  return <MachineForm machine={machine} customerId={machine?.customerId ?? customerId} />;
}

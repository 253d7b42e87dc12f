import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { z } from 'zod';
import type { ScreenProps } from '../../../core/navigation/routes';
import { useUserDispatch, useUserSelector } from '../../../core/store/storeHooks';
import { INVALID_COUNTER_MESSAGE, parseCounterInput } from '../../../domain/drafts/counterReading';
import { machineFieldsSchema } from '../../../domain/masterData/machine';
import { FormTextField } from '../../../shared/components/inputs/FormTextField';
import { InsetPanel } from '../../../shared/components/layout/Card';
import { FormPage } from '../../../shared/components/layout/FormPage';
import { KeyValueRow } from '../../../shared/components/layout/KeyValueRow';
import { NotFoundPage } from '../../../shared/components/states/NotFoundPage';
import { useStartReport } from '../../drafts/data/useStartReport';
import { selectCustomersById } from '../../masterData/data/masterDataSelectors';
import { enqueueNewMachine } from '../../masterData/data/technicianActions';

const registrationSchema = machineFieldsSchema
  .pick({ model: true, serial: true, location: true })
  .extend({
    counter: z
      .string()
      .refine(
        text => text.trim() === '' || parseCounterInput(text) !== null,
        INVALID_COUNTER_MESSAGE,
      )
      .transform(parseCounterInput),
  });

export function RegisterMachineScreen({ route }: ScreenProps<'RegisterMachine'>) {
  const { qrCode, customerId } = route.params;
  const dispatch = useUserDispatch();
  const startReport = useStartReport();
  const customer = useUserSelector(selectCustomersById).get(customerId);
  const form = useForm({
    resolver: zodResolver(registrationSchema),
    defaultValues: { model: '', serial: '', location: '', counter: '' },
  });

  if (!customer) {
    return <NotFoundPage entityName="Customer" />;
  }
  return (
    <FormPage
      title="Register machine"
      form={form}
      submitLabel="Register and start report"
      onSubmit={async ({ counter, ...fields }) => {
        const machine = await dispatch(enqueueNewMachine({ ...fields, qrCode, customerId }));
        await startReport({ customer, machine, counter });
      }}
    >
      <InsetPanel>
        <KeyValueRow label="Code" value={qrCode} />
        <KeyValueRow label="Customer" value={customer.name} />
      </InsetPanel>
      <FormTextField control={form.control} name="model" label="Model" autoCorrect={false} />
      <FormTextField
        control={form.control}
        name="serial"
        label="Serial number"
        autoCapitalize="characters"
        autoCorrect={false}
      />
      <FormTextField
        control={form.control}
        name="location"
        label="Location"
        hint="Where it stands, such as “Lobby”."
      />
      <FormTextField
        control={form.control}
        name="counter"
        label="Counter reading"
        inputMode="numeric"
        hint="Optional. It is copied into the report."
      />
    </FormPage>
  );
}

import type { ScreenProps } from '../../../core/navigation/routes';
import { useUserSelector } from '../../../core/store/storeHooks';
import type { Customer } from '../../../domain/masterData/customer';
import { FormTextField } from '../../../shared/components/inputs/FormTextField';
import { CustomerFormFields, useCustomerForm } from '../components/CustomerFormFields';
import { MissingRecordPage } from '../components/MissingRecordPage';
import { RecordFormPage } from '../components/RecordFormPage';
import { selectCustomersById } from '../data/masterDataSelectors';

function CustomerForm({ customer }: { customer?: Customer }) {
  const form = useCustomerForm(customer);
  return (
    <RecordFormPage
      entityType="customers"
      record={customer}
      recordName={customer?.name}
      form={form}
    >
      <CustomerFormFields control={form.control} />
      <FormTextField
        control={form.control}
        name="customerNumber"
        label="Customer number"
        hint="As in your accounting package."
      />
    </RecordFormPage>
  );
}

export function CustomerFormScreen({ route }: ScreenProps<'CustomerForm'>) {
  const customerId = route.params?.customerId ?? '';
  const customer = useUserSelector(selectCustomersById).get(customerId);
  return customerId && !customer ? (
    <MissingRecordPage entityName="Customer" />
  ) : (
    <CustomerForm customer={customer} />
  );
}

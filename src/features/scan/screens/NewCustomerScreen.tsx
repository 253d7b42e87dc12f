import { StackActions } from '@react-navigation/native';
import { useStackNavigation, type ScreenProps } from '../../../core/navigation/routes';
import { useUserDispatch } from '../../../core/store/storeHooks';
import type { CustomerFields } from '../../../domain/masterData/customer';
import { FormPage } from '../../../shared/components/layout/FormPage';
import {
  CustomerFormFields,
  useCustomerForm,
} from '../../masterData/components/CustomerFormFields';
import { enqueueNewCustomer } from '../../masterData/data/technicianActions';
import { useRouteAfterCustomer } from '../data/useRouteAfterCustomer';

export function NewCustomerScreen({ route }: ScreenProps<'NewCustomer'>) {
  const navigation = useStackNavigation();
  const dispatch = useUserDispatch();
  const { name, qrCode } = route.params ?? {};
  const nextRouteName = useRouteAfterCustomer(qrCode);
  const form = useCustomerForm({ name });

  async function saveCustomer(fields: CustomerFields) {
    const customer = await dispatch(enqueueNewCustomer(fields));
    navigation.dispatch(StackActions.replace(nextRouteName, { customerId: customer.id, qrCode }));
  }

  return (
    <FormPage
      title="Add customer"
      form={form}
      submitLabel="Save and continue"
      onSubmit={saveCustomer}
    >
      <CustomerFormFields control={form.control} />
    </FormPage>
  );
}

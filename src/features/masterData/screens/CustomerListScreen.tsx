import { useMemo } from 'react';
import { useStackNavigation } from '../../../core/navigation/routes';
import { useUserSelector } from '../../../core/store/storeHooks';
import {
  formatCustomerAddress,
  getCustomerSearchText,
  type Customer,
} from '../../../domain/masterData/customer';
import { TwoLineCell } from '../../../shared/components/lists/TableCells';
import type { TableColumn } from '../../../shared/components/lists/tableColumns';
import { RecordListPage } from '../components/RecordListPage';
import { selectActiveMachinesByCustomerId, selectCustomers } from '../data/masterDataSelectors';

export function CustomerListScreen() {
  const navigation = useStackNavigation();
  const machinesByCustomerId = useUserSelector(selectActiveMachinesByCustomerId);
  const columns = useMemo<TableColumn<Customer>[]>(
    () => [
      {
        key: 'name',
        header: 'Name',
        flex: 1.3,
        isEmphasized: true,
        getValue: customer => customer.name,
      },
      {
        key: 'number',
        header: 'Number',
        width: 96,
        isSecondary: true,
        getValue: customer => customer.customerNumber,
      },
      { key: 'address', header: 'Address', flex: 1.6, getValue: formatCustomerAddress },
      {
        key: 'contact',
        header: 'Contact',
        isSecondary: true,
        getValue: customer => customer.contactName,
        renderCell: customer => (
          <TwoLineCell title={customer.contactName ?? '–'} subtitle={customer.contactPhone} />
        ),
      },
      {
        key: 'machines',
        header: 'Machines',
        width: 88,
        isNumeric: true,
        getValue: customer => machinesByCustomerId.get(customer.id)?.length ?? 0,
      },
    ],
    [machinesByCustomerId],
  );
  return (
    <RecordListPage
      entityType="customers"
      records={useUserSelector(selectCustomers)}
      columns={columns}
      getSearchText={getCustomerSearchText}
      describeRecord={customer => ({
        icon: 'storefront-outline',
        title: customer.name,
        subtitle: formatCustomerAddress(customer),
      })}
      onRecordPress={customer => navigation.navigate('Customer', { customerId: customer.id })}
      onAdd={() => navigation.navigate('CustomerForm')}
    />
  );
}

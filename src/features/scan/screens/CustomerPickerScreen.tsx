import { CommonActions } from '@react-navigation/native';
import { useState } from 'react';
import { useStackNavigation, type ScreenProps } from '../../../core/navigation/routes';
import { useUserSelector } from '../../../core/store/storeHooks';
import { formatCustomerAddress, getCustomerSearchText } from '../../../domain/masterData/customer';
import { Button } from '../../../shared/components/basic/Button';
import { SearchField } from '../../../shared/components/inputs/SearchField';
import { PageToolbar } from '../../../shared/components/layout/Page';
import { CardList } from '../../../shared/components/lists/CardList';
import { ListRow } from '../../../shared/components/lists/ListRow';
import { MessagePanel, NoMatchPanel } from '../../../shared/components/states/MessagePanel';
import { useSearchResults } from '../../../shared/hooks/useSearchResults';
import { StepPage } from '../../drafts/components/StepPage';
import { MasterDataGate } from '../../masterData/components/MasterDataGate';
import { selectActiveCustomers } from '../../masterData/data/masterDataSelectors';
import { useRouteAfterCustomer } from '../data/useRouteAfterCustomer';

export function CustomerPickerScreen({ route }: ScreenProps<'CustomerPicker'>) {
  const navigation = useStackNavigation();
  const qrCode = route.params?.qrCode;
  const nextRouteName = useRouteAfterCustomer(qrCode);
  const [query, setQuery] = useState('');
  const customers = useSearchResults(
    useUserSelector(selectActiveCustomers),
    getCustomerSearchText,
    query,
  );

  return (
    <StepPage
      title="Customer"
      stepNumber={1}
      footer={
        <Button
          isExpanded
          variant="secondary"
          icon="plus"
          label="Add customer"
          onPress={() => navigation.navigate('NewCustomer', { name: query.trim(), qrCode })}
        />
      }
    >
      <PageToolbar>
        <SearchField placeholder="Name, street or city" value={query} onChangeText={setQuery} />
      </PageToolbar>
      <MasterDataGate>
        <CardList
          items={customers}
          getKey={customer => customer.id}
          scrollResetKey={query}
          renderItem={customer => (
            <ListRow
              icon="storefront-outline"
              title={customer.name}
              subtitle={formatCustomerAddress(customer)}
              onPress={() =>
                navigation.dispatch(
                  CommonActions.navigate(nextRouteName, { customerId: customer.id, qrCode }),
                )
              }
            />
          )}
          emptyContent={
            query ? (
              <NoMatchPanel onClear={() => setQuery('')} />
            ) : (
              <MessagePanel
                icon="storefront-outline"
                title="No customers yet"
                message="Add the one you are visiting. It works offline too."
              />
            )
          }
        />
      </MasterDataGate>
    </StepPage>
  );
}

import { useMemo, type ReactNode } from 'react';
import { formatCustomerAddress, type Customer } from '../../../domain/masterData/customer';
import { groupVisitsByCustomer, type PlannedVisit } from '../../../domain/planning/visitPlan';
import { CardList, type CardListProps } from '../../../shared/components/lists/CardList';
import { ListRow } from '../../../shared/components/lists/ListRow';

type ListItem = PlannedVisit | Customer;

interface CustomerVisitListProps extends Pick<
  CardListProps<ListItem>,
  'emptyContent' | 'scrollResetKey'
> {
  visits: readonly PlannedVisit[];
  renderVisit(visit: PlannedVisit): ReactNode;
  renderCustomerAction?(customer: Customer): ReactNode;
}

function isCustomer(item: ListItem): item is Customer {
  return !('machine' in item);
}

/** One card per customer, with its machines. */
export function CustomerVisitList({
  visits,
  renderVisit,
  renderCustomerAction,
  ...listProps
}: CustomerVisitListProps) {
  const items = useMemo(
    () => groupVisitsByCustomer(visits).flatMap(group => [group[0].customer, ...group]),
    [visits],
  );
  return (
    <CardList<ListItem>
      {...listProps}
      items={items}
      getKey={item => (isCustomer(item) ? item.id : item.machine.id)}
      getItemType={item => (isCustomer(item) ? 'customer' : 'visit')}
      isCardStart={isCustomer}
      renderItem={item =>
        isCustomer(item) ? (
          <ListRow
            icon="storefront-outline"
            title={item.name}
            subtitle={formatCustomerAddress(item)}
            action={renderCustomerAction?.(item)}
          />
        ) : (
          renderVisit(item)
        )
      }
    />
  );
}

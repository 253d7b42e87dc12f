import { createSelector } from '@reduxjs/toolkit';
import type { UserState } from '../../../core/store/userStore';
import { groupBy } from '../../../domain/common/groupBy';
import { sortByText } from '../../../domain/common/sorting';
import { sortActivityTypes } from '../../../domain/masterData/activityType';
import { ENTITY_TYPES } from '../../../domain/masterData/entityTypes';
import { overlayLocalVisits } from '../../../domain/masterData/localVisits';
import {
  selectCurrentLocalReports,
  selectOutboxItems,
  selectPendingCustomers,
} from '../../outbox/data/outboxSelectors';

// These selectors add what is still in the outbox to the server's records.

function indexById<Item extends { id: string }>(items: readonly Item[]): Map<string, Item> {
  const itemsById = new Map<string, Item>();
  items.forEach(item => itemsById.set(item.id, item));
  return itemsById;
}

export function selectIsMasterDataLoaded({ masterData }: UserState): boolean {
  return ENTITY_TYPES.every(
    entityType =>
      masterData[entityType].cursor !== null || masterData[entityType].records.length > 0,
  );
}

export const selectCustomersById = createSelector(
  [(state: UserState) => state.masterData.customers.records, selectPendingCustomers],
  (customers, pendingCustomers) => indexById([...pendingCustomers, ...customers]),
);

export const selectCustomers = createSelector([selectCustomersById], customersById =>
  sortByText([...customersById.values()], customer => customer.name),
);

export const selectActiveCustomers = createSelector([selectCustomers], customers =>
  customers.filter(customer => customer.active),
);

export const selectMachinesById = createSelector(
  [
    (state: UserState) => state.masterData.machines.records,
    selectOutboxItems,
    selectCurrentLocalReports,
  ],
  (machines, outboxItems, localReports) => {
    const pendingMachines = outboxItems.flatMap(({ payload }) =>
      payload.kind === 'machine' ? payload.machine : [],
    );
    const machinesById = indexById([...pendingMachines, ...machines]);
    for (const { payload } of outboxItems) {
      const machine =
        payload.kind === 'reassignment' && machinesById.get(payload.request.machineId);
      if (machine) {
        const { customerId, updatedAt } = payload.request;
        machinesById.set(machine.id, { ...machine, customerId, updatedAt });
      }
    }
    for (const [machineId, reports] of groupBy(localReports, report => report.machineId)) {
      const machine = machinesById.get(machineId);
      if (machine) {
        machinesById.set(machineId, overlayLocalVisits(machine, reports));
      }
    }
    return machinesById;
  },
);

export const selectMachines = createSelector([selectMachinesById], machinesById => [
  ...machinesById.values(),
]);

export const selectActiveMachinesByCustomerId = createSelector([selectMachines], machines =>
  groupBy(
    machines.filter(machine => machine.active),
    machine => machine.customerId,
  ),
);

export const selectArticles = createSelector(
  [(state: UserState) => state.masterData.articles.records],
  articles => sortByText(articles, article => article.name),
);

export const selectActivityTypes = createSelector(
  [(state: UserState) => state.masterData.activityTypes.records],
  sortActivityTypes,
);

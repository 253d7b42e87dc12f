import { createSelector } from '@reduxjs/toolkit';
import { sortByText } from '../../../domain/common/sorting';
import { joinNonEmpty } from '../../../domain/common/text';
import { formatCustomerAddress } from '../../../domain/masterData/customer';
import type { Option } from '../../../shared/components/overlays/OptionSheet';
import {
  selectActivityTypes,
  selectCustomers,
  selectCustomersById,
  selectMachines,
} from './masterDataSelectors';

/** Filters list deactivated records too, because old reports refer to them. */
export function toRecordOption(
  record: { id: string; active: boolean },
  label: string,
  ...details: (string | null | undefined)[]
): Option<string> {
  return {
    value: record.id,
    label,
    description: joinNonEmpty([record.active ? null : 'Deactivated', ...details]),
  };
}

export const selectCustomerOptions = createSelector([selectCustomers], customers =>
  customers.map(customer =>
    toRecordOption(customer, customer.name, formatCustomerAddress(customer)),
  ),
);

export const selectMachineOptions = createSelector(
  [selectMachines, selectCustomersById],
  (machines, customersById) =>
    sortByText(machines, machine => machine.qrCode).map(machine =>
      toRecordOption(
        machine,
        machine.qrCode,
        machine.model,
        customersById.get(machine.customerId)?.name,
      ),
    ),
);

export const selectActivityOptions = createSelector([selectActivityTypes], activityTypes =>
  activityTypes.map(activityType => toRecordOption(activityType, activityType.label)),
);

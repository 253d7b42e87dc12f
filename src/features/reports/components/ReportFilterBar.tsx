import type { PropsWithChildren } from 'react';
import type { ReportListParams } from '../../../core/navigation/routes';
import { useUserSelector } from '../../../core/store/storeHooks';
import type { Period } from '../../../domain/time/period';
import { FilterChip } from '../../../shared/components/inputs/FilterChip';
import { PeriodChip } from '../../../shared/components/inputs/PeriodChip';
import { SearchField } from '../../../shared/components/inputs/SearchField';
import { PageToolbar, ToolbarChips } from '../../../shared/components/layout/Page';
import {
  selectActivityOptions,
  selectCustomerOptions,
  selectMachineOptions,
} from '../../masterData/data/recordOptions';
import { TechnicianFilterChip } from '../../users/components/TechnicianFilterChip';

interface ReportFilterBarProps extends PropsWithChildren {
  params: ReportListParams;
  period: Period;
  onChange(params: ReportListParams): void;
}

export function ReportFilterBar({ params, period, onChange, children }: ReportFilterBarProps) {
  const customerOptions = useUserSelector(selectCustomerOptions);
  const machineOptions = useUserSelector(selectMachineOptions);
  const activityOptions = useUserSelector(selectActivityOptions);
  return (
    <PageToolbar>
      <SearchField
        placeholder="Number, customer, machine"
        value={params.search ?? ''}
        onChangeText={search => onChange({ search: search || undefined })}
      />
      <ToolbarChips>
        <PeriodChip period={period} onChange={onChange} />
        {children}
        <TechnicianFilterChip value={params.userId} onChange={userId => onChange({ userId })} />
        <FilterChip
          label="Customer"
          allLabel="All customers"
          options={customerOptions}
          value={params.customerId}
          onChange={customerId => onChange({ customerId })}
        />
        <FilterChip
          label="Machine"
          allLabel="All machines"
          options={machineOptions}
          value={params.machineId}
          onChange={machineId => onChange({ machineId })}
        />
        <FilterChip
          label="Activity"
          allLabel="All activities"
          options={activityOptions}
          value={params.activityId}
          onChange={activityId => onChange({ activityId })}
        />
      </ToolbarChips>
    </PageToolbar>
  );
}

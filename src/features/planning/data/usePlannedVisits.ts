import { useMemo } from 'react';
import { useToday } from '../../../core/services/clockHooks';
import { useUserSelector } from '../../../core/store/storeHooks';
import { planVisits, type PlannedVisit } from '../../../domain/planning/visitPlan';
import { selectCustomersById, selectMachines } from '../../masterData/data/masterDataSelectors';

export function usePlannedVisits(): PlannedVisit[] {
  const machines = useUserSelector(selectMachines);
  const customersById = useUserSelector(selectCustomersById);
  const today = useToday();
  return useMemo(
    () => planVisits(machines, customersById, today),
    [machines, customersById, today],
  );
}

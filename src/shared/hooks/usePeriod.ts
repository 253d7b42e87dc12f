import { useMemo } from 'react';
import { useToday } from '../../core/services/clockHooks';
import {
  resolvePeriod,
  type Period,
  type PeriodPreset,
  type PeriodSelection,
} from '../../domain/time/period';

/** Resolves route parameters to a period with a stable identity. */
export function usePeriod(
  selection: PeriodSelection | undefined,
  defaultPreset?: PeriodPreset,
): Period {
  const today = useToday();
  const { period, from, to } = selection ?? {};
  return useMemo(
    () => resolvePeriod({ period, from, to }, today, defaultPreset),
    [period, from, to, today, defaultPreset],
  );
}

import { useMemo } from 'react';
import { useUserSelector } from '../../../core/store/storeHooks';
import { filterByVisitDate, sortNewestFirst } from '../../../domain/reports/reportFilter';
import { mergeLocalRows } from '../../../domain/reports/localRows';
import type { DateRange } from '../../../domain/time/period';
import { selectLocalRows } from '../../outbox/data/outboxSelectors';
import { useReportRows } from './useReportRows';

/** Returns a technician's rows from this phone at once, joined by the server's when they arrive. */
export function useOwnReportRows({ from, to }: DateRange) {
  const serverQuery = useReportRows({ from, to });
  const serverRows = serverQuery.rows;
  const localRows = useUserSelector(selectLocalRows);
  const rows = useMemo(
    () =>
      sortNewestFirst(filterByVisitDate(mergeLocalRows(serverRows ?? [], localRows), { from, to })),
    [serverRows, localRows, from, to],
  );
  return { rows, serverQuery };
}

import { useMemo } from 'react';
import { filterByVisitDate } from '../../../domain/reports/reportFilter';
import { addDays, getWeekStart } from '../../../domain/time/localTime';
import { getPresetRange, type DateRange } from '../../../domain/time/period';
import { useWeeklyRows } from '../../reports/data/useReportRows';

/** Returns the rows of the last 30 days and, once those are shown, of the 30 days before. */
export function useOverviewRows(range: DateRange) {
  const previousRange = useMemo(
    () => getPresetRange('last30Days', addDays(range.from, -1)),
    [range],
  );
  const { data: weeks, error, refetch } = useWeeklyRows(range);
  // The week in which both ranges meet is already loaded.
  const earlierRange = { from: previousRange.from, to: addDays(getWeekStart(range.from), -1) };
  const { data: earlierWeeks } = useWeeklyRows(earlierRange, weeks !== undefined);

  const rows = useMemo(() => weeks && filterByVisitDate(weeks.flat(), range), [weeks, range]);
  const previousRows = useMemo(
    () =>
      weeks && earlierWeeks && filterByVisitDate([...earlierWeeks, ...weeks].flat(), previousRange),
    [weeks, earlierWeeks, previousRange],
  );
  return { rows, previousRows, error, refetch };
}

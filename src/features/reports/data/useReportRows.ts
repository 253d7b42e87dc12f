import { useMemo } from 'react';
import { subscribeToQuery } from '../../../core/query/firestoreSubscriptions';
import { useLiveQuery } from '../../../core/query/liveQuery';
import { filterByVisitDate } from '../../../domain/reports/reportFilter';
import { decodeWeeklySummary } from '../../../domain/summaries/weeklySummary';
import { getWeekStart } from '../../../domain/time/localTime';
import type { DateRange } from '../../../domain/time/period';
import { useProfile } from '../../session/data/sessionContext';
import { useCompanyQueries } from '../../session/data/useCompanyQueries';

/** Listens to the weekly summaries that cover `range`: all for a manager, a technician's own otherwise. */
export function useWeeklyRows({ from, to }: DateRange, enabled = true) {
  const queries = useCompanyQueries();
  const { user } = useProfile();
  const firstWeek = getWeekStart(from);
  const lastWeek = getWeekStart(to);
  const weekQuery =
    user.role === 'manager'
      ? queries.queryWeeks(firstWeek, lastWeek)
      : queries.queryUserWeeks(firstWeek, lastWeek, user.id);
  return useLiveQuery({
    queryKey: ['weeklyRows', firstWeek, lastWeek],
    subscribe: subscribeToQuery(weekQuery, snapshot => decodeWeeklySummary(snapshot.data())),
    enabled,
  });
}

/** Returns the live rows of the visits in `range`. They are undefined until the server has answered. */
export function useReportRows({ from, to }: DateRange) {
  const { data: weeks, error, refetch } = useWeeklyRows({ from, to });
  const rows = useMemo(
    () => weeks && filterByVisitDate(weeks.flat(), { from, to }),
    [weeks, from, to],
  );
  return { rows, error, refetch };
}

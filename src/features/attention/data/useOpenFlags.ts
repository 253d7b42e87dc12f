import { useMemo } from 'react';
import { subscribeToQuery } from '../../../core/query/firestoreSubscriptions';
import { useLiveQuery } from '../../../core/query/liveQuery';
import { sortNewestFirst } from '../../../domain/reports/reportFilter';
import type { ReportFlag, ReportSummary } from '../../../domain/reports/reportSummary';
import { useCompanyQueries } from '../../session/data/useCompanyQueries';

export interface OpenFlag {
  summary: ReportSummary;
  flag: ReportFlag;
}

/** Returns every unresolved flag of the company, newest first. */
export function useOpenFlags() {
  const queries = useCompanyQueries();
  const { data, error, refetch } = useLiveQuery({
    queryKey: ['flaggedSummaries'],
    subscribe: subscribeToQuery<ReportSummary>(queries.queryFlaggedSummaries()),
  });
  const openFlags = useMemo(
    () =>
      data &&
      sortNewestFirst(data).flatMap(summary =>
        summary.openFlags.map((flag): OpenFlag => ({ summary, flag })),
      ),
    [data],
  );
  return { openFlags, error, refetch };
}

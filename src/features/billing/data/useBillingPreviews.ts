import { useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';
import { subscribeToQuery } from '../../../core/query/firestoreSubscriptions';
import { useLiveQuery } from '../../../core/query/liveQuery';
import { useUserSelector } from '../../../core/store/storeHooks';
import {
  listReferencedStatementIds,
  previewStatements,
  selectPendingRows,
} from '../../../domain/billing/billingPreview';
import type { CreateStatementRequest } from '../../../domain/requests/createStatement';
import { decodeWeeklySummary } from '../../../domain/summaries/weeklySummary';
import { selectArticles, selectCustomers } from '../../masterData/data/masterDataSelectors';
import { useProfile } from '../../session/data/sessionContext';
import { useCompanyQueries } from '../../session/data/useCompanyQueries';
import { useStatementReader } from './useStatementReader';

/** Returns, live, the statements that `createStatement` would create for the request. */
export function useBillingPreviews({ to, customerId, reportId }: CreateStatementRequest) {
  const { company } = useProfile();
  const customers = useUserSelector(selectCustomers);
  const articles = useUserSelector(selectArticles);
  const readStatements = useStatementReader();

  const weeksQuery = useLiveQuery({
    queryKey: ['unbilledWeeks'],
    subscribe: subscribeToQuery(useCompanyQueries().queryUnbilledWeeks(), snapshot =>
      decodeWeeklySummary(snapshot.data()),
    ),
  });
  const rows = useMemo(() => weeksQuery.data?.flat(), [weeksQuery.data]);
  const statementIds = useMemo(() => listReferencedStatementIds(rows ?? []), [rows]);
  const statementsQuery = useQuery({
    queryKey: ['statements', statementIds],
    queryFn: () => readStatements(statementIds),
    staleTime: Infinity,
  });
  const referencedStatements = statementsQuery.data;

  const previews = useMemo(
    () =>
      rows &&
      referencedStatements &&
      previewStatements(selectPendingRows(rows, { to, customerId, reportId }), {
        rows,
        referencedStatements,
        company,
        customers,
        articles,
      }),
    [rows, referencedStatements, company, customers, articles, to, customerId, reportId],
  );
  const { error, refetch } = rows ? statementsQuery : weeksQuery;
  return { previews, error, refetch };
}

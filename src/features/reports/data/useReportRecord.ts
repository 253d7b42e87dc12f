import { useQuery } from '@tanstack/react-query';
import { doc } from 'firebase/firestore';
import { assertOnline } from '../../../core/errors/assertOnline';
import { isPermissionError } from '../../../core/errors/userMessage';
import { readServerDocument } from '../../../core/firebase/serverDocuments';
import { subscribeToDocument } from '../../../core/query/firestoreSubscriptions';
import { useLiveQuery } from '../../../core/query/liveQuery';
import { useServices } from '../../../core/services/servicesContext';
import { useUserSelector } from '../../../core/store/storeHooks';
import { mergeLocalRows } from '../../../domain/reports/localRows';
import { reportSchema, type Report } from '../../../domain/reports/report';
import type { ReportRow, ReportSummary } from '../../../domain/reports/reportSummary';
import { toReportRow } from '../../../domain/summaries/createReportSummary';
import { selectLocalReportsById, selectLocalRows } from '../../outbox/data/outboxSelectors';

export interface ReportRecord {
  row: ReportRow;
  /** Null when the stored document is malformed. */
  report: Report | null;
  /** Null until the server's verification has reached this device. */
  summary: ReportSummary | null;
}

/** Reads a report from this phone, or else from the server, together with its live state. */
export function useReportRecord(reportId: string) {
  const { firebase, networkStatus } = useServices();
  const localReport = useUserSelector(selectLocalReportsById).get(reportId);
  const localRows = useUserSelector(selectLocalRows);
  const reportQuery = useQuery({
    queryKey: ['report', reportId],
    enabled: !localReport,
    staleTime: Infinity,
    async queryFn() {
      assertOnline(networkStatus);
      return (
        reportSchema.safeParse(
          await readServerDocument(doc(firebase.firestore, 'reports', reportId)),
        ).data ?? null
      );
    },
  });
  const summaryQuery = useLiveQuery<ReportSummary | null>({
    queryKey: ['reportSummary', reportId],
    subscribe: (onData, onError) =>
      subscribeToDocument<ReportSummary>(doc(firebase.firestore, 'reportSummaries', reportId))(
        onData,
        onError,
      ),
  });

  const report = localReport ?? reportQuery.data;
  const summary = summaryQuery.data ?? null;
  const knownRow = summary ?? (report && toReportRow(report));
  const row = knownRow && mergeLocalRows([knownRow], localRows).find(({ id }) => id === reportId);
  const record: ReportRecord | null = row && report !== undefined ? { row, report, summary } : null;
  const isMissing =
    (report === null && summaryQuery.data === null) || isPermissionError(reportQuery.error);
  return { record, isMissing, error: reportQuery.error, refetch: reportQuery.refetch };
}

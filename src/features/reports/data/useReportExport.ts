import { MAX_IDS_PER_QUERY } from '../../../core/firebase/companyQueries';
import { readServerQuery } from '../../../core/firebase/serverDocuments';
import { useServices } from '../../../core/services/servicesContext';
import { chunkItems } from '../../../domain/common/chunkItems';
import { formatNumber } from '../../../domain/common/numberFormat';
import type { ExportTable } from '../../../domain/export/exportTable';
import {
  buildReportTables,
  reportTextsSchema,
  type ReportTexts,
} from '../../../domain/export/reportTables';
import type { ReportRow } from '../../../domain/reports/reportSummary';
import type { ExportTask } from '../../../shared/export/ExportButtons';
import { useCompanyQueries } from '../../session/data/useCompanyQueries';

const REPORTS_PER_BATCH = 10 * MAX_IDS_PER_QUERY;

/** Returns the function that downloads the texts that `rows` lack and builds the export. */
export function useReportExport() {
  const { networkStatus } = useServices();
  const queries = useCompanyQueries();

  return async function buildTables(
    rows: readonly ReportRow[],
    { signal, reportProgress }: ExportTask,
  ): Promise<ExportTable[]> {
    const textsById = new Map<string, ReportTexts | undefined>();
    for (const batchIds of chunkItems(
      rows.map(row => row.id),
      REPORTS_PER_BATCH,
    )) {
      if (signal.aborted) {
        return [];
      }
      if (rows.length > REPORTS_PER_BATCH) {
        reportProgress({
          label: `${formatNumber(textsById.size)} of ${formatNumber(rows.length)} reports`,
          fraction: textsById.size / rows.length,
        });
      }
      const pages = await Promise.all(
        chunkItems(batchIds, MAX_IDS_PER_QUERY).map(ids =>
          readServerQuery(networkStatus, queries.queryByIds('reports', ids)),
        ),
      );
      pages
        .flat()
        .forEach(snapshot =>
          textsById.set(snapshot.id, reportTextsSchema.safeParse(snapshot.data()).data),
        );
    }
    return buildReportTables(rows.map(row => ({ row, texts: textsById.get(row.id) ?? {} })));
  };
}

import { useServices } from '../../../core/services/servicesContext';
import { chunkItems } from '../../../domain/common/chunkItems';
import { formatNumber } from '../../../domain/common/numberFormat';
import type { ExportTable } from '../../../domain/export/exportTable';
import { buildReportTables, type ReportTexts } from '../../../domain/export/reportTables';
import { sortNewestFirst } from '../../../domain/reports/reportFilter';
import type { ReportRow } from '../../../domain/reports/reportSummary';
import type { ExportTask } from '../../../shared/export/ExportButtons';
import { selectTextReader } from './reportTextReaders';

/**
 * Returns the function that downloads the texts that `rows` lack and builds the export. `rows` are
 * a selection from a period that has `periodRowCount` reports.
 */
export function useReportExport(periodRowCount: number) {
  const services = useServices();

  return async function buildTables(
    rows: readonly ReportRow[],
    { signal, reportProgress }: ExportTask,
  ): Promise<ExportTable[]> {
    const { readTexts, batchSize } = selectTextReader(rows.length, periodRowCount);
    const batches = chunkItems(sortNewestFirst(rows), batchSize);
    const textsById = new Map<string, ReportTexts>();
    for (const [index, batchRows] of batches.entries()) {
      if (signal.aborted) {
        return [];
      }
      if (batches.length > 1) {
        reportProgress({
          label: `${formatNumber(index * batchSize)} of ${formatNumber(rows.length)} reports`,
          fraction: index / batches.length,
        });
      }
      for (const [reportId, texts] of await readTexts(services, batchRows)) {
        textsById.set(reportId, texts);
      }
    }
    return buildReportTables(rows.map(row => ({ row, texts: textsById.get(row.id) ?? {} })));
  };
}

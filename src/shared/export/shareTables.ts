import type { AppServices } from '../../core/services/appServices';
import { CSV_MIME_TYPE, writeCsv } from '../../domain/export/csvWriter';
import type { ExportTable } from '../../domain/export/exportTable';
import { writeXlsx, XLSX_MIME_TYPE } from '../../domain/export/xlsxWriter';

export type SpreadsheetFormat = 'csv' | 'xlsx';

/** A workbook holds all of `tables`; a CSV file holds the first. */
export async function shareTables(
  { fileSharing, locale }: AppServices,
  baseName: string,
  format: SpreadsheetFormat,
  tables: ExportTable[],
): Promise<void> {
  const fileName = `${baseName}.${format}`;
  await fileSharing.shareFile(
    format === 'csv'
      ? {
          fileName,
          mimeType: CSV_MIME_TYPE,
          encoding: 'utf8',
          content: writeCsv(tables[0], locale),
        }
      : {
          fileName,
          mimeType: XLSX_MIME_TYPE,
          encoding: 'base64',
          content: await writeXlsx(tables),
        },
  );
}

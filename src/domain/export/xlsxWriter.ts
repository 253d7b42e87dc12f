import type { ExportTable } from './exportTable';

export const XLSX_MIME_TYPE = 'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet';

/** Returns an XLSX file, as Base64, with one worksheet per table. Table names must differ. */
export async function writeXlsx(tables: readonly ExportTable[]): Promise<string> {
  // SheetJS is large, so the web app fetches it at the first export.
  const { encodeWorkbook } = await import('./xlsxWorkbook');
  return encodeWorkbook(tables);
}

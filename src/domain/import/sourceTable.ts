import { formatNumber } from '../common/numberFormat';
import type { EntityType } from '../masterData/entityTypes';
import { MAX_IMPORT_ROW_COUNT, type ImportColumn } from '../requests/importMasterData';
import { findHeaderIndex, HEADER_SEARCH_ROW_COUNT } from './headerDetection';
import { ImportFileError } from './importErrors';
import { getCell, type Sheet, type SheetRow } from './sheet';

const SAMPLE_VALUE_COUNT = 3;

/** The header and the data rows of an uploaded file. */
export interface SourceTable {
  sheetName: string | null;
  headers: string[];
  rows: SheetRow[];
}

function assertDataRowLimit(dataRowCount: number): void {
  if (dataRowCount > MAX_IMPORT_ROW_COUNT) {
    throw new ImportFileError(
      `This file has more than ${formatNumber(MAX_IMPORT_ROW_COUNT)} rows. Split it into smaller files and import them one by one.`,
    );
  }
}

/** Refuses a sheet that is too long wherever its header is, before its cells are converted. */
export function assertSheetRowLimit(filledRowCount: number): void {
  assertDataRowLimit(filledRowCount - HEADER_SEARCH_ROW_COUNT);
}

export function extractTable(sheet: Sheet, entityType: EntityType): SourceTable {
  if (sheet.rows.length === 0) {
    throw new ImportFileError('This file is empty.');
  }
  const headerIndex = findHeaderIndex(sheet, entityType);
  const headers = sheet.rows[headerIndex].cells.map(cell => cell.text);
  // Printed and concatenated lists repeat their header.
  const isRepeatedHeader = (row: SheetRow) =>
    headers.every((header, columnIndex) => getCell(row, columnIndex).text === header);
  const rows = sheet.rows.slice(headerIndex + 1).filter(row => !isRepeatedHeader(row));

  if (rows.length === 0) {
    throw new ImportFileError('This file has no rows below its column headings.');
  }
  assertDataRowLimit(rows.length);
  return { sheetName: sheet.name, headers, rows };
}

/** Omits the columns that have neither a header nor a value. */
export function describeColumns({ headers, rows }: SourceTable): ImportColumn[] {
  return headers.flatMap((header, index) => {
    const sampleValues = rows
      .map(row => getCell(row, index).text)
      .filter(Boolean)
      .slice(0, SAMPLE_VALUE_COUNT);
    return header === '' && sampleValues.length === 0
      ? []
      : [{ index, header: header || `Column ${index + 1}`, sampleValues }];
  });
}

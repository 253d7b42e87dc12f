import { read, type WorkBook, type WorkSheet } from 'xlsx';
import { findSheetIndex } from '../../../../src/domain/import/headerDetection';
import { ImportFileError } from '../../../../src/domain/import/importErrors';
import { createSheet, type Sheet } from '../../../../src/domain/import/sheet';
import type { EntityType } from '../../../../src/domain/masterData/entityTypes';
import { inflateArchive } from './xlsxArchive';
import { convertCell } from './xlsxCells';

/** Bounds the work on a sheet with a stray cell far to the right. */
const MAX_COLUMN_COUNT = 256;

/** A cell merged down a column, such as the customer of several machines, applies to each row. */
function fillMergedCells({ '!data': rows = [], '!merges': merges = [] }: WorkSheet): void {
  for (const { s: start, e: end } of merges) {
    for (const row of rows.slice(start.r + 1, end.r + 1)) {
      if (row?.some(cell => cell?.v !== undefined)) {
        row[start.c] = rows[start.r]?.[start.c];
      }
    }
  }
}

function convertWorksheet(name: string, worksheet: WorkSheet): Sheet {
  fillMergedCells(worksheet);
  const rows = worksheet['!data'] ?? [];
  const widestRowLength = rows.reduce((length, row) => Math.max(length, row.length), 0);
  // Rows of equal length make a column without a header available to the mapping.
  const length = Math.min(widestRowLength, MAX_COLUMN_COUNT);
  return createSheet(
    name,
    rows.map(row => Array.from({ length }, (_, columnIndex) => convertCell(row[columnIndex]))),
  );
}

function listVisibleSheets({ SheetNames, Sheets, Workbook }: WorkBook): Sheet[] {
  return SheetNames.filter((_, sheetIndex) => !Workbook?.Sheets?.[sheetIndex]?.Hidden).map(name =>
    convertWorksheet(name, Sheets[name]),
  );
}

function parseSheets(content: Buffer): Sheet[] {
  try {
    const archive = Buffer.from(inflateArchive(content));
    return listVisibleSheets(read(archive, { dense: true, cellNF: true, cellHTML: false }));
  } catch (error) {
    // fflate and SheetJS report a malformed file with plain errors.
    throw error instanceof ImportFileError
      ? error
      : new ImportFileError(
          'This file is damaged or is not an XLSX workbook. Open your list in Excel and save it as XLSX.',
        );
  }
}

/** Returns the visible sheet whose headers fit `entityType` best. */
export function readXlsx(content: Buffer, entityType: EntityType): Sheet {
  const sheets = parseSheets(content);
  return sheets[findSheetIndex(sheets, entityType)] ?? createSheet(null, []);
}

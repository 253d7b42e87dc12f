export interface SheetCell {
  /** Trimmed and in NFC. Empty for an empty cell. */
  text: string;
  /** The value of a workbook's number cell. */
  number?: number;
  /** Why the cell cannot be imported, written for the app's users. */
  problem?: string;
}

export interface SheetRow {
  /** The row's number in a spreadsheet program, from 1. */
  rowNumber: number;
  cells: SheetCell[];
}

export interface Sheet {
  /** Null for a CSV file. */
  name: string | null;
  /** The non-empty rows. */
  rows: SheetRow[];
}

export function countFilledCells(cells: readonly SheetCell[]): number {
  return cells.filter(cell => cell.text !== '').length;
}

/** `cellRows` starts at the sheet's first row and includes its empty rows. */
export function createSheet(name: string | null, cellRows: SheetCell[][]): Sheet {
  const rows = cellRows
    .map((cells, rowIndex) => ({ rowNumber: rowIndex + 1, cells }))
    .filter(row => countFilledCells(row.cells) > 0);
  return { name, rows };
}

/** A row can end before the last column. */
export function getCell(row: SheetRow, columnIndex: number): SheetCell {
  return row.cells[columnIndex] ?? { text: '' };
}

export type ColumnType = 'text' | 'number' | 'money' | 'date' | 'dateTime' | 'time';

/** The UTC fields of a Date hold the wall-clock time; see `toWallClockDate`. */
export type CellValue = string | number | Date | null;

export interface ExportColumn<Row> {
  header: string;
  type: ColumnType;
  /** A string is written as text in a column of any type, such as "missing" among prices. */
  getValue(row: Row): CellValue;
}

/** The input of both `writeCsv` and `writeXlsx`. */
export interface ExportTable {
  /** The worksheet's name. */
  name: string;
  columns: { header: string; type: ColumnType }[];
  rows: CellValue[][];
}

export function createExportTable<Row>(
  name: string,
  columns: readonly ExportColumn<Row>[],
  rows: readonly Row[],
): ExportTable {
  return {
    name,
    columns: columns.map(({ header, type }) => ({ header, type })),
    rows: rows.map(row => columns.map(column => column.getValue(row))),
  };
}

/** Rounds to six decimals, which removes the binary error of a sum such as 0.1 + 0.2. */
export function roundCellNumber(value: number): number {
  return Number.isInteger(value) ? value : Number(value.toFixed(6));
}

import { fromByteArray } from 'base64-js';
import { utils, write, type CellObject, type WorkSheet } from 'xlsx';
import { DAY_MS } from '../time/localTime';
import { roundCellNumber, type CellValue, type ColumnType, type ExportTable } from './exportTable';

const COLUMN_STYLES: Record<ColumnType, { numberFormat: string; minWidth: number }> = {
  // The text format keeps leading zeros when a cell is edited.
  text: { numberFormat: '@', minWidth: 10 },
  number: { numberFormat: 'General', minWidth: 12 },
  money: { numberFormat: '#,##0.00##', minWidth: 14 },
  date: { numberFormat: 'yyyy-mm-dd', minWidth: 12 },
  dateTime: { numberFormat: 'yyyy-mm-dd hh:mm', minWidth: 18 },
  time: { numberFormat: 'hh:mm', minWidth: 8 },
};

// Widths are in characters.
const MAX_COLUMN_WIDTH = 60;
const CELL_PADDING_WIDTH = 2;
const FILTER_BUTTON_WIDTH = 4;

const MAX_SHEET_NAME_LENGTH = 31;

/** The serial number of 1970-01-01 in Excel's 1900 date system. */
const UNIX_EPOCH_SERIAL = 25_569;

/** A serial number counts days and has no time zone, so every reader sees the same time. */
function toDateSerial(value: Date, type: ColumnType): number {
  if (type === 'time') {
    return (value.getTime() % DAY_MS) / DAY_MS;
  }
  const serial = value.getTime() / DAY_MS + UNIX_EPOCH_SERIAL;
  return type === 'date' ? Math.floor(serial) : serial;
}

function createCell(value: CellValue, type: ColumnType): CellObject {
  if (value === null) {
    return { t: 'z' };
  }
  const { numberFormat } = COLUMN_STYLES[type];
  if (typeof value === 'string') {
    return { t: 's', v: value, z: numberFormat };
  }
  const number = typeof value === 'number' ? roundCellNumber(value) : toDateSerial(value, type);
  return { t: 'n', v: number, z: numberFormat };
}

function calculateColumnWidth({ columns, rows }: ExportTable, columnIndex: number): number {
  const { header, type } = columns[columnIndex];
  let width = Math.max(COLUMN_STYLES[type].minWidth, header.length + FILTER_BUTTON_WIDTH);
  for (const row of rows) {
    const value = row[columnIndex];
    if (typeof value === 'string') {
      width = Math.max(width, value.length + CELL_PADDING_WIDTH);
    }
  }
  return Math.min(width, MAX_COLUMN_WIDTH);
}

function createWorksheet(table: ExportTable): WorkSheet {
  const { columns, rows } = table;
  const range = utils.encode_range({ r: 0, c: 0 }, { r: rows.length, c: columns.length - 1 });
  const headerRow = columns.map(column => createCell(column.header, 'text'));
  const dataRows = rows.map(row =>
    row.map((value, columnIndex) => createCell(value, columns[columnIndex].type)),
  );
  return {
    '!data': [headerRow, ...dataRows],
    '!ref': range,
    '!autofilter': { ref: range },
    '!cols': columns.map((_, columnIndex) => ({ wch: calculateColumnWidth(table, columnIndex) })),
  };
}

/** Excel refuses a workbook whose sheet names are too long or contain these characters. */
function toSheetName(tableName: string): string {
  return tableName
    .replace(/[\\/?*[\]:']/g, ' ')
    .slice(0, MAX_SHEET_NAME_LENGTH)
    .trim();
}

/** Returns the XLSX file as Base64. The app calls this through `writeXlsx`. */
export function encodeWorkbook(tables: readonly ExportTable[]): string {
  const workbook = utils.book_new();
  for (const table of tables) {
    utils.book_append_sheet(workbook, createWorksheet(table), toSheetName(table.name));
  }
  const content: Uint8Array = write(workbook, {
    type: 'buffer',
    bookType: 'xlsx',
    bookSST: true,
    compression: true,
  });
  return fromByteArray(content);
}

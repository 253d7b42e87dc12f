import Papa from 'papaparse';
import { escapeFormula } from './csvFormulaEscape';
import { roundCellNumber, type CellValue, type ColumnType, type ExportTable } from './exportTable';

export const CSV_MIME_TYPE = 'text/csv';

/** Without it, Excel decodes the file with the system's legacy code page. */
const BYTE_ORDER_MARK = '\uFEFF';

/** Switzerland and Liechtenstein combine a decimal point with a semicolon as list separator. */
const SEMICOLON_REGION_PATTERN = /-(CH|LI)\b/;

function getCsvDialect(locale: string): { delimiter: string; decimalMark: string } {
  const hasDecimalComma = new Intl.NumberFormat(locale).format(1.5).includes(',');
  return {
    delimiter: hasDecimalComma || SEMICOLON_REGION_PATTERN.test(locale) ? ';' : ',',
    decimalMark: hasDecimalComma ? ',' : '.',
  };
}

/** Excel reads the ISO order as a date under every regional setting. */
function formatDateCell(value: Date, type: ColumnType): string {
  const isoText = value.toISOString();
  const date = isoText.slice(0, 10);
  const time = isoText.slice(11, 16);
  if (type === 'date') {
    return date;
  }
  return type === 'time' ? time : `${date} ${time}`;
}

function formatNumberCell(value: number, type: ColumnType): string {
  const roundedValue = roundCellNumber(value);
  if (type !== 'money') {
    return String(roundedValue);
  }
  // Money never has exactly three decimals, because "1.234" also reads as a grouped integer.
  const [, decimals = ''] = String(roundedValue).split('.');
  return roundedValue.toFixed(decimals.length <= 2 ? 2 : Math.max(decimals.length, 4));
}

function formatCell(value: CellValue, type: ColumnType, decimalMark: string): string {
  if (value === null) {
    return '';
  }
  if (typeof value === 'string') {
    // Papa's escapeFormulae option would also escape a negative number with a decimal comma.
    return escapeFormula(value);
  }
  return typeof value === 'number'
    ? formatNumberCell(value, type).replace('.', decimalMark)
    : formatDateCell(value, type);
}

/** Returns CSV text for Excel under the regional settings of `locale`, a BCP 47 language tag. */
export function writeCsv({ columns, rows }: ExportTable, locale: string): string {
  const { delimiter, decimalMark } = getCsvDialect(locale);
  const headerRow = columns.map(column => escapeFormula(column.header));
  const dataRows = rows.map(row =>
    row.map((value, columnIndex) => formatCell(value, columns[columnIndex].type, decimalMark)),
  );
  return `${BYTE_ORDER_MARK}${Papa.unparse([headerRow, ...dataRows], { delimiter })}\r\n`;
}

import iconv from 'iconv-lite';
import { chardet } from 'jschardet';
import Papa from 'papaparse';
import { normalizeText } from '../../../../src/domain/common/text';
import { unescapeFormula } from '../../../../src/domain/export/csvFormulaEscape';
import {
  findSheetIndex,
  HEADER_SEARCH_ROW_COUNT,
} from '../../../../src/domain/import/headerDetection';
import { ImportFileError } from '../../../../src/domain/import/importErrors';
import { createSheet, type Sheet, type SheetCell } from '../../../../src/domain/import/sheet';
import { assertSheetRowLimit } from '../../../../src/domain/import/sourceTable';
import type { EntityType } from '../../../../src/domain/masterData/entityTypes';
import { MAX_IMPORT_FILE_BYTES } from '../../../../src/domain/requests/importMasterData';

const ENCODINGS = ['utf-8', 'utf-16-le', 'utf-16-be', 'windows-1252'];
const DELIMITERS = [';', ',', '\t', '|'];

/** Excel reads this first line as a setting and does not show it as a row. */
const DELIMITER_LINE_PATTERN = /^"?sep=(.)"?.*\n/i;

/** Some programs write ="00417" to make Excel keep the leading zeros. */
const TEXT_FORMULA_PATTERN = /^="([^"]*)"$/;

function decodeText(content: Buffer): string {
  const { encoding } = chardet.detect(content, {
    includeEncodings: ENCODINGS,
    maxBytes: MAX_IMPORT_FILE_BYTES,
  });
  if (encoding === null) {
    throw new ImportFileError(
      'This is not a CSV or XLSX file. Open your list in Excel and save it as XLSX.',
    );
  }
  return iconv.decode(content, encoding);
}

function toCell(value: string): SheetCell {
  return { text: unescapeFormula(normalizeText(value).replace(TEXT_FORMULA_PATTERN, '$1')) };
}

function isRowFilled(values: string[]): boolean {
  return values.some(value => value.trim() !== '');
}

function toSheet(rows: string[][]): Sheet {
  // Excel can save a million empty rows, which are not worth converting.
  const cellRows = rows.map(values => (isRowFilled(values) ? values.map(toCell) : []));
  return createSheet(null, cellRows);
}

function parseRows(text: string, delimiter: string, rowLimit?: number) {
  return Papa.parse<string[]>(text, { delimiter, newline: '\n', preview: rowLimit });
}

/** Papa's own guess fails below a title and when the values hold many commas. */
function findDelimiter(text: string, entityType: EntityType): string {
  const sheets = DELIMITERS.map(delimiter =>
    toSheet(parseRows(text, delimiter, HEADER_SEARCH_ROW_COUNT).data),
  );
  return DELIMITERS[findSheetIndex(sheets, entityType)];
}

export function readCsv(content: Buffer, entityType: EntityType): Sheet {
  const fileText = decodeText(content).replace(/\r\n?/g, '\n');
  const text = fileText.replace(DELIMITER_LINE_PATTERN, '');
  const delimiter = DELIMITER_LINE_PATTERN.exec(fileText)?.[1] ?? findDelimiter(text, entityType);

  const { data: rows, errors } = parseRows(text, delimiter);
  // After a quote error the parser merges rows, so no later row can be trusted.
  const quoteError = errors.find(error => error.type === 'Quotes');
  if (quoteError) {
    throw new ImportFileError(
      `A quotation mark in row ${(quoteError.row ?? 0) + 1} is not closed properly. Correct it and choose the file again.`,
    );
  }
  assertSheetRowLimit(rows.filter(isRowFilled).length);
  return toSheet(rows);
}

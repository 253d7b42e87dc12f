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

function parseSheet(text: string, delimiter: string, rowLimit?: number) {
  const { data, errors } = Papa.parse<string[]>(text, {
    delimiter,
    newline: '\n',
    preview: rowLimit,
  });
  return {
    sheet: createSheet(
      null,
      data.map(values => values.map(toCell)),
    ),
    errors,
  };
}

/** Papa's own guess fails below a title and when the values hold many commas. */
function findDelimiter(text: string, entityType: EntityType): string {
  const sheets = DELIMITERS.map(
    delimiter => parseSheet(text, delimiter, HEADER_SEARCH_ROW_COUNT).sheet,
  );
  return DELIMITERS[findSheetIndex(sheets, entityType)];
}

/** Returns a function that reads the file's first `rowLimit` rows, or all of them. */
export function openCsv(content: Buffer, entityType: EntityType): (rowLimit?: number) => Sheet {
  const fileText = decodeText(content).replace(/\r\n?/g, '\n');
  const text = fileText.replace(DELIMITER_LINE_PATTERN, '');
  const delimiter = DELIMITER_LINE_PATTERN.exec(fileText)?.[1] ?? findDelimiter(text, entityType);

  return rowLimit => {
    const { sheet, errors } = parseSheet(text, delimiter, rowLimit);
    // After a quote error the parser merges rows, so no later row can be trusted.
    const quoteError = errors.find(error => error.type === 'Quotes');
    if (quoteError) {
      throw new ImportFileError(
        `A quotation mark in row ${(quoteError.row ?? 0) + 1} is not closed properly. Correct it and choose the file again.`,
      );
    }
    return sheet;
  };
}

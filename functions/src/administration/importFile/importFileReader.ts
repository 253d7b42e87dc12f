import { HEADER_SEARCH_ROW_COUNT } from '../../../../src/domain/import/headerDetection';
import { ImportFileError } from '../../../../src/domain/import/importErrors';
import { extractTable, type SourceTable } from '../../../../src/domain/import/sourceTable';
import type { EntityType } from '../../../../src/domain/masterData/entityTypes';
import {
  FILE_TOO_LARGE_MESSAGE,
  MAX_IMPORT_FILE_BYTES,
  MAX_IMPORT_ROW_COUNT,
} from '../../../../src/domain/requests/importMasterData';
import { openCsv } from './csvReader';
import { openXlsx } from './xlsxReader';

const ZIP_SIGNATURE = 'PK\x03\x04';

const UNSUPPORTED_FORMATS = [
  { signature: '%PDF-', description: 'a PDF' },
  { signature: '\xD0\xCF\x11\xE0', description: 'an old (XLS) or password-protected workbook' },
];

function hasSignature(content: Buffer, signature: string): boolean {
  return content.toString('latin1', 0, signature.length) === signature;
}

/** Reads CSV or XLSX, whatever the file's name says. Throws ImportFileError to refuse the file. */
export function readImportFile(content: Buffer, entityType: EntityType): SourceTable {
  if (content.length > MAX_IMPORT_FILE_BYTES) {
    throw new ImportFileError(FILE_TOO_LARGE_MESSAGE);
  }
  const format = UNSUPPORTED_FORMATS.find(({ signature }) => hasSignature(content, signature));
  if (format) {
    throw new ImportFileError(
      `This file is ${format.description}. Open your list in Excel and save it as a plain XLSX or CSV file.`,
    );
  }
  const openFile = hasSignature(content, ZIP_SIGNATURE) ? openXlsx : openCsv;
  const readSheet = openFile(content, entityType);

  // This pass over the first rows refuses a file that is too long before all of it is parsed.
  extractTable(readSheet(MAX_IMPORT_ROW_COUNT + 2 * HEADER_SEARCH_ROW_COUNT), entityType);
  return extractTable(readSheet(), entityType);
}

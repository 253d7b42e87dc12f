import { ImportFileError } from '../../../../src/domain/import/importErrors';
import { extractTable, type SourceTable } from '../../../../src/domain/import/sourceTable';
import type { EntityType } from '../../../../src/domain/masterData/entityTypes';
import {
  FILE_TOO_LARGE_MESSAGE,
  MAX_IMPORT_FILE_BYTES,
} from '../../../../src/domain/requests/importMasterData';
import { readCsv } from './csvReader';
import { readXlsx } from './xlsxReader';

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
  const readSheet = hasSignature(content, ZIP_SIGNATURE) ? readXlsx : readCsv;
  return extractTable(readSheet(content, entityType), entityType);
}

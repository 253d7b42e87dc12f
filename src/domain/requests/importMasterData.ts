import { z } from 'zod';
import { createRequiredTextSchema } from '../common/text';
import { ENTITY_TYPES } from '../masterData/entityTypes';

export const MAX_IMPORT_ROW_COUNT = 5_000;
export const MAX_IMPORT_FILE_MEGABYTES = 5;
export const MAX_IMPORT_FILE_BYTES = MAX_IMPORT_FILE_MEGABYTES * 1024 * 1024;

export const FILE_TOO_LARGE_MESSAGE = `This file is larger than ${MAX_IMPORT_FILE_MEGABYTES} MB. Split it into smaller files and import them one by one.`;

/** Field name → zero-based column index. One column can feed several fields. */
const columnMappingSchema = z.record(z.string(), z.int().min(0));

export const importMasterDataRequestSchema = z.object({
  entityType: z.enum(ENTITY_TYPES),
  fileName: createRequiredTextSchema(255, 'Choose a file'),
  contentBase64: z.string(),
  dryRun: z.boolean(),
  /** Replaces the recognised mapping. A field that it omits is not imported. */
  columnMapping: columnMappingSchema.nullish(),
});

export type ColumnMapping = z.infer<typeof columnMappingSchema>;
export type ImportMasterDataRequest = z.infer<typeof importMasterDataRequestSchema>;

export interface ImportColumn {
  index: number;
  /** Such as "Column 3" when the header cell is empty. */
  header: string;
  /** The column's first few non-empty values. */
  sampleValues: string[];
}

export interface ImportField {
  name: string;
  label: string;
  required: boolean;
}

/** Both values are display text, or null when empty. */
export interface ImportValueChange {
  label: string;
  previousValue: string | null;
  value: string | null;
}

export interface ImportPreviewRow {
  /** The row's number in a spreadsheet program. */
  rowNumber: number;
  status: 'new' | 'changed' | 'unchanged';
  title: string;
  /** For a new record, its values other than the title. */
  changes: ImportValueChange[];
}

export interface ImportRowError {
  rowNumber: number;
  message: string;
}

export interface ImportMasterDataResponse {
  createdCount: number;
  updatedCount: number;
  unchangedCount: number;
  rowErrors: ImportRowError[];
  /** The valid rows in file order. Only a dry run returns them. */
  previewRows: ImportPreviewRow[];
  /** The worksheet that was read, or null for CSV. */
  sheetName: string | null;
  columns: ImportColumn[];
  fields: ImportField[];
  columnMapping: ColumnMapping;
  /**
   * The required fields that have no column. While there is one, a dry run returns no rows and an
   * import is refused.
   */
  missingFields: ImportField[];
}

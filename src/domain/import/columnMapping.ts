import type { EntityType } from '../masterData/entityTypes';
import type { ColumnMapping, ImportMasterDataResponse } from '../requests/importMasterData';
import { createColumnRecognizer } from './columnRecognition';
import { ImportFileError } from './importErrors';
import { listImportFields } from './importFields';
import { describeColumns, type SourceTable } from './sourceTable';

type ColumnLayout = Pick<
  ImportMasterDataResponse,
  'sheetName' | 'columns' | 'fields' | 'columnMapping' | 'missingFields'
>;

/** Returns the field without which no row can be matched to a record. */
function getKeyFieldName(entityType: EntityType, columnMapping: ColumnMapping): string {
  switch (entityType) {
    case 'customers':
      return 'name';
    case 'machines':
      return 'qrCode';
    case 'articles':
      return 'articleNumber' in columnMapping && !('name' in columnMapping)
        ? 'articleNumber'
        : 'name';
    case 'activityTypes':
      return 'label';
  }
}

/** Uses `requestedMapping`, or else recognises the columns by their headers. */
export function mapColumns(
  table: SourceTable,
  entityType: EntityType,
  requestedMapping?: ColumnMapping | null,
): ColumnLayout {
  const columnMapping = requestedMapping ?? createColumnRecognizer(entityType)(table.headers);
  const keyFieldName = getKeyFieldName(entityType, columnMapping);
  const fields = listImportFields(entityType).map(({ name, label }) => ({
    name,
    label,
    required: name === keyFieldName,
  }));

  // A column that does not exist would read as empty and clear its field in every record.
  const isMappingValid = Object.entries(columnMapping).every(
    ([name, columnIndex]) =>
      fields.some(field => field.name === name) && columnIndex < table.headers.length,
  );
  if (!isMappingValid) {
    throw new ImportFileError('The chosen columns don’t fit this file. Choose the file again.');
  }
  return {
    sheetName: table.sheetName,
    columns: describeColumns(table),
    fields,
    columnMapping,
    missingFields: fields.filter(field => field.required && !(field.name in columnMapping)),
  };
}

import { listImportFields, type ValueType } from '../import/importFields';
import {
  formatFieldValue,
  getRecordValues,
  type CustomersById,
  type FieldValue,
  type FieldValues,
} from '../import/recordValues';
import type { EntityType, RecordByEntityType } from '../masterData/entityTypes';
import {
  createExportTable,
  type CellValue,
  type ColumnType,
  type ExportTable,
} from './exportTable';

const TABLE_NAMES: Record<EntityType, string> = {
  customers: 'Customers',
  machines: 'Machines',
  articles: 'Articles',
  activityTypes: 'Activity types',
};

const COLUMN_TYPES: Record<ValueType, ColumnType> = {
  text: 'text',
  decimal: 'money',
  integer: 'number',
  boolean: 'text',
};

function toCellValue(value: FieldValue = null): CellValue {
  return typeof value === 'boolean' ? formatFieldValue(value) : value;
}

/** The columns are the importable fields, so the file imports again without a change. */
export function buildMasterDataTable<Type extends EntityType>(
  entityType: Type,
  records: readonly RecordByEntityType[Type][],
  customersById: CustomersById,
): ExportTable {
  const columns = listImportFields(entityType).map(({ name, label, valueType }) => ({
    header: label,
    type: COLUMN_TYPES[valueType],
    getValue: (values: FieldValues) => toCellValue(values[name]),
  }));
  const rows = records.map(record => getRecordValues(record, customersById));
  return createExportTable(TABLE_NAMES[entityType], columns, rows);
}

/** Holds the header row only: an example row could be imported by mistake. */
export function buildImportTemplate(entityType: EntityType): ExportTable {
  return buildMasterDataTable(entityType, [], new Map());
}

import type { EntityType } from '../masterData/entityTypes';
import type { ColumnMapping, ImportPreviewRow, ImportRowError } from '../requests/importMasterData';
import { RULE_FACTORIES } from './entityRules';
import { InvalidRowError } from './importErrors';
import { listImportFields } from './importFields';
import { formatFieldValue, getRecordValues } from './recordValues';
import {
  createRowPlanner,
  hasChangedFields,
  type ImportContext,
  type RecordChange,
} from './rowPlanner';
import { createRowReader } from './rowReader';
import type { SourceTable } from './sourceTable';

export interface ImportPlan {
  previewRows: ImportPreviewRow[];
  rowErrors: ImportRowError[];
  /** The records to create or update. */
  changes: RecordChange[];
}

/** Maps `rows`, and appends to `rowErrors` instead where `convertRow` throws InvalidRowError. */
function mapValidRows<Row extends { rowNumber: number }, Result>(
  rows: readonly Row[],
  rowErrors: ImportRowError[],
  convertRow: (row: Row) => Result,
): (Result & { rowNumber: number })[] {
  return rows.flatMap(row => {
    const { rowNumber } = row;
    try {
      return [{ ...convertRow(row), rowNumber }];
    } catch (error) {
      if (!(error instanceof InvalidRowError)) {
        throw error;
      }
      rowErrors.push({ rowNumber, message: error.message });
      return [];
    }
  });
}

function getStatus(change: RecordChange): ImportPreviewRow['status'] {
  if (change.storedRecord === null) {
    return 'new';
  }
  return hasChangedFields(change) ? 'changed' : 'unchanged';
}

/** Compares the rows of `table` with the stored records. */
export function planImport<Type extends EntityType>(
  table: SourceTable,
  columnMapping: ColumnMapping,
  context: ImportContext<Type>,
): ImportPlan {
  const { entityType, customersById } = context;
  const rowErrors: ImportRowError[] = [];

  const readRow = createRowReader(table, entityType, columnMapping);
  const rows = mapValidRows(table.rows, rowErrors, row => ({ values: readRow(row) }));

  const rules = RULE_FACTORIES[entityType]({ ...context, rows: rows.map(row => row.values) });
  const planRow = createRowPlanner(context, rules);
  const plannedRows = mapValidRows(rows, rowErrors, row => planRow(row.rowNumber, row.values));

  const fields = listImportFields(entityType);
  const previewRows = plannedRows.map(row => {
    const values = getRecordValues(row.record, customersById);
    const title = String(values[rules.titleFieldName]);
    const previousValues = row.storedRecord
      ? getRecordValues(row.storedRecord, customersById)
      : { [rules.titleFieldName]: title, active: true };
    const changes = fields
      .map(({ name, label }) => ({
        label,
        previousValue: formatFieldValue(previousValues[name]),
        value: formatFieldValue(values[name]),
      }))
      .filter(change => change.value !== change.previousValue);
    return { rowNumber: row.rowNumber, status: getStatus(row), title, changes };
  });

  return {
    previewRows,
    rowErrors: rowErrors.sort((first, second) => first.rowNumber - second.rowNumber),
    changes: plannedRows.filter(hasChangedFields),
  };
}

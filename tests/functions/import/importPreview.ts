import { utils, write, type WorkSheet } from 'xlsx';
import { readImportFile } from '../../../functions/src/administration/importFile/importFileReader';
import { mapColumns } from '../../../src/domain/import/columnMapping';
import { planImport } from '../../../src/domain/import/importPlan';
import type { Customer } from '../../../src/domain/masterData/customer';
import type { EntityType, RecordByEntityType } from '../../../src/domain/masterData/entityTypes';

/** Reads and plans a file as `importMasterData` does, without the emulators. */
export function previewImport<Type extends EntityType>(
  entityType: Type,
  content: string | Uint8Array,
  storedRecords: RecordByEntityType[Type][] = [],
  customers: Customer[] = [],
) {
  const table = readImportFile(Buffer.from(content), entityType);
  const layout = mapColumns(table, entityType);
  const plan = planImport(table, layout.columnMapping, {
    entityType,
    companyId: 'company-1',
    userId: 'user-1',
    now: Date.now(),
    storedRecords,
    customersById: indexCustomers(customers),
  });
  return {
    ...layout,
    ...plan,
    records: plan.changes.map(change => change.record as RecordByEntityType[Type]),
    statuses: plan.previewRows.map(row => row.status),
  };
}

export function indexCustomers(customers: Customer[]): Map<string, Customer> {
  return new Map(customers.map(customer => [customer.id, customer]));
}

/** Each sheet is a worksheet or its rows of values and cell objects. */
export function buildWorkbook(sheetsByName: Record<string, unknown[][] | WorkSheet>): Buffer {
  const workbook = utils.book_new();
  for (const [name, sheet] of Object.entries(sheetsByName)) {
    utils.book_append_sheet(
      workbook,
      Array.isArray(sheet) ? utils.aoa_to_sheet(sheet) : sheet,
      name,
    );
  }
  return write(workbook, { type: 'buffer', bookType: 'xlsx' });
}

export function matchRowError(rowNumber: number, messagePart: string) {
  return { rowNumber, message: expect.stringContaining(messagePart) };
}

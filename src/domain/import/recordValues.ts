import type { Customer } from '../masterData/customer';
import type { EntityType, RecordByEntityType } from '../masterData/entityTypes';

export type FieldValue = string | number | boolean | null;

/** Values by field name. Null is an empty cell; a field without a column is absent. */
export type FieldValues = Partial<Record<string, FieldValue>>;

export type MasterDataRecord = RecordByEntityType[EntityType];

export type CustomersById = ReadonlyMap<string, Customer>;

/** Returns `record` as a file holds it: a machine names its customer in three columns. */
export function getRecordValues(
  record: MasterDataRecord,
  customersById: CustomersById,
): FieldValues {
  if (!('qrCode' in record)) {
    return record;
  }
  const { qrCode, serial, model, location, visitIntervalDays, lastCounter, active } = record;
  const customer = customersById.get(record.customerId);
  return {
    qrCode,
    serial,
    model,
    customerNumber: customer?.customerNumber ?? null,
    customerName: customer?.name ?? null,
    customerPostcode: customer?.postcode ?? null,
    location,
    visitIntervalDays,
    lastCounter,
    active,
  };
}

export function formatFieldValue(value: FieldValue = null): string | null {
  if (typeof value === 'boolean') {
    return value ? 'Yes' : 'No';
  }
  return value === null ? null : String(value);
}

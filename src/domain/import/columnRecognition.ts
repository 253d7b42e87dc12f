import { createSearchKey } from '../common/text';
import type { EntityType } from '../masterData/entityTypes';
import type { ColumnMapping } from '../requests/importMasterData';
import { listImportFields } from './importFields';

/** Words that only name the unit of a column, as in "Price (EUR)" or "Intervall in Tagen". */
const UNIT_WORD_PATTERN = /\b(in|eur|euro|chf|gbp|usd|net|netto|days|tagen?)\b/g;

/** Gives one key to "Kunden-Nr.", "KUNDENNUMMER" and "kunden_nr", and to "ä" and "ae". */
function createHeaderKey(header: string): string {
  return createSearchKey(header)
    .replace(/([aou])e/g, '$1')
    .replace(/(number|nummer|no\.?|#)$/, 'nr')
    .replace(/_/g, ' ')
    .replace(UNIT_WORD_PATTERN, '')
    .replace(/[^a-z0-9]/g, '');
}

/** Returns a function that maps a header row to the fields of `entityType`. */
export function createColumnRecognizer(entityType: EntityType) {
  const fields = listImportFields(entityType).map(({ name, label, headers }) => ({
    name,
    headerKeys: [label, ...headers, name].map(createHeaderKey),
  }));

  return function recognizeColumns(headers: readonly string[]): ColumnMapping {
    const columnKeys = headers.map(createHeaderKey);
    const columnMapping: ColumnMapping = {};
    for (const { name, headerKeys } of fields) {
      const headerKey = headerKeys.find(key => columnKeys.includes(key));
      if (headerKey !== undefined) {
        columnMapping[name] = columnKeys.indexOf(headerKey);
      }
    }
    return columnMapping;
  };
}

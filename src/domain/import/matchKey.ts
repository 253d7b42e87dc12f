import { groupBy } from '../common/groupBy';
import type { FieldValue } from './recordValues';

/** Letter case, spacing and typographic punctuation do not distinguish two names or numbers. */
export function createMatchKey(value: FieldValue = null): string {
  return String(value ?? '')
    .toLowerCase()
    .replace(/[‘’‚´`]/g, "'")
    .replace(/[“”„]/g, '"')
    .replace(/[–—]/g, '-')
    .replace(/\s+/g, ' ');
}

export function isSameValue(first?: FieldValue, second?: FieldValue): boolean {
  return createMatchKey(first) === createMatchKey(second);
}

/** Returns a function that finds, in constant time, the records whose `getValue` matches. */
export function createRecordIndex<Item>(
  records: Iterable<Item>,
  getValue: (record: Item) => FieldValue,
): (value?: FieldValue) => Item[] {
  const recordsByKey = groupBy(records, record => createMatchKey(getValue(record)));
  return value => recordsByKey.get(createMatchKey(value)) ?? [];
}

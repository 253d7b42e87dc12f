import { compareStrings, createSearchKey } from './text';

/** Ignores case and accents, and pads digit runs so that "M-2" precedes "M-10". */
export function createSortKey(text: string): string {
  return createSearchKey(text).replace(/\d+/g, digits => digits.padStart(10, '0'));
}

export function sortByText<Item>(items: readonly Item[], getText: (item: Item) => string): Item[] {
  return items
    .map(item => ({ item, sortKey: createSortKey(getText(item)) }))
    .sort((first, second) => compareStrings(first.sortKey, second.sortKey))
    .map(entry => entry.item);
}

/** Null values add nothing. */
export function sumBy<Item>(
  items: readonly Item[],
  getValue: (item: Item) => number | null,
): number {
  return items.reduce((sum, item) => sum + (getValue(item) ?? 0), 0);
}

import { useMemo, useState } from 'react';
import { sortByColumn, type SortOrder, type TableColumn } from './tableColumns';

export interface SortedTable<Item> {
  items: readonly Item[];
  columns: readonly TableColumn<Item>[];
  sortOrder: SortOrder;
  onSortChange(sortOrder: SortOrder): void;
}

export function useSortedTable<Item>(
  items: readonly Item[] | undefined,
  columns: readonly TableColumn<Item>[],
  initialSortOrder: SortOrder = { key: columns[0].key, direction: 'asc' },
): SortedTable<Item> {
  const [sortOrder, onSortChange] = useState(initialSortOrder);
  const sortedItems = useMemo(
    () => sortByColumn(items ?? [], columns, sortOrder),
    [items, columns, sortOrder],
  );
  return { items: sortedItems, columns, sortOrder, onSortChange };
}

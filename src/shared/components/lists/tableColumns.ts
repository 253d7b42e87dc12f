import type { ReactNode } from 'react';
import { createSortKey } from '../../../domain/common/sorting';

type SortValue = string | number | null;

export interface TableColumn<Item> {
  key: string;
  header: string;
  /** The value to sort by. It is also the cell's text unless `renderCell` is given. */
  getValue(item: Item): SortValue;
  renderCell?(item: Item): ReactNode;
  /** A fixed width in pixels. Without it the column shares the free width by `flex`. */
  width?: number;
  flex?: number;
  isNumeric?: boolean;
  isEmphasized?: boolean;
  /** Shown only on large screens. */
  isSecondary?: boolean;
}

export interface SortOrder {
  key: string;
  direction: 'asc' | 'desc';
}

/** Returns a stably sorted copy of `items`. Empty values are last in both directions. */
export function sortByColumn<Item>(
  items: readonly Item[],
  columns: readonly TableColumn<Item>[],
  { key, direction }: SortOrder,
): Item[] {
  const { getValue } = columns.find(column => column.key === key) ?? columns[0];
  const sign = direction === 'asc' ? 1 : -1;
  const textSortKeys = new Map<string, string>();

  function getSortKey(value: SortValue): SortValue {
    if (typeof value !== 'string') {
      return value;
    }
    if (!textSortKeys.has(value)) {
      textSortKeys.set(value, createSortKey(value));
    }
    return textSortKeys.get(value) || null;
  }

  return items
    .map(item => ({ item, sortKey: getSortKey(getValue(item)) }))
    .sort(({ sortKey: first }, { sortKey: second }) => {
      if (first === second) {
        return 0;
      }
      if (first === null || second === null) {
        return first === null ? 1 : -1;
      }
      return first < second ? -sign : sign;
    })
    .map(entry => entry.item);
}

/** A second selection of a column reverses it. Numbers start with the largest. */
export function getNextSortOrder<Item>(current: SortOrder, column: TableColumn<Item>): SortOrder {
  if (current.key === column.key) {
    return { key: column.key, direction: current.direction === 'asc' ? 'desc' : 'asc' };
  }
  return { key: column.key, direction: column.isNumeric ? 'desc' : 'asc' };
}

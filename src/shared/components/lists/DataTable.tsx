import { useMemo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../design/tokens';
import { useWindowSize } from '../../design/windowSize';
import { Touchable } from '../basic/Touchable';
import { CardList, type CardListProps } from './CardList';
import { ListRowContent, listRowStyles, type ListRowContentProps } from './ListRow';
import { SelectionCheckbox } from './SelectionCheckbox';
import { BodyCell, HeaderCell } from './TableCells';
import type { Selection } from './useSelection';
import type { SortedTable } from './useSortedTable';

const HEADER_ROW = 'header';

type TableRow<Item> = Item | typeof HEADER_ROW;

interface DataTableProps<Item> extends Pick<
  CardListProps<Item>,
  'header' | 'footer' | 'emptyContent' | 'scrollResetKey'
> {
  table: SortedTable<Item>;
  /** Describes an item as a list row, for phones. */
  describeItem(item: Item): ListRowContentProps;
  onItemPress(item: Item): void;
  selection?: Selection;
}

function getRowKey(row: TableRow<{ id: string }>): string {
  return row === HEADER_ROW ? HEADER_ROW : row.id;
}

function getRowType(row: TableRow<{ id: string }>): string {
  return row === HEADER_ROW ? HEADER_ROW : 'item';
}

/** A virtualised, sortable table on wide screens and a list on phones. */
export function DataTable<Item extends { id: string }>(props: DataTableProps<Item>) {
  const { table, describeItem, onItemPress, selection, scrollResetKey, ...listProps } = props;
  const { isWide, isLarge } = useWindowSize();
  const { items, sortOrder } = table;
  const columns = table.columns.filter(column => isLarge || !column.isSecondary);
  const hasHeaderRow = isWide && items.length > 0;
  const rows = useMemo<readonly TableRow<Item>[]>(
    () => (hasHeaderRow ? [HEADER_ROW, ...items] : items),
    [hasHeaderRow, items],
  );

  function renderHeaderRow(): ReactNode {
    return (
      <View style={styles.row}>
        {selection && (
          <SelectionCheckbox label="Select all" ids={items.map(getRowKey)} selection={selection} />
        )}
        <View style={styles.cells}>
          {columns.map(column => (
            <HeaderCell key={column.key} column={column} table={table} />
          ))}
        </View>
      </View>
    );
  }

  function renderItemRow(item: Item): ReactNode {
    return (
      <View style={styles.row}>
        {selection && (
          <SelectionCheckbox
            label={`Select ${describeItem(item).title}`}
            ids={[item.id]}
            selection={selection}
          />
        )}
        <Touchable
          feedback="fill"
          style={isWide ? [styles.cells, styles.bodyCells] : listRowStyles.content}
          onPress={() => onItemPress(item)}
        >
          {isWide ? (
            columns.map(column => <BodyCell key={column.key} column={column} item={item} />)
          ) : (
            <ListRowContent {...describeItem(item)} />
          )}
        </Touchable>
      </View>
    );
  }

  return (
    <CardList<TableRow<Item>>
      {...listProps}
      items={rows}
      getKey={getRowKey}
      getItemType={getRowType}
      isFirstItemSticky={hasHeaderRow}
      // Below a scrolling header, sorting keeps the position so that the table stays in view.
      scrollResetKey={
        props.header ? scrollResetKey : `${scrollResetKey} ${sortOrder.key} ${sortOrder.direction}`
      }
      renderItem={row => (row === HEADER_ROW ? renderHeaderRow() : renderItemRow(row))}
    />
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  cells: { flex: 1, flexDirection: 'row', gap: spacing.xl, paddingHorizontal: spacing.lg },
  bodyCells: { minHeight: 52, paddingVertical: spacing.xs },
});

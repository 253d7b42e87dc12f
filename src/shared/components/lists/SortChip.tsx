import { useWindowSize } from '../../design/windowSize';
import { Chip } from '../inputs/Chip';
import { OptionSheet } from '../overlays/OptionSheet';
import { useSheetTrigger } from '../overlays/useSheetTrigger';
import { getNextSortOrder } from './tableColumns';
import type { SortedTable } from './useSortedTable';

/** Offers sorting on screens that are too narrow to show every column header. */
export function SortChip<Item>({ table }: { table: SortedTable<Item> }) {
  const { columns, sortOrder, onSortChange } = table;
  const { triggerRef, openSheet, sheetProps } = useSheetTrigger();
  const sortedColumn = columns.find(column => column.key === sortOrder.key) ?? columns[0];
  const isAscending = sortOrder.direction === 'asc';
  if (useWindowSize().isLarge) {
    return null;
  }
  return (
    <>
      <Chip
        ref={triggerRef}
        label={sortedColumn.header}
        aria-label={`Sort order: ${sortedColumn.header}, ${isAscending ? 'ascending' : 'descending'}`}
        icon={isAscending ? 'arrow-up' : 'arrow-down'}
        onPress={openSheet}
      />
      {sheetProps && (
        <OptionSheet
          {...sheetProps}
          title="Sort by"
          options={columns.map(column => ({
            value: column,
            label: column === sortedColumn ? `${column.header} (tap to reverse)` : column.header,
          }))}
          selectedValue={sortedColumn}
          onSelect={column => {
            sheetProps.onClose();
            onSortChange(getNextSortOrder(sortOrder, column));
          }}
        />
      )}
    </>
  );
}

import { StyleSheet, View, type ViewStyle } from 'react-native';
import { formatNumber } from '../../../domain/common/numberFormat';
import { spacing } from '../../design/tokens';
import { AppText, SecondaryText } from '../basic/AppText';
import { Icon } from '../basic/Icon';
import { Touchable } from '../basic/Touchable';
import { getNextSortOrder, type TableColumn } from './tableColumns';
import type { SortedTable } from './useSortedTable';

function getColumnStyle<Item>({ width, flex = 1, isNumeric }: TableColumn<Item>): ViewStyle {
  return {
    ...(width ? { width } : { flex }),
    justifyContent: isNumeric ? 'flex-end' : 'flex-start',
  };
}

export function BodyCell<Item>({ column, item }: { column: TableColumn<Item>; item: Item }) {
  const content = (column.renderCell ?? column.getValue)(item) ?? '–';
  return (
    <View style={[styles.cell, getColumnStyle(column)]}>
      {typeof content === 'object' ? (
        content
      ) : (
        <AppText variant={column.isEmphasized ? 'smallStrong' : 'small'} numberOfLines={2}>
          {typeof content === 'number' ? formatNumber(content, 1) : content}
        </AppText>
      )}
    </View>
  );
}

export function TwoLineCell({ title, subtitle }: { title: string; subtitle?: string | null }) {
  return (
    <View style={styles.twoLineCell}>
      <AppText variant="small" numberOfLines={1}>
        {title}
      </AppText>
      {subtitle ? (
        <SecondaryText variant="caption" numberOfLines={1}>
          {subtitle}
        </SecondaryText>
      ) : null}
    </View>
  );
}

export function HeaderCell<Item>({
  column,
  table,
}: {
  column: TableColumn<Item>;
  table: SortedTable<Item>;
}) {
  const { sortOrder, onSortChange } = table;
  const isSorted = sortOrder.key === column.key;
  return (
    <Touchable
      aria-label={`Sort by ${column.header}`}
      style={[styles.cell, styles.headerCell, getColumnStyle(column)]}
      onPress={() => onSortChange(getNextSortOrder(sortOrder, column))}
    >
      <AppText
        variant="overline"
        color={isSorted ? 'text' : 'secondaryText'}
        align={column.isNumeric ? 'right' : 'left'}
      >
        {column.header}
      </AppText>
      {isSorted && (
        <Icon name={sortOrder.direction === 'asc' ? 'arrow-up' : 'arrow-down'} size={14} />
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  cell: { flexDirection: 'row', alignItems: 'center' },
  headerCell: { minHeight: 44, gap: spacing.xs },
  twoLineCell: { flexShrink: 1 },
});

import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useEffect, useRef, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import { createStyleHook } from '../../design/palette';
import { cornerRadius, spacing } from '../../design/tokens';
import { useWindowSize } from '../../design/windowSize';

export interface CardListProps<Item> {
  items: readonly Item[];
  getKey(item: Item): string;
  renderItem(item: Item): ReactNode;
  /** Items of different types do not share recycled views. */
  getItemType?(item: Item): string;
  /** Splits the list into several cards. */
  isCardStart?(item: Item): boolean;
  /** Scrolls with the list, above the card. */
  header?: ReactNode;
  footer?: ReactNode;
  emptyContent?: ReactElement;
  isFirstItemSticky?: boolean;
  /** The list scrolls to the top when this value changes. */
  scrollResetKey?: string;
}

const FIRST_INDEX = [0];
const DISABLED = { disabled: true };

/** A virtualised list that looks like one `ListCard`. It is the body of a `Page`. */
export function CardList<Item>({
  items,
  renderItem,
  header,
  footer,
  ...props
}: CardListProps<Item>) {
  const styles = useStyles();
  const gutterStyle = { paddingHorizontal: useWindowSize().gutter };
  const listRef = useRef<FlashListRef<Item>>(null);

  useEffect(() => {
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [props.scrollResetKey]);

  function isCardBoundary(index: number): boolean {
    return index === 0 || index === items.length || Boolean(props.isCardStart?.(items[index]));
  }

  return (
    <FlashList
      ref={listRef}
      data={items}
      keyExtractor={props.getKey}
      getItemType={props.getItemType}
      keyboardShouldPersistTaps="handled"
      maintainVisibleContentPosition={DISABLED}
      stickyHeaderIndices={props.isFirstItemSticky ? FIRST_INDEX : undefined}
      ListHeaderComponent={
        header ? <View style={[styles.header, gutterStyle]}>{header}</View> : null
      }
      ListFooterComponent={<View style={[styles.footer, gutterStyle]}>{footer}</View>}
      ListEmptyComponent={
        props.emptyContent && (
          <View style={gutterStyle}>
            <View style={[styles.item, styles.firstItem, styles.lastItem]}>
              {props.emptyContent}
            </View>
          </View>
        )
      }
      renderItem={({ item, index }) => (
        <View style={[styles.itemBackground, gutterStyle]}>
          <View
            style={[
              styles.item,
              isCardBoundary(index) && styles.firstItem,
              isCardBoundary(index + 1) && styles.lastItem,
            ]}
          >
            {renderItem(item)}
          </View>
        </View>
      )}
    />
  );
}

const useStyles = createStyleHook(palette => ({
  header: { gap: spacing.lg, paddingTop: spacing.xs, paddingBottom: spacing.md },
  footer: { paddingBottom: spacing.md },
  itemBackground: { backgroundColor: palette.page },
  item: {
    overflow: 'hidden',
    backgroundColor: palette.card,
    borderColor: palette.divider,
    borderWidth: 1,
    borderTopWidth: 0,
  },
  firstItem: {
    borderTopWidth: 1,
    borderTopLeftRadius: cornerRadius.card,
    borderTopRightRadius: cornerRadius.card,
  },
  lastItem: {
    marginBottom: spacing.md,
    borderBottomLeftRadius: cornerRadius.card,
    borderBottomRightRadius: cornerRadius.card,
  },
}));

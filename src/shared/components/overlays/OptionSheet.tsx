import { FlashList } from '@shopify/flash-list';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../design/tokens';
import { useWindowSize } from '../../design/windowSize';
import { useSearchResults } from '../../hooks/useSearchResults';
import { AppText, SecondaryText } from '../basic/AppText';
import { Icon } from '../basic/Icon';
import { Touchable } from '../basic/Touchable';
import { SearchField } from '../inputs/SearchField';
import { Column } from '../layout/Flex';
import { MessagePanel, NoMatchPanel } from '../states/MessagePanel';
import { Sheet, type SheetProps } from './Sheet';

const MAX_UNSEARCHED_OPTION_COUNT = 10;
const DESCRIBED_ROW_HEIGHT = 56;

export interface Option<Value> {
  value: Value;
  label: string;
  description?: string | null;
}

interface OptionListProps<Value> {
  options: readonly Option<Value>[];
  selectedValue?: Value;
  onSelect(value: Value): void;
}

function getOptionText(option: Option<unknown>): string {
  return `${option.label} ${option.description ?? ''}`;
}

/** A list to pick one value from. A long list gets a search field. */
export function OptionList<Value>({ options, selectedValue, onSelect }: OptionListProps<Value>) {
  const { controlHeight, isDesktop } = useWindowSize();
  const [query, setQuery] = useState('');
  const matchingOptions = useSearchResults(options, getOptionText, query);
  const isSearchable = options.length > MAX_UNSEARCHED_OPTION_COUNT;
  const rowHeight = options.some(option => option.description)
    ? DESCRIBED_ROW_HEIGHT
    : controlHeight;
  // Half a row shows that a searchable list scrolls.
  const visibleRowCount = isSearchable ? 7.5 : options.length || 4;

  function renderOption({ item }: { item: Option<Value> }): ReactElement {
    const isSelected = item.value === selectedValue;
    return (
      <Touchable
        feedback="fill"
        accessibilityHint={isSelected ? 'Selected' : undefined}
        style={[styles.option, { minHeight: rowHeight }]}
        onPress={() => onSelect(item.value)}
      >
        <Column flex={1}>
          <AppText variant="navigation" color={isSelected ? 'accent' : 'text'} numberOfLines={1}>
            {item.label}
          </AppText>
          {item.description ? (
            <SecondaryText numberOfLines={1}>{item.description}</SecondaryText>
          ) : null}
        </Column>
        {isSelected && <Icon name="check" color="accent" />}
      </Touchable>
    );
  }

  return (
    <>
      {isSearchable && (
        <View style={styles.search}>
          <SearchField
            placeholder="Search"
            value={query}
            onChangeText={setQuery}
            autoFocus={isDesktop}
          />
        </View>
      )}
      <View style={[styles.list, { height: visibleRowCount * rowHeight }]}>
        <FlashList
          data={matchingOptions}
          renderItem={renderOption}
          keyboardShouldPersistTaps="handled"
          maintainVisibleContentPosition={{ disabled: true }}
          ListEmptyComponent={
            query ? (
              <NoMatchPanel onClear={() => setQuery('')} />
            ) : (
              <MessagePanel icon="format-list-bulleted" title="Nothing to choose from" />
            )
          }
        />
      </View>
    </>
  );
}

export function OptionSheet<Value>({
  title,
  anchor,
  onClose,
  ...listProps
}: OptionListProps<Value> & SheetProps) {
  return (
    <Sheet title={title} anchor={anchor} onClose={onClose}>
      <OptionList {...listProps} />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  search: { paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
  list: { flexShrink: 1 },
  option: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
  },
});

import { useMemo } from 'react';
import { createSearchKey, createSearchMatcher } from '../../domain/common/text';

/** Returns the items whose text contains every word of `query`. `getText` must be stable. */
export function useSearchResults<Item>(
  items: readonly Item[],
  getText: (item: Item) => string,
  query: string,
): readonly Item[] {
  const isSearching = query.trim() !== '';
  const searchKeys = useMemo(
    () => (isSearching ? items.map(item => createSearchKey(getText(item))) : null),
    [items, getText, isSearching],
  );
  return useMemo(() => {
    const isMatch = createSearchMatcher(query);
    return searchKeys ? items.filter((_item, index) => isMatch(searchKeys[index])) : items;
  }, [items, searchKeys, query]);
}

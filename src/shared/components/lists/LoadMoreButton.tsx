import type { UseInfiniteQueryResult } from '@tanstack/react-query';
import { Button } from '../basic/Button';

export function LoadMoreButton({ query }: { query: UseInfiniteQueryResult<unknown> }) {
  if (!query.hasNextPage) {
    return null;
  }
  const label = query.isFetchNextPageError ? 'Couldn’t load more. Retry' : 'Show older';
  return (
    <Button
      variant="link"
      label={label}
      isBusy={query.isFetchingNextPage}
      onPress={query.fetchNextPage}
    />
  );
}

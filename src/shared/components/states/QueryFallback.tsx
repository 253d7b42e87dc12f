import { PageScrollView } from '../layout/Page';
import { LoadingPlaceholder } from './LoadingPlaceholder';
import { ErrorPanel } from './MessagePanel';

interface QueryFallbackProps {
  query: { error: unknown; refetch(): unknown };
}

/** Shows the error of a query that has no data, or a placeholder while it loads. */
export function QueryFallback({ query }: QueryFallbackProps) {
  return query.error ? (
    <ErrorPanel error={query.error} onRetry={query.refetch} />
  ) : (
    <LoadingPlaceholder />
  );
}

/** A `QueryFallback` as the body of a `Page`. */
export function PageQueryFallback({ query }: QueryFallbackProps) {
  return (
    <PageScrollView>
      <QueryFallback query={query} />
    </PageScrollView>
  );
}

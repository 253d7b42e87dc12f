import { Page, PageScrollView } from '../layout/Page';
import { LoadingPlaceholder } from './LoadingPlaceholder';
import { MessagePanel } from './MessagePanel';

interface NotFoundPageProps {
  entityName: string;
  /** The record may still arrive. */
  isLoading?: boolean;
}

/** Replaces a page whose route names a record that is not there. */
export function NotFoundPage({ entityName, isLoading }: NotFoundPageProps) {
  return (
    <Page title={entityName}>
      <PageScrollView>
        {isLoading ? (
          <LoadingPlaceholder />
        ) : (
          <MessagePanel
            icon="file-search-outline"
            title={`${entityName} not found`}
            message="The link may be incomplete, or belong to another company."
          />
        )}
      </PageScrollView>
    </Page>
  );
}

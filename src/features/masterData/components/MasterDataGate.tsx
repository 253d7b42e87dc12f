import type { PropsWithChildren } from 'react';
import { useIsOnline } from '../../../core/services/servicesContext';
import { useUserSelector } from '../../../core/store/storeHooks';
import { PageScrollView } from '../../../shared/components/layout/Page';
import { LoadingPlaceholder } from '../../../shared/components/states/LoadingPlaceholder';
import { MessagePanel } from '../../../shared/components/states/MessagePanel';
import { selectIsMasterDataLoaded } from '../data/masterDataSelectors';

/** Replaces the body of a page until the first download, so that "loading" never looks like "empty". */
export function MasterDataGate({ children }: PropsWithChildren) {
  const isOnline = useIsOnline();
  if (useUserSelector(selectIsMasterDataLoaded)) {
    return children;
  }
  return (
    <PageScrollView>
      {isOnline ? (
        <LoadingPlaceholder />
      ) : (
        <MessagePanel
          icon="cloud-off-outline"
          tone="warning"
          title="Not downloaded yet"
          message="This list loads as soon as you are online."
        />
      )}
    </PageScrollView>
  );
}

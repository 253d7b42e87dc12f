import { useUserSelector } from '../../../core/store/storeHooks';
import { NotFoundPage } from '../../../shared/components/states/NotFoundPage';
import { selectIsMasterDataLoaded } from '../data/masterDataSelectors';

export function MissingRecordPage({ entityName }: { entityName: string }) {
  return (
    <NotFoundPage entityName={entityName} isLoading={!useUserSelector(selectIsMasterDataLoaded)} />
  );
}

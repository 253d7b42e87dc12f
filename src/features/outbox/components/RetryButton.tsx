import { restartFirestoreNetwork } from '../../../core/firebase/reconnection';
import { useServices } from '../../../core/services/servicesContext';
import { useUserDispatch } from '../../../core/store/storeHooks';
import { Button, type ButtonProps } from '../../../shared/components/basic/Button';
import { restartUploads } from '../data/outboxSlice';

export function RetryButton(props: Pick<ButtonProps, 'variant' | 'isExpanded'>) {
  const dispatch = useUserDispatch();
  const { firestore } = useServices().firebase;

  function retryUploads() {
    restartFirestoreNetwork(firestore);
    dispatch(restartUploads());
  }

  return <Button variant="danger" label="Retry" onPress={retryUploads} {...props} />;
}

import { useUserDispatch } from '../../../core/store/storeHooks';
import { Button, type ButtonProps } from '../../../shared/components/basic/Button';
import { restartUploads } from '../data/outboxSlice';

export function RetryButton(props: Pick<ButtonProps, 'variant' | 'isExpanded'>) {
  const dispatch = useUserDispatch();
  return (
    <Button variant="danger" label="Retry" onPress={() => dispatch(restartUploads())} {...props} />
  );
}

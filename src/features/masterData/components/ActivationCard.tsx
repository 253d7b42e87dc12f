import { Button } from '../../../shared/components/basic/Button';
import { ListCard } from '../../../shared/components/layout/Card';
import { ListRow } from '../../../shared/components/lists/ListRow';
import { useConfirmation } from '../../../shared/feedback/ConfirmationProvider';
import { useSnackbar } from '../../../shared/feedback/SnackbarProvider';
import { useAsyncAction } from '../../../shared/feedback/useAsyncAction';

interface ActivationCardProps {
  name: string;
  active: boolean;
  /** What deactivation means for this kind of record. */
  consequence: string;
  setActive(active: boolean): Promise<unknown>;
}

export function ActivationCard({ name, active, consequence, setActive }: ActivationCardProps) {
  const requestConfirmation = useConfirmation();
  const showSnackbar = useSnackbar();
  const { runAction, isRunning } = useAsyncAction(async () => {
    if (
      !active ||
      (await requestConfirmation({
        title: `Deactivate ${name}?`,
        message: consequence,
        confirmLabel: 'Yes, deactivate',
        isDestructive: true,
      }))
    ) {
      await setActive(!active);
      showSnackbar(`${name} ${active ? 'deactivated' : 'reactivated'}`);
    }
  });
  return (
    <ListCard>
      <ListRow
        title={active ? 'Active' : 'Deactivated'}
        detail={active ? null : consequence}
        action={
          <Button
            variant={active ? 'danger' : 'secondary'}
            label={active ? 'Deactivate' : 'Reactivate'}
            isBusy={isRunning}
            onPress={runAction}
          />
        }
      />
    </ListCard>
  );
}

import { useUserDispatch } from '../../../core/store/storeHooks';
import type { Draft } from '../../../domain/drafts/draft';
import { useConfirmation } from '../../../shared/feedback/ConfirmationProvider';
import { useSnackbar } from '../../../shared/feedback/SnackbarProvider';
import { useAsyncAction } from '../../../shared/feedback/useAsyncAction';
import { deleteDraft } from './draftActions';

/** Returns the function that deletes `draft` after a confirmation. */
export function useDeleteDraft({ id, subject }: Draft, onDeleted?: () => void) {
  const dispatch = useUserDispatch();
  const requestConfirmation = useConfirmation();
  const showSnackbar = useSnackbar();

  return useAsyncAction(async () => {
    const isConfirmed = await requestConfirmation({
      title: 'Delete this draft?',
      message: `The unsigned report for ${subject.customerName} (${subject.machineQr}) and its photos will be removed.`,
      confirmLabel: 'Delete',
      isDestructive: true,
    });
    if (isConfirmed) {
      await dispatch(deleteDraft(id));
      showSnackbar('Draft deleted');
      onDeleted?.();
    }
  }).runAction;
}

import { useStackNavigation } from '../../../core/navigation/routes';
import { useUserDispatch } from '../../../core/store/storeHooks';
import { formatCount } from '../../../domain/common/numberFormat';
import type { Report } from '../../../domain/reports/report';
import { Button } from '../../../shared/components/basic/Button';
import { useSnackbar } from '../../../shared/feedback/SnackbarProvider';
import { useAsyncAction } from '../../../shared/feedback/useAsyncAction';
import { openCorrectionDraft } from '../../drafts/data/draftActions';

export function CorrectReportButton({ report }: { report: Report }) {
  const navigation = useStackNavigation();
  const dispatch = useUserDispatch();
  const showSnackbar = useSnackbar();
  const correction = useAsyncAction(async () => {
    const { draftId, omittedPhotoCount } = await dispatch(openCorrectionDraft(report));
    navigation.navigate('ReportForm', { draftId });
    if (omittedPhotoCount > 0) {
      showSnackbar(
        `${formatCount(omittedPhotoCount, 'photo')} couldn’t be copied from the original report.`,
      );
    }
  });
  return (
    <Button
      variant="secondary"
      label="Correct"
      isBusy={correction.isRunning}
      onPress={correction.runAction}
    />
  );
}

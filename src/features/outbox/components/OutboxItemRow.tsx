import { useStackNavigation } from '../../../core/navigation/routes';
import { useIsOnline } from '../../../core/services/servicesContext';
import { useUserDispatch, useUserSelector } from '../../../core/store/storeHooks';
import { listMediaPaths } from '../../../domain/reports/mediaPaths';
import { getReportNumber } from '../../../domain/reports/reportNumber';
import { IconButton } from '../../../shared/components/basic/IconButton';
import { ListRow, type ListRowContentProps } from '../../../shared/components/lists/ListRow';
import { useConfirmation } from '../../../shared/feedback/ConfirmationProvider';
import { useAsyncAction } from '../../../shared/feedback/useAsyncAction';
import { dequeueItem } from '../data/outboxActions';
import type { UploadFailure } from '../data/outboxSlice';
import type { OutboxItem, OutboxPayload } from '../data/outboxStorage';

const FAILURE_TEXTS: Record<UploadFailure, string> = {
  unreachable: 'The server didn’t answer. Brewslip keeps trying.',
  refused: 'The server refused this. Retry, or contact your office.',
};

function describePayload(payload: OutboxPayload): ListRowContentProps {
  switch (payload.kind) {
    case 'customer':
      return { icon: 'storefront-outline', title: payload.customer.name, subtitle: 'New customer' };
    case 'machine':
      return {
        icon: 'coffee-maker-outline',
        title: payload.machine.qrCode,
        subtitle: 'New machine',
      };
    case 'reassignment':
      return {
        icon: 'swap-horizontal',
        title: payload.machineQr,
        subtitle: `Move to ${payload.customerName}`,
      };
    case 'report':
      return {
        icon: 'file-document-outline',
        title: payload.report.customerName,
        subtitle: `Report ${getReportNumber(payload.report)}`,
      };
  }
}

function describeProgress(
  payload: OutboxPayload,
  uploadedFileCount: number,
  isOnline: boolean,
): string {
  if (!isOnline) {
    return 'Waiting for a connection';
  }
  return payload.kind === 'report' && uploadedFileCount > 0
    ? `${uploadedFileCount} of ${listMediaPaths(payload.report).length} files uploaded`
    : 'Waiting to upload';
}

export function OutboxItemRow({ item: { id, payload } }: { item: OutboxItem }) {
  const navigation = useStackNavigation();
  const dispatch = useUserDispatch();
  const requestConfirmation = useConfirmation();
  const isOnline = useIsOnline();
  const failure = useUserSelector(state => state.outbox.failuresByItemId[id]);
  const uploadedFileCount = useUserSelector(
    state => state.outbox.uploadedPathsByItemId[id]?.length ?? 0,
  );
  const description = describePayload(payload);
  const isReport = payload.kind === 'report';

  const discarding = useAsyncAction(async () => {
    const isConfirmed = await requestConfirmation({
      title: `Discard “${description.title}”?`,
      message: 'The office will not receive this change. Your signed reports are not affected.',
      confirmLabel: 'Discard',
      isDestructive: true,
    });
    if (isConfirmed) {
      await dispatch(dequeueItem(id));
    }
  });

  return (
    <ListRow
      {...description}
      {...(failure && { icon: 'alert-circle-outline', tone: 'error' })}
      detail={
        failure ? FAILURE_TEXTS[failure] : describeProgress(payload, uploadedFileCount, isOnline)
      }
      onPress={isReport ? () => navigation.navigate('ReportDetail', { reportId: id }) : undefined}
      action={
        failure === 'refused' &&
        !isReport && (
          <IconButton
            icon="trash-can-outline"
            label={`Discard ${description.title}`}
            onPress={discarding.runAction}
          />
        )
      }
    />
  );
}

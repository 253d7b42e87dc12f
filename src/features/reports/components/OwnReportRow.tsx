import { memo } from 'react';
import { useStackNavigation } from '../../../core/navigation/routes';
import { useUserSelector } from '../../../core/store/storeHooks';
import type { ReportRow } from '../../../domain/reports/reportSummary';
import { formatVisitStart } from '../../../domain/reports/reportText';
import type { LocalDate } from '../../../domain/time/localTime';
import { ListRow } from '../../../shared/components/lists/ListRow';
import { RetryButton } from '../../outbox/components/RetryButton';
import { selectUploadState } from '../../outbox/data/outboxSelectors';
import { SyncStatusPill } from './ReportStatusPill';

export const OwnReportRow = memo(({ row, today }: { row: ReportRow; today: LocalDate }) => {
  const navigation = useStackNavigation();
  const hasFailed = useUserSelector(state => selectUploadState(state, row.id) === 'failed');
  const startText = formatVisitStart(row, today);
  const commonProps = {
    title: row.customerName,
    onPress: () => navigation.navigate('ReportDetail', { reportId: row.id }),
  };
  if (hasFailed) {
    return (
      <ListRow
        {...commonProps}
        icon="alert-circle-outline"
        tone="error"
        detail={`${startText} · Upload failed`}
        action={<RetryButton />}
      />
    );
  }
  return (
    <ListRow
      {...commonProps}
      icon="coffee-maker-outline"
      subtitle={`${startText} · ${row.activityLabels.join(', ')}`}
      trailing={<SyncStatusPill row={row} />}
    />
  );
});

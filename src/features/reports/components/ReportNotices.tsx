import { useStackNavigation } from '../../../core/navigation/routes';
import { useUserSelector } from '../../../core/store/storeHooks';
import { formatCount } from '../../../domain/common/numberFormat';
import { isEffectiveReport } from '../../../domain/reports/reportSummary';
import { formatEffectiveUnitsSold, formatUnitsSold } from '../../../domain/reports/reportText';
import { Button } from '../../../shared/components/basic/Button';
import { Column } from '../../../shared/components/layout/Flex';
import { Notice } from '../../../shared/components/states/Notice';
import { RetryButton } from '../../outbox/components/RetryButton';
import { selectUploadState } from '../../outbox/data/outboxSelectors';
import type { ReportRecord } from '../data/useReportRecord';

function VerificationNotice({ row, summary }: ReportRecord) {
  const uploadState = useUserSelector(state => selectUploadState(state, row.id));
  if (uploadState === 'failed') {
    return (
      <Notice tone="error" title="Not uploaded yet" message="The report is safe on this phone.">
        <RetryButton />
      </Notice>
    );
  }
  if (uploadState === 'pending') {
    return (
      <Notice
        tone="warning"
        icon="lock-outline"
        title="Sealed on this phone"
        message="It uploads by itself when there is a connection."
      />
    );
  }
  switch (summary?.verificationStatus) {
    case undefined:
      return (
        <Notice
          tone="accent"
          icon="cloud-check-outline"
          title="Uploaded"
          message="The result of the check will appear here."
        />
      );
    case 'verified':
      return (
        <Notice
          tone="success"
          icon="shield-check"
          title="Verified"
          message="Unchanged since it was signed"
        />
      );
    case 'fileMissing': {
      const missingFiles = formatCount(
        summary.missingFilePaths.length,
        'photo or signature',
        'photos or signatures',
      );
      return (
        <Notice
          tone="warning"
          icon="image-off-outline"
          title="Verified, but incomplete"
          message={`The text is unchanged. ${missingFiles} never arrived.`}
        />
      );
    }
    case 'mismatch':
      return (
        <Notice
          tone="error"
          icon="shield-alert-outline"
          title="Does not match its seal"
          message="What arrived is not what was signed. It counts in no total."
        />
      );
  }
}

/** The verification result, and whatever has happened to the report since it was signed. */
export function ReportNotices(record: ReportRecord) {
  const navigation = useStackNavigation();
  const { row, summary } = record;
  const { supersededByReportId, originalReportId } = row;
  const openReport = (reportId: string) => navigation.push('ReportDetail', { reportId });
  return (
    <Column gap="sm">
      {row.voidedAt !== null && (
        <Notice
          tone="neutral"
          icon="cancel"
          title="Voided by the office"
          message={summary?.voidReason ?? undefined}
        />
      )}
      {supersededByReportId !== null && (
        <Notice
          tone="neutral"
          icon="file-replace-outline"
          title="Replaced by a correction"
          message="This version no longer counts."
        >
          <Button
            variant="secondary"
            label="Open the correction"
            onPress={() => openReport(supersededByReportId)}
          />
        </Notice>
      )}
      <VerificationNotice {...record} />
      {originalReportId !== null && (
        <Notice
          tone="accent"
          icon="file-replace-outline"
          message="This report corrects an earlier one."
        >
          <Button
            variant="secondary"
            label="Open the original"
            onPress={() => openReport(originalReportId)}
          />
        </Notice>
      )}
      {isEffectiveReport(row) && row.effectiveUnitsSold !== row.unitsSold && (
        <Notice
          tone="accent"
          icon="counter"
          title={`Units sold in totals: ${formatEffectiveUnitsSold(row)}`}
          message={`Signed as “${formatUnitsSold(row)}”. The reading before this one has since been added or changed.`}
        />
      )}
    </Column>
  );
}

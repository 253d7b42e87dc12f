import { useUserSelector } from '../../../core/store/storeHooks';
import {
  getReportStatus,
  REPORT_STATUS_NAMES,
  type ReportStatus,
} from '../../../domain/reports/reportStatus';
import type { ReportRow } from '../../../domain/reports/reportSummary';
import { StatusPill, type StatusPillProps } from '../../../shared/components/basic/StatusPill';
import { selectUploadState } from '../../outbox/data/outboxSelectors';

const APPEARANCES: Record<ReportStatus, Omit<StatusPillProps, 'label'>> = {
  voided: { tone: 'neutral', icon: 'cancel' },
  mismatch: { tone: 'error', icon: 'shield-alert-outline' },
  replaced: { tone: 'neutral', icon: 'file-replace-outline' },
  fault: { tone: 'error', icon: 'alert-outline' },
  fileMissing: { tone: 'warning', icon: 'image-off-outline' },
  billed: { tone: 'accent', icon: 'receipt-text-outline' },
  verified: { tone: 'success', icon: 'shield-check' },
};

const OFFICE_ONLY_STATUSES: ReportStatus[] = ['fault', 'billed', 'verified'];

export function ReportStatusPill({ row }: { row: ReportRow }) {
  const status = getReportStatus(row);
  return <StatusPill label={REPORT_STATUS_NAMES[status]} {...APPEARANCES[status]} />;
}

/** The status for the report's author, to whom the upload matters most. */
export function SyncStatusPill({ row }: { row: ReportRow }) {
  const uploadState = useUserSelector(state => selectUploadState(state, row.id));
  if (uploadState === 'failed') {
    return <StatusPill tone="error" icon="alert-circle-outline" label="Upload failed" />;
  }
  if (uploadState === 'pending') {
    return <StatusPill tone="warning" icon="clock-outline" label="Pending" />;
  }
  return OFFICE_ONLY_STATUSES.includes(getReportStatus(row)) ? (
    <StatusPill tone="success" icon="check" label="Synced" />
  ) : (
    <ReportStatusPill row={row} />
  );
}

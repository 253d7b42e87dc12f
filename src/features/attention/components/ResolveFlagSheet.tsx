import { useCallable } from '../../../core/firebase/useCallable';
import { REPORT_FLAG_NAMES } from '../../../domain/reports/reportStatus';
import {
  resolveReportFlagRequestSchema,
  type ResolveReportFlagRequest,
} from '../../../domain/requests/reportProcessing';
import { TextPromptSheet } from '../../../shared/components/overlays/TextPromptSheet';
import { useSnackbar } from '../../../shared/feedback/SnackbarProvider';
import type { OpenFlag } from '../data/useOpenFlags';

export function ResolveFlagSheet({ summary, flag, onClose }: OpenFlag & { onClose(): void }) {
  const resolveReportFlag = useCallable<ResolveReportFlagRequest>('resolveReportFlag');
  const showSnackbar = useSnackbar();
  return (
    <TextPromptSheet
      title={REPORT_FLAG_NAMES[flag]}
      message={`${summary.machineQr} at ${summary.customerName}`}
      label="Note"
      hint="Optional. It is kept in the audit trail."
      schema={resolveReportFlagRequestSchema.shape.note}
      submitLabel="Mark as resolved"
      onClose={onClose}
      onSubmit={async note => {
        await resolveReportFlag({ reportId: summary.id, flag, note });
        showSnackbar('Marked as resolved');
      }}
    />
  );
}

import { useState } from 'react';
import { useCallable } from '../../../core/firebase/useCallable';
import { useStackNavigation } from '../../../core/navigation/routes';
import { getReportNumber } from '../../../domain/reports/reportNumber';
import { isEffectiveReport, type ReportSummary } from '../../../domain/reports/reportSummary';
import {
  voidReportRequestSchema,
  type VoidReportRequest,
} from '../../../domain/requests/reportProcessing';
import { isBillingPending } from '../../../domain/summaries/billingPending';
import { getVisitDate } from '../../../domain/time/localTime';
import { ListCard } from '../../../shared/components/layout/Card';
import { Section } from '../../../shared/components/layout/Section';
import { ListRow } from '../../../shared/components/lists/ListRow';
import { TextPromptSheet } from '../../../shared/components/overlays/TextPromptSheet';
import { useSnackbar } from '../../../shared/feedback/SnackbarProvider';
import { OpenFlagRow } from '../../attention/components/OpenFlagRow';
import { ResolveFlagSheet } from '../../attention/components/ResolveFlagSheet';
import type { OpenFlag } from '../../attention/data/useOpenFlags';

function VoidReportSheet({ summary, onClose }: { summary: ReportSummary; onClose(): void }) {
  const voidReport = useCallable<VoidReportRequest>('voidReport');
  const showSnackbar = useSnackbar();
  return (
    <TextPromptSheet
      isDestructive
      title={`Void report ${getReportNumber(summary)}?`}
      message="It stays readable but counts in no total, and anything billed is credited. This can’t be undone."
      label="Reason"
      schema={voidReportRequestSchema.shape.reason}
      submitLabel="Void this report"
      onClose={onClose}
      onSubmit={async reason => {
        await voidReport({ reportId: summary.id, reason });
        showSnackbar('Report voided');
      }}
    />
  );
}

/** What a manager can do with a report, and where it leads. */
export function OfficeActions({ summary }: { summary: ReportSummary }) {
  const navigation = useStackNavigation();
  const [flagToResolve, setFlagToResolve] = useState<OpenFlag | null>(null);
  const [isVoiding, setIsVoiding] = useState(false);
  const { id: reportId, customerId, machineId, statementId, creditStatementId } = summary;
  return (
    <Section label="Office">
      <ListCard>
        {summary.openFlags.map(flag => (
          <OpenFlagRow key={flag} item={{ summary, flag }} onResolve={setFlagToResolve} />
        ))}
        <ListRow
          icon="storefront-outline"
          title={summary.customerName}
          subtitle="Customer"
          onPress={() => navigation.push('Customer', { customerId })}
        />
        <ListRow
          icon="coffee-maker-outline"
          title={summary.machineQr}
          subtitle="Machine history"
          onPress={() => navigation.push('Machine', { machineId })}
        />
        {statementId !== null && (
          <ListRow
            icon="receipt-text-outline"
            title="Open its statement"
            onPress={() => navigation.push('Statement', { statementId })}
          />
        )}
        {creditStatementId !== null && (
          <ListRow
            icon="receipt-text-minus-outline"
            title="Open its credit"
            onPress={() => navigation.push('Statement', { statementId: creditStatementId })}
          />
        )}
        {isBillingPending(summary) && (
          <ListRow
            icon="receipt-text-plus-outline"
            title={isEffectiveReport(summary) ? 'Bill this report' : 'Credit this report'}
            onPress={() =>
              navigation.push('StatementPreview', {
                customerId,
                reportId,
                to: getVisitDate(summary),
              })
            }
          />
        )}
        {summary.voidedAt === null && summary.supersededByReportId === null && (
          <ListRow
            icon="cancel"
            tone="error"
            title="Void report"
            onPress={() => setIsVoiding(true)}
          />
        )}
      </ListCard>
      {isVoiding && <VoidReportSheet summary={summary} onClose={() => setIsVoiding(false)} />}
      {flagToResolve && (
        <ResolveFlagSheet {...flagToResolve} onClose={() => setFlagToResolve(null)} />
      )}
    </Section>
  );
}

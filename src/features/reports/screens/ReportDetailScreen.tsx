import type { ScreenProps } from '../../../core/navigation/routes';
import { useServices } from '../../../core/services/servicesContext';
import { getReportNumber } from '../../../domain/reports/reportNumber';
import { isEffectiveReport } from '../../../domain/reports/reportSummary';
import { Page, PageScrollView } from '../../../shared/components/layout/Page';
import { SplitColumns } from '../../../shared/components/layout/SplitColumns';
import { NotFoundPage } from '../../../shared/components/states/NotFoundPage';
import { Notice } from '../../../shared/components/states/Notice';
import { PageQueryFallback } from '../../../shared/components/states/QueryFallback';
import { useWindowSize } from '../../../shared/design/windowSize';
import { useProfile } from '../../session/data/sessionContext';
import { CorrectReportButton } from '../components/CorrectReportButton';
import { OfficeActions } from '../components/OfficeActions';
import { ReportEvidence } from '../components/ReportEvidence';
import { ReportNotices } from '../components/ReportNotices';
import { ReportSlip } from '../components/ReportSlip';
import { ReportStatusPill, SyncStatusPill } from '../components/ReportStatusPill';
import { ShareReportButton } from '../components/ShareReportButton';
import { useReportRecord, type ReportRecord } from '../data/useReportRecord';

function ReportPage({ record }: { record: ReportRecord }) {
  const { row, report, summary } = record;
  const { isWide, isDesktop } = useWindowSize();
  const isManager = useProfile().user.role === 'manager';
  const canCorrect = useServices().capture !== null && !isManager && isEffectiveReport(row);
  const officeActions = isManager && summary && <OfficeActions summary={summary} />;
  const buttons = report && (
    <>
      {canCorrect && <CorrectReportButton report={report} />}
      <ShareReportButton {...record} report={report} />
    </>
  );

  return (
    <Page
      title={getReportNumber(row)}
      footer={!isWide && buttons}
      actions={
        <>
          {isManager ? <ReportStatusPill row={row} /> : <SyncStatusPill row={row} />}
          {isWide && buttons}
        </>
      }
    >
      <PageScrollView>
        <ReportNotices {...record} />
        <SplitColumns
          left={
            <>
              {report ? (
                <ReportSlip fields={report} />
              ) : (
                <Notice
                  tone="error"
                  message="The content of this report is malformed and can’t be shown."
                />
              )}
              {isDesktop && officeActions}
            </>
          }
          right={report && <ReportEvidence report={report} />}
        />
        {!isDesktop && officeActions}
      </PageScrollView>
    </Page>
  );
}

export function ReportDetailScreen({ route }: ScreenProps<'ReportDetail'>) {
  const query = useReportRecord(route.params.reportId);
  if (query.record) {
    return <ReportPage record={query.record} />;
  }
  if (query.isMissing) {
    return <NotFoundPage entityName="Report" />;
  }
  return (
    <Page title="Report">
      <PageQueryFallback query={query} />
    </Page>
  );
}

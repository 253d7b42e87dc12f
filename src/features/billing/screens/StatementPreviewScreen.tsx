import {
  useOfficeTabNavigation,
  useStackNavigation,
  type ScreenProps,
} from '../../../core/navigation/routes';
import type { ReportChange } from '../../../domain/billing/reportChanges';
import { listBillableContents } from '../../../domain/billing/statementTotals';
import { groupBy } from '../../../domain/common/groupBy';
import { formatCount } from '../../../domain/common/numberFormat';
import { formatDate } from '../../../domain/time/timeFormat';
import { Button } from '../../../shared/components/basic/Button';
import { Page } from '../../../shared/components/layout/Page';
import { MessagePanel } from '../../../shared/components/states/MessagePanel';
import { Notice } from '../../../shared/components/states/Notice';
import { PageQueryFallback } from '../../../shared/components/states/QueryFallback';
import { StatementLines, StatementTotalCard } from '../components/StatementLines';
import { useBillingDate } from '../data/useBillingDate';
import { useBillingPreviews } from '../data/useBillingPreviews';
import { useStatementCreation } from '../data/useStatementCreation';

function MissingPricesNotice({ unpricedReports }: { unpricedReports: ReportChange[] }) {
  const navigation = useStackNavigation();
  const openOfficeTab = useOfficeTabNavigation();
  const unpricedLines = unpricedReports
    .flatMap(report => report.lines)
    .filter(line => line.unitPrice === null);
  return (
    <Notice
      tone="warning"
      title={`${formatCount(unpricedReports.length, 'report stays', 'reports stay')} unbilled`}
      message="A price or the hourly rate is missing."
    >
      {[...groupBy(unpricedLines, line => line.articleId)].map(([articleId, [line]]) =>
        articleId === null ? (
          <Button
            key="rate"
            variant="secondary"
            label="Set the hourly rate"
            onPress={() => openOfficeTab('Settings')}
          />
        ) : (
          <Button
            key={articleId}
            variant="secondary"
            label={`Set price: ${line.description}`}
            onPress={() => navigation.navigate('ArticleForm', { articleId })}
          />
        ),
      )}
    </Notice>
  );
}

export function StatementPreviewScreen({ route: { params } }: ScreenProps<'StatementPreview'>) {
  const navigation = useStackNavigation();
  const request = {
    to: useBillingDate(params.to),
    customerId: params.customerId,
    reportId: params.reportId,
  };
  const { previews, ...query } = useBillingPreviews(request);
  const contents = listBillableContents(previews ?? []);
  const unpricedReports = previews?.flatMap(preview => preview.unpricedReports) ?? [];
  const creation = useStatementCreation(request, contents, ([statementId]) =>
    navigation.replace('Statement', { statementId }),
  );

  return (
    <Page
      hasMaxWidth
      title="Statement preview"
      subtitle={params.reportId ? 'One report' : `Visits up to ${formatDate(request.to)}`}
      footer={
        contents.length > 0 && (
          <Button
            isExpanded
            icon="receipt-text-plus-outline"
            label="Create statement"
            isBusy={creation.isRunning}
            onPress={creation.runAction}
          />
        )
      }
    >
      {previews ? (
        <StatementLines
          groups={[...unpricedReports, ...contents]}
          header={
            <>
              {contents.map(content => (
                <StatementTotalCard key={content.currency} content={content} />
              ))}
              {unpricedReports.length > 0 && (
                <MissingPricesNotice unpricedReports={unpricedReports} />
              )}
            </>
          }
          emptyContent={
            <MessagePanel
              icon="receipt-text-check-outline"
              tone="success"
              title="Nothing left to bill"
            />
          }
        />
      ) : (
        <PageQueryFallback query={query} />
      )}
    </Page>
  );
}

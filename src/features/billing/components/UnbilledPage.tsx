import { useMemo, useState, type ReactNode } from 'react';
import { useStackNavigation, type ScreenProps } from '../../../core/navigation/routes';
import {
  formatStatementTotals,
  listBillableContents,
} from '../../../domain/billing/statementTotals';
import { formatCount } from '../../../domain/common/numberFormat';
import { sumBy } from '../../../domain/common/sumBy';
import { formatDate } from '../../../domain/time/timeFormat';
import { Button } from '../../../shared/components/basic/Button';
import { Chip } from '../../../shared/components/inputs/Chip';
import { Page, PageToolbar, ToolbarChips } from '../../../shared/components/layout/Page';
import { DataTable } from '../../../shared/components/lists/DataTable';
import { SortChip } from '../../../shared/components/lists/SortChip';
import { useSortedTable } from '../../../shared/components/lists/useSortedTable';
import { DateSheet } from '../../../shared/components/overlays/DateSheet';
import { MessagePanel } from '../../../shared/components/states/MessagePanel';
import { Notice } from '../../../shared/components/states/Notice';
import { PageQueryFallback } from '../../../shared/components/states/QueryFallback';
import { useWindowSize } from '../../../shared/design/windowSize';
import { useSnackbar } from '../../../shared/feedback/SnackbarProvider';
import { useBillingDate } from '../data/useBillingDate';
import { useBillingPreviews } from '../data/useBillingPreviews';
import { useStatementCreation } from '../data/useStatementCreation';
import { describeUnbilledCustomer, UNBILLED_COLUMNS } from './billingColumns';

export type BillingPageProps = ScreenProps<'Billing'> & { viewControl: ReactNode };

export function UnbilledPage({ route, navigation: { setParams }, viewControl }: BillingPageProps) {
  const navigation = useStackNavigation();
  const showSnackbar = useSnackbar();
  const { isWide } = useWindowSize();
  const [isCalendarOpen, setIsCalendarOpen] = useState(false);
  const to = useBillingDate(route.params?.until);
  const { previews, ...query } = useBillingPreviews({ to });

  const customers = useMemo(
    () =>
      previews?.map(({ content, unpricedReports }) => ({
        ...content,
        id: `${content.customerId}/${content.currency}`,
        unpricedReportCount: unpricedReports.length,
      })),
    [previews],
  );
  const table = useSortedTable(customers, UNBILLED_COLUMNS, { key: 'unpriced', direction: 'desc' });
  const unpricedReportCount = sumBy(table.items, customer => customer.unpricedReportCount);
  const contents = listBillableContents(previews ?? []);
  const creation = useStatementCreation({ to }, contents, statementIds => {
    showSnackbar(`${formatCount(statementIds.length, 'statement')} created`);
    setParams({
      view: 'statements',
      period: 'today',
      from: undefined,
      to: undefined,
      search: undefined,
    });
  });
  const createButton = (contents.length > 0 || creation.isRunning) && (
    <Button
      isExpanded={!isWide}
      icon="receipt-text-plus-outline"
      label="Bill all"
      isBusy={creation.isRunning}
      onPress={creation.runAction}
    />
  );

  return (
    <Page
      level="section"
      title="Billing"
      subtitle={
        contents.length > 0
          ? `${formatStatementTotals(contents)} for ${formatCount(contents.length, 'customer')}`
          : ' '
      }
      actions={isWide && createButton}
      footer={!isWide && createButton}
    >
      <PageToolbar>
        {viewControl}
        <ToolbarChips>
          <Chip
            isSelected
            icon="calendar-outline"
            trailingIcon="chevron-down"
            label={`Visits up to ${formatDate(to)}`}
            onPress={() => setIsCalendarOpen(true)}
          />
          <SortChip table={table} />
        </ToolbarChips>
        {unpricedReportCount > 0 && (
          <Notice
            tone="warning"
            message={`${formatCount(unpricedReportCount, 'report lacks', 'reports lack')} a price and will stay unbilled.`}
          />
        )}
      </PageToolbar>
      {previews ? (
        <DataTable
          table={table}
          describeItem={describeUnbilledCustomer}
          onItemPress={({ customerId }) =>
            navigation.navigate('StatementPreview', { customerId, to })
          }
          emptyContent={
            <MessagePanel
              icon="receipt-text-check-outline"
              tone="success"
              title="Nothing to bill"
              message="Signed reports appear here until they are on a statement."
            />
          }
        />
      ) : (
        <PageQueryFallback query={query} />
      )}
      {isCalendarOpen && (
        <DateSheet
          title="Bill visits up to"
          value={to}
          onClose={() => setIsCalendarOpen(false)}
          onSelect={until => {
            setIsCalendarOpen(false);
            setParams({ until });
          }}
        />
      )}
    </Page>
  );
}

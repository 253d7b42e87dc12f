import type { ScreenProps } from '../../../core/navigation/routes';
import { useToday } from '../../../core/services/clockHooks';
import { useServices } from '../../../core/services/servicesContext';
import { formatCount } from '../../../domain/common/numberFormat';
import { PeriodChip } from '../../../shared/components/inputs/PeriodChip';
import { Page, PageToolbar, ToolbarChips } from '../../../shared/components/layout/Page';
import { CardList } from '../../../shared/components/lists/CardList';
import { Notice } from '../../../shared/components/states/Notice';
import { PageQueryFallback } from '../../../shared/components/states/QueryFallback';
import { usePeriod } from '../../../shared/hooks/usePeriod';
import { SyncBadge } from '../../outbox/components/SyncBadge';
import { EmptyPeriodPanel } from '../components/EmptyPeriodPanel';
import { OwnReportRow } from '../components/OwnReportRow';
import { useOwnReportRows } from '../data/useOwnReportRows';

export function MyReportsScreen({ route, navigation }: ScreenProps<'MyReports'>) {
  const canCreateReports = useServices().capture !== null;
  const today = useToday();
  const period = usePeriod(route.params);
  const { rows, serverQuery } = useOwnReportRows(period);
  const hasContent = rows.length > 0 || serverQuery.rows !== undefined;

  return (
    <Page
      level="tab"
      title="My reports"
      subtitle={hasContent ? formatCount(rows.length, 'report') : ' '}
      actions={canCreateReports && <SyncBadge />}
    >
      <PageToolbar>
        {!canCreateReports && (
          <Notice
            tone="accent"
            icon="cellphone"
            message="To write reports, use the Brewslip app on your phone."
          />
        )}
        <ToolbarChips>
          <PeriodChip period={period} onChange={navigation.setParams} />
        </ToolbarChips>
        {hasContent && serverQuery.error && (
          <Notice
            tone="neutral"
            icon="cellphone"
            message="Showing the recent reports saved on this phone."
          />
        )}
      </PageToolbar>
      {hasContent ? (
        <CardList
          items={rows}
          getKey={row => row.id}
          scrollResetKey={period.from}
          renderItem={row => <OwnReportRow row={row} today={today} />}
          emptyContent={<EmptyPeriodPanel period={period} onChange={navigation.setParams} />}
        />
      ) : (
        <PageQueryFallback query={serverQuery} />
      )}
    </Page>
  );
}

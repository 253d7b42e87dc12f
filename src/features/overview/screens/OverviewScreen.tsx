import { useOfficeTabNavigation } from '../../../core/navigation/routes';
import { useIsOnline } from '../../../core/services/servicesContext';
import { useUserSelector } from '../../../core/store/storeHooks';
import { formatDateRange, type Period } from '../../../domain/time/period';
import { Button } from '../../../shared/components/basic/Button';
import { StatusPill } from '../../../shared/components/basic/StatusPill';
import { Page, PageScrollView } from '../../../shared/components/layout/Page';
import { KeyFiguresPlaceholder } from '../../../shared/components/states/LoadingPlaceholder';
import { QueryFallback } from '../../../shared/components/states/QueryFallback';
import { useWindowSize } from '../../../shared/design/windowSize';
import { usePeriod } from '../../../shared/hooks/usePeriod';
import { selectMachines } from '../../masterData/data/masterDataSelectors';
import { EmptyPeriodPanel } from '../../reports/components/EmptyPeriodPanel';
import { FirstSteps } from '../components/FirstSteps';
import { OverviewFigures } from '../components/OverviewFigures';
import { OverviewPanels } from '../components/OverviewPanels';
import { useOverviewRows } from '../data/useOverviewRows';

function EmptyOverview({ period }: { period: Period }) {
  const openOfficeTab = useOfficeTabNavigation();
  const hasEarlierVisits = useUserSelector(selectMachines).some(
    machine => machine.lastVisitAt !== null,
  );
  return hasEarlierVisits ? (
    <EmptyPeriodPanel period={period} onChange={selection => openOfficeTab('Reports', selection)} />
  ) : (
    <FirstSteps />
  );
}

export function OverviewScreen() {
  const openOfficeTab = useOfficeTabNavigation();
  const { isWide } = useWindowSize();
  const isOnline = useIsOnline();
  const period = usePeriod({ period: 'last30Days' });
  const { rows, previousRows, ...query } = useOverviewRows(period);

  return (
    <Page
      level="tab"
      title="Overview"
      subtitle={formatDateRange(period)}
      actions={
        <>
          {isOnline && rows && <StatusPill tone="success" icon="access-point" label="Live" />}
          {isWide && (
            <Button
              label="All reports"
              trailingIcon="arrow-right"
              onPress={() => openOfficeTab('Reports', {})}
            />
          )}
        </>
      }
    >
      <PageScrollView>
        {!rows && !query.error && <KeyFiguresPlaceholder />}
        {!rows && <QueryFallback query={query} />}
        {rows?.length === 0 && <EmptyOverview period={period} />}
        {rows && rows.length > 0 && (
          <>
            <OverviewFigures rows={rows} previousRows={previousRows} />
            <OverviewPanels rows={rows} range={period} />
          </>
        )}
      </PageScrollView>
    </Page>
  );
}

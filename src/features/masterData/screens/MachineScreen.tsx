import { useStackNavigation, type ScreenProps } from '../../../core/navigation/routes';
import { subscribeToQuery } from '../../../core/query/firestoreSubscriptions';
import { useLiveQuery } from '../../../core/query/liveQuery';
import { useUserSelector } from '../../../core/store/storeHooks';
import { analyzeMachines } from '../../../domain/analysis/machineAnalysis';
import { formatNumber } from '../../../domain/common/numberFormat';
import { joinNonEmpty } from '../../../domain/common/text';
import type { Machine } from '../../../domain/masterData/machine';
import { formatVisitInterval } from '../../../domain/planning/visitPlan';
import { filterByVisitDate } from '../../../domain/reports/reportFilter';
import type { ReportSummary } from '../../../domain/reports/reportSummary';
import { Button } from '../../../shared/components/basic/Button';
import { KeyFigures } from '../../../shared/components/charts/KeyFigures';
import { PeriodChip } from '../../../shared/components/inputs/PeriodChip';
import { Card } from '../../../shared/components/layout/Card';
import { Row } from '../../../shared/components/layout/Flex';
import { HeaderButton } from '../../../shared/components/layout/HeaderButton';
import { KeyValueRow } from '../../../shared/components/layout/KeyValueRow';
import { Page, PageScrollView } from '../../../shared/components/layout/Page';
import { SplitColumns } from '../../../shared/components/layout/SplitColumns';
import { QueryFallback } from '../../../shared/components/states/QueryFallback';
import { usePeriod } from '../../../shared/hooks/usePeriod';
import { VisitChart } from '../../analysis/components/VisitChart';
import { useCompanyQueries } from '../../session/data/useCompanyQueries';
import { useCompanyUsers } from '../../users/data/useCompanyUsers';
import { MachineHistory } from '../components/MachineHistory';
import { MachineLabelCard } from '../components/MachineLabelCard';
import { MissingRecordPage } from '../components/MissingRecordPage';
import { selectCustomersById, selectMachinesById } from '../data/masterDataSelectors';

function formatFigure(value: number | null | undefined): string {
  return typeof value === 'number' ? formatNumber(value, 1) : '–';
}

function MachineKeyFigures({ machine, rows }: { machine: Machine; rows: ReportSummary[] }) {
  const figures = analyzeMachines(rows).at(0);
  return (
    <KeyFigures
      figures={[
        {
          label: 'Visits',
          icon: 'file-document-outline',
          value: formatFigure(figures?.visitCount ?? 0),
        },
        { label: 'Units sold', icon: 'coffee-outline', value: formatFigure(figures?.unitsSold) },
        {
          label: 'Days between',
          icon: 'calendar-refresh-outline',
          value: formatFigure(figures?.averageIntervalDays),
        },
        { label: 'Last reading', icon: 'counter', value: formatFigure(machine.lastCounter) },
      ]}
    />
  );
}

function MachineDetailsCard({
  machine,
  customerName,
}: {
  machine: Machine;
  customerName?: string;
}) {
  const navigation = useStackNavigation();
  const { userNamesById } = useCompanyUsers();
  return (
    <Card
      title="Details"
      action={
        <Button
          variant="link"
          label="Open customer"
          onPress={() => navigation.push('Customer', { customerId: machine.customerId })}
        />
      }
    >
      <KeyValueRow label="Status" value={machine.active ? 'Active' : 'Deactivated'} />
      <KeyValueRow label="Customer" value={customerName} />
      <KeyValueRow label="Location" value={machine.location} />
      <KeyValueRow label="Serial number" value={machine.serial} />
      <KeyValueRow label="Visit rhythm" value={formatVisitInterval(machine)} />
      <KeyValueRow
        label="Responsible"
        value={userNamesById.get(machine.assignedUserId) ?? 'Anyone'}
      />
    </Card>
  );
}

export function MachineScreen({
  route: { params },
  navigation: { setParams },
}: ScreenProps<'Machine'>) {
  const { machineId } = params;
  const navigation = useStackNavigation();
  const period = usePeriod(params, 'last12Months');
  const machine = useUserSelector(selectMachinesById).get(machineId);
  const customerName = useUserSelector(selectCustomersById).get(machine?.customerId ?? '')?.name;
  const query = useLiveQuery({
    queryKey: ['machineSummaries', machineId],
    subscribe: subscribeToQuery<ReportSummary>(
      useCompanyQueries().queryMachineSummaries(machineId),
    ),
  });
  const summaries = query.data;

  if (!machine) {
    return <MissingRecordPage entityName="Machine" />;
  }
  return (
    <Page
      title={machine.qrCode}
      subtitle={joinNonEmpty([machine.model, customerName])}
      actions={
        <HeaderButton
          icon="pencil-outline"
          label="Edit"
          onPress={() => navigation.navigate('MachineForm', { machineId })}
        />
      }
    >
      <PageScrollView>
        {summaries && summaries.length > 0 && (
          <>
            <Row>
              <PeriodChip period={period} onChange={setParams} />
            </Row>
            <MachineKeyFigures machine={machine} rows={filterByVisitDate(summaries, period)} />
            <VisitChart metric="unitsSold" rows={summaries} range={period} />
          </>
        )}
        <SplitColumns
          ratio={0.7}
          left={
            <>
              <MachineDetailsCard machine={machine} customerName={customerName} />
              <MachineLabelCard machine={machine} />
            </>
          }
          right={
            summaries ? (
              <MachineHistory machineId={machineId} summaries={summaries} />
            ) : (
              <QueryFallback query={query} />
            )
          }
        />
      </PageScrollView>
    </Page>
  );
}

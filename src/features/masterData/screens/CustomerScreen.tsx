import { useStackNavigation, type ScreenProps } from '../../../core/navigation/routes';
import { usePagedQuery } from '../../../core/query/pagedQuery';
import { useToday } from '../../../core/services/clockHooks';
import { useUserSelector } from '../../../core/store/storeHooks';
import { sortByText } from '../../../domain/common/sorting';
import { joinNonEmpty } from '../../../domain/common/text';
import { formatCustomerAddress } from '../../../domain/masterData/customer';
import type { ReportSummary } from '../../../domain/reports/reportSummary';
import { Button } from '../../../shared/components/basic/Button';
import { Card, ListCard } from '../../../shared/components/layout/Card';
import { HeaderButton } from '../../../shared/components/layout/HeaderButton';
import { KeyValueRow } from '../../../shared/components/layout/KeyValueRow';
import { Page, PageScrollView } from '../../../shared/components/layout/Page';
import { SplitColumns } from '../../../shared/components/layout/SplitColumns';
import { ListRow } from '../../../shared/components/lists/ListRow';
import { LoadMoreButton } from '../../../shared/components/lists/LoadMoreButton';
import { MessagePanel } from '../../../shared/components/states/MessagePanel';
import { QueryFallback } from '../../../shared/components/states/QueryFallback';
import { describeReportRow } from '../../reports/components/reportColumns';
import { useCompanyQueries } from '../../session/data/useCompanyQueries';
import { ActiveStatePill } from '../components/ActiveStatePill';
import { MissingRecordPage } from '../components/MissingRecordPage';
import { selectCustomersById, selectMachines } from '../data/masterDataSelectors';

const REPORT_PAGE_SIZE = 10;

function CustomerMachines({ customerId }: { customerId: string }) {
  const navigation = useStackNavigation();
  const machines = useUserSelector(selectMachines).filter(
    machine => machine.customerId === customerId,
  );
  return (
    <ListCard
      title="Machines"
      action={
        <Button
          variant="link"
          icon="plus"
          label="Add machine"
          onPress={() => navigation.navigate('MachineForm', { customerId })}
        />
      }
    >
      {sortByText(machines, machine => machine.qrCode).map(machine => (
        <ListRow
          key={machine.id}
          icon="coffee-maker-outline"
          title={machine.qrCode}
          subtitle={joinNonEmpty([machine.model, machine.location])}
          trailing={!machine.active && <ActiveStatePill active={false} />}
          onPress={() => navigation.push('Machine', { machineId: machine.id })}
        />
      ))}
      {machines.length === 0 && (
        <MessagePanel icon="coffee-maker-outline" title="No machines here yet" />
      )}
    </ListCard>
  );
}

function CustomerReports({ customerId }: { customerId: string }) {
  const navigation = useStackNavigation();
  const today = useToday();
  const query = usePagedQuery<ReportSummary>(
    ['customerSummaries', customerId],
    useCompanyQueries().queryCustomerSummaries(customerId),
    REPORT_PAGE_SIZE,
  );
  if (!query.data) {
    return <QueryFallback query={query} />;
  }
  return (
    <ListCard
      title="Reports"
      action={
        query.data.length > 0 && (
          <Button
            variant="link"
            label="Bill this customer"
            onPress={() => navigation.navigate('StatementPreview', { customerId })}
          />
        )
      }
    >
      {query.data.map(row => (
        <ListRow
          key={row.id}
          {...describeReportRow(row, today)}
          icon="file-document-outline"
          title={row.machineQr}
          detail={row.activityLabels.join(', ')}
          onPress={() => navigation.push('ReportDetail', { reportId: row.id })}
        />
      ))}
      {query.data.length === 0 && (
        <MessagePanel icon="file-document-outline" title="No reports yet" />
      )}
      {query.hasNextPage && <LoadMoreButton query={query} />}
    </ListCard>
  );
}

export function CustomerScreen({ route }: ScreenProps<'Customer'>) {
  const { customerId } = route.params;
  const navigation = useStackNavigation();
  const customer = useUserSelector(selectCustomersById).get(customerId);
  if (!customer) {
    return <MissingRecordPage entityName="Customer" />;
  }
  return (
    <Page
      title={customer.name}
      actions={
        <HeaderButton
          icon="pencil-outline"
          label="Edit"
          onPress={() => navigation.navigate('CustomerForm', { customerId })}
        />
      }
    >
      <PageScrollView>
        <SplitColumns
          left={
            <>
              <Card title="Details" action={<ActiveStatePill active={customer.active} />}>
                <KeyValueRow label="Customer number" value={customer.customerNumber} />
                <KeyValueRow label="Address" value={formatCustomerAddress(customer) ?? '–'} />
                <KeyValueRow label="Contact person" value={customer.contactName} />
                <KeyValueRow label="Phone" value={customer.contactPhone} />
              </Card>
              <CustomerMachines customerId={customerId} />
            </>
          }
          right={<CustomerReports customerId={customerId} />}
        />
      </PageScrollView>
    </Page>
  );
}

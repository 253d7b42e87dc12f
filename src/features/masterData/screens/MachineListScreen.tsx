import { useMemo } from 'react';
import { useStackNavigation } from '../../../core/navigation/routes';
import { useUserSelector } from '../../../core/store/storeHooks';
import { joinNonEmpty } from '../../../domain/common/text';
import { getLastVisitDate, type Machine } from '../../../domain/masterData/machine';
import { formatDate } from '../../../domain/time/timeFormat';
import { Button } from '../../../shared/components/basic/Button';
import { HeaderButton } from '../../../shared/components/layout/HeaderButton';
import { TwoLineCell } from '../../../shared/components/lists/TableCells';
import type { TableColumn } from '../../../shared/components/lists/tableColumns';
import { useLabelPrinting } from '../data/useLabelPrinting';
import { RecordListPage } from '../components/RecordListPage';
import { selectCustomersById, selectMachines } from '../data/masterDataSelectors';

type ListedMachine = Machine & { customerName: string };

function formatLastVisit(machine: Machine): string | null {
  const date = getLastVisitDate(machine);
  return date && formatDate(date);
}

const COLUMNS: TableColumn<ListedMachine>[] = [
  {
    key: 'code',
    header: 'Code',
    flex: 0.8,
    isEmphasized: true,
    getValue: machine => machine.qrCode,
  },
  {
    key: 'model',
    header: 'Model',
    getValue: machine => machine.model,
    renderCell: machine => <TwoLineCell title={machine.model ?? '–'} subtitle={machine.serial} />,
  },
  {
    key: 'customer',
    header: 'Customer',
    flex: 1.4,
    getValue: machine => machine.customerName,
    renderCell: machine => <TwoLineCell title={machine.customerName} subtitle={machine.location} />,
  },
  {
    key: 'lastVisit',
    header: 'Last visit',
    width: 104,
    isSecondary: true,
    getValue: machine => machine.lastVisitAt,
    renderCell: formatLastVisit,
  },
  {
    key: 'counter',
    header: 'Counter',
    width: 88,
    isNumeric: true,
    isSecondary: true,
    getValue: machine => machine.lastCounter,
  },
];

function getMachineSearchText({
  qrCode,
  model,
  serial,
  location,
  customerName,
}: ListedMachine): string {
  return joinNonEmpty([qrCode, model, serial, location, customerName], ' ');
}

export function MachineListScreen() {
  const navigation = useStackNavigation();
  const printing = useLabelPrinting();
  const machines = useUserSelector(selectMachines);
  const customersById = useUserSelector(selectCustomersById);
  const records = useMemo(
    () =>
      machines.map(machine => ({
        ...machine,
        customerName: customersById.get(machine.customerId)?.name ?? '–',
      })),
    [machines, customersById],
  );

  function renderPrintButton(listedMachines: readonly ListedMachine[], isSelection: boolean) {
    const PrintButton = isSelection ? Button : HeaderButton;
    const printedMachines = listedMachines.filter(machine => isSelection || machine.active);
    return (
      <PrintButton
        variant={isSelection ? 'primary' : 'secondary'}
        icon="printer-outline"
        label="Print labels"
        isDisabled={printedMachines.length === 0}
        isBusy={printing.isRunning}
        onPress={() => printing.runAction(printedMachines)}
      />
    );
  }

  return (
    <RecordListPage
      entityType="machines"
      records={records}
      columns={COLUMNS}
      getSearchText={getMachineSearchText}
      describeRecord={machine => ({
        title: joinNonEmpty([machine.qrCode, machine.model]),
        subtitle: joinNonEmpty([machine.customerName, machine.location]),
      })}
      renderBulkAction={renderPrintButton}
      onRecordPress={machine => navigation.navigate('Machine', { machineId: machine.id })}
      onAdd={() => navigation.navigate('MachineForm')}
    />
  );
}

import { useStackNavigation } from '../../../core/navigation/routes';
import { useToday } from '../../../core/services/clockHooks';
import { useUserDispatch, useUserSelector } from '../../../core/store/storeHooks';
import { formatNumber } from '../../../domain/common/numberFormat';
import { joinNonEmpty } from '../../../domain/common/text';
import type { Customer } from '../../../domain/masterData/customer';
import { getLastVisitDate, type Machine } from '../../../domain/masterData/machine';
import { formatRecentDate } from '../../../domain/time/timeFormat';
import { Button } from '../../../shared/components/basic/Button';
import { StatusPill } from '../../../shared/components/basic/StatusPill';
import { InsetPanel } from '../../../shared/components/layout/Card';
import { Row } from '../../../shared/components/layout/Flex';
import { KeyValueRow } from '../../../shared/components/layout/KeyValueRow';
import { ListRowContent } from '../../../shared/components/lists/ListRow';
import { Notice } from '../../../shared/components/states/Notice';
import { useAsyncAction } from '../../../shared/feedback/useAsyncAction';
import { selectHasResumableDraft } from '../../drafts/data/draftActions';
import { useStartReport } from '../../drafts/data/useStartReport';
import { selectCustomersById } from '../../masterData/data/masterDataSelectors';
import { enqueueReassignment } from '../../masterData/data/technicianActions';

interface FoundMachineProps {
  machine: Machine;
  /** Absent when the technician scanned without choosing a customer. */
  chosenCustomer: Customer | undefined;
}

function LastVisitPanel({ machine }: { machine: Machine }) {
  const { lastVisit, lastCounter } = machine;
  const today = useToday();
  const lastVisitDate = getLastVisitDate(machine);
  return (
    <InsetPanel>
      <KeyValueRow label="Location" value={machine.location} />
      <KeyValueRow
        label="Last visit"
        value={
          lastVisitDate
            ? joinNonEmpty([formatRecentDate(lastVisitDate, today), lastVisit?.userName])
            : 'None yet'
        }
      />
      <KeyValueRow
        label="Last reading"
        value={lastCounter === null ? null : formatNumber(lastCounter)}
      />
      <KeyValueRow label="Power fault" value={lastVisit?.powerNote} color="error" />
      <KeyValueRow label="Lighting fault" value={lastVisit?.lightingNote} color="error" />
    </InsetPanel>
  );
}

function MachineActions({ machine, chosenCustomer }: FoundMachineProps) {
  const navigation = useStackNavigation();
  const dispatch = useUserDispatch();
  const startReport = useStartReport();
  const owner = useUserSelector(selectCustomersById).get(machine.customerId);
  const hasDraft = useUserSelector(
    state => owner && selectHasResumableDraft(state, { machine, customer: owner }),
  );
  const start = useAsyncAction(async (customer: Customer) => {
    if (customer.id !== machine.customerId) {
      await dispatch(enqueueReassignment(machine, customer));
    }
    await startReport({ machine, customer });
  });

  if (chosenCustomer && chosenCustomer.id !== machine.customerId) {
    return (
      <Notice
        tone="warning"
        title={`This machine belongs to ${owner?.name ?? 'another customer'}`}
        message={`Reassign it to ${chosenCustomer.name}? The move is logged.`}
      >
        {owner?.active && (
          <Button
            isExpanded
            variant="secondary"
            label="Keep and start"
            onPress={() => start.runAction(owner)}
          />
        )}
        <Button
          isExpanded
          label="Reassign"
          isBusy={start.isRunning}
          onPress={() => start.runAction(chosenCustomer)}
        />
      </Notice>
    );
  }
  if (!owner?.active) {
    return (
      <Notice
        tone="warning"
        title="This machine has no active customer"
        message="Choose the customer where it stands now."
      >
        <Button
          isExpanded
          label="Choose customer"
          onPress={() => navigation.replace('CustomerPicker', { qrCode: machine.qrCode })}
        />
      </Notice>
    );
  }
  return (
    <Button
      label={hasDraft ? 'Resume draft' : 'Start report'}
      trailingIcon="arrow-right"
      isBusy={start.isRunning}
      onPress={() => start.runAction(owner)}
    />
  );
}

export function FoundMachinePanel({ machine, chosenCustomer }: FoundMachineProps) {
  const ownerName = useUserSelector(selectCustomersById).get(machine.customerId)?.name;
  return (
    <>
      <Row accessible aria-live="polite" gap="md">
        <ListRowContent
          icon="coffee-maker-outline"
          title={machine.model ?? machine.qrCode}
          subtitle={joinNonEmpty([machine.qrCode, ownerName])}
          trailing={machine.active && <StatusPill tone="success" icon="check" label="Found" />}
        />
      </Row>
      {machine.active ? (
        <>
          <LastVisitPanel machine={machine} />
          <MachineActions machine={machine} chosenCustomer={chosenCustomer} />
        </>
      ) : (
        <Notice
          tone="warning"
          icon="archive-outline"
          title="This machine is deactivated"
          message="Ask your office to reactivate it."
        />
      )}
    </>
  );
}

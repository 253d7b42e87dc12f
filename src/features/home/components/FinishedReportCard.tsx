import { useStackNavigation } from '../../../core/navigation/routes';
import { useToday } from '../../../core/services/clockHooks';
import { useUserSelector } from '../../../core/store/storeHooks';
import { sortByText } from '../../../domain/common/sorting';
import { joinNonEmpty } from '../../../domain/common/text';
import { getLastVisitDate } from '../../../domain/masterData/machine';
import type { Report } from '../../../domain/reports/report';
import { getReportNumber } from '../../../domain/reports/reportNumber';
import { Button } from '../../../shared/components/basic/Button';
import { IconButton } from '../../../shared/components/basic/IconButton';
import { ListCard } from '../../../shared/components/layout/Card';
import { ListRow } from '../../../shared/components/lists/ListRow';
import { useAsyncAction } from '../../../shared/feedback/useAsyncAction';
import { useStartReport } from '../../drafts/data/useStartReport';
import {
  selectActiveMachinesByCustomerId,
  selectCustomersById,
} from '../../masterData/data/masterDataSelectors';

/** Confirms the sealed report and offers the customer's next machine that has had no visit today. */
export function FinishedReportCard({ report, onDismiss }: { report: Report; onDismiss(): void }) {
  const navigation = useStackNavigation();
  const today = useToday();
  const start = useAsyncAction(useStartReport());
  const customer = useUserSelector(selectCustomersById).get(report.customerId);
  const machines = useUserSelector(selectActiveMachinesByCustomerId).get(report.customerId) ?? [];
  const nextMachine = sortByText(machines, machine => machine.qrCode).find(
    machine => machine.id !== report.machineId && getLastVisitDate(machine) !== today,
  );

  return (
    <ListCard>
      <ListRow
        icon="check-decagram-outline"
        tone="success"
        title="Report sealed"
        subtitle={getReportNumber(report)}
        action={
          <IconButton icon="close" color="secondaryText" label="Dismiss" onPress={onDismiss} />
        }
        onPress={() => navigation.navigate('ReportDetail', { reportId: report.id })}
      />
      {customer && nextMachine && report.originalReportId === null && (
        <ListRow
          title="Next machine here"
          subtitle={joinNonEmpty([nextMachine.qrCode, nextMachine.location ?? nextMachine.model])}
          action={
            <Button
              label="Start"
              accessibilityLabel="Start next machine"
              isBusy={start.isRunning}
              onPress={() => start.runAction({ customer, machine: nextMachine })}
            />
          }
        />
      )}
    </ListCard>
  );
}

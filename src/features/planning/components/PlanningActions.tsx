import { useState } from 'react';
import { useUserDispatch } from '../../../core/store/storeHooks';
import { formatCount } from '../../../domain/common/numberFormat';
import { formatNumberInput } from '../../../domain/common/numberInput';
import {
  visitIntervalInputSchema,
  type Machine,
  type MachineFields,
} from '../../../domain/masterData/machine';
import { Button } from '../../../shared/components/basic/Button';
import { OptionSheet } from '../../../shared/components/overlays/OptionSheet';
import { TextPromptSheet } from '../../../shared/components/overlays/TextPromptSheet';
import { useSnackbar } from '../../../shared/feedback/SnackbarProvider';
import { useAsyncAction } from '../../../shared/feedback/useAsyncAction';
import { updateRecords } from '../../masterData/data/managerActions';
import { useAssigneeOptions } from '../../users/data/useCompanyUsers';

/** Sets the interval or the responsible technician of all of `machines`. */
export function PlanningActions({ machines, onSaved }: { machines: Machine[]; onSaved(): void }) {
  const dispatch = useUserDispatch();
  const showSnackbar = useSnackbar();
  const assigneeOptions = useAssigneeOptions();
  const [openSheet, setOpenSheet] = useState<'interval' | 'assignee' | null>(null);
  const machineCountText = formatCount(machines.length, 'machine');
  const closeSheet = () => setOpenSheet(null);

  async function saveChanges(changes: Partial<MachineFields>) {
    await dispatch(updateRecords('machines', machines, changes));
    showSnackbar(`${machineCountText} updated`);
    onSaved();
  }

  const assignment = useAsyncAction((assignedUserId: string | null) => {
    closeSheet();
    return saveChanges({ assignedUserId });
  });

  return (
    <>
      <Button
        variant="secondary"
        icon="calendar-refresh-outline"
        label="Set interval"
        onPress={() => setOpenSheet('interval')}
      />
      <Button
        icon="account-outline"
        label="Assign"
        isBusy={assignment.isRunning}
        onPress={() => setOpenSheet('assignee')}
      />
      {openSheet === 'interval' && (
        <TextPromptSheet
          title="Visit interval"
          message={`For ${machineCountText}.`}
          label="Days between visits"
          hint="Leave empty to follow each machine’s own average."
          inputMode="numeric"
          defaultValue={formatNumberInput(machines[0].visitIntervalDays)}
          schema={visitIntervalInputSchema}
          submitLabel="Save interval"
          onSubmit={visitIntervalDays => saveChanges({ visitIntervalDays })}
          onClose={closeSheet}
        />
      )}
      {openSheet === 'assignee' && (
        <OptionSheet
          title="Responsible technician"
          options={assigneeOptions}
          onSelect={assignment.runAction}
          onClose={closeSheet}
        />
      )}
    </>
  );
}

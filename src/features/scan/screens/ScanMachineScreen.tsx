import { useState } from 'react';
import { Keyboard, ScrollView } from 'react-native';
import type { ScreenProps } from '../../../core/navigation/routes';
import { useUserSelector } from '../../../core/store/storeHooks';
import type { Machine } from '../../../domain/masterData/machine';
import { findMachines, type MachineQuery } from '../../../domain/masterData/machineLookup';
import { Button } from '../../../shared/components/basic/Button';
import { createStyleHook } from '../../../shared/design/palette';
import { spacing } from '../../../shared/design/tokens';
import { StepPage } from '../../drafts/components/StepPage';
import {
  selectActiveMachinesByCustomerId,
  selectCustomersById,
  selectMachines,
} from '../../masterData/data/masterDataSelectors';
import { CameraProblemPanel } from '../components/CameraControls';
import { CodeEntryForm } from '../components/CodeEntryForm';
import { FoundMachinePanel } from '../components/FoundMachinePanel';
import { MachineChoices } from '../components/MachineChoices';
import { UnknownCodePanel } from '../components/UnknownCodePanel';
import { Viewfinder } from '../components/Viewfinder';
import { useCamera } from '../data/useCamera';

export function ScanMachineScreen({ route }: ScreenProps<'ScanMachine'>) {
  const styles = useStyles();
  const { customerId = '', qrCode } = route.params ?? {};
  const camera = useCamera();
  const [query, setQuery] = useState<MachineQuery | null>(
    qrCode ? { text: qrCode, isTyped: false } : null,
  );
  const [isTyping, setIsTyping] = useState(false);
  const machines = useUserSelector(selectMachines);
  const customer = useUserSelector(selectCustomersById).get(customerId);
  const customerMachines = useUserSelector(selectActiveMachinesByCustomerId).get(customerId);

  const chooseMachine = (machine: Machine) => setQuery({ text: machine.qrCode, isTyped: false });

  // A result stays until it is dismissed, so an adjacent label cannot replace it before the tap.
  function handleCodeScanned(text: string) {
    setQuery(currentQuery => currentQuery ?? { text, isTyped: false });
  }

  function handleCodeTyped(text: string) {
    Keyboard.dismiss();
    setQuery({ text, isTyped: true });
  }

  function renderResult(activeQuery: MachineQuery) {
    const matches = findMachines(machines, activeQuery);
    return (
      <>
        {matches.length === 0 && <UnknownCodePanel query={activeQuery} customerId={customer?.id} />}
        {matches.length === 1 && (
          <FoundMachinePanel machine={matches[0]} chosenCustomer={customer} />
        )}
        {matches.length > 1 && (
          <MachineChoices
            label="Several machines match"
            machines={matches}
            onSelect={chooseMachine}
          />
        )}
        <Button
          variant="secondary"
          icon="qrcode-scan"
          label="Another machine"
          onPress={() => setQuery(null)}
        />
      </>
    );
  }

  function renderAlternatives() {
    return (
      <>
        {customerMachines && !isTyping && (
          <MachineChoices
            label="At this customer"
            machines={customerMachines}
            onSelect={chooseMachine}
          />
        )}
        {isTyping || camera.hasProblem ? (
          <CodeEntryForm autoFocus={isTyping} onSubmit={handleCodeTyped} />
        ) : (
          <Button
            variant="secondary"
            icon="keyboard-outline"
            label="Enter code instead"
            onPress={() => setIsTyping(true)}
          />
        )}
        {isTyping && <Button variant="link" label="Cancel" onPress={() => setIsTyping(false)} />}
      </>
    );
  }

  return (
    <StepPage title="Scan machine" stepNumber={2}>
      {!camera.hasProblem && <Viewfinder camera={camera} onCodeScanned={handleCodeScanned} />}
      <ScrollView
        keyboardShouldPersistTaps="handled"
        style={!camera.hasProblem && styles.panelBelowCamera}
        contentContainerStyle={styles.panel}
      >
        {camera.hasProblem && !query && (
          <CameraProblemPanel
            camera={camera}
            alternative="You can type the code from the label instead."
          />
        )}
        {query ? renderResult(query) : renderAlternatives()}
      </ScrollView>
    </StepPage>
  );
}

const useStyles = createStyleHook(palette => ({
  panelBelowCamera: { flexGrow: 0 },
  panel: { flexGrow: 1, gap: spacing.md, padding: spacing.lg, backgroundColor: palette.card },
}));

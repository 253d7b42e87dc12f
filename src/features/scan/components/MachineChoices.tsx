import { useState } from 'react';
import { sortByText } from '../../../domain/common/sorting';
import { joinNonEmpty } from '../../../domain/common/text';
import type { Machine } from '../../../domain/masterData/machine';
import { Button } from '../../../shared/components/basic/Button';
import { ListCard } from '../../../shared/components/layout/Card';
import { Section } from '../../../shared/components/layout/Section';
import { ListRow } from '../../../shared/components/lists/ListRow';
import { OptionSheet } from '../../../shared/components/overlays/OptionSheet';

const MAX_INLINE_MACHINE_COUNT = 2;

interface MachineChoicesProps {
  label: string;
  machines: Machine[];
  onSelect(machine: Machine): void;
}

export function MachineChoices({ label, machines, onSelect }: MachineChoicesProps) {
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const options = sortByText(machines, machine => machine.qrCode).map(machine => ({
    value: machine,
    label: machine.model ?? machine.qrCode,
    description: joinNonEmpty([machine.qrCode, machine.location]),
  }));
  return (
    <Section
      label={label}
      action={
        machines.length > MAX_INLINE_MACHINE_COUNT && (
          <Button
            variant="link"
            label={`Show all ${machines.length}`}
            onPress={() => setIsSheetOpen(true)}
          />
        )
      }
    >
      <ListCard>
        {options.slice(0, MAX_INLINE_MACHINE_COUNT).map(option => (
          <ListRow
            key={option.value.id}
            icon="coffee-maker-outline"
            title={option.label}
            subtitle={option.description}
            onPress={() => onSelect(option.value)}
          />
        ))}
      </ListCard>
      {isSheetOpen && (
        <OptionSheet
          title="Machines"
          options={options}
          onSelect={onSelect}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </Section>
  );
}

import { useStackNavigation } from '../../../core/navigation/routes';
import { useUserSelector } from '../../../core/store/storeHooks';
import { formatCount, formatNumber } from '../../../domain/common/numberFormat';
import type { EntityType } from '../../../domain/masterData/entityTypes';
import type { ImportMasterDataResponse } from '../../../domain/requests/importMasterData';
import { Button } from '../../../shared/components/basic/Button';
import { Card } from '../../../shared/components/layout/Card';
import { MessagePanel } from '../../../shared/components/states/MessagePanel';
import { ENTITY_PRESENTATIONS } from '../../masterData/components/entityPresentations';
import { useLabelPrinting } from '../../masterData/data/useLabelPrinting';
import { selectMachines } from '../../masterData/data/masterDataSelectors';
import { ImportRowList } from './ImportRowList';

/** Leads a new company on: from customers to machines, and from machines to their labels. */
function NextStepButton({ entityType }: { entityType: EntityType }) {
  const navigation = useStackNavigation();
  const printing = useLabelPrinting();
  const unvisitedMachines = useUserSelector(selectMachines).filter(
    machine => machine.active && machine.lastVisitAt === null,
  );
  if (entityType === 'customers') {
    return (
      <Button
        variant="secondary"
        label="Next: import machines"
        trailingIcon="arrow-right"
        onPress={() => navigation.replace('Import', { entityType: 'machines' })}
      />
    );
  }
  if (entityType === 'machines' && unvisitedMachines.length > 0) {
    const label = `Print labels for ${formatCount(unvisitedMachines.length, 'new machine')}`;
    return (
      <Button
        variant="secondary"
        icon="printer-outline"
        label={label}
        isBusy={printing.isRunning}
        onPress={() => printing.runAction(unvisitedMachines)}
      />
    );
  }
  return null;
}

export function ImportResult({
  entityType,
  response,
}: {
  entityType: EntityType;
  response: ImportMasterDataResponse;
}) {
  const { createdCount, updatedCount, unchangedCount, rowErrors } = response;
  const counts = {
    new: createdCount,
    changed: updatedCount,
    unchanged: unchangedCount,
    skipped: rowErrors.length,
  };
  return (
    <ImportRowList
      items={rowErrors}
      header={
        <Card>
          <MessagePanel
            icon="check-circle-outline"
            tone="success"
            title={`${formatCount(createdCount + updatedCount, ENTITY_PRESENTATIONS[entityType].singular)} imported`}
            message={Object.entries(counts)
              .filter(([, count]) => count > 0)
              .map(([name, count]) => `${formatNumber(count)} ${name}`)
              .join(' · ')}
          >
            <NextStepButton entityType={entityType} />
          </MessagePanel>
        </Card>
      }
    />
  );
}

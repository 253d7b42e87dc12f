import { useController } from 'react-hook-form';
import { useUserSelector } from '../../../core/store/storeHooks';
import type { LastVisit } from '../../../domain/masterData/machine';
import { Button } from '../../../shared/components/basic/Button';
import { Chip } from '../../../shared/components/inputs/Chip';
import { FieldError } from '../../../shared/components/inputs/Field';
import { Row } from '../../../shared/components/layout/Flex';
import { Section } from '../../../shared/components/layout/Section';
import { Notice } from '../../../shared/components/states/Notice';
import { selectActivityTypes } from '../../masterData/data/masterDataSelectors';
import type { DraftForm } from '../data/useDraftForm';

export function ActivitiesSection({
  form,
  lastVisit,
}: {
  form: DraftForm;
  lastVisit: LastVisit | null;
}) {
  const { field, fieldState } = useController({ control: form.control, name: 'activities' });
  const selectedIds = field.value.map(activity => activity.activityId);
  const activityTypes = useUserSelector(selectActivityTypes).filter(
    ({ id, active }) => active || selectedIds.includes(id),
  );

  function setSelectedIds(ids: string[]) {
    field.onChange(
      activityTypes
        .filter(({ id }) => ids.includes(id))
        .map(({ id, label }) => ({ activityId: id, label })),
    );
  }

  function toggleActivity(id: string) {
    setSelectedIds(
      selectedIds.includes(id)
        ? selectedIds.filter(selectedId => selectedId !== id)
        : [...selectedIds, id],
    );
  }

  return (
    <Section
      label="Activities"
      action={
        lastVisit && (
          <Button
            variant="link"
            label="Same as last time"
            accessibilityLabel="Activities: same as last time"
            onPress={() => setSelectedIds(lastVisit.activities)}
          />
        )
      }
    >
      <Row wrap>
        {activityTypes.map(({ id, label }) => {
          const isSelected = selectedIds.includes(id);
          return (
            <Chip
              key={id}
              role="checkbox"
              aria-checked={isSelected}
              label={label}
              icon={isSelected ? 'check' : undefined}
              isSelected={isSelected}
              onPress={() => toggleActivity(id)}
            />
          );
        })}
      </Row>
      {activityTypes.length === 0 && (
        <Notice
          tone="warning"
          message="No activities are on this phone yet. Go online, or ask your office to add some."
        />
      )}
      <FieldError message={fieldState.error?.message} />
    </Section>
  );
}

import { useController } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import { formatNumberInput, parseNumberInput } from '../../../domain/common/numberInput';
import type { DraftDeliveryLine } from '../../../domain/drafts/draft';
import { AppText, SecondaryText } from '../../../shared/components/basic/AppText';
import { IconButton } from '../../../shared/components/basic/IconButton';
import { FieldError } from '../../../shared/components/inputs/Field';
import { InputBox } from '../../../shared/components/inputs/InputBox';
import { Column, Row } from '../../../shared/components/layout/Flex';
import { spacing } from '../../../shared/design/tokens';
import type { DraftForm } from '../data/useDraftForm';

interface DeliveryLineRowProps {
  form: DraftForm;
  index: number;
  line: DraftDeliveryLine;
  onRemove(): void;
}

export function DeliveryLineRow({
  form,
  index,
  line: { articleName, unit },
  onRemove,
}: DeliveryLineRowProps) {
  const { field, fieldState } = useController({
    control: form.control,
    name: `deliveryLines.${index}.quantity`,
  });
  const quantity = parseNumberInput(field.value) || 0;

  function addToQuantity(amount: number) {
    field.onChange(formatNumberInput(Number((quantity + amount).toFixed(4))));
  }

  return (
    <Column gap="xs" style={styles.row}>
      <Row>
        <IconButton
          icon="close"
          color="secondaryText"
          label={`Remove ${articleName}`}
          style={styles.removeButton}
          onPress={onRemove}
        />
        <Column flex={1}>
          <AppText variant="smallStrong" numberOfLines={3}>
            {articleName}
          </AppText>
          <SecondaryText>{unit}</SecondaryText>
        </Column>
        <InputBox
          selectTextOnFocus
          aria-label={`Quantity of ${articleName}`}
          inputMode="decimal"
          variant="heading"
          value={field.value}
          hasError={fieldState.invalid}
          boxStyle={styles.stepper}
          style={styles.quantity}
          onChangeText={field.onChange}
          leading={
            <IconButton
              icon="minus"
              label={`Less ${articleName}`}
              disabled={quantity <= 1}
              onPress={() => addToQuantity(-1)}
            />
          }
          trailing={
            <IconButton
              icon="plus"
              label={`More ${articleName}`}
              onPress={() => addToQuantity(1)}
            />
          }
        />
      </Row>
      <FieldError message={fieldState.error?.message} />
    </Column>
  );
}

const styles = StyleSheet.create({
  row: { paddingHorizontal: spacing.lg, paddingVertical: spacing.sm },
  removeButton: { marginLeft: -spacing.lg, marginRight: -spacing.md },
  stepper: { width: 144, gap: 0, paddingHorizontal: 0 },
  quantity: { textAlign: 'center' },
});

import { useRef, useState } from 'react';
import { useController } from 'react-hook-form';
import type { TextInput } from 'react-native';
import { formatNumber } from '../../../domain/common/numberFormat';
import {
  detectCounterAnomaly,
  MAX_UNCONFIRMED_COUNTER_JUMP,
  parseCounterInput,
  type CounterAnomaly,
} from '../../../domain/drafts/counterReading';
import { calculateUnitsSold } from '../../../domain/reports/unitsSold';
import { AppText, SecondaryText } from '../../../shared/components/basic/AppText';
import { Button } from '../../../shared/components/basic/Button';
import { FieldError } from '../../../shared/components/inputs/Field';
import { InputBox } from '../../../shared/components/inputs/InputBox';
import { Card } from '../../../shared/components/layout/Card';
import { Column, Row } from '../../../shared/components/layout/Flex';
import { Section } from '../../../shared/components/layout/Section';
import { Notice } from '../../../shared/components/states/Notice';
import { createStyleHook } from '../../../shared/design/palette';
import { cornerRadius, spacing } from '../../../shared/design/tokens';
import type { DraftForm } from '../data/useDraftForm';

const QUESTIONS: Record<CounterAnomaly, { title: string; message: string; confirmLabel: string }> =
  {
    lower: {
      title: 'Counter replaced or reset?',
      message: 'If so, no units are counted and a remark is added.',
      confirmLabel: 'Yes, it was',
    },
    jump: {
      title: 'Is this reading correct?',
      message: `It means more than ${formatNumber(MAX_UNCONFIRMED_COUNTER_JUMP)} units since the last visit.`,
      confirmLabel: 'Yes, it is',
    },
  };

function UnitsSoldTile({ unitsSold, caption }: { unitsSold: number | null; caption: string }) {
  return (
    <Column accessible align="center" justify="center" style={useStyles().tile}>
      <AppText variant="pageTitle" color="accent" numberOfLines={1} adjustsFontSizeToFit>
        {unitsSold === null ? '–' : formatNumber(unitsSold)}
      </AppText>
      <AppText variant="captionStrong" color="accent">
        {caption}
      </AppText>
    </Column>
  );
}

export function CounterSection({
  form,
  counterPrev,
}: {
  form: DraftForm;
  counterPrev: number | null;
}) {
  const inputRef = useRef<TextInput>(null);
  const [isFocused, setIsFocused] = useState(false);
  const { field, fieldState } = useController({ control: form.control, name: 'counter' });
  const { field: confirmedField } = useController({
    control: form.control,
    name: 'confirmedCounter',
  });

  const counterNow = parseCounterInput(field.value);
  const anomaly = counterNow === null ? null : detectCounterAnomaly(counterPrev, counterNow);
  const isConfirmed = confirmedField.value === counterNow;
  const counterReset = anomaly === 'lower';
  const comparisonCaption = counterReset && isConfirmed ? 'counter reset' : 'units sold';
  // The first digits of a reading are always too low, so the question waits for the whole number.
  const question = anomaly && !isConfirmed && !isFocused ? QUESTIONS[anomaly] : null;

  function confirmReading() {
    confirmedField.onChange(counterNow);
    form.clearErrors('counter');
  }

  function rejectReading() {
    field.onChange('');
    inputRef.current?.focus();
  }

  return (
    <Section label="Counter reading">
      <Card>
        <Row gap="md" align="stretch">
          <Column flex={1} gap="xs">
            <InputBox
              ref={inputRef}
              aria-label="Counter reading"
              inputMode="numeric"
              variant="title"
              value={field.value}
              hasError={fieldState.invalid}
              onChangeText={field.onChange}
              onFocus={() => setIsFocused(true)}
              onBlur={() => setIsFocused(false)}
            />
            <SecondaryText>
              {counterPrev === null
                ? 'No previous reading'
                : `Previous: ${formatNumber(counterPrev)}`}
            </SecondaryText>
          </Column>
          <UnitsSoldTile
            unitsSold={
              counterNow === null
                ? null
                : calculateUnitsSold({ counterPrev, counterNow, counterReset })
            }
            caption={counterPrev === null ? 'first reading' : comparisonCaption}
          />
        </Row>
        <FieldError message={fieldState.error?.message} />
        {question && (
          <Notice tone="warning" title={question.title} message={question.message}>
            <Button isExpanded variant="secondary" label="No, re-enter" onPress={rejectReading} />
            <Button isExpanded label={question.confirmLabel} onPress={confirmReading} />
          </Notice>
        )}
      </Card>
    </Section>
  );
}

const useStyles = createStyleHook(palette => ({
  tile: {
    minWidth: 96,
    maxWidth: '45%',
    paddingHorizontal: spacing.md,
    backgroundColor: palette.tile,
    borderRadius: cornerRadius.card,
  },
}));

import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { AppText } from '../basic/AppText';
import { Button } from '../basic/Button';
import { IconButton } from '../basic/IconButton';
import { FieldError } from '../inputs/Field';
import { InputBox } from '../inputs/InputBox';
import { Column, Row } from '../layout/Flex';
import { Sheet, SheetBody, type SheetProps } from './Sheet';

const HOURS_PER_DAY = 24;
const MINUTES_PER_HOUR = 60;
const MINUTES_PER_DAY = HOURS_PER_DAY * MINUTES_PER_HOUR;
const MINUTE_STEP = 5;

function formatTimePart(value: number): string {
  return String(value).padStart(2, '0');
}

function isValidTimePart(text: string, modulus: number): boolean {
  return /^\d+$/.test(text) && Number(text) < modulus;
}

interface TimePartInputProps {
  label: string;
  text: string;
  modulus: number;
  onStep(direction: 1 | -1): void;
  onChangeText(text: string): void;
}

function TimePartInput({ label, text, modulus, onStep, onChangeText }: TimePartInputProps) {
  return (
    <Column align="center">
      <IconButton icon="chevron-up" label={`${label}: later`} onPress={() => onStep(1)} />
      <InputBox
        selectTextOnFocus
        aria-label={label}
        inputMode="numeric"
        maxLength={2}
        variant="figure"
        value={text}
        hasError={!isValidTimePart(text, modulus)}
        boxStyle={styles.box}
        style={styles.input}
        onChangeText={onChangeText}
      />
      <IconButton icon="chevron-down" label={`${label}: earlier`} onPress={() => onStep(-1)} />
    </Column>
  );
}

/** The values are counts of minutes since midnight. */
interface TimeSheetProps extends SheetProps {
  value: number;
  currentValue: number;
  onSelect(value: number): void;
}

export function TimeSheet({ value, currentValue, onSelect, ...sheetProps }: TimeSheetProps) {
  const [hour, setHour] = useState(formatTimePart(Math.floor(value / MINUTES_PER_HOUR)));
  const [minute, setMinute] = useState(formatTimePart(value % MINUTES_PER_HOUR));
  const isValid = isValidTimePart(hour, HOURS_PER_DAY) && isValidTimePart(minute, MINUTES_PER_HOUR);
  const enteredValue = isValid ? Number(hour) * MINUTES_PER_HOUR + Number(minute) : value;

  function addMinutes(minuteCount: number) {
    const nextValue = (enteredValue + minuteCount + MINUTES_PER_DAY) % MINUTES_PER_DAY;
    setHour(formatTimePart(Math.floor(nextValue / MINUTES_PER_HOUR)));
    setMinute(formatTimePart(nextValue % MINUTES_PER_HOUR));
  }

  return (
    <Sheet {...sheetProps}>
      <SheetBody>
        <Row justify="center">
          <TimePartInput
            label="Hour"
            text={hour}
            modulus={HOURS_PER_DAY}
            onStep={direction => addMinutes(direction * MINUTES_PER_HOUR)}
            onChangeText={setHour}
          />
          <AppText variant="figure">:</AppText>
          <TimePartInput
            label="Minute"
            text={minute}
            modulus={MINUTES_PER_HOUR}
            onStep={direction => addMinutes(direction * MINUTE_STEP)}
            onChangeText={setMinute}
          />
        </Row>
        <FieldError message={isValid ? undefined : 'Enter a time from 00:00 to 23:59'} />
        <Row align="stretch">
          <Button variant="secondary" label="Now" onPress={() => onSelect(currentValue)} />
          <Button
            isExpanded
            label="Apply"
            isDisabled={!isValid}
            onPress={() => onSelect(enteredValue)}
          />
        </Row>
      </SheetBody>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  box: { width: 96, minHeight: 64 },
  input: { textAlign: 'center' },
});

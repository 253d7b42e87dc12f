import { z } from 'zod';
import { formatNumber } from '../common/numberFormat';
import { numberInputSchema } from '../common/numberInput';
import { normalizeText } from '../common/text';
import {
  MAX_FAULT_NOTE_LENGTH,
  MAX_QUANTITY,
  MAX_REMARKS_LENGTH,
  MAX_VISIT_MINUTES,
} from '../reports/report';
import { MINUTE_MS } from '../time/localTime';
import { calculateMinutes } from '../time/timeOnSite';
import { detectCounterAnomaly, INVALID_COUNTER_MESSAGE, parseCounterInput } from './counterReading';
import { draftValuesSchema, type DraftValues } from './draft';

const quantityInputSchema = numberInputSchema.pipe(
  z
    .number('Enter a quantity')
    .positive('Enter more than 0')
    .max(MAX_QUANTITY, `Enter at most ${formatNumber(MAX_QUANTITY)}`),
);

function validateLength(text: string, maxLength: number): string | null {
  return normalizeText(text).length > maxLength
    ? `Use at most ${formatNumber(maxLength)} characters`
    : null;
}

function validateFaultNote(isOk: boolean, note: string, checkName: string): string | null {
  if (isOk) {
    return null;
  }
  return normalizeText(note) === ''
    ? `Describe the ${checkName} fault`
    : validateLength(note, MAX_FAULT_NOTE_LENGTH);
}

function validateCounter(
  { counter, confirmedCounter }: DraftValues,
  counterPrev: number | null,
): string | null {
  const counterNow = parseCounterInput(counter);
  if (counterNow === null) {
    return counter.trim() === '' ? 'Enter the counter reading' : INVALID_COUNTER_MESSAGE;
  }
  const anomaly = detectCounterAnomaly(counterPrev, counterNow);
  if (anomaly === null || confirmedCounter === counterNow) {
    return null;
  }
  return anomaly === 'lower'
    ? 'This is lower than the previous reading'
    : 'This is far above the previous reading';
}

function validateTime({ startAt, endAt }: DraftValues, now: number): string | null {
  const minutes = calculateMinutes({ startAt, endAt: endAt ?? now });
  if (minutes <= 0) {
    return 'The end must be after the start';
  }
  if (minutes > MAX_VISIT_MINUTES) {
    return 'A visit can last at most 12 hours';
  }
  // A future start would hide the readings of the visits before it.
  return startAt > now + MINUTE_MS ? 'The visit can’t start in the future' : null;
}

/** Returns the schema that `DraftValues` must satisfy before the report is signed. */
export function createReportFormSchema(counterPrev: number | null, getTime: () => number) {
  return draftValuesSchema.superRefine((values, context) => {
    function addIssue(path: (string | number)[], message: string | null | undefined) {
      if (message) {
        context.addIssue({ code: 'custom', path, message });
      }
    }

    addIssue(
      ['activities'],
      values.activities.length === 0 ? 'Choose at least one activity' : null,
    );
    addIssue(['remarks'], validateLength(values.remarks, MAX_REMARKS_LENGTH));
    addIssue(['powerNote'], validateFaultNote(values.powerOk, values.powerNote, 'power supply'));
    addIssue(
      ['lightingNote'],
      validateFaultNote(values.lightingOk, values.lightingNote, 'lighting'),
    );
    values.deliveryLines.forEach(({ quantity }, index) => {
      addIssue(
        ['deliveryLines', index, 'quantity'],
        quantityInputSchema.safeParse(quantity).error?.issues[0].message,
      );
    });
    addIssue(['counter'], validateCounter(values, counterPrev));
    addIssue(['endAt'], validateTime(values, getTime()));
  });
}

import { MAX_COUNTER_VALUE } from '../reports/report';

export const MAX_UNCONFIRMED_COUNTER_JUMP = 100_000;

export const INVALID_COUNTER_MESSAGE = 'Enter a whole number of up to 9 digits';

export type CounterAnomaly = 'lower' | 'jump';

/** Returns null unless `text` is a whole number that a counter can show. */
export function parseCounterInput(text: string): number | null {
  const digits = text.replace(/\s/g, '');
  return /^\d+$/.test(digits) && Number(digits) <= MAX_COUNTER_VALUE ? Number(digits) : null;
}

/** Returns the reason why a reading needs the technician's confirmation, if it does. */
export function detectCounterAnomaly(
  counterPrev: number | null,
  counterNow: number,
): CounterAnomaly | null {
  if (counterPrev === null) {
    return null;
  }
  if (counterNow < counterPrev) {
    return 'lower';
  }
  return counterNow - counterPrev > MAX_UNCONFIRMED_COUNTER_JUMP ? 'jump' : null;
}

import { z } from 'zod';

const DECIMAL_PATTERN = /^-?(\d+[.,]?\d{0,4}|[.,]\d{1,4})$/;
/** "1,000" and "1.500" are more probably thousands than decimals with a trailing zero. */
const THOUSANDS_PATTERN = /^[1-9]\d{0,2}[.,]\d\d0$/;

/** Accepts a point or a comma as the decimal mark. Returns null for empty text and NaN for invalid text. */
export function parseNumberInput(text: string): number | null {
  const trimmedText = text.trim();
  if (trimmedText === '') {
    return null;
  }
  const isValid = DECIMAL_PATTERN.test(trimmedText) && !THOUSANDS_PATTERN.test(trimmedText);
  return isValid ? Number(trimmedText.replace(',', '.')) : NaN;
}

export function formatNumberInput(value: number | null | undefined): string {
  return String(value ?? '');
}

/** Converts the text of a number field. Pipe it into the schema of the value. */
export const numberInputSchema = z
  .string()
  .refine(text => !Number.isNaN(parseNumberInput(text)), 'Enter a number such as 2.5 or 1000')
  .transform(parseNumberInput);

export type DecimalMark = '.' | ',';

/** A currency before or after the digits, and the dash of "12,-". */
const CURRENCY_PATTERN = /[€£$]|EURO?|CHF|GBP|USD|[.,][-–]{1,2}/gi;

// A group separator is followed by exactly three digits and never follows a leading zero.
const NUMBER_PATTERNS: Record<DecimalMark, RegExp> = {
  '.': /^([+-]?)([1-9]\d{0,2}(?:[,'’\s]\d{3})+|\d*)(?:\.(\d+))?(E[+-]?\d+)?$/i,
  ',': /^([+-]?)([1-9]\d{0,2}(?:[.'’\s]\d{3})+|\d*)(?:,(\d+))?(E[+-]?\d+)?$/i,
};

const DECIMAL_MARKS: DecimalMark[] = ['.', ','];

interface NumberReading {
  decimalMark: DecimalMark;
  value: number;
}

function listReadings(text: string): NumberReading[] {
  const numberText = text.normalize('NFKC').replace(CURRENCY_PATTERN, ' ').replace('−', '-').trim();
  return DECIMAL_MARKS.flatMap(decimalMark => {
    const match = NUMBER_PATTERNS[decimalMark].exec(numberText);
    if (!match) {
      return [];
    }
    const [, sign, integerPart, fractionPart = '', exponent = ''] = match;
    const value = Number(`${sign}${integerPart.replace(/\D/g, '')}.${fractionPart}${exponent}`);
    return Number.isFinite(value) ? [{ decimalMark, value }] : [];
  });
}

/** Returns the decimal mark on which a column's unambiguous values agree, or null. */
export function inferDecimalMark(texts: readonly string[]): DecimalMark | null {
  const decimalMarks = new Set<DecimalMark>();
  for (const text of texts) {
    const readings = listReadings(text);
    if (readings.length === 1) {
      decimalMarks.add(readings[0].decimalMark);
    }
  }
  return decimalMarks.size === 1 ? [...decimalMarks][0] : null;
}

/**
 * Returns the values that `text` can mean: none when it is not a number, and two when it has the
 * form "1,234" and `columnDecimalMark` is null.
 */
export function parseNumberCandidates(
  text: string,
  columnDecimalMark: DecimalMark | null,
): number[] {
  const readings = listReadings(text);
  const columnReading = readings.find(reading => reading.decimalMark === columnDecimalMark);
  return columnReading
    ? [columnReading.value]
    : [...new Set(readings.map(reading => reading.value))];
}

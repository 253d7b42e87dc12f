import { SSF, type CellObject } from 'xlsx';
import { normalizeText } from '../../../../src/domain/common/text';
import { quoteText } from '../../../../src/domain/import/importErrors';
import type { SheetCell } from '../../../../src/domain/import/sheet';

/** Excel keeps 15 significant digits and replaces the others with zeros. */
const SMALLEST_TRUNCATED_NUMBER = 1e15;

const REENTER_AS_TEXT = 'Format the column as text and enter the value again.';

function convertNumberCell(
  number: number,
  { w: shownText = '', z: format }: CellObject,
): SheetCell {
  if (format && SSF.is_date(format)) {
    return {
      text: shownText,
      problem: `Excel stored this value as the date ${quoteText(shownText)}. ${REENTER_AS_TEXT}`,
    };
  }
  if (Math.abs(number) >= SMALLEST_TRUNCATED_NUMBER) {
    return {
      text: String(number),
      problem: `Excel keeps only the first 15 digits of a number. ${REENTER_AS_TEXT}`,
    };
  }
  // The shown text has the zeros of a postcode formatted as "00000". It is unusable as an
  // identifier once it is grouped, rounded or in scientific notation.
  const isShownInFull =
    shownText.replace(/[^\d.,]/g, '').endsWith(String(number)) && !/[.,]/.test(shownText);
  return { text: isShownInFull ? shownText.trim() : String(number), number };
}

export function convertCell(cell: CellObject | undefined): SheetCell {
  if (cell?.f && (cell.t === 'z' || cell.v === undefined)) {
    return {
      text: `=${cell.f}`,
      problem: 'The formula has no result yet. Open the file in Excel and save it again.',
    };
  }
  if (cell?.t === 'n' && typeof cell.v === 'number') {
    return convertNumberCell(cell.v, cell);
  }
  // The value of an error cell is a numeric code.
  const value = cell?.t === 'e' ? cell.w : cell?.v;
  return { text: normalizeText(String(value ?? '')).replace(/\r\n/g, '\n') };
}

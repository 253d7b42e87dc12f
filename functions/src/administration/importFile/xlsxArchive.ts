import { unzipSync, zipSync } from 'fflate';
import { ImportFileError } from '../../../../src/domain/import/importErrors';
import { assertSheetRowLimit } from '../../../../src/domain/import/sourceTable';

const MAX_INFLATED_MEGABYTES = 20;

/** SheetJS takes seconds to parse a long sheet, even with its `sheetRows` option. */
function countFilledRows(xmlPart: Uint8Array): number {
  const rows = Buffer.from(xmlPart).toString('latin1').split('</row>');
  // A cell's value is in a <v> element, or in a <t> element when it is an inline string.
  return rows.filter(rowXml => /[^>]<\/[vt]>/.test(rowXml)).length;
}

/**
 * Returns the workbook's XML parts as an uncompressed archive. SheetJS inflates without a limit,
 * whereas fflate writes no more than the size that an entry declares.
 */
export function inflateArchive(content: Uint8Array): Uint8Array {
  let inflatedByteCount = 0;
  const parts = unzipSync(content, {
    filter({ name, size, originalSize }) {
      if (!/\.(xml|rels|vml)$/i.test(name)) {
        return false;
      }
      inflatedByteCount += Math.max(size, originalSize);
      if (inflatedByteCount > MAX_INFLATED_MEGABYTES * 1024 * 1024) {
        throw new ImportFileError(
          `This workbook holds more than ${MAX_INFLATED_MEGABYTES} MB once unpacked. Copy the rows to import into a new workbook.`,
        );
      }
      return true;
    },
  });
  Object.values(parts).forEach(part => assertSheetRowLimit(countFilledRows(part)));
  return zipSync(parts, { level: 0 });
}

import { toWallClockDate } from '../time/localTime';
import type { ReportContent } from './report';

/** Crockford's Base32 alphabet omits the letters that readers confuse with digits. */
const BASE32_ALPHABET = '0123456789ABCDEFGHJKMNPQRSTVWXYZ';
const SUFFIX_LENGTH = 6;

/** Encodes the low 30 bits of the UUID's first group. */
export function getReportNumberSuffix(reportId: string): string {
  let remainder = parseInt(reportId.slice(0, 8), 16) || 0;
  let suffix = '';
  while (suffix.length < SUFFIX_LENGTH) {
    suffix = BASE32_ALPHABET[remainder % 32] + suffix;
    remainder = Math.floor(remainder / 32);
  }
  return suffix;
}

/** "270108-7K3M9Q": derived from the visit date and the id, so it exists offline. */
export function getReportNumber(
  report: Pick<ReportContent, 'id' | 'startAt' | 'utcOffsetMinutes'>,
): string {
  // A search numbers thousands of reports at once, for which `toISOString` is too slow.
  const date = toWallClockDate(report.startAt, report.utcOffsetMinutes);
  const dateDigits =
    date.getUTCFullYear() * 10_000 + (date.getUTCMonth() + 1) * 100 + date.getUTCDate();
  return `${String(dateDigits).slice(2)}-${getReportNumberSuffix(report.id)}`;
}

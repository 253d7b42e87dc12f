import { parse } from 'papaparse';

export function parseCsvRecords(content: string): Record<string, string>[] {
  return parse<Record<string, string>>(content, { header: true, skipEmptyLines: true }).data;
}

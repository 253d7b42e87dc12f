import { normalizeText } from '../common/text';
import type { Machine } from './machine';

/** A scanned code matches exactly, because the machine's id derives from it. */
export function findMachineByCode(machines: readonly Machine[], code: string): Machine | undefined {
  const qrCode = normalizeText(code);
  return machines.find(machine => machine.qrCode === qrCode);
}

export interface MachineQuery {
  text: string;
  isTyped: boolean;
}

/** Typed text also matches a code or serial number in another letter case. Serials can repeat. */
export function findMachines(
  machines: readonly Machine[],
  { text, isTyped }: MachineQuery,
): Machine[] {
  const exactMatch = findMachineByCode(machines, text);
  if (exactMatch || !isTyped) {
    return exactMatch ? [exactMatch] : [];
  }
  const lowerCaseText = normalizeText(text).toLowerCase();
  return machines.filter(
    ({ qrCode, serial }) =>
      qrCode.toLowerCase() === lowerCaseText || serial?.toLowerCase() === lowerCaseText,
  );
}

/** Returns the code after the highest one of the form "M-00417". */
export function proposeMachineCode(machines: readonly Machine[]): string {
  const highestNumber = machines.reduce(
    (highest, { qrCode }) => Math.max(highest, Number(/^M-(\d{1,9})$/.exec(qrCode)?.[1] ?? 0)),
    0,
  );
  return `M-${String(highestNumber + 1).padStart(5, '0')}`;
}

import { toLocalDate, type LocalDate } from '../../domain/time/localTime';

export interface Clock {
  /** Returns the device time in epoch milliseconds. */
  getTime(): number;
  /** Returns the device time zone's offset at `epochMs`; positive east of UTC. */
  getUtcOffsetMinutes(epochMs: number): number;
}

export const systemClock: Clock = {
  getTime: () => Date.now(),
  // Unary minus would give -0 in UTC, which Firestore stores as a double.
  getUtcOffsetMinutes: epochMs => 0 - new Date(epochMs).getTimezoneOffset(),
};

export function getToday(clock: Clock): LocalDate {
  const now = clock.getTime();
  return toLocalDate(now, clock.getUtcOffsetMinutes(now));
}

import { toLocalDate, type LocalDate } from '../../src/domain/time/localTime';

// Generated visits take place in the host's time zone, so that their "today" is the developer's.

export function getHostUtcOffsetMinutes(epochMs: number): number {
  return 0 - new Date(epochMs).getTimezoneOffset();
}

export function toHostDate(epochMs: number): LocalDate {
  return toLocalDate(epochMs, getHostUtcOffsetMinutes(epochMs));
}

/** Returns the epoch milliseconds of the wall-clock `hour` on `date`. */
export function getHostTime(date: LocalDate, hour: number): number {
  return new Date(`${date}T00:00:00`).setHours(hour);
}

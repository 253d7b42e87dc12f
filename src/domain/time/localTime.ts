export const MINUTE_MS = 60_000;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

/** A calendar date without a time zone, as "YYYY-MM-DD". String order is date order. */
export type LocalDate = string;

/** Returns the count of days from 1970-01-01 to the local date of `epochMs`. */
export function getEpochDay(epochMs: number, utcOffsetMinutes: number): number {
  return Math.floor((epochMs + utcOffsetMinutes * MINUTE_MS) / DAY_MS);
}

/** Returns a Date whose UTC fields hold the wall-clock time at `utcOffsetMinutes`. */
export function toWallClockDate(epochMs: number, utcOffsetMinutes: number): Date {
  return new Date(epochMs + utcOffsetMinutes * MINUTE_MS);
}

export function toLocalDate(epochMs: number, utcOffsetMinutes: number): LocalDate {
  return toWallClockDate(epochMs, utcOffsetMinutes).toISOString().slice(0, 10);
}

/** Returns the epoch milliseconds at which `date` begins at `utcOffsetMinutes`. */
export function getStartOfDay(date: LocalDate, utcOffsetMinutes: number): number {
  return Date.parse(`${date}T00:00:00Z`) - utcOffsetMinutes * MINUTE_MS;
}

/** A visit belongs to the date on which it started at the machine, wherever the reader is. */
export function getVisitDate(report: { startAt: number; utcOffsetMinutes: number }): LocalDate {
  return toLocalDate(report.startAt, report.utcOffsetMinutes);
}

export function getVisitEpochDay(report: { startAt: number; utcOffsetMinutes: number }): number {
  return getEpochDay(report.startAt, report.utcOffsetMinutes);
}

export function toEpochDay(date: LocalDate): number {
  return getStartOfDay(date, 0) / DAY_MS;
}

/** Returns the wall-clock Date at which `date` begins. */
export function toMidnightDate(date: LocalDate): Date {
  return new Date(getStartOfDay(date, 0));
}

export function addDays(date: LocalDate, dayCount: number): LocalDate {
  return toLocalDate(getStartOfDay(date, 0) + dayCount * DAY_MS, 0);
}

/** Negative when `endDate` precedes `startDate`. */
export function countDaysBetween(startDate: LocalDate, endDate: LocalDate): number {
  return toEpochDay(endDate) - toEpochDay(startDate);
}

/** Returns 0 for Monday through 6 for Sunday. */
export function getWeekdayIndex(date: LocalDate): number {
  return (new Date(getStartOfDay(date, 0)).getUTCDay() + 6) % 7;
}

/** Returns the Monday of the week that contains `date`. */
export function getWeekStart(date: LocalDate): LocalDate {
  return addDays(date, -getWeekdayIndex(date));
}

export function getMonthStart(date: LocalDate): LocalDate {
  return `${date.slice(0, 7)}-01`;
}

export function getMonthEnd(date: LocalDate): LocalDate {
  const dateInNextMonth = addDays(getMonthStart(date), 31);
  return addDays(getMonthStart(dateInNextMonth), -1);
}

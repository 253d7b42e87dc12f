import { formatNumber } from '../common/numberFormat';
import {
  countDaysBetween,
  getWeekdayIndex,
  toLocalDate,
  toWallClockDate,
  type LocalDate,
} from './localTime';

const WEEKDAY_NAMES = 'Monday Tuesday Wednesday Thursday Friday Saturday Sunday'.split(' ');
const MONTH_NAMES =
  'January February March April May June July August September October November December'.split(
    ' ',
  );

function getMonthName(date: LocalDate): string {
  return MONTH_NAMES[Number(date.slice(5, 7)) - 1];
}

function getDayOfMonth(date: LocalDate): number {
  return Number(date.slice(8, 10));
}

/** "8 Jan" */
export function formatShortDate(date: LocalDate): string {
  return `${getDayOfMonth(date)} ${getMonthName(date).slice(0, 3)}`;
}

/** "8 Jan 2027" */
export function formatDate(date: LocalDate): string {
  return `${formatShortDate(date)} ${date.slice(0, 4)}`;
}

/** Omits the year within half a year of `today`, where it is obvious. */
export function formatRecentDate(date: LocalDate, today: LocalDate): string {
  return Math.abs(countDaysBetween(date, today)) < 183 ? formatShortDate(date) : formatDate(date);
}

/** "Friday, 8 January" */
export function formatWeekdayDate(date: LocalDate): string {
  return `${WEEKDAY_NAMES[getWeekdayIndex(date)]}, ${getDayOfMonth(date)} ${getMonthName(date)}`;
}

/** "January 2027" */
export function formatMonth(date: LocalDate): string {
  return `${getMonthName(date)} ${date.slice(0, 4)}`;
}

/** "10:52" */
export function formatTime(epochMs: number, utcOffsetMinutes: number): string {
  return toWallClockDate(epochMs, utcOffsetMinutes).toISOString().slice(11, 16);
}

/** "8 Jan 2027, 10:52" */
export function formatDateTime(epochMs: number, utcOffsetMinutes: number): string {
  const date = toLocalDate(epochMs, utcOffsetMinutes);
  return `${formatDate(date)}, ${formatTime(epochMs, utcOffsetMinutes)}`;
}

/** "24 min" below one hour, otherwise "1:12 h". */
export function formatDuration(minutes: number): string {
  if (minutes < 60) {
    return `${minutes} min`;
  }
  return `${formatNumber(Math.floor(minutes / 60))}:${String(minutes % 60).padStart(2, '0')} h`;
}

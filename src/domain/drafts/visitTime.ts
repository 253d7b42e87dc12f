import { MAX_VISIT_MINUTES } from '../reports/report';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '../time/localTime';
import type { TimeInterval } from '../time/timeOnSite';

/** A repair can take hours without an edit. A longer pause means that the visit ended earlier. */
const LONG_PAUSE_MS = 4 * HOUR_MS;
const MAX_VISIT_MS = MAX_VISIT_MINUTES * MINUTE_MS;

export function isLongPause(editedAt: number, now: number): boolean {
  return now - editedAt > LONG_PAUSE_MS;
}

export function getMinuteOfDay(epochMs: number, utcOffsetMinutes: number): number {
  return Math.floor(((epochMs + utcOffsetMinutes * MINUTE_MS) % DAY_MS) / MINUTE_MS);
}

/** Keeps the date and the seconds of `referenceAt`, so the duration to it is whole minutes. */
function setMinuteOfDay(
  referenceAt: number,
  minuteOfDay: number,
  utcOffsetMinutes: number,
): number {
  return referenceAt + (minuteOfDay - getMinuteOfDay(referenceAt, utcOffsetMinutes)) * MINUTE_MS;
}

/** Returns `endAt` for a picked time: on the start's date, or the next one across midnight. */
export function resolveEndTime(
  { startAt }: TimeInterval,
  minuteOfDay: number,
  utcOffsetMinutes: number,
): number {
  const endAt = setMinuteOfDay(startAt, minuteOfDay, utcOffsetMinutes);
  return endAt + DAY_MS - startAt <= MAX_VISIT_MS ? endAt + DAY_MS : endAt;
}

/** Returns `startAt` for a picked time: on the end's date, or the previous one across midnight. */
export function resolveStartTime(
  { endAt }: TimeInterval,
  minuteOfDay: number,
  utcOffsetMinutes: number,
): number {
  const startAt = setMinuteOfDay(endAt, minuteOfDay, utcOffsetMinutes);
  return endAt - (startAt - DAY_MS) <= MAX_VISIT_MS ? startAt - DAY_MS : startAt;
}

/** Returns `now`, less up to a minute, so that the minutes equal the difference of the shown times. */
export function getAutomaticEndTime(startAt: number, now: number): number {
  const minuteCount = Math.floor(now / MINUTE_MS) - Math.floor(startAt / MINUTE_MS);
  return Math.min(now, startAt + Math.max(1, minuteCount) * MINUTE_MS);
}

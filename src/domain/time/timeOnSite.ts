import { MINUTE_MS } from './localTime';

export interface TimeInterval {
  startAt: number;
  endAt: number;
}

/** Rounds up to a whole minute. */
export function calculateMinutes({ startAt, endAt }: TimeInterval): number {
  return Math.ceil((endAt - startAt) / MINUTE_MS);
}

/** Returns disjoint intervals in start order. Intervals that only touch stay separate. */
function mergeOverlappingIntervals(intervals: readonly TimeInterval[]): TimeInterval[] {
  const mergedIntervals: TimeInterval[] = [];
  const sortedIntervals = [...intervals].sort((first, second) => first.startAt - second.startAt);
  for (const { startAt, endAt } of sortedIntervals) {
    const lastInterval = mergedIntervals.at(-1);
    if (lastInterval && startAt < lastInterval.endAt) {
      lastInterval.endAt = Math.max(lastInterval.endAt, endAt);
    } else {
      mergedIntervals.push({ startAt, endAt });
    }
  }
  return mergedIntervals;
}

/** Returns the minutes that one technician's `intervals` cover, counting overlaps once. */
export function calculateCoveredMinutes(intervals: readonly TimeInterval[]): number {
  return mergeOverlappingIntervals(intervals).reduce(
    (minutes, interval) => minutes + calculateMinutes(interval),
    0,
  );
}

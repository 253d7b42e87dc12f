import type { Clock } from '../../src/core/services/clock';

export interface FakeClock extends Clock {
  /** Moves the clock to `epochMs`, from where it keeps running. */
  setTime(epochMs: number): void;
  advanceTime(durationMs: number): void;
  setUtcOffsetMinutes(offsetMinutes: number): void;
}

/** Returns a clock that starts at the real time, in UTC, and runs at real speed. */
export function createFakeClock(): FakeClock {
  let skewMs = 0;
  let utcOffsetMinutes = 0;

  return {
    getTime: () => Date.now() + skewMs,
    getUtcOffsetMinutes: () => utcOffsetMinutes,
    setTime(epochMs) {
      skewMs = epochMs - Date.now();
    },
    advanceTime(durationMs) {
      skewMs += durationMs;
    },
    setUtcOffsetMinutes(offsetMinutes) {
      utcOffsetMinutes = offsetMinutes;
    },
  };
}

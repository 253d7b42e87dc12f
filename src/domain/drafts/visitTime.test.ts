import { calculateMinutes } from '../time/timeOnSite';
import { resolveEndTime, resolveStartTime } from './visitTime';

const BERLIN_WINTER_OFFSET = 60;

function parseBerlinTime(dateTime: string): number {
  return Date.parse(`${dateTime}+01:00`);
}

it('counts 30 minutes for an end of 00:20 after a start of 23:50', () => {
  const startAt = parseBerlinTime('2026-11-02T23:50:41');

  const endAt = resolveEndTime({ startAt, endAt: startAt }, 20, BERLIN_WINTER_OFFSET);

  expect(calculateMinutes({ startAt, endAt })).toBe(30);
});

it('counts 30 minutes for a start of 23:50 before an end of 00:20', () => {
  const endAt = parseBerlinTime('2026-11-03T00:20:05');

  const startAt = resolveStartTime({ startAt: endAt, endAt }, 23 * 60 + 50, BERLIN_WINTER_OFFSET);

  expect(calculateMinutes({ startAt, endAt })).toBe(30);
});

it('keeps an end shortly before the start on the same day, where validation refuses it', () => {
  const startAt = parseBerlinTime('2026-11-02T10:00');

  expect(resolveEndTime({ startAt, endAt: startAt }, 9 * 60, BERLIN_WINTER_OFFSET)).toBeLessThan(
    startAt,
  );
});

it('counts 30 minutes across the end of summer time', () => {
  expect(
    calculateMinutes({
      startAt: Date.parse('2026-10-25T02:45+02:00'),
      endAt: Date.parse('2026-10-25T02:15+01:00'),
    }),
  ).toBe(30);
});

it('rounds a started minute up', () => {
  expect(calculateMinutes({ startAt: 0, endAt: 60_001 })).toBe(2);
});

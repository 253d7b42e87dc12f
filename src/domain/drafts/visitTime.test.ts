import { calculateMinutes } from '../time/timeOnSite';
import { getAutomaticEndTime, resolveEndTime, resolveStartTime } from './visitTime';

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

it.each([
  ['10:28:10', '10:52:40'],
  ['10:28:40', '10:52:10'],
])(
  'counts the 24 minutes that the slip shows for an automatic end, from %s to %s',
  (start, now) => {
    const startAt = parseBerlinTime(`2026-11-02T${start}`);

    const endAt = getAutomaticEndTime(startAt, parseBerlinTime(`2026-11-02T${now}`));

    expect(calculateMinutes({ startAt, endAt })).toBe(24);
  },
);

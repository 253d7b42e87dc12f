import { getPresetRange, resolvePeriod, type PeriodPreset } from './period';

const TODAY = '2027-01-08';

it.each<[PeriodPreset, string, string]>([
  ['thisWeek', '2027-01-04', TODAY],
  ['last30Days', '2026-12-10', TODAY],
  ['lastMonth', '2026-12-01', '2026-12-31'],
])('resolves %s to %s – %s', (preset, from, to) => {
  expect(getPresetRange(preset, TODAY)).toEqual({ from, to });
});

it('prefers explicit dates to a preset', () => {
  expect(resolvePeriod({ period: 'today', from: '2026-03-01', to: '2026-03-31' }, TODAY)).toEqual({
    from: '2026-03-01',
    to: '2026-03-31',
    preset: null,
  });
});

it.each([
  { from: '2026-02-30', to: '2026-03-31' },
  { from: '2026-04-01', to: '2026-03-31' },
  { from: '0001-01-01', to: '9999-12-31' },
  { period: 'constructor' as PeriodPreset },
])('falls back to the default for the edited URL parameters %j', selection => {
  expect(resolvePeriod(selection, TODAY).preset).toBe('last30Days');
});

import { buildCustomer, buildMachine } from '../../../tests/support/builders';
import { HOUR_MS, MINUTE_MS } from '../time/localTime';
import { createDraft } from './createDraft';
import type { DraftValues } from './draft';
import { createReportFormSchema } from './draftValidation';

const NOW = Date.parse('2027-01-08T10:00Z');

function listErrors(overrides: Partial<DraftValues>): string[] {
  const { values } = createDraft(
    { id: 'draft-1', deviceCreatedAt: NOW - HOUR_MS, utcOffsetMinutes: 0 },
    { customer: buildCustomer(), machine: buildMachine(), counter: 1450 },
  );
  const activities = [{ activityId: 'activity-1', label: 'Cleaning' }];
  const result = createReportFormSchema(1200, () => NOW).safeParse({
    ...values,
    activities,
    ...overrides,
  });
  return result.error?.issues.map(issue => issue.message) ?? [];
}

function buildLines(quantity: string) {
  return [{ articleId: 'article-1', articleName: 'Cups', unit: 'pcs', unitPrice: null, quantity }];
}

it.each<[string, Partial<DraftValues>]>([
  ['an unchanged reading', { counter: '1200' }],
  ['a jump of exactly 100,000', { counter: '101200' }],
  ['a confirmed larger jump', { counter: '101201', confirmedCounter: 101_201 }],
  ['a visit of exactly 12 hours', { startAt: NOW - 12 * HOUR_MS }],
  ['a leftover note on a check that is OK', { powerNote: 'Loose plug' }],
])('accepts %s', (_description, overrides) => {
  expect(listErrors(overrides)).toEqual([]);
});

it.each<[string, Partial<DraftValues>, string]>([
  ['no activity', { activities: [] }, 'Choose at least one activity'],
  ['a blank fault note', { powerOk: false, powerNote: ' ' }, 'Describe the power supply fault'],
  ['1,001 characters of remarks', { remarks: 'a'.repeat(1001) }, 'Use at most 1,000 characters'],
  ['a quantity of 0', { deliveryLines: buildLines('0') }, 'Enter more than 0'],
  [
    'a quantity that may mean thousands',
    { deliveryLines: buildLines('1,000') },
    'Enter a number such as 2.5 or 1000',
  ],
  ['no reading', { counter: '' }, 'Enter the counter reading'],
  ['a fractional reading', { counter: '1450.5' }, 'Enter a whole number of up to 9 digits'],
  [
    'an unconfirmed jump above 100,000',
    { counter: '101201' },
    'This is far above the previous reading',
  ],
  [
    'a reading changed after its confirmation',
    { counter: '31', confirmedCounter: 30 },
    'This is lower than the previous reading',
  ],
  ['an end at the start', { endAt: NOW - HOUR_MS }, 'The end must be after the start'],
  [
    'a visit over 12 hours',
    { startAt: NOW - 12 * HOUR_MS - MINUTE_MS },
    'A visit can last at most 12 hours',
  ],
  [
    'a start in the future',
    { startAt: NOW + HOUR_MS, endAt: NOW + 2 * HOUR_MS },
    'The visit can’t start in the future',
  ],
])('refuses %s', (_description, overrides, expectedMessage) => {
  expect(listErrors(overrides)).toEqual([expectedMessage]);
});

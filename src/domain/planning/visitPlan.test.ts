import { buildCustomer, buildMachine } from '../../../tests/support/builders';
import type { Machine } from '../masterData/machine';
import { isVisitVisibleToUser, planVisits } from './visitPlan';

const WEDNESDAY = '2027-01-06';
const PREVIOUS_WEDNESDAY_NOON = Date.parse('2026-12-30T12:00Z');

function planMachine(fields: Partial<Machine>, customer = buildCustomer()) {
  const machine = buildMachine({
    customerId: customer.id,
    lastVisitAt: PREVIOUS_WEDNESDAY_NOON,
    ...fields,
  });
  return planVisits([machine], new Map([[customer.id, customer]]), WEDNESDAY);
}

it.each([
  [6, 'overdue'],
  [7, 'today'],
  [11, 'thisWeek'],
  [12, 'later'],
  [null, 'unscheduled'],
])(
  'gives an interval of %s days, a week after the last visit, the status %s',
  (visitIntervalDays, status) => {
    expect(planMachine({ visitIntervalDays })).toMatchObject([{ status }]);
  },
);

it('prefers the office’s interval to the average', () => {
  expect(planMachine({ visitIntervalDays: 14, averageVisitIntervalDays: 3 })).toMatchObject([
    { daysUntilDue: 7 },
  ]);
});

it('falls back to the rounded average', () => {
  expect(planMachine({ averageVisitIntervalDays: 4.6 })).toMatchObject([{ daysUntilDue: -2 }]);
});

it('makes a machine with an interval and no visit due today', () => {
  expect(planMachine({ visitIntervalDays: 14, lastVisitAt: null })).toMatchObject([
    { status: 'today' },
  ]);
});

it('omits a deactivated machine', () => {
  expect(planMachine({ active: false })).toEqual([]);
});

it('omits the machines of a deactivated customer', () => {
  expect(planMachine({}, buildCustomer({ active: false }))).toEqual([]);
});

it.each([
  ['anna', true],
  [null, true],
  ['ben', false],
])('shows Anna a machine assigned to %s: %s', (assignedUserId, expected) => {
  expect(isVisitVisibleToUser(planMachine({ assignedUserId })[0], 'anna')).toBe(expected);
});

import { buildReportSummary } from '../../../tests/support/summaryBuilders';
import { isBillingPending } from './billingPending';

it.each([
  ['an unbilled report', true, {}],
  ['a billed report', false, { statementId: 's1' }],
  ['a report voided before billing', false, { voidedAt: 1 }],
  ['a report superseded after billing', true, { statementId: 's1', supersededByReportId: 'r2' }],
  ['a credited report', false, { statementId: 's1', voidedAt: 1, creditStatementId: 's2' }],
])('billing of %s is pending: %s', (_, expectedResult, state) => {
  expect(isBillingPending(buildReportSummary(state))).toBe(expectedResult);
});

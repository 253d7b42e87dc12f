import { isEffectiveReport, type ReportState } from '../reports/reportSummary';

/** True when the next statement must charge the report, or credit an earlier charge for it. */
export function isBillingPending(state: ReportState): boolean {
  return isEffectiveReport(state)
    ? state.statementId === null
    : state.statementId !== null && state.creditStatementId === null;
}

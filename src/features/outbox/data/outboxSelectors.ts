import { createSelector, lruMemoize } from '@reduxjs/toolkit';
import { shallowEqual } from 'react-redux';
import type { UserState } from '../../../core/store/userStore';
import { toReportRow } from '../../../domain/summaries/createReportSummary';
import { markSupersededVersions } from '../../../domain/summaries/reconcileSummaries';
import { listReports } from './outboxStorage';

export const selectOutboxItems = (state: UserState) => state.outbox.items;

export const selectPendingReports = createSelector([selectOutboxItems], listReports);

/** Keeps its identity while other items come and go, so that thousands of customers are not sorted again. */
export const selectPendingCustomers = createSelector(
  [selectOutboxItems],
  items => items.flatMap(({ payload }) => (payload.kind === 'customer' ? payload.customer : [])),
  { memoize: lruMemoize, memoizeOptions: { resultEqualityCheck: shallowEqual } },
);

/** The pending and the recently uploaded reports of this phone. */
export const selectLocalReportsById = createSelector(
  [selectPendingReports, (state: UserState) => state.outbox.syncedReports],
  (pendingReports, syncedReports) =>
    new Map(
      [...pendingReports, ...syncedReports.map(({ report }) => report)].map(report => [
        report.id,
        report,
      ]),
    ),
);

export const selectLocalRows = createSelector([selectLocalReportsById], reportsById =>
  markSupersededVersions([...reportsById.values()].map(toReportRow)),
);

/** The local reports that no local correction replaces. */
export const selectCurrentLocalReports = createSelector(
  [selectLocalReportsById, selectLocalRows],
  (reportsById, rows) =>
    rows
      .filter(row => row.supersededByReportId === null)
      .flatMap(row => reportsById.get(row.id) ?? []),
);

/** Counts the pending reports or, when there are none, whatever else is still to upload. */
export function selectPendingCount(state: UserState): number {
  return (
    selectPendingReports(state).length ||
    state.outbox.items.length + state.outbox.unreadableItemCount
  );
}

export function selectHasOutboxProblem({ outbox }: UserState): boolean {
  return (
    outbox.unreadableItemCount > 0 || outbox.items.some(item => outbox.failuresByItemId[item.id])
  );
}

export function selectUploadState(
  { outbox }: UserState,
  itemId: string,
): 'failed' | 'pending' | 'synced' {
  if (outbox.failuresByItemId[itemId]) {
    return 'failed';
  }
  return outbox.items.some(item => item.id === itemId) ? 'pending' : 'synced';
}

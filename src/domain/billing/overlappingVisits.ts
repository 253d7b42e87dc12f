import { groupBy } from '../common/groupBy';
import { compareStrings } from '../common/text';
import type { ReportRow } from '../reports/reportSummary';
import { calculateCoveredMinutes } from '../time/timeOnSite';

export function compareVisitOrder(first: ReportRow, second: ReportRow): number {
  return first.startAt - second.startAt || compareStrings(first.id, second.id);
}

/**
 * Partitions `rows` into groups of one technician at one customer whose times overlap directly or
 * through other rows of the group. Each group is in visit order. Most have one row.
 */
export function groupOverlappingVisits(rows: readonly ReportRow[]): ReportRow[][] {
  const groups: ReportRow[][] = [];
  for (const visits of groupBy(rows, row => `${row.customerId}/${row.userId}`).values()) {
    let groupEndAt = -Infinity;
    for (const visit of visits.sort(compareVisitOrder)) {
      if (visit.startAt >= groupEndAt) {
        groups.push([]);
      }
      groups[groups.length - 1].push(visit);
      groupEndAt = Math.max(groupEndAt, visit.endAt);
    }
  }
  return groups;
}

/**
 * Returns the minutes of `row` that no earlier row of `billedRows` covers. `billedRows` is in visit
 * order and includes `row`. The result does not depend on the order in which the rows were billed.
 */
export function calculateBillableMinutes(row: ReportRow, billedRows: readonly ReportRow[]): number {
  const earlierRows = billedRows.slice(0, billedRows.indexOf(row));
  return calculateCoveredMinutes([...earlierRows, row]) - calculateCoveredMinutes(earlierRows);
}

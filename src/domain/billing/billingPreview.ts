import { groupBy } from '../common/groupBy';
import { sortByText } from '../common/sorting';
import type { Company } from '../company/company';
import type { Article } from '../masterData/article';
import { formatCustomerAddress, type Customer } from '../masterData/customer';
import type { ReportRow } from '../reports/reportSummary';
import type { CreateStatementRequest } from '../requests/createStatement';
import { isBillingPending } from '../summaries/billingPending';
import { getVisitDate } from '../time/localTime';
import { compareVisitOrder, groupOverlappingVisits } from './overlappingVisits';
import { isBilled, listReportChanges, type ReportChange } from './reportChanges';
import { getCurrentPrices, isPricedLine } from './reportLines';
import type { BillingStatement, StatementContent, StatementLine } from './statement';

export interface BillingSources {
  /** The selected rows and the billed rows that overlap them. Other rows have no effect. */
  rows: readonly ReportRow[];
  /** The statements that `listReferencedStatementIds` names. */
  referencedStatements: readonly BillingStatement[];
  company: Pick<Company, 'currency' | 'hourlyRate'>;
  customers: readonly Customer[];
  articles: readonly Article[];
}

export interface StatementPreview {
  /** Without lines when every report has a missing price. No statement is created then. */
  content: StatementContent;
  /** The reports that stay unbilled. A null `unitPrice` marks each missing price or rate. */
  unpricedReports: ReportChange[];
}

/** Returns the rows that `request` charges or credits. */
export function selectPendingRows(
  rows: readonly ReportRow[],
  { to, customerId, reportId, previewedReportIds }: CreateStatementRequest,
): ReportRow[] {
  const pendingRows = rows.filter(isBillingPending);
  const requestedRows = pendingRows.filter(
    row =>
      (!customerId || row.customerId === customerId) &&
      (!reportId || row.id === reportId) &&
      getVisitDate(row) <= to,
  );
  const requestedIds = new Set<string | null>(requestedRows.map(row => row.id));
  // A correction is never charged without the credit of the version that it supersedes.
  const selectedRows = pendingRows.filter(
    row => requestedIds.has(row.id) || requestedIds.has(row.supersededByReportId),
  );
  const previewedIds = new Set(previewedReportIds);
  return previewedReportIds ? selectedRows.filter(row => previewedIds.has(row.id)) : selectedRows;
}

/** Returns the statements whose lines a run over `rows` can credit or adjust. Usually none. */
export function listReferencedStatementIds(rows: readonly ReportRow[]): string[] {
  const statementIds = groupOverlappingVisits(rows)
    .filter(group => group.some(isBillingPending))
    .flatMap(group => group.filter(isBilled).map(row => row.statementId));
  return [...new Set(statementIds)].sort();
}

function buildPreview(changes: ReportChange[], customer: Customer | undefined): StatementPreview {
  const lines: StatementLine[] = [];
  const unpricedReports: ReportChange[] = [];
  for (const change of changes) {
    if (change.lines.every(isPricedLine)) {
      lines.push(...change.lines);
    } else {
      unpricedReports.push(change);
    }
  }
  const { row, currency } = changes[changes.length - 1];
  const reportTimeLines = lines.filter(
    line => line.itemType === 'time' && line.kind !== 'adjustment',
  );
  const content = {
    customerId: row.customerId,
    customerName: customer?.name ?? row.customerName,
    customerNumber: customer?.customerNumber ?? null,
    customerAddress: customer ? formatCustomerAddress(customer) : null,
    currency,
    lines,
    reportCount: reportTimeLines.length,
    unitsSold: reportTimeLines.reduce((total, line) => total + (line.unitsSold ?? 0), 0),
    totalCents: lines.reduce((total, line) => total + line.amountCents, 0),
    utcOffsetMinutes: row.utcOffsetMinutes,
  };
  return { content, unpricedReports };
}

/** A credit precedes the correction that has the same start time. */
function compareChanges({ row: first }: ReportChange, { row: second }: ReportChange): number {
  return (
    first.startAt - second.startAt ||
    first.revision - second.revision ||
    compareVisitOrder(first, second)
  );
}

/** Returns one preview for each customer and currency of `selectedRows`, by customer name. */
export function previewStatements(
  selectedRows: readonly ReportRow[],
  sources: BillingSources,
): StatementPreview[] {
  const context = {
    selectedIds: new Set(selectedRows.map(row => row.id)),
    prices: getCurrentPrices(sources.company, sources.articles),
    statementsById: new Map(
      sources.referencedStatements.map(statement => [statement.id, statement]),
    ),
  };
  const changes = groupOverlappingVisits(sources.rows)
    .filter(group => group.some(row => context.selectedIds.has(row.id)))
    .flatMap(group => listReportChanges(group, context));
  const customersById = new Map(sources.customers.map(customer => [customer.id, customer]));

  const changeGroups = groupBy(changes, ({ row, currency }) => `${row.customerId}/${currency}`);
  const previews = [...changeGroups.values()].map(group =>
    buildPreview(group.sort(compareChanges), customersById.get(group[0].row.customerId)),
  );
  return sortByText(previews, ({ content }) => `${content.customerName}\t${content.currency}`);
}

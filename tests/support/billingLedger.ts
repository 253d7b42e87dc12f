import {
  listReferencedStatementIds,
  previewStatements,
  selectPendingRows,
  type StatementPreview,
} from '../../src/domain/billing/billingPreview';
import { issueStatements, markBilledRows } from '../../src/domain/billing/issueStatements';
import type { BillingStatement } from '../../src/domain/billing/statement';
import { groupBy } from '../../src/domain/common/groupBy';
import type { Article } from '../../src/domain/masterData/article';
import type { Customer } from '../../src/domain/masterData/customer';
import type { ReportSummary } from '../../src/domain/reports/reportSummary';
import type { CreateStatementRequest } from '../../src/domain/requests/createStatement';
import { reconcileSummaries } from '../../src/domain/summaries/reconcileSummaries';
import { buildCompany } from './builders';
import { buildReportSummary } from './summaryBuilders';

const RUN_ORIGIN = {
  runId: 'run-1',
  to: '2026-12-31',
  createdAt: Date.parse('2026-12-31T23:30:00Z'),
  createdBy: 'manager-1',
};

/** One company's summaries and statements in memory. The hourly rate is €60. */
export class BillingLedger {
  company = buildCompany({ id: 'company-1' });
  articles: Article[] = [];
  customers: Customer[] = [];
  rows: ReportSummary[] = [];
  statements: BillingStatement[] = [];

  addReport(overrides: Partial<ReportSummary> = {}): ReportSummary {
    const summary = buildReportSummary(overrides);
    this.storeRows([summary]);
    return summary;
  }

  voidReport(reportId: string): void {
    const rows = this.rows.filter(row => row.id === reportId);
    this.storeRows(rows.map(row => ({ ...row, voidedAt: RUN_ORIGIN.createdAt })));
  }

  previewRun(request: Partial<CreateStatementRequest> = {}): StatementPreview[] {
    const statementIds = listReferencedStatementIds(this.rows);
    return previewStatements(selectPendingRows(this.rows, { to: RUN_ORIGIN.to, ...request }), {
      ...this,
      referencedStatements: this.statements.filter(({ id }) => statementIds.includes(id)),
    });
  }

  runBilling(request: Partial<CreateStatementRequest> = {}): BillingStatement[] {
    const previews = this.previewRun(request);
    const statements = issueStatements(previews, this.company, this.statements.length, RUN_ORIGIN);
    this.statements.push(...statements);
    this.storeRows(markBilledRows(this.rows, statements));
    return statements;
  }

  private storeRows(changedRows: ReportSummary[]): void {
    const rowsById = new Map([...this.rows, ...changedRows].map(row => [row.id, row]));
    const rowsByMachine = groupBy(rowsById.values(), row => row.machineId);
    this.rows = [...rowsByMachine.values()].flatMap(reconcileSummaries);
  }
}

/** Returns the kind, quantity and amount of each line. */
export function listLineFigures({ lines }: BillingStatement) {
  return lines.map(line => [line.kind, line.quantity, line.amountCents]);
}

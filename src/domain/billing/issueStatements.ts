import type { Company } from '../company/company';
import type { ReportRow } from '../reports/reportSummary';
import { toLocalDate } from '../time/localTime';
import type { StatementPreview } from './billingPreview';
import { STATEMENT_SCHEMA_VERSION, type BillingStatement } from './statement';

type StatementOrigin = Pick<BillingStatement, 'runId' | 'to' | 'createdAt' | 'createdBy'>;
type StatementLink = { statementId: string } | { creditStatementId: string };

/** Numbers the `previews` that have lines, continuing after `lastSequenceNumber`. */
export function issueStatements(
  previews: readonly StatementPreview[],
  company: Company,
  lastSequenceNumber: number,
  origin: StatementOrigin,
): BillingStatement[] {
  return previews
    .filter(({ content }) => content.lines.length > 0)
    .map(({ content }, index) => {
      const sequenceNumber = lastSequenceNumber + index + 1;
      const statementNumber = `S-${String(sequenceNumber).padStart(6, '0')}`;
      return {
        ...content,
        ...origin,
        // Firestore orders equal `createdAt` values by id, which is then the number order.
        id: `${company.id}_${statementNumber}`,
        schemaVersion: STATEMENT_SCHEMA_VERSION,
        sequenceNumber,
        statementNumber,
        companyId: company.id,
        companyName: company.name,
        companyAddress: company.address,
        issueDate: toLocalDate(origin.createdAt, content.utcOffsetMinutes),
      };
    });
}

/** Returns those `rows` that `statements` charge or credit, each linked to its statement. */
export function markBilledRows<Row extends ReportRow>(
  rows: readonly Row[],
  statements: readonly BillingStatement[],
): Row[] {
  const linksByReportId = new Map<string, StatementLink>();
  for (const { id, lines } of statements) {
    for (const { kind, reportId } of lines) {
      if (kind === 'charge') {
        linksByReportId.set(reportId, { statementId: id });
      } else if (kind === 'credit') {
        linksByReportId.set(reportId, { creditStatementId: id });
      }
    }
  }
  return rows
    .filter(row => linksByReportId.has(row.id))
    .map(row => ({ ...row, ...linksByReportId.get(row.id) }));
}

import { createExportTable, type ExportColumn, type ExportTable } from '../export/exportTable';
import { getStartOfDay, type LocalDate } from '../time/localTime';
import {
  getPriceUnit,
  LINE_KIND_NAMES,
  type BillingStatement,
  type StatementLine,
} from './statement';

interface StatementRow {
  statement: BillingStatement;
  line: StatementLine;
}

function toDateCell(date: LocalDate): Date {
  return new Date(getStartOfDay(date, 0));
}

const COLUMNS: ExportColumn<StatementRow>[] = [
  { header: 'Statement', type: 'text', getValue: row => row.statement.statementNumber },
  { header: 'Statement date', type: 'date', getValue: row => toDateCell(row.statement.issueDate) },
  { header: 'Customer number', type: 'text', getValue: row => row.statement.customerNumber },
  { header: 'Customer', type: 'text', getValue: row => row.statement.customerName },
  { header: 'Type', type: 'text', getValue: row => LINE_KIND_NAMES[row.line.kind] },
  { header: 'Report', type: 'text', getValue: row => row.line.reportNumber },
  { header: 'Visit date', type: 'date', getValue: row => toDateCell(row.line.visitDate) },
  { header: 'Technician', type: 'text', getValue: row => row.line.userName },
  { header: 'Machine', type: 'text', getValue: row => row.line.machineQr },
  { header: 'Article number', type: 'text', getValue: row => row.line.articleNumber },
  { header: 'Item', type: 'text', getValue: row => row.line.description },
  { header: 'Quantity', type: 'number', getValue: row => row.line.quantity },
  { header: 'Unit', type: 'text', getValue: row => row.line.unit },
  { header: 'Price', type: 'money', getValue: row => row.line.unitPrice },
  { header: 'Price per', type: 'text', getValue: row => getPriceUnit(row.line) },
  { header: 'Amount', type: 'money', getValue: row => row.line.amountCents / 100 },
  { header: 'Currency', type: 'text', getValue: row => row.statement.currency },
  { header: 'Units sold', type: 'number', getValue: row => row.line.unitsSold },
];

/** Returns one row for each line, for import into an accounting package. */
export function buildStatementTable(statements: readonly BillingStatement[]): ExportTable {
  const rows = statements.flatMap(statement => statement.lines.map(line => ({ statement, line })));
  return createExportTable('Statement lines', COLUMNS, rows);
}

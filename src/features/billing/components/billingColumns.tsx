import type { BillingStatement, StatementContent } from '../../../domain/billing/statement';
import { formatCents, formatCount } from '../../../domain/common/numberFormat';
import { sumBy } from '../../../domain/common/sumBy';
import { formatDate } from '../../../domain/time/timeFormat';
import { StatusPill } from '../../../shared/components/basic/StatusPill';
import { TrailingFigure, type ListRowContentProps } from '../../../shared/components/lists/ListRow';
import type { TableColumn } from '../../../shared/components/lists/tableColumns';

export interface UnbilledCustomer extends StatementContent {
  id: string;
  unpricedReportCount: number;
}

function createAmountColumn(
  header: string,
  getCents: (content: StatementContent) => number,
): TableColumn<StatementContent> {
  return {
    key: header,
    header,
    width: 104,
    isNumeric: true,
    getValue: getCents,
    renderCell: content =>
      content.lines.length === 0 ? null : formatCents(getCents(content), content.currency),
  };
}

function sumItemCents({ lines }: StatementContent, itemType: 'goods' | 'time'): number {
  return sumBy(lines, line => (line.itemType === itemType ? line.amountCents : null));
}

const CUSTOMER_COLUMN: TableColumn<StatementContent> = {
  key: 'customer',
  header: 'Customer',
  isEmphasized: true,
  getValue: content => content.customerName,
};

const FIGURE_COLUMNS: TableColumn<StatementContent>[] = [
  {
    key: 'reports',
    header: 'Reports',
    width: 80,
    isNumeric: true,
    getValue: content => content.reportCount,
  },
  {
    key: 'unitsSold',
    header: 'Units sold',
    width: 100,
    isNumeric: true,
    isSecondary: true,
    getValue: content => content.unitsSold,
  },
  { ...createAmountColumn('Goods', content => sumItemCents(content, 'goods')), isSecondary: true },
  { ...createAmountColumn('Time', content => sumItemCents(content, 'time')), isSecondary: true },
  { ...createAmountColumn('Total', content => content.totalCents), isEmphasized: true },
];

export const UNBILLED_COLUMNS: TableColumn<UnbilledCustomer>[] = [
  CUSTOMER_COLUMN,
  {
    key: 'unpriced',
    header: 'Price missing',
    width: 124,
    getValue: customer => customer.unpricedReportCount || null,
    renderCell: ({ unpricedReportCount }) =>
      unpricedReportCount > 0 ? (
        <StatusPill
          tone="warning"
          icon="alert-outline"
          label={formatCount(unpricedReportCount, 'report')}
        />
      ) : (
        ''
      ),
  },
  ...FIGURE_COLUMNS,
];

export const STATEMENT_COLUMNS: TableColumn<BillingStatement>[] = [
  { key: 'number', header: 'Number', width: 88, getValue: statement => statement.statementNumber },
  {
    key: 'date',
    header: 'Date',
    width: 96,
    getValue: statement => statement.createdAt,
    renderCell: statement => formatDate(statement.issueDate),
  },
  CUSTOMER_COLUMN,
  ...FIGURE_COLUMNS,
];

export function describeUnbilledCustomer(customer: UnbilledCustomer): ListRowContentProps {
  const { reportCount, unpricedReportCount } = customer;
  const totalCountText = formatCount(reportCount + unpricedReportCount, 'report');
  return {
    title: customer.customerName,
    subtitle: unpricedReportCount > 0 ? `${reportCount} of ${totalCountText}` : totalCountText,
    tone: 'error',
    detail:
      unpricedReportCount > 0
        ? `Price missing on ${formatCount(unpricedReportCount, 'report')}`
        : null,
    trailing: (
      <TrailingFigure
        value={
          customer.lines.length === 0 ? '–' : formatCents(customer.totalCents, customer.currency)
        }
      />
    ),
  };
}

export function describeStatement(statement: BillingStatement): ListRowContentProps {
  return {
    title: statement.customerName,
    subtitle: `${statement.statementNumber} · ${formatDate(statement.issueDate)}`,
    trailing: <TrailingFigure value={formatCents(statement.totalCents, statement.currency)} />,
  };
}

import {
  getPriceUnit,
  LINE_KIND_NAMES,
  type BillingStatement,
  type StatementLine,
} from '../billing/statement';
import { groupBy } from '../common/groupBy';
import { formatCount, formatMoney, formatQuantity } from '../common/numberFormat';
import { joinNonEmpty } from '../common/text';
import { formatDate } from '../time/timeFormat';
import {
  LETTER_STYLES,
  renderDocument,
  renderLetterhead,
  renderNamedBlock,
} from './documentLayout';
import { html, type Markup } from './html';

const DOCUMENT_TYPE = 'Statement';

const STATEMENT_STYLES = `
  article + article { break-before: page; }
  table { table-layout: fixed; }
  .number { width: 32mm; white-space: normal; }
  thead th { border-bottom: 0.75pt solid var(--text); }
  tbody { break-inside: avoid; border-bottom: 0.5pt solid var(--border); }
  tbody th { padding: 2.2mm 0 0.6mm; border: 0; font-size: 9pt; font-weight: 400; }
  tbody td { padding-top: 0.4mm; padding-bottom: 0.4mm; border: 0; }
  tbody tr:last-child td { padding-bottom: 2.2mm; }
  .kind { color: var(--accent); }
  .closing { break-inside: avoid; break-before: avoid; }
  .total {
    display: flex; justify-content: space-between; width: 84mm; margin-left: auto;
    padding: 3mm 3.5mm; border-radius: 2mm; background: var(--tint); font-size: 13pt; font-weight: 700;
  }
`;

function renderLine(line: StatementLine, currency: string): Markup {
  return html`<tr>
    <td>
      ${line.description}
      <span class="secondary">${line.articleNumber && `· ${line.articleNumber}`}</span>
    </td>
    <td class="number">${formatQuantity(line)}</td>
    <td class="number secondary">
      ${formatMoney(line.unitPrice, currency)} / ${getPriceUnit(line)}
    </td>
    <td class="number">${formatMoney(line.amountCents / 100, currency)}</td>
  </tr>`;
}

function renderReportLines(lines: StatementLine[], currency: string): Markup {
  const { kind, reportNumber, visitDate, machineQr, userName, unitsSold } = lines[0];
  const unitsSoldText =
    kind === 'charge' && unitsSold !== null ? `${formatCount(unitsSold, 'unit')} sold` : null;
  return html`<tbody>
    <tr>
      <th colspan="4">
        ${kind !== 'charge' && html`<strong class="kind">${LINE_KIND_NAMES[kind]} ·</strong>`}
        <strong>${formatDate(visitDate)} · Report ${reportNumber}</strong>
        <span class="secondary">· ${joinNonEmpty([machineQr, userName, unitsSoldText])}</span>
      </th>
    </tr>
    ${lines.map(line => renderLine(line, currency))}
  </tbody>`;
}

function renderStatement(statement: BillingStatement): Markup {
  const { statementNumber, customerNumber, currency } = statement;
  const linesByReport = [...groupBy(statement.lines, line => line.reportId).values()];
  return html`<article>
    ${renderLetterhead({ ...statement, documentType: DOCUMENT_TYPE, documentNumber: statementNumber })}
    <section class="columns">
      ${renderNamedBlock('Customer', statement.customerName, [
        statement.customerAddress,
        customerNumber && `Customer number ${customerNumber}`,
      ])}
      <div class="columns">
        ${renderNamedBlock('Date', formatDate(statement.issueDate), [
          `Visits up to ${formatDate(statement.to)}`,
        ])}
        ${renderNamedBlock('Covers', formatCount(statement.reportCount, 'report'), [
          `${formatCount(statement.unitsSold, 'unit')} sold`,
        ])}
      </div>
    </section>
    <section>
      <table>
        <thead>
          <tr>
            <th>Items of ${statementNumber}</th>
            <th class="number">Quantity</th>
            <th class="number">Price</th>
            <th class="number">Amount</th>
          </tr>
        </thead>
        ${linesByReport.map(lines => renderReportLines(lines, currency))}
      </table>
    </section>
    <section class="closing">
      <p class="total"><span>Total</span> ${formatMoney(statement.totalCents / 100, currency)}</p>
      <footer>
        Every item comes from a service report signed on site. Units sold are for information. This
        statement is not a tax invoice.
      </footer>
    </section>
  </article>`;
}

/** Each statement starts on a new page. */
export function renderStatementsHtml(statements: readonly BillingStatement[]): string {
  const title =
    statements.length === 1 ? `${DOCUMENT_TYPE} ${statements[0].statementNumber}` : 'Statements';
  return renderDocument(title, LETTER_STYLES + STATEMENT_STYLES, statements.map(renderStatement));
}

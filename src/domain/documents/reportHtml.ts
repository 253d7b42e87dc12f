import { formatNumber, formatQuantity } from '../common/numberFormat';
import type { Report } from '../reports/report';
import { getReportNumber, getReportNumberSuffix } from '../reports/reportNumber';
import type { ReportSummary } from '../reports/reportSummary';
import { formatUnitsSold, formatVisitTime } from '../reports/reportText';
import { getVisitDate } from '../time/localTime';
import { formatDate, formatDateTime } from '../time/timeFormat';
import {
  LETTER_STYLES,
  renderDocument,
  renderLetterhead,
  renderNamedBlock,
} from './documentLayout';
import { html, type HtmlValue, type Markup } from './html';

const REPORT_STYLES = `
  @page {
    @bottom-center { content: 'Page ' counter(page) ' of ' counter(pages); color: #6b5b52; font: 8pt Arial, sans-serif; }
  }
  .notice { margin-top: 4mm; padding: 2.5mm 3.5mm; border: 1.2pt solid var(--error); border-radius: 2mm; }
  .notice strong, .fault { color: var(--error); }
  .fields th { width: 32mm; color: var(--secondary); font-weight: 400; }
  .check { display: flex; justify-content: space-between; }
  .photos { display: flex; gap: 3mm; break-inside: avoid; }
  .photos .image { flex: 1; min-width: 0; max-width: 44mm; height: 33mm; border-radius: 2mm; background: var(--tint); }
  .image { object-fit: contain; }
  p.image { display: flex; align-items: center; justify-content: center; text-align: center; }
  figure .image { width: 100%; height: 20mm; }
  figcaption { padding-top: 1.2mm; border-top: 0.75pt solid var(--text); }
  .sign-off { break-inside: avoid; }
  footer { padding: 2.5mm 3.5mm; border-radius: 2mm; background: var(--tint); }
  footer th, footer td { padding: 0.3mm 0; border: 0; }
  footer td { color: var(--text); }
`;

interface ReportDocument {
  report: Report;
  /** Maps each media path to a data URI, or to null when the file is unavailable. */
  imageUris: Record<string, string | null>;
  /** Absent until the server has verified the report. */
  state?: ReportSummary | null;
}

function renderNotice(title: string, explanation: string | null): Markup {
  return html`<p class="notice"><strong>${title}.</strong> ${explanation}</p>`;
}

function renderNotices(state: ReportSummary): HtmlValue {
  const { verificationStatus, supersededByReportId, voidedAt, voidReason } = state;
  return [
    verificationStatus === 'mismatch' &&
      renderNotice('Verification failed', 'This report does not match what was signed.'),
    voidedAt !== null && renderNotice('Voided', voidReason),
    supersededByReportId !== null &&
      renderNotice(
        'Replaced',
        `The report whose number ends in ${getReportNumberSuffix(supersededByReportId)} corrects this one.`,
      ),
    verificationStatus === 'fileMissing' &&
      renderNotice('File missing', 'A photo or signature of this report was not uploaded.'),
  ];
}

function renderField(label: string, value: HtmlValue, valueClass = ''): Markup {
  return html`<tr>
    <th>${label}</th>
    <td class="${valueClass}">${value}</td>
  </tr>`;
}

function renderCheck(label: string, isOk: boolean, note: string | null): Markup {
  const result = isOk ? html`<strong>OK</strong>` : html`<strong class="fault">Fault</strong>`;
  return html`<tr>
    <td>
      <div class="check"><span class="secondary">${label}</span>${result}</div>
      <p class="multiline">${note}</p>
    </td>
  </tr>`;
}

function renderVisit(report: Report): Markup {
  const { machineModel, machineQr, machineSerial } = report;
  return html`<section class="columns">
    ${renderNamedBlock('Customer', report.customerName, [report.customerAddress])}
    ${renderNamedBlock('Machine', machineModel ?? machineQr, [
      machineModel && `Code ${machineQr}`,
      machineSerial && `Serial ${machineSerial}`,
    ])}
    ${renderNamedBlock('Visit', formatDate(getVisitDate(report)), [
      formatVisitTime(report),
      report.userName,
    ])}
  </section>`;
}

function renderWork({ activityLabels, remarks }: Report): Markup {
  return html`<section>
    <h2>Work done</h2>
    <p class="name">${activityLabels.join(', ')}</p>
    <p class="multiline">${remarks}</p>
  </section>`;
}

function renderReadings(report: Report): Markup {
  const previousReading = report.counterPrev === null ? '–' : formatNumber(report.counterPrev);
  return html`<section class="columns fields">
    <div>
      <h2>Technical check</h2>
      <table>
        ${renderCheck('Power supply', report.powerOk, report.powerNote)}
        ${renderCheck('Lighting', report.lightingOk, report.lightingNote)}
      </table>
    </div>
    <div>
      <h2>Counter</h2>
      <table>
        ${renderField('Previous reading', previousReading, 'number')}
        ${renderField('Reading', formatNumber(report.counterNow), 'number')}
        ${renderField('Units sold', html`<strong>${formatUnitsSold(report)}</strong>`, 'number')}
      </table>
    </div>
  </section>`;
}

function renderGoods({ deliveryLines }: Report): Markup {
  const rows = deliveryLines.map(
    line =>
      html`<tr>
        <td>${line.articleName}</td>
        <td class="number"><strong>${formatQuantity(line)}</strong></td>
      </tr>`,
  );
  return html`<section>
    <h2>Goods delivered</h2>
    ${rows.length === 0 && html`<p class="secondary">None</p>`}
    <table>
      ${rows}
    </table>
  </section>`;
}

function renderImage(uri: string | null, description: string): Markup {
  return uri
    ? html`<img class="image" src="${uri}" alt="${description}" />`
    : html`<p class="image fault">${description} not available</p>`;
}

function renderPhotos({ report, imageUris }: ReportDocument): Markup {
  return html`<section>
    <h2>Photos</h2>
    <div class="photos">
      ${report.photoPaths.map(path => renderImage(imageUris[path], 'Photo'))}
    </div>
  </section>`;
}

function renderSignature(uri: string | null, signerName: string, signerRole: string): Markup {
  return html`<figure>
    ${renderImage(uri, 'Signature')}
    <figcaption>
      <strong>${signerName}</strong> <span class="secondary">· ${signerRole}</span>
    </figcaption>
  </figure>`;
}

function renderSignOff({ report, imageUris }: ReportDocument): Markup {
  const { deviceCreatedAt, serverCreatedAt, utcOffsetMinutes } = report;
  const serverTime =
    serverCreatedAt === null
      ? 'not yet uploaded'
      : formatDateTime(serverCreatedAt, utcOffsetMinutes);
  return html`<section class="sign-off">
    <h2>Signatures</h2>
    <p class="secondary">
      The customer confirms the work, goods and time in report ${getReportNumber(report)}.
    </p>
    <div class="columns">
      ${renderSignature(imageUris[report.customerSignaturePath], report.customerSignerName, 'Customer')}
      ${renderSignature(imageUris[report.employeeSignaturePath], report.userName, 'Employee')}
    </div>
    <footer class="fields">
      <table>
        ${renderField('Device time', formatDateTime(deviceCreatedAt, utcOffsetMinutes))}
        ${renderField('Server time', serverTime)}
        ${renderField('SHA-256 hash', html`<code>${report.contentHash}</code>`)}
      </table>
    </footer>
  </section>`;
}

/** Renders the signed values only: no prices, and the units sold that the customer saw. */
export function renderReportHtml(reportDocument: ReportDocument): string {
  const { report, state } = reportDocument;
  const documentType = 'Service report';
  const documentNumber = getReportNumber(report);
  return renderDocument(`${documentType} ${documentNumber}`, LETTER_STYLES + REPORT_STYLES, [
    renderLetterhead({ ...report, documentType, documentNumber }),
    state && renderNotices(state),
    renderVisit(report),
    renderWork(report),
    renderReadings(report),
    renderGoods(report),
    report.photoPaths.length > 0 && renderPhotos(reportDocument),
    renderSignOff(reportDocument),
  ]);
}

import jsQR from 'jsqr';
import type { Page } from 'playwright-core';
import { PNG } from 'pngjs';
import { LABELS_PER_SHEET, renderLabelsHtml } from '../../src/domain/documents/labelsHtml';
import { renderReportHtml } from '../../src/domain/documents/reportHtml';
import { renderStatementsHtml } from '../../src/domain/documents/statementsHtml';
import { listMediaPaths } from '../../src/domain/reports/mediaPaths';
import type { ReportContent } from '../../src/domain/reports/report';
import { BillingLedger } from '../support/billingLedger';
import { buildDeliveryLine, buildSealedReport, SAMPLE_IMAGE_BASE64 } from '../support/builders';
import { launchBrowser } from './support/launchBrowser';

const MARKUP_NAME = '<b>Nord</b> & Söhne';

let page: Page;

beforeAll(async () => {
  page = await (await launchBrowser()).newPage({ deviceScaleFactor: 4 });
});

function renderLabels(qrCodes: string[], name = 'Elbe Kaffeeservice'): string {
  const machines = qrCodes.map(qrCode => ({ qrCode, model: name }));
  return renderLabelsHtml({ companyName: name, machines });
}

function renderReport(overrides: Partial<ReportContent>): string {
  const report = buildSealedReport(overrides);
  const imageUris = Object.fromEntries(
    listMediaPaths(report).map(path => [path, `data:image/png;base64,${SAMPLE_IMAGE_BASE64}`]),
  );
  return renderReportHtml({ report, imageUris });
}

function renderStatements(customerNames: string[]): string {
  const ledger = new BillingLedger();
  customerNames.forEach(customerName =>
    ledger.addReport({ customerId: customerName, customerName }),
  );
  return renderStatementsHtml(ledger.runBilling());
}

async function countPrintedPages(html: string): Promise<number> {
  await page.setContent(html);
  const pdf = await page.pdf({ preferCSSPageSize: true });
  return [...pdf.toString('latin1').matchAll(/\/Type \/Page\b/g)].length;
}

it.each([
  ['a plain code', 'M-00417'],
  ['leading zeros', '00417'],
  ['a URL', 'https://example.org/m/00417'],
  ['markup and umlauts', MARKUP_NAME],
  ['500 characters', 'machine-17'.repeat(50)],
])('decodes a label with %s back to its code', async (_description, qrCode) => {
  await page.setContent(renderLabels([qrCode]));

  const { data, width, height } = PNG.sync.read(await page.locator('.label').screenshot());

  expect(jsQR(new Uint8ClampedArray(data), width, height)?.data).toBe(qrCode);
});

it('fits a code of any length between the longest names on a label', async () => {
  const qrCodes = Array.from({ length: 50 }, (_, index) => 'W'.repeat(10 * (index + 1)));
  await page.setContent(renderLabels(qrCodes, 'W'.repeat(120)));

  const overflowingLabelCount = await page.$$eval(
    '.label',
    labels =>
      labels.filter(
        label => label.scrollHeight > label.clientHeight || label.scrollWidth > label.clientWidth,
      ).length,
  );

  expect(overflowingLabelCount).toBe(0);
});

it('prints two full sheets of labels on two pages', async () => {
  const qrCodes = Array.from({ length: 2 * LABELS_PER_SHEET }, (_, index) => `M-${index}`);

  expect(await countPrintedPages(renderLabels(qrCodes))).toBe(2);
});

it('prints a report with five articles and five photos on one page', async () => {
  const html = renderReport({
    remarks: 'Grinder set one step finer.',
    deliveryLines: Array.from({ length: 5 }, () => buildDeliveryLine()),
    photoPaths: Array.from({ length: 5 }, (_, index) => `photo-${index}.jpg`),
  });

  expect(await countPrintedPages(html)).toBe(1);
});

it('starts each statement on a new page', async () => {
  expect(await countPrintedPages(renderStatements(['Nord', 'Süd']))).toBe(2);
});

it.each([
  ['report', renderReport({ customerName: MARKUP_NAME })],
  ['label', renderLabels(['M-00417'], MARKUP_NAME)],
  ['statement', renderStatements([MARKUP_NAME])],
])('shows markup in a name as literal text on a %s', async (_documentType, html) => {
  await page.setContent(html);

  expect(await page.locator('body').innerText()).toContain(MARKUP_NAME);
});

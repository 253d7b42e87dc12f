// Runs the adapters in web/adapters in Chromium, without the app around them.
import { readFileSync } from 'node:fs';
import { buildSync } from 'esbuild';
import type { Browser, Page } from 'playwright-core';
import type { AppServices } from '../../src/core/services/appServices';
import type { SharedFile } from '../../src/core/services/fileServices';
import { launchBrowser } from '../../tests/web/support/launchBrowser';

/** A global of the page. */
declare const adapters: Pick<
  AppServices,
  'documentPicker' | 'fileSharing' | 'networkStatus' | 'pdfExporter'
>;

const ADAPTER_EXPORTS = `
  export { browserDocumentPicker as documentPicker } from './browserDocumentPicker';
  export { browserFileSharing as fileSharing } from './browserFileSharing';
  export { browserNetworkStatus as networkStatus } from './browserNetworkStatus';
  export { browserPdfExporter as pdfExporter } from './browserPdfExporter';`;

const [adapterBundle] = buildSync({
  stdin: { contents: ADAPTER_EXPORTS, resolveDir: 'web/adapters' },
  globalName: 'adapters',
  bundle: true,
  write: false,
}).outputFiles;

let browser: Browser;
let page: Page;

beforeAll(async () => {
  browser = await launchBrowser();
});

beforeEach(async () => {
  page = await browser.newPage();
  // Playwright starts intercepting file dialogs asynchronously, on the first listener.
  page.on('filechooser', () => {});
  await page.setContent('<title>Brewslip</title>');
  await page.addScriptTag({ content: adapterBundle.text });
});

afterEach(() => page.close());

describe('browserFileSharing', () => {
  async function downloadFile(content: string, encoding: SharedFile['encoding']) {
    const file = { fileName: 'reports.csv', mimeType: 'text/csv', content, encoding };
    const [download] = await Promise.all([
      page.waitForEvent('download'),
      page.evaluate(sharedFile => adapters.fileSharing.shareFile(sharedFile), file),
    ]);
    return {
      fileName: download.suggestedFilename(),
      hex: readFileSync(await download.path(), 'hex'),
    };
  }

  it('downloads text as UTF-8 with its byte order mark', async () => {
    expect(await downloadFile('\uFEFFé', 'utf8')).toEqual({
      fileName: 'reports.csv',
      hex: 'efbbbfc3a9',
    });
  });

  it('downloads Base64 content as its bytes', async () => {
    expect(await downloadFile('UEv/AA==', 'base64')).toMatchObject({ hex: '504bff00' });
  });
});

describe('browserPdfExporter', () => {
  async function exportPdf(html: string) {
    await page.evaluate(document => adapters.pdfExporter.exportPdf(document), {
      baseName: 'report-270108',
      html,
    });
    return page.frames()[1];
  }

  it('titles only the printed frame with the base name', async () => {
    const frame = await exportPdf('<title>Service report</title>');

    expect([await frame.title(), await page.title()]).toEqual(['report-270108', 'Brewslip']);
  });

  it('runs no script of the document', async () => {
    const frame = await exportPdf(
      '<p>Report</p><script>document.querySelector("p").append("!")</script>',
    );

    expect(await frame.textContent('p')).toBe('Report');
  });

  it('replaces the frame of the previous export', async () => {
    await exportPdf('<p>First</p>');
    await exportPdf('<p>Second</p>');

    expect(await page.locator('iframe').count()).toBe(1);
  });
});

describe('browserDocumentPicker', () => {
  async function openFileChooser() {
    const [fileChooser, pick] = await Promise.all([
      page.waitForEvent('filechooser'),
      page.evaluateHandle(() => ({ result: adapters.documentPicker.pickSpreadsheet() })),
    ]);
    return { fileChooser, pick };
  }

  it('returns the bytes of the chosen file', async () => {
    const { fileChooser, pick } = await openFileChooser();

    await fileChooser.setFiles({
      name: 'a.csv',
      mimeType: 'text/csv',
      buffer: Buffer.from('Café', 'latin1'),
    });

    expect(await pick.evaluate(({ result }) => result.then(file => file?.readBase64()))).toBe(
      'Q2Fm6Q==',
    );
  });

  it('resolves null on cancel', async () => {
    const { fileChooser, pick } = await openFileChooser();

    await fileChooser.element().dispatchEvent('cancel');

    expect(await pick.evaluate(({ result }) => result)).toBeNull();
  });
});

describe('browserNetworkStatus', () => {
  it('notifies a listener when the browser goes offline', async () => {
    const change = await page.evaluateHandle(() => ({
      isOnline: new Promise(resolve =>
        adapters.networkStatus.subscribe(() => resolve(adapters.networkStatus.isOnline())),
      ),
    }));

    await page.context().setOffline(true);

    expect(await change.evaluate(({ isOnline }) => isOnline)).toBe(false);
  });
});

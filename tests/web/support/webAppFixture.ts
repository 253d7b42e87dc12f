import { readFileSync } from 'node:fs';
import type { Browser, BrowserContextOptions, Page } from 'playwright-core';
import { clickControl, submitSignIn } from '../../../dev/scenarios/pageActions';
import type { User } from '../../../src/domain/company/user';
import { registerCleanup } from '../../support/cleanup';
import { TEST_PASSWORD } from '../../support/emulatorAccounts';
import { launchBrowser } from './launchBrowser';
import { startWebApp } from './startWebApp';

/** Serves the web app and runs one browser for the tests of a file. */
export function setUpWebApp() {
  let browser: Browser;
  let appUrl: string;

  beforeAll(async () => {
    [browser, { url: appUrl }] = await Promise.all([launchBrowser(), startWebApp()]);
  });

  async function openPage(path: string, options: BrowserContextOptions = {}): Promise<Page> {
    const context = await browser.newContext({
      baseURL: appUrl,
      viewport: { width: 1440, height: 900 },
      locale: 'en-GB',
      ...options,
    });
    registerCleanup(() => context.close());
    context.setDefaultTimeout(30_000);
    const page = await context.newPage();
    await page.goto(`${path}${path.includes('?') ? '&' : '?'}logins=off`);
    return page;
  }

  async function openSignedIn(
    user: User,
    path: string,
    options?: BrowserContextOptions,
  ): Promise<Page> {
    const page = await openPage(path, options);
    await submitSignIn(page, user.email, TEST_PASSWORD);
    return page;
  }

  return { openPage, openSignedIn };
}

export async function downloadExport(page: Page, buttonName: 'CSV' | 'Excel'): Promise<Buffer> {
  const [download] = await Promise.all([
    page.waitForEvent('download'),
    clickControl(page, buttonName),
  ]);
  return readFileSync(await download.path());
}

export async function readPrintedText(page: Page, buttonName: string): Promise<string> {
  await clickControl(page, buttonName);
  const printedPage = page.frameLocator('#print-frame');
  await printedPage.locator('svg').first().waitFor({ state: 'attached' });
  return (await printedPage.locator('body').textContent()) ?? '';
}

import type { Browser } from 'playwright-core';
import { launchChromium } from '../../../scripts/lib/chromium';
import { registerCleanup } from '../../support/cleanup';

/** Runs Chromium until the current test ends, or the file when called in `beforeAll`. */
export async function launchBrowser(): Promise<Browser> {
  const browser = await launchChromium();
  registerCleanup(() => browser.close());
  return browser;
}

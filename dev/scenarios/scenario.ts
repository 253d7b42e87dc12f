import type { Browser, Page } from 'playwright-core';
import { DEMO_PASSWORD } from '../demo/demoLogins';
import { submitSignIn, waitForPaint } from './pageActions';

export const PHONE_VIEWPORT = { width: 390, height: 844 };

/** A "state" is shown at phone size only. The others also appear in the dark theme and at more widths. */
export type ScreenKind = 'state' | 'phone' | 'office';

export interface ScenarioContext {
  page: Page;
  /** Called whenever the page shows a screen, to take its picture or to check it. */
  recordScreen(name: string, kind?: ScreenKind): Promise<void>;
}

/** Walks through screens of the browser preview, with the demo companies. */
export type Scenario = (context: ScenarioContext) => Promise<void>;

export interface ScreenVariant {
  name: string;
  viewport: { width: number; height: number };
  colorScheme: 'light' | 'dark';
}

const DEFAULT_VARIANT: ScreenVariant = {
  name: '390',
  viewport: PHONE_VIEWPORT,
  colorScheme: 'light',
};

const PHONE_VARIANTS: ScreenVariant[] = [
  DEFAULT_VARIANT,
  { name: '390-dark', viewport: PHONE_VIEWPORT, colorScheme: 'dark' },
  { name: '320', viewport: { width: 320, height: 640 }, colorScheme: 'light' },
];

const VARIANTS_BY_KIND: Record<ScreenKind, ScreenVariant[]> = {
  state: [DEFAULT_VARIANT],
  phone: PHONE_VARIANTS,
  office: [
    ...PHONE_VARIANTS,
    { name: '820', viewport: { width: 820, height: 1100 }, colorScheme: 'light' },
    { name: '1440', viewport: { width: 1440, height: 900 }, colorScheme: 'light' },
  ],
};

async function applyVariant(page: Page, { viewport, colorScheme }: ScreenVariant): Promise<void> {
  await page.mouse.move(0, 0);
  await page.setViewportSize(viewport);
  await page.emulateMedia({ colorScheme });
  await waitForPaint(page);
  await page.waitForFunction(() =>
    document.getAnimations().every(animation => animation.playState !== 'running'),
  );
}

export async function visitVariants(
  page: Page,
  kind: ScreenKind,
  visitVariant: (variant: ScreenVariant) => Promise<void>,
): Promise<void> {
  for (const variant of VARIANTS_BY_KIND[kind]) {
    await applyVariant(page, variant);
    await visitVariant(variant);
  }
  await applyVariant(page, DEFAULT_VARIANT);
}

export async function openScenarioPage(browser: Browser, appUrl: string): Promise<Page> {
  const context = await browser.newContext({
    baseURL: appUrl,
    viewport: PHONE_VIEWPORT,
    locale: 'en-GB',
  });
  const page = await context.newPage();
  await page.goto('/?logins=off');
  return page;
}

export async function signInToDemo(page: Page, email: string): Promise<void> {
  await submitSignIn(page, email, DEMO_PASSWORD);
  await page.getByRole('tablist').waitFor();
}

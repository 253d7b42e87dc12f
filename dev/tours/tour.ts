import type { Browser, Page } from 'playwright-core';
import { DEMO_PASSWORD } from '../demo/demoLogins';
import { submitSignIn, waitForPaint } from './pageActions';

export const PHONE_VIEWPORT = { width: 390, height: 844 };

/** A "state" is shown at phone size only. The others also appear in the dark theme and at more widths. */
export type SceneKind = 'state' | 'phone' | 'office';

export interface TourContext {
  page: Page;
  /** Called whenever the page shows a scene, to take its picture or to check it. */
  recordScene(name: string, kind?: SceneKind): Promise<void>;
}

/** Walks through screens of the browser preview, with the demo companies. */
export type Tour = (context: TourContext) => Promise<void>;

export interface SceneVariant {
  name: string;
  viewport: { width: number; height: number };
  colorScheme: 'light' | 'dark';
}

const DEFAULT_VARIANT: SceneVariant = {
  name: '390',
  viewport: PHONE_VIEWPORT,
  colorScheme: 'light',
};

const PHONE_VARIANTS: SceneVariant[] = [
  DEFAULT_VARIANT,
  { name: '390-dark', viewport: PHONE_VIEWPORT, colorScheme: 'dark' },
  { name: '320', viewport: { width: 320, height: 640 }, colorScheme: 'light' },
];

const VARIANTS_BY_KIND: Record<SceneKind, SceneVariant[]> = {
  state: [DEFAULT_VARIANT],
  phone: PHONE_VARIANTS,
  office: [
    ...PHONE_VARIANTS,
    { name: '820', viewport: { width: 820, height: 1100 }, colorScheme: 'light' },
    { name: '1440', viewport: { width: 1440, height: 900 }, colorScheme: 'light' },
  ],
};

async function applyVariant(page: Page, { viewport, colorScheme }: SceneVariant): Promise<void> {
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
  kind: SceneKind,
  visitVariant: (variant: SceneVariant) => Promise<void>,
): Promise<void> {
  for (const variant of VARIANTS_BY_KIND[kind]) {
    await applyVariant(page, variant);
    await visitVariant(variant);
  }
  await applyVariant(page, DEFAULT_VARIANT);
}

export async function openTourPage(browser: Browser, appUrl: string): Promise<Page> {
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

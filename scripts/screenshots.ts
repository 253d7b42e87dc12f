import { rmSync } from 'node:fs';
import path from 'node:path';
import type { Page } from 'playwright-core';
import { seedDemoData } from '../dev/demo/seedDemoData';
import { SCREENSHOT_SUITE } from '../dev/emulatorSuites';
import { TOURS } from '../dev/tours/allTours';
import { openTourPage, visitVariants, type SceneKind } from '../dev/tours/tour';
import { launchChromium } from './lib/chromium';
import { runMain } from './lib/commandLine';
import { runWithEmulators } from './lib/emulators';
import { serveWebApp } from './lib/webApp';

const OUTPUT_DIRECTORY = 'screenshots';
/** The longest fade or scroll animation in the app. */
const ANIMATION_MS = 350;

function captureScene(page: Page, name: string, kind: SceneKind = 'state'): Promise<void> {
  return visitVariants(page, kind, async variant => {
    await page.waitForTimeout(ANIMATION_MS);
    await page.screenshot({ path: path.join(OUTPUT_DIRECTORY, variant.name, `${name}.png`) });
  });
}

async function captureTours(): Promise<number> {
  rmSync(OUTPUT_DIRECTORY, { recursive: true, force: true });
  const [webApp, browser] = await Promise.all([
    serveWebApp(SCREENSHOT_SUITE),
    launchChromium(),
    seedDemoData(SCREENSHOT_SUITE),
  ]);
  for (const [tourName, runTour] of Object.entries(TOURS)) {
    console.log(`Capturing ${tourName}…`);
    const page = await openTourPage(browser, webApp.url);
    await runTour({ page, recordScene: (name, kind) => captureScene(page, name, kind) });
    await page.context().close();
  }
  await Promise.all([browser.close(), webApp.stop()]);
  console.log(`The pictures are in ${OUTPUT_DIRECTORY}/.`);
  return 0;
}

runMain(() => runWithEmulators(SCREENSHOT_SUITE, captureTours));

import { rmSync } from 'node:fs';
import path from 'node:path';
import type { Page } from 'playwright-core';
import { seedDemoData } from '../dev/demo/seedDemoData';
import { SCREENSHOT_SUITE } from '../dev/emulatorSuites';
import { SCENARIOS } from '../dev/scenarios/allScenarios';
import { openScenarioPage, visitVariants, type ScreenKind } from '../dev/scenarios/scenario';
import { launchChromium } from './lib/chromium';
import { runMain } from './lib/commandLine';
import { runWithEmulators } from './lib/emulators';
import { serveWebApp } from './lib/webApp';

const OUTPUT_DIRECTORY = 'screenshots';
/** The longest fade or scroll animation in the app. */
const ANIMATION_MS = 350;

function captureScreen(page: Page, name: string, kind: ScreenKind = 'state'): Promise<void> {
  return visitVariants(page, kind, async variant => {
    await page.waitForTimeout(ANIMATION_MS);
    await page.screenshot({ path: path.join(OUTPUT_DIRECTORY, variant.name, `${name}.png`) });
  });
}

async function captureScenarios(): Promise<number> {
  rmSync(OUTPUT_DIRECTORY, { recursive: true, force: true });
  const [webApp, browser] = await Promise.all([
    serveWebApp(SCREENSHOT_SUITE),
    launchChromium(),
    seedDemoData(SCREENSHOT_SUITE),
  ]);
  for (const [scenarioName, runScenario] of Object.entries(SCENARIOS)) {
    console.log(`Capturing ${scenarioName}…`);
    const page = await openScenarioPage(browser, webApp.url);
    await runScenario({ page, recordScreen: (name, kind) => captureScreen(page, name, kind) });
    await page.context().close();
  }
  await Promise.all([browser.close(), webApp.stop()]);
  console.log(`The pictures are in ${OUTPUT_DIRECTORY}/.`);
  return 0;
}

runMain(() => runWithEmulators(SCREENSHOT_SUITE, captureScenarios));

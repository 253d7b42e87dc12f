import type { AxeResults } from 'axe-core';
import type { Page } from 'playwright-core';
import { seedDemoData } from '../../dev/demo/seedDemoData';
import { getAdminEnvironment } from '../../dev/emulatorSuites';
import { SCENARIOS } from '../../dev/scenarios/allScenarios';
import { PHONE_VIEWPORT, visitVariants } from '../../dev/scenarios/scenario';
import { getDatabase } from '../../functions/src/common/database';
import { TEST_SUITE } from '../support/testSuite';
import { setUpWebApp } from './support/webAppFixture';

/** Chromium and Firestore log each request that a scenario refuses or cuts off on purpose. */
const NETWORK_LOG_PATTERN = /^Failed to load resource|Could not reach Cloud Firestore/;

/** The markup differs between the phone and desktop layouts, and the colours between the themes. */
const AXE_VARIANT_NAMES = ['390', '390-dark', '1440'];

const { openPage } = setUpWebApp();

beforeAll(async () => {
  Object.assign(process.env, getAdminEnvironment(TEST_SUITE));
  await seedDemoData(TEST_SUITE);
  await getDatabase().terminate();
}, 240_000);

function collectConsoleErrors(page: Page, problems: string[]): void {
  page.on('pageerror', error => problems.push(error.message));
  page.on('console', message => {
    if (message.type() === 'error' && !NETWORK_LOG_PATTERN.test(message.text())) {
      problems.push(message.text());
    }
  });
}

async function listSeriousViolations(page: Page): Promise<string[]> {
  const { violations } = await page.evaluate<AxeResults>(
    'axe.run({ resultTypes: ["violations"], runOnly: ["wcag2a", "wcag2aa", "wcag21a", "wcag21aa"] })',
  );
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .map(
      ({ id, nodes }) =>
        `${id} at ${nodes[0].html.replace(/ (class|style)="[^"]*"/g, '').slice(0, 160)}`,
    );
}

/** Returns the texts that extend past the window, other than in a row that scrolls sideways. */
function listOverflowingTexts(page: Page): Promise<string[]> {
  return page.evaluate(`[...document.querySelectorAll('[dir=auto], input')].filter(element => {
    for (let parent = element; parent; parent = parent.parentElement) {
      if (getComputedStyle(parent).overflowX === 'auto') return false;
    }
    return element.getBoundingClientRect().right > innerWidth + 1;
  }).map(element => 'overflow of "' + element.textContent + '"')`);
}

it.each(Object.entries(SCENARIOS))(
  'shows the %s screens without a console error, overflow or serious accessibility violation',
  async (_scenarioName, runScenario) => {
    const page = await openPage('/', { viewport: PHONE_VIEWPORT });
    await page.addInitScript({ path: require.resolve('axe-core/axe.min.js') });
    const problems: string[] = [];
    collectConsoleErrors(page, problems);
    await page.reload();

    await runScenario({
      page,
      recordScreen: (screenName, kind = 'state') =>
        visitVariants(page, kind, async variant => {
          const violations = AXE_VARIANT_NAMES.includes(variant.name)
            ? await listSeriousViolations(page)
            : [];
          const findings = [...violations, ...(await listOverflowingTexts(page))];
          problems.push(...findings.map(finding => `${screenName} (${variant.name}): ${finding}`));
        }),
    });

    expect(problems).toEqual([]);
  },
  300_000,
);

import {
  chooseFile,
  clickControl,
  clickDialogButton,
  fillField,
  openPath,
  waitForText,
  waitUntilLoaded,
} from './pageActions';
import { signInToDemo, type ScreenKind, type ScenarioContext } from './scenario';

/** The screens that read from the server, by screen name. */
const SERVER_SCREEN_PATHS = {
  overview: '/',
  reports: '/reports',
  attention: '/attention',
  'audit-trail': '/attention?view=audit',
  analysis: '/analysis',
  billing: '/billing',
  statements: '/billing?view=statements',
  hours: '/hours',
  users: '/users',
};

/** The screens that show cached master data. */
const CACHED_SCREEN_PATHS = {
  planning: '/planning',
  customers: '/customers',
  machines: '/machines',
  articles: '/articles',
};

async function recordPaths(
  { page, recordScreen }: ScenarioContext,
  pathsByName: Record<string, string>,
  suffix: string,
  kind: ScreenKind,
): Promise<void> {
  for (const [name, path] of Object.entries(pathsByName)) {
    await openPath(page, path);
    await waitUntilLoaded(page);
    await recordScreen(name + suffix, kind);
  }
}

export async function runOfficeListScenario(context: ScenarioContext): Promise<void> {
  await signInToDemo(context.page, 'jana@example.com');
  const paths = {
    ...SERVER_SCREEN_PATHS,
    ...CACHED_SCREEN_PATHS,
    'analysis-machines': '/analysis?view=machines&period=last12Months',
    'hours-months': '/hours?view=months&period=last90Days',
    'activity-types': '/activity-types',
    settings: '/settings',
  };
  await recordPaths(context, paths, '', 'office');
  await recordPaths(context, { menu: '/menu' }, '', 'phone');
}

export async function runOfficeDetailScenario({
  page,
  recordScreen,
}: ScenarioContext): Promise<void> {
  async function recordAfterClick(
    controlName: string | RegExp,
    screenName: string,
    kind: ScreenKind = 'office',
  ) {
    await clickControl(page, controlName);
    await waitUntilLoaded(page);
    await recordScreen(screenName, kind);
  }

  async function recordDialog(controlName: string, screenName: string, kind: ScreenKind = 'state') {
    await clickControl(page, controlName);
    await recordScreen(screenName, kind);
    await clickDialogButton(page, 'Close');
  }

  await signInToDemo(page, 'jana@example.com');
  await openPath(page, '/attention');
  await recordDialog('Resolve', 'attention-resolve', 'office');
  await recordAfterClick(/^(Lighting|Power) fault/, 'report');
  await recordDialog('Void report', 'report-void');
  await recordAfterClick(/Machine history/, 'machine');
  await recordAfterClick('Edit', 'machine-form');
  await recordDialog('Deactivate', 'machine-deactivate');
  await clickControl(page, 'Back');
  await recordAfterClick('Open customer', 'customer');
  await recordAfterClick('Edit', 'customer-form');

  await openPath(page, '/analysis');
  await recordAfterClick('Anna Weber', 'technician');
  await openPath(page, '/billing');
  await recordDialog('Visits up to', 'billing-date', 'office');
  await recordDialog('Bill all', 'billing-confirmation');
  await recordAfterClick(/€/, 'statement-preview');
  await openPath(page, '/billing?view=statements');
  await recordAfterClick(/€/, 'statement');
  await openPath(page, '/articles');
  await recordAfterClick(/€/, 'article-form', 'phone');
  await openPath(page, '/activity-types');
  await recordAfterClick('Cleaning', 'activity-type-form', 'phone');
  await openPath(page, '/users');
  await recordAfterClick('Anna Weber', 'user-form', 'phone');
  await clickControl(page, 'Back');
  await recordAfterClick('Invite user', 'user-invitation', 'phone');
  await openPath(page, '/planning');
  await recordAfterClick('Select M-', 'planning-selection');
  await recordDialog('Set interval', 'planning-interval');

  await openPath(page, '/reports');
  await recordDialog('Period', 'reports-period');
  await clickControl(page, 'Period');
  await recordDialog('Choose dates', 'reports-calendar', 'phone');
  await recordDialog('Customer:', 'reports-customer-filter');
  await recordDialog('Export', 'reports-export');
  for (const name of ['reports', 'planning', 'customers', 'machines', 'articles', 'users']) {
    await openPath(page, `/${name}`);
    await fillField(page, 'Search', 'xyz');
    await waitForText(page, 'Nothing matches');
    await recordScreen(`${name}-no-match`);
  }
}

export async function runOfficeConnectionScenario(context: ScenarioContext): Promise<void> {
  const { page, recordScreen } = context;
  await signInToDemo(page, 'jana@example.com');
  await openPath(page, '/reports');
  await waitUntilLoaded(page);
  await page.route(/google\.firestore/, () => {});
  await clickControl(page, 'Export');
  await clickDialogButton(page, 'Excel');
  await recordScreen('reports-export-working');

  await page.goto('/menu');
  await waitForText(page, 'Master data');
  for (const [name, path] of Object.entries(SERVER_SCREEN_PATHS)) {
    await openPath(page, path);
    await recordScreen(`${name}-loading`);
  }

  await page.goto('/menu');
  await waitForText(page, 'Master data');
  await page.context().setOffline(true);
  // The open items were requested at launch, so they keep loading until their timeout.
  const failingScreens = Object.entries(SERVER_SCREEN_PATHS).filter(
    ([name]) => name !== 'attention',
  );
  await recordPaths(context, Object.fromEntries(failingScreens), '-offline', 'state');
  await openPath(page, '/settings');
  await clickControl(page, 'Save');
  await waitForText(page, 'This needs a connection');
  await recordScreen('settings-offline');
}

const CUSTOMER_LIST = [
  'Kundenliste 2027',
  'Kd.-Nr.;Firma;Straße;PLZ;Ort;Notiz',
  '1001;Café Müller;Marktplatz 3;01067;Dresden;',
  '1002;Praxis Dr. Sommer;Ringstraße 12;04109;Leipzig;2. OG',
  '1003;;Am Hafen 1;18055;Rostock;',
].join('\n');

export async function runOnboardingScenario(context: ScenarioContext): Promise<void> {
  const { page, recordScreen } = context;
  await signInToDemo(page, 'new-manager@example.com');
  await recordPaths(context, { ...SERVER_SCREEN_PATHS, ...CACHED_SCREEN_PATHS }, '-empty', 'state');
  await recordPaths(context, { 'report-not-found': '/reports/unknown' }, '', 'state');
  await recordPaths(context, { 'first-steps': '/' }, '', 'office');

  await clickControl(page, 'Import customers');
  await recordScreen('import', 'office');
  await chooseFile(page, 'Choose file', 'kunden.csv', 'Name\n"Café Müller');
  await page.getByRole('alert').waitFor();
  await recordScreen('import-refused');
  await chooseFile(page, 'Choose file', 'kunden.csv', CUSTOMER_LIST);
  await waitForText(page, 'Columns in your file');
  await recordScreen('import-preview', 'office');
  await clickControl(page, 'Import 2 rows');
  await waitForText(page, '2 customers imported');
  await recordScreen('import-result', 'office');
}

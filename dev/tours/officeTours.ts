import {
  chooseFile,
  clickControl,
  clickDialogButton,
  fillField,
  openPath,
  waitForText,
  waitUntilLoaded,
} from './pageActions';
import { signInToDemo, type SceneKind, type TourContext } from './tour';

/** The screens that read from the server, by scene name. */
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
  { page, recordScene }: TourContext,
  pathsByName: Record<string, string>,
  suffix: string,
  kind: SceneKind,
): Promise<void> {
  for (const [name, path] of Object.entries(pathsByName)) {
    await openPath(page, path);
    await waitUntilLoaded(page);
    await recordScene(name + suffix, kind);
  }
}

export async function runOfficeListTour(context: TourContext): Promise<void> {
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

export async function runOfficeDetailTour({ page, recordScene }: TourContext): Promise<void> {
  async function recordAfterClick(
    controlName: string | RegExp,
    sceneName: string,
    kind: SceneKind = 'office',
  ) {
    await clickControl(page, controlName);
    await waitUntilLoaded(page);
    await recordScene(sceneName, kind);
  }

  async function recordDialog(controlName: string, sceneName: string, kind: SceneKind = 'state') {
    await clickControl(page, controlName);
    await recordScene(sceneName, kind);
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
    await recordScene(`${name}-no-match`);
  }
}

export async function runOfficeConnectionTour(context: TourContext): Promise<void> {
  const { page, recordScene } = context;
  await signInToDemo(page, 'jana@example.com');
  await openPath(page, '/reports');
  await waitUntilLoaded(page);
  await page.route(/google\.firestore/, () => {});
  await clickControl(page, 'Export');
  await clickDialogButton(page, 'Excel');
  await recordScene('reports-export-working');

  await page.goto('/menu');
  await waitForText(page, 'Master data');
  for (const [name, path] of Object.entries(SERVER_SCREEN_PATHS)) {
    await openPath(page, path);
    await recordScene(`${name}-loading`);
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
  await recordScene('settings-offline');
}

const CUSTOMER_LIST = [
  'Kundenliste 2027',
  'Kd.-Nr.;Firma;Straße;PLZ;Ort;Notiz',
  '1001;Café Müller;Marktplatz 3;01067;Dresden;',
  '1002;Praxis Dr. Sommer;Ringstraße 12;04109;Leipzig;2. OG',
  '1003;;Am Hafen 1;18055;Rostock;',
].join('\n');

export async function runOnboardingTour(context: TourContext): Promise<void> {
  const { page, recordScene } = context;
  await signInToDemo(page, 'new-manager@example.com');
  await recordPaths(context, { ...SERVER_SCREEN_PATHS, ...CACHED_SCREEN_PATHS }, '-empty', 'state');
  await recordPaths(context, { 'report-not-found': '/reports/unknown' }, '', 'state');
  await recordPaths(context, { 'first-steps': '/' }, '', 'office');

  await clickControl(page, 'Import customers');
  await recordScene('import', 'office');
  await chooseFile(page, 'Choose file', 'kunden.csv', 'Name\n"Café Müller');
  await page.getByRole('alert').waitFor();
  await recordScene('import-refused');
  await chooseFile(page, 'Choose file', 'kunden.csv', CUSTOMER_LIST);
  await waitForText(page, 'Columns in your file');
  await recordScene('import-preview', 'office');
  await clickControl(page, 'Import 2 rows');
  await waitForText(page, '2 customers imported');
  await recordScene('import-result', 'office');
}

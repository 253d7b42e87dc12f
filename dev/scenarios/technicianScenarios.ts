import {
  clickControl,
  clickDialogButton,
  drawSignature,
  fillField,
  findControl,
  scanCode,
  waitForText,
  waitUntilLoaded,
} from './pageActions';
import { signInToDemo, type ScenarioContext } from './scenario';

async function fillReportForm({ page, recordScreen }: ScenarioContext): Promise<void> {
  await clickControl(page, 'Lighting: Fault');
  await clickControl(page, 'Continue');
  await waitForText(page, 'Choose at least one activity');
  await recordScreen('report-form-invalid');
  await clickControl(page, 'Lighting: OK');
  await clickControl(page, 'Activities: same as last time');
  await clickControl(page, 'Goods: same as last time');
  await findControl(page, 'Activities: same as last time').scrollIntoViewIfNeeded();
  await recordScreen('report-form', 'phone');
  await clickControl(page, 'Add article');
  await recordScreen('report-form-article-picker');
  await clickDialogButton(page, 'Close');

  await fillField(page, 'Counter reading', '30');
  await clickControl(page, 'Continue');
  await waitForText(page, 'Counter replaced or reset?');
  await recordScreen('report-form-counter-question');
  const previousReading = Number(
    (await page.getByText(/^Previous:/).innerText()).replace(/\D/g, ''),
  );
  await fillField(page, 'Counter reading', String(previousReading + 250));
  await clickControl(page, 'Start:');
  await recordScreen('time-picker', 'phone');
  await clickDialogButton(page, 'Close');
  await clickControl(page, 'Add photo');
  await findControl(page, 'Take photo').waitFor();
  await recordScreen('photo-camera', 'phone');
  await clickControl(page, 'Take photo');
  await clickControl(page, 'Enlarge photo 1');
  await recordScreen('photo-enlarged');
  await clickDialogButton(page, 'Close');
  await fillField(page, 'Remarks', 'Milk hose replaced.');
  await findControl(page, 'Delete draft').scrollIntoViewIfNeeded();
  await recordScreen('report-form-end', 'phone');
}

export async function runReportScenario(context: ScenarioContext): Promise<void> {
  const { page, recordScreen } = context;
  await signInToDemo(page, 'anna@example.com');
  await clickControl(page, 'New report');
  await waitUntilLoaded(page);
  await recordScreen('customer-picker', 'phone');
  await fillField(page, 'Search', 'cafe nord');
  await clickControl(page, 'Café Nord');
  await recordScreen('scan', 'phone');
  await scanCode(page, 'M-00417');
  await recordScreen('scan-found', 'phone');
  await clickControl(page, 'Start report');
  await fillReportForm(context);

  await clickControl(page, 'Back');
  await recordScreen('home', 'phone');
  await clickControl(page, 'Delete draft');
  await recordScreen('home-delete-draft');
  await clickDialogButton(page, 'Cancel');
  await clickControl(page, /Resume/);
  await clickControl(page, 'Continue');
  await recordScreen('signatures', 'phone');
  await clickControl(page, 'Finish');
  await waitForText(page, 'Customer signature required');
  await recordScreen('signatures-invalid');
  await fillField(page, 'Name of signer', 'Mia Petersen');
  await drawSignature(page, 'Customer signature');
  await drawSignature(page, 'Employee signature');
  await recordScreen('signatures-signed', 'phone');

  await page.context().setOffline(true);
  await clickControl(page, 'Finish');
  await waitForText(page, 'Report sealed');
  await recordScreen('home-offline');
  await clickControl(page, 'Uploads');
  await recordScreen('uploads', 'phone');

  await page.route(/handleMediaRequest/, route => route.abort());
  await page.context().setOffline(false);
  await waitForText(page, 'The server didn’t answer');
  await recordScreen('uploads-failed');
  await clickControl(page, 'Back');
  await recordScreen('home-upload-failed');
  await page.unrouteAll();
  await clickControl(page, 'Report sealed');
  await waitForText(page, 'Unchanged since it was signed');
  await recordScreen('own-report', 'phone');
  await page.getByText('Seal (SHA-256)').scrollIntoViewIfNeeded();
  await recordScreen('own-report-end', 'phone');
  await clickControl(page, 'Share');
  await recordScreen('own-report-share');
  await clickDialogButton(page, 'Close');
  await clickControl(page, 'Correct');
  await waitForText(page, 'This replaces report');
  await recordScreen('report-form-correction');
}

export async function runTechnicianTabScenario({
  page,
  recordScreen,
}: ScenarioContext): Promise<void> {
  await signInToDemo(page, 'ben@example.com');
  for (const tabName of ['Due', 'My reports', 'Account']) {
    await page.getByRole('tab', { name: tabName }).click();
    await waitUntilLoaded(page);
    await recordScreen(tabName.toLowerCase().replace(' ', '-'), 'phone');
  }
  await clickControl(page, 'Home');
  await clickControl(page, 'New report');
  await fillField(page, 'Search', 'Kiosk am Deich');
  await recordScreen('customer-picker-no-match');
  await clickControl(page, 'Add customer');
  await recordScreen('new-customer', 'phone');
  await clickControl(page, 'Back');
  await fillField(page, 'Search', 'Hotel');
  await clickControl(page, 'Hotel');
  await scanCode(page, 'M-00417');
  await recordScreen('scan-other-customer');
  await clickControl(page, 'Another machine');
  await clickControl(page, 'Enter code instead');
  await fillField(page, 'Code or serial number', 'M-90001');
  await recordScreen('scan-manual-entry');
  await clickControl(page, 'Find machine');
  await waitForText(page, 'Unknown machine');
  await recordScreen('scan-unknown');
  await clickControl(page, 'Register machine');
  await recordScreen('register-machine', 'phone');
}

export async function runNewTechnicianScenario({
  page,
  recordScreen,
}: ScenarioContext): Promise<void> {
  await page.goto('/?camera=denied');
  await signInToDemo(page, 'new-technician@example.com');
  await recordScreen('home-empty');
  const emptyScreens = {
    Uploads: 'uploads-empty',
    'New report': 'customer-picker-empty',
    Scan: 'scan-camera-denied',
  };
  for (const [controlName, screenName] of Object.entries(emptyScreens)) {
    await clickControl(page, controlName);
    await waitUntilLoaded(page);
    await recordScreen(screenName);
    await clickControl(page, 'Back');
  }
  await clickControl(page, 'Due');
  await recordScreen('due-empty');
  await page.context().setOffline(true);
  await clickControl(page, 'My reports');
  await waitForText(page, 'This couldn’t be loaded');
  await recordScreen('my-reports-error');
  await page.context().setOffline(false);
  await waitForText(page, 'No reports in this period');
  await recordScreen('my-reports-empty');
}

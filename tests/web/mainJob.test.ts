import {
  clickControl,
  drawSignature,
  fillField,
  findControl,
  scanCode,
  waitForText,
} from '../../dev/scenarios/pageActions';
import { PHONE_VIEWPORT } from '../../dev/scenarios/scenario';
import { createCompanyWithMachine } from '../support/testCompany';
import { setUpWebApp } from './support/webAppFixture';

const { openSignedIn } = setUpWebApp();

it('shows the manager, live and verified, a report that a technician sealed offline', async () => {
  const { company } = await createCompanyWithMachine({ lastCounter: 1200 });
  const office = await openSignedIn(company.manager, '/reports');
  await waitForText(office, 'No reports in this period');
  const phone = await openSignedIn(company.technician, '/', { viewport: PHONE_VIEWPORT });
  await clickControl(phone, 'Scan');
  await scanCode(phone, 'M-00417');
  await clickControl(phone, 'Start report');
  await clickControl(phone, 'Cleaning');

  await phone.context().setOffline(true);
  await fillField(phone, 'Counter reading', '1450');
  await clickControl(phone, 'Continue');
  await fillField(phone, 'Name of signer', 'Mia Petersen');
  await drawSignature(phone, 'Customer signature');
  await drawSignature(phone, 'Employee signature');
  await clickControl(phone, 'Finish');
  await findControl(phone, 'Uploads: 1 pending').waitFor();
  await phone.context().setOffline(false);

  await clickControl(office, /Café Nord/);
  await office
    .getByRole('img', { name: 'Customer signature' })
    .first()
    .waitFor({ state: 'attached' });
  await waitForText(office, 'Unchanged since it was signed');
  expect(await office.getByRole('main').innerText()).toMatch(/Units sold\s+250[\s\S]*Mia Petersen/);
}, 180_000);

it('points a technician in the office release to the phone app', async () => {
  const { company } = await createCompanyWithMachine();

  const page = await openSignedIn(company.technician, '/?capture=off');

  await waitForText(page, 'use the Brewslip app on your phone');
  expect(await page.getByRole('tab').count()).toBe(2);
});

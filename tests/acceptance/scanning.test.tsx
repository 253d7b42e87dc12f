import { screen } from '@testing-library/react-native';
import type { AuditEntry } from '../../src/domain/audit/auditEntry';
import type { Machine } from '../../src/domain/masterData/machine';
import { DAY_MS } from '../../src/domain/time/localTime';
import { setUpTechnician, waitForDocuments } from './support/fixtures';
import {
  fillRequiredFields,
  findLabelledValue,
  openReportForm,
  scanCode,
  signAndFinish,
  tapControl,
  tapControls,
  typeText,
} from './support/userActions';

async function enterCode(text: string): Promise<void> {
  await typeText('Code or serial number', text);
  await tapControl('Find machine');
}

it('acceptance check 12: explains a refused camera and finds the machine by its typed code', async () => {
  const { phone } = await setUpTechnician();
  phone.capture.setCameraPermission(false);

  await tapControl('Scan');
  expect(await screen.findByText(/uses the camera only to read machine labels/)).toBeOnTheScreen();

  await enterCode('  M-00417 ');
  expect(await screen.findByText('M-00417 · Café Nord')).toBeOnTheScreen();
});

it('finds a machine by its serial number', async () => {
  await setUpTechnician({ serial: 'SN-2054' });

  await tapControls('Scan', 'Enter code instead');
  await enterCode('sn-2054');

  expect(await screen.findByText('M-00417 · Café Nord')).toBeOnTheScreen();
});

it('registers a label that holds a URL and finds it again', async () => {
  const { phone, company } = await setUpTechnician();
  const code = 'https://example.org/m/00417';

  await tapControl('Scan');
  await scanCode(phone, code);
  await tapControls('Register machine', /Café Nord/, 'Register and start report');
  await screen.findByText('Step 3 of 4');
  await tapControls('Back', 'Scan');
  await scanCode(phone, code);

  expect(await screen.findByText('Found')).toBeOnTheScreen();
  expect(await waitForDocuments<Machine>('machines', company.id, 2)).toContainEqual(
    expect.objectContaining({ qrCode: code }),
  );
});

it('does not offer to register a deactivated machine again', async () => {
  const { phone } = await setUpTechnician({ active: false });

  await tapControl('Scan');
  await scanCode(phone, 'M-00417');

  expect(await screen.findByText('This machine is deactivated')).toBeOnTheScreen();
  expect(screen.queryByText('Register machine')).toBeNull();
});

it('logs the reassignment of another customer’s machine', async () => {
  const { phone, company } = await setUpTechnician();
  await company.addCustomer({ name: 'Hotel Alsterblick' });
  await tapControls('New report', /Hotel Alsterblick/);

  await scanCode(phone, 'M-00417');
  await screen.findByText('This machine belongs to Café Nord');
  await tapControl('Reassign');

  expect(await waitForDocuments<AuditEntry>('auditEntries', company.id)).toMatchObject([
    { action: 'machineReassigned', details: { customerName: 'Hotel Alsterblick' } },
  ]);
});

it('hides a deactivated customer from the picker', async () => {
  const { company } = await setUpTechnician();
  await company.addCustomer({ name: 'Closed Kiosk', active: false });
  await company.addCustomer({ name: 'Open Kiosk' });

  await tapControl('New report');

  await screen.findByText('Open Kiosk');
  expect(screen.queryByText('Closed Kiosk')).toBeNull();
});

it('shows the fault note of the last visit', async () => {
  const { phone } = await setUpTechnician();
  await openReportForm(phone);
  await fillRequiredFields('1450');
  await tapControl('Power supply: Fault');
  await typeText('Power supply note', 'Loose plug');
  await signAndFinish(phone);

  await tapControl('Scan');
  await scanCode(phone, 'M-00417');

  expect(await findLabelledValue('Power fault')).toHaveTextContent(/Loose plug/);
});

it('starts a report for an overdue machine from the Due tab', async () => {
  await setUpTechnician({ visitIntervalDays: 7, lastVisitAt: Date.now() - 10 * DAY_MS });

  await tapControl('Due');
  await screen.findByText(/days late/);
  await tapControl('Start report for M-00417');

  expect(await screen.findByText('Previous: 1,200')).toBeOnTheScreen();
});

import { act, fireEvent, screen } from '@testing-library/react-native';
import { MediaStoreError } from '../../src/core/media/mediaStore';
import type { Machine } from '../../src/domain/masterData/machine';
import { createTestCompany } from '../support/testCompany';
import {
  setUpReportForm,
  setUpTechnician,
  waitForDocuments,
  waitForVerifiedReport,
} from './support/fixtures';
import { enterAirplaneMode, launchSignedIn, leaveAirplaneMode } from './support/testPhone';
import {
  fillRequiredFields,
  findLabelledValue,
  openReportForm,
  scanCode,
  sealCleaningReport,
  signAndFinish,
  signReport,
  tapControl,
  tapControls,
  typeText,
} from './support/userActions';

it('acceptance check 1: seals a first report for a new customer and machine', async () => {
  const company = await createTestCompany();
  const phone = await launchSignedIn(company.technician);

  await tapControls('New report', 'Add customer');
  await typeText('Name', 'Café Nord');
  await tapControl('Save and continue');
  await scanCode(phone, 'M-00417');
  await tapControl('Register machine');
  await typeText('Counter reading', '1200');
  await tapControls('Register and start report', 'Cleaning');
  await signAndFinish(phone);
  await tapControl(/Report sealed/);

  expect(await findLabelledValue('Units sold')).toHaveTextContent(/first reading/);
  expect(await waitForVerifiedReport(company.id)).toMatchObject({
    customerName: 'Café Nord',
    unitsSold: null,
  });
  expect(await waitForDocuments<Machine>('machines', company.id)).toMatchObject([
    { lastCounter: 1200 },
  ]);
});

it('acceptance check 2: shows 250 units sold on the form and in the detail', async () => {
  const { phone } = await setUpReportForm({ lastCounter: 1200 });

  await fillRequiredFields('1450');
  expect(await findLabelledValue('units sold')).toHaveTextContent('250units sold');

  await signAndFinish(phone);
  await tapControl(/Report sealed/);
  expect(await findLabelledValue('Units sold')).toHaveTextContent('Units sold250');
});

it('acceptance check 3: records a confirmed reset with a remark and no units sold', async () => {
  const { phone, company } = await setUpReportForm({ lastCounter: 1450 });

  await fillRequiredFields('30');
  expect(screen.getByText('Counter replaced or reset?')).toBeOnTheScreen();
  await tapControl('Yes, it was');
  await signAndFinish(phone);

  expect(await waitForVerifiedReport(company.id)).toMatchObject({
    unitsSold: null,
    remarks: 'Counter replaced or reset: previous reading 1450, new reading 30.',
  });
});

it('acceptance check 6: keeps an offline report pending and syncs it on reconnection', async () => {
  const { phone, company } = await setUpReportForm();
  await enterAirplaneMode(phone);

  await fillRequiredFields('1450');
  await signAndFinish(phone);
  expect(screen.getByText('Pending')).toBeOnTheScreen();
  expect(screen.getByText('1 pending')).toBeOnTheScreen();

  leaveAirplaneMode(phone);
  expect(await screen.findByText('Synced')).toBeOnTheScreen();
  expect((await waitForVerifiedReport(company.id)).serverCreatedAt).toEqual(expect.any(Number));
});

it('seals one report when Finish is tapped twice', async () => {
  const { phone } = await setUpReportForm();
  await enterAirplaneMode(phone);
  await fillRequiredFields('1450');
  await signReport(phone);

  const finishButton = screen.getByRole('button', { name: 'Finish' });
  await act(async () => {
    fireEvent.press(finishButton);
    fireEvent.press(finishButton);
  });

  expect(await screen.findByText('1 pending')).toBeOnTheScreen();
  expect(phone.localFiles.files.size).toBe(2);
});

it('stays on the signatures when the report cannot be stored', async () => {
  const { phone } = await setUpReportForm();
  await fillRequiredFields('1450');
  await signReport(phone);
  jest.spyOn(console, 'warn').mockImplementationOnce(() => {});

  phone.keyValueStorage.rejectWrites(key => key.startsWith('outbox/'));
  await tapControl('Finish');

  expect(await screen.findByText(/The report couldn’t be saved/)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Finish' })).toBeEnabled();
});

it('uses its own unsynced reading as the previous one', async () => {
  const { phone } = await setUpReportForm({ lastCounter: 1200 });
  await enterAirplaneMode(phone);
  await fillRequiredFields('1450');
  await signAndFinish(phone);

  await openReportForm(phone);
  await typeText('Counter reading', '1600');

  expect(screen.getByText('Previous: 1,450')).toBeOnTheScreen();
  expect(await findLabelledValue('units sold')).toHaveTextContent('150units sold');
});

it('shows a refused upload with Retry and syncs it once the cause is gone', async () => {
  const { phone } = await setUpTechnician();
  jest
    .spyOn(phone.mediaStore, 'put')
    .mockRejectedValueOnce(new MediaStoreError('forbidden', 'Simulated refusal'));

  await sealCleaningReport(phone, '1450');
  await screen.findByText(/Upload failed/);
  await tapControl('Retry');

  expect(await screen.findByText('Synced')).toBeOnTheScreen();
});

it('lists what is pending and why', async () => {
  const { phone } = await setUpReportForm();
  await enterAirplaneMode(phone);
  await fillRequiredFields('1450');
  await signAndFinish(phone);

  await tapControl('Uploads: 1 pending');

  expect(await screen.findByRole('button', { name: /Café Nord/ })).toHaveTextContent(
    /Waiting for a connection/,
  );
});

it('offers the next machine at the customer after Finish', async () => {
  const { phone, company, customer } = await setUpTechnician();
  await company.addMachine({ customerId: customer.id, qrCode: 'M-00418', model: 'Franke A600' });

  await sealCleaningReport(phone, '1450');
  await tapControl('Start next machine');

  expect(await screen.findByText('Franke A600 · M-00418')).toBeOnTheScreen();
});

describe('sharing a report offline', () => {
  async function openShareSheet() {
    const { phone } = await setUpReportForm();
    await enterAirplaneMode(phone);
    await fillRequiredFields('1450');
    await signAndFinish(phone);
    await tapControls(/Report sealed/, 'Share');
    return phone;
  }

  it('embeds both signatures in the PDF', async () => {
    const phone = await openShareSheet();

    await tapControl('PDF');

    const [{ html }] = phone.pdfExporter.exportedDocuments;
    const embeddedFiles = [...phone.localFiles.files.values()].filter(base64 =>
      html.includes(base64),
    );
    expect(embeddedFiles).toHaveLength(2);
  });

  it('shares the readings as CSV', async () => {
    const phone = await openShareSheet();

    await tapControl('CSV');

    expect(phone.fileSharing.sharedFiles[0].content).toContain(',1200,1450,250,');
  });
});

describe('a correction', () => {
  async function correctReadingOffline() {
    const fixture = await setUpReportForm({ lastCounter: 1200 });
    await enterAirplaneMode(fixture.phone);
    await fillRequiredFields('1450');
    await signAndFinish(fixture.phone);
    await tapControls(/Report sealed/, 'Correct');
    await typeText('Counter reading', '1405');
    await signAndFinish(fixture.phone);
    return fixture;
  }

  it('replaces the original on the phone before it is uploaded', async () => {
    await correctReadingOffline();

    expect(screen.getByText('2 pending')).toBeOnTheScreen();
    expect(await findLabelledValue('Units sold')).toHaveTextContent('205Units sold');
  });

  it('links both versions to each other', async () => {
    await correctReadingOffline();

    await tapControls(/Report sealed/, 'Open the original');
    expect(await findLabelledValue('Counter')).toHaveTextContent(/1,450/);
    await tapControl('Open the correction');
    expect(await findLabelledValue('Counter')).toHaveTextContent(/1,405/);
  });

  it('replaces the original on the server', async () => {
    const { phone, company } = await correctReadingOffline();

    leaveAirplaneMode(phone);

    await waitForDocuments('reportSummaries', company.id, 2);
    expect(await waitForDocuments<Machine>('machines', company.id)).toMatchObject([
      { lastCounter: 1405 },
    ]);
    expect(await screen.findByText('Replaced')).toBeOnTheScreen();
  });
});

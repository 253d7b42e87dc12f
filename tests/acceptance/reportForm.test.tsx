import { act, screen } from '@testing-library/react-native';
import { toLastVisit } from '../../src/domain/reports/reportSummary';
import { HOUR_MS, MINUTE_MS } from '../../src/domain/time/localTime';
import { buildDeliveryLine, buildSealedReport } from '../support/builders';
import { createCompanyWithMachine, createTestCompany } from '../support/testCompany';
import { setUpReportForm, waitForVerifiedReport } from './support/fixtures';
import { createTestPhone, launchSignedIn, restartApp } from './support/testPhone';
import {
  fillRequiredFields,
  findLabelledValue,
  openReportForm,
  scanCode,
  signAndFinish,
  signReport,
  tapControl,
  tapControls,
  typeText,
} from './support/userActions';

describe('the form', () => {
  it('acceptance check 4: disables adding at 5 photos until one is deleted', async () => {
    const { phone } = await setUpReportForm();
    phone.capture.queueLibraryPhotos(5);

    await tapControls('Add photo', 'Library');
    await screen.findByText('Photos · 5 of 5');
    expect(screen.getByRole('button', { name: 'Add photo' })).toBeDisabled();

    await tapControls('Enlarge photo 2', 'Delete photo');
    expect(screen.getByRole('button', { name: 'Add photo' })).toBeEnabled();
  });

  it('acceptance check 8: requires a note for a lighting fault', async () => {
    await setUpReportForm();
    await fillRequiredFields('1450');

    await tapControls('Lighting: Fault', 'Continue');

    expect(await screen.findByRole('alert')).toHaveTextContent(/Describe the lighting fault/);
  });

  it('blocks a lower reading that is not confirmed as a reset', async () => {
    await setUpReportForm({ lastCounter: 1450 });
    await fillRequiredFields('30');

    await tapControl('Continue');

    expect(await screen.findByRole('alert')).toHaveTextContent(/lower than the previous reading/);
  });

  it('reads a quantity typed as 1,5 as 1.5', async () => {
    const { company } = await setUpReportForm();
    await company.addArticle({ name: 'Espresso beans', unit: 'kg' });
    await fillRequiredFields('1450');

    await tapControls('Add article', /Espresso beans/);
    await typeText('Quantity of Espresso beans', '1,5');
    await tapControl('Continue');

    expect(await screen.findByText('1.5 kg')).toBeOnTheScreen();
  });

  it('seals full remarks that end in half an emoji together with the reset remark', async () => {
    const { phone, company } = await setUpReportForm({ lastCounter: 1450 });
    await fillRequiredFields('30');
    await tapControl('Yes, it was');

    await typeText('Remarks', `${'a'.repeat(999)}😀`.slice(0, 1000));
    await signAndFinish(phone);

    expect((await waitForVerifiedReport(company.id)).remarks).toMatch(
      /^a{999}\nCounter replaced or reset/,
    );
  });

  it('repeats a routine refill in 8 taps with only the counter typed', async () => {
    const company = await createTestCompany();
    const customer = await company.addCustomer();
    const articles = await Promise.all(
      ['Beans', 'Milk', 'Cups'].map(name => company.addArticle({ name })),
    );
    const previousReport = buildSealedReport({
      customerId: customer.id,
      activities: company.activityTypes.slice(0, 2).map(({ id }) => id),
      deliveryLines: articles.map(({ id }) => buildDeliveryLine({ articleId: id })),
    });
    await company.addMachine({
      customerId: customer.id,
      lastCounter: 1200,
      lastVisitAt: previousReport.startAt,
      lastVisit: toLastVisit(previousReport),
    });
    const phone = await launchSignedIn(company.technician);

    await tapControl('Scan');
    await scanCode(phone, 'M-00417');
    await tapControls('Start report', 'Activities: same as last time', 'Goods: same as last time');
    // Focusing this field is the fifth tap.
    await typeText('Counter reading', '1450');
    await tapControls('Continue', 'Mia Petersen');
    phone.capture.drawSignature('Customer signature');
    phone.capture.drawSignature('Employee signature');
    await tapControl('Finish');

    expect(await waitForVerifiedReport(company.id)).toMatchObject({
      activityLabels: ['Cleaning', 'Refilling'],
      deliveryLines: [{ articleName: 'Beans' }, { articleName: 'Milk' }, { articleName: 'Cups' }],
      customerSignerName: 'Mia Petersen',
    });
  });
});

describe('a draft', () => {
  async function startDraftAt(isoTime: string) {
    const { company } = await createCompanyWithMachine();
    const phone = createTestPhone();
    phone.clock.setTime(Date.parse(isoTime));
    await launchSignedIn(company.technician, phone);
    await openReportForm(phone);
    return phone;
  }

  it('reopens with its values and start time after the process ends behind the photo picker', async () => {
    const phone = await startDraftAt('2026-03-02T10:28:00Z');
    await fillRequiredFields('1450');
    await typeText('Remarks', 'Milk hose replaced');
    phone.capture.suspendPhotoPicker();
    await tapControls('Add photo', 'Library');

    phone.clock.advanceTime(10 * MINUTE_MS);
    restartApp(phone);
    await tapControl(/Resume/);

    expect(await screen.findByLabelText('Counter reading')).toHaveDisplayValue('1450');
    expect(screen.getByLabelText('Remarks')).toHaveDisplayValue('Milk hose replaced');
    expect(screen.getByRole('checkbox', { name: 'Cleaning' })).toBeChecked();
    expect(screen.getByLabelText('Start: 10:28')).toBeOnTheScreen();
  });

  it('ends at its last edit when it is resumed the next day', async () => {
    const phone = await startDraftAt('2026-03-02T14:00:00Z');
    phone.clock.advanceTime(25 * MINUTE_MS);
    await fillRequiredFields('1450');
    await tapControl('Back');

    phone.clock.advanceTime(20 * HOUR_MS);
    await tapControl(/Resume/);

    expect(await screen.findByText('Check the times')).toBeOnTheScreen();
    await tapControl('Continue');
    expect(await findLabelledValue('Time')).toHaveTextContent(/14:00–14:25/);
  });

  it('starts afresh when nothing had been entered', async () => {
    const phone = await startDraftAt('2026-03-02T08:00:00Z');
    await tapControl('Back');

    phone.clock.advanceTime(3 * HOUR_MS);
    await openReportForm(phone);

    expect(screen.getByLabelText('Start: 11:00')).toBeOnTheScreen();
  });

  it('records 30 minutes for an end set to 00:20 after a start at 23:50', async () => {
    await startDraftAt('2026-03-02T23:50:00Z');

    await tapControl(/^End:/);
    await typeText('Hour', '0');
    await typeText('Minute', '20');
    await tapControl('Apply');

    expect(screen.getByText('30 min')).toBeOnTheScreen();
  });

  it('is deleted with its photos after a confirmation', async () => {
    const { phone } = await setUpReportForm();
    await tapControls('Add photo', 'Take photo', 'Back');

    await tapControls('Delete draft for Café Nord', 'Delete');

    await screen.findByText('Draft deleted');
    expect(screen.queryByText('Resume')).toBeNull();
    expect(phone.localFiles.files.size).toBe(0);
  });
});

describe('the signatures', () => {
  async function setUpSignatures() {
    const { phone } = await setUpReportForm();
    await fillRequiredFields('1450');
    await tapControl('Continue');
    await typeText('Name of signer', 'Mia Petersen');
    phone.capture.drawSignature('Employee signature');
    return phone;
  }

  it('acceptance check 5: block Finish while only the employee has signed', async () => {
    await setUpSignatures();

    await tapControl('Finish');

    expect(await screen.findByRole('alert')).toHaveTextContent(/Customer signature required/);
  });

  it('do not count a single tap on the canvas', async () => {
    const phone = await setUpSignatures();

    phone.capture.drawSignature('Customer signature', [[{ x: 50, y: 50 }]]);
    await tapControl('Finish');

    expect(await screen.findByText('Customer signature required')).toBeOnTheScreen();
  });

  it('do not count a cleared signature', async () => {
    const phone = await setUpSignatures();
    phone.capture.drawSignature('Customer signature');

    await tapControls('Clear customer signature', 'Finish');

    expect(await screen.findByText('Customer signature required')).toBeOnTheScreen();
  });

  it('keep the page from scrolling during a stroke', async () => {
    const phone = await setUpSignatures();
    const [signaturePad] = screen.UNSAFE_getAllByType(phone.capture.SignaturePad);

    act(() => void signaturePad.props.onDrawingChange(true));

    expect(screen.getByTestId('signatures-scroll-view')).toHaveProp('scrollEnabled', false);
  });

  it('survive typing the name afterwards', async () => {
    const phone = await setUpSignatures();
    phone.capture.drawSignature('Customer signature');

    await typeText('Name of signer', '');
    await typeText('Name of signer', 'Jon Petersen');
    await tapControl('Finish');

    expect(await screen.findByText('Report sealed')).toBeOnTheScreen();
  });

  it('must both be given again after going back to the form', async () => {
    const { phone } = await setUpReportForm();
    await fillRequiredFields('1450');
    await signReport(phone);

    await tapControl('Back');
    await typeText('Counter reading', '1460');
    await tapControls('Continue', 'Finish');

    expect(await screen.findByText('Customer signature required')).toBeOnTheScreen();
    expect(screen.getByText('Employee signature required')).toBeOnTheScreen();
  });
});

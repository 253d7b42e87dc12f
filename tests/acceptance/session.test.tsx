import { screen } from '@testing-library/react-native';
import { DAY_MS } from '../../src/domain/time/localTime';
import { listPasswordEmailRecipients } from '../support/emulatorAccounts';
import { updateDocument } from '../support/emulatorDatabase';
import { createTestCompany } from '../support/testCompany';
import { setUpReportForm, setUpTechnician, waitForVerifiedReport } from './support/fixtures';
import {
  createTestPhone,
  enterAirplaneMode,
  launchApp,
  leaveAirplaneMode,
  restartApp,
} from './support/testPhone';
import {
  fillRequiredFields,
  openReportForm,
  signAndFinish,
  submitCredentials,
  tapControl,
  tapControls,
  typeText,
} from './support/userActions';

async function setUpPendingReport() {
  const fixture = await setUpReportForm();
  await enterAirplaneMode(fixture.phone);
  await fillRequiredFields('1450');
  await signAndFinish(fixture.phone);
  return fixture;
}

describe('signing in', () => {
  it('acceptance check 11: blocks every screen when the subscription is inactive', async () => {
    const company = await createTestCompany({ subscriptionActive: false });
    launchApp(createTestPhone());

    await submitCredentials(company.technician.email);

    expect(
      await screen.findByText('Subscription inactive – contact your office'),
    ).toBeOnTheScreen();
    expect(screen.getByRole(/button|tab/)).toHaveAccessibleName('Back to sign-in');
  });

  it('blocks a deactivated user', async () => {
    const user = await (await createTestCompany()).addUser({ active: false });
    launchApp(createTestPhone());

    await submitCredentials(user.email);

    expect(await screen.findByText('Account deactivated – contact your office')).toBeOnTheScreen();
  });

  it('reports a wrong password', async () => {
    const company = await createTestCompany();
    launchApp(createTestPhone());

    await submitCredentials(company.technician.email, 'wrong-password');

    expect(await screen.findByText('The e-mail address or password is wrong.')).toBeOnTheScreen();
  });

  it('is refused offline', async () => {
    const phone = createTestPhone();
    phone.networkStatus.setOnline(false);
    launchApp(phone);

    await submitCredentials('anna@example.com');

    expect(
      await screen.findByText('You are offline. Signing in needs a connection.'),
    ).toBeOnTheScreen();
  });

  it('offers a password reset by e-mail', async () => {
    const { email } = (await createTestCompany()).technician;
    launchApp(createTestPhone());

    await typeText('E-mail', email);
    await tapControls('Forgot password?', 'Send link');

    await screen.findByText('Check your inbox');
    expect(await listPasswordEmailRecipients()).toContain(email);
  });
});

describe('launching offline', () => {
  it('opens Home with the cached master data', async () => {
    const { phone } = await setUpReportForm();
    await enterAirplaneMode(phone);

    phone.clock.advanceTime(6 * DAY_MS);
    restartApp(phone);
    await tapControl('New report');

    expect(await screen.findByRole('button', { name: /Café Nord/ })).toBeOnTheScreen();
    expect(screen.getByText('Offline. Reports are saved on this phone.')).toBeOnTheScreen();
  });

  it('requires a connection after 7 days and continues once it is back', async () => {
    const { phone } = await setUpTechnician();
    await enterAirplaneMode(phone);

    phone.clock.advanceTime(8 * DAY_MS);
    restartApp(phone);
    expect(await screen.findByText('Go online to continue')).toBeOnTheScreen();

    leaveAirplaneMode(phone);
    expect(await screen.findByText('Hello, Anna')).toBeOnTheScreen();
  });
});

describe('with a pending report', () => {
  it('warns before signing out', async () => {
    await setUpPendingReport();

    await tapControls('Account', 'Sign out');

    expect(await screen.findByText(/1 report has not been uploaded yet/)).toBeOnTheScreen();
  });

  it('shows the next user neither the report nor a draft', async () => {
    const { phone, company } = await setUpPendingReport();
    const colleague = await company.addUser({ displayName: 'Ben Okafor' });
    await openReportForm(phone);
    await tapControls('Back', 'Account', 'Sign out', 'Sign out anyway');
    leaveAirplaneMode(phone);

    await submitCredentials(colleague.email);

    await screen.findByText('Hello, Ben');
    expect(screen.queryByText('Café Nord')).toBeNull();
    expect(screen.getByText('Up to date')).toBeOnTheScreen();
  });

  it('keeps it through a lapsed subscription and uploads it after renewal', async () => {
    const { phone, company } = await setUpPendingReport();

    await updateDocument('companies', company.id, { subscriptionActive: false });
    leaveAirplaneMode(phone);
    expect(await screen.findByText(/1 signed report is kept on this phone/)).toBeOnTheScreen();

    await updateDocument('companies', company.id, { subscriptionActive: true });
    await tapControl('Back to sign-in');
    await submitCredentials(company.technician.email);
    expect((await waitForVerifiedReport(company.id)).userId).toBe(company.technician.id);
  });
});

it('recovers from a render error with the draft intact', async () => {
  const { phone } = await setUpReportForm();
  await fillRequiredFields('1450');
  const errorLog = jest.spyOn(console, 'error').mockImplementation(() => {});
  phone.capture.SignaturePad = () => {
    throw new Error('Simulated render error');
  };

  await tapControls('Continue', 'Restart Brewslip', /Resume/);

  expect(await screen.findByLabelText('Counter reading')).toHaveDisplayValue('1450');
  errorLog.mockRestore();
});

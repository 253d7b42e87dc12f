import { act, fireEvent, screen } from '@testing-library/react-native';
import { ACTIVE_SCANNER_TEST_ID } from '../../../dev/fakes/fakeCaptureServices';
import { TEST_PASSWORD } from '../../support/emulatorAccounts';
import type { TestPhone } from './testPhone';

/** Waits for an enabled control named `name` and taps the topmost one. */
export async function tapControl(name: string | RegExp): Promise<void> {
  const controls = await screen.findAllByRole(/^(button|tab|radio|checkbox)$/, {
    name,
    disabled: false,
  });
  await act(async () => void fireEvent.press(controls[controls.length - 1]));
}

export async function tapControls(...names: (string | RegExp)[]): Promise<void> {
  for (const name of names) {
    await tapControl(name);
  }
}

export async function typeText(label: string, text: string): Promise<void> {
  const input = await screen.findByLabelText(label);
  await act(async () => void fireEvent.changeText(input, text));
}

export async function submitCredentials(email: string, password = TEST_PASSWORD): Promise<void> {
  await typeText('E-mail', email);
  await typeText('Password', password);
  await tapControl('Sign in');
}

export async function scanCode(phone: TestPhone, code: string): Promise<void> {
  await screen.findByTestId(ACTIVE_SCANNER_TEST_ID);
  phone.capture.scanCode(code);
}

export async function openReportForm(phone: TestPhone, code = 'M-00417'): Promise<void> {
  await tapControl('Scan');
  await scanCode(phone, code);
  await tapControl('Start report');
  await screen.findByLabelText('Counter reading');
}

export async function fillRequiredFields(counter: string): Promise<void> {
  await tapControl('Cleaning');
  await typeText('Counter reading', counter);
}

/** Continues from a valid form and gives the name and both signatures. */
export async function signReport(phone: TestPhone): Promise<void> {
  await tapControl('Continue');
  await typeText('Name of signer', 'Mia Petersen');
  phone.capture.drawSignature('Customer signature');
  phone.capture.drawSignature('Employee signature');
}

export async function signAndFinish(phone: TestPhone): Promise<void> {
  await signReport(phone);
  await tapControl('Finish');
  await screen.findByText('Report sealed');
}

export async function sealCleaningReport(phone: TestPhone, counter: string): Promise<void> {
  await openReportForm(phone);
  await fillRequiredFields(counter);
  await signAndFinish(phone);
}

/** Returns the element that holds a label together with its value. */
export async function findLabelledValue(label: string) {
  let element = await screen.findByText(label);
  do {
    element = element.parent ?? element;
  } while (element.parent && !(String(element.type) === 'View' && element.props.accessible));
  return element;
}

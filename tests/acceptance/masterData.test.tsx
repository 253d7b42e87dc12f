import { screen } from '@testing-library/react-native';
import type { User } from '../../src/domain/company/user';
import type { Machine } from '../../src/domain/masterData/machine';
import { listPasswordEmailRecipients } from '../support/emulatorAccounts';
import { listDocuments, readDocument } from '../support/emulatorDatabase';
import { setUpOffice } from './support/fixtures';
import { enterAirplaneMode } from './support/testPhone';
import { tapControl, tapControls, typeText } from './support/userActions';

describe('importing', () => {
  it('acceptance check 10: imports 9 of 10 machines and lists the duplicate code', async () => {
    const { phone, company } = await setUpOffice();
    const codes = ['A1', 'A2', 'A3', 'A4', 'A5', 'A6', 'A7', 'A8', 'A9', 'A3'];
    phone.documentPicker.queueDocument(
      'machines.csv',
      ['qrCode,customer', ...codes.map(code => `${code},Café Nord`)].join('\n'),
    );

    await tapControls('Menu', 'Machines', 'Import', 'Choose file', 'Import 9 rows');

    expect(await screen.findByText('9 machines imported')).toBeOnTheScreen();
    expect(screen.getByText(/^Row \d+$/)).toHaveTextContent('Row 11');
    const machines = await listDocuments<Machine>('machines', company.id);
    expect(machines.filter(machine => codes.includes(machine.qrCode))).toHaveLength(9);
  });

  it('uses a column that the manager maps by hand', async () => {
    const { phone } = await setUpOffice();
    phone.documentPicker.queueDocument('list.csv', 'Wer;PLZ;Ort\nHotel Adler;01067;Dresden');

    await tapControls(
      'Menu',
      'Customers',
      'Import',
      'Choose file',
      'Customer name: No column',
      /^Wer/,
      'Import 1 row',
      'Done',
    );

    expect(await screen.findByText('Hotel Adler')).toBeOnTheScreen();
  });

  it('refuses a file over 5 MB', async () => {
    const { phone } = await setUpOffice();
    phone.documentPicker.queueDocument('list.csv', new Uint8Array(5 * 1024 * 1024 + 1));

    await tapControls('Menu', 'Customers', 'Import', 'Choose file');

    expect(await screen.findByRole('alert')).toHaveTextContent(/larger than 5 MB/);
  });
});

describe('editing', () => {
  it('lists a new article with its price', async () => {
    await setUpOffice();

    await tapControls('Menu', 'Articles', 'Add article');
    await typeText('Name', 'Cocoa powder');
    await typeText('Price per unit (EUR)', '11,20');
    await tapControl('Save');

    expect(await screen.findByRole('button', { name: /Cocoa powder/ })).toHaveTextContent(
      /€11\.20/,
    );
  });

  it('proposes the next free code for a new machine', async () => {
    await setUpOffice();

    await tapControls('Menu', 'Machines', 'Add machine');

    expect(await screen.findByLabelText('Code')).toHaveDisplayValue('M-00418');
  });

  it('refuses a code that another machine has', async () => {
    await setUpOffice();
    await tapControls('Menu', 'Machines', 'Add machine', 'Customer: not chosen', 'Café Nord');

    await typeText('Code', 'M-00417');
    await tapControl('Save');

    expect(await screen.findByText('Another machine already has this code')).toBeOnTheScreen();
  });

  it('shows a move in the machine’s history', async () => {
    const { company } = await setUpOffice();
    await company.addCustomer({ name: 'Hotel Adler' });

    await tapControls(
      'Menu',
      'Machines',
      /^M-00417/,
      'Edit',
      'Customer: Café Nord',
      'Hotel Adler',
      'Save',
    );

    expect(
      await screen.findByText('Jana Holt moved M-00417 from Café Nord to Hotel Adler.'),
    ).toBeOnTheScreen();
  });

  it('deactivates a customer after a confirmation', async () => {
    const { customer } = await setUpOffice();

    await tapControls('Menu', 'Customers', 'Café Nord', 'Edit', 'Deactivate', 'Yes, deactivate');

    await screen.findByText('Café Nord deactivated');
    expect(await readDocument('customers', customer.id)).toMatchObject({ active: false });
  });

  it('asks before typed text is discarded', async () => {
    await setUpOffice();
    await tapControls('Menu', 'Customers', 'Add customer');
    await typeText('Name', 'Hotel Adler');

    await tapControls('Back', 'Keep editing');

    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Hotel Adler');
  });

  it('says that saving needs a connection', async () => {
    const { phone } = await setUpOffice();
    await tapControls('Menu', 'Customers', 'Add customer');
    await typeText('Name', 'Hotel Adler');
    await enterAirplaneMode(phone);

    await tapControl('Save');

    expect(await screen.findByRole('alert')).toHaveTextContent(/This needs a connection/);
  });

  it('saves the hourly rate', async () => {
    const { company } = await setUpOffice();

    await tapControls('Menu', 'Settings');
    await typeText('Hourly rate', '72,50');
    await tapControl('Save');

    await screen.findByText('Settings saved');
    expect(await readDocument('companies', company.id)).toMatchObject({ hourlyRate: 72.5 });
  });
});

it('prints labels for the selected machines only', async () => {
  const { phone, company, customer } = await setUpOffice();
  await company.addMachine({ customerId: customer.id, qrCode: 'M-00418' });

  await tapControls('Menu', 'Machines', /^Select M-00418/, 'Print labels');

  const [{ html }] = phone.pdfExporter.exportedDocuments;
  expect(html.match(/M-0041\d/g)).toEqual(['M-00418']);
});

it('sets the visit interval of a selection', async () => {
  const { company, customer } = await setUpOffice();
  await company.addMachine({ customerId: customer.id, qrCode: 'M-00418' });

  await tapControls(
    'Menu',
    'Visit planning',
    'Show all machines',
    'Select M-00418',
    'Select all 2',
    'Set interval',
  );
  await typeText('Days between visits', '14');
  await tapControl('Save interval');

  await screen.findByText('2 machines updated');
  expect(screen.getAllByText(/Every 14 days/)).toHaveLength(2);
});

describe('managing users', () => {
  it('sends an invited user the password e-mail', async () => {
    const { company } = await setUpOffice();
    const email = `ben.${company.id}@example.com`;

    await tapControls('Menu', 'Users', 'Invite user');
    await typeText('E-mail', email);
    await typeText('Name', 'Ben Okafor');
    await tapControl('Send invitation');

    expect(await screen.findByRole('button', { name: /Ben Okafor/ })).toBeOnTheScreen();
    expect(await listPasswordEmailRecipients()).toContain(email);
  });

  it('explains why the last manager cannot become a technician', async () => {
    const { company } = await setUpOffice();

    await tapControls('Menu', 'Users', /Jana Holt/, 'Role: Manager', /^Technician/, 'Save');

    expect(await screen.findByRole('alert')).toHaveTextContent(/manager/);
    expect(await readDocument<User>('users', company.manager.id)).toMatchObject({
      role: 'manager',
    });
  });
});

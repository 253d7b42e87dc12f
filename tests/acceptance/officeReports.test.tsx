import { screen, waitFor } from '@testing-library/react-native';
import type { BillingStatement } from '../../src/domain/billing/statement';
import { buildDeliveryLine } from '../support/builders';
import { updateDocument } from '../support/emulatorDatabase';
import { parseCsvRecords } from '../support/parseCsv';
import {
  createCompanyWithThreeReports,
  getTimeDaysAgo,
  submitRecentReports,
} from '../support/recentReports';
import { setUpOffice, waitForDocuments } from './support/fixtures';
import { launchSignedIn } from './support/testPhone';
import { tapControl, tapControls, typeText } from './support/userActions';

describe('with three reports from two technicians', () => {
  let fixture: Awaited<ReturnType<typeof createCompanyWithThreeReports>>;

  beforeAll(async () => {
    fixture = await createCompanyWithThreeReports();
  });

  it('acceptance check 9: shares one technician’s rows as CSV, with goods and minutes', async () => {
    const { fileSharing } = await launchSignedIn(fixture.company.manager);

    await tapControls(
      'See all reports',
      'Technician: All technicians',
      'Anna Weber',
      'Export',
      'CSV',
    );

    await waitFor(() => expect(fileSharing.sharedFiles).toHaveLength(1));
    expect(parseCsvRecords(fileSharing.sharedFiles[0].content)).toMatchObject([
      { Technician: 'Anna Weber', Minutes: '45', 'Delivered goods': '200 pcs Cups' },
      { Technician: 'Anna Weber', Minutes: '30', 'Delivered goods': '2.5 kg Espresso beans' },
    ]);
  });

  it('opens the filtered list from a count on the overview', async () => {
    await launchSignedIn(fixture.company.manager);

    await tapControl('Ben Okafor: 1');

    expect(await screen.findByText('1 report · 30 min · 150 units sold')).toBeOnTheScreen();
  });

  it('exports in the order of the chosen column', async () => {
    const { fileSharing } = await launchSignedIn(fixture.company.manager);

    await tapControls('See all reports', /^Sort order/, 'Units sold', 'Export', 'CSV');

    await waitFor(() => expect(fileSharing.sharedFiles).toHaveLength(1));
    const records = parseCsvRecords(fileSharing.sharedFiles[0].content);
    expect(records.map(record => record['Units sold'])).toEqual(['250', '150', '']);
  });

  it('keeps the units of delivered goods apart in the analysis', async () => {
    await launchSignedIn(fixture.company.manager);

    await tapControl('Analysis');

    expect(await screen.findByText('1:15 h · 200 pcs, 2.5 kg')).toBeOnTheScreen();
  });
});

it('shows a new report arriving with its verification', async () => {
  const fixture = await setUpOffice();
  await screen.findByText('First steps');

  await submitRecentReports(fixture, fixture.company.technician, [{}]);
  await tapControl(/· Anna Weber/);

  expect(await screen.findByText('Unchanged since it was signed')).toBeOnTheScreen();
});

it('keeps the signed name in the detail and the PDF after the customer is renamed', async () => {
  const { phone, customer } = await setUpOffice({});
  await updateDocument('customers', customer.id, { name: 'Café Süd', serverUpdatedAt: Date.now() });

  await tapControls(/· Anna Weber/, 'Share', 'PDF');

  await waitFor(() => expect(phone.pdfExporter.exportedDocuments).toHaveLength(1));
  expect(phone.pdfExporter.exportedDocuments[0].html).toContain('Café Nord');
  expect(screen.queryByText('Café Süd')).toBeNull();
});

it('resolves a fault and records the note in the audit trail', async () => {
  await setUpOffice({
    startAt: getTimeDaysAgo(400),
    lightingOk: false,
    lightingNote: 'Tube flickers',
  });

  await tapControls(/Menu/, /Needs attention/, /^Resolve/);
  await typeText('Note', 'Tube ordered');
  await tapControl('Mark as resolved');
  await screen.findByText('Marked as resolved');
  expect(await screen.findByText('Nothing needs attention')).toBeOnTheScreen();

  await tapControl('View: Audit trail');
  expect(
    await screen.findByText(/Jana Holt resolved “Lighting fault”.*Tube ordered/),
  ).toBeOnTheScreen();
});

it('keeps a voided report readable with its reason', async () => {
  await setUpOffice({ remarks: 'Milk hose replaced' });

  await tapControls(/· Anna Weber/, 'Void report');
  await typeText('Reason', 'Duplicate');
  await tapControl('Void this report');

  await screen.findByText('Report voided');
  expect(await screen.findByText('Duplicate')).toBeOnTheScreen();
  expect(screen.getByText('Milk hose replaced')).toBeOnTheScreen();
});

it('bills a customer from the preview', async () => {
  // 30 minutes at 60.00 an hour plus 2.5 kg at 18.90.
  const { company } = await setUpOffice({ deliveryLines: [buildDeliveryLine()] });

  await tapControls(/Menu/, 'Billing', /€77\.25/, 'Create statement', 'Create');

  expect(await screen.findByText('S-000001')).toBeOnTheScreen();
  expect(await waitForDocuments<BillingStatement>('billingStatements', company.id)).toMatchObject([
    { totalCents: 7725 },
  ]);
});

it('shows a missing price and offers no statement for its report', async () => {
  await setUpOffice({ deliveryLines: [buildDeliveryLine({ unitPrice: null })] });

  await tapControls(/Menu/, 'Billing', /Price missing on 1 report/);

  expect(await screen.findByText('Price missing')).toBeOnTheScreen();
  expect(screen.queryByText('Create statement')).toBeNull();
});

it('counts overlapping visits once in the hours', async () => {
  await setUpOffice({ startAt: getTimeDaysAgo(2, 9) }, { startAt: getTimeDaysAgo(2, 9.25) });

  await tapControl(/Hours on site/);

  expect(await screen.findByRole('button', { name: /10:00–10:45/ })).toHaveTextContent(
    /45 min2 visits/,
  );
});

import type { Machine } from '../../../src/domain/masterData/machine';
import { buildCustomer, buildMachine } from '../../support/builders';
import { matchRowError, previewImport } from './importPreview';

const CUSTOMERS = [
  buildCustomer({ id: 'diner', name: "Joe's Diner", customerNumber: 'K-1' }),
  buildCustomer({ id: 'kiel', name: 'Nord', postcode: '24103', customerNumber: 'K-2' }),
  buildCustomer({ id: 'hamburg', name: 'Nord', postcode: '20359', customerNumber: 'K-2' }),
];

function previewMachines(content: string, storedFields?: Partial<Machine>) {
  const machines = storedFields
    ? [buildMachine({ qrCode: 'M1', customerId: 'kiel', ...storedFields })]
    : [];
  return previewImport('machines', content, machines, CUSTOMERS);
}

describe('importing machines', () => {
  it('refuses a name and a number of different customers', () => {
    expect(previewMachines('Code;Kd.-Nr.;Kunde\nM1;K-1;Nord').rowErrors).toEqual([
      matchRowError(2, 'different customers'),
    ]);
  });

  it('reads thousands in a counter column that also has a fraction', () => {
    const content = 'Code;Kd.-Nr.;Zählerstand\nM1;K-1;12.000\nM2;K-1;15.5';

    expect(previewMachines(content).records).toMatchObject([{ lastCounter: 12_000 }]);
  });

  it('keeps codes and serial numbers that resemble numbers or dates', () => {
    const content =
      'qrCode,serial,customerNumber\n00417,12E3,K-1\n417,1-2,K-1\n9,56022484085662558554,K-1';

    expect(previewMachines(content).records).toMatchObject([
      { qrCode: '00417', serial: '12E3' },
      { qrCode: '417', serial: '1-2' },
      { qrCode: '9', serial: '56022484085662558554' },
    ]);
  });

  it.each([
    ['number', 'Code;Kundennummer\nM1;K-1', 'diner'],
    ['id', 'qrCode;customerId\nM1;kiel', 'kiel'],
    ['name in another spelling', 'Code;Kunde\nM1;JOE’S  diner', 'diner'],
    ['name with an extra accent', 'Code;Kunde\nM1;Joe’s Dîner', 'diner'],
    ['name and postcode', 'Code;Kunde;PLZ\nM1;Nord;20359', 'hamburg'],
    ['shared number and postcode', 'Code;Kd.-Nr.;Kunde;PLZ\nM1;K-2;Nord;24103', 'kiel'],
  ])('finds the customer by %s', (_, content, customerId) => {
    expect(previewMachines(content).records).toMatchObject([{ customerId }]);
  });

  it.each([
    ['an unknown name', 'M1;Süd;', 'Unknown customer: “Süd”'],
    ['an unknown postcode', 'M1;Nord;80331', 'Unknown customer: “Nord”, postcode “80331”'],
    ['an ambiguous name', 'M1;Nord;', 'Ambiguous customer: 2 customers match “Nord”'],
    ['no customer', 'M1;;', 'needs its customer’s name or number'],
    ['no code', ';Nord;24103', 'QR code is missing'],
  ])('skips a new machine with %s', (_, row, expectedMessage) => {
    expect(previewMachines(`Code;Kunde;PLZ\n${row}`).rowErrors).toEqual([
      matchRowError(2, expectedMessage),
    ]);
  });

  it('keeps the current customer when it fits an ambiguous name', () => {
    expect(previewMachines('Code;Kunde\nM1;Nord', { customerId: 'hamburg' }).statuses).toEqual([
      'unchanged',
    ]);
  });

  it('updates a stored machine from a list without customers', () => {
    const { changes } = previewMachines('Code;Standort\nM1;Foyer', { location: 'Kitchen' });

    expect(changes[0].changedFields).toEqual({ location: 'Foyer' });
  });

  it('sets the opening counter of a machine without a visit', () => {
    const { changes } = previewMachines('Code;Zählerstand\nM1;12.500', { lastVisitAt: null });

    expect(changes[0].changedFields).toEqual({ openingCounter: 12_500, lastCounter: 12_500 });
  });

  it('ignores the counter of a machine that has a visit', () => {
    const visitFields = { lastVisitAt: Date.now(), lastCounter: 1450 };

    expect(previewMachines('Code;Zählerstand\nM1;1200', visitFields).statuses).toEqual([
      'unchanged',
    ]);
  });

  it.each(['-5', '12,5', '1000000000'])('skips a row with the counter %s', counter => {
    const { rowErrors } = previewMachines(`Code;Kd.-Nr.;Zählerstand\nM1;K-1;${counter}`);

    expect(rowErrors).toEqual([matchRowError(2, 'Counter reading: Enter a whole number')]);
  });
});

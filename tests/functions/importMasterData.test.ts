import { UserFacingError } from '../../src/core/errors/userMessage';
import type { Customer } from '../../src/domain/masterData/customer';
import { deriveMachineId } from '../../src/domain/masterData/machine';
import { DAY_MS } from '../../src/domain/time/localTime';
import { listDocuments, readDocument } from '../support/emulatorDatabase';
import { createCompanyWithMachine } from '../support/testCompany';
import { createAdministrationFixture } from './administrationClient';
import { buildWorkbook, matchRowError } from './import/importPreview';

const CUSTOMER_FILE = 'Name;PLZ;Ort\nCafé Müller;80331;München';
const UNKNOWN_HEADER_FILE = 'Betrieb;Ort\nNord;Kiel';

describe('importMasterData', () => {
  it('imports 9 of 10 machines when one repeats a code', async () => {
    const { company, importFile } = await createAdministrationFixture();
    await company.addCustomer({ name: 'Nord' });
    const rows = [1, 2, 3, 4, 5, 6, 3, 7, 8, 9].map(number => `M-${number},Nord`);

    const result = await importFile('machines', ['qrCode,customer', ...rows].join('\n'));

    expect(result).toMatchObject({
      createdCount: 9,
      rowErrors: [matchRowError(8, 'Duplicate QR code: row 4')],
    });
    expect(await listDocuments('machines', company.id)).toHaveLength(9);
  });

  it('stores a machine from a workbook under the id that a scan derives', async () => {
    const { company, importFile } = await createAdministrationFixture();
    const customer = await company.addCustomer({ name: 'Nord' });
    const rows = [
      ['QR-Code', 'Kunde', 'Zählerstand'],
      ['00417', 'Nord', 1200],
    ];

    await importFile('machines', buildWorkbook({ Maschinen: rows }));

    expect(await readDocument('machines', deriveMachineId(company.id, '00417'))).toMatchObject({
      companyId: company.id,
      customerId: customer.id,
      createdBy: company.manager.id,
      active: true,
      openingCounter: 1200,
      lastCounter: 1200,
      serverUpdatedAt: expect.any(Number),
    });
  });

  it('writes nothing in a dry run', async () => {
    const { company, importFile } = await createAdministrationFixture();

    const preview = await importFile('customers', CUSTOMER_FILE, { dryRun: true });

    expect(preview).toMatchObject({ createdCount: 1, previewRows: [{ title: 'Café Müller' }] });
    expect(await listDocuments('customers', company.id)).toEqual([]);
  });

  it('returns the columns of a file whose required column is not recognised', async () => {
    const { importFile } = await createAdministrationFixture();

    expect(await importFile('customers', UNKNOWN_HEADER_FILE, { dryRun: true })).toMatchObject({
      columns: [
        { index: 0, header: 'Betrieb', sampleValues: ['Nord'] },
        { index: 1, header: 'Ort', sampleValues: ['Kiel'] },
      ],
      columnMapping: { city: 1 },
      missingFields: [{ name: 'name', label: 'Customer name', required: true }],
    });
  });

  it('imports with a corrected mapping', async () => {
    const { company, importFile } = await createAdministrationFixture();

    await importFile('customers', UNKNOWN_HEADER_FILE, { columnMapping: { name: 0 } });

    expect(await listDocuments('customers', company.id)).toMatchObject([
      { name: 'Nord', city: null },
    ]);
  });

  it.each([
    ['an unclosed quote', 'Name\nNord\n"Süd\nOst', undefined],
    ['a missing required column', UNKNOWN_HEADER_FILE, undefined],
    ['a mapping to a column that does not exist', CUSTOMER_FILE, { name: 0, city: 9 }],
  ])('refuses %s and writes nothing', async (_, content, columnMapping) => {
    const { company, importFile } = await createAdministrationFixture();

    await expect(importFile('customers', content, { columnMapping })).rejects.toThrow(
      UserFacingError,
    );
    expect(await listDocuments('customers', company.id)).toEqual([]);
  });

  it('changes nothing when the list is imported again in other encodings', async () => {
    const { company, importFile } = await createAdministrationFixture();
    await importFile('customers', CUSTOMER_FILE);
    const [customer] = await listDocuments('customers', company.id);

    await importFile('customers', Buffer.from(CUSTOMER_FILE, 'latin1'));
    await importFile('customers', `\uFEFF${CUSTOMER_FILE}`);
    await importFile('customers', Buffer.from(`\uFEFF${CUSTOMER_FILE}`, 'utf16le'));

    expect(await listDocuments('customers', company.id)).toEqual([customer]);
  });

  it('advances both update times of a record that a device dated in the future', async () => {
    const { company, importFile } = await createAdministrationFixture();
    const times = { updatedAt: Date.now() + DAY_MS, serverUpdatedAt: Date.now() - DAY_MS };
    await company.addCustomer({ name: 'Café Müller', postcode: '80331', ...times });

    await importFile('customers', CUSTOMER_FILE);

    const [customer] = await listDocuments<Customer>('customers', company.id);
    expect(customer.updatedAt).toBeGreaterThan(times.updatedAt);
    expect(customer.serverUpdatedAt).toBeGreaterThan(times.serverUpdatedAt);
  });

  it('audits an import', async () => {
    const { company, importFile, listAuditEntries } = await createAdministrationFixture();

    await importFile('customers', CUSTOMER_FILE, { fileName: 'Kunden.csv' });

    expect(await listAuditEntries()).toMatchObject([
      {
        action: 'masterDataImported',
        userId: company.manager.id,
        details: {
          entityType: 'customers',
          fileName: 'Kunden.csv',
          createdCount: 1,
          updatedCount: 0,
        },
      },
    ]);
  });

  it('audits a move once when two imports make it', async () => {
    const { company, importFile, listAuditEntries } = await createAdministrationFixture();
    const { id: customerId } = await company.addCustomer({ name: 'Nord' });
    const machine = await company.addMachine({ qrCode: 'M1', customerId });
    await company.addCustomer({ name: 'Süd' });
    const content = 'Code;Kunde\nM1;Süd';

    await Promise.all([importFile('machines', content), importFile('machines', content)]);

    const entries = await listAuditEntries();
    expect(entries.filter(entry => entry.action === 'machineReassigned')).toMatchObject([
      { targetId: machine.id, details: { previousCustomerName: 'Nord', customerName: 'Süd' } },
    ]);
  });

  it('creates each record once when a file is imported twice at the same time', async () => {
    const { company, importFile } = await createAdministrationFixture();
    const names = Array.from({ length: 600 }, (_, index) => `Customer ${index}`);
    const content = ['Name', ...names].join('\n');

    const [first, second] = await Promise.all([
      importFile('customers', content),
      importFile('customers', content),
    ]);

    expect(first.createdCount + second.createdCount).toBe(600);
    expect(await listDocuments('customers', company.id)).toHaveLength(600);
  });

  it('leaves the machine with the same code in another company alone', async () => {
    const { machine } = await createCompanyWithMachine({ qrCode: 'M1' });
    const { company, importFile } = await createAdministrationFixture();
    await company.addCustomer({ name: 'Nord' });

    const result = await importFile('machines', 'Code;Kunde;Modell\nM1;Nord;Jura X8');

    expect(result.createdCount).toBe(1);
    expect(await readDocument('machines', machine.id)).toEqual(machine);
  });

  it('does not find the customer of another company', async () => {
    const { customer } = await createCompanyWithMachine();
    const { importFile } = await createAdministrationFixture();

    const result = await importFile('machines', `qrCode;customerId\nM1;${customer.id}`);

    expect(result.rowErrors).toEqual([matchRowError(2, 'Unknown customer')]);
  });
});

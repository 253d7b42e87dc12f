import { writeCsv } from '../../../src/domain/export/csvWriter';
import type { ExportTable } from '../../../src/domain/export/exportTable';
import {
  buildImportTemplate,
  buildMasterDataTable,
} from '../../../src/domain/export/masterDataTables';
import { encodeWorkbook } from '../../../src/domain/export/xlsxWorkbook';
import { createColumnRecognizer } from '../../../src/domain/import/columnRecognition';
import { ENTITY_TYPES } from '../../../src/domain/masterData/entityTypes';
import {
  buildActivityType,
  buildArticle,
  buildCustomer,
  buildMachine,
} from '../../support/builders';
import { indexCustomers, previewImport } from './importPreview';

const CUSTOMERS = [
  buildCustomer({ id: 'dresden', postcode: '01067', contactPhone: '+49 30 123456' }),
  buildCustomer({ id: 'no-postcode', street: 'Hof 2; "Haus B"\nEingang 3', active: false }),
  buildCustomer({ name: '<b>Nord</b> & Söhne', customerNumber: '007', contactName: "'=1+1" }),
];
const CUSTOMERS_BY_ID = indexCustomers(CUSTOMERS);

const RECORDS = {
  customers: CUSTOMERS,
  machines: [
    buildMachine({ qrCode: '00417', serial: '12E3', customerId: 'dresden', lastCounter: 1200 }),
    buildMachine({ qrCode: '417', serial: '1-2', customerId: 'no-postcode', active: false }),
    buildMachine({ serial: '56022484085662558554', customerId: 'dresden', visitIntervalDays: 14 }),
  ],
  articles: [
    buildArticle({ articleNumber: '0010', price: 1.234 }),
    buildArticle({ name: '- Cups', price: null, active: false }),
  ],
  activityTypes: [buildActivityType(), buildActivityType({ label: '=1+1', active: false })],
};

describe.each([
  ['English CSV', (table: ExportTable) => writeCsv(table, 'en-US')],
  ['German CSV', (table: ExportTable) => writeCsv(table, 'de-DE')],
  ['XLSX', (table: ExportTable) => Buffer.from(encodeWorkbook([table]), 'base64')],
])('an export as %s', (_, writeFile) => {
  it.each(ENTITY_TYPES)('of %s imports again unchanged', entityType => {
    const records = RECORDS[entityType];
    const file = writeFile(buildMasterDataTable(entityType, records, CUSTOMERS_BY_ID));

    const { statuses } = previewImport(entityType, file, records, CUSTOMERS);

    expect(statuses).toEqual(records.map(() => 'unchanged'));
  });

  it.each(ENTITY_TYPES)('of %s restores every value in an empty list', entityType => {
    const table = buildMasterDataTable(entityType, RECORDS[entityType], CUSTOMERS_BY_ID);

    const { records } = previewImport(entityType, writeFile(table), [], CUSTOMERS);

    expect(buildMasterDataTable(entityType, records, CUSTOMERS_BY_ID)).toEqual(table);
  });

  it('of customers that share name and postcode imports again unchanged', () => {
    const branches = ['Markt 1', 'Hafen 2'].map(street =>
      buildCustomer({ postcode: '24103', street }),
    );
    const file = writeFile(buildMasterDataTable('customers', branches, new Map()));

    const { statuses } = previewImport('customers', file, [...branches].reverse());

    expect(statuses).toEqual(['unchanged', 'unchanged']);
  });
});

it.each(ENTITY_TYPES)('recognises every column of the template for %s', entityType => {
  const headers = buildImportTemplate(entityType).columns.map(column => column.header);

  const columnMapping = createColumnRecognizer(entityType)(headers);

  expect(Object.values(columnMapping)).toEqual([...headers.keys()]);
});

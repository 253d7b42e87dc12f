import { MAX_IMPORT_FILE_BYTES } from '../../../src/domain/requests/importMasterData';
import { SAMPLE_IMAGE_BASE64 } from '../../support/builders';
import { matchRowError, previewImport } from './importPreview';

const CLEAN_FILE = 'Name;PLZ;Ort\nCafé Müller;80331;München\n';
const EXPECTED_CUSTOMER = { name: 'Café Müller', postcode: '80331', city: 'München' };

function buildCustomerList(rowCount: number, lineEnd = '\n'): string {
  const names = Array.from({ length: rowCount }, (_, index) => `Customer ${index}`);
  return ['Name', ...names].join(lineEnd);
}

describe('reading CSV', () => {
  it.each([
    ['Windows-1252', Buffer.from(CLEAN_FILE, 'latin1')],
    ['UTF-8', Buffer.from(CLEAN_FILE)],
    ['UTF-8 with a byte order mark', Buffer.from(`\uFEFF${CLEAN_FILE}`)],
    ['UTF-16LE', Buffer.from(`\uFEFF${CLEAN_FILE}`, 'utf16le')],
    ['UTF-16BE', Buffer.from(`\uFEFF${CLEAN_FILE}`, 'utf16le').swap16()],
  ])('decodes %s', (_, content) => {
    expect(previewImport('customers', content).records).toMatchObject([EXPECTED_CUSTOMER]);
  });

  it('decodes an accent that follows 200 KB of ASCII', () => {
    const content = `Name;Notes\nNord;${'x'.repeat(250_000)}\nCafé;`;

    expect(previewImport('customers', content).records[1].name).toBe('Café');
  });

  it.each([
    ['commas', CLEAN_FILE.replaceAll(';', ',')],
    ['tabs', CLEAN_FILE.replaceAll(';', '\t')],
    ['spaces around values', CLEAN_FILE.replaceAll(';', ' ; ')],
    ['CRLF line ends', CLEAN_FILE.replaceAll('\n', '\r\n')],
    ['CR line ends', CLEAN_FILE.replaceAll('\n', '\r')],
    ['decomposed accents', CLEAN_FILE.normalize('NFD')],
    ['a title', `Kunden, Stand 1. Mai, Süd\n\n${CLEAN_FILE}`],
    ['a sep= line', `sep=;\n${CLEAN_FILE}`],
    ['empty rows', CLEAN_FILE.replaceAll('\n', '\n;;\n\n')],
    ['a repeated header', `${CLEAN_FILE}Name;PLZ;Ort\n`],
    ['reordered columns', 'Ort;Name;PLZ\nMünchen;Café Müller;80331'],
    ['another letter case', 'NAME;plz;oRT\nCafé Müller;80331;München'],
    ['field names as headers', 'name,postcode,city\nCafé Müller,80331,München'],
    ['an unknown column', 'Tour;Firma;Postleitzahl;Stadt\n3;Café Müller;80331;München'],
    ['a text formula', 'Name;PLZ;Ort\nCafé Müller;="80331";München'],
  ])('gives the clean result for a file with %s', (_, content) => {
    expect(previewImport('customers', content)).toMatchObject({
      records: [EXPECTED_CUSTOMER],
      rowErrors: [],
    });
  });

  it.each(['Kunden-Nr.', 'KUNDENNUMMER', 'customer_no', 'customerNumber', 'Customer #'])(
    'recognises the header %s',
    header => {
      const { columnMapping } = previewImport('customers', `Name;${header}\nNord;7`);

      expect(columnMapping).toEqual({ name: 0, customerNumber: 1 });
    },
  );

  it('keeps the commas in a single column', () => {
    const { records } = previewImport('customers', 'Name\nMüller, Hans');

    expect(records).toMatchObject([{ name: 'Müller, Hans' }]);
  });

  it('does not take a value that resembles a header for the header', () => {
    const { columns } = previewImport('customers', 'Betrieb;Zustand\nNord;neu\nSüd;aktiv\nOst;neu');

    expect(columns.map(column => column.header)).toEqual(['Betrieb', 'Zustand']);
  });

  it('numbers rows as Excel shows them', () => {
    const content = 'sep=;\nKunden\n\nName;Straße\nNord;"Hof 2\nHaus B"\n\n;Markt 1';

    expect(previewImport('customers', content).rowErrors).toEqual([
      { rowNumber: 6, message: 'Customer name is missing.' },
    ]);
  });

  it('skips a row with an unquoted separator', () => {
    const { rowErrors } = previewImport('customers', 'Name,City\nSmith, Sons,Leeds');

    expect(rowErrors).toEqual([matchRowError(2, 'more values than there are column headings')]);
  });

  it.each([
    ['5,60225E+19', 'Excel shortened this value'],
    ['#NV', 'formula error'],
  ])('skips a row with the damaged value %s', (value, expectedMessage) => {
    const { rowErrors } = previewImport('customers', `Name;Kundennummer\nNord;${value}`);

    expect(rowErrors).toEqual([matchRowError(2, expectedMessage)]);
  });

  it('does not count empty rows towards the row limit', () => {
    expect(previewImport('customers', buildCustomerList(5000, '\n\n')).records).toHaveLength(5000);
  });

  it.each([
    ['an unclosed quote', 'Name;Ort\nNord;Kiel\n"Süd;Ulm\nOst;Jena', 'quotation mark in row 3'],
    ['a PDF', '%PDF-1.7\n1 0 obj\n<< /Type /Catalog >>', 'is a PDF'],
    ['an image', Buffer.from(SAMPLE_IMAGE_BASE64, 'base64'), 'not a CSV or XLSX file'],
    ['5,001 rows', buildCustomerList(5001), 'more than 5,000 rows'],
    ['an oversized file', 'x'.repeat(MAX_IMPORT_FILE_BYTES + 1), 'larger than 5 MB'],
    ['an empty file', '', 'is empty'],
    ['a header without rows', 'Name;Ort\n', 'no rows below'],
  ])('refuses %s and names the cause', (_, content, expectedMessage) => {
    expect(() => previewImport('customers', content)).toThrow(expectedMessage);
  });
});

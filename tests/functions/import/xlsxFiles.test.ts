import { readFileSync } from 'node:fs';
import path from 'node:path';
import { utils } from 'xlsx';
import { buildWorkbook, matchRowError, previewImport } from './importPreview';

function readFixture(fileName: string): Buffer {
  return readFileSync(path.join(__dirname, '../../fixtures/import', fileName));
}

function previewCustomerNumber(cell: unknown) {
  const rows = [
    ['Name', 'Customer number'],
    ['Nord', cell],
  ];
  return previewImport('customers', buildWorkbook({ List: rows }));
}

describe('reading XLSX', () => {
  it('reads a workbook that LibreOffice saved', () => {
    expect(previewImport('articles', readFixture('articles-libreoffice.xlsx'))).toMatchObject({
      records: [
        { articleNumber: '1001', name: 'Espressobohnen', unit: 'kg', price: 18.9 },
        { articleNumber: '1002', name: 'Rührstäbchen', unit: 'Stk', price: 1.234 },
      ],
      rowErrors: [],
    });
  });

  it.each([
    [{ t: 'n', v: 1067, z: '00000' }, '01067'],
    [{ t: 'n', v: 42, z: '"K-"0000' }, 'K-0042'],
    [{ t: 'n', v: 80331, z: '#,##0.00' }, '80331'],
    [123456789012345, '123456789012345'],
    [{ t: 'n', v: 7, f: '3+4' }, '7'],
    ['00417', '00417'],
  ])('reads the cell %j as the identifier %s', (cell, customerNumber) => {
    expect(previewCustomerNumber(cell).records).toMatchObject([{ customerNumber }]);
  });

  it.each([
    ['a date', { t: 'n', v: 46_054, z: 'd-mmm' }, 'as the date “1-Feb”'],
    ['a number of 20 digits', 5.60224840856625e19, 'first 15 digits'],
    ['an error', { t: 'e', v: 0x2a }, 'formula error #N/A'],
    ['a formula without a result', { t: 'n', f: '3+4' }, 'has no result'],
  ])('skips a row whose identifier is %s', (_, cell, expectedMessage) => {
    expect(previewCustomerNumber(cell).rowErrors).toEqual([matchRowError(2, expectedMessage)]);
  });

  it('reports the row numbers of a table that does not start at A1', () => {
    const rows = [[], [], [null, 'Kundenliste'], [], [null, 'Name', 'Ort'], [null, null, 'Kiel']];

    const { rowErrors } = previewImport('customers', buildWorkbook({ List: rows }));

    expect(rowErrors).toEqual([matchRowError(6, 'Customer name is missing')]);
  });

  it('reads the sheet whose headers fit the entity type', () => {
    const workbook = buildWorkbook({
      Kunden: [
        ['Name', 'PLZ'],
        ['Nord', '24103'],
      ],
      Artikel: [
        ['Name', 'Preis'],
        ['Milch', 2],
      ],
    });

    expect(previewImport('articles', workbook).sheetName).toBe('Artikel');
  });

  it('applies a merged cell to each of its rows', () => {
    const sheet = utils.aoa_to_sheet([['Name', 'Ort'], ['Nord', 'Kiel'], ['Süd']]);
    sheet['!merges'] = [utils.decode_range('B2:B3')];

    const { records } = previewImport('customers', buildWorkbook({ List: sheet }));

    expect(records.map(customer => customer.city)).toEqual(['Kiel', 'Kiel']);
  });

  it('refuses 5,001 rows', () => {
    const rows = Array.from({ length: 5001 }, (_, index) => [`Customer ${index}`]);
    const workbook = buildWorkbook({ List: [['Name'], ...rows] });

    expect(() => previewImport('customers', workbook)).toThrow('more than 5,000 rows');
  });

  it('refuses a small workbook that inflates to 200 MB', () => {
    const workbook = readFixture('inflates-to-200-mb.xlsx');

    expect(() => previewImport('customers', workbook)).toThrow('more than 20 MB once unpacked');
  });

  it('refuses a truncated workbook', () => {
    const workbook = readFixture('articles-libreoffice.xlsx').subarray(0, 2000);

    expect(() => previewImport('articles', workbook)).toThrow('damaged');
  });
});

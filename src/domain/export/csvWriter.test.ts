import { toWallClockDate } from '../time/localTime';
import { writeCsv } from './csvWriter';
import { createExportTable, type CellValue, type ColumnType } from './exportTable';

function writeCell(type: ColumnType, value: CellValue, locale = 'en-GB'): string {
  const table = createExportTable('Test', [{ header: 'A', type, getValue: () => value }], [null]);
  return writeCsv(table, locale).split('\r\n')[1];
}

const ARTICLE_TABLE = createExportTable(
  'Articles',
  [
    { header: 'Name', type: 'text', getValue: row => row.name },
    { header: 'Quantity', type: 'number', getValue: row => row.quantity },
  ],
  [{ name: 'Crème', quantity: 1234.5 }],
);

describe('writeCsv', () => {
  it.each([
    ['en-US', '\uFEFFName,Quantity\r\nCrème,1234.5\r\n'],
    ['de-DE', '\uFEFFName;Quantity\r\nCrème;1234,5\r\n'],
    ['fr', '\uFEFFName;Quantity\r\nCrème;1234,5\r\n'],
    ['de-CH', '\uFEFFName;Quantity\r\nCrème;1234.5\r\n'],
  ])('uses the separator and decimal mark of %s', (locale, expectedText) => {
    expect(writeCsv(ARTICLE_TABLE, locale)).toBe(expectedText);
  });

  it.each(['=1+1', '- descaled', '+49 30 123456', '@home'])('escapes the formula %s', text => {
    expect(writeCell('text', text)).toBe(`'${text}`);
  });

  it('escapes a multi-line formula', () => {
    expect(writeCell('text', '- descaled\n- refilled')).toBe('"\'- descaled\n- refilled"');
  });

  it('leaves a negative amount with a decimal comma unescaped', () => {
    expect(writeCell('money', -12.5, 'de-DE')).toBe('-12,50');
  });

  it('pads a price with three decimals to four', () => {
    expect(writeCell('money', 1.234)).toBe('1.2340');
  });

  it('removes the binary error of a sum', () => {
    expect(writeCell('number', 0.1 + 0.2)).toBe('0.3');
  });

  it.each([
    ['date', '2026-11-01'],
    ['dateTime', '2026-11-01 00:30'],
    ['time', '00:30'],
  ] as const)('writes the wall-clock time in a %s column', (type, expectedText) => {
    const visitStart = toWallClockDate(Date.parse('2026-10-31T23:30:00Z'), 60);

    expect(writeCell(type, visitStart)).toBe(expectedText);
  });
});

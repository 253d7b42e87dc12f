import { read } from 'xlsx';
import { toWallClockDate } from '../time/localTime';
import { createExportTable, type CellValue, type ColumnType } from './exportTable';
import { writeXlsx } from './xlsxWriter';

function buildTable(type: ColumnType, values: CellValue[], name = 'Test') {
  return createExportTable(name, [{ header: 'A', type, getValue: value => value }], values);
}

async function writeAndReadSheet(type: ColumnType, ...values: CellValue[]) {
  const base64 = await writeXlsx([buildTable(type, values)]);
  return read(base64, { type: 'base64', cellStyles: true }).Sheets.Test;
}

async function writeAndReadSheetNames(...names: string[]): Promise<string[]> {
  const base64 = await writeXlsx(names.map(name => buildTable('text', [], name)));
  return read(base64, { type: 'base64' }).SheetNames;
}

describe('writeXlsx', () => {
  it.each(['=1+1', '00417', '+49 30 123456', '- descaled\n- refilled', '<b>Nord</b> & Söhne'])(
    'writes %j as a text cell',
    async text => {
      const sheet = await writeAndReadSheet('text', text);

      expect(sheet.A2).toMatchObject({ t: 's', v: text });
    },
  );

  it('writes an amount as a number cell', async () => {
    const sheet = await writeAndReadSheet('money', -12.5);

    expect(sheet.A2).toMatchObject({ t: 'n', v: -12.5 });
  });

  it.each([
    ['date', 46_327, '2026-11-01'],
    ['dateTime', 46_327 + 1 / 48, '2026-11-01 00:30'],
    ['time', 1 / 48, '00:30'],
  ] as const)(
    'writes the wall-clock time as a %s cell',
    async (type, expectedSerial, expectedText) => {
      const visitStart = toWallClockDate(Date.parse('2026-10-31T23:30:00Z'), 60);

      const sheet = await writeAndReadSheet(type, visitStart);

      expect(sheet.A2).toMatchObject({
        t: 'n',
        v: expect.closeTo(expectedSerial, 8),
        w: expectedText,
      });
    },
  );

  it('writes no cell for null', async () => {
    const sheet = await writeAndReadSheet('money', null);

    expect(sheet.A2).toBeUndefined();
  });

  it('sets a filter over all rows', async () => {
    const sheet = await writeAndReadSheet('number', 1, 2);

    expect(sheet['!autofilter']).toEqual({ ref: 'A1:A3' });
  });

  it('widens a column for its longest text', async () => {
    const sheet = await writeAndReadSheet('text', 'short', 'x'.repeat(40));

    expect(sheet['!cols']?.[0].width).toBeGreaterThan(40);
  });

  it('writes one sheet per table', async () => {
    expect(await writeAndReadSheetNames('Reports', 'Goods')).toEqual(['Reports', 'Goods']);
  });

  it('adapts a table name that Excel would refuse', async () => {
    expect(await writeAndReadSheetNames('Hours 11/2026 of all technicians')).toEqual([
      'Hours 11 2026 of all technician',
    ]);
  });
});

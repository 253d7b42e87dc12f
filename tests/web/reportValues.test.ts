import { read, utils } from 'xlsx';
import { openPath, waitForText } from '../../dev/scenarios/pageActions';
import type { Report } from '../../src/domain/reports/report';
import { parseCsvRecords } from '../support/parseCsv';
import { submitRecentReports } from '../support/recentReports';
import { createCompanyWithMachine, type CompanyWithMachine } from '../support/testCompany';
import { downloadExport, readPrintedText, setUpWebApp } from './support/webAppFixture';

const MARKUP_NAME = '<b>Nord</b> & Söhne';
const NOVEMBER_LIST_PATH = '/reports?from=2026-11-01&to=2026-11-30';

const { openSignedIn } = setUpWebApp();
let fixture: CompanyWithMachine;
let report: Report;

beforeAll(async () => {
  fixture = await createCompanyWithMachine({ model: MARKUP_NAME });
  [report] = await submitRecentReports(fixture, fixture.company.technician, [
    {
      startAt: Date.parse('2026-10-31T23:30:00Z'),
      utcOffsetMinutes: 60,
      customerName: MARKUP_NAME,
    },
  ]);
});

function openInNewYork(path: string) {
  return openSignedIn(fixture.company.manager, path, { timezoneId: 'America/New_York' });
}

describe('a Berlin visit at 23:30 UTC on 31 October, seen from New York,', () => {
  it('is listed in November and not in October', async () => {
    const page = await openInNewYork(NOVEMBER_LIST_PATH);
    await waitForText(page, '1 Nov 2026, 00:30');

    await openPath(page, '/reports?from=2026-10-01&to=2026-10-31');

    await expect(waitForText(page, 'No reports in this period')).resolves.toBeUndefined();
  });

  it('starts at 00:30 on 1 November in the PDF', async () => {
    const printedText = await readPrintedText(await openInNewYork(`/reports/${report.id}`), 'PDF');

    expect(printedText).toMatch(/1 Nov 2026[\s\S]*00:30–01:00/);
  });

  it('starts at 00:30 on 1 November in the CSV', async () => {
    const csv = await downloadExport(await openInNewYork(NOVEMBER_LIST_PATH), 'CSV');

    expect(parseCsvRecords(csv.toString())[0].Start).toBe('2026-11-01 00:30');
  });

  it('starts at 00:30 on 1 November in a date cell of the workbook', async () => {
    const workbook = read(await downloadExport(await openInNewYork(NOVEMBER_LIST_PATH), 'Excel'), {
      cellDates: true,
    });

    expect(utils.sheet_to_json(workbook.Sheets.Reports, { UTC: true })).toMatchObject([
      { Start: new Date('2026-11-01T00:30:00Z') },
    ]);
  });
});

describe('a name that looks like markup', () => {
  it('is literal text on screen', async () => {
    const page = await openInNewYork(`/reports/${report.id}`);

    await waitForText(page, MARKUP_NAME);
    expect(await page.locator('b').count()).toBe(0);
  });

  it('is literal text in the PDF', async () => {
    expect(await readPrintedText(await openInNewYork(`/reports/${report.id}`), 'PDF')).toContain(
      MARKUP_NAME,
    );
  });

  it('is literal text on a label', async () => {
    expect(
      await readPrintedText(await openInNewYork(`/machines/${fixture.machine.id}`), 'Print label'),
    ).toContain(MARKUP_NAME);
  });
});

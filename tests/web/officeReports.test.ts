import type { Page } from 'playwright-core';
import { read, utils } from 'xlsx';
import {
  clickControl,
  clickDialogButton,
  findControl,
  waitForText,
} from '../../dev/scenarios/pageActions';
import { getReportNumber } from '../../src/domain/reports/reportNumber';
import { parseCsvRecords } from '../support/parseCsv';
import { createCompanyWithThreeReports } from '../support/recentReports';
import { downloadExport, setUpWebApp } from './support/webAppFixture';

const { openSignedIn } = setUpWebApp();
let fixture: Awaited<ReturnType<typeof createCompanyWithThreeReports>>;

beforeAll(async () => {
  fixture = await createCompanyWithThreeReports();
});

async function openFilteredList(locale = 'en-GB'): Promise<Page> {
  const page = await openSignedIn(fixture.company.manager, '/reports', { locale });
  await clickControl(page, 'Technician:');
  await clickDialogButton(page, 'Anna Weber');
  await waitForText(page, /^2 reports/);
  return page;
}

describe('exports', () => {
  it('acceptance check 9: downloads one technician’s rows as CSV, with goods and minutes', async () => {
    const csv = await downloadExport(await openFilteredList(), 'CSV');

    expect(parseCsvRecords(csv.toString())).toMatchObject([
      { Technician: 'Anna Weber', Minutes: '45', 'Delivered goods': '200 pcs Cups' },
      { Technician: 'Anna Weber', Minutes: '30', 'Delivered goods': '2.5 kg Espresso beans' },
    ]);
  });

  it('separates CSV fields with semicolons in a German browser', async () => {
    const csv = await downloadExport(await openFilteredList('de-DE'), 'CSV');

    expect(csv.toString()).toContain('Report number;Status;');
  });

  it('adds a sheet with one row per delivery line to the workbook', async () => {
    const workbook = read(await downloadExport(await openFilteredList(), 'Excel'));

    expect(utils.sheet_to_json(workbook.Sheets.Deliveries)).toMatchObject([
      { Article: 'Cups', Quantity: 200 },
      { Article: 'Espresso beans', Quantity: 2.5 },
    ]);
  });

  it('keeps the remark "=1+1" as text', async () => {
    const page = await openFilteredList();

    const workbook = read(await downloadExport(page, 'Excel'));
    const csv = await downloadExport(page, 'CSV');

    expect(utils.sheet_to_json(workbook.Sheets.Reports)[1]).toMatchObject({ Remarks: '=1+1' });
    expect(parseCsvRecords(csv.toString())[1].Remarks).toBe("'=1+1");
  });
});

describe('URLs', () => {
  it('keep the filter on reload', async () => {
    const page = await openFilteredList();

    await page.reload();

    await waitForText(page, /^2 reports/);
    expect(new URL(page.url()).search).toBe(`?userId=${fixture.company.technician.id}`);
  });

  it('hold a range chosen in the calendar', async () => {
    const page = await openSignedIn(
      fixture.company.manager,
      '/reports?from=2026-03-01&to=2026-03-31',
    );
    await clickControl(page, 'Period');

    for (const buttonName of [
      'Choose dates',
      '20 Mar 2026',
      'Previous month',
      '10 Feb 2026',
      'Show',
    ]) {
      await clickDialogButton(page, buttonName);
    }

    await waitForText(page, '10 Feb 2026 – 20 Mar 2026');
    await expect(
      page.waitForURL('**/reports?from=2026-02-10&to=2026-03-20'),
    ).resolves.toBeUndefined();
  });

  it('lead Back from a report to the filtered list', async () => {
    const page = await openFilteredList();
    const listUrl = page.url();
    await clickControl(page, /Café Nord/);
    await page.waitForURL(`**/reports/${fixture.reports[1].id}`);

    await page.goBack();

    await waitForText(page, /^2 reports/);
    expect(page.url()).toBe(listUrl);
  });

  it('lead Back from one sidebar entry to the previous one', async () => {
    const page = await openFilteredList();
    const listUrl = page.url();
    await clickControl(page, 'Hours');
    await page.waitForURL('**/hours');

    await page.goBack();

    await waitForText(page, /^2 reports/);
    expect(page.url()).toBe(listUrl);
  });

  it('open a linked report after signing in', async () => {
    const [report] = fixture.reports;

    const page = await openSignedIn(fixture.company.manager, `/reports/${report.id}`);

    await waitForText(page, 'Unchanged since it was signed');
    expect(await page.getByRole('heading', { level: 1 }).innerText()).toBe(getReportNumber(report));
  });
});

describe('the keyboard', () => {
  async function activateByKeyboard(page: Page, controlName: string | RegExp): Promise<void> {
    const control = await findControl(page, controlName).elementHandle();
    for (let tabCount = 0; tabCount < 80; tabCount++) {
      if (await control?.evaluate(element => element === document.activeElement)) {
        return page.keyboard.press('Enter');
      }
      await page.keyboard.press('Tab');
    }
    throw new Error(`Tab never reached controlName ${controlName}`);
  }

  it('reaches a report through the sidebar and a filter', async () => {
    const page = await openSignedIn(fixture.company.manager, '/settings');

    await activateByKeyboard(page, 'Reports');
    await activateByKeyboard(page, 'Technician:');
    await activateByKeyboard(page, 'Ben Okafor');
    await waitForText(page, /^1 report/);
    await activateByKeyboard(page, /Café Nord/);

    await waitForText(page, 'Unchanged since it was signed');
    expect(await page.getByRole('main').innerText()).toContain('1,450 → 1,600');
  });

  it('closes a popover with Escape', async () => {
    const page = await openSignedIn(fixture.company.manager, '/reports');
    await clickControl(page, 'Period');
    await page.getByRole('dialog').waitFor();

    await page.keyboard.press('Escape');

    await expect(page.getByRole('dialog').waitFor({ state: 'detached' })).resolves.toBeUndefined();
  });
});

import { callFunction } from '../../src/core/firebase/callFunction';
import type { ResolveReportFlagRequest } from '../../src/domain/requests/reportProcessing';
import { DAY_MS } from '../../src/domain/time/localTime';
import { MONDAY_START_AT } from '../support/summaryBuilders';
import {
  createReportFixture,
  readSummary,
  type ReportFixture,
  type TestMachine,
} from './reportFixture';

let fixture: ReportFixture;
let machine: TestMachine;

beforeAll(async () => {
  fixture = await createReportFixture();
});

beforeEach(async () => {
  machine = await fixture.addMachine({ openingCounter: 1000, lastCounter: 1000 });
});

describe('voidReport', () => {
  function voidReport(reportId: string, reason = 'Wrong machine') {
    return callFunction(fixture.managerClient.functions, 'voidReport', { reportId, reason });
  }

  it('measures the next visit from the reading before the voided one', async () => {
    await machine.submitVisit({ counterPrev: 1000, counterNow: 1200 });
    const wrong = await machine.submitVisit({
      startAt: MONDAY_START_AT + DAY_MS,
      counterNow: 9000,
    });
    await machine.submitVisit({ startAt: MONDAY_START_AT + 2 * DAY_MS, counterNow: 1500 });

    await voidReport(wrong.id);

    expect(await machine.listVisitRows()).toMatchObject([
      { effectiveUnitsSold: 200 },
      { effectiveUnitsSold: 300, openFlags: [] },
    ]);
  });

  it('returns the machine to its opening counter when its only report is voided', async () => {
    const { id } = await machine.submitVisit();

    await voidReport(id);

    expect(await machine.readFields()).toMatchObject({ lastCounter: 1000, lastVisit: null });
  });

  it('records the first reason once, however often it is called', async () => {
    const { id } = await machine.submitVisit();

    await voidReport(id, 'Duplicate');
    await voidReport(id, 'Another reason');

    expect(await readSummary(id)).toMatchObject({ voidReason: 'Duplicate' });
    expect(await fixture.listAuditEntries(id)).toMatchObject([
      { action: 'reportVerified' },
      { action: 'reportVoided', userName: 'Jana Holt', details: { reason: 'Duplicate' } },
    ]);
  });

  it('points to the correction of a superseded report', async () => {
    const { id } = await machine.submitVisit();
    await machine.submitVisit({ originalReportId: id, revision: 1 });

    await expect(voidReport(id)).rejects.toThrow('Void the correction instead');
  });

  it('requires a reason', async () => {
    await expect(voidReport('report-1', ' ')).rejects.toThrow('Enter a reason');
  });
});

describe('resolveReportFlag', () => {
  const TWO_FAULTS = {
    powerOk: false,
    powerNote: 'Loose plug',
    lightingOk: false,
    lightingNote: 'Dark',
  };

  function resolveFlag(request: ResolveReportFlagRequest) {
    return callFunction(fixture.managerClient.functions, 'resolveReportFlag', request);
  }

  it('closes only the named flag', async () => {
    const { id: reportId } = await machine.submitVisit(TWO_FAULTS);

    await resolveFlag({ reportId, flag: 'powerFault' });

    expect(await machine.listVisitRows()).toMatchObject([{ openFlags: ['lightingFault'] }]);
  });

  it('keeps the flag closed when a late report recomputes the summary', async () => {
    const { id: reportId } = await machine.submitVisit({ ...TWO_FAULTS, counterNow: 1200 });
    await resolveFlag({ reportId, flag: 'powerFault' });

    await machine.submitVisit({ startAt: MONDAY_START_AT - DAY_MS, counterNow: 1150 });

    expect(await readSummary(reportId)).toMatchObject({
      effectiveUnitsSold: 50,
      openFlags: ['lightingFault'],
    });
  });

  it('audits the note once, however often it is called', async () => {
    const { id: reportId } = await machine.submitVisit(TWO_FAULTS);
    const details = { flag: 'powerFault', note: 'Plug replaced' } as const;

    await resolveFlag({ reportId, ...details });
    await resolveFlag({ reportId, ...details });

    expect(await fixture.listAuditEntries(reportId)).toMatchObject([
      { action: 'reportVerified' },
      { action: 'reportFlagResolved', details },
    ]);
  });
});

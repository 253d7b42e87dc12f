import { calculateContentHash } from '../../src/domain/reports/contentHash';
import type { Report } from '../../src/domain/reports/report';
import { deleteDocument, readDocument } from '../support/emulatorDatabase';
import {
  createReportDocument,
  submitReport,
  uploadSampleFiles,
  waitForSummary,
} from '../support/submitReport';
import { createCompanyWithMachine } from '../support/testCompany';
import { createReportFixture, type ReportFixture, type TestMachine } from './reportFixture';

let fixture: ReportFixture;
let machine: TestMachine;

beforeAll(async () => {
  fixture = await createReportFixture();
});

beforeEach(async () => {
  machine = await fixture.addMachine();
});

/** Stores `report` without uploading files and returns the problems in its audit entry. */
async function listProblems(report: Report): Promise<string[]> {
  await createReportDocument(fixture.technicianClient, report);
  await waitForSummary(report.id);
  const [entry] = await fixture.listAuditEntries(report.id);
  return entry.action === 'reportMismatch' ? entry.details.problems : [];
}

describe('an intact report', () => {
  it('is verified and audited under its author', async () => {
    const summary = await machine.submitVisit();

    expect(summary).toMatchObject({ verificationStatus: 'verified', hasOpenFlags: false });
    expect(await fixture.listAuditEntries(summary.id)).toMatchObject([
      { action: 'reportVerified', userId: fixture.company.technician.id },
    ]);
  });

  it('sets the visit fields and the sync cursor of its machine, but not updatedAt', async () => {
    const { id, startAt } = await machine.submitVisit({ counterNow: 1200 });

    const storedMachine = await machine.readFields();
    expect(storedMachine).toMatchObject({
      lastCounter: 1200,
      lastVisitAt: startAt,
      lastVisit: { reportId: id },
      updatedAt: machine.updatedAt,
    });
    expect(storedMachine?.serverUpdatedAt).toBeGreaterThan(Number(machine.serverUpdatedAt));
  });

  it('counts although its customer and machine never arrived', async () => {
    const summary = await machine.submitVisit({ customerId: 'never-stored', machineQr: 'NEW-1' });

    expect(summary).toMatchObject({ verificationStatus: 'verified', isEffective: true });
  });

  it('has one audit entry after a repeated event', async () => {
    const report = machine.buildReport();
    await submitReport(fixture.technicianClient, report);

    await deleteDocument('reports', report.id);
    await createReportDocument(fixture.technicianClient, report);
    // The repeated event writes nothing to wait for, so a later event marks its end.
    await machine.submitVisit();

    expect(await fixture.listAuditEntries(report.id)).toHaveLength(1);
  });
});

it('flags a missing file and names it in the audit entry', async () => {
  const report = machine.buildReport();
  await uploadSampleFiles(fixture.technicianClient, [report.customerSignaturePath]);

  await createReportDocument(fixture.technicianClient, report);

  expect(await waitForSummary(report.id)).toMatchObject({
    verificationStatus: 'fileMissing',
    openFlags: ['fileMissing'],
    hasOpenFlags: true,
  });
  expect(await fixture.listAuditEntries(report.id)).toMatchObject([
    { action: 'reportFileMissing', details: { missingFilePaths: [report.employeeSignaturePath] } },
  ]);
});

describe('a mismatch', () => {
  it('results from a field changed after sealing', async () => {
    const report = { ...machine.buildReport(), remarks: 'Added later' };

    expect(await listProblems(report)).toEqual([expect.stringContaining('contentHash')]);
  });

  it.each<[string, object]>([
    ['minutes is 300, expected 30', { minutes: 300 }],
    ['unitsSold is 5, expected null', { unitsSold: 5 }],
    ['machineId is', { machineQr: 'another code' }],
    ['lightingNote is empty', { lightingOk: false }],
    ['revision 3 contradicts', { revision: 3 }],
    ["outside the report's directory", { photoPaths: ['a/b/c/photo.jpg'] }],
    ['fileDigests has no entry', { fileDigests: {} }],
    ['Unrecognized key', { discount: 5 }],
    ['startAt: Too big', { startAt: Date.UTC(9999, 11, 31, 23) }],
    ['exceeds MAX_REPORT_JSON_LENGTH', { customerName: 'x'.repeat(100_000) }],
  ])('with a recomputed hash is found as "%s"', async (expectedProblem, fields) => {
    const content = { ...machine.buildReport(), ...fields };

    const problems = await listProblems({ ...content, contentHash: calculateContentHash(content) });

    expect(problems).toContainEqual(expect.stringContaining(expectedProblem));
  });

  it('results from a file whose bytes are not the sealed ones', async () => {
    const { id, fileDigests, customerSignaturePath } = machine.buildReport();
    const sealedDigests = { ...fileDigests, [customerSignaturePath]: '0'.repeat(64) };
    await uploadSampleFiles(fixture.technicianClient, [customerSignaturePath]);

    const problems = await listProblems(machine.buildReport({ id, fileDigests: sealedDigests }));

    expect(problems).toEqual([expect.stringContaining(`${customerSignaturePath} has digest`)]);
  });

  it("results from another company's customer", async () => {
    const { customer } = await createCompanyWithMachine();

    const problems = await listProblems(machine.buildReport({ customerId: customer.id }));

    expect(problems).toEqual([expect.stringContaining(`customerId ${customer.id}`)]);
  });

  it("leaves another company's machine unchanged", async () => {
    const { machine: otherMachine } = await createCompanyWithMachine({ lastCounter: 500 });

    const summary = await machine.submitVisit({ machineId: otherMachine.id });

    expect(summary.verificationStatus).toBe('mismatch');
    expect(await readDocument('machines', otherMachine.id)).toEqual(otherMachine);
  });

  it('with unreadable fields still gets a summary that the office can list', async () => {
    const report = { ...machine.buildReport(), deliveryLines: 7, machineId: 'a/b', userName: {} };

    await createReportDocument(fixture.technicianClient, report);

    expect(await waitForSummary(report.id)).toMatchObject({
      openFlags: ['mismatch'],
      isEffective: false,
      customerName: 'Café Nord',
      userName: 'Unknown',
      startAt: report.startAt,
      deliveryLines: [],
    });
  });
});

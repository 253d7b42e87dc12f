import { createJpegBase64 } from '../../dev/fakes/fakeImages';
import { fillDraft, sealVisit, signDraft } from '../../dev/simulation/visitActions';
import { listMediaPaths } from '../../src/domain/reports/mediaPaths';
import type { Report } from '../../src/domain/reports/report';
import { restartUploads } from '../../src/features/outbox/data/outboxSlice';
import { listDocuments, deleteDocument, writeDocument } from '../support/emulatorDatabase';
import { waitForSummary } from '../support/submitReport';
import { waitUntil } from '../support/waitUntil';
import {
  createPhoneFixture,
  enqueueNewTarget,
  listPendingIds,
  waitForFailure,
} from './phoneFixture';

async function uploadWithOneRefusal(reportCount: number, refusedIndex: number) {
  const { phone, target, company } = await createPhoneFixture();
  phone.app.stopSync();
  const reports: Report[] = [];
  while (reports.length < reportCount) {
    reports.push(await sealVisit(phone, target));
  }
  const refusedReport = reports[refusedIndex];
  // The rules refuse a report whose id belongs to a document that the user cannot read.
  await writeDocument('reports', { id: refusedReport.id });

  await phone.launchApp();
  await waitUntil(() => listPendingIds(phone).length === 1);
  const failure = await waitForFailure(phone, refusedReport.id);
  return { phone, company, refusedReport, failure };
}

it('uploads 19 of 20 reports when the 7th is refused', async () => {
  const { company, failure } = await uploadWithOneRefusal(20, 6);

  expect(await listDocuments('reports', company.id)).toHaveLength(19);
  expect(failure).toBe('refused');
});

it('keeps the files of a refused report', async () => {
  const { phone, refusedReport } = await uploadWithOneRefusal(1, 0);

  expect([...phone.device.localFiles.files.keys()]).toEqual(
    expect.arrayContaining(listMediaPaths(refusedReport)),
  );
});

it('uploads a refused report on Retry once the cause is gone', async () => {
  const { phone, refusedReport } = await uploadWithOneRefusal(1, 0);

  await deleteDocument('reports', refusedReport.id);
  phone.app.store.dispatch(restartUploads());
  await phone.waitForEmptyOutbox();

  expect(await waitForSummary(refusedReport.id)).toMatchObject({ verificationStatus: 'verified' });
});

it('uploads a report whose photo was deleted, and the audit entry names the file', async () => {
  const { phone, target, company } = await createPhoneFixture();
  phone.app.stopSync();
  const report = await sealVisit(phone, target, { photoFiles: [createJpegBase64()] });
  phone.device.localFiles.files.delete(report.photoPaths[0]);

  await phone.launchApp();

  expect(await waitForSummary(report.id)).toMatchObject({ openFlags: ['fileMissing'] });
  expect(await listDocuments('auditEntries', company.id)).toMatchObject([
    { action: 'reportFileMissing', details: { missingFilePaths: report.photoPaths } },
  ]);
});

it('uploads a report whose photo can never be stored', async () => {
  const { phone, target } = await createPhoneFixture();

  const report = await sealVisit(phone, target, { photoFiles: [btoa('not an image')] });

  expect(await waitForSummary(report.id)).toMatchObject({ missingFilePaths: report.photoPaths });
});

it('uploads a report whose photo path holds other bytes on the server', async () => {
  const { phone, target } = await createPhoneFixture();
  const draft = await fillDraft(phone, target, { photoFiles: [createJpegBase64()] });
  const otherFile = { contentType: 'image/jpeg', base64: createJpegBase64() } as const;
  await phone.process.services.mediaStore.put(draft.values.photos[0].path, otherFile);

  await signDraft(phone, draft);

  expect(await waitForSummary(draft.id)).toMatchObject({ verificationStatus: 'mismatch' });
});

it('uploads a report whose new customer is refused', async () => {
  const { phone } = await createPhoneFixture();
  const target = await enqueueNewTarget(phone, '');

  const report = await sealVisit(phone, target);

  expect(await waitForFailure(phone, target.customer.id)).toBe('refused');
  expect(await waitForSummary(report.id)).toMatchObject({ verificationStatus: 'verified' });
});

it('uploads a report whose new machine is on the server in a form that the phone cannot parse', async () => {
  const { phone, company } = await createPhoneFixture();
  phone.app.stopSync();
  const report = await sealVisit(phone, await enqueueNewTarget(phone));
  await writeDocument('machines', { id: report.machineId, companyId: company.id });

  await phone.launchApp();

  expect(await waitForFailure(phone, report.machineId)).toBe('refused');
  expect(await waitForSummary(report.id)).toMatchObject({ verificationStatus: 'verified' });
});

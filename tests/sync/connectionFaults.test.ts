import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import { createJpegBase64 } from '../../dev/fakes/fakeImages';
import { LOST_REPORT_RESPONSE } from '../../dev/simulation/faultProxy';
import { fillDraft, sealVisit, signDraft } from '../../dev/simulation/visitActions';
import { createHttpMediaStore } from '../../src/core/media/httpMediaStore';
import { restartUploads } from '../../src/features/outbox/data/outboxSlice';
import {
  selectHasOutboxProblem,
  selectLocalReportsById,
  selectUploadState,
} from '../../src/features/outbox/data/outboxSelectors';
import { registerCleanup } from '../support/cleanup';
import { listDocuments } from '../support/emulatorDatabase';
import { waitForSummary } from '../support/submitReport';
import { waitUntil } from '../support/waitUntil';
import {
  createPhoneFixture,
  listAuditActions,
  listPendingIds,
  waitForFailure,
} from './phoneFixture';

const VERIFIED = { verificationStatus: 'verified' };

it('uploads a report that was sealed offline, and keeps a copy with the server time', async () => {
  const { phone, target } = await createPhoneFixture();
  phone.disconnectNetwork();
  const report = await sealVisit(phone, target);

  phone.reconnectNetwork();
  await phone.waitForEmptyOutbox();

  expect(selectLocalReportsById(phone.app.store.getState()).get(report.id)).toEqual({
    ...report,
    status: 'synced',
    serverCreatedAt: expect.any(Number),
  });
});

it('stores one report after two taps on Finish, a lost response and a restart', async () => {
  const { phone, target, company } = await createPhoneFixture();
  const draft = await fillDraft(phone, target);
  phone.setNetworkFault(LOST_REPORT_RESPONSE);
  await Promise.all([signDraft(phone, draft), signDraft(phone, draft)]);
  await waitForSummary(draft.id);
  await phone.killApp();
  expect(listPendingIds(phone)).toEqual([draft.id]);

  phone.setNetworkFault(null);
  await phone.launchApp();
  await phone.waitForEmptyOutbox();

  expect(await listDocuments('reports', company.id)).toHaveLength(1);
  expect(await listAuditActions(company.id)).toEqual(['reportVerified']);
  expect(selectHasOutboxProblem(phone.app.store.getState())).toBe(false);
});

it.each([
  ['report', LOST_REPORT_RESPONSE],
  ['file', { dropResponsesTo: 'PUT /' }],
])('recovers without a restart when the response for a %s is lost', async (_, fault) => {
  const { phone, target } = await createPhoneFixture();
  phone.setNetworkFault(fault);
  const report = await sealVisit(phone, target);
  await waitUntil(() => phone.droppedResponseCount);

  phone.setNetworkFault(null);
  await phone.waitForEmptyOutbox();

  expect(await waitForSummary(report.id)).toMatchObject(VERIFIED);
});

it('keeps a report pending until all 7 files are stored, across an outage and a restart', async () => {
  const { phone, target, company } = await createPhoneFixture();
  const { mediaStore } = phone.process.services;
  const putFile = mediaStore.put;
  const putSpy = jest.spyOn(mediaStore, 'put').mockImplementation((path, file) => {
    if (putSpy.mock.calls.length === 4) {
      phone.disconnectNetwork();
    }
    return putFile(path, file);
  });
  const photoFiles = Array.from({ length: 5 }, createJpegBase64);
  const report = await sealVisit(phone, target, { photoFiles });
  await waitUntil(() => !phone.device.networkStatus.isOnline());

  phone.device.localFiles.clearTemporaryDirectory();
  await phone.launchApp();

  expect(await listDocuments('mediaFiles', company.id)).toHaveLength(3);
  expect(await listDocuments('reports', company.id)).toEqual([]);
  expect(selectUploadState(phone.app.store.getState(), report.id)).toBe('pending');
  phone.reconnectNetwork();
  expect(await waitForSummary(report.id)).toMatchObject(VERIFIED);
});

it('sends a new request on Retry while the previous one still hangs', async () => {
  const { phone, target } = await createPhoneFixture();
  const putSpy = jest.spyOn(phone.process.services.mediaStore, 'put');
  phone.setNetworkFault('hanging');
  const report = await sealVisit(phone, target);
  await waitUntil(() => putSpy.mock.calls.length === 1);

  phone.app.store.dispatch(restartUploads());
  await waitUntil(() => putSpy.mock.calls.length === 2);
  phone.setNetworkFault(null);
  await phone.waitForEmptyOutbox();

  expect(await waitForSummary(report.id)).toMatchObject(VERIFIED);
});

it('counts an upload as failed when a Wi-Fi login page answers it with HTTP 200', async () => {
  const { phone, target, company } = await createPhoneFixture();
  const server = createServer((_, response) => response.writeHead(200).end('<h1>Log in</h1>'));
  await once(server.listen(0, '127.0.0.1'), 'listening');
  registerCleanup(() => server.close().closeAllConnections());
  const { services } = phone.process;
  services.mediaStore = createHttpMediaStore({
    endpointUrl: `http://127.0.0.1:${(server.address() as AddressInfo).port}`,
    auth: services.firebase.auth,
  });

  const report = await sealVisit(phone, target);

  expect(await waitForFailure(phone, report.id)).toBe('unreachable');
  expect(await listDocuments('reports', company.id)).toEqual([]);
});

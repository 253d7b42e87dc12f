import { createJpegBase64 } from '../../../../dev/fakes/fakeImages';
import { fillDraft, signDraft } from '../../../../dev/simulation/visitActions';
import { createLocalFixture } from '../../../../tests/sync/localFixture';
import { loadUserStore } from '../../../app/loadUserStore';
import { listMediaPaths } from '../../../domain/reports/mediaPaths';
import { selectPendingReports } from '../../outbox/data/outboxSelectors';
import { deleteDraft, saveDraftValues } from './draftActions';
import { selectDrafts } from './draftsSlice';

afterEach(() => jest.restoreAllMocks());

async function createDraftFixture() {
  const fixture = await createLocalFixture();
  const photoFiles = [createJpegBase64()];
  return { ...fixture, draft: await fillDraft(fixture.phone, fixture.target, { photoFiles }) };
}

it('has replaced the draft with a stored report when it resolves', async () => {
  const { phone, draft, loadStoredState } = await createDraftFixture();

  const report = await signDraft(phone, draft);

  const state = await loadStoredState();
  expect(selectPendingReports(state)).toEqual([report]);
  expect(selectDrafts(state)).toEqual([]);
});

it('keeps the same report in memory and in storage when it runs twice at once', async () => {
  const { phone, draft, loadStoredState } = await createDraftFixture();

  const [report] = await Promise.all([signDraft(phone, draft), signDraft(phone, draft)]);

  expect(selectPendingReports(await loadStoredState())).toEqual([report]);
});

it.each(['keyValueStorage', 'localFiles'] as const)(
  'rejects and keeps the draft when %s cannot be written',
  async serviceName => {
    const { phone, draft, loadStoredState } = await createDraftFixture();
    phone.device[serviceName].rejectWrites();

    await expect(signDraft(phone, draft)).rejects.toThrow('Simulated write failure');

    expect(selectDrafts(await loadStoredState())).toEqual([draft]);
  },
);

it('succeeds when the write reports a failure although it was stored', async () => {
  const { phone, draft, keyValueStorage } = await createDraftFixture();
  const { setMany } = keyValueStorage;
  jest.spyOn(keyValueStorage, 'setMany').mockImplementationOnce(async entries => {
    await setMany(entries);
    throw new Error('Simulated failure after the commit');
  });

  await expect(signDraft(phone, draft)).resolves.toMatchObject({ id: draft.id });
});

it('does not show a sealed draft again when its removal failed', async () => {
  const { phone, draft, keyValueStorage, loadStoredState } = await createDraftFixture();
  jest.spyOn(console, 'warn').mockImplementation();
  keyValueStorage.rejectWrites(key => key.startsWith('drafts/'));

  await signDraft(phone, draft);

  expect(selectDrafts(await loadStoredState())).toEqual([]);
});

it('ignores an edit that arrives after sealing', async () => {
  const { phone, draft, store } = await createDraftFixture();
  await signDraft(phone, draft);

  await store.dispatch(saveDraftValues(draft.id, draft.values));

  expect(selectDrafts(store.getState())).toEqual([]);
});

describe('deleteDraft', () => {
  it('removes the files of an unsigned draft', async () => {
    const { draft, store, localFiles } = await createDraftFixture();

    await store.dispatch(deleteDraft(draft.id));

    expect(localFiles.files.size).toBe(0);
  });

  it('keeps the files of a stored report that its store has not loaded', async () => {
    const { phone, draft, context, localFiles } = await createDraftFixture();
    const staleStore = await loadUserStore(context);
    const report = await signDraft(phone, draft);

    await staleStore.dispatch(deleteDraft(draft.id));

    expect(new Set(localFiles.files.keys())).toEqual(new Set(listMediaPaths(report)));
  });
});

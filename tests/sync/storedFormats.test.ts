import { DEMO_PASSWORD } from '../../dev/demo/demoLogins';
import { buildEmptyMasterData } from '../../dev/demo/generateMasterData';
import type { FakeDevice } from '../../dev/simulation/fakeDevice';
import { replaceCompany } from '../../dev/simulation/simulatedCompany';
import { signDraft } from '../../dev/simulation/visitActions';
import { loadUserStore } from '../../src/app/loadUserStore';
import { userSchema } from '../../src/domain/company/user';
import { ENTITY_TYPES, RECORD_SCHEMAS } from '../../src/domain/masterData/entityTypes';
import { calculateContentHash } from '../../src/domain/reports/contentHash';
import { selectDrafts } from '../../src/features/drafts/data/draftsSlice';
import { pruneSyncedReports } from '../../src/features/outbox/data/outboxActions';
import {
  selectHasOutboxProblem,
  selectLocalReportsById,
  selectPendingReports,
} from '../../src/features/outbox/data/outboxSelectors';
import { loadCachedProfile } from '../../src/features/session/data/profile';
import drafts from '../fixtures/storedFormats/v1/drafts.json';
import files from '../fixtures/storedFormats/v1/files.json';
import masterData from '../fixtures/storedFormats/v1/masterData.json';
import outbox from '../fixtures/storedFormats/v1/outbox.json';
import { profile } from '../fixtures/storedFormats/v1/profile.json';
import syncedReports from '../fixtures/storedFormats/v1/syncedReports.json';
import { buildMachine } from '../support/builders';
import { writeDocument } from '../support/emulatorDatabase';
import { waitForSummary } from '../support/submitReport';
import { createLocalFixture } from './localFixture';
import { launchPhone } from './phoneFixture';
import { TEST_SUITE } from '../support/testSuite';

const user = userSchema.parse(profile.user);

function installFixtures({ keyValueStorage, localFiles }: FakeDevice): void {
  const valuesByKey = { profile, ...drafts, ...outbox, ...syncedReports, ...masterData };
  for (const [key, value] of Object.entries(valuesByKey)) {
    keyValueStorage.entries.set(key, JSON.stringify(value));
  }
  Object.entries(files).forEach(([path, base64]) => localFiles.files.set(path, base64));
}

async function createFixture() {
  const fixture = await createLocalFixture(user);
  installFixtures(fixture.phone.device);
  return { ...fixture, state: await fixture.loadStoredState() };
}

describe('version 1', () => {
  it('opens the cached profile', async () => {
    const { keyValueStorage } = await createFixture();

    expect(await loadCachedProfile(keyValueStorage)).toMatchObject(profile);
  });

  it('opens a draft', async () => {
    const { state } = await createFixture();

    expect(selectDrafts(state)).toMatchObject(Object.values(drafts));
  });

  it('opens each kind of outbox item', async () => {
    const { state } = await createFixture();

    expect(state.outbox.items).toMatchObject(Object.values(outbox));
  });

  it('opens the copy of a synced report', async () => {
    const { state } = await createFixture();

    expect(state.outbox.syncedReports).toMatchObject(Object.values(syncedReports));
  });

  // Cached records are not parsed at launch, so a new field needs a new chunk version.
  it.each(ENTITY_TYPES)('opens cached %s with every current field', async entityType => {
    const { state } = await createFixture();

    const { records, cursor } = state.masterData[entityType];

    expect(records).toEqual([RECORD_SCHEMAS[entityType].parse(records[0])]);
    expect(cursor).toBe(Date.parse('2027-01-04T09:00:00Z'));
  });

  it('computes the stored content hash of each sealed report', async () => {
    const { state } = await createFixture();

    const reports = [...selectLocalReportsById(state).values()];

    expect(reports).toHaveLength(2);
    expect(reports.map(calculateContentHash)).toEqual(reports.map(report => report.contentHash));
  });

  it('seals the draft and uploads everything, and the server verifies both reports', async () => {
    // The hash covers the company's id, so the test cannot use a new company.
    await replaceCompany(TEST_SUITE, buildEmptyMasterData(profile.company, [user]));
    await writeDocument('machines', buildMachine({ companyId: user.companyId, qrCode: 'M-00417' }));
    const phone = await launchPhone();
    installFixtures(phone.device);
    await phone.signIn(user.email, DEMO_PASSWORD);
    const state = phone.app.store.getState();

    const reports = [
      selectPendingReports(state)[0],
      await signDraft(phone, selectDrafts(state)[0]),
    ];
    await phone.waitForEmptyOutbox();

    expect(await Promise.all(reports.map(report => waitForSummary(report.id)))).toMatchObject([
      { verificationStatus: 'verified', counterNow: 300 },
      { verificationStatus: 'verified', counterNow: 1450, unitsSold: 250 },
    ]);
  });
});

describe.each([
  ['truncated', '{"schemaVersion":1,"id":"unre'],
  ['of an unknown version', '{"schemaVersion":99,"id":"unreadable"}'],
])('a record that is %s', (_, unreadableJson) => {
  async function loadWithUnreadableRecord(collectionName: string) {
    const { keyValueStorage, context, state: intactState } = await createFixture();
    const key = `${collectionName}/${user.companyId}/${user.id}/unreadable`;
    keyValueStorage.entries.set(key, unreadableJson);
    return { keyValueStorage, key, intactState, store: await loadUserStore(context) };
  }

  it.each(['outbox', 'drafts', 'syncedReports'])('hides no other in %s', async collectionName => {
    const { store, intactState } = await loadWithUnreadableRecord(collectionName);

    expect(store.getState()).toMatchObject({
      drafts: intactState.drafts,
      outbox: { items: intactState.outbox.items, syncedReports: intactState.outbox.syncedReports },
    });
  });

  it.each(['outbox', 'drafts', 'syncedReports'])('stays stored in %s', async collectionName => {
    const { store, keyValueStorage, key } = await loadWithUnreadableRecord(collectionName);

    await store.dispatch(pruneSyncedReports());

    expect(keyValueStorage.entries.get(key)).toBe(unreadableJson);
  });

  it('shows as a problem when it is in the outbox', async () => {
    const { store } = await loadWithUnreadableRecord('outbox');

    expect(selectHasOutboxProblem(store.getState())).toBe(true);
  });
});

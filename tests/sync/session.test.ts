import { signOut } from 'firebase/auth';
import type { SimulatedPhone } from '../../dev/simulation/simulatedPhone';
import { fillDraft, sealVisit } from '../../dev/simulation/visitActions';
import { DAY_MS, HOUR_MS } from '../../src/domain/time/localTime';
import { SIGN_IN_TIMEOUT_MS } from '../../src/features/session/data/sessionController';
import { TEST_PASSWORD } from '../support/emulatorAccounts';
import { listDocuments, updateDocument } from '../support/emulatorDatabase';
import { waitForSummary } from '../support/submitReport';
import { createTestCompany, type TestCompany } from '../support/testCompany';
import { waitUntil } from '../support/waitUntil';
import { createPhoneFixture, launchPhone, waitForFailure } from './phoneFixture';

const getSession = (phone: SimulatedPhone) => phone.process.session.store.getState();

/** Returns the first session state whose status is not `previousStatus`. */
async function waitForSessionChange(phone: SimulatedPhone, previousStatus: string) {
  await waitUntil(() => getSession(phone).status !== previousStatus);
  return getSession(phone);
}

async function relaunchOfflineAfter(phone: SimulatedPhone, durationMs: number) {
  phone.disconnectNetwork();
  phone.device.clock.advanceTime(durationMs);
  await phone.launchApp();
}

describe('the offline allowance', () => {
  it.each([
    ['signedIn', 167],
    ['checkRequired', 169],
  ])('gives the status %s after %i hours', async (expectedStatus, hourCount) => {
    const { phone } = await createPhoneFixture();

    await relaunchOfflineAfter(phone, hourCount * HOUR_MS);

    expect(getSession(phone).status).toBe(expectedStatus);
  });

  it.each([
    ['before the last check', -8],
    ['a time after the last check', -5],
  ])('is not extended by setting the clock back to %s', async (_, dayCount) => {
    const { phone } = await createPhoneFixture();
    await relaunchOfflineAfter(phone, 6 * DAY_MS);

    await relaunchOfflineAfter(phone, dayCount * DAY_MS);

    expect(getSession(phone).status).toBe('checkRequired');
  });

  it('is renewed by a successful check, after which pending reports upload', async () => {
    const { phone, target } = await createPhoneFixture();
    phone.disconnectNetwork();
    const report = await sealVisit(phone, target);
    await relaunchOfflineAfter(phone, 30 * DAY_MS);

    phone.reconnectNetwork();
    await phone.launchApp();

    expect(await waitForSummary(report.id)).toMatchObject({ verificationStatus: 'verified' });
  });
});

describe('sign-in', () => {
  async function signInUntilTimeout() {
    const [phone, company] = await Promise.all([launchPhone(), createTestCompany()]);
    phone.setNetworkFault('hanging');
    jest.useFakeTimers();
    const signIn = phone.signIn(company.technician.email, TEST_PASSWORD);
    jest.advanceTimersByTime(SIGN_IN_TIMEOUT_MS);
    jest.useRealTimers();
    return { phone, error: await signIn.catch(error => error) };
  }

  it('times out on a network that never answers', async () => {
    const { phone, error } = await signInUntilTimeout();

    expect(error.message).toBe('The server is taking too long to answer.');
    expect(getSession(phone).status).toBe('signedOut');
  });

  it('completes when the response arrives after the timeout', async () => {
    const { phone } = await signInUntilTimeout();

    phone.setNetworkFault(null);

    expect(await waitForSessionChange(phone, 'signedOut')).toMatchObject({ status: 'signedIn' });
  });
});

describe('after a sign-out with two pending reports and a draft', () => {
  async function createSignedOutFixture() {
    const { phone, target, company } = await createPhoneFixture();
    phone.setNetworkFault('hanging');
    await sealVisit(phone, target);
    await sealVisit(phone, target);
    const draft = await fillDraft(phone, target);
    phone.process.session.signOut();
    const otherUser = await company.addUser();
    phone.setNetworkFault(null);
    await phone.signIn(otherUser.email, TEST_PASSWORD);
    return { phone, company, draft };
  }

  it('neither shows nor uploads them for another user', async () => {
    const { phone, company } = await createSignedOutFixture();

    expect(phone.app.store.getState()).toMatchObject({
      drafts: { ids: [] },
      outbox: { items: [], syncedReports: [] },
    });
    expect(await listDocuments('reports', company.id)).toEqual([]);
  });

  it('restores the draft and uploads the reports at their author’s next sign-in', async () => {
    const { phone, company, draft } = await createSignedOutFixture();
    const { id: userId, email } = company.technician;

    phone.process.session.signOut();
    await phone.signIn(email, TEST_PASSWORD);
    await phone.waitForEmptyOutbox();

    expect(await listDocuments('reports', company.id)).toMatchObject([{ userId }, { userId }]);
    expect(phone.app.store.getState().drafts.ids).toEqual([draft.id]);
  });
});

it('asks for a sign-in when the Firebase login is lost, and then uploads pending reports', async () => {
  const { phone, target, company } = await createPhoneFixture();
  phone.app.stopSync();
  const report = await sealVisit(phone, target);

  await signOut(phone.process.services.firebase.auth);

  expect(await waitForSessionChange(phone, 'signedIn')).toEqual({ status: 'signedOut' });
  await phone.signIn(company.technician.email, TEST_PASSWORD);
  expect(await waitForSummary(report.id)).toMatchObject({ verificationStatus: 'verified' });
});

it.each([
  {
    reason: 'subscriptionInactive',
    setAccess: ({ id }: TestCompany, subscriptionActive: boolean) =>
      updateDocument('companies', id, { subscriptionActive }),
  },
  {
    reason: 'userDeactivated',
    setAccess: ({ technician }: TestCompany, active: boolean) =>
      updateDocument('users', technician.id, { active }),
  },
])('blocks use for $reason and uploads after reactivation', async ({ reason, setAccess }) => {
  const { phone, target, company } = await createPhoneFixture();
  await setAccess(company, false);
  const report = await sealVisit(phone, target);
  await waitForFailure(phone, report.id);

  await phone.launchApp();

  expect(await waitForSessionChange(phone, 'signedIn')).toMatchObject({
    status: 'blocked',
    reason,
  });
  await setAccess(company, true);
  await phone.signIn(company.technician.email, TEST_PASSWORD);
  expect(await waitForSummary(report.id)).toMatchObject({ verificationStatus: 'verified' });
});

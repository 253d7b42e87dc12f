import { sealVisit } from '../../dev/simulation/visitActions';
import { TimeoutError } from '../../src/core/errors/timeout';
import { enqueueReassignment } from '../../src/features/masterData/data/technicianActions';
import { runUploadPass } from '../../src/features/outbox/data/uploadPass';
import { listDocuments, readDocument } from '../support/emulatorDatabase';
import { waitForSummary } from '../support/submitReport';
import { waitUntil } from '../support/waitUntil';
import {
  createPhoneFixture,
  enqueueNewTarget,
  getLocalMachine,
  launchSignedInPhone,
  listAuditActions,
  listPendingIds,
} from './phoneFixture';

it('uploads a customer, a machine and a report that were created offline, in that order', async () => {
  const { phone, company } = await createPhoneFixture();
  phone.disconnectNetwork();
  const { customer, machine } = await enqueueNewTarget(phone);
  const report = await sealVisit(phone, { customer, machine }, { counter: '1200' });
  await phone.launchApp();
  const firstPendingIds = new Set(listPendingIds(phone).slice(0, 1));
  phone.app.store.subscribe(() => firstPendingIds.add(listPendingIds(phone)[0] ?? 'none'));

  phone.reconnectNetwork();
  await phone.waitForEmptyOutbox();
  await waitForSummary(report.id);

  expect([...firstPendingIds]).toEqual([customer.id, machine.id, report.id, 'none']);
  expect(await listDocuments('customers', company.id)).toHaveLength(2);
  expect(await readDocument('machines', machine.id)).toMatchObject({ lastCounter: 1200 });
});

it('creates one machine and two reports when two offline phones register the same code', async () => {
  const { phone: firstPhone, company } = await createPhoneFixture();
  const phones = [firstPhone, await launchSignedInPhone(await company.addUser())];
  for (const phone of phones) {
    phone.disconnectNetwork();
    await sealVisit(phone, await enqueueNewTarget(phone));
  }

  phones.forEach(phone => phone.reconnectNetwork());
  await Promise.all(phones.map(phone => phone.waitForEmptyOutbox()));

  const machines = await listDocuments<{ qrCode: string }>('machines', company.id);
  expect(machines.filter(machine => machine.qrCode === 'M-NEW')).toHaveLength(1);
  expect(await listDocuments('reports', company.id)).toHaveLength(2);
});

it('defers only the dependants of an item that failed transiently', async () => {
  const { phone, target } = await createPhoneFixture();
  const { store, stopSync } = phone.app;
  stopSync();
  const newTarget = await enqueueNewTarget(phone);
  const dependentReport = await sealVisit(phone, newTarget);
  await sealVisit(phone, target);
  // Each item waits for the auth state first, so only the customer times out.
  jest
    .spyOn(phone.process.services.firebase.auth, 'authStateReady')
    .mockRejectedValueOnce(new TimeoutError(1));

  await store.dispatch(runUploadPass(store.getState().outbox.items, new AbortController().signal));

  expect(listPendingIds(phone)).toEqual([
    newTarget.customer.id,
    newTarget.machine.id,
    dependentReport.id,
  ]);
});

it('uploads a report for a new customer although local storage accepts no more writes', async () => {
  const { phone } = await createPhoneFixture();
  phone.app.stopSync();
  const report = await sealVisit(phone, await enqueueNewTarget(phone));

  phone.device.keyValueStorage.rejectWrites();
  await phone.launchApp();

  expect(await waitForSummary(report.id)).toMatchObject({ verificationStatus: 'verified' });
});

describe('reassignment', () => {
  async function createReassignmentFixture() {
    const { phone, company, target } = await createPhoneFixture();
    const customer = await company.addCustomer({ name: 'Hotel Alster' });
    return { phone, company, customer, machine: target.machine };
  }

  it('shows the new customer offline, also after a restart', async () => {
    const { phone, machine, customer } = await createReassignmentFixture();
    phone.disconnectNetwork();

    await phone.app.store.dispatch(enqueueReassignment(machine, customer));
    await phone.launchApp();

    expect(getLocalMachine(phone, machine.id)?.customerId).toBe(customer.id);
  });

  it('moves the machine to a customer that was added offline', async () => {
    const { phone, machine } = await createReassignmentFixture();
    phone.disconnectNetwork();
    const { customer } = await enqueueNewTarget(phone);
    await phone.app.store.dispatch(enqueueReassignment(machine, customer));

    phone.reconnectNetwork();
    await phone.waitForEmptyOutbox();

    expect(await readDocument('machines', machine.id)).toMatchObject({ customerId: customer.id });
  });

  it('is audited once when its response is lost', async () => {
    const { phone, company, machine, customer } = await createReassignmentFixture();
    phone.setNetworkFault({ dropResponsesTo: 'reassignMachine' });
    await phone.app.store.dispatch(enqueueReassignment(machine, customer));
    await waitUntil(() => phone.droppedResponseCount);

    phone.setNetworkFault(null);
    await phone.waitForEmptyOutbox();

    expect(await listAuditActions(company.id)).toEqual(['machineReassigned']);
  });
});

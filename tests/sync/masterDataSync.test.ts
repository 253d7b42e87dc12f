import { collection, getDocsFromCache, getDocsFromServer } from 'firebase/firestore';
import type { SimulatedPhone } from '../../dev/simulation/simulatedPhone';
import { DAY_MS } from '../../src/domain/time/localTime';
import { updateRecords } from '../../src/features/masterData/data/managerActions';
import { getChunkId } from '../../src/features/masterData/data/masterDataCache';
import { selectCustomers } from '../../src/features/masterData/data/masterDataSelectors';
import { readDocument, updateDocument } from '../support/emulatorDatabase';
import { createTestCompany } from '../support/testCompany';
import { waitUntil } from '../support/waitUntil';
import { launchSignedInPhone } from './phoneFixture';

/** The manager's phone has cached "Café Nord", which last changed yesterday. */
async function createFixture() {
  const company = await createTestCompany();
  const yesterday = Date.now() - DAY_MS;
  const customer = await company.addCustomer({ updatedAt: yesterday, serverUpdatedAt: yesterday });
  return { company, customer, phone: await launchSignedInPhone(company.manager) };
}

function listCustomerNames({ app }: SimulatedPhone): string[] {
  return selectCustomers(app.store.getState()).map(customer => customer.name);
}

function getCursor({ app }: SimulatedPhone): number | null {
  return app.store.getState().masterData.customers.cursor;
}

function waitForCustomer(phone: SimulatedPhone, name: string) {
  return waitUntil(() => listCustomerNames(phone).includes(name));
}

it('stores the time of the latest received change as the cursor', async () => {
  const { phone, company } = await createFixture();
  const { serverUpdatedAt } = await company.addCustomer({ name: 'Hotel Alster' });
  await waitUntil(() => getCursor(phone) === serverUpdatedAt);

  phone.disconnectNetwork();
  await phone.launchApp();

  expect(getCursor(phone)).toBe(serverUpdatedAt);
});

it('downloads only the changed records after a relaunch', async () => {
  const { phone, company } = await createFixture();
  await phone.killApp();
  const newCustomer = await company.addCustomer({ name: 'Hotel Alster' });

  await phone.launchApp();
  await waitForCustomer(phone, 'Hotel Alster');

  // Firestore's own cache holds what this process has downloaded.
  const { firestore } = phone.process.services.firebase;
  const { docs } = await getDocsFromCache(collection(firestore, 'customers'));
  expect(docs.map(snapshot => snapshot.id)).toEqual([newCustomer.id]);
  expect(listCustomerNames(phone)).toEqual(['Café Nord', 'Hotel Alster']);
});

it('erases nothing when Firestore reports an empty cache after an offline start', async () => {
  const { phone } = await createFixture();
  const expectedMasterData = phone.app.store.getState().masterData;
  phone.disconnectNetwork();
  await phone.launchApp();
  // The listeners get their empty snapshots when Firestore concludes that it is offline.
  await expect(
    getDocsFromServer(collection(phone.process.services.firebase.firestore, 'customers')),
  ).rejects.toMatchObject({ code: 'unavailable' });

  await phone.launchApp();

  expect(phone.app.store.getState().masterData).toEqual(expectedMasterData);
});

it('starts from the cache on a network that never answers', async () => {
  const { phone } = await createFixture();
  phone.setNetworkFault('hanging');

  await phone.launchApp();

  expect(listCustomerNames(phone)).toEqual(['Café Nord']);
  // Firebase Auth is still waiting for its server.
  expect(phone.process.services.firebase.auth.currentUser).toBeNull();
});

describe('after a failed cache write', () => {
  async function createUnsavedFixture() {
    const fixture = await createFixture();
    const { keyValueStorage } = fixture.phone.device;
    keyValueStorage.rejectWrites();
    await fixture.company.addCustomer({ name: 'Hotel Alster' });
    await waitForCustomer(fixture.phone, 'Hotel Alster');
    keyValueStorage.acceptWrites();
    return fixture;
  }

  it('downloads the unsaved record again at the next launch', async () => {
    const { phone } = await createUnsavedFixture();
    phone.setNetworkFault('hanging');
    await phone.launchApp();
    expect(listCustomerNames(phone)).toEqual(['Café Nord']);

    phone.setNetworkFault(null);

    await expect(waitForCustomer(phone, 'Hotel Alster')).resolves.toBe(true);
  });

  it('saves the unsaved record with the next change', async () => {
    const { phone, company } = await createUnsavedFixture();
    await company.addCustomer({ name: 'Kiosk Süd' });
    await waitForCustomer(phone, 'Kiosk Süd');

    phone.disconnectNetwork();
    await phone.launchApp();

    expect(listCustomerNames(phone)).toEqual(['Café Nord', 'Hotel Alster', 'Kiosk Süd']);
  });
});

it('downloads the records of an unreadable chunk again and repairs the cache', async () => {
  const { phone, company, customer } = await createFixture();
  await phone.killApp();
  const chunkKey = `customers/${company.id}/${company.manager.id}/${getChunkId(customer)}`;
  phone.device.keyValueStorage.entries.set(chunkKey, '{"schemaVersion":1,"rec');

  await phone.launchApp();
  await waitForCustomer(phone, 'Café Nord');

  expect(phone.device.keyValueStorage.entries.get(chunkKey)).toContain('Café Nord');
});

describe('last write wins', () => {
  it('accepts an edit from a phone whose clock is a year behind', async () => {
    const { phone, customer } = await createFixture();
    phone.device.clock.advanceTime(-365 * DAY_MS);

    await phone.app.store.dispatch(updateRecords('customers', [customer], { name: 'Café Süd' }));

    expect(await readDocument('customers', customer.id)).toMatchObject({ name: 'Café Süd' });
  });

  it('accepts an edit after one that was made with a clock a year ahead', async () => {
    const { phone, customer } = await createFixture();
    const { store } = phone.app;
    phone.device.clock.advanceTime(365 * DAY_MS);
    await store.dispatch(updateRecords('customers', [customer], { name: 'Café Ost' }));
    phone.device.clock.setTime(Date.now());

    const editedCustomers = selectCustomers(store.getState());
    await store.dispatch(updateRecords('customers', editedCustomers, { name: 'Café Süd' }));

    expect(await readDocument('customers', customer.id)).toMatchObject({ name: 'Café Süd' });
  });

  it('refuses an edit that is older than the stored one, and shows the stored one', async () => {
    const { phone, customer } = await createFixture();
    const laterEdit = { name: 'Café Ost', updatedAt: Date.now() + DAY_MS };
    await updateDocument('customers', customer.id, { ...laterEdit, serverUpdatedAt: Date.now() });

    await expect(
      phone.app.store.dispatch(updateRecords('customers', [customer], { name: 'Café Süd' })),
    ).rejects.toThrow('Someone else changed this');

    expect(listCustomerNames(phone)).toEqual(['Café Ost']);
  });
});

import { createFakeMediaStore } from '../../dev/fakes/fakeMediaStore';
import { createFakeDevice } from '../../dev/simulation/fakeDevice';
import { loadUserStore } from '../../src/app/loadUserStore';
import type { FirebaseServices } from '../../src/core/services/appServices';
import type { UserState } from '../../src/core/store/userStore';
import { buildCompany, buildCustomer, buildMachine, buildUser } from '../support/builders';

/** Returns a signed-in phone without a server, for tests of local storage. */
export async function createLocalFixture(user = buildUser()) {
  const device = createFakeDevice();
  const auth = { authStateReady: async () => {}, currentUser: { uid: user.id } };
  const mediaStore = createFakeMediaStore();
  const context = {
    services: { ...device, mediaStore, firebase: { auth } as FirebaseServices },
    owner: { companyId: user.companyId, userId: user.id },
  };
  const store = await loadUserStore(context);
  const profile = { user, company: buildCompany({ id: user.companyId }) };
  return {
    ...device,
    mediaStore,
    context,
    store,
    phone: { device, app: { store, profile } },
    target: { customer: buildCustomer(), machine: buildMachine() },
    loadStoredState: async (): Promise<UserState> => (await loadUserStore(context)).getState(),
  };
}

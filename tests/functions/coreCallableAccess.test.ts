import { randomUUID } from 'node:crypto';
import { callFunction } from '../../src/core/firebase/callFunction';
import { subscriptionStateSchema } from '../../src/domain/requests/subscriptionState';
import { createClient, createSignedInClient } from '../support/emulatorAccounts';
import { createTestCompany } from '../support/testCompany';
import { createReportFixture } from './reportFixture';

async function createAccessFixture() {
  const { company, customer, technicianClient, addMachine } = await createReportFixture();
  const machine = await addMachine();
  const summary = await machine.submitVisit({ powerOk: false, powerNote: 'Loose plug' });
  const otherCompany = await createTestCompany();
  const unsubscribedCompany = await createTestCompany({ subscriptionActive: false });
  const deactivatedManager = await company.addUser({ role: 'manager', active: false });
  const clients = {
    signedOut: createClient(),
    technician: technicianClient,
    deactivatedManager: await createSignedInClient(deactivatedManager),
    unsubscribedManager: await createSignedInClient(unsubscribedCompany.manager),
    otherCompanyManager: await createSignedInClient(otherCompany.manager),
  };
  const requests = {
    getSubscriptionState: null,
    reassignMachine: {
      requestId: randomUUID(),
      machineId: machine.id,
      customerId: customer.id,
      updatedAt: Date.now(),
    },
    resolveReportFlag: { reportId: summary.id, flag: 'powerFault' },
    voidReport: { reportId: summary.id, reason: 'Duplicate' },
  };
  return {
    sendRequest: (caller: keyof typeof clients, functionName: keyof typeof requests) =>
      callFunction(clients[caller].functions, functionName, requests[functionName]),
  };
}

let fixture: Awaited<ReturnType<typeof createAccessFixture>>;

beforeAll(async () => {
  fixture = await createAccessFixture();
});

describe.each(['reassignMachine', 'resolveReportFlag', 'voidReport'] as const)(
  '%s',
  functionName => {
    it.each([
      ['signedOut', 'functions/unauthenticated'],
      ['deactivatedManager', 'functions/permission-denied'],
      ['unsubscribedManager', 'functions/permission-denied'],
    ] as const)('refuses the caller %s with %s', async (caller, code) => {
      await expect(fixture.sendRequest(caller, functionName)).rejects.toMatchObject({ code });
    });

    it("treats another company's document as missing", async () => {
      await expect(fixture.sendRequest('otherCompanyManager', functionName)).rejects.toThrow(
        /This (machine|report) could not be found/,
      );
    });
  },
);

it.each(['resolveReportFlag', 'voidReport'] as const)(
  '%s refuses a technician',
  async functionName => {
    await expect(fixture.sendRequest('technician', functionName)).rejects.toMatchObject({
      code: 'functions/permission-denied',
    });
  },
);

describe('getSubscriptionState', () => {
  it.each([
    ['technician', { subscriptionActive: true, userActive: true }],
    ['deactivatedManager', { subscriptionActive: true, userActive: false }],
    ['unsubscribedManager', { subscriptionActive: false, userActive: true }],
  ] as const)('tells the caller %s %j', async (caller, expectedState) => {
    const response = await fixture.sendRequest(caller, 'getSubscriptionState');

    expect(subscriptionStateSchema.parse(response)).toMatchObject(expectedState);
  });

  it('refuses a caller without a login', async () => {
    await expect(fixture.sendRequest('signedOut', 'getSubscriptionState')).rejects.toMatchObject({
      code: 'functions/unauthenticated',
    });
  });
});

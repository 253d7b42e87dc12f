import { randomUUID } from 'node:crypto';
import { callFunction } from '../../src/core/firebase/callFunction';
import type { ReassignMachineRequest } from '../../src/domain/requests/reassignMachine';
import { DAY_MS } from '../../src/domain/time/localTime';
import { updateDocument } from '../support/emulatorDatabase';
import { createCompanyWithMachine } from '../support/testCompany';
import { createReportFixture, type ReportFixture, type TestMachine } from './reportFixture';

let fixture: ReportFixture;
let machine: TestMachine;
let move: ReassignMachineRequest;

beforeAll(async () => {
  fixture = await createReportFixture();
});

beforeEach(async () => {
  const { id: customerId } = await fixture.company.addCustomer({ name: 'Hotel Süd' });
  machine = await fixture.addMachine();
  move = {
    requestId: randomUUID(),
    machineId: machine.id,
    customerId,
    updatedAt: machine.updatedAt + 1000,
  };
});

function reassignMachine(overrides: Partial<ReassignMachineRequest> = {}) {
  const request = { ...move, ...overrides };
  return callFunction(fixture.technicianClient.functions, 'reassignMachine', request);
}

it('moves the machine and advances its sync cursor', async () => {
  await reassignMachine();

  const storedMachine = await machine.readFields();
  expect(storedMachine).toMatchObject({ customerId: move.customerId, updatedAt: move.updatedAt });
  expect(storedMachine?.serverUpdatedAt).toBeGreaterThan(Number(machine.serverUpdatedAt));
});

it('audits a repeated request once, with both customers', async () => {
  await reassignMachine();
  await reassignMachine();

  expect(await fixture.listAuditEntries(machine.id)).toMatchObject([
    {
      action: 'machineReassigned',
      userName: 'Anna Weber',
      details: { previousCustomerName: 'Café Nord', customerName: 'Hotel Süd' },
    },
  ]);
});

it('does not apply a request again after the machine has moved back', async () => {
  await reassignMachine();
  await reassignMachine({ requestId: randomUUID(), customerId: machine.customerId });

  expect(await reassignMachine()).toEqual({ customerId: machine.customerId });
});

it('ignores an earlier move that arrives after a later one', async () => {
  await reassignMachine();

  await reassignMachine({
    requestId: randomUUID(),
    customerId: machine.customerId,
    updatedAt: move.updatedAt - 1,
  });

  expect(await machine.readFields()).toMatchObject({ customerId: move.customerId });
});

it('applies a move that arrives after a later edit and visit', async () => {
  const updatedAt = move.updatedAt + DAY_MS;
  await updateDocument('machines', machine.id, { location: 'Lobby', updatedAt });
  await machine.submitVisit({ startAt: updatedAt });

  await reassignMachine();

  expect(await machine.readFields()).toMatchObject({ customerId: move.customerId, updatedAt });
});

it("refuses another company's customer", async () => {
  const { customer } = await createCompanyWithMachine();

  await expect(reassignMachine({ customerId: customer.id })).rejects.toThrow(
    'This customer could not be found.',
  );
});

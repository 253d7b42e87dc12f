import { SimulatedPhone } from '../../dev/simulation/simulatedPhone';
import type { AuditEntry } from '../../src/domain/audit/auditEntry';
import type { User } from '../../src/domain/company/user';
import type { DraftTarget } from '../../src/domain/drafts/createDraft';
import { customerFieldsSchema } from '../../src/domain/masterData/customer';
import type { Machine } from '../../src/domain/masterData/machine';
import {
  selectIsMasterDataLoaded,
  selectMachinesById,
} from '../../src/features/masterData/data/masterDataSelectors';
import {
  enqueueNewCustomer,
  enqueueNewMachine,
} from '../../src/features/masterData/data/technicianActions';
import { registerCleanup } from '../support/cleanup';
import { TEST_PASSWORD } from '../support/emulatorAccounts';
import { listDocuments } from '../support/emulatorDatabase';
import { createCompanyWithMachine } from '../support/testCompany';
import { waitUntil } from '../support/waitUntil';
import { TEST_SUITE } from '../support/testSuite';
import './killedProcessCleanup';

export async function launchPhone(): Promise<SimulatedPhone> {
  const phone = new SimulatedPhone(TEST_SUITE);
  registerCleanup(() => phone.killApp());
  await phone.launchApp();
  return phone;
}

/** Returns a phone on which `user` is signed in and the master data is downloaded. */
export async function launchSignedInPhone(user: User): Promise<SimulatedPhone> {
  const phone = await launchPhone();
  await phone.signIn(user.email, TEST_PASSWORD);
  await waitUntil(() => selectIsMasterDataLoaded(phone.app.store.getState()));
  return phone;
}

/** Returns a new company, its one machine as `target`, and its technician's phone. */
export async function createPhoneFixture(machineFields?: Partial<Machine>) {
  const { company, ...target } = await createCompanyWithMachine(machineFields);
  return { company, target, phone: await launchSignedInPhone(company.technician) };
}

export async function enqueueNewTarget(
  { app }: SimulatedPhone,
  customerName = 'Hotel Alster',
): Promise<DraftTarget> {
  const emptyFields = customerFieldsSchema.omit({ name: true }).parse({});
  const customer = await app.store.dispatch(
    enqueueNewCustomer({ ...emptyFields, name: customerName }),
  );
  const machine = await app.store.dispatch(
    enqueueNewMachine({ qrCode: 'M-NEW', customerId: customer.id }),
  );
  return { customer, machine };
}

export function getLocalMachine({ app }: SimulatedPhone, machineId: string) {
  return selectMachinesById(app.store.getState()).get(machineId);
}

export function listPendingIds({ app }: SimulatedPhone): string[] {
  return app.store.getState().outbox.items.map(item => item.id);
}

export function waitForFailure({ app }: SimulatedPhone, itemId: string) {
  return waitUntil(() => app.store.getState().outbox.failuresByItemId[itemId]);
}

export async function listAuditActions(companyId: string): Promise<string[]> {
  return (await listDocuments<AuditEntry>('auditEntries', companyId)).map(entry => entry.action);
}

import { randomUUID } from 'node:crypto';
import { doc, updateDoc } from 'firebase/firestore';
import { customerFieldsSchema } from '../../src/domain/masterData/customer';
import type { EntityType } from '../../src/domain/masterData/entityTypes';
import { deriveMachineId, machineVisitFieldsSchema } from '../../src/domain/masterData/machine';
import {
  buildRecord,
  createActor,
  createRecord,
  editRecord,
  getOutcome,
  writeRecord,
  type Actor,
} from './rulesFixture';

let manager: Actor;

beforeAll(async () => {
  manager = await createActor({ role: 'manager' });
});

describe.each<[EntityType, object]>([
  ['customers', { name: '' }],
  ['customers', { name: ' \u00a0\n' }],
  ['customers', { postcode: 22767 }],
  ['customers', { active: 'yes' }],
  ['customers', { updatedAt: 'today' }],
  ['customers', { serverUpdatedAt: 1 }],
  ['customers', { createdBy: 'colleague' }],
  ['customers', { companyId: 'other' }],
  ['customers', { discount: 5 }],
  ['machines', { qrCode: 'another code' }],
  ['machines', { customerId: 'a/b' }],
  ['machines', { visitIntervalDays: 0 }],
  ['machines', { visitIntervalDays: 1.5 }],
  ['machines', { customerAssignedAt: 1 }],
  ...Object.keys(machineVisitFieldsSchema.shape).map((name): [EntityType, object] => [
    'machines',
    { [name]: 1 },
  ]),
  ['articles', { price: -1 }],
  ['articles', { price: '12.50' }],
  ['articles', { unit: null }],
  ['activityTypes', { label: 7 }],
])('%s with %j', (entityType, fields) => {
  it('cannot be created', async () => {
    expect(await getOutcome(createRecord(manager, entityType, fields))).toBe('denied');
  });

  it('cannot result from an edit', async () => {
    expect(await getOutcome(editRecord(manager, entityType, fields))).toBe('denied');
  });
});

it.each([
  [120, 'ä'],
  [121, 'ä'],
  [120, '😀'],
  [121, '😀'],
])('agrees with the schema on a name of %i × %s', async (count, character) => {
  const fields = { name: character.repeat(count) };
  const expectedOutcome = customerFieldsSchema.safeParse(fields).success ? 'allowed' : 'denied';

  expect(await getOutcome(createRecord(manager, 'customers', fields))).toBe(expectedOutcome);
});

it('accepts a customer without its optional fields', async () => {
  const { companyId, userId } = manager;
  const fields = { companyId, createdBy: userId, active: true, updatedAt: 1, name: 'Café Nord' };

  expect(await getOutcome(writeRecord(manager, 'customers', randomUUID(), fields))).toBe('allowed');
});

it.each(['https://example.org/m/00417', 'Büro ☕ 😀'])(
  'accepts a machine with only the code %s and a customer',
  async qrCode => {
    const { companyId, userId } = manager;
    const fields = {
      companyId,
      createdBy: userId,
      active: true,
      updatedAt: 1,
      qrCode,
      customerId: 'customer-1',
    };
    const machineId = deriveMachineId(companyId, qrCode);

    expect(await getOutcome(writeRecord(manager, 'machines', machineId, fields))).toBe('allowed');
  },
);

it.each<[EntityType, object]>([
  ['customers', { name: 'Café Süd', street: null, customerNumber: 'K-1' }],
  ['machines', { location: 'Lobby', visitIntervalDays: 14, assignedUserId: 'user-1' }],
  ['articles', { price: 0.246, unit: 'pcs' }],
  ['activityTypes', { label: 'Filter change' }],
])('accepts an edit of %s to %j', async (entityType, changes) => {
  expect(await getOutcome(editRecord(manager, entityType, changes))).toBe('allowed');
});

it('refuses a direct move of a machine', async () => {
  expect(await getOutcome(editRecord(manager, 'machines', { customerId: 'other' }))).toBe('denied');
});

it.each([
  ['before the stored one', 'denied', -1],
  ['equal to the stored one', 'allowed', 0],
  ['years in the future', 'allowed', 1e12],
])('an edit with updatedAt %s is %s', async (_, expectedOutcome, offsetMs) => {
  const updatedAt = buildRecord('customers', manager).updatedAt + offsetMs;

  expect(await getOutcome(editRecord(manager, 'customers', { updatedAt }))).toBe(expectedOutcome);
});

it.each([
  { name: '' },
  { currency: 'EURO' },
  { currency: null },
  { hourlyRate: NaN },
  { createdAt: 1 },
])('refuses the company profile %p', async fields => {
  const reference = doc(manager.firestore, 'companies', manager.companyId);

  expect(await getOutcome(updateDoc(reference, fields))).toBe('denied');
});

it('refuses an id that is reserved for imported records', async () => {
  const creation = createRecord(manager, 'customers', { id: `import-${randomUUID()}` });

  expect(await getOutcome(creation)).toBe('denied');
});

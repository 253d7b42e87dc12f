import { randomUUID } from 'node:crypto';
import type { User } from '../../src/domain/company/user';
import { createTestCompany } from '../support/testCompany';
import { createAdministrationClient, type AdministrationClient } from './administrationClient';

describe.each([
  ['a technician', { role: 'technician', active: true }, true],
  ['a deactivated manager', { role: 'manager', active: false }, true],
  ['a manager whose subscription is inactive', { role: 'manager', active: true }, false],
] as const)('%s', (_, userFields, subscriptionActive) => {
  const expectedError = { code: 'functions/permission-denied' };
  let user: User;
  let client: AdministrationClient;

  beforeAll(async () => {
    const company = await createTestCompany({ subscriptionActive });
    user = await company.addUser(userFields);
    client = await createAdministrationClient(user);
  });

  it.each([true, false])('cannot call importMasterData (dryRun: %s)', async dryRun => {
    await expect(client.importFile('customers', 'Name\nNord', { dryRun })).rejects.toMatchObject(
      expectedError,
    );
  });

  it('cannot call inviteUser', async () => {
    const request = {
      email: `${randomUUID()}@example.com`,
      displayName: 'Ben',
      role: 'manager',
    } as const;

    await expect(client.inviteUser(request)).rejects.toMatchObject(expectedError);
  });

  it('cannot call updateUser', async () => {
    const request = { userId: user.id, role: 'manager', active: true } as const;

    await expect(client.updateUser(request)).rejects.toMatchObject(expectedError);
  });
});

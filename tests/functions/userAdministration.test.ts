import { randomUUID } from 'node:crypto';
import {
  confirmPasswordReset,
  createUserWithEmailAndPassword,
  sendPasswordResetEmail,
} from 'firebase/auth';
import { doc, getDocFromServer } from 'firebase/firestore';
import type { User } from '../../src/domain/company/user';
import type { InviteUserRequest } from '../../src/domain/requests/userAdministration';
import {
  AUTH_EMULATOR_URL,
  createClient,
  createSignedInClient,
  TEST_PASSWORD,
} from '../support/emulatorAccounts';
import { listDocuments, readDocument } from '../support/emulatorDatabase';
import { createTestCompany } from '../support/testCompany';
import { createAdministrationClient, createAdministrationFixture } from './administrationClient';
import { TEST_SUITE } from '../support/testSuite';

function buildInvitation(email = `${randomUUID()}@example.com`): InviteUserRequest {
  return { email, displayName: 'Ben Kaya', role: 'technician' };
}

async function setPasswordByEmail(email: string): Promise<void> {
  const { auth } = createClient();
  await sendPasswordResetEmail(auth, email);
  const response = await fetch(
    `${AUTH_EMULATOR_URL}/emulator/v1/projects/${TEST_SUITE.projectId}/oobCodes`,
  );
  const { oobCodes }: { oobCodes: { email: string; oobCode: string }[] } = await response.json();
  const [{ oobCode }] = oobCodes.filter(message => message.email === email);
  await confirmPasswordReset(auth, oobCode, TEST_PASSWORD);
}

async function readClaims(user: User) {
  const { auth } = await createSignedInClient(user);
  return (await auth.currentUser?.getIdTokenResult())?.claims;
}

describe('inviteUser', () => {
  it('stores an active user in the manager’s company', async () => {
    const { company, inviteUser } = await createAdministrationFixture();
    const invitation = buildInvitation();

    const { user } = await inviteUser(invitation);

    expect(await readDocument('users', user.id)).toEqual({
      ...invitation,
      id: user.id,
      companyId: company.id,
      active: true,
    });
  });

  it('lets the user sign in to the company after the password e-mail', async () => {
    const { company, inviteUser } = await createAdministrationFixture();
    const { user } = await inviteUser(buildInvitation());

    await setPasswordByEmail(user.email);

    expect(await readClaims(user)).toMatchObject({ companyId: company.id, role: 'technician' });
  });

  it('audits the invitation', async () => {
    const { company, inviteUser, listAuditEntries } = await createAdministrationFixture();

    const { user } = await inviteUser(buildInvitation());

    expect(await listAuditEntries()).toMatchObject([
      { action: 'userInvited', userId: company.manager.id, targetId: user.id },
    ]);
  });

  it('does not take over a user of another company', async () => {
    const { inviteUser } = await createAdministrationFixture();
    const { technician } = await createTestCompany();

    await expect(inviteUser(buildInvitation(technician.email.toUpperCase()))).rejects.toThrow(
      'already has a Brewslip account',
    );
    expect(await readClaims(technician)).toMatchObject({ companyId: technician.companyId });
  });

  it('does not attach an account that someone registered', async () => {
    const { inviteUser } = await createAdministrationFixture();
    const invitation = buildInvitation();
    const { user } = await createUserWithEmailAndPassword(
      createClient().auth,
      invitation.email,
      TEST_PASSWORD,
    );

    await expect(inviteUser(invitation)).rejects.toThrow('already has a Brewslip account');
    expect(await readDocument('users', user.uid)).toBeNull();
  });

  it('refuses an invalid address', async () => {
    const { inviteUser } = await createAdministrationFixture();

    await expect(inviteUser(buildInvitation('ben@'))).rejects.toThrow('valid e-mail address');
  });
});

describe('updateUser', () => {
  it('unassigns the machines of a deactivated technician', async () => {
    const { company, updateUser } = await createAdministrationFixture();
    const machine = await company.addMachine({ assignedUserId: company.technician.id });

    await updateUser({ userId: company.technician.id, active: false });

    expect(await readDocument('machines', machine.id)).toMatchObject({ assignedUserId: null });
  });

  it.each([
    ['userRenamed', {}, { displayName: 'Anna Berg' }],
    ['userRoleChanged', {}, { role: 'manager' }],
    ['userDeactivated', {}, { active: false }],
    ['userReactivated', { active: false }, { active: true }],
  ] as const)('stores a change and audits it as %s', async (action, storedFields, change) => {
    const { company, updateUser, listAuditEntries } = await createAdministrationFixture();
    const user = await company.addUser(storedFields);

    await updateUser({ userId: user.id, ...change });

    expect(await readDocument('users', user.id)).toEqual({ ...user, ...change });
    expect(await listAuditEntries()).toMatchObject([{ action, targetId: user.id }]);
  });

  it('updates the role claim', async () => {
    const { company, updateUser } = await createAdministrationFixture();

    await updateUser({ userId: company.technician.id, role: 'manager' });

    expect(await readClaims(company.technician)).toMatchObject({
      companyId: company.id,
      role: 'manager',
    });
  });

  it('lets a deactivated user sign in and read their own document', async () => {
    const { company, updateUser } = await createAdministrationFixture();
    await updateUser({ userId: company.technician.id, active: false });

    const { firestore } = await createSignedInClient(company.technician);
    const snapshot = await getDocFromServer(doc(firestore, 'users', company.technician.id));

    expect(snapshot.get('active')).toBe(false);
  });

  it.each([{ role: 'technician' }, { active: false }] as const)(
    'refuses %j for the last active manager',
    async change => {
      const { company, updateUser } = await createAdministrationFixture();
      await company.addUser({ role: 'manager', active: false });

      await expect(updateUser({ userId: company.manager.id, ...change })).rejects.toThrow(
        'at least one active manager',
      );
    },
  );

  it('keeps one manager when two demote each other at the same time', async () => {
    const { company, updateUser } = await createAdministrationFixture();
    const secondManager = await company.addUser({ role: 'manager' });
    const secondClient = await createAdministrationClient(secondManager);

    await Promise.allSettled([
      updateUser({ userId: secondManager.id, role: 'technician' }),
      secondClient.updateUser({ userId: company.manager.id, role: 'technician' }),
    ]);

    const users = await listDocuments<User>('users', company.id);
    expect(users.filter(user => user.role === 'manager')).toHaveLength(1);
  });

  it('does not change a user of another company', async () => {
    const { updateUser } = await createAdministrationFixture();
    const { technician } = await createTestCompany();

    await expect(updateUser({ userId: technician.id, active: false })).rejects.toThrow(
      'could not be found',
    );
    expect(await readDocument('users', technician.id)).toEqual(technician);
  });
});

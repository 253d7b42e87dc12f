import { FieldValue, type Transaction } from 'firebase-admin/firestore';
import type { AuditEvent } from '../../../src/domain/audit/auditEntry';
import { userSchema, type User } from '../../../src/domain/company/user';
import {
  updateUserRequestSchema,
  type UpdateUserRequest,
  type UserResponse,
} from '../../../src/domain/requests/userAdministration';
import { writeAuditEntry } from '../common/auditEntries';
import { createUserFacingError, defineCallable } from '../common/callable';
import { decodeSnapshot, getDatabase } from '../common/database';
import { writeUserClaims } from './userAccounts';

function isActiveManager(user: User): boolean {
  return user.active && user.role === 'manager';
}

function listAuditEvents(storedUser: User, { displayName, role, active }: User): AuditEvent[] {
  const events: AuditEvent[] = [];
  if (displayName !== storedUser.displayName) {
    const previousDisplayName = storedUser.displayName;
    events.push({ action: 'userRenamed', details: { displayName, previousDisplayName } });
  }
  if (role !== storedUser.role) {
    events.push({ action: 'userRoleChanged', details: { displayName, role } });
  }
  if (active !== storedUser.active) {
    events.push({
      action: active ? 'userReactivated' : 'userDeactivated',
      details: { displayName },
    });
  }
  return events;
}

/** The read locks the managers, so two of them cannot remove each other at the same time. */
async function assertAnotherManagerRemains(transaction: Transaction, user: User): Promise<void> {
  const activeManagers = await transaction.get(
    getDatabase()
      .collection('users')
      .where('companyId', '==', user.companyId)
      .where('role', '==', 'manager')
      .where('active', '==', true),
  );
  if (activeManagers.docs.every(manager => manager.id === user.id)) {
    throw createUserFacingError(
      'failed-precondition',
      'Your company needs at least one active manager. Make someone else a manager first.',
    );
  }
}

/** An unassigned machine appears on every technician's Due tab, so its visits are not forgotten. */
async function unassignMachines(transaction: Transaction, user: User): Promise<void> {
  const machines = await transaction.get(
    getDatabase()
      .collection('machines')
      .where('companyId', '==', user.companyId)
      .where('assignedUserId', '==', user.id),
  );
  for (const { ref } of machines.docs) {
    transaction.update(ref, {
      assignedUserId: null,
      serverUpdatedAt: FieldValue.serverTimestamp(),
    });
  }
}

async function updateUserDocument(
  transaction: Transaction,
  request: UpdateUserRequest,
  manager: User,
): Promise<User> {
  const snapshot = await transaction.get(getDatabase().collection('users').doc(request.userId));
  if (snapshot.get('companyId') !== manager.companyId) {
    throw createUserFacingError('not-found', 'This user could not be found.');
  }
  const storedUser = userSchema.parse(decodeSnapshot(snapshot));
  const fields = {
    displayName: request.displayName ?? storedUser.displayName,
    role: request.role ?? storedUser.role,
    active: request.active ?? storedUser.active,
  };
  const user = { ...storedUser, ...fields };
  if (isActiveManager(storedUser) && !isActiveManager(user)) {
    await assertAnotherManagerRemains(transaction, user);
  }
  if (!user.active || user.role !== 'technician') {
    await unassignMachines(transaction, user);
  }

  transaction.update(snapshot.ref, fields);
  for (const event of listAuditEvents(storedUser, user)) {
    writeAuditEntry(transaction, manager, { ...event, targetId: user.id });
  }
  return user;
}

/**
 * A deactivated user's Auth account stays enabled, because the app reads their user document to
 * explain the block.
 */
export const updateUser = defineCallable({
  accessLevel: 'manager',
  requestSchema: updateUserRequestSchema,
  async handleRequest(request, { user: manager }): Promise<UserResponse> {
    const user = await getDatabase().runTransaction(transaction =>
      updateUserDocument(transaction, request, manager),
    );
    await writeUserClaims(user);
    return { user };
  },
});

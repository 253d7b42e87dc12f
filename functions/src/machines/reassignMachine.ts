import { FieldValue, type Transaction } from 'firebase-admin/firestore';
import type { User } from '../../../src/domain/company/user';
import type { Machine } from '../../../src/domain/masterData/machine';
import { getNextUpdatedAt } from '../../../src/domain/masterData/recordEdits';
import {
  reassignMachineRequestSchema,
  type ReassignMachineRequest,
  type ReassignMachineResponse,
} from '../../../src/domain/requests/reassignMachine';
import { writeAuditEntry } from '../common/auditEntries';
import { createUserFacingError, defineCallable } from '../common/callable';
import { decodeSnapshot, getDatabase, toDocumentData } from '../common/database';

interface StoredMachine extends Machine {
  /** The time of the last move. Moves are ordered by it, so no other edit overrides one. */
  customerAssignedAt?: number;
}

async function moveMachine(
  transaction: Transaction,
  { requestId, machineId, customerId, updatedAt }: ReassignMachineRequest,
  user: User,
): Promise<ReassignMachineResponse> {
  const database = getDatabase();
  const auditEntryId = `reassign_${user.id}_${requestId}`;
  const [machineSnapshot, customer, auditEntry] = await transaction.getAll(
    database.collection('machines').doc(machineId),
    database.collection('customers').doc(customerId),
    database.collection('auditEntries').doc(auditEntryId),
  );
  if (machineSnapshot.get('companyId') !== user.companyId) {
    throw createUserFacingError('not-found', 'This machine could not be found.');
  }
  if (customer.get('companyId') !== user.companyId) {
    throw createUserFacingError('not-found', 'This customer could not be found.');
  }

  const machine = decodeSnapshot(machineSnapshot) as StoredMachine;
  if (auditEntry.exists || updatedAt < (machine.customerAssignedAt ?? 0)) {
    return { customerId: machine.customerId };
  }

  const previousCustomer = await transaction.get(
    database.collection('customers').doc(machine.customerId),
  );
  // A clock that is far ahead must not outrank every later move.
  const movedAt = Math.min(updatedAt, getNextUpdatedAt(machine, Date.now()));
  transaction.update(machineSnapshot.ref, {
    // Advancing `updatedAt` makes every client that sees this move date its own move later.
    ...toDocumentData({
      customerId,
      customerAssignedAt: movedAt,
      updatedAt: Math.max(movedAt, machine.updatedAt),
    }),
    serverUpdatedAt: FieldValue.serverTimestamp(),
  });
  if (customerId !== machine.customerId) {
    const details = {
      machineQr: machine.qrCode,
      previousCustomerId: machine.customerId,
      previousCustomerName:
        previousCustomer.get('companyId') === user.companyId
          ? previousCustomer.get('name')
          : 'Unknown customer',
      customerId,
      customerName: customer.get('name'),
    };
    const event = { action: 'machineReassigned', targetId: machineId, details } as const;
    writeAuditEntry(transaction, user, event, auditEntryId);
  }
  return { customerId };
}

export const reassignMachine = defineCallable({
  accessLevel: 'member',
  requestSchema: reassignMachineRequestSchema,
  handleRequest: (request, { user }) =>
    getDatabase().runTransaction(transaction => moveMachine(transaction, request, user)),
});

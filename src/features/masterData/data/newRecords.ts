import { v4 as createUuid } from 'uuid';
import type { UserContext } from '../../../core/store/userStore';
import type { Machine } from '../../../domain/masterData/machine';
import { getNextUpdatedAt } from '../../../domain/masterData/recordEdits';

/** Returns the fields that every master data record has when this user creates it. */
export function createRecordFields({ services, owner }: UserContext, id: string) {
  return {
    id,
    companyId: owner.companyId,
    active: true,
    createdBy: owner.userId,
    updatedAt: services.clock.getTime(),
    serverUpdatedAt: null,
  };
}

export function createReassignmentRequest(machine: Machine, customerId: string, now: number) {
  return {
    requestId: createUuid(),
    machineId: machine.id,
    customerId,
    updatedAt: getNextUpdatedAt(machine, now),
  };
}

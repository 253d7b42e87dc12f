import { v4 as createUuid } from 'uuid';
import type { UserThunk } from '../../../core/store/userStore';
import type { Customer, CustomerFields } from '../../../domain/masterData/customer';
import {
  deriveMachineId,
  machineSchema,
  type Machine,
  type NewMachineFields,
} from '../../../domain/masterData/machine';
import { enqueueItem } from '../../outbox/data/outboxActions';
import { createReassignmentRequest, createRecordFields } from './newRecords';

// A technician's changes go through the outbox, so they work without a connection.

export function enqueueNewCustomer(fields: CustomerFields): UserThunk<Promise<Customer>> {
  return async (dispatch, _getState, context) => {
    const customer = { ...createRecordFields(context, createUuid()), ...fields };
    await dispatch(enqueueItem(customer.id, { kind: 'customer', customer }));
    return customer;
  };
}

export function enqueueNewMachine(
  fields: Pick<NewMachineFields, 'qrCode' | 'customerId'> & Partial<NewMachineFields>,
): UserThunk<Promise<Machine>> {
  return async (dispatch, _getState, context) => {
    const id = deriveMachineId(context.owner.companyId, fields.qrCode);
    const machine = machineSchema.parse({ ...createRecordFields(context, id), ...fields });
    await dispatch(enqueueItem(id, { kind: 'machine', machine }));
    return machine;
  };
}

export function enqueueReassignment(machine: Machine, customer: Customer): UserThunk {
  return (dispatch, _getState, { services }) => {
    const request = createReassignmentRequest(machine, customer.id, services.clock.getTime());
    return dispatch(
      enqueueItem(request.requestId, {
        kind: 'reassignment',
        request,
        machineQr: machine.qrCode,
        customerName: customer.name,
      }),
    );
  };
}

import { z } from 'zod';
import { documentIdSchema } from '../common/documentId';
import { epochMsSchema } from '../time/epochMs';

export const reassignMachineRequestSchema = z.object({
  /** The idempotency key: every retry of one move sends the same value. */
  requestId: documentIdSchema,
  machineId: documentIdSchema,
  customerId: documentIdSchema,
  /** Client time of the move, later than the `updatedAt` of the machine that the user saw. */
  updatedAt: epochMsSchema,
});

export type ReassignMachineRequest = z.infer<typeof reassignMachineRequestSchema>;

export interface ReassignMachineResponse {
  /** The machine's customer after the call. It differs from the request when a later move won. */
  customerId: string;
}

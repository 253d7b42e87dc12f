import { z } from 'zod';
import { createRecordStore, getKeyPrefix } from '../../../core/storage/recordStore';
import type { UserContext } from '../../../core/store/userStore';
import { customerSchema } from '../../../domain/masterData/customer';
import { machineSchema } from '../../../domain/masterData/machine';
import { reportSchema, type Report } from '../../../domain/reports/report';
import { reassignMachineRequestSchema } from '../../../domain/requests/reassignMachine';

const outboxPayloadSchema = z.discriminatedUnion('kind', [
  z.object({ kind: z.literal('customer'), customer: customerSchema }),
  z.object({ kind: z.literal('machine'), machine: machineSchema }),
  z.object({
    kind: z.literal('reassignment'),
    request: reassignMachineRequestSchema,
    machineQr: z.string(),
    customerName: z.string(),
  }),
  z.object({ kind: z.literal('report'), report: reportSchema }),
]);

/** An item is written once and removed once. Upload progress is not stored: every step is idempotent. */
const outboxItemSchema = z.object({
  schemaVersion: z.literal(1),
  id: z.string(),
  /** The position in the queue, independent of the device clock. */
  sequence: z.number(),
  payload: outboxPayloadSchema,
});

/** A copy of an uploaded report, for lists and details without a connection. */
const syncedReportSchema = z.object({
  schemaVersion: z.literal(1),
  id: z.string(),
  /** Device time of the upload. */
  syncedAt: z.number(),
  hasLocalFiles: z.boolean(),
  report: reportSchema,
});

export type OutboxPayload = z.infer<typeof outboxPayloadSchema>;
export type OutboxItem = z.infer<typeof outboxItemSchema>;
export type SyncedReport = z.infer<typeof syncedReportSchema>;

export function getOutboxStore({ services, owner }: UserContext) {
  return createRecordStore(
    services.keyValueStorage,
    getKeyPrefix('outbox', owner),
    outboxItemSchema,
  );
}

export function getSyncedReportStore({ services, owner }: UserContext) {
  return createRecordStore(
    services.keyValueStorage,
    getKeyPrefix('syncedReports', owner),
    syncedReportSchema,
  );
}

export function listReports(items: readonly OutboxItem[]): Report[] {
  return items.flatMap(({ payload }) => (payload.kind === 'report' ? payload.report : []));
}

import { randomUUID } from 'node:crypto';
import { selectPendingRows } from '../../../src/domain/billing/billingPreview';
import { getCurrentPrices } from '../../../src/domain/billing/reportLines';
import { articleSchema } from '../../../src/domain/masterData/article';
import type { ReportSummary } from '../../../src/domain/reports/reportSummary';
import {
  CREATE_STATEMENT_TIMEOUT_MS,
  createStatementRequestSchema,
  type CreateStatementRequest,
  type CreateStatementResponse,
} from '../../../src/domain/requests/createStatement';
import type { Caller } from '../common/authorization';
import { defineCallable } from '../common/callable';
import { decodeSnapshot, getDatabase } from '../common/database';
import { billBatch } from './billBatch';
import { splitIntoBatches } from './splitIntoBatches';

async function listPendingSummaries(companyId: string, { customerId }: CreateStatementRequest) {
  const companyQuery = getDatabase()
    .collection('reportSummaries')
    .where('companyId', '==', companyId)
    .where('isBillingPending', '==', true);
  const query = customerId ? companyQuery.where('customerId', '==', customerId) : companyQuery;
  return (await query.get()).docs.map(decodeSnapshot) as ReportSummary[];
}

async function listArticles(companyId: string) {
  const query = getDatabase().collection('articles').where('companyId', '==', companyId);
  return (await query.get()).docs.map(snapshot => articleSchema.parse(decodeSnapshot(snapshot)));
}

/** Each batch commits on its own, so repeating an interrupted request bills what is left. */
async function runBilling(
  request: CreateStatementRequest,
  caller: Caller,
): Promise<CreateStatementResponse> {
  const { company } = caller;
  const [pendingSummaries, articles] = await Promise.all([
    listPendingSummaries(company.id, request),
    listArticles(company.id),
  ]);
  const selectedRows = selectPendingRows(pendingSummaries, request);
  const run = { ...caller, articles, runId: randomUUID(), to: request.to };

  const statements: CreateStatementResponse['statements'] = [];
  for (const batch of splitIntoBatches(selectedRows, getCurrentPrices(company, articles))) {
    for (const statement of await billBatch(batch, run)) {
      const { id, statementNumber, customerName, totalCents, currency } = statement;
      statements.push({ id, statementNumber, customerName, totalCents, currency });
    }
  }
  return { runId: run.runId, statements };
}

export const createStatement = defineCallable({
  accessLevel: 'manager',
  requestSchema: createStatementRequestSchema,
  options: { memory: '1GiB', concurrency: 2, timeoutSeconds: CREATE_STATEMENT_TIMEOUT_MS / 1000 },
  handleRequest: runBilling,
});

import { Timestamp, type Transaction } from 'firebase-admin/firestore';
import {
  listReferencedStatementIds,
  previewStatements,
} from '../../../src/domain/billing/billingPreview';
import { issueStatements, markBilledRows } from '../../../src/domain/billing/issueStatements';
import type { BillingStatement } from '../../../src/domain/billing/statement';
import { groupBy } from '../../../src/domain/common/groupBy';
import type { Article } from '../../../src/domain/masterData/article';
import { customerSchema } from '../../../src/domain/masterData/customer';
import type { ReportRow, ReportSummary } from '../../../src/domain/reports/reportSummary';
import { isBillingPending } from '../../../src/domain/summaries/billingPending';
import { getVisitWeekStart } from '../../../src/domain/summaries/weeklySummary';
import { DAY_MS } from '../../../src/domain/time/localTime';
import type { Caller } from '../common/authorization';
import { decodeSnapshot, getDatabase } from '../common/database';
import { writeSummaries } from '../reports/writeSummaries';
import { getStatementCounter, writeStatements } from './writeStatements';

/** Longer than any technician's uninterrupted time at one customer. */
const OVERLAP_WINDOW_MS = 3 * DAY_MS;
/** Concurrent runs conflict on the counter in every batch. */
const MAX_TRANSACTION_ATTEMPTS = 10;

interface BillingRun extends Caller, Pick<BillingStatement, 'runId' | 'to'> {
  articles: Article[];
}

/** Selects `batch`, which is in `customerId` order, and every report that can overlap it. */
function buildOverlapQuery(companyId: string, batch: ReportRow[]) {
  const startTimes = batch.map(row => row.startAt);
  return (
    getDatabase()
      .collection('reportSummaries')
      .where('companyId', '==', companyId)
      .where('customerId', '>=', batch[0].customerId)
      .where('customerId', '<=', batch[batch.length - 1].customerId)
      .where('startAt', '>=', Timestamp.fromMillis(Math.min(...startTimes) - OVERLAP_WINDOW_MS))
      .where('startAt', '<=', Timestamp.fromMillis(Math.max(...startTimes) + OVERLAP_WINDOW_MS))
      // This order matches the composite index that also serves a customer's report list.
      .orderBy('customerId')
      .orderBy('startAt', 'desc')
  );
}

/** Reads one week at a time, so that one old report does not lock all the history since. */
async function readSummaries(transaction: Transaction, companyId: string, batch: ReportRow[]) {
  const weeks = [...groupBy(batch, getVisitWeekStart).values()];
  const results = await Promise.all(
    weeks.map(rows => transaction.get(buildOverlapQuery(companyId, rows))),
  );
  const snapshotsById = new Map(
    results.flatMap(result => result.docs).map(snapshot => [snapshot.id, snapshot]),
  );
  return [...snapshotsById.values()].map(decodeSnapshot) as ReportSummary[];
}

async function billInTransaction(
  transaction: Transaction,
  batch: ReportRow[],
  { user, company, articles, runId, to }: BillingRun,
): Promise<BillingStatement[]> {
  async function readCompanyDocuments(collectionName: string, ids: string[]): Promise<unknown[]> {
    const references = ids.map(id => getDatabase().collection(collectionName).doc(id));
    const snapshots = ids.length > 0 ? await transaction.getAll(...references) : [];
    return snapshots
      .filter(snapshot => snapshot.get('companyId') === company.id)
      .map(decodeSnapshot);
  }

  const counter = await transaction.get(getStatementCounter(company.id));
  const rows = await readSummaries(transaction, company.id, batch);
  const [customers, referencedStatements] = await Promise.all([
    readCompanyDocuments('customers', [...new Set(batch.map(row => row.customerId))]),
    readCompanyDocuments('billingStatements', listReferencedStatementIds(rows)),
  ]);

  // Another run can have billed any of the rows since `batch` was read.
  const batchIds = new Set(batch.map(row => row.id));
  const selectedRows = rows.filter(row => batchIds.has(row.id) && isBillingPending(row));
  const previews = previewStatements(selectedRows, {
    rows,
    company,
    articles,
    customers: customers.map(customer => customerSchema.parse(customer)),
    referencedStatements: referencedStatements as BillingStatement[],
  });
  const origin = { runId, to, createdAt: Date.now(), createdBy: user.id };
  const lastSequenceNumber = counter.get('lastSequenceNumber') ?? 0;
  const statements = issueStatements(previews, company, lastSequenceNumber, origin);

  writeStatements(transaction, user, statements);
  writeSummaries(transaction, markBilledRows(selectedRows, statements));
  return statements;
}

/** Creates the statements for those rows of `batch` that are still pending. */
export function billBatch(batch: ReportRow[], run: BillingRun): Promise<BillingStatement[]> {
  return getDatabase().runTransaction(transaction => billInTransaction(transaction, batch, run), {
    maxAttempts: MAX_TRANSACTION_ATTEMPTS,
  });
}

import {
  collection,
  documentId,
  orderBy,
  query,
  Timestamp,
  where,
  type Firestore,
  type QueryConstraint,
} from 'firebase/firestore';
import type { EntityType } from '../../domain/masterData/entityTypes';
import type { LocalDate } from '../../domain/time/localTime';

/** Firestore's limit for an "in" filter. */
export const MAX_IDS_PER_QUERY = 30;

/**
 * Every query that the app makes. The emulator does not enforce indexes, so a test checks each of
 * these against firestore.indexes.json.
 */
export function createCompanyQueries(firestore: Firestore, companyId: string) {
  // The rules are not filters: each query must carry the constraints that they check.
  function buildQuery(collectionName: string, ...constraints: QueryConstraint[]) {
    return query(
      collection(firestore, collectionName),
      where('companyId', '==', companyId),
      ...constraints,
    );
  }

  function buildWeekQuery(firstWeek: LocalDate, lastWeek: LocalDate) {
    return buildQuery(
      'weeklySummaries',
      where('weekStart', '>=', firstWeek),
      where('weekStart', '<=', lastWeek),
    );
  }

  return {
    queryAllRecords: (entityType: EntityType) => buildQuery(entityType),
    queryChangedRecords: (entityType: EntityType, sinceMs: number) =>
      buildQuery(entityType, where('serverUpdatedAt', '>', Timestamp.fromMillis(sinceMs))),
    queryUsers: () => buildQuery('users'),
    queryWeeks: buildWeekQuery,
    queryUserWeeks: (firstWeek: LocalDate, lastWeek: LocalDate, userId: string) =>
      query(buildWeekQuery(firstWeek, lastWeek), where('userId', '==', userId)),
    queryUnbilledWeeks: () => buildQuery('weeklySummaries', where('billingPendingKeys', '!=', [])),
    queryStatementsById: (ids: string[]) =>
      buildQuery('billingStatements', where(documentId(), 'in', ids)),
    queryReports: (startMs: number, endMs: number) =>
      buildQuery(
        'reports',
        where('startAt', '>=', Timestamp.fromMillis(startMs)),
        where('startAt', '<', Timestamp.fromMillis(endMs)),
      ),
    queryFlaggedSummaries: () => buildQuery('reportSummaries', where('hasOpenFlags', '==', true)),
    queryCustomerSummaries: (customerId: string) =>
      buildQuery(
        'reportSummaries',
        where('customerId', '==', customerId),
        orderBy('startAt', 'desc'),
      ),
    queryMachineSummaries: (machineId: string) =>
      buildQuery(
        'reportSummaries',
        where('machineId', '==', machineId),
        orderBy('startAt', 'desc'),
      ),
    queryAuditEntries: () => buildQuery('auditEntries', orderBy('at', 'desc')),
    queryTargetAuditEntries: (targetId: string) =>
      buildQuery('auditEntries', where('targetId', '==', targetId), orderBy('at', 'desc')),
    queryStatements: (startMs: number, endMs: number) =>
      buildQuery(
        'billingStatements',
        where('createdAt', '>=', Timestamp.fromMillis(startMs)),
        where('createdAt', '<', Timestamp.fromMillis(endMs)),
        orderBy('createdAt', 'desc'),
      ),
  };
}

export type CompanyQueries = ReturnType<typeof createCompanyQueries>;

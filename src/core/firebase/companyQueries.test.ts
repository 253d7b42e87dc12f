import type { Firestore } from 'firebase/firestore';
import indexConfig from '../../../firestore.indexes.json';
import { ENTITY_TYPES } from '../../domain/masterData/entityTypes';
import { createCompanyQueries, type CompanyQueries } from './companyQueries';

interface QueryPart {
  collectionName?: string;
  fieldPath?: string;
  operator?: string;
  direction?: string;
}

// The SDK does not expose a query's constraints, so this mock records them as a list.
jest.mock('firebase/firestore', () => ({
  collection: (_firestore: unknown, collectionName: string) => [{ collectionName }],
  query: (parts: QueryPart[], ...constraints: QueryPart[]) => parts.concat(constraints),
  where: (fieldPath: string, operator: string) => ({ fieldPath, operator }),
  orderBy: (fieldPath: string, direction = 'asc') => ({ fieldPath, direction }),
  documentId: () => '__name__',
  Timestamp: { fromMillis: (epochMs: number) => epochMs },
}));

const SAMPLE_ARGUMENTS: { [Name in keyof CompanyQueries]: Parameters<CompanyQueries[Name]>[] } = {
  queryAllRecords: ENTITY_TYPES.map(entityType => [entityType]),
  queryChangedRecords: ENTITY_TYPES.map(entityType => [entityType, 0]),
  queryUsers: [[]],
  queryWeeks: [['2027-01-04', '2027-01-11']],
  queryUserWeeks: [['2027-01-04', '2027-01-11', 'user-1']],
  queryUnbilledWeeks: [[]],
  queryStatementsById: [[['statement-1']]],
  queryReports: [[0, 1]],
  queryFlaggedSummaries: [[]],
  queryCustomerSummaries: [['customer-1']],
  queryMachineSummaries: [['machine-1']],
  queryAuditEntries: [[]],
  queryTargetAuditEntries: [['machine-1']],
  queryStatements: [[0, 1]],
};

/** Equality filters alone need no composite index. With a range or an order they precede that field. */
function hasRequiredIndex([{ collectionName }, ...constraints]: QueryPart[]): boolean {
  const equalityFilters = constraints.filter(
    ({ operator }) => operator === '==' || operator === 'in',
  );
  const orderedPart = constraints.filter(part => !equalityFilters.includes(part)).at(-1);
  if (!orderedPart) {
    return true;
  }
  return indexConfig.indexes.some(
    ({ collectionGroup, fields }) =>
      collectionGroup === collectionName &&
      fields.length === equalityFilters.length + 1 &&
      equalityFilters.every(filter => fields.some(field => field.fieldPath === filter.fieldPath)) &&
      fields.at(-1)?.fieldPath === orderedPart.fieldPath &&
      fields.at(-1)?.order === (orderedPart.direction === 'desc' ? 'DESCENDING' : 'ASCENDING'),
  );
}

const queries = createCompanyQueries({} as Firestore, 'company-1');
const cases = Object.entries(SAMPLE_ARGUMENTS).flatMap(([name, argumentLists]) =>
  argumentLists.map(argumentList => [name as keyof CompanyQueries, argumentList] as const),
);

it.each(cases)('has the index that %s needs for %j', (name, argumentList) => {
  expect(hasRequiredIndex(Reflect.apply(queries[name], null, argumentList))).toBe(true);
});

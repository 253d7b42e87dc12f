import { MAX_IDS_PER_QUERY } from '../../../core/firebase/companyQueries';
import { decodeSnapshot } from '../../../core/firebase/documentData';
import { readServerQuery } from '../../../core/firebase/serverDocuments';
import { useServices } from '../../../core/services/servicesContext';
import type { BillingStatement } from '../../../domain/billing/statement';
import { chunkItems } from '../../../domain/common/chunkItems';
import { useCompanyQueries } from '../../session/data/useCompanyQueries';

/** Returns the function that reads statements by id, in number order. */
export function useStatementReader() {
  const { networkStatus } = useServices();
  const queries = useCompanyQueries();
  return async function readStatements(statementIds: string[]): Promise<BillingStatement[]> {
    const pages = await Promise.all(
      chunkItems(statementIds, MAX_IDS_PER_QUERY).map(ids =>
        readServerQuery(networkStatus, queries.queryStatementsById(ids)),
      ),
    );
    const statements = pages.flat().map(decodeSnapshot) as BillingStatement[];
    return statements.sort((first, second) => first.sequenceNumber - second.sequenceNumber);
  };
}

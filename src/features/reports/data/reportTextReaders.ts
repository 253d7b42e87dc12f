import { doc } from 'firebase/firestore';
import { assertOnline } from '../../../core/errors/assertOnline';
import { createCompanyQueries } from '../../../core/firebase/companyQueries';
import { readServerDocument, readServerQuery } from '../../../core/firebase/serverDocuments';
import type { AppServices } from '../../../core/services/appServices';
import { reportTextsSchema, type ReportTexts } from '../../../domain/export/reportTables';
import type { ReportRow } from '../../../domain/reports/reportSummary';

/** The rules read the user and the company for each request, so a read by id costs three reads. */
const READS_PER_REQUEST = 3;

type TextEntry = [reportId: string, texts: ReportTexts];

function createTextEntry(reportId: string, report: unknown): TextEntry {
  return [reportId, reportTextsSchema.safeParse(report).data ?? {}];
}

function readTextsById(
  { firebase, networkStatus }: AppServices,
  rows: ReportRow[],
): Promise<TextEntry[]> {
  assertOnline(networkStatus);
  return Promise.all(
    rows.map(async ({ id }) =>
      createTextEntry(id, await readServerDocument(doc(firebase.firestore, 'reports', id))),
    ),
  );
}

/** Also reads the other reports that started between the first and the last of `rows`. */
async function readTextsByStartTime(
  { firebase, networkStatus }: AppServices,
  rows: ReportRow[],
): Promise<TextEntry[]> {
  const startTimes = rows.map(row => row.startAt);
  const queries = createCompanyQueries(firebase.firestore, rows[0].companyId);
  const snapshots = await readServerQuery(
    networkStatus,
    queries.queryReports(Math.min(...startTimes), Math.max(...startTimes) + 1),
  );
  return snapshots.map(snapshot => createTextEntry(snapshot.id, snapshot.data()));
}

/** Returns the cheaper way to read the texts of `rowCount` of a period's reports. */
export function selectTextReader(rowCount: number, periodRowCount: number) {
  return rowCount * READS_PER_REQUEST >= periodRowCount
    ? { readTexts: readTextsByStartTime, batchSize: 500 }
    : // The SDK compares each document with every open request, so large batches are slower.
      { readTexts: readTextsById, batchSize: 25 };
}

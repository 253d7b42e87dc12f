import { writeStatements } from '../../functions/src/billing/writeStatements';
import { writeAuditEntry } from '../../functions/src/common/auditEntries';
import { getAdminAuth, getDatabase, toDocumentData } from '../../functions/src/common/database';
import { writeMediaFile } from '../../functions/src/media/mediaFiles';
import { writeSummaries } from '../../functions/src/reports/writeSummaries';
import { groupBy } from '../../src/domain/common/groupBy';
import type { User } from '../../src/domain/company/user';
import type { Machine } from '../../src/domain/masterData/machine';
import { deriveMachineVisitFields } from '../../src/domain/summaries/machineVisitFields';
import { getWeeklySummaryId } from '../../src/domain/summaries/weeklySummary';
import { EMULATOR_HOST, getAdminEnvironment, type EmulatorSuite } from '../emulatorSuites';
import { DEMO_PASSWORD } from './demoLogins';
import { listMediaFiles } from './demoMedia';
import { backdateWriter, writeEach, writeInChunks } from './historyWriter';
import type { CompanyHistory } from './companyHistory';

interface CompanySeed {
  companyId: string;
  generateHistory(): CompanyHistory;
  includeMedia: boolean;
}

function assertEmulatorEnvironment(suite: EmulatorSuite): void {
  for (const [name, expectedValue] of Object.entries(getAdminEnvironment(suite))) {
    if (process.env[name] !== expectedValue) {
      throw new Error(
        `Refusing to seed: ${name} is ${process.env[name]}, expected ${expectedValue}`,
      );
    }
  }
}

async function setTriggersEnabled(suite: EmulatorSuite, isEnabled: boolean): Promise<void> {
  const command = isEnabled ? 'enableBackgroundTriggers' : 'disableBackgroundTriggers';
  const url = `http://${EMULATOR_HOST}:${suite.ports.hub}/functions/${command}`;
  const response = await fetch(url, { method: 'PUT' });
  if (!response.ok) {
    throw new Error(`${command} returned status ${response.status}: ${await response.text()}`);
  }
}

/** Removes what an interrupted seed of `companyId` has left. */
async function deleteCompanyDocuments(companyId: string): Promise<void> {
  for (const collection of await getDatabase().listCollections()) {
    const { docs } = await collection.where('companyId', '==', companyId).select().get();
    await writeEach(docs, (batch, snapshot) => batch.delete(snapshot.ref));
  }
}

async function replaceAccounts(users: User[]): Promise<void> {
  await getAdminAuth().deleteUsers(users.map(user => user.id));
  for (const { id, email, displayName, companyId, role } of users) {
    await getAdminAuth().createUser({ uid: id, email, displayName, password: DEMO_PASSWORD });
    await getAdminAuth().setCustomUserClaims(id, { companyId, role });
  }
}

function writeRecords(collectionName: string, records: readonly { id: string }[]): Promise<void> {
  const collection = getDatabase().collection(collectionName);
  return writeEach(records, (writer, record) =>
    writer.create(collection.doc(record.id), toDocumentData(record)),
  );
}

function listVisitedMachines({ sites, summaries, reports }: CompanyHistory): Machine[] {
  const summariesByMachineId = groupBy(summaries, summary => summary.machineId);
  const reportsByMachineId = groupBy(reports, report => report.machineId);
  return sites
    .flatMap(site => site.machines)
    .map(machine => {
      const uploadTimes = (reportsByMachineId.get(machine.id) ?? []).map(
        report => report.serverCreatedAt,
      );
      return {
        ...machine,
        ...deriveMachineVisitFields(summariesByMachineId.get(machine.id) ?? [], null),
        serverUpdatedAt: Math.max(machine.updatedAt, ...uploadTimes),
      };
    });
}

function writeMedia({ reports, summaries }: CompanyHistory): Promise<void> {
  const missingPaths = new Set(summaries.flatMap(summary => summary.missingFilePaths));
  return writeEach(reports, (writer, report) => {
    const { id: reportId, companyId, userId, serverCreatedAt } = report;
    for (const { path, bytes } of listMediaFiles(report)) {
      if (!missingPaths.has(path)) {
        const location = { path, companyId, userId, reportId };
        writeMediaFile(backdateWriter(writer, serverCreatedAt), location, bytes);
      }
    }
  });
}

async function writeAuditEntriesAndStatements(history: CompanyHistory): Promise<void> {
  const { statements, auditEntries } = history;
  const [manager] = history.users;
  await writeEach(auditEntries, (writer, { actor, event, at }) =>
    writeAuditEntry(backdateWriter(writer, at), actor, event),
  );
  await writeEach(statements, (writer, statement) =>
    writeStatements(backdateWriter(writer, statement.createdAt), manager, [statement]),
  );
}

/**
 * The emulator delivers trigger events one at a time, so `verifyReport` is disabled meanwhile. A
 * reload of the functions enables it again; it then finds the summary and changes nothing.
 */
async function writeReports(
  suite: EmulatorSuite,
  { reports, summaries }: CompanyHistory,
): Promise<void> {
  const summariesByWeek = [...groupBy(summaries, getWeeklySummaryId).values()].flat();
  await writeInChunks(summariesByWeek, writeSummaries);
  await setTriggersEnabled(suite, false);
  try {
    await writeRecords('reports', reports);
  } finally {
    await setTriggersEnabled(suite, true);
  }
}

/** Stores a generated company in `suite`, unless it is there already. */
export async function seedCompany(suite: EmulatorSuite, seed: CompanySeed): Promise<void> {
  assertEmulatorEnvironment(suite);
  if ((await getDatabase().collection('companies').doc(seed.companyId).get()).exists) {
    return;
  }
  await deleteCompanyDocuments(seed.companyId);

  const history = seed.generateHistory();
  await replaceAccounts(history.users);
  await writeRecords('users', history.users);
  await writeRecords('activityTypes', history.activityTypes);
  await writeRecords('articles', history.articles);
  await writeRecords(
    'customers',
    history.sites.map(site => site.customer),
  );
  await writeRecords('machines', listVisitedMachines(history));
  if (history.reports.length > 0) {
    await writeReports(suite, history);
  }
  await writeAuditEntriesAndStatements(history);
  if (seed.includeMedia) {
    await writeMedia(history);
  }
  // The company document is last, because its presence marks the seed as complete.
  await writeRecords('companies', [history.company]);
}

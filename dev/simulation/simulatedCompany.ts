import { randomUUID } from 'node:crypto';
import { decodeSnapshot, getDatabase } from '../../functions/src/common/database';
import type { DraftTarget } from '../../src/domain/drafts/createDraft';
import type { ReportSummary } from '../../src/domain/reports/reportSummary';
import { waitUntil } from '../../tests/support/waitUntil';
import { COMPANY_PROFILE } from '../demo/catalog';
import { createEmptyHistory } from '../demo/companyHistory';
import { DEMO_PASSWORD } from '../demo/demoLogins';
import { generateMasterData, type MasterData } from '../demo/generateMasterData';
import { seedCompany } from '../demo/seedCompany';
import { getAdminEnvironment, type EmulatorSuite } from '../emulatorSuites';
import { SimulatedPhone } from './simulatedPhone';

export interface SimulatedCompany {
  companyId: string;
  /** One for each technician, signed in. */
  phones: SimulatedPhone[];
  /** Every machine with its customer. */
  targets: DraftTarget[];
}

/** Stores a company without reports. It replaces everything that a company of that id had. */
export async function replaceCompany(suite: EmulatorSuite, masterData: MasterData): Promise<void> {
  Object.assign(process.env, getAdminEnvironment(suite));
  const companyId = masterData.company.id;
  await getDatabase().collection('companies').doc(companyId).delete();
  const generateHistory = () => createEmptyHistory(masterData);
  await seedCompany(suite, { companyId, generateHistory, includeMedia: false });
}

/** Creates a company with `phoneCount` phones, runs `task` and stops the phones. */
export async function runWithCompany<Result>(
  suite: EmulatorSuite,
  phoneCount: number,
  task: (company: SimulatedCompany) => Promise<Result>,
): Promise<Result> {
  const companyId = `simulation-${randomUUID()}`;
  const masterData = generateMasterData(
    { ...COMPANY_PROFILE, id: companyId, subscriptionActive: true, createdAt: Date.now() },
    { technicianCount: phoneCount, customerCount: 2 * phoneCount, machineCount: 3 * phoneCount },
    `${companyId}.example.com`,
  );
  await replaceCompany(suite, masterData);
  const targets = masterData.sites.flatMap(({ customer, machines }) =>
    machines.map(machine => ({ customer, machine })),
  );

  const phones: SimulatedPhone[] = [];
  try {
    for (const { email } of masterData.users.filter(user => user.role === 'technician')) {
      const phone = new SimulatedPhone(suite);
      phones.push(phone);
      await phone.launchApp();
      await phone.signIn(email, DEMO_PASSWORD);
    }
    return await task({ companyId, phones, targets });
  } finally {
    await Promise.all(phones.map(phone => phone.killApp()));
  }
}

function queryCompanyDocuments(collectionName: string, companyId: string) {
  return getDatabase().collection(collectionName).where('companyId', '==', companyId);
}

export async function listCompanyDocuments<Fields>(
  collectionName: string,
  companyId: string,
): Promise<Fields[]> {
  const { docs } = await queryCompanyDocuments(collectionName, companyId).get();
  return docs.map(decodeSnapshot) as Fields[];
}

/** Waits until the server has checked every stored report, and returns the summaries. */
export async function waitForSummaries(companyId: string): Promise<ReportSummary[]> {
  const reports = await queryCompanyDocuments('reports', companyId).select().get();
  for (const { id } of reports.docs) {
    const reference = getDatabase().collection('reportSummaries').doc(id);
    await waitUntil(async () => (await reference.get()).exists, 60_000 + 1000 * reports.size);
  }
  return listCompanyDocuments('reportSummaries', companyId);
}

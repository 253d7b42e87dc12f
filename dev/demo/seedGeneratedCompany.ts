import { DAY_MS } from '../../src/domain/time/localTime';
import type { EmulatorSuite } from '../emulatorSuites';
import { COMPANY_PROFILE } from './catalog';
import {
  addReports,
  billReportsBefore,
  createEmptyHistory,
  resolveOldFlags,
  type CompanyHistory,
} from './companyHistory';
import { generateMasterData, type MasterDataSize } from './generateMasterData';
import { addCounterReadings, generateWork } from './generateWork';
import { scheduleVisits } from './scheduleVisits';
import { sealWork } from './sealWork';
import { seedCompany } from './seedCompany';

/** The reports end today, at about one a day for every ten machines. */
export interface CompanySize extends MasterDataSize {
  reportCount: number;
  unbilledReportCount: number;
}

/** Returns routine work of any size. The logins are jana@ and anna@`companyId`.example.com. */
export function generateCompanyHistory(
  companyId: string,
  size: CompanySize,
  now = Date.now(),
): CompanyHistory {
  const company = {
    ...COMPANY_PROFILE,
    id: companyId,
    subscriptionActive: true,
    createdAt: now - 1000 * DAY_MS,
  };
  const history = createEmptyHistory(generateMasterData(company, size, `${companyId}.example.com`));
  const visits = scheduleVisits(history.sites, size.reportCount, now);
  const workList = addCounterReadings(visits.map(generateWork));
  addReports(
    history,
    workList.map(work => sealWork(work, history, now)),
  );
  resolveOldFlags(history, now);
  const billedCount = Math.max(0, size.reportCount - size.unbilledReportCount);
  billReportsBefore(history, visits.at(billedCount)?.startAt ?? now);
  return history;
}

/** Stores a company for benchmarks, without media files. Its users have DEMO_PASSWORD. */
export function seedGeneratedCompany(
  suite: EmulatorSuite,
  companyId: string,
  size: CompanySize,
): Promise<void> {
  return seedCompany(suite, {
    companyId,
    generateHistory: () => generateCompanyHistory(companyId, size),
    includeMedia: false,
  });
}

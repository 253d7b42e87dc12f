import type { Company } from '../../src/domain/company/company';
import type { Role } from '../../src/domain/company/user';
import { DAY_MS } from '../../src/domain/time/localTime';
import { DEV_SUITE, type EmulatorSuite } from '../emulatorSuites';
import { COMPANY_PROFILE } from './catalog';
import { createEmptyHistory } from './companyHistory';
import { generateDemoHistory } from './demoHistory';
import { buildEmptyMasterData, buildUser } from './generateMasterData';
import { seedCompany } from './seedCompany';

function seedEmptyCompany(
  suite: EmulatorSuite,
  fields: Pick<Company, 'id' | 'name' | 'subscriptionActive'>,
  logins: [role: Role, displayName: string, email: string][],
): Promise<void> {
  const company = {
    ...fields,
    address: null,
    currency: 'EUR',
    hourlyRate: null,
    createdAt: Date.now(),
  };
  const users = logins.map(login => buildUser(company, ...login));
  return seedCompany(suite, {
    companyId: company.id,
    generateHistory: () => createEmptyHistory(buildEmptyMasterData(company, users)),
    includeMedia: false,
  });
}

/** Stores the companies of DEMO_LOGINS in `suite`. A company that is there already is left alone. */
export async function seedDemoData(suite: EmulatorSuite = DEV_SUITE): Promise<void> {
  const now = Date.now();
  const company = {
    ...COMPANY_PROFILE,
    id: 'elbe-kaffeeservice',
    subscriptionActive: true,
    createdAt: now - 200 * DAY_MS,
  };
  await seedCompany(suite, {
    companyId: company.id,
    generateHistory: () => generateDemoHistory(company, now),
    includeMedia: true,
  });
  await seedEmptyCompany(
    suite,
    { id: 'bohne-und-co', name: 'Bohne & Co.', subscriptionActive: true },
    [
      ['manager', 'Nora Lind', 'new-manager@example.com'],
      ['technician', 'Tim Sander', 'new-technician@example.com'],
    ],
  );
  await seedEmptyCompany(
    suite,
    { id: 'weser-automaten', name: 'Weser Automaten', subscriptionActive: false },
    [['manager', 'Paul Reimers', 'inactive@example.com']],
  );
}

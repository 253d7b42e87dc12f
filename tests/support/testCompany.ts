import type { Company } from '../../src/domain/company/company';
import type { User } from '../../src/domain/company/user';
import { DEFAULT_ACTIVITY_LABELS } from '../../src/domain/masterData/activityType';
import type { Article } from '../../src/domain/masterData/article';
import type { Customer } from '../../src/domain/masterData/customer';
import type { Machine } from '../../src/domain/masterData/machine';
import {
  buildActivityType,
  buildArticle,
  buildCompany,
  buildCustomer,
  buildMachine,
  buildUser,
} from './builders';
import { createAccount } from './emulatorAccounts';
import { writeDocument } from './emulatorDatabase';

/** Stores a new company with a technician, a manager and the default activity types. */
export async function createTestCompany(overrides: Partial<Company> = {}) {
  const company = buildCompany(overrides);
  const companyId = company.id;

  async function addUser(fields: Partial<User> = {}): Promise<User> {
    const user = buildUser({ companyId, ...fields });
    await createAccount(user);
    return writeDocument('users', user);
  }

  const activityTypes = DEFAULT_ACTIVITY_LABELS.map(label =>
    buildActivityType({ companyId, label }),
  );
  const [technician, manager] = await Promise.all([
    addUser(),
    addUser({ role: 'manager', displayName: 'Jana Holt' }),
    writeDocument('companies', company),
    ...activityTypes.map(activityType => writeDocument('activityTypes', activityType)),
  ]);

  return {
    ...company,
    technician,
    manager,
    activityTypes,
    addUser,
    addCustomer: (fields: Partial<Customer> = {}) =>
      writeDocument('customers', buildCustomer({ companyId, ...fields })),
    addMachine: (fields: Partial<Machine> = {}) =>
      writeDocument('machines', buildMachine({ companyId, ...fields })),
    addArticle: (fields: Partial<Article> = {}) =>
      writeDocument('articles', buildArticle({ companyId, ...fields })),
  };
}

export type TestCompany = Awaited<ReturnType<typeof createTestCompany>>;

/** Adds the customer "Café Nord" with the machine "M-00417" to a new company. */
export async function createCompanyWithMachine(machineFields: Partial<Machine> = {}) {
  const company = await createTestCompany();
  const customer = await company.addCustomer();
  const machine = await company.addMachine({ customerId: customer.id, ...machineFields });
  return { company, customer, machine };
}

export type CompanyWithMachine = Awaited<ReturnType<typeof createCompanyWithMachine>>;

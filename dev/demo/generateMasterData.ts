import { createSearchKey } from '../../src/domain/common/text';
import type { Company } from '../../src/domain/company/company';
import type { Role, User } from '../../src/domain/company/user';
import {
  DEFAULT_ACTIVITY_LABELS,
  type ActivityType,
} from '../../src/domain/masterData/activityType';
import type { Article } from '../../src/domain/masterData/article';
import type { Customer } from '../../src/domain/masterData/customer';
import { deriveMachineId, machineSchema, type Machine } from '../../src/domain/masterData/machine';
import * as catalog from './catalog';
import { createRandom, deriveUuid } from './random';

/** Whole weeks keep each customer on one weekday. A machine averages one visit in ten days. */
const VISIT_INTERVALS_DAYS = [7, 14, 7, 21, 14, 7, 14];

export interface MasterData {
  company: Company;
  /** The first user is the manager. */
  users: User[];
  activityTypes: ActivityType[];
  articles: Article[];
  sites: Site[];
}

/** A customer with its machines, which one technician visits together. */
export interface Site {
  customer: Customer;
  machines: Machine[];
  technician: User;
  signerName: string;
  intervalDays: number;
  /** The days from this week's Monday to one of the site's visits. */
  tourDayOffset: number;
}

export interface MasterDataSize {
  technicianCount: number;
  customerCount: number;
  machineCount: number;
}

function getCyclicItem<Item>(items: readonly Item[], index: number): Item {
  return items[index % items.length];
}

function getPersonName(index: number): string {
  return `${getCyclicItem(catalog.FIRST_NAMES, index)} ${getCyclicItem(catalog.LAST_NAMES, index)}`;
}

function buildRecordFields(company: Company, manager: User, key: string) {
  return {
    id: deriveUuid(`${company.id}/${key}`),
    companyId: company.id,
    active: true,
    createdBy: manager.id,
    updatedAt: company.createdAt,
    serverUpdatedAt: company.createdAt,
  };
}

export function buildUser(company: Company, role: Role, displayName: string, email: string): User {
  return { id: deriveUuid(email), companyId: company.id, displayName, email, role, active: true };
}

/** Returns what a newly created company has: its users and the default activity types. */
export function buildEmptyMasterData(company: Company, users: User[]): MasterData {
  const activityTypes = DEFAULT_ACTIVITY_LABELS.map(label => ({
    ...buildRecordFields(company, users[0], `activityType/${label}`),
    label,
  }));
  return { company, users, activityTypes, articles: [], sites: [] };
}

function buildCustomer(company: Company, manager: User, index: number): Customer {
  const [postcode, ...streetWords] = getCyclicItem(catalog.STREETS, index).split(' ');
  const name = getCyclicItem(catalog.CUSTOMER_NAMES, index);
  const branchNumber = Math.floor(index / catalog.CUSTOMER_NAMES.length) + 1;
  return {
    ...buildRecordFields(company, manager, `customer/${index}`),
    name: branchNumber === 1 ? name : `${name} ${branchNumber}`,
    customerNumber: String(10_001 + index),
    street: `${streetWords.join(' ')} ${4 + ((index * 37) % 120)}`,
    postcode,
    city: 'Hamburg',
    contactName: getPersonName(index),
    contactPhone: `+49 40 66969 ${100 + ((index * 53) % 900)}`,
  };
}

function buildMachine(company: Company, manager: User, site: Site, index: number): Machine {
  const random = createRandom(`machine/${index}`);
  const qrCode = `M-${String(417 + index).padStart(5, '0')}`;
  return machineSchema.parse({
    ...buildRecordFields(company, manager, `machine/${index}`),
    id: deriveMachineId(company.id, qrCode),
    qrCode,
    customerId: site.customer.id,
    serial: `${random.nextInteger(1900, 2599)}-${random.nextInteger(10_000, 99_999)}`,
    model: getCyclicItem(catalog.MACHINE_MODELS, index),
    location: getCyclicItem(catalog.MACHINE_LOCATIONS, index),
    visitIntervalDays: index % 5 === 4 ? null : site.intervalDays,
    assignedUserId: index % 11 === 9 ? null : site.technician.id,
  });
}

/** Spreads the sites of each technician evenly from Monday to Friday, in random weeks. */
function getTourDayOffset(siteIndex: number, technicianCount: number): number {
  const weekdayIndex = Math.floor(siteIndex / technicianCount) % 5;
  return weekdayIndex + 7 * createRandom(`week/${siteIndex}`).nextInteger(0, 5);
}

/** Every login is a first name at `emailDomain`, such as jana@ for the manager and anna@. */
export function generateMasterData(
  company: Company,
  size: MasterDataSize,
  emailDomain: string,
): MasterData {
  const manager = buildUser(company, 'manager', 'Jana Holt', `jana@${emailDomain}`);
  const technicians = Array.from({ length: size.technicianCount }, (_, index) => {
    const catalogName = catalog.TECHNICIAN_NAMES.at(index);
    const login = catalogName ? createSearchKey(catalogName).split(' ')[0] : `technician-${index}`;
    const displayName = catalogName ?? getPersonName(100 + index);
    return buildUser(company, 'technician', displayName, `${login}@${emailDomain}`);
  });
  const articles = catalog.ARTICLES.map(({ name, unit, price }, index) => ({
    ...buildRecordFields(company, manager, `article/${index}`),
    name,
    unit,
    price,
    articleNumber: `A-${1010 + index * 10}`,
  }));

  const sites = Array.from({ length: size.customerCount }, (_, index): Site => ({
    customer: buildCustomer(company, manager, index),
    machines: [],
    technician: getCyclicItem(technicians, index),
    signerName: getPersonName(index),
    intervalDays: getCyclicItem(VISIT_INTERVALS_DAYS, index),
    tourDayOffset: getTourDayOffset(index, technicians.length),
  }));
  // Every site has one machine, the first site has exactly two, and the rest are spread at random.
  const random = createRandom('machine sites');
  const extraSiteIndexes = Array.from({ length: size.machineCount - sites.length - 1 }, () =>
    random.nextInteger(1, sites.length - 1),
  );
  [0, ...sites.keys(), ...extraSiteIndexes]
    .sort((first, second) => first - second)
    .forEach((siteIndex, machineIndex) => {
      const site = sites[siteIndex];
      site.machines.push(buildMachine(company, manager, site, machineIndex));
    });

  return { ...buildEmptyMasterData(company, [manager, ...technicians]), articles, sites };
}

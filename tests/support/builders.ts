import { createHash, randomUUID } from 'node:crypto';
import type { Company } from '../../src/domain/company/company';
import type { User } from '../../src/domain/company/user';
import { activityTypeSchema, type ActivityType } from '../../src/domain/masterData/activityType';
import { articleSchema, type Article } from '../../src/domain/masterData/article';
import { customerSchema, type Customer } from '../../src/domain/masterData/customer';
import { deriveMachineId, machineSchema, type Machine } from '../../src/domain/masterData/machine';
import { sealReport } from '../../src/domain/reports/contentHash';
import { buildMediaPath, listMediaPaths } from '../../src/domain/reports/mediaPaths';
import type { DeliveryLine, Report, ReportContent } from '../../src/domain/reports/report';
import { calculateUnitsSold } from '../../src/domain/reports/unitsSold';
import { MINUTE_MS } from '../../src/domain/time/localTime';
import { calculateMinutes } from '../../src/domain/time/timeOnSite';

/** A 1 × 1 PNG. Every file of a built report has these bytes. */
export const SAMPLE_IMAGE_BASE64 =
  'iVBORw0KGgoAAAANSUhEUgAAAAEAAAABCAYAAAAfFcSJAAAADUlEQVR42mP8z8BQDwAEhQGAhKmMIQAAAABJRU5ErkJggg==';

const SAMPLE_IMAGE_DIGEST = createHash('sha256')
  .update(SAMPLE_IMAGE_BASE64, 'base64')
  .digest('hex');
const DEFAULT_COMPANY_ID = 'company-1';
const DEFAULT_TIME = Date.parse('2026-11-02T09:00:00Z');

export function buildCompany(overrides: Partial<Company> = {}): Company {
  return {
    id: randomUUID(),
    name: 'Elbe Kaffeeservice',
    address: 'Hafenstraße 1, 20359 Hamburg',
    currency: 'EUR',
    hourlyRate: 60,
    subscriptionActive: true,
    createdAt: DEFAULT_TIME,
    ...overrides,
  };
}

export function buildUser(overrides: Partial<User> = {}): User {
  const id = randomUUID();
  return {
    id,
    companyId: DEFAULT_COMPANY_ID,
    displayName: 'Anna Weber',
    email: `${id}@example.com`,
    role: 'technician',
    active: true,
    ...overrides,
  };
}

function buildRecordFields() {
  return {
    id: randomUUID(),
    companyId: DEFAULT_COMPANY_ID,
    active: true,
    createdBy: 'user-1',
    updatedAt: DEFAULT_TIME,
    serverUpdatedAt: Date.now(),
  };
}

export function buildCustomer(overrides: Partial<Customer> = {}): Customer {
  return customerSchema.parse({ ...buildRecordFields(), name: 'Café Nord', ...overrides });
}

export function buildMachine(overrides: Partial<Machine> = {}): Machine {
  const { companyId = DEFAULT_COMPANY_ID, qrCode = 'M-00417' } = overrides;
  return machineSchema.parse({
    ...buildRecordFields(),
    id: deriveMachineId(companyId, qrCode),
    qrCode,
    model: 'WMF 1500 S+',
    customerId: 'customer-1',
    ...overrides,
  });
}

export function buildArticle(overrides: Partial<Article> = {}): Article {
  const fields = { name: 'Espresso beans', unit: 'kg', price: 18.9 };
  return articleSchema.parse({ ...buildRecordFields(), ...fields, ...overrides });
}

export function buildActivityType(overrides: Partial<ActivityType> = {}): ActivityType {
  return activityTypeSchema.parse({ ...buildRecordFields(), label: 'Cleaning', ...overrides });
}

export function buildDeliveryLine(overrides: Partial<DeliveryLine> = {}): DeliveryLine {
  return {
    reportId: 'report-1',
    articleId: 'article-1',
    articleName: 'Espresso beans',
    quantity: 2.5,
    unit: 'kg',
    unitPrice: 18.9,
    ...overrides,
  };
}

/** Derives minutes, units sold, paths and digests from `overrides`, as the phone does. */
export function buildSealedReport(overrides: Partial<ReportContent> = {}): Report {
  const { id = randomUUID(), companyId = DEFAULT_COMPANY_ID, userId = 'user-1' } = overrides;
  const { startAt = DEFAULT_TIME, endAt = startAt + 30 * MINUTE_MS } = overrides;
  const { counterPrev = null, counterNow = 1200, counterReset = false } = overrides;
  const { machineQr = 'M-00417', photoPaths = [], deliveryLines = [] } = overrides;
  const mediaPaths = {
    customerSignaturePath: buildMediaPath({ id, companyId, userId }, 'customer-signature.png'),
    employeeSignaturePath: buildMediaPath({ id, companyId, userId }, 'employee-signature.png'),
    photoPaths,
  };
  return sealReport({
    id,
    schemaVersion: 1,
    originalReportId: null,
    revision: 0,
    companyId,
    companyName: 'Elbe Kaffeeservice',
    companyAddress: 'Hafenstraße 1, 20359 Hamburg',
    currency: 'EUR',
    hourlyRate: 60,
    userId,
    userName: 'Anna Weber',
    customerId: 'customer-1',
    customerName: 'Café Nord',
    customerAddress: null,
    machineId: deriveMachineId(companyId, machineQr),
    machineQr,
    machineModel: 'WMF 1500 S+',
    machineSerial: null,
    activities: ['activity-1'],
    activityLabels: ['Cleaning'],
    remarks: '',
    powerOk: true,
    powerNote: null,
    lightingOk: true,
    lightingNote: null,
    counterPrev,
    counterNow,
    counterReset,
    unitsSold: calculateUnitsSold({ counterPrev, counterNow, counterReset }),
    startAt,
    endAt,
    minutes: calculateMinutes({ startAt, endAt }),
    utcOffsetMinutes: 60,
    deviceCreatedAt: startAt,
    customerSignerName: 'Mia Petersen',
    ...mediaPaths,
    fileDigests: Object.fromEntries(
      listMediaPaths(mediaPaths).map(path => [path, SAMPLE_IMAGE_DIGEST]),
    ),
    ...overrides,
    deliveryLines: deliveryLines.map(line => ({ ...line, reportId: id })),
  });
}

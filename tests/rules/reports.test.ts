import { doc, serverTimestamp, setDoc, updateDoc } from 'firebase/firestore';
import { toDocumentData } from '../../src/core/firebase/documentData';
import {
  MAX_DELIVERY_LINE_COUNT,
  MAX_REMARKS_LENGTH,
  type ReportContent,
} from '../../src/domain/reports/report';
import { buildDeliveryLine, buildSealedReport } from '../support/builders';
import { readDocument } from '../support/emulatorDatabase';
import { createReportDocument } from '../support/submitReport';
import { createActor, getOutcome, type Actor } from './rulesFixture';

let technician: Actor;

beforeAll(async () => {
  technician = await createActor();
});

function buildOwnReport(overrides: Partial<ReportContent> = {}) {
  const { companyId, userId } = technician;
  return buildSealedReport({ companyId, userId, ...overrides });
}

it('acceptance check 7: a direct update of a sealed report with a technician token is rejected', async () => {
  const report = buildOwnReport({ counterNow: 1200 });
  await createReportDocument(technician, report);

  const update = updateDoc(doc(technician.firestore, 'reports', report.id), { counterNow: 9999 });

  expect(await getOutcome(update)).toBe('denied');
  expect(await readDocument('reports', report.id)).toMatchObject({ counterNow: 1200 });
});

it('refuses a second create of a stored report', async () => {
  const report = buildOwnReport();
  await createReportDocument(technician, report);

  expect(await getOutcome(createReportDocument(technician, report))).toBe('denied');
});

it('accepts the largest report that the phone can seal', async () => {
  const report = buildOwnReport({
    remarks: 'ä'.repeat(MAX_REMARKS_LENGTH),
    deliveryLines: Array.from({ length: MAX_DELIVERY_LINE_COUNT }, () => buildDeliveryLine()),
  });

  expect(await getOutcome(createReportDocument(technician, report))).toBe('allowed');
});

it.each([
  [{}, 'allowed'],
  [{ userId: 'colleague' }, 'denied'],
  [{ id: 'another-id' }, 'denied'],
  [{ status: 'sealed' }, 'denied'],
  [{ serverCreatedAt: 1 }, 'denied'],
  [{ startAt: 'Monday' }, 'denied'],
  [{ contentHash: null }, 'denied'],
])('a create with the overrides %j is %s', async (overrides, expectedOutcome) => {
  const report = buildOwnReport();
  const fields = { ...report, status: 'synced', serverCreatedAt: serverTimestamp(), ...overrides };

  const create = setDoc(doc(technician.firestore, 'reports', report.id), toDocumentData(fields));

  expect(await getOutcome(create)).toBe(expectedOutcome);
});

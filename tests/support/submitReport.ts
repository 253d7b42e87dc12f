import { doc, serverTimestamp, setDoc } from 'firebase/firestore';
import { createEmulatorSettings } from '../../dev/emulatorSettings';
import { getMediaEndpointUrl } from '../../src/core/firebase/firebaseSettings';
import { toDocumentData } from '../../src/core/firebase/documentData';
import { createHttpMediaStore } from '../../src/core/media/httpMediaStore';
import type { MediaStore } from '../../src/core/media/mediaStore';
import type { FirebaseServices } from '../../src/core/services/appServices';
import { getMediaContentType, listMediaPaths } from '../../src/domain/reports/mediaPaths';
import type { Report, ReportContent } from '../../src/domain/reports/report';
import type { ReportSummary } from '../../src/domain/reports/reportSummary';
import { buildSealedReport, SAMPLE_IMAGE_BASE64 } from './builders';
import { readDocument } from './emulatorDatabase';
import type { CompanyWithMachine } from './testCompany';
import { waitUntil } from './waitUntil';
import { TEST_SUITE } from './testSuite';

export const MEDIA_ENDPOINT_URL = getMediaEndpointUrl(createEmulatorSettings(TEST_SUITE));

/** Builds a report by the company's technician for `customer` and `machine`. */
export function buildMachineReport(
  { company, customer, machine }: CompanyWithMachine,
  overrides: Partial<ReportContent> = {},
): Report {
  const [activityType] = company.activityTypes;
  return buildSealedReport({
    companyId: company.id,
    userId: company.technician.id,
    userName: company.technician.displayName,
    customerId: customer.id,
    customerName: customer.name,
    machineQr: machine.qrCode,
    machineModel: machine.model,
    activities: [activityType.id],
    activityLabels: [activityType.label],
    ...overrides,
  });
}

export function createClientMediaStore({ auth }: FirebaseServices): MediaStore {
  return createHttpMediaStore({ endpointUrl: MEDIA_ENDPOINT_URL, auth });
}

/** Uploads sequentially, because the emulator starts a worker for each concurrent request. */
export async function uploadSampleFiles(client: FirebaseServices, paths: string[]): Promise<void> {
  const mediaStore = createClientMediaStore(client);
  for (const path of paths) {
    await mediaStore.put(path, {
      contentType: getMediaContentType(path),
      base64: SAMPLE_IMAGE_BASE64,
    });
  }
}

/** Creates the report as the phone does, under the security rules. */
export function createReportDocument<Fields extends { id: string }>(
  { firestore }: Pick<FirebaseServices, 'firestore'>,
  report: Fields,
): Promise<void> {
  return setDoc(doc(firestore, 'reports', report.id), {
    ...toDocumentData(report),
    status: 'synced',
    serverCreatedAt: serverTimestamp(),
  });
}

export function waitForSummary(reportId: string): Promise<ReportSummary> {
  return waitUntil(() => readDocument<ReportSummary>('reportSummaries', reportId), 60_000);
}

/** Uploads the files of a built report, creates it as its author and returns its summary. */
export async function submitReport(
  client: FirebaseServices,
  report: Report,
): Promise<ReportSummary> {
  await uploadSampleFiles(client, listMediaPaths(report));
  await createReportDocument(client, report);
  return waitForSummary(report.id);
}

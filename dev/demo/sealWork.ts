import { joinNonEmpty } from '../../src/domain/common/text';
import { createResetRemark } from '../../src/domain/drafts/automaticRemarks';
import { createDraft } from '../../src/domain/drafts/createDraft';
import { sealReport } from '../../src/domain/reports/contentHash';
import { buildMediaPath } from '../../src/domain/reports/mediaPaths';
import {
  REPORT_SCHEMA_VERSION,
  type Report,
  type ReportContent,
} from '../../src/domain/reports/report';
import { calculateUnitsSold } from '../../src/domain/reports/unitsSold';
import { calculateMinutes } from '../../src/domain/time/timeOnSite';
import { listMediaFiles } from './demoMedia';
import type { MasterData } from './generateMasterData';
import type { MeteredWork } from './generateWork';
import { getHostUtcOffsetMinutes } from './hostTime';

/** The time for signing and uploading. */
const UPLOAD_DELAY_MS = 70_000;

export type UploadedReport = Report & { serverCreatedAt: number };

function buildRemarks({ remarks, counterReset, counterPrev, counterNow }: MeteredWork): string {
  const resetRemark =
    counterReset && counterPrev !== null ? createResetRemark(counterPrev, counterNow) : null;
  return joinNonEmpty([remarks, resetRemark], '\n');
}

function buildReportContent(work: MeteredWork, masterData: MasterData): ReportContent {
  const { id, machine, deviceCreatedAt, quantitiesByArticleName } = work;
  const { customer, technician, signerName } = work.site;
  const { company } = masterData;
  const identity = { id, companyId: company.id, userId: technician.id };
  const origin = { id, deviceCreatedAt, utcOffsetMinutes: getHostUtcOffsetMinutes(work.startAt) };
  const activityTypes = masterData.activityTypes.filter(type =>
    work.activityLabels.some(label => label === type.label),
  );
  const articles = masterData.articles.filter(({ name }) => name in quantitiesByArticleName);
  return {
    ...identity,
    ...origin,
    schemaVersion: REPORT_SCHEMA_VERSION,
    originalReportId: work.originalReportId,
    revision: work.originalReportId ? 1 : 0,
    companyName: company.name,
    companyAddress: company.address,
    currency: company.currency,
    hourlyRate: company.hourlyRate,
    userName: technician.displayName,
    ...createDraft(origin, { customer, machine }).subject,
    activities: activityTypes.map(type => type.id),
    activityLabels: activityTypes.map(type => type.label),
    remarks: buildRemarks(work),
    powerOk: work.powerNote === null,
    powerNote: work.powerNote,
    lightingOk: work.lightingNote === null,
    lightingNote: work.lightingNote,
    deliveryLines: articles.map(article => ({
      reportId: id,
      articleId: article.id,
      articleName: article.name,
      quantity: quantitiesByArticleName[article.name],
      unit: article.unit,
      unitPrice: article.price,
    })),
    counterPrev: work.counterPrev,
    counterNow: work.counterNow,
    counterReset: work.counterReset,
    unitsSold: calculateUnitsSold(work),
    startAt: work.startAt,
    endAt: work.endAt,
    minutes: calculateMinutes(work),
    customerSignerName: signerName,
    customerSignaturePath: buildMediaPath(identity, 'customer-signature.png'),
    employeeSignaturePath: buildMediaPath(identity, 'employee-signature.png'),
    photoPaths: Array.from({ length: work.photoCount }, (_, index) =>
      buildMediaPath(identity, `photo-${index + 1}.jpg`),
    ),
    fileDigests: {},
  };
}

/** Returns the report that the phone would have sealed and uploaded for `work` by `now`. */
export function sealWork(work: MeteredWork, masterData: MasterData, now: number): UploadedReport {
  const content = buildReportContent(work, masterData);
  const fileDigests = Object.fromEntries(
    listMediaFiles(content).map(({ path, digest }) => [path, digest]),
  );
  const finishedAt = Math.max(content.endAt, content.deviceCreatedAt);
  return {
    ...sealReport({ ...content, fileDigests }),
    status: 'synced',
    serverCreatedAt: Math.min(now, finishedAt + UPLOAD_DELAY_MS),
  };
}

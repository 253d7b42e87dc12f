import { parseNumberInput } from '../common/numberInput';
import { joinNonEmpty, normalizeText } from '../common/text';
import type { Company } from '../company/company';
import type { User } from '../company/user';
import { sealReport } from '../reports/contentHash';
import { REPORT_SCHEMA_VERSION, type Report } from '../reports/report';
import { calculateUnitsSold } from '../reports/unitsSold';
import { calculateMinutes } from '../time/timeOnSite';
import { createCorrectionRemark, createResetRemark } from './automaticRemarks';
import { parseCounterInput } from './counterReading';
import type { AttachedFile, Draft } from './draft';

/** Converts a validated draft to the values that the customer reads and the report seals. */
export function getSignedFields({ id, subject, correction, values, utcOffsetMinutes }: Draft) {
  const { counterPrev } = subject;
  const { startAt, endAt } = values;
  const counterNow = parseCounterInput(values.counter);
  if (counterNow === null || endAt === null) {
    throw new Error(`Draft ${id} is not validated: counter "${values.counter}", endAt ${endAt}`);
  }
  const counterReset = counterPrev !== null && counterNow < counterPrev;
  const remarkLines = [
    normalizeText(values.remarks),
    counterReset ? createResetRemark(counterPrev, counterNow) : null,
    correction && createCorrectionRemark(correction.correctedReportNumber),
  ];
  return {
    ...subject,
    activities: values.activities.map(activity => activity.activityId),
    activityLabels: values.activities.map(activity => activity.label),
    remarks: joinNonEmpty(remarkLines, '\n'),
    powerOk: values.powerOk,
    powerNote: values.powerOk ? null : normalizeText(values.powerNote),
    lightingOk: values.lightingOk,
    lightingNote: values.lightingOk ? null : normalizeText(values.lightingNote),
    deliveryLines: values.deliveryLines.map(line => ({
      ...line,
      reportId: id,
      quantity: Number(parseNumberInput(line.quantity)),
    })),
    counterNow,
    counterReset,
    unitsSold: calculateUnitsSold({ counterPrev, counterNow, counterReset }),
    startAt,
    endAt,
    minutes: calculateMinutes({ startAt, endAt }),
    utcOffsetMinutes,
  };
}

export type SignedFields = ReturnType<typeof getSignedFields>;

interface SealingContext {
  user: User;
  company: Company;
  customerSignerName: string;
  customerSignature: AttachedFile;
  employeeSignature: AttachedFile;
}

export function sealDraft(draft: Draft, context: SealingContext): Report {
  const { user, company, customerSignature, employeeSignature } = context;
  const { photos } = draft.values;
  // A correction keeps the rate and currency of the visit that it corrects.
  const { currency, hourlyRate } = draft.correction ?? company;
  return sealReport({
    ...getSignedFields(draft),
    id: draft.id,
    schemaVersion: REPORT_SCHEMA_VERSION,
    originalReportId: draft.correction?.originalReportId ?? null,
    revision: draft.correction?.revision ?? 0,
    companyId: company.id,
    companyName: company.name,
    companyAddress: company.address,
    currency,
    hourlyRate,
    userId: user.id,
    userName: user.displayName,
    deviceCreatedAt: draft.deviceCreatedAt,
    customerSignerName: context.customerSignerName,
    customerSignaturePath: customerSignature.path,
    employeeSignaturePath: employeeSignature.path,
    photoPaths: photos.map(photo => photo.path),
    fileDigests: Object.fromEntries(
      [customerSignature, employeeSignature, ...photos].map(file => [file.path, file.digest]),
    ),
  });
}

import { formatNumberInput } from '../common/numberInput';
import type { Article } from '../masterData/article';
import { formatCustomerAddress, type Customer } from '../masterData/customer';
import type { Machine } from '../masterData/machine';
import type { Report } from '../reports/report';
import { getReportNumber } from '../reports/reportNumber';
import { removeAutomaticRemarks } from './automaticRemarks';
import { draftSchema, type AttachedFile, type Draft, type DraftDeliveryLine } from './draft';

export type DraftOrigin = Pick<Draft, 'id' | 'deviceCreatedAt' | 'utcOffsetMinutes'>;

export interface DraftTarget {
  customer: Customer;
  machine: Machine;
  /** A reading taken while the machine was registered. */
  counter?: number | null;
}

export function createDraft(
  origin: DraftOrigin,
  { customer, machine, counter }: DraftTarget,
): Draft {
  return {
    schemaVersion: 1,
    ...origin,
    editedAt: origin.deviceCreatedAt,
    subject: {
      customerId: customer.id,
      customerName: customer.name,
      customerAddress: formatCustomerAddress(customer),
      machineId: machine.id,
      machineQr: machine.qrCode,
      machineModel: machine.model,
      machineSerial: machine.serial,
      counterPrev: machine.lastCounter,
    },
    correction: null,
    values: {
      activities: [],
      remarks: '',
      powerOk: true,
      powerNote: '',
      lightingOk: true,
      lightingNote: '',
      deliveryLines: [],
      counter: formatNumberInput(counter),
      confirmedCounter: null,
      startAt: origin.deviceCreatedAt,
      endAt: null,
      photos: [],
    },
  };
}

/** `photos` are copies of the report's photos in the directory of the new draft. */
export function createCorrectionDraft(
  origin: DraftOrigin,
  report: Report,
  photos: AttachedFile[],
): Draft {
  // Parsing keeps only the fields of `report` that each part of a draft has.
  return draftSchema.parse({
    schemaVersion: 1,
    ...origin,
    editedAt: origin.deviceCreatedAt,
    utcOffsetMinutes: report.utcOffsetMinutes,
    subject: report,
    correction: {
      ...report,
      originalReportId: report.originalReportId ?? report.id,
      revision: report.revision + 1,
      correctedReportNumber: getReportNumber(report),
    },
    values: {
      ...report,
      activities: report.activities.map((activityId, index) => ({
        activityId,
        label: report.activityLabels[index],
      })),
      remarks: removeAutomaticRemarks(report.remarks),
      powerNote: report.powerNote ?? '',
      lightingNote: report.lightingNote ?? '',
      deliveryLines: report.deliveryLines.map(line => ({
        ...line,
        quantity: formatNumberInput(line.quantity),
      })),
      counter: formatNumberInput(report.counterNow),
      confirmedCounter: report.counterNow,
      photos,
    },
  } satisfies Draft);
}

export function createDraftDeliveryLine(article: Article, quantity: number): DraftDeliveryLine {
  return {
    articleId: article.id,
    articleName: article.name,
    unit: article.unit,
    unitPrice: article.price,
    quantity: formatNumberInput(quantity),
  };
}

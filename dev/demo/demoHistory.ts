import type { Company } from '../../src/domain/company/company';
import { createCorrectionRemark } from '../../src/domain/drafts/automaticRemarks';
import { getReportNumber } from '../../src/domain/reports/reportNumber';
import { addDays, DAY_MS, getMonthStart, getWeekdayIndex } from '../../src/domain/time/localTime';
import { LIGHTING_FAULT_NOTES, POWER_FAULT_NOTES } from './catalog';
import {
  addReports,
  billReportsBefore,
  createEmptyHistory,
  resolveOldFlags,
  type CompanyHistory,
} from './companyHistory';
import { buildUser, generateMasterData, type Site } from './generateMasterData';
import { addCounterReadings, generateWork, type MeteredWork, type VisitWork } from './generateWork';
import { getHostTime, getHostUtcOffsetMinutes, toHostDate } from './hostTime';
import { deriveUuid } from './random';
import { scheduleVisits } from './scheduleVisits';
import { sealWork } from './sealWork';

const DEMO_SIZE = { technicianCount: 6, customerCount: 60, machineCount: 130 };
/** Six months of visits at DEMO_SIZE. */
const VISIT_COUNT = 2250;

/** Each key counts back from the last visit before today. A day has about 17 visits. */
const RECENT_INCIDENTS: Record<number, Partial<VisitWork>> = {
  3: { lightingNote: LIGHTING_FAULT_NOTES[0], photoCount: 1 },
  12: { powerNote: POWER_FAULT_NOTES[0], photoCount: 2 },
  30: {
    activityLabels: ['Cleaning', 'Other'],
    quantitiesByArticleName: { 'Water filter cartridge': 1, 'Cleaning tablets': 10 },
    remarks: 'Water filter changed.',
  },
  41: {
    activityLabels: ['Repair'],
    quantitiesByArticleName: {},
    counterReset: true,
    remarks: 'Control board replaced.',
  },
  70: { lightingNote: LIGHTING_FAULT_NOTES[1] },
};
const MISSING_PHOTO_POSITION = 24;
const DUPLICATE_POSITION = 55;

function findLastWork<Work>(workList: Work[], isMatch: (work: Work) => boolean): Work {
  const work = workList.findLast(isMatch);
  if (!work) {
    throw new Error(`No item of workList matches ${isMatch}`);
  }
  return work;
}

/** Returns the routine work, with Café Nord due today and two sites overdue. */
function generateRoutineWork(sites: Site[], now: number): VisitWork[] {
  sites[0].tourDayOffset = getWeekdayIndex(toHostDate(now));
  const [plannedOverdueSite, unplannedOverdueSite] = [sites[30], sites[9]];
  for (const machine of unplannedOverdueSite.machines) {
    Object.assign(machine, { visitIntervalDays: null, assignedUserId: null });
  }
  return scheduleVisits(sites, VISIT_COUNT, now)
    .filter(
      ({ site, startAt }) =>
        ![plannedOverdueSite, unplannedOverdueSite].includes(site) ||
        now - startAt > (site.intervalDays + 2) * DAY_MS,
    )
    .map(generateWork);
}

function describeLastCafeVisit({ sites }: CompanyHistory, workList: VisitWork[]): void {
  Object.assign(
    findLastWork(workList, work => work.machine === sites[0].machines[0]),
    {
      activityLabels: ['Cleaning', 'Refilling'],
      quantitiesByArticleName: {
        'Espresso beans': 2.5,
        'Milk powder': 1,
        'Paper cups 200 ml': 200,
      },
      remarks: 'Grinder set one step finer.',
      photoCount: 3,
    } satisfies Partial<VisitWork>,
  );
}

/** Until five weeks ago, one machine stood at another site of the same technician. */
function moveMachine(history: CompanyHistory, workList: VisitWork[], now: number): void {
  const [previousSite, site] = [history.sites[1], history.sites[7]];
  const [machine] = site.machines;
  const machineWork = workList.filter(work => work.machine === machine);
  const earlierWork = machineWork.filter(work => now - work.startAt > 35 * DAY_MS);
  for (const work of earlierWork) {
    work.site = previousSite;
  }
  const installation = machineWork[earlierWork.length];
  installation.activityLabels.push('Installation');
  installation.remarks = `Moved here from ${previousSite.customer.name}.`;
  const at = installation.startAt;
  Object.assign(machine, { customerAssignedAt: at, updatedAt: at });
  const details = {
    machineQr: machine.qrCode,
    previousCustomerId: previousSite.customer.id,
    previousCustomerName: previousSite.customer.name,
    customerId: site.customer.id,
    customerName: site.customer.name,
  };
  const event = { action: 'machineReassigned', targetId: machine.id, details } as const;
  history.auditEntries.push({ actor: site.technician, event, at });
}

function duplicateWork(work: MeteredWork): MeteredWork {
  const id = deriveUuid(`duplicate/${work.id}`);
  return { ...work, id, counterPrev: work.counterNow, deviceCreatedAt: work.endAt };
}

function correctWork(work: MeteredWork, deviceCreatedAt: number): MeteredWork {
  const utcOffsetMinutes = getHostUtcOffsetMinutes(work.startAt);
  const originalNumber = getReportNumber({ ...work, utcOffsetMinutes });
  return {
    ...work,
    id: deriveUuid(`correction/${work.id}`),
    originalReportId: work.id,
    deviceCreatedAt,
    quantitiesByArticleName: { ...work.quantitiesByArticleName, 'Espresso beans': 1 },
    remarks: `Only 1 kg of beans was delivered.\n${createCorrectionRemark(originalNumber)}`,
  };
}

/** Returns six months up to `now`, with something to do on every office screen. */
export function generateDemoHistory(company: Company, now: number): CompanyHistory {
  const history = createEmptyHistory(generateMasterData(company, DEMO_SIZE, 'example.com'));
  const formerUser = buildUser(company, 'technician', 'Lars Timm', 'deactivated@example.com');
  history.users.push({ ...formerUser, active: false });

  const today = toHostDate(now);
  const workList = generateRoutineWork(history.sites, now);
  const recentWork = workList
    .filter(work => toHostDate(work.startAt) < today && work.site !== history.sites[0])
    .reverse();
  recentWork.forEach((work, position) => Object.assign(work, RECENT_INCIDENTS[position]));
  recentWork[MISSING_PHOTO_POSITION].photoCount = 2;
  describeLastCafeVisit(history, workList);
  moveMachine(history, workList, now);

  const meteredWork = addCounterReadings(workList);
  const getRecentWork = (position: number) =>
    findLastWork(meteredWork, work => work.id === recentWork[position].id);
  const duplicate = duplicateWork(getRecentWork(DUPLICATE_POSITION));
  const incompleteReport = sealWork(getRecentWork(MISSING_PHOTO_POSITION), history, now);
  const reports = [...meteredWork, duplicate].map(work => sealWork(work, history, now));
  addReports(history, reports, {
    [incompleteReport.id]: {
      verificationStatus: 'fileMissing',
      missingFilePaths: incompleteReport.photoPaths.slice(1),
    },
    [duplicate.id]: { voidedAt: recentWork[0].startAt, voidReason: 'The visit was entered twice.' },
  });
  resolveOldFlags(history, now);

  // Correcting a billed report leaves a credit for the next statement.
  const billedBefore = getHostTime(getMonthStart(addDays(today, -14)), 0);
  billReportsBefore(history, billedBefore);
  const billedWork = findLastWork(
    meteredWork,
    ({ startAt, site, activityLabels }) =>
      startAt < billedBefore && site === history.sites[6] && activityLabels.includes('Refilling'),
  );
  addReports(history, [sealWork(correctWork(billedWork, recentWork[0].endAt), history, now)]);
  return history;
}

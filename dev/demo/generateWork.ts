import type { DEFAULT_ACTIVITY_LABELS } from '../../src/domain/masterData/activityType';
import type { ReportContent } from '../../src/domain/reports/report';
import { DAY_MS } from '../../src/domain/time/localTime';
import { ARTICLES, LIGHTING_FAULT_NOTES, POWER_FAULT_NOTES, ROUTINE_REMARKS } from './catalog';
import { createRandom, deriveUuid, type Random } from './random';
import type { ScheduledVisit } from './scheduleVisits';

type ActivityLabel = (typeof DEFAULT_ACTIVITY_LABELS)[number];

/** What a technician enters for one visit, apart from the counter reading. */
export interface VisitWork
  extends
    ScheduledVisit,
    Pick<ReportContent, 'id' | 'remarks' | 'powerNote' | 'lightingNote' | 'counterReset'> {
  activityLabels: ActivityLabel[];
  quantitiesByArticleName: Record<string, number>;
  photoCount: number;
  originalReportId: string | null;
  deviceCreatedAt: number;
}

export type MeteredWork = VisitWork & Pick<ReportContent, 'counterPrev' | 'counterNow'>;

function pickRefillQuantities(random: Random): Record<string, number> {
  const articles = ARTICLES.filter(article => random.nextBoolean(article.refillShare));
  return Object.fromEntries(
    articles.map(({ name, packQuantity }) => [name, packQuantity * random.nextInteger(1, 4)]),
  );
}

export function generateWork(visit: ScheduledVisit): VisitWork {
  const id = deriveUuid(`${visit.machine.id}/${visit.startAt}`);
  const random = createRandom(id);
  const activityLabels = random.pickItem<ActivityLabel[]>([
    ['Cleaning', 'Refilling'],
    ['Cleaning', 'Refilling'],
    ['Cleaning', 'Refilling'],
    ['Refilling'],
    ['Refilling'],
    ['Cleaning'],
  ]);
  const work: VisitWork = {
    ...visit,
    id,
    originalReportId: null,
    deviceCreatedAt: visit.startAt,
    activityLabels,
    quantitiesByArticleName: activityLabels.includes('Refilling')
      ? pickRefillQuantities(random)
      : {},
    remarks: random.nextBoolean(0.15) ? random.pickItem(ROUTINE_REMARKS) : '',
    powerNote: random.nextBoolean(0.004) ? random.pickItem(POWER_FAULT_NOTES) : null,
    lightingNote: random.nextBoolean(0.008) ? random.pickItem(LIGHTING_FAULT_NOTES) : null,
    counterReset: false,
    photoCount: random.nextBoolean(0.04) ? random.nextInteger(1, 2) : 0,
  };
  if (random.nextBoolean(0.1)) {
    work.activityLabels.push('Descaling');
    work.quantitiesByArticleName.Descaler = 0.5;
  } else if (random.nextBoolean(0.04)) {
    work.activityLabels.push('Repair');
    work.quantitiesByArticleName['Brew unit seal kit'] = 1;
    work.remarks = 'Brew unit was leaking. Seals replaced and tested with five cups.';
  }
  return work;
}

/** Adds counter readings that rise at each machine's own rate. `workList` is in start order. */
export function addCounterReadings(workList: VisitWork[]): MeteredWork[] {
  const previousWorkByMachineId = new Map<string, MeteredWork>();
  return workList.map(work => {
    const machineRandom = createRandom(`counter/${work.machine.qrCode}`);
    const unitsPerDay =
      machineRandom.nextInteger(14, 70) * createRandom(`sales/${work.id}`).nextFloat(0.8, 1.2);
    const previousWork = previousWorkByMachineId.get(work.machine.id);
    let counterNow = machineRandom.nextInteger(900, 40_000);
    if (work.counterReset) {
      counterNow = machineRandom.nextInteger(5, 30);
    } else if (previousWork) {
      const elapsedDays = (work.startAt - previousWork.startAt) / DAY_MS;
      counterNow = previousWork.counterNow + Math.round(unitsPerDay * elapsedDays);
    }
    const meteredWork = { ...work, counterPrev: previousWork?.counterNow ?? null, counterNow };
    previousWorkByMachineId.set(work.machine.id, meteredWork);
    return meteredWork;
  });
}

import { groupBy } from '../common/groupBy';
import { formatNumber, formatQuantity } from '../common/numberFormat';
import { isEffectiveReport, type ReportRow } from '../reports/reportSummary';
import type { RankingEntry } from './visitRanking';
import { calculateMinutesOnSite } from './workingHours';

export interface TechnicianFigures {
  id: string;
  userName: string;
  visitCount: number;
  minutes: number;
  /** One sum per unit, because kilograms cannot be added to cups. */
  deliveries: { unit: string; quantity: number }[];
  /** Most frequent first. */
  activities: RankingEntry[];
}

function sumDeliveriesByUnit(visits: ReportRow[]): TechnicianFigures['deliveries'] {
  const quantitiesByUnit = new Map<string, number>();
  for (const visit of visits) {
    for (const { unit, quantity } of visit.deliveryLines) {
      quantitiesByUnit.set(unit, (quantitiesByUnit.get(unit) ?? 0) + quantity);
    }
  }
  return [...quantitiesByUnit]
    .map(([unit, quantity]) => ({ unit, quantity }))
    .sort((first, second) => second.quantity - first.quantity);
}

function countActivities(visits: ReportRow[]): RankingEntry[] {
  const countsById = new Map<string, RankingEntry>();
  for (const { activities, activityLabels } of visits) {
    activities.forEach((id, index) => {
      countsById.set(id, {
        id,
        label: activityLabels[index],
        count: (countsById.get(id)?.count ?? 0) + 1,
      });
    });
  }
  return [...countsById.values()].sort((first, second) => second.count - first.count);
}

export function analyzeTechnicians(rows: readonly ReportRow[]): TechnicianFigures[] {
  return [...groupBy(rows.filter(isEffectiveReport), row => row.userId)].map(([id, visits]) => ({
    id,
    userName: visits[visits.length - 1].userName,
    visitCount: visits.length,
    minutes: calculateMinutesOnSite(visits),
    deliveries: sumDeliveriesByUnit(visits),
    activities: countActivities(visits),
  }));
}

/** "1,200 pcs, 42.5 kg" */
export function formatDeliveries({ deliveries }: TechnicianFigures): string {
  return deliveries.map(formatQuantity).join(', ');
}

/** "Cleaning 40, Repair 2" */
export function formatActivityCounts({ activities }: TechnicianFigures): string {
  return activities.map(({ label, count }) => `${label} ${formatNumber(count)}`).join(', ');
}

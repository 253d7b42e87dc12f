import { groupBy } from '../../src/domain/common/groupBy';
import type { Machine } from '../../src/domain/masterData/machine';
import {
  addDays,
  countDaysBetween,
  getWeekStart,
  MINUTE_MS,
  type LocalDate,
} from '../../src/domain/time/localTime';
import type { TimeInterval } from '../../src/domain/time/timeOnSite';
import type { Site } from './generateMasterData';
import { getHostTime, toHostDate } from './hostTime';
import { createRandom } from './random';

const TOUR_START_HOUR = 7;
/** A missed visit makes the site's machines overdue until its next turn. */
const MISSED_VISIT_PROBABILITY = 0.06;

export interface ScheduledVisit extends TimeInterval {
  site: Site;
  machine: Machine;
}

function isTourDate(site: Site, date: LocalDate, today: LocalDate): boolean {
  const dayOffset = countDaysBetween(getWeekStart(today), date) - site.tourDayOffset;
  return (
    dayOffset % site.intervalDays === 0 &&
    !createRandom(`missed/${site.customer.name}/${dayOffset}`).nextBoolean(MISSED_VISIT_PROBABILITY)
  );
}

/** Returns one technician's consecutive visits to the machines of `sites`. */
function planTour(sites: Site[], date: LocalDate): ScheduledVisit[] {
  const random = createRandom(`times/${sites[0].technician.displayName}/${date}`);
  let time = getHostTime(date, TOUR_START_HOUR) + random.nextInteger(10, 80) * MINUTE_MS;
  return sites.flatMap(site => {
    time += random.nextInteger(10, 25) * MINUTE_MS;
    return site.machines.map(machine => {
      const startAt = time + random.nextInteger(1, 3) * MINUTE_MS;
      time = startAt + random.nextInteger(14, 36) * MINUTE_MS;
      return { site, machine, startAt, endAt: time };
    });
  });
}

function planDay(sites: Site[], date: LocalDate, today: LocalDate): ScheduledVisit[] {
  const dueSites = sites.filter(site => isTourDate(site, date, today));
  const tours = groupBy(dueSites, site => site.technician);
  return [...tours.values()].flatMap(tourSites => planTour(tourSites, date));
}

/** Moves `tour` earlier until it ends by `now`, and shortens it when it would then start before midnight. */
function fitTourBefore(tour: ScheduledVisit[], now: number): ScheduledVisit[] {
  const tourStartAt = tour[0].startAt;
  const durationMs = tour[tour.length - 1].endAt - tourStartAt;
  const dayStartAt = getHostTime(toHostDate(now), 0);
  const fittedStartAt = Math.max(dayStartAt, Math.min(tourStartAt, now - durationMs));
  const scale = Math.min(1, (now - fittedStartAt) / durationMs);
  const fitTime = (time: number) => fittedStartAt + Math.floor((time - tourStartAt) * scale);
  return tour.map(visit => {
    const startAt = fitTime(visit.startAt);
    return { ...visit, startAt, endAt: Math.max(startAt + 1, fitTime(visit.endAt)) };
  });
}

/**
 * The first technician has finished three visits at any hour and on any weekday. The others have
 * at most finished their first site, so that machines remain due today.
 */
function planToday(sites: Site[], now: number): ScheduledVisit[] {
  const today = toHostDate(now);
  const [ownSites, ...otherSiteLists] = groupBy(sites, site => site.technician).values();
  const ownTour = planTour(
    ownSites.slice(1, 4).map(site => ({ ...site, machines: site.machines.slice(0, 1) })),
    today,
  );
  const otherVisits = otherSiteLists.flatMap(otherSites => {
    const tour = planDay(otherSites, today, today);
    return tour.filter(visit => visit.site === tour[0].site && visit.endAt <= now);
  });
  return [...fitTourBefore(ownTour, now), ...otherVisits];
}

/** Returns the last `visitCount` visits before `now`, in start order. */
export function scheduleVisits(sites: Site[], visitCount: number, now: number): ScheduledVisit[] {
  const today = toHostDate(now);
  const visits = planToday(sites, now);
  for (let dayOffset = -1; visits.length < visitCount; dayOffset--) {
    visits.push(...planDay(sites, addDays(today, dayOffset), today));
  }
  return visits.sort((first, second) => first.startAt - second.startAt).slice(-visitCount);
}

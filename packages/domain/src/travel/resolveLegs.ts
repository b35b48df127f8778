import type { Coordinates, Job } from '../schemas';
import { getLocalDate, HOUR_MS, MINUTE_MS } from '../time';
import { MINIMUM_NIGHT_BREAK_MS } from '../timeline/typedTimes';
import { getDistanceMeters, isSameLocation } from './coordinates';
import type { Drive, PlannedLeg, RouteEstimate, TravelLeg, TravelState } from './types';

export const LEAVE_BUFFER_MINUTES = 10;

/** An estimate no longer applies once the user is this far from its origin. */
const RECOMPUTE_DISTANCE_METERS = 2000;

/** Includes a night at the venue, and excludes a rehearsal on the afternoon before. */
const ARRIVAL_WINDOW_MS = 14 * HOUR_MS;

interface LegContext {
  job: Pick<Job, 'timeZone'>;
  role: 'owner' | 'crew';
  travel: TravelState;
}

export function isNearOrigin(origin: Coordinates, position: Coordinates): boolean {
  return getDistanceMeters(origin, position) <= RECOMPUTE_DISTANCE_METERS;
}

/** Ignores an estimate whose destination has since been edited. */
export function findLiveEstimate(leg: PlannedLeg, travel: TravelState): RouteEstimate | null {
  const estimate = travel.liveEstimates[leg.itemId];
  return estimate && isSameLocation(estimate.destination, leg.destination.coordinates)
    ? estimate
    : null;
}

/** Ignores an estimate whose origin or destination has since been edited. */
export function findPlannedEstimate(leg: PlannedLeg, travel: TravelState): RouteEstimate | null {
  const estimate = travel.plannedEstimates[leg.itemId];
  return estimate &&
    isSameLocation(estimate.origin, leg.plannedOrigin) &&
    isSameLocation(estimate.destination, leg.destination.coordinates)
    ? estimate
    : null;
}

/**
 * Returns the instant before which the phone's position does not show that the user has left the
 * previous item. A user who runs late for it is still at, or near, where this leg ends.
 */
function getEarliestReturn(leg: PlannedLeg, plannedMinutes: number): number {
  return leg.previousStartsAt === null ? 0 : leg.previousStartsAt + plannedMinutes * MINUTE_MS;
}

function getEarliestArrival(leg: PlannedLeg, plannedMinutes: number): number {
  // Being where yesterday's last item was says nothing about where the user sleeps.
  const continuesAtSameLocation =
    leg.previousStartsAt !== null && isSameLocation(leg.plannedOrigin, leg.destination.coordinates);
  const windowMs = continuesAtSameLocation ? MINIMUM_NIGHT_BREAK_MS : ARRIVAL_WINDOW_MS;
  return Math.max(getEarliestReturn(leg, plannedMinutes), leg.startsAt - windowMs);
}

function hasArrived(leg: PlannedLeg, plannedMinutes: number, { position }: TravelState): boolean {
  // A town's centre is not the address, and a typed drive within the venue has no end to detect.
  const isDetectable =
    !leg.destination.isApproximate &&
    (leg.isFirstOfDay || !isSameLocation(leg.plannedOrigin, leg.destination.coordinates));
  return (
    isDetectable &&
    position !== null &&
    position.recordedAt >= getEarliestArrival(leg, plannedMinutes) &&
    isSameLocation(position.coordinates, leg.destination.coordinates)
  );
}

function isPlannedEstimateBetter(
  leg: PlannedLeg,
  live: RouteEstimate,
  planned: RouteEstimate,
  { position }: TravelState,
): boolean {
  const hasMovedToPlannedOrigin =
    position !== null &&
    !isNearOrigin(live.origin, position.coordinates) &&
    isNearOrigin(planned.origin, position.coordinates);
  // The user still has to attend the previous item, and the phone may be offline from then on.
  const precedesPreviousItem = live.computedAt < getEarliestReturn(leg, planned.minutes);
  return hasMovedToPlannedOrigin || (precedesPreviousItem && planned.minutes > live.minutes);
}

function getDayLabel(leg: PlannedLeg, leaveAt: number, timeZone: string): Drive['dayLabel'] {
  const leaveDate = getLocalDate(leaveAt, timeZone);
  if (leaveDate < getLocalDate(leg.startsAt, timeZone)) return 'day before';
  if (leg.isFirstOfDay || leg.previousStartsAt === null) return null;
  return leaveDate > getLocalDate(leg.previousStartsAt, timeZone) ? 'next day' : null;
}

function getTypedMinutes(
  leg: PlannedLeg,
  live: RouteEstimate | null,
  { role, travel }: LegContext,
): number | null {
  if (role === 'owner') return leg.typedMinutes;
  // The owner's time for a day's first drive is from where the owner slept.
  const ownerMinutes = leg.isFirstOfDay && live ? null : leg.typedMinutes;
  return travel.crewTypedMinutes[leg.itemId] ?? ownerMinutes;
}

function resolveLeg(leg: PlannedLeg, isNext: boolean, context: LegContext): TravelLeg | null {
  const { job, travel } = context;
  const { itemId, itemTitle, startsAt, destination } = leg;
  const live = isNext ? findLiveEstimate(leg, travel) : null;
  const planned = findPlannedEstimate(leg, travel);
  const typedMinutes = getTypedMinutes(leg, live, context);
  const isLive = live !== null && !(planned && isPlannedEstimateBetter(leg, live, planned, travel));
  const estimate = isLive ? live : planned;

  if (isNext && hasArrived(leg, typedMinutes ?? planned?.minutes ?? 0, travel)) return null;

  const minutes = typedMinutes ?? estimate?.minutes ?? null;
  const plannedOrigin = leg.previousStartsAt === null ? 'venue' : 'previousItem';
  const origin = isLive ? 'currentLocation' : plannedOrigin;
  if (minutes === null) {
    // A day starts where the user slept, which the run sheet does not say.
    const currentPosition = isNext ? (travel.position?.coordinates ?? null) : null;
    const startPosition = leg.isFirstOfDay ? currentPosition : leg.plannedOrigin;
    if (isSameLocation(startPosition, destination.coordinates)) return null;
    return { itemId, itemTitle, startsAt, destination, origin, drive: null };
  }

  const leaveAt = startsAt - (minutes + LEAVE_BUFFER_MINUTES) * MINUTE_MS;
  const computedAt = typedMinutes === null && estimate ? estimate.computedAt : null;
  const drive = { minutes, leaveAt, computedAt, dayLabel: getDayLabel(leg, leaveAt, job.timeZone) };
  return { itemId, itemTitle, startsAt, destination, origin, drive };
}

/** The legs that start from the phone's position: up to the first whose alarm is on. */
export function listNextLegs(upcomingLegs: readonly PlannedLeg[]): PlannedLeg[] {
  const index = upcomingLegs.findIndex(({ isAlarmOff }) => !isAlarmOff);
  return upcomingLegs.slice(0, Math.max(index, 0) + 1);
}

/**
 * Applies the estimates and typed times to `upcomingLegs`, those whose item has not started.
 * A leg that needs no drive is omitted.
 */
export function resolveLegs(upcomingLegs: readonly PlannedLeg[], context: LegContext): TravelLeg[] {
  const nextLegCount = listNextLegs(upcomingLegs).length;
  return upcomingLegs.flatMap((leg, index) => resolveLeg(leg, index < nextLegCount, context) ?? []);
}

export function listUpcomingLegs(legs: readonly PlannedLeg[], now: number): PlannedLeg[] {
  return legs.filter((leg) => leg.startsAt > now);
}

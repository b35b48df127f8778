import type { Coordinates } from '../schemas';
import { DAY_MS, MINUTE_MS } from '../time';
import { isSameLocation } from './coordinates';
import { findLiveEstimate, findPlannedEstimate, isNearOrigin, listNextLegs } from './resolveLegs';
import type { PlannedLeg, Route, TravelState } from './types';

export const RECOMPUTE_INTERVAL_MS = 30 * MINUTE_MS;

/** An older position can be far from where the user is now. */
export const POSITION_LIFETIME_MS = 5 * MINUTE_MS;

export interface RouteLookup extends Route {
  itemId: string;
  kind: 'liveEstimates' | 'plannedEstimates';
}

/** True from 24 hours before the item, which includes leaving on the night before. */
export function isLegImminent(leg: PlannedLeg, now: number): boolean {
  return leg.startsAt - now <= DAY_MS;
}

function findLiveOrigin(leg: PlannedLeg, travel: TravelState, now: number): Coordinates | null {
  const { position } = travel;
  if (position === null || now - position.recordedAt > POSITION_LIFETIME_MS) return null;
  const estimate = findLiveEstimate(leg, travel);
  const lifetimeMs = isLegImminent(leg, now) ? RECOMPUTE_INTERVAL_MS : DAY_MS;
  const isCurrent =
    estimate !== null &&
    isNearOrigin(estimate.origin, position.coordinates) &&
    now - estimate.computedAt < lifetimeMs;
  return isCurrent ? null : position.coordinates;
}

/**
 * Lists the routes of one job that have no current estimate. The next leg gets a planned estimate
 * as well as a live one, for when the phone is offline by the time that it reaches the origin.
 */
export function listRouteLookups(
  upcomingLegs: readonly PlannedLeg[],
  travel: TravelState,
  now: number,
): RouteLookup[] {
  const lookups: RouteLookup[] = [];

  function addLookup(leg: PlannedLeg, kind: RouteLookup['kind'], origin: Coordinates | null): void {
    const destination = leg.destination.coordinates;
    // At the destination the last estimate is kept, for if the user leaves again while offline.
    if (origin && destination && !isSameLocation(origin, destination)) {
      lookups.push({ itemId: leg.itemId, kind, origin, destination });
    }
  }

  for (const leg of listNextLegs(upcomingLegs)) {
    addLookup(leg, 'liveEstimates', findLiveOrigin(leg, travel, now));
  }
  for (const leg of upcomingLegs) {
    if (!findPlannedEstimate(leg, travel)) addLookup(leg, 'plannedEstimates', leg.plannedOrigin);
  }
  return lookups;
}

import {
  estimateRoutesCallable,
  isNearOrigin,
  isSameLocation,
  RECOMPUTE_INTERVAL_MS,
  ROUTES_PER_REQUEST,
  type RouteEstimate,
  type RouteLookup,
} from '@cuelight/domain';
import type { SessionContext } from '../SessionContext';

export type EstimateResult = Pick<RouteLookup, 'itemId' | 'kind'> & { estimate: RouteEstimate };

/** Looks up as many routes as one request holds. Resolves to `null` if the request fails. */
type EstimateRoutes = (lookups: readonly RouteLookup[]) => Promise<EstimateResult[] | null>;

export function createRouteEstimator({
  callFunction,
  services,
}: Pick<SessionContext, 'callFunction' | 'services'>): EstimateRoutes {
  /** The lookups that the server recently answered with no route. */
  let unroutableLookups: (RouteLookup & { computedAt: number })[] = [];

  function isUnroutable({ origin, destination }: RouteLookup): boolean {
    return unroutableLookups.some(
      (lookup) =>
        isNearOrigin(lookup.origin, origin) && isSameLocation(lookup.destination, destination),
    );
  }

  return async (lookups) => {
    const computedAt = services.clock.now();
    unroutableLookups = unroutableLookups.filter(
      (lookup) => computedAt - lookup.computedAt < RECOMPUTE_INTERVAL_MS,
    );
    const batch = lookups.filter((lookup) => !isUnroutable(lookup)).slice(0, ROUTES_PER_REQUEST);
    if (batch.length === 0) return [];

    const routes = batch.map(({ origin, destination }) => ({ origin, destination }));
    const response = await callFunction(estimateRoutesCallable, { routes }).catch(() => null);
    if (response === null) return null;

    const results: EstimateResult[] = [];
    for (const [index, lookup] of batch.entries()) {
      const { itemId, kind, ...route } = lookup;
      const minutes = response.driveMinutes[index] ?? null;
      if (minutes === null) unroutableLookups.push({ ...lookup, computedAt });
      else results.push({ itemId, kind, estimate: { ...route, minutes, computedAt } });
    }
    return results;
  };
}

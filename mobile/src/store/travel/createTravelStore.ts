import {
  DAY_MS,
  EMPTY_TRAVEL_STATE,
  isLegImminent,
  listRouteLookups,
  listUpcomingLegs,
  MINUTE_MS,
  RECOMPUTE_INTERVAL_MS,
  travelStateSchema,
  type PlannedLeg,
  type TravelState,
} from '@cuelight/domain';
import type { StoreApi } from 'zustand';
import type { Unsubscribe } from '../../services/Unsubscribe';
import { createRetryTimer } from '../../sync/retryTimer';
import { createCoalescedTask } from '../createCoalescedTask';
import type { SessionContext } from '../SessionContext';
import { createPositionTracker } from './createPositionTracker';
import { createRouteEstimator, type EstimateResult } from './createRouteEstimator';
import { getPlannedLegs } from './getPlannedLegs';

/** A later job is estimated only while it is on screen. */
const ESTIMATE_HORIZON_MS = 7 * DAY_MS;

export interface TravelStore {
  store: StoreApi<TravelState>;
  /** Reads the position and updates the estimates that are out of date. Never rejects. */
  refresh(): Promise<void>;
  /** Estimates the job's drives, however far ahead it is, until the result is called. */
  watchJob(jobId: string): Unsubscribe;
}

export function createTravelStore(context: SessionContext): TravelStore {
  const { account, device, services } = context;
  const { clock, lifecycle } = services;
  const store = context.createLocalStore('travel', travelStateSchema, EMPTY_TRAVEL_STATE);
  const requestUpdate = createCoalescedTask(updateEstimates);
  const tracker = createPositionTracker(services, store, () => void requestUpdate());
  const estimateRoutes = createRouteEstimator(context);
  const retryTimer = createRetryTimer(() => void requestUpdate());
  const watchedJobs = new Set<{ jobId: string }>();
  let updateTimeout: ReturnType<typeof setTimeout> | undefined;
  let isStopped = false;

  /** The upcoming legs of each job that needs estimates, the soonest job first. */
  function listLegsByJob(now: number): PlannedLeg[][] {
    const watchedJobIds = new Set([...watchedJobs].map(({ jobId }) => jobId));
    return Object.values(account.getState().jobs)
      .filter(({ items }) => items.length > 0)
      .flatMap((jobData) => {
        const legs = listUpcomingLegs(getPlannedLegs(jobData), now);
        const startsAt = legs[0]?.startsAt;
        if (startsAt === undefined) return [];
        const isNeeded = startsAt - now <= ESTIMATE_HORIZON_MS || watchedJobIds.has(jobData.job.id);
        return isNeeded ? { legs, startsAt } : [];
      })
      .sort((first, second) => first.startsAt - second.startsAt)
      .map(({ legs }) => legs);
  }

  /** Also deletes the estimates of items that no longer have a drive. */
  function storeEstimates(results: readonly EstimateResult[]): void {
    const legs = Object.values(account.getState().jobs).flatMap(getPlannedLegs);
    const itemIds = new Set(legs.map(({ itemId }) => itemId));
    for (const kind of ['liveEstimates', 'plannedEstimates'] as const) {
      const entries = [
        ...Object.entries(store.getState()[kind]).filter(([itemId]) => itemIds.has(itemId)),
        ...results.flatMap((result) =>
          result.kind === kind ? [[result.itemId, result.estimate] as const] : [],
        ),
      ];
      store.setState({ [kind]: Object.fromEntries(entries) });
    }
  }

  async function updateEstimates(): Promise<void> {
    if (isStopped) return;
    const permission = device.store.getState().permissions.location;
    if (permission === 'denied' && store.getState().position !== null) {
      store.setState({ position: null, liveEstimates: {} });
    }
    const legsByJob = listLegsByJob(clock.now());
    const nextLeg = legsByJob[0]?.[0];
    const isImminent = nextLeg !== undefined && isLegImminent(nextLeg, clock.now());
    tracker.setWatching(isImminent && permission === 'granted');
    clearTimeout(updateTimeout);
    updateTimeout = setTimeout(requestUpdate, isImminent ? MINUTE_MS : RECOMPUTE_INTERVAL_MS);

    if (nextLeg && permission === 'granted') await tracker.read();
    if (isStopped || !device.store.getState().isOnline) return;
    const results = await estimateRoutes(
      legsByJob.flatMap((legs) => listRouteLookups(legs, store.getState(), clock.now())),
    );
    if (isStopped) return;
    if (results === null) return retryTimer.schedule();
    retryTimer.reset();
    if (results.length === 0) return;
    storeEstimates(results);
    // One request may not have held every lookup.
    void requestUpdate();
  }

  function refresh(): Promise<void> {
    tracker.invalidate();
    return requestUpdate();
  }

  const subscriptions = [
    account.subscribe((state, previous) => {
      if (state.jobs !== previous.jobs) void requestUpdate();
    }),
    device.store.subscribe(() => void refresh()),
    lifecycle.onForeground(() => void refresh()),
    clock.onChange(() => void refresh()),
  ];
  context.onStop(() => {
    isStopped = true;
    subscriptions.forEach((unsubscribe) => unsubscribe());
    clearTimeout(updateTimeout);
    retryTimer.reset();
    tracker.stop();
  });
  void requestUpdate();

  return {
    store,
    refresh,
    watchJob(jobId) {
      const handle = { jobId };
      watchedJobs.add(handle);
      void requestUpdate();
      return () => void watchedJobs.delete(handle);
    },
  };
}

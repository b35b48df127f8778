import { listUpcomingLegs, MINUTE_MS, resolveLegs, type TravelLeg } from '@cuelight/domain';
import { useEffect, useMemo } from 'react';
import { useStore } from 'zustand';
import { getPlannedLegs } from '../store/travel/getPlannedLegs';
import type { JobData } from '../sync/AccountState';
import { useClockSelector } from './useNow';
import { useSession } from './useSession';

/** The drives to the items that have not started, by item id and in time order. */
export function useTravelLegs(jobData: JobData): ReadonlyMap<string, TravelLeg> {
  const { job, role } = jobData;
  const { store, watchJob } = useSession().travel;
  const travel = useStore(store);
  const plannedLegs = getPlannedLegs(jobData);
  const pastLegCount = useClockSelector(
    MINUTE_MS,
    (now) => plannedLegs.length - listUpcomingLegs(plannedLegs, now).length,
  );
  useEffect(() => watchJob(job.id), [watchJob, job.id]);

  return useMemo(() => {
    const legs = resolveLegs(plannedLegs.slice(pastLegCount), { job, role, travel });
    return new Map(legs.map((leg) => [leg.itemId, leg]));
  }, [plannedLegs, pastLegCount, job, role, travel]);
}

import { planLegs, type PlannedLeg, type TimedItem } from '@cuelight/domain';
import type { JobData } from '../../sync/AccountState';
import { getJobSchedule } from '../timeline/getJobSchedule';

const legsByTimedItems = new WeakMap<TimedItem[], PlannedLeg[]>();

/** The result keeps its identity until the job or its items change. */
export function getPlannedLegs(jobData: Pick<JobData, 'job' | 'items'>): PlannedLeg[] {
  const { timedItems } = getJobSchedule(jobData);
  const legs = legsByTimedItems.get(timedItems) ?? planLegs(jobData.job, timedItems);
  legsByTimedItems.set(timedItems, legs);
  return legs;
}

import { planLegs, type AlarmOverride, type PlannedLeg, type TimedItem } from '@cuelight/domain';
import type { JobData } from '../../sync/AccountState';
import { getJobSchedule } from '../timeline/getJobSchedule';

const cache = new WeakMap<TimedItem[], { alarmOverrides: AlarmOverride[]; legs: PlannedLeg[] }>();

/** The result keeps its identity until the job, its items or the user's overrides change. */
export function getPlannedLegs(jobData: JobData): PlannedLeg[] {
  const { job, alarmOverrides } = jobData;
  const { timedItems } = getJobSchedule(jobData);
  const cached = cache.get(timedItems);
  if (cached?.alarmOverrides === alarmOverrides) return cached.legs;
  const legs = planLegs(job, timedItems, alarmOverrides);
  cache.set(timedItems, { alarmOverrides, legs });
  return legs;
}

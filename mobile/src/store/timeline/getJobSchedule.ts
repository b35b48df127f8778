import {
  getJobSpan,
  getScheduledItems,
  getTimedItems,
  type Job,
  type JobSpan,
  type RunSheetItem,
  type ScheduledItem,
  type TimedItem,
} from '@cuelight/domain';
import type { JobData } from '../../sync/AccountState';

export interface JobSchedule {
  scheduledItems: ScheduledItem[];
  timedItems: TimedItem[];
  span: JobSpan;
}

const cache = new WeakMap<Job, { items: RunSheetItem[]; schedule: JobSchedule }>();

/** The result keeps its identity until `job` or `items` changes. */
export function getJobSchedule({ job, items }: Pick<JobData, 'job' | 'items'>): JobSchedule {
  const cached = cache.get(job);
  if (cached?.items === items) return cached.schedule;
  const scheduledItems = getScheduledItems(job, items);
  const timedItems = getTimedItems(scheduledItems);
  const schedule = { scheduledItems, timedItems, span: getJobSpan(job, timedItems) };
  cache.set(job, { items, schedule });
  return schedule;
}

export function findTimedItem(jobData: JobData, itemId: string): TimedItem | null {
  return getJobSchedule(jobData).timedItems.find(({ item }) => item.id === itemId) ?? null;
}

import {
  buildSchedule,
  hashSchedule,
  type CrewSyncState,
  type ScheduledItem,
} from '@cuelight/domain';
import type { JobData } from '../../sync/AccountState';
import { buildSetPatch, buildUpdatePatch, type Patch } from '../../sync/patches';
import type { SessionContext } from '../SessionContext';
import { getJobSchedule } from '../timeline/getJobSchedule';

const hashCache = new WeakMap<ScheduledItem[], string>();

export function getScheduleHash(jobData: JobData): string {
  const { scheduledItems } = getJobSchedule(jobData);
  const hash = hashCache.get(scheduledItems) ?? hashSchedule(buildSchedule(scheduledItems));
  hashCache.set(scheduledItems, hash);
  return hash;
}

export function findSyncState(jobData: JobData, uid: string): CrewSyncState | undefined {
  return jobData.crewSyncStates.find(({ id }) => id === uid);
}

/** Updates the user's own document on the job, or creates it with this phone's times. */
export function buildSyncStatePatch(
  { uid, services }: SessionContext,
  jobData: JobData,
  fields: Partial<Omit<CrewSyncState, 'id' | 'updatedAt'>>,
): Patch {
  const jobId = jobData.job.id;
  if (findSyncState(jobData, uid)) return buildUpdatePatch('crewSyncStates', jobId, uid, fields);
  return buildSetPatch('crewSyncStates', jobId, {
    id: uid,
    tickedEntryIds: [],
    scheduleHash: getScheduleHash(jobData),
    syncedAt: services.clock.now(),
    ...fields,
  });
}

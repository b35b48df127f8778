import { buildSchedule, jobSchema, scheduleEntrySchema } from '@cuelight/domain';
import { z } from 'zod';
import type { StoreApi } from 'zustand';
import { shallow } from 'zustand/shallow';
import type { AccountState, JobData } from '../../sync/AccountState';
import type { SessionContext } from '../SessionContext';
import { getJobSchedule } from '../timeline/getJobSchedule';
import { startCrewProfileUpdates } from './startCrewProfileUpdates';
import { startScheduleReports } from './startScheduleReports';

const seenScheduleSchema = z.object({
  entries: z.array(scheduleEntrySchema),
  shift: jobSchema.pick({ shiftMinutes: true, itemShiftMinutes: true }),
});
type SeenSchedule = z.infer<typeof seenScheduleSchema>;

export interface SharingStore {
  /** By job id, the run sheet as this crew member last acknowledged it. */
  seenSchedules: StoreApi<Record<string, SeenSchedule>>;
  markScheduleSeen(jobData: JobData): void;
}

function buildSeenSchedule(jobData: JobData): SeenSchedule {
  const { shiftMinutes, itemShiftMinutes } = jobData.job;
  const entries = buildSchedule(getJobSchedule(jobData).scheduledItems);
  return { entries, shift: { shiftMinutes, itemShiftMinutes } };
}

export function createSharingStore(context: SessionContext): SharingStore {
  const seenSchedules = context.createLocalStore(
    'seenSchedules',
    z.record(z.string(), seenScheduleSchema),
    {},
  );

  /** A job's first run sheet counts as seen, and a job that leaves the phone loses its entry. */
  function trackSharedJobs({ jobs }: AccountState): void {
    const previous = seenSchedules.getState();
    const next = Object.fromEntries(
      Object.values(jobs)
        .filter(({ role, isLoaded }) => role === 'crew' && isLoaded)
        .map((jobData) => [jobData.job.id, previous[jobData.job.id] ?? buildSeenSchedule(jobData)]),
    );
    if (!shallow(previous, next)) seenSchedules.setState(next, true);
  }

  trackSharedJobs(context.account.getState());
  context.onStop(context.account.subscribe(trackSharedJobs));
  context.onStop(startScheduleReports(context));
  context.onStop(startCrewProfileUpdates(context));

  return {
    seenSchedules,
    markScheduleSeen: (jobData) =>
      seenSchedules.setState({ [jobData.job.id]: buildSeenSchedule(jobData) }),
  };
}

import { idSchema, jobDetailsSchema } from '@cuelight/domain';
import { z } from 'zod';
import type { StoreApi } from 'zustand';
import type { SessionContext } from '../SessionContext';

const jobStateSchema = z.object({
  /** A new job that could not be saved. The form offers it again, also after a restart. */
  unsavedJob: z.object({ jobId: idSchema, details: jobDetailsSchema }).nullable(),
  /** The last known value, past jobs included, or `null` before the first query for them. */
  hasAnyJob: z.boolean().nullable().default(null),
});
type JobState = z.infer<typeof jobStateSchema>;

export type JobStore = StoreApi<JobState>;

export function createJobStore(context: SessionContext): JobStore {
  return context.createLocalStore('jobs', jobStateSchema, { unsavedJob: null, hasAnyJob: null });
}

/** Returns `null` when the job has arrived since, because only the response was lost. */
export function findUnsavedJob(
  session: SessionContext & { jobs: JobStore },
): JobState['unsavedJob'] {
  const { unsavedJob } = session.jobs.getState();
  return unsavedJob && !session.account.getState().jobs[unsavedJob.jobId] ? unsavedJob : null;
}

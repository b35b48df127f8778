import { idSchema, jobDetailsSchema } from '@cuelight/domain';
import { z } from 'zod';
import type { StoreApi } from 'zustand';
import type { SessionContext } from '../SessionContext';

const jobStateSchema = z.object({
  /** A new job that could not be saved. The form offers it again, also after a restart. */
  unsavedJob: z.object({ jobId: idSchema, details: jobDetailsSchema }).nullable(),
});

export type JobStore = StoreApi<z.infer<typeof jobStateSchema>>;

export function createJobStore(context: SessionContext): JobStore {
  return context.createLocalStore('jobs', jobStateSchema, { unsavedJob: null });
}

import { z } from 'zod';
import { jobDetailsSchema } from '../jobs';
import { idSchema } from '../schemas';
import { defineCallable, emptySchema } from './callable';

/** The phone chooses `jobId`, so that a retry creates no second job. */
const createJobRequestSchema = z.object({ jobId: idSchema, details: jobDetailsSchema });
export type CreateJobRequest = z.infer<typeof createJobRequestSchema>;

export const createJobCallable = defineCallable({
  name: 'createJob',
  request: createJobRequestSchema,
  response: emptySchema,
});

export const deleteJobCallable = defineCallable({
  name: 'deleteJob',
  request: z.object({ jobId: idSchema }),
  response: emptySchema,
});

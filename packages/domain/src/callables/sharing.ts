import { z } from 'zod';
import { idSchema, jobSummarySchema, nameSchema } from '../schemas';
import { defineCallable, emptySchema } from './callable';

const jobRequestSchema = z.object({ jobId: idSchema });

/** Any text is accepted, so that a damaged link is refused as unknown and not as invalid. */
const tokenRequestSchema = z.object({ token: z.string() });

export const sharedJobPreviewSchema = z.object({
  job: jobSummarySchema,
  ownerName: nameSchema,
  ownerProfession: nameSchema,
  /** The caller's role on the job, or `null` before joining. */
  role: z.enum(['owner', 'crew']).nullable(),
});
export type SharedJobPreview = z.infer<typeof sharedJobPreviewSchema>;

/** Returns the job's token, and creates one only if the job has none. */
export const createShareLinkCallable = defineCallable({
  name: 'createShareLink',
  request: jobRequestSchema,
  response: z.object({ token: z.string() }),
});

export const revokeShareLinkCallable = defineCallable({
  name: 'revokeShareLink',
  request: jobRequestSchema,
  response: emptySchema,
});

/** Refuses with `linkRevoked`, `linkUnknown` or `rateLimited`. */
export const previewSharedJobCallable = defineCallable({
  name: 'previewSharedJob',
  request: tokenRequestSchema,
  response: sharedJobPreviewSchema,
});

/** Refuses as `previewSharedJob` does, and with `crewFull`. */
export const joinSharedJobCallable = defineCallable({
  name: 'joinSharedJob',
  request: tokenRequestSchema,
  response: z.object({ jobId: idSchema }),
});

export const leaveSharedJobCallable = defineCallable({
  name: 'leaveSharedJob',
  request: jobRequestSchema,
  response: emptySchema,
});

/** Copies the caller's name and profession to their crew document on the job, if they have one. */
export const updateCrewProfileCallable = defineCallable({
  name: 'updateCrewProfile',
  request: jobRequestSchema,
  response: emptySchema,
});

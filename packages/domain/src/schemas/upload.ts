import { z } from 'zod';
import { idSchema, instantSchema } from './fields';
import { parsedRunSheetSchema } from './parsedRunSheet';

export const uploadKindSchema = z.enum(['pdf', 'image', 'text']);
export type UploadKind = z.infer<typeof uploadKindSchema>;

const uploadSummarySchema = z.object({
  id: idSchema,
  kind: uploadKindSchema,
  /** The first file's name, or `null` for pasted text. */
  fileName: z.string().nullable(),
  createdAt: instantSchema,
});
export type UploadSummary = z.infer<typeof uploadSummarySchema>;

const uploadInReviewSchema = uploadSummarySchema.extend({
  status: z.literal('review'),
  jobId: idSchema,
  hasCreatedJob: z.boolean(),
  runSheet: parsedRunSheetSchema,
});
export type UploadInReview = z.infer<typeof uploadInReviewSchema>;

/** `users/{uid}/uploads/{id}`. It is stored when the parse ends, and only the server writes it. */
export const uploadSchema = z.discriminatedUnion('status', [
  uploadInReviewSchema,
  uploadSummarySchema.extend({ status: z.enum(['applied', 'discarded']), jobId: idSchema }),
  uploadSummarySchema.extend({
    status: z.literal('failed'),
    jobId: idSchema.nullable(),
    error: z.string(),
  }),
]);
export type Upload = z.infer<typeof uploadSchema>;

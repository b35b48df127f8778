import { z } from 'zod';
import { idSchema, instantSchema } from './fields';
import { parsedRunSheetSchema } from './parsedRunSheet';

export const uploadSchema = z.object({
  id: idSchema,
  jobId: idSchema,
  kind: z.enum(['pdf', 'image', 'text']),
  status: z.enum(['queued', 'parsing', 'review', 'applied', 'failed']),
  fileName: z.string().nullable(),
  /** Present while `status` is `review`. */
  runSheet: parsedRunSheetSchema.nullable(),
  error: z.string().nullable(),
  createdAt: instantSchema,
});
export type Upload = z.infer<typeof uploadSchema>;

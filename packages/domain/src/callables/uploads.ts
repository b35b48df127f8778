import { z } from 'zod';
import { confirmedSheetSchema } from '../import';
import { timeZoneSchema } from '../jobs';
import { dateSchema, idSchema, uploadKindSchema } from '../schemas';
import { SECOND_MS } from '../time';
import { defineCallable, emptySchema } from './callable';

export const PARSE_TIMEOUT_SECONDS = 120;
/** The time that sending the largest upload takes on a weak connection. */
const TRANSFER_TIMEOUT_SECONDS = 180;

const uploadFileSchema = z.object({ name: z.string().max(1000), base64: z.string() });

/** The phone chooses `uploadId`, so that a retry is not charged again. */
const parseUploadRequestSchema = z.object({
  uploadId: idSchema,
  /** `null` creates a job from the sheet, in `timeZone`, and on `today` if it states no date. */
  jobId: idSchema.nullable(),
  timeZone: timeZoneSchema,
  today: dateSchema,
  /** An app that omits it never clears `hasPlaceholderDate`, so its jobs must not get that field. */
  supportsPlaceholderDate: z.boolean().optional(),
  kind: uploadKindSchema,
  content: z.union([
    z.object({ text: z.string() }),
    z.object({ files: z.array(uploadFileSchema).min(1) }),
  ]),
});
export type ParseUploadRequest = z.infer<typeof parseUploadRequestSchema>;

export const parseUploadCallable = defineCallable({
  name: 'parseUpload',
  request: parseUploadRequestSchema,
  response: z.object({ jobId: idSchema }),
  timeoutMs: (PARSE_TIMEOUT_SECONDS + TRANSFER_TIMEOUT_SECONDS) * SECOND_MS,
});

const applyUploadRequestSchema = confirmedSheetSchema.extend({
  uploadId: idSchema,
  shouldResetShift: z.boolean(),
});
export type ApplyUploadRequest = z.infer<typeof applyUploadRequestSchema>;

export const applyUploadCallable = defineCallable({
  name: 'applyUpload',
  request: applyUploadRequestSchema,
  response: emptySchema,
});

export const discardUploadCallable = defineCallable({
  name: 'discardUpload',
  request: z.object({ uploadId: idSchema }),
  response: emptySchema,
});

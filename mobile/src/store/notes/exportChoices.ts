import {
  DEFAULT_START_TIMECODES,
  editorSchema,
  frameRateSchema,
  instantSchema,
} from '@cuelight/domain';
import { z } from 'zod';

export const exportChoicesSchema = z.object({
  editor: editorSchema,
  frameRate: frameRateSchema,
  /** Kept while a rate without drop-frame timecode is selected. */
  prefersDropFrame: z.boolean(),
  startTimecodes: z.record(editorSchema, z.string()),
  /** A clip start belongs to one job, so only the latest one is kept. */
  lastClip: z.object({ jobId: z.string(), start: instantSchema }).nullable(),
});
export type ExportChoices = z.infer<typeof exportChoicesSchema>;

export const DEFAULT_EXPORT_CHOICES: ExportChoices = {
  editor: 'premiere',
  frameRate: '25',
  prefersDropFrame: false,
  startTimecodes: DEFAULT_START_TIMECODES,
  lastClip: null,
};

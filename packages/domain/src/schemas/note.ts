import { z } from 'zod';
import {
  editableDocumentSchema,
  idSchema,
  instantSchema,
  notesSchema,
  shiftMinutesSchema,
} from './fields';

export const fieldNoteSchema = editableDocumentSchema.extend({
  jobId: idSchema,
  authorId: idSchema,
  text: notesSchema,
  /** The moment of the tap. It never changes; a confirmed move sets `shiftMinutes`. */
  capturedAt: instantSchema,
  shiftedWithDay: z.boolean(),
  shiftMinutes: shiftMinutesSchema,
  source: z.enum(['voice', 'typed']),
  deleted: z.boolean(),
});
export type FieldNote = z.infer<typeof fieldNoteSchema>;

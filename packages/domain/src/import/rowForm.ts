import { z } from 'zod';
import { defineFormText } from '../jobs';
import { LIMITS } from '../limits';
import { clockTimeSchema, dateSchema } from '../schemas';

/** The rules of the review's row editor. Each message is shown to the user. */
export const rowFormSchema = z.object({
  title: defineFormText(LIMITS.titleCharacters).min(1, 'Give the row a title.'),
  date: dateSchema,
  startTime: clockTimeSchema.nullable(),
  endTime: clockTimeSchema.nullable(),
  location: defineFormText(LIMITS.addressCharacters),
  notes: defineFormText(LIMITS.notesCharacters),
});
export type RowForm = z.infer<typeof rowFormSchema>;

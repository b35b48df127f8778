import { z } from 'zod';
import { addressSchema, clockTimeSchema, dateSchema, notesSchema, titleSchema } from './fields';

/** Why the review marks a row. `message` is shown to the user. */
export const rowWarningSchema = z.object({
  code: z.enum([
    'missingTime',
    'inferredMeridiem',
    'approximateTime',
    'outOfOrder',
    'lowConfidence',
    'missingTitle',
    'ambiguousDay',
  ]),
  message: z.string(),
});
export type RowWarning = z.infer<typeof rowWarningSchema>;

export const parsedItemSchema = z.object({
  title: titleSchema,
  /** Calendar days from the sheet's first day to the item's start. */
  dayOffset: z.number().int(),
  startTime: clockTimeSchema.nullable(),
  /** An end earlier than `startTime` is on the following day. */
  endTime: clockTimeSchema.nullable(),
  location: addressSchema.nullable(),
  notes: notesSchema,
  sourceText: z.string(),
  warnings: z.array(rowWarningSchema),
});
export type ParsedItem = z.infer<typeof parsedItemSchema>;

export const parsedRunSheetSchema = z.object({
  items: z.array(parsedItemSchema),
  title: titleSchema.nullable(),
  /** The date that the sheet states for `dayOffset` 0. */
  startDate: dateSchema.nullable(),
  venue: addressSchema.nullable(),
  isWedding: z.boolean(),
  /** Text that belongs to no item, such as contacts and general remarks. */
  unassignedLines: z.array(z.string()),
});
export type ParsedRunSheet = z.infer<typeof parsedRunSheetSchema>;

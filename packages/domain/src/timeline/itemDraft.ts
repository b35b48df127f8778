import { z } from 'zod';
import { LIMITS } from '../limits';
import { clockTimeSchema, dateSchema, leadMinutesSchema } from '../schemas';
import { locationValueSchema } from '../travel/locations';
import { resolveTypedTimes } from './typedTimes';

function isWholeMinutes(text: string, maximum: number): boolean {
  return /^\d+$/.test(text) && Number(text) <= maximum;
}

export const typedLeadMinutesSchema = z
  .string()
  .trim()
  .refine(
    (text) => isWholeMinutes(text, LIMITS.alarmLeadMinutes),
    `Enter whole minutes from 0 to ${LIMITS.alarmLeadMinutes}.`,
  )
  .transform(Number);

const itemDraftSchema = z.object({
  title: z
    .string()
    .trim()
    .min(1, 'Give this item a title.')
    .max(LIMITS.titleCharacters, `Keep the title to ${LIMITS.titleCharacters} characters.`),
  timing: z.object({
    date: dateSchema,
    startTime: clockTimeSchema.nullable(),
    endTime: clockTimeSchema.nullable(),
    isFixed: z.boolean(),
  }),
  location: locationValueSchema,
  /** Empty selects the route estimate. */
  driveMinutes: z
    .string()
    .trim()
    .refine(
      (text) => text === '' || isWholeMinutes(text, LIMITS.driveMinutes),
      `Enter whole minutes from 0 to ${LIMITS.driveMinutes}.`,
    ),
  /** `null` turns this user's alarm off. */
  alarmLead: leadMinutesSchema.nullable(),
  notes: z
    .string()
    .max(LIMITS.notesCharacters, `Keep the notes to ${LIMITS.notesCharacters} characters.`),
});

/** The values of the item editor. */
export type ItemDraft = z.infer<typeof itemDraftSchema>;

export function buildItemDraftSchema(timeZone: string): typeof itemDraftSchema {
  return itemDraftSchema.refine(
    ({ timing }) => {
      const { start, end } = resolveTypedTimes(timing, timeZone);
      return !start || !end || (timing.endTime !== timing.startTime && end.instant > start.instant);
    },
    { path: ['timing'], message: 'Choose an end that is after the start.' },
  );
}

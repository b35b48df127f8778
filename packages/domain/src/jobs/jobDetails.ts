import { z } from 'zod';
import { LIMITS } from '../limits';
import { latitudeSchema, longitudeSchema } from '../schemas';
import { countDaysBetween, isTimeZone } from '../time';

const EARLIEST_DATE = '2000-01-01';
const LATEST_DATE = '2099-12-31';

export function defineFormText(maximumLength: number): z.ZodString {
  return z.string().trim().max(maximumLength, `Use ${maximumLength} characters or fewer.`);
}

const jobDateSchema = z.iso
  .date('Choose a date.')
  .refine((date) => date >= EARLIEST_DATE && date <= LATEST_DATE, 'Check the year.');

export const timeZoneSchema = z.string().refine(isTimeZone, 'Choose a time zone from the list.');

/** The rules of the job form, which the server applies too. Each message is shown to the user. */
export const jobDetailsSchema = z
  .object({
    title: defineFormText(LIMITS.titleCharacters).min(1, 'Give the job a title.'),
    startDate: jobDateSchema,
    endDate: jobDateSchema,
    timeZone: timeZoneSchema,
    venueAddress: defineFormText(LIMITS.addressCharacters),
    venueLat: latitudeSchema.nullable(),
    venueLng: longitudeSchema.nullable(),
    isVenueApproximate: z.boolean(),
    isWedding: z.boolean(),
    clientName: defineFormText(LIMITS.nameCharacters),
    clientContactNote: defineFormText(LIMITS.notesCharacters),
  })
  .refine(({ startDate, endDate }) => endDate >= startDate, {
    path: ['endDate'],
    error: 'Must be on or after the start date.',
  })
  .refine(({ startDate, endDate }) => countDaysBetween(startDate, endDate) < LIMITS.daysPerJob, {
    path: ['endDate'],
    error: `A job can last up to ${LIMITS.daysPerJob} days.`,
  })
  .refine(({ venueLat, venueLng }) => (venueLat === null) === (venueLng === null), {
    path: ['venueAddress'],
    error: 'Find the venue again.',
  });
export type JobDetails = z.infer<typeof jobDetailsSchema>;

export function buildJobDetails(
  fields: Pick<JobDetails, 'startDate' | 'timeZone'> & Partial<JobDetails>,
): JobDetails {
  return {
    title: '',
    endDate: fields.startDate,
    venueAddress: '',
    venueLat: null,
    venueLng: null,
    isVenueApproximate: false,
    isWedding: false,
    clientName: '',
    clientContactNote: '',
    ...fields,
  };
}

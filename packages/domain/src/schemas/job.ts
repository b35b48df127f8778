import { z } from 'zod';
import {
  addressSchema,
  countSchema,
  dateSchema,
  editableDocumentSchema,
  idSchema,
  instantSchema,
  latitudeSchema,
  longitudeSchema,
  nameSchema,
  notesSchema,
  shiftMinutesSchema,
  titleSchema,
} from './fields';

/** What identifies a job. A former crew member keeps it, with their notes, in `formerJobs`. */
export const jobSummarySchema = z.object({
  id: idSchema,
  title: titleSchema,
  startDate: dateSchema,
  endDate: dateSchema,
  timeZone: z.string().min(1).max(64),
});
export type JobSummary = z.infer<typeof jobSummarySchema>;

export const jobSchema = editableDocumentSchema.extend({
  ...jobSummarySchema.shape,
  /** True while the dates are the day of an undated sheet's upload. The owner can only clear it. */
  hasPlaceholderDate: z.boolean().optional(),
  venueAddress: addressSchema,
  venueLat: latitudeSchema.nullable(),
  venueLng: longitudeSchema.nullable(),
  /** True when the coordinates are those of the town, not of the address. */
  isVenueApproximate: z.boolean(),
  isWedding: z.boolean(),
  shiftMinutes: shiftMinutesSchema,
  /** Item id to minutes, added to `shiftMinutes` for that item. */
  itemShiftMinutes: z.record(z.string(), z.number().int()),

  // Only the server writes the fields below.
  ownerId: idSchema,
  /** The owner and every crew member, so that one query lists a user's jobs. Empty once deleted. */
  memberIds: z.array(idSchema),
  source: z.enum(['manual', 'calendar', 'upload']),
  isRemovedFromCalendar: z.boolean(),
  hasAppliedUpload: z.boolean(),
  paidEvent: z.boolean(),
  eventUploadsLeft: countSchema,
  shareToken: z.string().nullable(),
  deleted: z.boolean(),
});
export type Job = z.infer<typeof jobSchema>;

export function buildJob(fields: JobSummary & Pick<Job, 'ownerId'> & Partial<Job>): Job {
  return {
    venueAddress: '',
    venueLat: null,
    venueLng: null,
    isVenueApproximate: false,
    isWedding: false,
    shiftMinutes: 0,
    itemShiftMinutes: {},
    memberIds: [fields.ownerId],
    source: 'manual',
    isRemovedFromCalendar: false,
    hasAppliedUpload: false,
    paidEvent: false,
    eventUploadsLeft: 0,
    shareToken: null,
    deleted: false,
    updatedAt: 0,
    ...fields,
  };
}

export const CLIENT_DETAILS_ID = 'clientDetails';

/** `jobs/{jobId}/private/clientDetails`, which the server creates with the job. */
export const clientDetailsSchema = editableDocumentSchema.extend({
  clientName: nameSchema,
  clientContactNote: notesSchema,
  isClientReminderEnabled: z.boolean(),
  /** `null` selects the default: 09:00 in the job's zone, three days before its start date. */
  clientReminderAt: instantSchema.nullable(),
  preEventNotes: notesSchema,
});
export type ClientDetails = z.infer<typeof clientDetailsSchema>;

export function buildClientDetails(fields: Partial<ClientDetails> = {}): ClientDetails {
  return {
    id: CLIENT_DETAILS_ID,
    clientName: '',
    clientContactNote: '',
    isClientReminderEnabled: true,
    clientReminderAt: null,
    preEventNotes: '',
    updatedAt: 0,
    ...fields,
  };
}

import { z } from 'zod';
import { LIMITS } from '../limits';
import {
  addressSchema,
  countSchema,
  editableDocumentSchema,
  idSchema,
  instantSchema,
  latitudeSchema,
  leadMinutesSchema,
  longitudeSchema,
  notesSchema,
  titleSchema,
} from './fields';

export const runSheetItemSchema = editableDocumentSchema.extend({
  jobId: idSchema,
  title: titleSchema,
  originalStart: instantSchema.nullable(),
  originalEnd: instantSchema.nullable(),
  /** Days from the job's start date. Read only while `originalStart` is `null`. */
  dayOffset: z.number().int().min(-LIMITS.daysPerJob).max(LIMITS.daysPerJob),
  location: addressSchema.nullable(),
  lat: latitudeSchema.nullable(),
  lng: longitudeSchema.nullable(),
  /** `unresolved` counts as the venue until the owner decides; `approximate` is the town's position. */
  locationStatus: z.enum(['unresolved', 'atVenue', 'exact', 'approximate']),
  /** A typed drive time to this item, which overrides the route estimate. */
  driveMinutes: countSchema.max(LIMITS.driveMinutes).nullable(),
  /** `null` selects each user's default lead. */
  alarmLeadMin: leadMinutesSchema.nullable(),
  /** A fixed item ignores every shift. */
  isFixed: z.boolean(),
  notes: notesSchema,
  sortKey: z.number().int(),
  /** A revised run sheet can remove `upload` items only. */
  source: z.enum(['manual', 'upload']),
  deleted: z.boolean(),
});
export type RunSheetItem = z.infer<typeof runSheetItemSchema>;

type ItemIdentity = Pick<RunSheetItem, 'id' | 'jobId' | 'title' | 'sortKey'>;

export function buildItem(fields: ItemIdentity & Partial<RunSheetItem>): RunSheetItem {
  return {
    originalStart: null,
    originalEnd: null,
    dayOffset: 0,
    location: null,
    lat: null,
    lng: null,
    locationStatus: 'unresolved',
    driveMinutes: null,
    alarmLeadMin: null,
    isFixed: false,
    notes: '',
    source: 'manual',
    deleted: false,
    updatedAt: 0,
    ...fields,
  };
}

export const checklistEntrySchema = editableDocumentSchema.extend({
  itemId: idSchema,
  text: titleSchema,
  done: z.boolean(),
  sortKey: z.number().int(),
  deleted: z.boolean(),
});
export type ChecklistEntry = z.infer<typeof checklistEntrySchema>;

/** One user's alarm for the item whose id is `id`. `leadMin: null` selects the item's lead. */
export const alarmOverrideSchema = editableDocumentSchema.extend({
  jobId: idSchema,
  leadMin: leadMinutesSchema.nullable(),
  isOff: z.boolean(),
});
export type AlarmOverride = z.infer<typeof alarmOverrideSchema>;

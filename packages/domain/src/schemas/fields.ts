import { z } from 'zod';
import { LIMITS } from '../limits';

/** A Firestore document id. The pattern excludes `/`, so an id cannot address another path. */
export const idSchema = z.string().regex(/^[\w-]{1,128}$/);

/** Epoch milliseconds. */
export const instantSchema = z.number().int();

/** A calendar date, `YYYY-MM-DD`. */
export const dateSchema = z.iso.date();

/** A 24-hour clock time, `HH:mm`. */
export const clockTimeSchema = z.string().regex(/^([01]\d|2[0-3]):[0-5]\d$/);

export const latitudeSchema = z.number().min(-90).max(90);
export const longitudeSchema = z.number().min(-180).max(180);
export const coordinatesSchema = z.object({ latitude: latitudeSchema, longitude: longitudeSchema });
export type Coordinates = z.infer<typeof coordinatesSchema>;

export const countSchema = z.number().int().min(0);
export const leadMinutesSchema = countSchema.max(LIMITS.alarmLeadMinutes);
export const shiftMinutesSchema = z
  .number()
  .int()
  .min(-LIMITS.shiftMinutes)
  .max(LIMITS.shiftMinutes);
export const nameSchema = z.string().max(LIMITS.nameCharacters);
export const titleSchema = z.string().min(1).max(LIMITS.titleCharacters);
export const addressSchema = z.string().max(LIMITS.addressCharacters);
export const notesSchema = z.string().max(LIMITS.notesCharacters);

/**
 * A document that clients edit. Only client edits advance `updatedAt`: the server creates a
 * document with 0 and never changes the field, so a queued edit cannot lose to the server.
 */
export const editableDocumentSchema = z.object({ id: idSchema, updatedAt: instantSchema });

import { z } from 'zod';
import { LIMITS } from '../limits';
import { coordinatesSchema, runSheetItemSchema, type Job, type RunSheetItem } from '../schemas';
import { toCoordinates } from './coordinates';

/** The value of a location field, for a venue or an item. */
export const locationValueSchema = z.object({
  text: z
    .string()
    .trim()
    .max(LIMITS.addressCharacters, `Use ${LIMITS.addressCharacters} characters or fewer.`),
  coordinates: coordinatesSchema.nullable(),
  status: runSheetItemSchema.shape.locationStatus,
});
export type LocationValue = z.infer<typeof locationValueSchema>;

export const EMPTY_LOCATION: LocationValue = { text: '', coordinates: null, status: 'unresolved' };

type ItemLocationFields = Pick<RunSheetItem, 'location' | 'lat' | 'lng' | 'locationStatus'>;
type VenueFields = Pick<Job, 'venueAddress' | 'venueLat' | 'venueLng' | 'isVenueApproximate'>;

export function getItemLocation(item: ItemLocationFields): LocationValue {
  return {
    text: item.location ?? '',
    coordinates: toCoordinates(item.lat, item.lng),
    status: item.locationStatus,
  };
}

export function toItemLocationFields(value: LocationValue): ItemLocationFields {
  return {
    location: value.text.trim() || null,
    lat: value.coordinates?.latitude ?? null,
    lng: value.coordinates?.longitude ?? null,
    locationStatus: value.status,
  };
}

export function getVenueLocation(job: VenueFields): LocationValue {
  const coordinates = toCoordinates(job.venueLat, job.venueLng);
  const resolvedStatus = job.isVenueApproximate ? 'approximate' : 'exact';
  return {
    text: job.venueAddress,
    coordinates,
    status: coordinates ? resolvedStatus : 'unresolved',
  };
}

export function toVenueFields(value: LocationValue): VenueFields {
  return {
    venueAddress: value.text.trim(),
    venueLat: value.coordinates?.latitude ?? null,
    venueLng: value.coordinates?.longitude ?? null,
    isVenueApproximate: value.status === 'approximate',
  };
}

export interface UnresolvedLocation {
  text: string;
  items: RunSheetItem[];
}

/** Each distinct location that is neither on the map nor confirmed as being at the venue. */
export function listUnresolvedLocations(items: readonly RunSheetItem[]): UnresolvedLocation[] {
  const locationsByKey = new Map<string, UnresolvedLocation>();
  for (const item of items) {
    const text = item.location?.trim();
    if (!text || item.locationStatus !== 'unresolved') continue;
    const key = text.toLowerCase().replace(/\s+/g, ' ');
    const location = locationsByKey.get(key) ?? { text, items: [] };
    location.items.push(item);
    locationsByKey.set(key, location);
  }
  return [...locationsByKey.values()];
}

const STREET_WORD_PATTERN =
  /\b(st|street|rd|road|ave?|avenue|dr|drive|ln|lane|hwy|highway|pde|parade|blvd|boulevard|way|pl|place|ct|court|cres|crescent|tce|terrace|close|sq|square|rue|via|piazza|calle|avenida|rua)\b|stra(ss|ß)e\b/i;
const POSTCODE_PATTERN = /[,\s]\s*(\d{4,5}|[A-Z]{1,2}\d[A-Z\d]? \d[A-Z]{2})\b/;

/** Distinguishes "12 Oak Road, Bowral" from "Front drive", which a geocoder would match anywhere. */
export function isLikelyAddress(text: string): boolean {
  if (STREET_WORD_PATTERN.test(text)) return /[\d,]/.test(text);
  return text.includes(',') && POSTCODE_PATTERN.test(text);
}

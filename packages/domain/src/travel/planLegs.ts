import type { Job, RunSheetItem } from '../schemas';
import { getLocalDate, HOUR_MS } from '../time';
import type { TimedItem } from '../timeline';
import { isSameLocation, toCoordinates } from './coordinates';
import type { PlannedLeg, TravelDestination } from './types';

const MINIMUM_NIGHT_BREAK_MS = 4 * HOUR_MS;
/** A night's break includes 03:30, so that a pack down at 01:00 belongs to the evening before. */
const DAY_ROLLOVER_MS = 3.5 * HOUR_MS;

/** An item that names no location stays where the previous item is. */
function getDestination(
  item: RunSheetItem,
  venue: TravelDestination,
  previous: TravelDestination,
): TravelDestination {
  const coordinates = toCoordinates(item.lat, item.lng);
  if (coordinates) {
    return {
      name: item.location ?? '',
      coordinates,
      isApproximate: item.locationStatus === 'approximate',
    };
  }
  return item.location || item.locationStatus === 'atVenue' ? venue : previous;
}

function isAfterNightBreak(previous: TimedItem, next: TimedItem, timeZone: string): boolean {
  const breakStart = previous.end ?? previous.start;
  if (next.start - breakStart < MINIMUM_NIGHT_BREAK_MS) return false;
  return (
    getLocalDate(breakStart - DAY_ROLLOVER_MS, timeZone) !==
    getLocalDate(next.start - DAY_ROLLOVER_MS, timeZone)
  );
}

/** Lists, in time order, each day's first item, each change of location and each typed drive. */
export function planLegs(job: Job, timedItems: readonly TimedItem[]): PlannedLeg[] {
  const venue: TravelDestination = {
    name: job.venueAddress,
    coordinates: toCoordinates(job.venueLat, job.venueLng),
    isApproximate: job.isVenueApproximate,
  };
  const legs: PlannedLeg[] = [];
  let origin = venue;
  let previous: TimedItem | null = null;
  for (const timedItem of timedItems) {
    const { item, start } = timedItem;
    const isFirstOfDay = previous === null || isAfterNightBreak(previous, timedItem, job.timeZone);
    const destination = getDestination(item, venue, isFirstOfDay ? venue : origin);
    const hasMoved =
      destination !== origin && !isSameLocation(origin.coordinates, destination.coordinates);
    if (isFirstOfDay || hasMoved || item.driveMinutes !== null) {
      legs.push({
        itemId: item.id,
        itemTitle: item.title,
        startsAt: start,
        destination,
        plannedOrigin: origin.coordinates,
        previousStartsAt: previous?.start ?? null,
        isFirstOfDay,
        typedMinutes: item.driveMinutes,
      });
    }
    origin = destination;
    previous = timedItem;
  }
  return legs;
}

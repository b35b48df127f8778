import type { AlarmOverride, Job, RunSheetItem } from '../schemas';
import { getLocalDate, HOUR_MS } from '../time';
import { MINIMUM_NIGHT_BREAK_MS } from '../timeline/typedTimes';
import type { TimedItem } from '../timeline/types';
import { isSameLocation, toCoordinates } from './coordinates';
import type { PlannedLeg, TravelDestination } from './types';

/** A night's break includes 03:30, so that a pack down at 01:00 belongs to the evening before. */
const DAY_ROLLOVER_MS = 3.5 * HOUR_MS;

interface Stop {
  timedItem: TimedItem;
  destination: TravelDestination;
  isAlarmOff: boolean;
}

function startsNewDay(previous: Stop | undefined, next: TimedItem, timeZone: string): boolean {
  if (!previous) return true;
  const breakStart = previous.timedItem.end ?? previous.timedItem.start;
  if (next.start - breakStart < MINIMUM_NIGHT_BREAK_MS) return false;
  return (
    getLocalDate(breakStart - DAY_ROLLOVER_MS, timeZone) !==
    getLocalDate(next.start - DAY_ROLLOVER_MS, timeZone)
  );
}

/** Returns `null` for an item that names no location. */
function findDestination(item: RunSheetItem, venue: TravelDestination): TravelDestination | null {
  const coordinates = toCoordinates(item.lat, item.lng);
  if (coordinates) {
    const isApproximate = item.locationStatus === 'approximate';
    return { name: item.location ?? '', coordinates, isApproximate };
  }
  return item.location || item.locationStatus === 'atVenue' ? venue : null;
}

function listLegs(
  stops: readonly Stop[],
  venue: TravelDestination,
  timeZone: string,
): PlannedLeg[] {
  const legs: PlannedLeg[] = [];
  let previous: Stop | undefined;
  for (const stop of stops) {
    const { timedItem, destination, isAlarmOff } = stop;
    const { item, start } = timedItem;
    const origin = previous?.destination ?? venue;
    const isFirstOfDay = startsNewDay(previous, timedItem, timeZone);
    const hasMoved =
      destination !== origin && !isSameLocation(origin.coordinates, destination.coordinates);
    if (isFirstOfDay || hasMoved || item.driveMinutes !== null) {
      legs.push({
        itemId: item.id,
        itemTitle: item.title,
        startsAt: start,
        destination,
        plannedOrigin: origin.coordinates,
        previousStartsAt: previous?.timedItem.start ?? null,
        isFirstOfDay,
        isAlarmOff,
        typedMinutes: item.driveMinutes,
      });
    }
    previous = stop;
  }
  return legs;
}

/** Lists, in time order, each day's first item, each change of location and each typed drive. */
export function planLegs(
  job: Job,
  timedItems: readonly TimedItem[],
  alarmOverrides: readonly AlarmOverride[] = [],
): PlannedLeg[] {
  const { timeZone } = job;
  const venue: TravelDestination = {
    name: job.venueAddress,
    coordinates: toCoordinates(job.venueLat, job.venueLng),
    isApproximate: job.isVenueApproximate,
  };
  const offItemIds = new Set(alarmOverrides.filter(({ isOff }) => isOff).map(({ id }) => id));
  const stops: Stop[] = [];
  for (const timedItem of timedItems) {
    const previous = stops.at(-1);
    const isSameDay = previous && !startsNewDay(previous, timedItem, timeZone);
    const destination =
      findDestination(timedItem.item, venue) ?? (isSameDay ? previous.destination : venue);
    stops.push({ timedItem, destination, isAlarmOff: offItemIds.has(timedItem.item.id) });
  }
  const legs = listLegs(stops, venue, timeZone);
  if (offItemIds.size === 0) return legs;

  // A user who skips the first item of a day or at a location still needs a leave alarm.
  const stopsWithAlarms = stops.filter(({ isAlarmOff }) => !isAlarmOff);
  const legsByItemId = new Map(legs.map((leg) => [leg.itemId, leg]));
  for (const leg of listLegs(stopsWithAlarms, venue, timeZone)) {
    const existing = legsByItemId.get(leg.itemId);
    if (!existing || (leg.isFirstOfDay && !existing.isFirstOfDay))
      legsByItemId.set(leg.itemId, leg);
  }
  return [...legsByItemId.values()].sort((first, second) => first.startsAt - second.startsAt);
}

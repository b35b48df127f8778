import type { Job } from '../schemas';
import { addDays, getLocalDate, MINUTE_MS } from '../time';
import type { TimedItem } from '../timeline/types';
import { getEveningSunTimes } from './eveningSunTimes';

export type SunSettings = Pick<Job, 'isWedding' | 'timeZone' | 'venueLat' | 'venueLng'>;

/** Instants are rounded to the minute, as they are shown. */
export interface SunEvent {
  kind: 'goldenHour' | 'sunset';
  /** The date of `start` in the job's zone. */
  date: string;
  start: number;
  /** `null` for sunset, and for a golden hour in which the sun never descends to −4°. */
  end: number | null;
}

function roundToMinute(instant: number): number {
  return Math.round(instant / MINUTE_MS) * MINUTE_MS;
}

/** One evening's events, earliest first. Empty unless the job is a wedding with coordinates. */
export function getEveningSunEvents(job: SunSettings, eveningDate: string): SunEvent[] {
  const { isWedding, timeZone, venueLat: latitude, venueLng: longitude } = job;
  if (!isWedding || latitude === null || longitude === null) return [];
  const times = getEveningSunTimes({ date: eveningDate, timeZone, latitude, longitude });

  function buildEvents(
    kind: SunEvent['kind'],
    start: number | null,
    end: number | null,
  ): SunEvent[] {
    if (start === null) return [];
    const roundedStart = roundToMinute(start);
    const date = getLocalDate(roundedStart, timeZone);
    return [{ kind, date, start: roundedStart, end: end === null ? null : roundToMinute(end) }];
  }

  return [
    ...buildEvents('goldenHour', times.goldenHourStart, times.goldenHourEnd),
    ...buildEvents('sunset', times.sunset, null),
  ];
}

/** The events of each evening that has an item before it and an item, or an item's end, after it. */
export function getSunEvents(job: SunSettings, timedItems: readonly TimedItem[]): SunEvent[] {
  const [firstItem] = timedItems;
  if (!firstItem || !job.isWedding) return [];
  const lastInstant = timedItems.reduce(
    (latest, { start, end }) => Math.max(latest, end ?? start),
    firstItem.start,
  );
  const lastDate = getLocalDate(lastInstant, job.timeZone);

  const sunEvents: SunEvent[] = [];
  // The previous evening's sunset can follow midnight.
  for (let date = addDays(firstItem.date, -1); date <= lastDate; date = addDays(date, 1)) {
    const events = getEveningSunEvents(job, date);
    if (events.some(({ start }) => firstItem.start <= start && start < lastInstant)) {
      sunEvents.push(...events);
    }
  }
  return sunEvents;
}

export function needsVenueForSunEvents(job: SunSettings): boolean {
  return job.isWedding && (job.venueLat === null || job.venueLng === null);
}

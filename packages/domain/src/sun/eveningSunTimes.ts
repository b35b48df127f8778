import { addTime, getTimes } from 'suncalc';
import type { Coordinates } from '../schemas';
import { getInstant } from '../time';

const GOLDEN_HOUR_END_ELEVATION = -4;
const NOON_MINUTE_OF_DAY = 12 * 60;

addTime(GOLDEN_HOUR_END_ELEVATION, 'morningGoldenHourStart', 'eveningGoldenHourEnd');

export interface Evening extends Coordinates {
  /** `YYYY-MM-DD` in `timeZone`. */
  date: string;
  timeZone: string;
}

/** Epoch milliseconds. A value is `null` when the sun does not cross that elevation. */
interface EveningSunTimes {
  /** The sun descends through 6°. */
  goldenHourStart: number | null;
  sunset: number | null;
  /** The sun descends through −4°. */
  goldenHourEnd: number | null;
}

function toInstant(time: unknown): number | null {
  return time instanceof Date ? time.getTime() : null;
}

/** The crossings after the solar noon of `date`. At high latitudes they can follow midnight. */
export function getEveningSunTimes({
  date,
  timeZone,
  latitude,
  longitude,
}: Evening): EveningSunTimes {
  const noon = getInstant({ date, minuteOfDay: NOON_MINUTE_OF_DAY }, timeZone);
  const times = getTimes(new Date(noon), latitude, longitude);
  return {
    goldenHourStart: toInstant(times.goldenHour),
    sunset: toInstant(times.sunset),
    goldenHourEnd: toInstant(times.eveningGoldenHourEnd),
  };
}

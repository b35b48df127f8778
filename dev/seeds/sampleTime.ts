import { addDays, getInstant, parseClockTime, SECOND_MS } from '@cuelight/domain';

/** A Saturday. Screenshots use it, so that they are the same on every run. */
export const SAMPLE_DATE = '2027-03-13';
export const SAMPLE_TIME_ZONE = 'Australia/Sydney';

/** During the sample wedding's ceremony. */
export const CEREMONY_CLOCK_TIME = '15:22';

export function getClockInstant(
  date: string,
  clockTime: string,
  timeZone = SAMPLE_TIME_ZONE,
): number {
  return getInstant({ date, minuteOfDay: parseClockTime(clockTime) }, timeZone);
}

export function getSampleInstant(clockTime: string, dayOffset = 0): number {
  return getClockInstant(addDays(SAMPLE_DATE, dayOffset), clockTime);
}

export const SAMPLE_NOW = getSampleInstant(CEREMONY_CLOCK_TIME) + 48 * SECOND_MS;

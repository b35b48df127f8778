import moment from 'moment';
import { formatCount } from '../formatCount';
import {
  countDaysBetween,
  DAY_MS,
  formatDate,
  formatMinuteOfDay,
  getLocalDate,
  getLocalTime,
  HOUR_MS,
  parseClockTime,
  SECOND_MS,
  type TimeFormat,
} from '../time';

/** "16:00" on `referenceDate`, and "Sun 01:00" on any other date. */
export function formatTimeFromDate(
  instant: number,
  referenceDate: string | null,
  format: TimeFormat,
): string {
  const { date, minuteOfDay } = getLocalTime(instant, format.timeZone);
  const time = formatMinuteOfDay(minuteOfDay, format.uses24HourClock);
  return date === referenceDate ? time : `${formatDate(date, 'weekday')} ${time}`;
}

/** Formats an `HH:mm` clock time in the phone's 12 or 24-hour setting. */
export function formatClockTime(clockTime: string, { uses24HourClock }: TimeFormat): string {
  return formatMinuteOfDay(parseClockTime(clockTime), uses24HourClock);
}

/** "37:12", "2:05:09", or a count of calendar days from 24 hours up. */
export function formatTimeRemaining(now: number, target: number, timeZone: string): string {
  const remainingMs = Math.max(0, Math.ceil((target - now) / SECOND_MS) * SECOND_MS);
  if (remainingMs < DAY_MS) {
    return moment.utc(remainingMs).format(remainingMs < HOUR_MS ? 'm:ss' : 'H:mm:ss');
  }
  const dayCount = countDaysBetween(getLocalDate(now, timeZone), getLocalDate(target, timeZone));
  // A date on which daylight saving ends lasts 25 hours.
  return formatCount(Math.max(1, dayCount), 'day');
}

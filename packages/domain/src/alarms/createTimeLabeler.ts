import { formatTime, formatTimeZoneCity, getUtcOffsetMs, isTimeZone } from '../time';
import type { AlarmSettings } from './types';

/** Returns a formatter of times in `timeZone` that names the zone when the phone's clock differs. */
export function createTimeLabeler(
  timeZone: string,
  { phoneTimeZone, uses24HourClock }: AlarmSettings,
): (instant: number) => string {
  const format = { timeZone, uses24HourClock };
  if (phoneTimeZone === timeZone) return (instant) => formatTime(instant, format);

  const zoneSuffix = ` ${formatTimeZoneCity(timeZone)} time`;
  // The phone can report a zone that is newer than the app's database.
  const isPhoneZoneKnown = isTimeZone(phoneTimeZone);
  return (instant) => {
    const isSameClock =
      isPhoneZoneKnown &&
      getUtcOffsetMs(instant, timeZone) === getUtcOffsetMs(instant, phoneTimeZone);
    return formatTime(instant, format) + (isSameClock ? '' : zoneSuffix);
  };
}

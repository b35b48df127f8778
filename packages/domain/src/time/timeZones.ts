import moment, { type MomentZone } from 'moment-timezone';
import { DAY_MS, getDateOfEpochDay, getEpochDay, MINUTE_MS } from './calendarDates';

export interface LocalTime {
  date: string;
  minuteOfDay: number;
}

export interface ResolvedLocalTime {
  instant: number;
  /** `skipped` times move forward by the gap; `repeated` times take their first occurrence. */
  status: 'exact' | 'skipped' | 'repeated';
}

/** The interval `[start, end)` in which a zone's offset is constant. */
interface OffsetInterval {
  start: number;
  end: number;
  offsetMs: number;
}

// A job's instants almost always share one interval, and `moment.tz()` costs 100 times this lookup.
const lastIntervalByZone = new Map<string, OffsetInterval>();

function getZone(timeZone: string): MomentZone {
  const zone = moment.tz.zone(timeZone);
  if (!zone) throw new RangeError(`timeZone "${timeZone}" is not an IANA time zone`);
  return zone;
}

/** Returns local time minus UTC at `instant`. */
export function getUtcOffsetMs(instant: number, timeZone: string): number {
  const lastInterval = lastIntervalByZone.get(timeZone);
  if (lastInterval && instant >= lastInterval.start && instant < lastInterval.end) {
    return lastInterval.offsetMs;
  }
  const zone = getZone(timeZone);
  const index = zone.untils.findIndex((until) => instant < until);
  const offsetMs = 0 - Math.round(zone.utcOffset(instant) * MINUTE_MS);
  lastIntervalByZone.set(timeZone, {
    start: zone.untils[index - 1] ?? -Infinity,
    end: zone.untils[index] ?? Infinity,
    offsetMs,
  });
  return offsetMs;
}

export function isTimeZone(name: string): boolean {
  return moment.tz.zone(name) !== null;
}

export function listTimeZones(): string[] {
  return moment.tz.names();
}

/** The keys are ISO 3166 country codes. */
export function listTimeZonesByCountry(): Map<string, string[]> {
  return new Map(moment.tz.countries().map((code) => [code, moment.tz.zonesForCountry(code)]));
}

export function getLocalTime(instant: number, timeZone: string): LocalTime {
  const localMs = instant + getUtcOffsetMs(instant, timeZone);
  const epochDay = Math.floor(localMs / DAY_MS);
  return {
    date: getDateOfEpochDay(epochDay),
    minuteOfDay: Math.floor((localMs - epochDay * DAY_MS) / MINUTE_MS),
  };
}

export function getLocalDate(instant: number, timeZone: string): string {
  return getLocalTime(instant, timeZone).date;
}

export function resolveLocalTime(
  { date, minuteOfDay }: LocalTime,
  timeZone: string,
): ResolvedLocalTime {
  const localMs = getEpochDay(date) * DAY_MS + minuteOfDay * MINUTE_MS;
  const offsetBefore = getUtcOffsetMs(localMs - DAY_MS, timeZone);
  const offsetAfter = getUtcOffsetMs(localMs + DAY_MS, timeZone);
  if (offsetBefore === offsetAfter) return { instant: localMs - offsetBefore, status: 'exact' };

  const [first, second] = [offsetBefore, offsetAfter]
    .filter((offset) => getUtcOffsetMs(localMs - offset, timeZone) === offset)
    .map((offset) => localMs - offset);
  if (first === undefined) return { instant: localMs - offsetBefore, status: 'skipped' };
  return { instant: first, status: second === undefined ? 'exact' : 'repeated' };
}

export function getInstant(localTime: LocalTime, timeZone: string): number {
  return resolveLocalTime(localTime, timeZone).instant;
}

export function getStartOfDay(date: string, timeZone: string): number {
  return getInstant({ date, minuteOfDay: 0 }, timeZone);
}

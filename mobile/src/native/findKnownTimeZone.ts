import { getUtcOffsetMs, isTimeZone, listTimeZones, MINUTE_MS } from '@cuelight/domain';

/**
 * A phone can report a zone that the bundled data lacks: "GMT+08:00", or one newer than the app.
 * The substitute has the phone's current UTC offset, and is a fixed-offset zone where one exists.
 */
export function findKnownTimeZone(phoneTimeZone: string): string {
  if (isTimeZone(phoneTimeZone)) return phoneTimeZone;
  const now = new Date();
  const offsetMs = -now.getTimezoneOffset() * MINUTE_MS;
  const zones = listTimeZones();
  const candidates = [...zones.filter((zone) => zone.startsWith('Etc/GMT')), ...zones];
  return candidates.find((zone) => getUtcOffsetMs(now.getTime(), zone) === offsetMs) ?? 'UTC';
}

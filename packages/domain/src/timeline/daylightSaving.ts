import moment from 'moment';
import {
  formatTime,
  getUtcOffsetMs,
  MINUTE_MS,
  type ResolvedLocalTime,
  type TimeFormat,
} from '../time';
import { formatClockTime } from './formatTimeline';
import { resolveTypedTimes, type TypedTimes } from './typedTimes';

function describeTime(
  clockTime: string | null,
  resolved: ResolvedLocalTime | null,
  format: TimeFormat,
): string[] {
  if (clockTime === null || resolved === null || resolved.status === 'exact') return [];
  const typed = formatClockTime(clockTime, format);
  const offsetMinutes = getUtcOffsetMs(resolved.instant, format.timeZone) / MINUTE_MS;
  const offset = moment.utc(resolved.instant).utcOffset(offsetMinutes).format('Z');
  const chosen = `${formatTime(resolved.instant, format)} (UTC${offset})`;
  return [
    resolved.status === 'skipped'
      ? `The clocks go forward and skip ${typed} on this day. Using ${chosen}.`
      : `The clocks go back, so ${typed} happens twice on this day. Using the first ${chosen}.`,
  ];
}

/** One message for each typed time that a daylight-saving change skips or repeats. */
export function describeDaylightSaving(times: TypedTimes, format: TimeFormat): string[] {
  const { start, end } = resolveTypedTimes(times, format.timeZone);
  return [
    ...describeTime(times.startTime, start, format),
    ...describeTime(times.endTime, end, format),
  ];
}

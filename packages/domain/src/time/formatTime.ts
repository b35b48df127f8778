import moment from 'moment';
import { MINUTE_MS, SECOND_MS } from './calendarDates';
import { getLocalTime } from './timeZones';

/** How to show an instant: the job's zone and the phone's 12 or 24-hour setting. */
export interface TimeFormat {
  timeZone: string;
  uses24HourClock: boolean;
}

export const NO_BREAK_SPACE = '\u00A0';

const DATE_PATTERNS = {
  weekday: 'ddd',
  dayOfMonth: 'D',
  month: 'MMMM',
  monthAndYear: 'MMMM YYYY',
  /** Sat 13 */
  dayLabel: 'ddd D',
  /** 13 Mar */
  dayAndMonth: 'D MMM',
  /** Sat 13 Mar */
  short: 'ddd D MMM',
  /** Sat 13 Mar 2027 */
  shortWithYear: 'ddd D MMM YYYY',
  /** Saturday 13 March */
  long: 'dddd D MMMM',
} as const;

export type DateStyle = keyof typeof DATE_PATTERNS;

const formattedDates = new Map<string, string>();

export function formatDate(date: string, style: DateStyle): string {
  const key = date + style;
  let text = formattedDates.get(key);
  if (text === undefined) {
    text = moment.utc(date).format(DATE_PATTERNS[style]);
    formattedDates.set(key, text);
  }
  return text;
}

/** "Sat 13 Mar", "19–20 Mar" or "30 Mar – 2 Apr". */
export function formatDateRange(startDate: string, endDate: string): string {
  if (startDate === endDate) return formatDate(startDate, 'short');
  const end = formatDate(endDate, 'dayAndMonth');
  return startDate.slice(0, 7) === endDate.slice(0, 7)
    ? `${formatDate(startDate, 'dayOfMonth')}–${end}`
    : `${formatDate(startDate, 'dayAndMonth')} – ${end}`;
}

function padTwoDigits(value: number): string {
  return value < 10 ? `0${value}` : String(value);
}

function formatClock(minuteOfDay: number, secondsSuffix: string, uses24HourClock: boolean): string {
  const hour = Math.floor(minuteOfDay / 60);
  const rest = `:${padTwoDigits(minuteOfDay % 60)}${secondsSuffix}`;
  if (uses24HourClock) return padTwoDigits(hour) + rest;
  return `${hour % 12 || 12}${rest}${NO_BREAK_SPACE}${hour < 12 ? 'am' : 'pm'}`;
}

/** "14:05" or "2:05 pm", which never wraps. */
export function formatMinuteOfDay(minuteOfDay: number, uses24HourClock: boolean): string {
  return formatClock(minuteOfDay, '', uses24HourClock);
}

/** Converts `HH:mm` to minutes after midnight. */
export function parseClockTime(clockTime: string): number {
  return Number(clockTime.slice(0, 2)) * 60 + Number(clockTime.slice(3));
}

export function formatTime(instant: number, format: TimeFormat): string {
  return formatMinuteOfDay(
    getLocalTime(instant, format.timeZone).minuteOfDay,
    format.uses24HourClock,
  );
}

/** "14:05:09" or "2:05:09 pm". */
export function formatTimeWithSeconds(instant: number, format: TimeFormat): string {
  const seconds = Math.floor((instant % MINUTE_MS) / SECOND_MS);
  const { minuteOfDay } = getLocalTime(instant, format.timeZone);
  return formatClock(minuteOfDay, `:${padTwoDigits(seconds)}`, format.uses24HourClock);
}

/** "Sat 13 Mar, 14:05". */
export function formatDateAndTime(instant: number, format: TimeFormat): string {
  const { date } = getLocalTime(instant, format.timeZone);
  return `${formatDate(date, 'short')}, ${formatTime(instant, format)}`;
}

/** "35 min", "2 h" or "1 h 5 min". */
export function formatDuration(minuteCount: number): string {
  const hours = Math.floor(minuteCount / 60);
  const minutes = minuteCount % 60;
  if (hours === 0) return `${minutes} min`;
  return minutes === 0 ? `${hours} h` : `${hours} h ${minutes} min`;
}

/** "just now", "12 min ago", "3 h ago" or "2 days ago". */
export function formatAge(ageMs: number): string {
  const minutes = Math.floor(ageMs / MINUTE_MS);
  if (minutes < 1) return 'just now';
  if (minutes < 60) return `${minutes} min ago`;
  const hours = Math.floor(minutes / 60);
  return hours < 48 ? `${hours} h ago` : `${Math.floor(hours / 24)} days ago`;
}

/** "Sydney" for `Australia/Sydney`, and "GMT+8" for `Etc/GMT-8`, whose IANA sign is inverted. */
export function formatTimeZoneCity(timeZone: string): string {
  if (/^Etc\/GMT[+-]\d+$/.test(timeZone)) {
    const offsetHours = -Number(timeZone.slice('Etc/GMT'.length));
    return offsetHours === 0 ? 'GMT' : `GMT${offsetHours > 0 ? '+' : ''}${offsetHours}`;
  }
  return timeZone.slice(timeZone.lastIndexOf('/') + 1).replaceAll('_', ' ');
}

import type { JobSummary } from '../schemas';
import {
  formatDateRange,
  formatTimeZoneCity,
  getLocalDate,
  NO_BREAK_SPACE,
  type TimeFormat,
} from '../time';
import { formatTimeFromDate } from '../timeline/formatTimeline';
import type { TimedItem } from '../timeline/types';

const UPCOMING_ITEM_COUNT = 3;

export function buildShareUrl(shareBaseUrl: string, token: string): string {
  return `${shareBaseUrl}/join/${token}`;
}

export function buildInvitationMessage(job: JobSummary, shareUrl: string): string {
  const dates = formatDateRange(job.startDate, job.endDate);
  return `Here’s the live run sheet for ${job.title}, ${dates}: ${shareUrl}`;
}

interface UpdateMessageOptions {
  jobTitle: string;
  /** What changed, without a full stop. */
  summary: string;
  timedItems: readonly TimedItem[];
  shareUrl: string;
  now: number;
  timeFormat: TimeFormat;
}

/** Holds the next times itself, so that it is useful on a Lock Screen and without data. */
export function buildUpdateMessage(options: UpdateMessageOptions): string {
  const { timedItems, now, timeFormat } = options;
  const today = getLocalDate(now, timeFormat.timeZone);
  const upcomingLines = timedItems
    .filter(({ start }) => start >= now)
    .slice(0, UPCOMING_ITEM_COUNT)
    .map(({ start, item }) => `${formatTimeFromDate(start, today, timeFormat)} ${item.title}`)
    .map((line) => line.replace(NO_BREAK_SPACE, ' '));
  const upcomingHeading = `Next (${formatTimeZoneCity(timeFormat.timeZone)} time):`;
  return [
    `${options.jobTitle}: ${options.summary}.`,
    ...(upcomingLines.length > 0 ? [upcomingHeading, ...upcomingLines] : []),
    `Open Cuelight to update your alarms: ${options.shareUrl}`,
  ].join('\n');
}

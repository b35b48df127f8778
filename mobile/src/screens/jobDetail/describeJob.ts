import {
  countDaysBetween,
  formatDate,
  formatDateRange,
  formatTimeFromDate,
  getLocalDate,
  type Job,
  type JobSpan,
  type TimedItem,
  type TimeFormat,
} from '@cuelight/domain';

/** "Sat 13 Mar · Wedding". The year appears unless it is that of `now`. */
export function describeJobDates(job: Job, now: number): string {
  const year = job.endDate.slice(0, 4);
  const dates = formatDateRange(job.startDate, job.endDate);
  const text = getLocalDate(now, job.timeZone).startsWith(year) ? dates : `${dates} ${year}`;
  return job.isWedding ? `${text} · Wedding` : text;
}

/** "In 4 days", "Tomorrow", "Today" or "Finished". */
export function describeTimeUntil(job: Job, span: JobSpan, now: number): string {
  if (now >= span.end) return 'Finished';
  const dayCount = countDaysBetween(
    getLocalDate(now, job.timeZone),
    getLocalDate(span.start, job.timeZone),
  );
  if (dayCount <= 0) return 'Today';
  return dayCount === 1 ? 'Tomorrow' : `In ${dayCount} days`;
}

/** "11:00 – Sun 01:00", or the date for a job without times. */
export function describeHours(job: Job, timedItems: TimedItem[], format: TimeFormat): string {
  const [first] = timedItems;
  if (!first) return formatDate(job.startDate, 'long');
  const end = Math.max(...timedItems.map((item) => item.end ?? item.start));
  const referenceDate = job.startDate === job.endDate ? job.startDate : null;
  return [...new Set([first.start, end])]
    .map((instant) => formatTimeFromDate(instant, referenceDate, format))
    .join(' – ');
}

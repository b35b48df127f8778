import { formatDate, type Job } from '@cuelight/domain';
import { getJobSchedule } from '../../store/timeline/getJobSchedule';
import type { JobData } from '../../sync/AccountState';

export type JobListEntry =
  | { kind: 'hero'; key: string; jobData: JobData }
  | { kind: 'heading'; key: string; title: string }
  | { kind: 'job'; key: string; job: Job; isPast: boolean };

function isFinished(jobData: JobData, now: number): boolean {
  return !jobData.job.hasPlaceholderDate && getJobSchedule(jobData).span.end <= now;
}

/** An undated job sorts before every date. */
function compareJobs(first: Job, second: Job): number {
  const firstDate = first.hasPlaceholderDate ? '' : first.startDate;
  const secondDate = second.hasPlaceholderDate ? '' : second.startDate;
  if (firstDate !== secondDate) return firstDate < secondDate ? -1 : 1;
  return first.title.localeCompare(second.title);
}

/** Earliest first. */
export function listUpcomingJobs(storedJobs: Record<string, JobData>, now: number): Job[] {
  return Object.values(storedJobs)
    .filter((jobData) => !isFinished(jobData, now))
    .map(({ job }) => job)
    .sort(compareJobs);
}

/** Latest first. A stored job replaces its fetched copy, which no listener updates. */
export function listPastJobs(
  storedJobs: Record<string, JobData>,
  fetchedJobs: readonly Job[],
  now: number,
): Job[] {
  return [
    ...Object.values(storedJobs)
      .filter((jobData) => isFinished(jobData, now))
      .map(({ job }) => job),
    ...fetchedJobs.filter(({ id }) => !storedJobs[id]),
  ].sort((first, second) => compareJobs(second, first));
}

function normalizeText(text: string): string {
  return text
    .toLowerCase()
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '');
}

/** Keeps the jobs whose title, venue, client or month contains every word of `query`. */
export function searchJobs(jobs: Job[], storedJobs: Record<string, JobData>, query: string): Job[] {
  const words = normalizeText(query).split(/\s+/).filter(Boolean);
  if (words.length === 0) return jobs;
  return jobs.filter((job) => {
    const clientName = storedJobs[job.id]?.clientDetails?.clientName ?? '';
    const month = formatDate(job.startDate, 'monthAndYear');
    const text = normalizeText(`${job.title} ${job.venueAddress} ${clientName} ${month}`);
    return words.every((word) => text.includes(word));
  });
}

function getHeading({ startDate, hasPlaceholderDate }: Job, today: string): string {
  if (hasPlaceholderDate) return 'No date yet';
  const isThisYear = startDate.startsWith(today.slice(0, 4));
  return formatDate(startDate, isThisYear ? 'month' : 'monthAndYear');
}

/** Puts a heading before each month of `jobs`. It names the year unless that is `today`'s. */
export function groupJobsByMonth(
  jobs: readonly Job[],
  today: string,
  isPast: boolean,
): JobListEntry[] {
  return jobs.flatMap((job, index): JobListEntry[] => {
    const entry: JobListEntry = { kind: 'job', key: job.id, job, isPast };
    const title = getHeading(job, today);
    const previousJob = jobs[index - 1];
    if (previousJob && getHeading(previousJob, today) === title) return [entry];
    return [{ kind: 'heading', key: title, title }, entry];
  });
}

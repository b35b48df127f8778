import { expect, it } from 'vitest';
import { buildJobData, getJobInstant } from '../../../../test/fixtures/alarmFixtures';
import type { JobData } from '../../sync/AccountState';
import { findCurrentJob } from './findCurrentJob';

function findJobId(jobs: JobData[], now: number): string | undefined {
  const jobsById = Object.fromEntries(jobs.map((jobData) => [jobData.job.id, jobData]));
  return findCurrentJob(jobsById, now)?.jobData.job.id;
}

const SATURDAY_JOB = buildJobData(
  [
    { title: 'Vows', start: '15:00' },
    { title: 'Pack down', start: '01:00', end: '01:30', dayOffset: 1 },
  ],
  { id: 'saturday' },
);
const SUNDAY_JOB = buildJobData([{ title: 'Brunch', start: '10:00' }], {
  id: 'sunday',
  startDate: '2027-03-14',
});
const MORNING_JOB = buildJobData([{ title: 'Headshots', start: '09:00', end: '11:00' }], {
  id: 'morning',
});

it('selects the earliest upcoming job', () => {
  expect(findJobId([SUNDAY_JOB, SATURDAY_JOB], getJobInstant('12:00', -3))).toBe('saturday');
});

it('counts a job as in progress from midnight in its zone', () => {
  expect(findCurrentJob({ saturday: SATURDAY_JOB }, getJobInstant('00:00'))?.isInProgress).toBe(
    true,
  );
});

it('keeps a job that runs past midnight ahead of the next day’s job', () => {
  expect(findJobId([SUNDAY_JOB, SATURDAY_JOB], getJobInstant('00:30', 1))).toBe('saturday');
});

it('moves to the second job of a day once the first is over', () => {
  expect(findJobId([MORNING_JOB, SATURDAY_JOB], getJobInstant('11:00'))).toBe('saturday');
});

it('keeps a finished job until its date ends', () => {
  expect(findJobId([SUNDAY_JOB, MORNING_JOB], getJobInstant('18:00'))).toBe('morning');
});

it('prefers a job with a run sheet to one without on the same day', () => {
  expect(findJobId([buildJobData([], { id: 'empty' }), SATURDAY_JOB], getJobInstant('08:00'))).toBe(
    'saturday',
  );
});

it('finds nothing when every job is past', () => {
  expect(findJobId([SATURDAY_JOB], getJobInstant('01:30', 1))).toBeUndefined();
});

it('ignores a job that has no date yet', () => {
  const undatedJob = buildJobData([], { hasPlaceholderDate: true });
  expect(findJobId([undatedJob, SUNDAY_JOB], getJobInstant('12:00'))).toBe('sunday');
});

import { describe, expect, it } from 'vitest';
import { buildJobData, getJobInstant } from '../../../../test/fixtures/alarmFixtures';
import type { JobData } from '../../sync/AccountState';
import { findNoteJob } from './findNoteJob';

function buildJobOn(date: string): JobData {
  return buildJobData([], { id: date, startDate: date, timeZone: 'UTC' });
}

const JOBS = { first: buildJobOn('2027-03-13'), second: buildJobOn('2027-03-20') };

it.each([
  ['the job in progress', '2027-03-20T12:00Z', '2027-03-20'],
  ['a job that has just ended, before the next one', '2027-03-14T01:00Z', '2027-03-13'],
  ['the next job between two jobs', '2027-03-14T12:00Z', '2027-03-20'],
  ['the last job when all are over', '2027-03-25T12:00Z', '2027-03-20'],
])('finds %s', (_description, now, jobId) => {
  expect(findNoteJob(JOBS, Date.parse(now))?.job.id).toBe(jobId);
});

describe('with jobs close together', () => {
  const jobs = {
    morning: buildJobData([{ title: 'Headshots', start: '09:00', end: '11:00' }], {
      id: 'morning',
    }),
    evening: buildJobData([{ title: 'Party', start: '18:00', end: '23:30' }], { id: 'evening' }),
    sunday: buildJobData([{ title: 'Brunch', start: '10:00' }], {
      id: 'sunday',
      startDate: '2027-03-14',
    }),
  };

  it.each([
    ['the first job of a day while it runs late', getJobInstant('11:20'), 'morning'],
    ['the second job of a day shortly before it starts', getJobInstant('17:00'), 'evening'],
    ['a job that runs late into the date of the next', getJobInstant('00:15', 1), 'evening'],
    ['the next day’s job in the morning', getJobInstant('07:00', 1), 'sunday'],
  ])('finds %s', (_description, now, jobId) => {
    expect(findNoteJob(jobs, now)?.job.id).toBe(jobId);
  });

  it('finds a job without a run sheet an hour after the other has ended', () => {
    const dayJobs = { morning: jobs.morning, untimed: buildJobData([], { id: 'untimed' }) };
    expect(findNoteJob(dayJobs, getJobInstant('12:00'))?.job.id).toBe('untimed');
  });
});

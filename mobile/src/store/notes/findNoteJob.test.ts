import { expect, it } from 'vitest';
import { buildJobData } from '../../../../test/fixtures/alarmFixtures';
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

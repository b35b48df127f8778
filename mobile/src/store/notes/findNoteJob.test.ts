import { buildJob } from '@cuelight/domain';
import { expect, it } from 'vitest';
import type { JobData } from '../../sync/AccountState';
import { findNoteJob } from './findNoteJob';

function buildJobData(date: string): JobData {
  const summary = { id: date, title: date, startDate: date, endDate: date, timeZone: 'UTC' };
  return {
    job: buildJob({ ...summary, ownerId: 'owner' }),
    role: 'owner',
    isLoaded: true,
    clientDetails: null,
    items: [],
    checklistEntries: [],
    alarmOverrides: [],
    crew: [],
    crewSyncStates: [],
  };
}

const JOBS = { first: buildJobData('2027-03-13'), second: buildJobData('2027-03-20') };

it.each([
  ['the job in progress', '2027-03-20T12:00Z', '2027-03-20'],
  ['a job that has just ended, before the next one', '2027-03-14T01:00Z', '2027-03-13'],
  ['the next job between two jobs', '2027-03-14T12:00Z', '2027-03-20'],
  ['the last job when all are over', '2027-03-25T12:00Z', '2027-03-20'],
])('finds %s', (_description, now, jobId) => {
  expect(findNoteJob(JOBS, Date.parse(now))?.job.id).toBe(jobId);
});

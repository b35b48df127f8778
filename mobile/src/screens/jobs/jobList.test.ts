import { buildItem, buildJob, type Job, type RunSheetItem } from '@cuelight/domain';
import { describe, expect, it } from 'vitest';
import type { JobData } from '../../sync/AccountState';
import { groupJobsByMonth, listPastJobs, listUpcomingJobs, searchJobs } from './jobList';

function buildJobOn(date: string, fields: Partial<Job> = {}): Job {
  return buildJob({
    id: date,
    ownerId: 'owner',
    title: 'Job',
    startDate: date,
    endDate: date,
    timeZone: 'UTC',
    ...fields,
  });
}

function buildStoredJobs(job: Job, items: RunSheetItem[] = []): Record<string, JobData> {
  const lists = { items, checklistEntries: [], alarmOverrides: [], crew: [], crewSyncStates: [] };
  return { [job.id]: { job, role: 'owner', isLoaded: true, clientDetails: null, ...lists } };
}

describe('the job list', () => {
  it('keeps a job upcoming until its item after midnight is over', () => {
    const job = buildJobOn('2027-03-13');
    const item = buildItem({
      id: 'item',
      jobId: job.id,
      title: 'Pack down',
      sortKey: 0,
      originalStart: Date.parse('2027-03-14T01:00Z'),
    });

    expect(listUpcomingJobs(buildStoredJobs(job, [item]), Date.parse('2027-03-14T00:30Z'))).toEqual(
      [job],
    );
  });

  it('keeps an undated job upcoming after its placeholder date', () => {
    const job = buildJobOn('2027-03-13', { hasPlaceholderDate: true });

    expect(listUpcomingJobs(buildStoredJobs(job), Date.parse('2027-03-20'))).toEqual([job]);
  });

  it('lists the stored version of a past job that was also fetched', () => {
    const job = buildJobOn('2027-03-13', { title: 'Renamed' });

    expect(
      listPastJobs(buildStoredJobs(job), [buildJobOn('2027-03-13')], Date.parse('2027-04-01')),
    ).toEqual([job]);
  });

  it('searches by words in any order, without accents', () => {
    const job = buildJobOn('2027-03-13', { title: 'Zoë & Léo', venueAddress: 'Cliff House' });

    expect(searchJobs([job, buildJobOn('2027-03-20')], {}, 'cliff zoe')).toEqual([job]);
  });

  it('names the year of a month in another year only', () => {
    const jobs = ['2027-12-04', '2027-12-11', '2028-01-08'].map((date) => buildJobOn(date));

    const months = groupJobsByMonth(jobs, '2027-11-01', false).filter(
      ({ kind }) => kind === 'heading',
    );

    expect(months).toMatchObject([{ title: 'December' }, { title: 'January 2028' }]);
  });
});

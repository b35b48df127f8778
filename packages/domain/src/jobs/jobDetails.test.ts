import { describe, expect, it } from 'vitest';
import { buildJobDetails, jobDetailsSchema, type JobDetails } from './jobDetails';

function listInvalidFields(fields: Partial<JobDetails>): PropertyKey[] {
  const details = buildJobDetails({
    title: 'Gala',
    startDate: '2027-03-01',
    timeZone: 'Europe/Rome',
    ...fields,
  });
  return jobDetailsSchema.safeParse(details).error?.issues.flatMap(({ path }) => path) ?? [];
}

describe('jobDetailsSchema', () => {
  it('accepts a job of 31 days', () => {
    expect(listInvalidFields({ endDate: '2027-03-31' })).toEqual([]);
  });

  it.each<[string, Partial<JobDetails>, string]>([
    ['a job of 32 days', { endDate: '2027-04-01' }, 'endDate'],
    ['an end before the start', { endDate: '2027-02-28' }, 'endDate'],
    ['a date that does not exist', { startDate: '2027-02-30', endDate: '2027-03-05' }, 'startDate'],
    ['a mistyped year', { startDate: '0027-03-01' }, 'startDate'],
    ['a title of spaces', { title: '   ' }, 'title'],
    ['a title of 201 characters', { title: 'a'.repeat(201) }, 'title'],
    ['an unknown zone', { timeZone: 'Europe/Atlantis' }, 'timeZone'],
    ['a latitude without a longitude', { venueLat: 41.9 }, 'venueAddress'],
  ])('rejects %s', (_name, fields, expectedField) => {
    expect(listInvalidFields(fields)).toContain(expectedField);
  });
});

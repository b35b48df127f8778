import { buildJob, type Job } from '@cuelight/domain';
import { describe, expect, it } from 'vitest';
import type { EventDetails } from './calendarEvents';
import { mergeEvent } from './mergeEvent';

const BASE = {
  title: 'Gala',
  venueAddress: 'Town Hall',
  startDate: '2027-06-11',
  endDate: '2027-06-11',
  timeZone: 'Europe/Rome',
};
const NEXT_WEEK = { startDate: '2027-06-18', endDate: '2027-06-18' };

function mergeChanges(userEdits: Partial<Job>, eventChanges: Partial<EventDetails>): Partial<Job> {
  return mergeEvent(buildJob({ id: 'job', ownerId: 'owner', ...BASE, ...userEdits }), BASE, {
    ...BASE,
    ...eventChanges,
  });
}

describe('mergeEvent', () => {
  it('changes nothing for an unchanged event', () => {
    expect(mergeChanges({ title: 'My title' }, {})).toEqual({});
  });

  it.each([{ title: 'Winter gala' }, { timeZone: 'Europe/London' }, NEXT_WEEK])(
    'applies %j to an unedited job',
    (changes) => {
      expect(mergeChanges({}, changes)).toEqual(changes);
    },
  );

  it.each([
    [{ title: 'My title' }, { title: 'Winter gala' }],
    [{ venueAddress: 'My venue' }, { venueAddress: 'Opera House' }],
    [{ timeZone: 'Asia/Tokyo' }, { timeZone: 'Europe/London' }],
    [{ startDate: '2027-06-10' }, NEXT_WEEK],
  ])('keeps the edit %j', (userEdits, eventChanges) => {
    expect(mergeChanges(userEdits, eventChanges)).toEqual({});
  });

  it('keeps the length that the user gave a job when its date moves', () => {
    expect(mergeChanges({ endDate: '2027-06-13' }, NEXT_WEEK)).toEqual({
      startDate: '2027-06-18',
      endDate: '2027-06-20',
    });
  });

  it('keeps the end date that the user set when the event gains an earlier day', () => {
    expect(mergeChanges({ endDate: '2027-06-13' }, { startDate: '2027-06-10' })).toEqual({
      startDate: '2027-06-10',
      endDate: '2027-06-13',
    });
  });

  it('clears the position of a changed venue', () => {
    expect(
      mergeChanges({ venueLat: 1, venueLng: 2 }, { venueAddress: 'Opera House' }),
    ).toMatchObject({
      venueAddress: 'Opera House',
      venueLat: null,
      venueLng: null,
    });
  });
});

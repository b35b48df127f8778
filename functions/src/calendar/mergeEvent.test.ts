import { buildJob, type Job } from '@cuelight/domain';
import { describe, expect, it } from 'vitest';
import type { EventDetails } from './calendarEvents';
import { countMovedEventDays, mergeEvent } from './mergeEvent';

const BASE = {
  title: 'Gala',
  venueAddress: 'Town Hall',
  startDate: '2027-06-11',
  endDate: '2027-06-11',
  timeZone: 'Europe/Rome',
};
const NEXT_WEEK = { startDate: '2027-06-18', endDate: '2027-06-18' };

function mergeChanges(
  userEdits: Partial<Job>,
  eventChanges: Partial<EventDetails>,
  venueTimeZone: string | null = null,
): Partial<Job> {
  const job = buildJob({ id: 'job', ownerId: 'owner', ...BASE, ...userEdits });
  return mergeEvent(job, BASE, { ...BASE, ...eventChanges }, venueTimeZone);
}

/** `start` and `end` are `DDTHH:mm` in June 2027. */
function buildTimedEvent(start: string, end: string): EventDetails {
  return {
    ...BASE,
    startDate: `2027-06-${start.slice(0, 2)}`,
    endDate: `2027-06-${end.slice(0, 2)}`,
    times: { startsAt: Date.parse(`2027-06-${start}Z`), endsAt: Date.parse(`2027-06-${end}Z`) },
  };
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

describe('mergeEvent with the zone of a changed address', () => {
  const relocation = { venueAddress: 'Napa, CA', timeZone: null };
  const venueTimeZone = 'America/Los_Angeles';

  it('applies it to an event without a zone', () => {
    expect(mergeChanges({}, relocation, venueTimeZone).timeZone).toBe(venueTimeZone);
  });

  it('prefers the event’s own zone', () => {
    const changes = { ...relocation, timeZone: 'Asia/Tokyo' };
    expect(mergeChanges({}, changes, venueTimeZone).timeZone).toBe('Asia/Tokyo');
  });

  it.each([{ timeZone: 'Asia/Tokyo' }, { venueAddress: 'My venue' }])(
    'keeps the job’s zone after the edit %j',
    (userEdits) => {
      expect(mergeChanges(userEdits, relocation, venueTimeZone)).not.toHaveProperty('timeZone');
    },
  );
});

describe('countMovedEventDays', () => {
  it.each([
    ['moves to the night before', ['12T18:00', '12T23:00'], ['11T20:00', '12T01:00'], -1],
    [
      'moves from a night to the next afternoon',
      ['11T20:00', '12T01:00'],
      ['12T14:00', '12T18:00'],
      1,
    ],
    [
      'moves to a later night of its own date',
      ['12T10:00', '12T12:00'],
      ['12T20:00', '13T01:00'],
      0,
    ],
    ['gains the evening before', ['12T14:00', '12T22:00'], ['11T18:00', '12T22:00'], 0],
  ] as const)(
    'counts the days of a timed event that %s',
    (_case, [start, end], [newStart, newEnd], dayCount) => {
      expect(
        countMovedEventDays(buildTimedEvent(start, end), buildTimedEvent(newStart, newEnd)),
      ).toBe(dayCount);
    },
  );

  it('compares dates when the base has no times', () => {
    expect(countMovedEventDays(BASE, buildTimedEvent('10T20:00', '11T01:00'))).toBe(0);
  });
});

import type { calendar_v3 } from '@googleapis/calendar';
import { describe, expect, it } from 'vitest';
import { convertEvent, type EventDetails } from './calendarEvents';

const ALL_DAY = { start: { date: '2027-06-11' }, end: { date: '2027-06-12' } };

function getDetails(
  event: calendar_v3.Schema$Event,
  calendarTimeZone = 'Europe/Rome',
): EventDetails | null {
  return convertEvent({ id: 'event', ...ALL_DAY, ...event }, 'calendar', calendarTimeZone).details;
}

function buildTimes(start: string, end: string, timeZone?: string): calendar_v3.Schema$Event {
  return { start: { dateTime: start, timeZone }, end: { dateTime: end, timeZone } };
}

describe('convertEvent', () => {
  it.each(['America/Los_Angeles', 'Pacific/Auckland'])(
    'excludes an all-day event’s end date in %s',
    (timeZone) => {
      expect(getDetails({ end: { date: '2027-06-14' } }, timeZone)).toMatchObject({
        startDate: '2027-06-11',
        endDate: '2027-06-13',
      });
    },
  );

  it.each([
    ['at midnight', '2027-06-12T00:00:00+02:00', '2027-06-11'],
    ['after midnight', '2027-06-12T01:00:00+02:00', '2027-06-12'],
  ])('dates an end %s', (_case, end, endDate) => {
    expect(getDetails(buildTimes('2027-06-11T18:00:00+02:00', end))).toMatchObject({ endDate });
  });

  it('ends an event without duration at midnight on its start date', () => {
    const midnight = '2027-06-11T00:00:00+02:00';
    expect(getDetails(buildTimes(midnight, midnight))).toMatchObject({ endDate: '2027-06-11' });
  });

  it('ignores an unspecified end', () => {
    const times = buildTimes('2027-06-11T23:30:00+02:00', '2027-06-12T00:30:00+02:00');
    expect(getDetails({ ...times, endTimeUnspecified: true })).toMatchObject({
      endDate: '2027-06-11',
    });
  });

  it('dates an event in its own zone', () => {
    const times = buildTimes(
      '2027-06-11T23:00:00+02:00',
      '2027-06-12T03:00:00+02:00',
      'Australia/Sydney',
    );
    expect(getDetails(times)).toMatchObject({
      startDate: '2027-06-12',
      timeZone: 'Australia/Sydney',
    });
  });

  it.each([undefined, 'GMT+02:00'])(
    'uses the calendar’s zone when the event’s is %s',
    (timeZone) => {
      const times = buildTimes('2027-06-11T23:00:00Z', '2027-06-11T23:30:00Z', timeZone);
      expect(getDetails(times)).toMatchObject({ startDate: '2027-06-12', timeZone: null });
    },
  );

  it('limits an event to 31 days', () => {
    expect(getDetails({ end: { date: '2027-12-01' } })).toMatchObject({ endDate: '2027-07-11' });
  });

  it.each([undefined, '  '])('names an event whose title is %j', (summary) => {
    expect(getDetails({ summary })).toMatchObject({ title: 'Untitled event' });
  });

  it('truncates a long title between characters', () => {
    expect(getDetails({ summary: `a${'💍'.repeat(200)}` })).toMatchObject({
      title: `a${'💍'.repeat(99)}`,
    });
  });

  it('joins the lines of a location', () => {
    expect(getDetails({ location: 'Town Hall\r\n1 High St' })).toMatchObject({
      venueAddress: 'Town Hall, 1 High St',
    });
  });

  it.each<calendar_v3.Schema$Event>([
    { status: 'cancelled' },
    { eventType: 'birthday' },
    { eventType: 'workingLocation' },
    { attendees: [{ self: true, responseStatus: 'declined' }] },
  ])('gives %j no details', (event) => {
    expect(getDetails(event)).toBeNull();
  });

  it('keeps an event that someone else declined', () => {
    expect(getDetails({ attendees: [{ responseStatus: 'declined' }] })).not.toBeNull();
  });

  it.each([
    ['10:00', true],
    ['13:00', false],
  ])(
    'marks a recurring event from 09:00 to %s with isRecurringMeeting %s',
    (end, isRecurringMeeting) => {
      const event = {
        recurringEventId: 'series',
        ...buildTimes('2027-06-11T09:00:00Z', `2027-06-11T${end}:00Z`),
      };
      expect(convertEvent(event, 'calendar', 'UTC')).toMatchObject({ isRecurringMeeting });
    },
  );
});

import { describe, expect, it } from 'vitest';
import { findLinkedCopy, findNewEvents, type AttendedEvent } from './eventChanges';
import type { EventLink } from './eventLinks';

function buildEvent(startDate: string, fields: Partial<AttendedEvent> = {}): AttendedEvent {
  const details = {
    title: 'Residency',
    venueAddress: '',
    startDate,
    endDate: startDate,
    timeZone: null,
  };
  return {
    id: startDate,
    calendarId: 'main',
    calendarTimeZone: 'UTC',
    seriesId: null,
    isRecurringMeeting: false,
    details,
    ...fields,
  };
}

function buildLink(
  { id, calendarId, seriesId, details }: AttendedEvent,
  isHidden = false,
): EventLink {
  return { eventId: id, calendarId, seriesId, details, jobId: 'job', isRemoved: false, isHidden };
}

const SINGLE_EVENT = buildEvent('2027-06-01');
const OTHER_COPY = { ...SINGLE_EVENT, calendarId: 'other' };
const FIRST_OCCURRENCE = buildEvent('2027-06-11', { seriesId: 'series' });
const SECOND_OCCURRENCE = buildEvent('2027-06-18', { seriesId: 'series' });

describe('findNewEvents', () => {
  it('takes only the next occurrence of a series', () => {
    expect(findNewEvents([SECOND_OCCURRENCE, FIRST_OCCURRENCE], [])).toEqual([FIRST_OCCURRENCE]);
  });

  it('takes no occurrence while the next one has a job', () => {
    expect(
      findNewEvents([FIRST_OCCURRENCE, SECOND_OCCURRENCE], [buildLink(FIRST_OCCURRENCE)]),
    ).toEqual([]);
  });

  it('takes the following occurrence once the earlier one has passed', () => {
    expect(findNewEvents([SECOND_OCCURRENCE], [buildLink(FIRST_OCCURRENCE)])).toEqual([
      SECOND_OCCURRENCE,
    ]);
  });

  it('takes no recurring meeting', () => {
    expect(findNewEvents([{ ...FIRST_OCCURRENCE, isRecurringMeeting: true }], [])).toEqual([]);
  });

  it('takes a single event while another one is hidden', () => {
    expect(findNewEvents([SINGLE_EVENT], [buildLink(buildEvent('2027-05-01'), true)])).toEqual([
      SINGLE_EVENT,
    ]);
  });

  it('takes one copy of an event that is on two calendars', () => {
    expect(findNewEvents([SINGLE_EVENT, OTHER_COPY], [])).toEqual([SINGLE_EVENT]);
  });
});

describe('findLinkedCopy', () => {
  const link = buildLink(SINGLE_EVENT);
  const cancelledOwnCopy = { ...SINGLE_EVENT, details: null };
  const cancelledOtherCopy = { ...OTHER_COPY, details: null };

  it('follows an event that moved to another calendar', () => {
    expect(findLinkedCopy([cancelledOwnCopy, OTHER_COPY], link)).toBe(OTHER_COPY);
  });

  it('finds the cancellation of an event that is on two calendars', () => {
    expect(findLinkedCopy([cancelledOwnCopy, cancelledOtherCopy], link)).toBe(cancelledOwnCopy);
  });

  it('ignores a cancelled copy on another calendar', () => {
    expect(findLinkedCopy([cancelledOtherCopy], link)).toBeUndefined();
  });
});

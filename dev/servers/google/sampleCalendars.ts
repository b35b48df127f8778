import type { FakeCalendar, GoogleEvent } from './FakeGoogleAccount';

const DAY_MS = 24 * 60 * 60 * 1000;
const TIME_ZONE = 'Australia/Sydney';

/** Bookings from `now` on, among events that must not become jobs. */
export function buildSampleCalendars(now: number): FakeCalendar[] {
  function getDate(dayOffset: number): string {
    return new Date(now + dayOffset * DAY_MS).toISOString().slice(0, 10);
  }

  function buildAllDayTimes(dayOffset: number, dayCount = 1): GoogleEvent {
    return { start: { date: getDate(dayOffset) }, end: { date: getDate(dayOffset + dayCount) } };
  }

  function buildTimes(dayOffset: number, start: string, end: string): GoogleEvent {
    return {
      start: { dateTime: `${getDate(dayOffset)}T${start}:00+10:00`, timeZone: TIME_ZONE },
      end: { dateTime: `${getDate(dayOffset)}T${end}:00+10:00`, timeZone: TIME_ZONE },
    };
  }

  const meetings = [2, 9, 16, 23].map((dayOffset) => ({
    id: `meeting_${dayOffset}`,
    recurringEventId: 'meeting',
    summary: 'Studio catch-up',
    ...buildTimes(dayOffset, '09:00', '09:30'),
  }));
  const primaryEvents: GoogleEvent[] = [
    {
      id: 'wedding',
      summary: 'Maya & Oliver wedding',
      location: 'Stonefield Barn, Berry NSW',
      ...buildTimes(75, '12:00', '22:00'),
    },
    {
      id: 'festival',
      summary: 'Riverbank Food Festival',
      location: 'Wollongong NSW',
      ...buildAllDayTimes(96, 3),
    },
    { id: 'dentist', summary: 'Dentist', ...buildTimes(82, '08:00', '08:45') },
    { id: 'birthday', summary: 'Sam’s birthday', eventType: 'birthday', ...buildAllDayTimes(12) },
    {
      id: 'lunch',
      summary: 'Supplier lunch',
      attendees: [{ self: true, responseStatus: 'declined' }],
      ...buildTimes(5, '12:00', '14:00'),
    },
    ...meetings,
  ];
  const bookings: GoogleEvent[] = [
    {
      id: 'gala',
      summary: 'Coastal Trust gala',
      location: 'Newcastle NSW',
      ...buildTimes(110, '17:00', '22:30'),
    },
    {
      id: 'elopement',
      summary: 'Isla & Ren elopement',
      location: 'Katoomba NSW',
      ...buildAllDayTimes(131),
    },
  ];
  return [
    {
      id: 'alex@example.com',
      summary: 'alex@example.com',
      primary: true,
      timeZone: TIME_ZONE,
      events: primaryEvents,
    },
    {
      id: 'bookings@group.example.com',
      summary: 'Bookings',
      timeZone: TIME_ZONE,
      events: bookings,
    },
    { id: 'family@group.example.com', summary: 'Family', timeZone: TIME_ZONE, events: [] },
  ];
}

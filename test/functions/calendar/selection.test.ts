import {
  hideCalendarEventCallable,
  listCalendarsCallable,
  selectCalendarsCallable,
  unhideCalendarEventCallable,
} from '@cuelight/domain';
import { describe, expect, it } from 'vitest';
import {
  buildGoogleEvent,
  buildPrimaryCalendar,
  PRIMARY_CALENDAR_ID,
} from '../../../dev/seeds/googleEvents';
import type { FakeCalendar, GoogleEvent } from '../../../dev/servers/google/FakeGoogleAccount';
import { updateGoogleAccount } from '../../../dev/servers/google/fakeGoogleClient';
import {
  getClientDetailsReference,
  getJobReference,
} from '../../../functions/src/common/documents';
import { createTestUser, seedNote, type TestUser } from '../../support';
import {
  createConnectedUser,
  getOnlyJob,
  listJobs,
  listJobTitles,
  requestSync,
  syncEvents,
} from '../../support/calendar';

const BOOKINGS_ID = 'bookings#1@group.example.com';
const DENTIST = buildGoogleEvent('Dentist', 10);
const GALA = buildGoogleEvent('Gala', 20);

function buildCalendars(primaryEvents: GoogleEvent[], bookings: GoogleEvent[]): FakeCalendar[] {
  return [
    { id: BOOKINGS_ID, summary: 'Bookings', timeZone: 'UTC', events: bookings },
    buildPrimaryCalendar(primaryEvents),
  ];
}

function createUserWithTwoCalendars(): Promise<TestUser> {
  return createConnectedUser([], { calendars: buildCalendars([DENTIST], [GALA]) });
}

async function selectCalendars(user: TestUser, calendarIds: string[]): Promise<void> {
  await user.call(selectCalendarsCallable, { calendarIds });
}

async function hideOnlyJob(user: TestUser): Promise<void> {
  await user.call(hideCalendarEventCallable, { jobId: (await getOnlyJob(user)).id });
}

describe('listCalendars', () => {
  it('lists the primary calendar first, selected', async () => {
    const { calendars } = await (
      await createUserWithTwoCalendars()
    ).call(listCalendarsCallable, {});
    expect(calendars).toMatchObject([
      { id: PRIMARY_CALENDAR_ID, isPrimary: true, isSelected: true },
      { name: 'Bookings', isPrimary: false, isSelected: false },
    ]);
  });
});

describe('selectCalendars', () => {
  it('replaces the untouched jobs of a deselected calendar with those of a selected one', async () => {
    const user = await createUserWithTwoCalendars();
    await selectCalendars(user, [BOOKINGS_ID]);
    expect(await listJobTitles(user)).toEqual(['Gala']);
  });

  it.each<[string, (user: TestUser, id: string) => Promise<unknown>]>([
    ['an edit', (_user, id) => getJobReference(id).update({ updatedAt: 1 })],
    ['client details', (_user, id) => getClientDetailsReference(id).update({ updatedAt: 1 })],
    ['an item', (_user, id) => getJobReference(id).collection('items').add({})],
    ['a note', (user, id) => seedNote(user, { id }, { text: 'Note', capturedAt: 1 })],
  ])('keeps a deselected job that has %s', async (_case, touchJob) => {
    const user = await createUserWithTwoCalendars();
    await touchJob(user, (await getOnlyJob(user)).id);
    await selectCalendars(user, []);
    expect(await listJobTitles(user)).toEqual(['Dentist']);
  });

  it('keeps the job of an event that moves to another selected calendar', async () => {
    const user = await createUserWithTwoCalendars();
    await selectCalendars(user, [PRIMARY_CALENDAR_ID, BOOKINGS_ID]);
    const jobsBefore = await listJobs(user);
    await updateGoogleAccount(user.id, {
      calendars: buildCalendars([{ ...DENTIST, status: 'cancelled' }], [DENTIST, GALA]),
    });
    await requestSync(user);
    expect(await listJobs(user)).toEqual(jobsBefore);
  });

  it('keeps syncing when one selected calendar no longer exists', async () => {
    const user = await createUserWithTwoCalendars();
    await selectCalendars(user, ['deleted@group.example.com', BOOKINGS_ID]);
    expect(await listJobTitles(user)).toEqual(['Gala']);
  });
});

describe('hideCalendarEvent', () => {
  it('keeps the event hidden after it changes', async () => {
    const user = await createConnectedUser([DENTIST]);
    await hideOnlyJob(user);
    await syncEvents(user, [buildGoogleEvent('Dentist', 12)]);
    expect(await listJobs(user)).toEqual([]);
  });

  it('hides the later occurrences of a recurring event', async () => {
    const user = await createConnectedUser([
      buildGoogleEvent('Rent 1', 10, { recurringEventId: 'rent' }),
    ]);
    await hideOnlyJob(user);
    await syncEvents(user, [buildGoogleEvent('Rent 2', 40, { recurringEventId: 'rent' })]);
    expect(await listJobs(user)).toEqual([]);
  });

  it('is undone by unhideCalendarEvent', async () => {
    const user = await createConnectedUser([DENTIST]);
    await hideOnlyJob(user);
    const { hiddenEvents } = await user.call(listCalendarsCallable, {});
    await user.call(unhideCalendarEventCallable, { hiddenEventId: hiddenEvents[0]?.id ?? '' });
    expect(await listJobTitles(user)).toEqual(['Dentist']);
  });

  it('refuses another user’s job', async () => {
    const job = await getOnlyJob(await createConnectedUser([DENTIST]));
    await expect(
      (await createTestUser()).call(hideCalendarEventCallable, { jobId: job.id }),
    ).rejects.toMatchObject({
      details: { reason: 'jobNotFound' },
    });
  });
});

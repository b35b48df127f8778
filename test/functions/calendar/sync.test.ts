import {
  buildItem,
  COLLECTION_PATHS,
  deleteJobCallable,
  getInstant,
  HOUR_MS,
  type Job,
  type RunSheetItem,
} from '@cuelight/domain';
import { FieldValue } from 'firebase-admin/firestore';
import { describe, expect, it } from 'vitest';
import {
  buildGoogleEvent,
  buildPrimaryCalendar,
  getFutureDate,
  setGoogleEvents,
} from '../../../dev/seeds/googleEvents';
import type { GoogleEvent } from '../../../dev/servers/google/FakeGoogleAccount';
import { updateGoogleAccount } from '../../../dev/servers/google/fakeGoogleClient';
import { getLinkReference } from '../../../functions/src/calendar/eventLinks';
import {
  getClientDetailsReference,
  getJobReference,
} from '../../../functions/src/common/documents';
import { getDatabase, SAMPLE_TIME_ZONE } from '../../support';
import {
  createConnectedUser,
  getOnlyJob,
  listJobs,
  listJobTitles,
  requestSync,
  syncEvents,
} from '../../support/calendar';

const GALA = buildGoogleEvent('Gala', 30, { location: 'Town Hall' });
const MOVED_GALA = buildGoogleEvent('Gala', 37, { location: 'Town Hall' });
const EXTENDED_GALA = { ...GALA, start: { date: getFutureDate(29) } };
const ITALIAN_GALA = { ...GALA, location: 'Villa Cimbrone, 84010 Ravello SA, Italy' };
const CALIFORNIAN_GALA = { ...GALA, location: 'Napa, CA 94558, USA' };
const CANCELLED_GALA = { ...GALA, status: 'cancelled' };

function getNoon(dayOffset: number, timeZone = SAMPLE_TIME_ZONE): number {
  return getInstant({ date: getFutureDate(dayOffset), minuteOfDay: 720 }, timeZone);
}

/** The hours count from noon on the day `dayOffset`. */
function buildTimedGala(dayOffset: number, startHours: number, endHours: number): GoogleEvent {
  const [start, end] = [startHours, endHours].map((hours) => ({
    dateTime: new Date(getNoon(dayOffset) + hours * HOUR_MS).toISOString(),
  }));
  return { ...GALA, start, end };
}

async function addItem(user: { id: string }, fields: Partial<RunSheetItem>) {
  const { id: jobId } = await getOnlyJob(user);
  const reference = getDatabase().collection(COLLECTION_PATHS.items(jobId)).doc('lunch');
  await reference.set(buildItem({ id: 'lunch', jobId, title: 'Lunch', sortKey: 1, ...fields }));
  return reference;
}

async function getUpdateTime(job: Job): Promise<unknown> {
  return (await getJobReference(job.id).get()).updateTime;
}

describe('a new event', () => {
  it('becomes a job with its title, venue, dates and the calendar’s zone', async () => {
    const festival = buildGoogleEvent('Festival', 30, {
      location: 'The Domain',
      end: { date: getFutureDate(33) },
    });
    expect(await getOnlyJob(await createConnectedUser([festival]))).toMatchObject({
      title: 'Festival',
      venueAddress: 'The Domain',
      startDate: festival.start?.date,
      endDate: getFutureDate(32),
      timeZone: SAMPLE_TIME_ZONE,
      source: 'calendar',
    });
  });

  it('takes the zone of its address when it is all-day', async () => {
    expect(await getOnlyJob(await createConnectedUser([ITALIAN_GALA]))).toMatchObject({
      timeZone: 'Europe/Rome',
    });
  });

  it('is a wedding when its title says so', async () => {
    expect(
      await getOnlyJob(await createConnectedUser([buildGoogleEvent('Lee wedding')])),
    ).toMatchObject({ isWedding: true });
  });

  it('is found after an empty page', async () => {
    const user = await createConnectedUser([buildGoogleEvent('Past', -30), GALA], { pageSize: 1 });
    expect(await listJobTitles(user)).toEqual(['Gala']);
  });

  it('waits while it is more than a year away', async () => {
    expect(await listJobs(await createConnectedUser([buildGoogleEvent('Gala', 400)]))).toEqual([]);
  });

  it('becomes one job under concurrent syncs', async () => {
    const user = await createConnectedUser([], { delayMs: 200 });
    await setGoogleEvents(user, [GALA]);
    await Promise.all([requestSync(user), requestSync(user)]);
    expect(await listJobTitles(user)).toEqual(['Gala']);
  });
});

describe('a sync', () => {
  it('takes over the expired lock of a crashed one', async () => {
    const user = await createConnectedUser([]);
    await getDatabase().collection('calendarLocks').doc(user.id).set({ expiresAt: 0 });
    await syncEvents(user, [GALA]);
    expect(await listJobTitles(user)).toEqual(['Gala']);
  });
});

describe('an unchanged event', () => {
  it('causes no write when another event changes', async () => {
    const user = await createConnectedUser([GALA]);
    const job = await getOnlyJob(user);
    const updateTime = await getUpdateTime(job);
    await syncEvents(user, [GALA, buildGoogleEvent('Launch')]);
    expect(await getUpdateTime(job)).toEqual(updateTime);
  });

  it('keeps its job’s zone when the calendar’s zone changes', async () => {
    const user = await createConnectedUser([GALA]);
    await updateGoogleAccount(user.id, {
      calendars: [{ ...buildPrimaryCalendar([GALA]), timeZone: 'Europe/Rome' }],
    });
    await requestSync(user);
    expect(await getOnlyJob(user)).toMatchObject({ timeZone: SAMPLE_TIME_ZONE });
  });
});

describe('a changed event', () => {
  it('updates the fields that the user has not edited', async () => {
    const user = await createConnectedUser([GALA]);
    await getJobReference((await getOnlyJob(user)).id).update({ title: 'My title', updatedAt: 1 });
    await syncEvents(user, [{ ...GALA, summary: 'Winter gala', location: 'Opera House' }]);
    expect(await getOnlyJob(user)).toMatchObject({
      title: 'My title',
      venueAddress: 'Opera House',
      updatedAt: 1,
    });
  });

  it('moves the items with its date', async () => {
    const user = await createConnectedUser([GALA]);
    const item = await addItem(user, { originalStart: getNoon(30) });
    await syncEvents(user, [MOVED_GALA]);
    expect((await item.get()).get('originalStart')).toBe(getNoon(37));
  });

  it('keeps a timed item on its date when it gains an earlier day', async () => {
    const user = await createConnectedUser([GALA]);
    const item = await addItem(user, { originalStart: getNoon(30) });
    await syncEvents(user, [EXTENDED_GALA]);
    expect((await item.get()).get('originalStart')).toBe(getNoon(30));
  });

  it('keeps an untimed item on its date when it gains an earlier day', async () => {
    const user = await createConnectedUser([GALA]);
    const item = await addItem(user, { dayOffset: 0 });
    await syncEvents(user, [EXTENDED_GALA]);
    expect((await item.get()).get('dayOffset')).toBe(1);
  });

  it('moves the items when it moves to the night before and ends on its former date', async () => {
    const user = await createConnectedUser([buildTimedGala(30, 0, 6)]);
    const item = await addItem(user, { originalStart: getNoon(30) });
    await syncEvents(user, [buildTimedGala(29, 6, 14)]);
    expect((await item.get()).get('originalStart')).toBe(getNoon(29));
  });

  it('moves its job and items to the zone of its new address', async () => {
    const user = await createConnectedUser([ITALIAN_GALA]);
    const item = await addItem(user, { originalStart: getNoon(30, 'Europe/Rome') });
    await syncEvents(user, [CALIFORNIAN_GALA]);
    expect(await getOnlyJob(user)).toMatchObject({ timeZone: 'America/Los_Angeles' });
    expect((await item.get()).get('originalStart')).toBe(getNoon(30, 'America/Los_Angeles'));
  });

  it('keeps a zone that the user chose when its address changes', async () => {
    const user = await createConnectedUser([ITALIAN_GALA]);
    await getJobReference((await getOnlyJob(user)).id).update({ timeZone: SAMPLE_TIME_ZONE });
    await syncEvents(user, [CALIFORNIAN_GALA]);
    expect(await getOnlyJob(user)).toMatchObject({ timeZone: SAMPLE_TIME_ZONE });
  });

  it('keeps its job’s zone when its new address is ambiguous', async () => {
    const user = await createConnectedUser([ITALIAN_GALA]);
    await syncEvents(user, [{ ...GALA, location: 'Villa Cimbrone' }]);
    expect(await getOnlyJob(user)).toMatchObject({ timeZone: 'Europe/Rome' });
  });

  it('updates the job of a stored link that has no zone and no times', async () => {
    const user = await createConnectedUser([GALA]);
    await getLinkReference(user.id, 'Gala').update({
      jobTimeZone: FieldValue.delete(),
      'details.times': FieldValue.delete(),
    });
    await syncEvents(user, [ITALIAN_GALA]);
    expect(await getOnlyJob(user)).toMatchObject({ timeZone: 'Europe/Rome' });
  });

  it('gives its job the zone that it gains when it is no longer all-day', async () => {
    const user = await createConnectedUser([GALA]);
    const time = { dateTime: `${getFutureDate(30)}T12:00:00Z`, timeZone: 'Europe/Rome' };
    await syncEvents(user, [{ ...GALA, start: time, end: time }]);
    expect(await getOnlyJob(user)).toMatchObject({ timeZone: 'Europe/Rome' });
  });

  it('moves a chosen client reminder with its date', async () => {
    const user = await createConnectedUser([GALA]);
    const detailsReference = getClientDetailsReference((await getOnlyJob(user)).id);
    await detailsReference.update({ clientReminderAt: getNoon(28) });
    await syncEvents(user, [MOVED_GALA]);
    expect((await detailsReference.get()).get('clientReminderAt')).toBe(getNoon(35));
  });

  it('moves its job when it leaves the window', async () => {
    const user = await createConnectedUser([GALA]);
    await syncEvents(user, [buildGoogleEvent('Gala', 500)]);
    expect(await getOnlyJob(user)).toMatchObject({
      startDate: getFutureDate(500),
      isRemovedFromCalendar: false,
    });
  });

  it('does not bring back a job that the user deleted', async () => {
    const user = await createConnectedUser([GALA]);
    await user.call(deleteJobCallable, { jobId: (await getOnlyJob(user)).id });
    await syncEvents(user, [MOVED_GALA]);
    expect(await listJobs(user)).toEqual([]);
  });
});

describe('a cancelled event', () => {
  it.each([
    ['is still listed', [CANCELLED_GALA]],
    ['has disappeared', []],
  ])('marks its job and keeps its data when it %s', async (_case, events) => {
    const user = await createConnectedUser([GALA]);
    const job = await getOnlyJob(user);
    await syncEvents(user, events);
    expect(await getOnlyJob(user)).toEqual({ ...job, isRemovedFromCalendar: true });
  });

  it('loses the mark when it returns', async () => {
    const user = await createConnectedUser([GALA]);
    await syncEvents(user, [CANCELLED_GALA]);
    await syncEvents(user, [GALA]);
    expect(await getOnlyJob(user)).toMatchObject({ isRemovedFromCalendar: false });
  });
});

import { COLLECTION_PATHS } from '@cuelight/domain';
import { hideCalendarEvent } from '../../../functions/src/calendar/hiddenEvents';
import { getDatabase } from '../../backend/admin';
import { seedUser, type SeededUser } from '../../seeds';
import { seedCalendarConnection } from '../../seeds/seedCalendar';
import { CALENDAR_SCOPES } from '../../servers/google/FakeGoogleAccount';
import { updateGoogleAccount } from '../../servers/google/fakeGoogleClient';
import { buildSampleCalendars } from '../../servers/google/sampleCalendars';
import type { Scene } from '../Scene';

async function seedConnectedUser(): Promise<SeededUser> {
  const user = await seedUser({ planTier: 'solo' });
  await seedCalendarConnection(user, { calendars: buildSampleCalendars(Date.now()) });
  const jobs = getDatabase().collection(COLLECTION_PATHS.jobs()).where('ownerId', '==', user.id);
  for (const job of (await jobs.where('title', '==', 'Dentist').get()).docs) {
    await hideCalendarEvent({ jobId: job.id }, user.id);
  }
  return user;
}

// The server syncs by the real clock, so these scenes do too.
export const scenes: Scene[] = [
  {
    name: 'connect',
    async run({ page, open, press, capture, control }) {
      const user = await seedUser({ planTier: 'solo' });
      await open({ user, now: Date.now() });
      await press(/^Connect calendar/);
      await page.getByText('Your bookings become jobs').waitFor();
      await capture();

      await updateGoogleAccount(user.id, { scopes: CALENDAR_SCOPES.slice(1) });
      await control((services, authCode) => services.signIn.setCalendarAuthCode(authCode), user.id);
      await press('Connect Google Calendar');
      await page.getByText('Connect again and allow both').waitFor();
      await capture('partial-consent');
    },
  },
  {
    name: 'connected',
    async run({ page, open, press, capture, control }) {
      const user = await seedConnectedUser();
      await open({ user, now: Date.now() });
      await press('Settings', 'tab');
      await press(/^Google Calendar/);
      await page.getByText('Main calendar').waitFor();
      await capture();

      await press('Disconnect calendar');
      await page.getByText('Disconnect Google Calendar?').waitFor();
      await capture('disconnect');
      await press('Cancel');

      await updateGoogleAccount(user.id, {
        failures: Array(4).fill({ status: 503, reason: 'backendError' }),
      });
      await press('Sync now');
      await page.getByText('isn’t responding').waitFor();
      await capture('failed');

      await control((services) => services.connectivity.setOnline(false));
      await page.getByText('Your jobs stay as they are').waitFor();
      await capture('offline');

      await control((services) => services.connectivity.setOnline(true));
      await getDatabase()
        .collection(COLLECTION_PATHS.users())
        .doc(user.id)
        .update({ planTier: 'none' });
      await page.getByText('Syncing is paused').waitFor();
      await capture('paused');
    },
  },
];

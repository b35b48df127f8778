import { COLLECTION_PATHS } from '@cuelight/domain';
import { getDatabase } from '../../dev/backend/admin';
import { seedUser, type SeededUser } from '../../dev/seeds';
import { buildGoogleEvent, setGoogleEvents } from '../../dev/seeds/googleEvents';
import { readGoogleAccount, updateGoogleAccount } from '../../dev/servers/google/fakeGoogleClient';
import { createConnectedUser } from '../support/calendar';
import { launchApp, type TestApp } from '../support/launchApp';
import { pullToRefresh } from '../support/pullToRefresh';

const GALA = buildGoogleEvent('Gala');

async function launchConnectedApp(): Promise<{ app: TestApp; user: SeededUser }> {
  const user = await createConnectedUser([GALA]);
  const app = await launchApp({ user });
  await app.screen.findByRole('button', { name: /^Gala/ });
  return { app, user };
}

describe('Google Calendar', () => {
  it('lists the bookings as jobs after connecting', async () => {
    const app = await launchApp({ user: await seedUser({ planTier: 'solo' }) });
    await app.press(/^Connect calendar/);
    await app.press('Connect Google Calendar');
    await app.screen.findByText('3 upcoming jobs');
    await app.press('Back');
    expect(await app.screen.findByRole('button', { name: /^Maya & Oliver wedding/ })).toBeTruthy();
  });

  it('adds the jobs of a calendar that is ticked', async () => {
    const app = await launchApp({ user: await seedUser({ planTier: 'solo' }) });
    await app.press(/^Connect calendar/);
    await app.press('Connect Google Calendar');
    await app.press('Bookings', 'checkbox');
    expect(await app.screen.findByText('5 upcoming jobs')).toBeTruthy();
  });

  it('keeps the old jobs on screen during a slow pull-down sync', async () => {
    const { app, user } = await launchConnectedApp();
    await setGoogleEvents(user, [GALA, buildGoogleEvent('Launch')]);
    await updateGoogleAccount(user.id, { delayMs: 500 });
    await pullToRefresh(app);
    expect(app.screen.getByRole('button', { name: /^Gala/ })).toBeTruthy();
    expect(await app.screen.findByRole('button', { name: /^Launch/ })).toBeTruthy();
  });

  it('offers Reconnect calendar in Settings after Google refuses', async () => {
    const { app, user } = await launchConnectedApp();
    await updateGoogleAccount(user.id, { hasGrant: false });
    await pullToRefresh(app);
    await app.press('Settings', 'tab');
    expect(await app.screen.findByRole('button', { name: /^Reconnect calendar/ })).toBeTruthy();
  });

  it('hides a sync failure once the plan has ended', async () => {
    const { app, user } = await launchConnectedApp();
    await app.press('Settings', 'tab');
    await app.press(/^Google Calendar/);
    await app.screen.findByText('Main calendar');
    await updateGoogleAccount(user.id, {
      failures: Array(4).fill({ status: 503, reason: 'backendError' }),
    });
    await app.press('Sync now');
    await app.screen.findByText(/isn’t responding/);

    await getDatabase()
      .collection(COLLECTION_PATHS.users())
      .doc(user.id)
      .update({ planTier: 'none' });

    await app.screen.findByText('Syncing is paused');
    expect(app.screen.queryByText(/isn’t responding/)).toBeNull();
  });

  it('revokes the grant on disconnecting', async () => {
    const { app, user } = await launchConnectedApp();
    await app.press('Settings', 'tab');
    await app.press(/^Google Calendar/);
    await app.press('Disconnect calendar');
    await app.press('Disconnect');
    await app.screen.findByText('Calendar disconnected');
    expect(await readGoogleAccount(user.id)).toMatchObject({ hasGrant: false });
  });
});

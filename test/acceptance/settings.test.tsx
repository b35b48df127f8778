import { waitFor } from '@testing-library/react-native';
import { getSampleInstant, SAMPLE_NOW, seedJob, seedUser } from '../../dev/seeds';
import { findAuthUser } from '../../functions/src/account/findAuthUser';
import { readUser } from '../../functions/src/common/documents';
import { launchApp } from '../support/launchApp';

async function openSettings() {
  const user = await seedUser({ planTier: 'solo' });
  await seedJob(user, { hasAppliedUpload: true, items: [{ title: 'Speeches', start: '19:00' }] });
  const app = await launchApp({ user, now: SAMPLE_NOW });
  await waitFor(() => expect(app.services.push.getScheduledAlarms()).toHaveLength(1));
  await app.press('Settings', 'tab');
  return { app, user };
}

it('moves the alarms when the default lead changes', async () => {
  const { app } = await openSettings();
  await app.press(/^Default alarm/);
  await app.press('30 min before', 'radio');
  await waitFor(() =>
    expect(app.services.push.getScheduledAlarms()).toMatchObject([
      { fireAt: getSampleInstant('18:30') },
    ]),
  );
});

it('sends a profile that was edited offline once the phone reconnects', async () => {
  const { app, user } = await openSettings();
  await app.setOnline(false);
  await app.press(/^Alex Morgan/);
  await app.press('Videographer');
  await app.press('Save');
  await app.screen.findAllByText('Offline. 1 change saved on this phone.');
  await app.setOnline(true);
  await waitFor(async () => expect((await readUser(user.id)).profession).toBe('Videographer'));
});

it('keeps the theme after a restart', async () => {
  const { app } = await openSettings();
  await app.press('Dark', 'radio');
  await app.restart();
  await app.press('Settings', 'tab');
  expect(await app.screen.findByRole('radio', { name: 'Dark' })).toBeChecked();
});

describe('signing out', () => {
  it('clears the data and the alarms from the phone', async () => {
    const { app, user } = await openSettings();
    await app.press('Sign out');
    await app.press('Sign out of Cuelight');
    await app.screen.findByText('Continue with Google');
    await waitFor(() => expect(app.services.push.getScheduledAlarms()).toEqual([]));
    expect((await app.services.storage.getAllKeys()).join()).not.toContain(user.id);
  });

  it('warns about changes that are not synced', async () => {
    const { app } = await openSettings();
    await app.setOnline(false);
    await app.press(/^Reminder emails/, 'switch');
    await app.press('Sign out');
    expect(await app.screen.findByText(/loses 1 change/)).toBeTruthy();
  });
});

it('deletes the account after a confirmation', async () => {
  const { app, user } = await openSettings();
  await app.press('Delete account');
  await app.press('Delete my account');
  await app.press('Delete everything');
  await app.screen.findByText('Continue with Google');
  expect(await findAuthUser({ uid: user.id })).toBeNull();
});

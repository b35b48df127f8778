import { createId, seedUser } from '../../seeds';
import type { Scene } from '../Scene';

export const scenes: Scene[] = [
  {
    name: 'sign-in',
    async run({ page, open, press, capture, control }) {
      await open({});
      await page.getByText('Continue with Google').waitFor();
      await capture();
      await control((services) => services.signIn.setOutcome('cancel'));
      await press('Continue with Google');
      await page.getByText('Sign-in was cancelled').waitFor();
      await capture('cancelled');
      await press('Email me a code');
      await press('Send code');
      await page.getByText('Enter an email address').waitFor();
      await capture('email-invalid');
      await page.getByLabel('Email', { exact: true }).fill(`${createId().slice(0, 8)}@example.com`);
      await press('Send code');
      await page.getByLabel('Code', { exact: true }).fill('123456');
      await page.getByText('That code isn’t right').waitFor();
      await capture('code-wrong');
    },
  },
  {
    name: 'settings',
    async run({ page, open, press, capture, control }) {
      const user = await seedUser({
        planTier: 'solo',
        planRenewsAt: Date.now(),
        profession: 'Videographer',
      });
      await open({ user, permissions: { notifications: 'denied' } });
      await press('Settings', 'tab');
      await page.getByText('Default alarm').waitFor();
      await capture();
      await press(/^Default alarm/);
      await capture('default-alarm');
      await press('Close sheet');
      await press(/^Alex Morgan/);
      await capture('profile');
      await press('Planner');
      await press('Close');
      await capture('profile-discard');
      await press('Discard');
      await press('Licences and credits');
      await capture('licences');
      await press('Back');
      await press('Delete account');
      await capture('delete-account');
      await press('Back');
      await capture('end');
      await control((services) => {
        services.connectivity.setOnline(false);
        services.storage.setItem = () => Promise.reject(new Error('The disk is full'));
      });
      await press(/^Reminder emails/, 'switch');
      await page.getByText('This phone couldn’t save').waitFor();
      await capture('storage-full');
      await press('OK');
      await press('Sign out');
      await capture('sign-out-unsynced');
    },
  },
  {
    name: 'crash',
    async run({ page, open, press, capture, control }) {
      await open({ user: await seedUser() });
      await control((services) => {
        // React logs the error that the boundary catches, which would fail the scene.
        console.error = () => undefined;
        Object.defineProperty(services.appInfo, 'version', {
          get() {
            throw new Error('appInfo.version is unavailable');
          },
        });
      });
      await press('Settings', 'tab');
      await page.getByText('Something went wrong').waitFor();
      await capture();
      await press('Reopen Cuelight');
      await page.getByText('Your first job starts here').waitFor();
    },
  },
];

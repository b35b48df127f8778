import { waitFor } from '@testing-library/react-native';
import { createId, SAMPLE_NOW, seedWedding } from '../../dev/seeds';
import { launchApp } from '../support/launchApp';
import { waitForMail } from '../support/mail';

const EMPTY_JOBS_TITLE = 'Your first job starts here';

describe('signing in', () => {
  it.each(['Google', 'Apple'])('with %s opens Jobs', async (provider) => {
    const app = await launchApp();
    await app.press(`Continue with ${provider}`);
    expect(await app.screen.findByText(EMPTY_JOBS_TITLE)).toBeTruthy();
  });

  it.each(['Google', 'Apple'])('with %s is offered with its logo', async (provider) => {
    const app = await launchApp();
    const button = await app.screen.findByRole('button', { name: `Continue with ${provider}` });
    expect(button.findAll(({ type }) => type === 'RNSVGSvgView')).toHaveLength(1);
  });

  it('with an e-mailed code opens Jobs', async () => {
    const email = `${createId()}@example.com`.toLowerCase();
    const app = await launchApp();
    await app.press('Email me a code');
    await app.type('Email', email);
    await app.press('Send code');
    await app.screen.findByText('Check your email');
    await app.type('Code', (await waitForMail(email)).text.match(/\d{6}/)[0]);
    expect(await app.screen.findByText(EMPTY_JOBS_TITLE)).toBeTruthy();
  });

  it('shows the error of an invalid address beside the field', async () => {
    const app = await launchApp();
    await app.press('Email me a code');
    await app.type('Email', 'sam@');
    await app.press('Send code');
    expect(await app.screen.findByText(/Enter an email address/)).toBeTruthy();
  });

  it.each([
    ['cancel', /Sign-in was cancelled/],
    ['failure', /Couldn’t sign you in/],
  ])('can be retried after a %s', async (outcome, message) => {
    const app = await launchApp({ configure: ({ signIn }) => signIn.setOutcome(outcome) });
    await app.press('Continue with Google');
    await app.screen.findByText(message);
    app.services.signIn.setOutcome('success');
    await app.press('Continue with Google');
    expect(await app.screen.findByText(EMPTY_JOBS_TITLE)).toBeTruthy();
  });

  it('says so when the phone is offline', async () => {
    const app = await launchApp({ configure: ({ connectivity }) => connectivity.setOnline(false) });
    await app.press('Continue with Google');
    expect(await app.screen.findByText(/You’re offline/)).toBeTruthy();
  });
});

describe('a cold start', () => {
  async function launchSyncedApp() {
    const { owner } = await seedWedding();
    const app = await launchApp({ user: owner, now: SAMPLE_NOW });
    await waitFor(() =>
      expect(app.runtime.store.getState().session?.account.getState().listenerStatus).toBe('live'),
    );
    await waitFor(() => expect(app.services.push.getScheduledAlarms()).not.toEqual([]));
    return app;
  }

  async function restartWithoutNetworkOrAuth(app) {
    await app.setOnline(false);
    await app.restart({ isAuthRestored: false });
  }

  it('shows the timeline without the network or Auth', async () => {
    const app = await launchSyncedApp();
    await restartWithoutNetworkOrAuth(app);
    expect(await app.screen.findAllByText('Family photos')).not.toEqual([]);
  });

  it('schedules the alarms without the network or Auth', async () => {
    const app = await launchSyncedApp();
    await restartWithoutNetworkOrAuth(app);
    await app.services.push.schedule([]);
    await restartWithoutNetworkOrAuth(app);
    await waitFor(() =>
      expect(app.services.push.getScheduledAlarms()).toContainEqual(
        expect.objectContaining({ kind: 'item' }),
      ),
    );
  });
});

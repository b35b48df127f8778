import type { User } from '@cuelight/domain';
import { act, waitFor } from '@testing-library/react-native';
import { getSampleInstant, seedJob, seedUser } from '../../dev/seeds';
import { launchApp, type TestApp } from '../support/launchApp';
import { readRunSheetFixture } from '../support/runSheetFixtures';
import { readStoredUser } from '../support/storedDocuments';

const NOW = getSampleInstant('09:00', -4);

async function openImport(
  fields: Partial<User> = { planTier: 'solo' },
): Promise<{ app: TestApp; uid: string }> {
  const user = await seedUser(fields);
  await seedJob(user);
  const app = await launchApp({ user, now: NOW });
  await app.press(/^Test job/);
  await app.press('Run sheet');
  return { app, uid: user.id };
}

async function uploadFixture(app: TestApp, name: string): Promise<void> {
  app.services.files.queuePick([readRunSheetFixture(name)]);
  await app.press(/^Choose a PDF or file/);
}

describe('Import', () => {
  it('acceptance check 2: a PDF of 12 timed lines shows 12 items and leaves 19 uploads', async () => {
    const { app } = await openImport();
    await app.screen.findByText('20 uploads left');

    await uploadFixture(app, 'twelve-items.pdf');

    expect(await app.screen.findByText('12 items')).toBeOnTheScreen();
    expect(await app.screen.findByText(/19 uploads left/)).toBeOnTheScreen();
  });

  it('acceptance check 3: a failed parse names its cause and leaves the allowance unchanged', async () => {
    const { app, uid } = await openImport();

    await uploadFixture(app, 'password-protected.pdf');

    expect(await app.screen.findByText(/locked with a password/)).toBeOnTheScreen();
    expect(app.screen.getByText('20 uploads left')).toBeOnTheScreen();
    expect(await readStoredUser(uid)).toMatchObject({ periodUploadsUsed: 0 });
  });

  it('opens Plans at an allowance of 0', async () => {
    const { app } = await openImport({ planTier: 'mini', periodUploadsUsed: 5 });

    expect(await app.screen.findByText('Plans', { role: 'heading' })).toBeOnTheScreen();
  });

  it('turns pasted text into a new job’s timeline', async () => {
    const app = await launchApp({ user: await seedUser({ eventCredits: 1 }), now: NOW });
    await app.screen.findByText('Your first job starts here');
    await app.press(/^Upload run sheet/);

    await app.press(/^Paste text/);
    await app.type('Run sheet text', 'Saturday 13 March 2027\n1:00pm First look\n2:00pm Ceremony');
    await app.press('Read run sheet');
    await app.press('Add to timeline');

    await app.screen.findByRole('tab', { name: 'Timeline', selected: true });
    expect(await app.screen.findByText('Ceremony')).toBeOnTheScreen();
  });

  it('spends one upload on a double press', async () => {
    const { app, uid } = await openImport();
    await app.press(/^Paste text/);
    await app.type('Run sheet text', '1:00pm First look\n2:00pm Ceremony');
    const { onClick } = app.screen.getByRole('button', { name: 'Read run sheet' }).props;

    await act(() => {
      onClick({});
      onClick({});
    });

    await app.screen.findByText('Check the run sheet');
    expect(await readStoredUser(uid)).toMatchObject({ periodUploadsUsed: 1 });
  });

  it('sends an upload that was chosen offline after a restart', async () => {
    const { app } = await openImport();
    await app.screen.findByText('20 uploads left');
    await app.setOnline(false);
    await uploadFixture(app, 'twelve-items.txt');
    await app.screen.findByText('twelve-items.txt isn’t read yet');

    await app.restart();
    await app.setOnline(true);
    await app.press(/^Upload not finished/);
    await app.press('Try again');

    expect(await app.screen.findByText('12 items')).toBeOnTheScreen();
  });

  it('keeps a job’s unsent upload when another job gets one', async () => {
    const user = await seedUser({ planTier: 'solo' });
    await seedJob(user, { title: 'Gala' });
    await seedJob(user, { title: 'Launch' });
    const app = await launchApp({ user, now: NOW });
    await app.screen.findByText('Launch');

    for (const title of [/^Gala/, /^Launch/]) {
      await app.setOnline(true);
      await app.press(title);
      await app.press('Run sheet');
      await app.screen.findByText('20 uploads left');
      await app.setOnline(false);
      await uploadFixture(app, 'twelve-items.txt');
      await app.screen.findByText('twelve-items.txt isn’t read yet');
      await app.restart();
    }

    expect(await app.screen.findByText('Gala · twelve-items.txt')).toBeOnTheScreen();
    expect(app.screen.getByText('Launch · twelve-items.txt')).toBeOnTheScreen();
  });

  it('asks before it discards text that was pasted beside an unsent file', async () => {
    const { app } = await openImport();
    await app.screen.findByText('20 uploads left');
    await app.setOnline(false);
    await uploadFixture(app, 'twelve-items.txt');
    await app.press(/^Paste text/);
    await app.type('Run sheet text', '2:00pm Ceremony');

    await app.press('Close');

    expect(await app.screen.findByText('Discard changes?')).toBeOnTheScreen();
  });

  it('refuses a file over 20 MB without sending it', async () => {
    const { app } = await openImport();
    await app.screen.findByText('20 uploads left');
    await app.setOnline(false);
    app.services.files.queuePick([
      { name: 'large.pdf', bytes: new Uint8Array(20 * 1024 * 1024 + 1) },
    ]);

    await app.press(/^Choose a PDF or file/);

    expect(await app.screen.findByText(/over the 20 MB limit/)).toBeOnTheScreen();
  });

  it('appends the clipboard to the text', async () => {
    const { app } = await openImport();
    await app.press(/^Paste text/);
    await app.type('Run sheet text', '2:00pm Ceremony');
    app.services.sharing.copyText('6:00pm Reception');

    await app.press('Paste from clipboard');

    expect(await app.screen.findByDisplayValue(/Ceremony\s6:00pm Reception/)).toBeOnTheScreen();
  });

  it('asks before it discards pasted text that is out of view', async () => {
    const { app } = await openImport();
    await app.press(/^Paste text/);
    await app.type('Run sheet text', '2:00pm Ceremony');
    await app.press('Use a file or photo instead');

    await app.press('Close');

    expect(await app.screen.findByText('Discard changes?')).toBeOnTheScreen();
  });

  it('keeps a screen that a link opened while the sheet was read', async () => {
    const { app } = await openImport();
    await uploadFixture(app, 'twelve-items.pdf');

    await app.openLink('cuelight://join/unknown');
    await waitFor(() =>
      expect(app.runtime.store.getState().session?.account.getState().uploads).toHaveLength(1),
    );

    expect(await app.screen.findByText('This link doesn’t work')).toBeOnTheScreen();
  });

  it('offers the system settings when the camera is denied', async () => {
    const { app } = await openImport();
    app.services.permissions.setStatus('camera', 'denied');

    await app.press(/^Take a photo/);
    await app.press('Open settings');

    expect(app.services.permissions.openedSettings).toEqual(['camera']);
  });
});

describe('a job created from an undated sheet', () => {
  async function uploadUndatedSheet(): Promise<TestApp> {
    const app = await launchApp({ user: await seedUser({ planTier: 'solo' }), now: NOW });
    await app.screen.findByText('Your first job starts here');
    await app.press(/^Upload run sheet/);
    await uploadFixture(app, 'twelve-items.txt');
    await app.screen.findByText('12 items');
    return app;
  }

  it('is listed without a date', async () => {
    const app = await uploadUndatedSheet();

    await app.press('Close');

    expect(await app.screen.findByRole('heading', { name: 'No date yet' })).toBeOnTheScreen();
    expect(app.screen.queryByRole('button', { name: /^Ada & Sam.*Today/ })).toBeNull();
  });

  it('is today’s job once the user chooses today', async () => {
    const app = await uploadUndatedSheet();
    await app.press('Choose the date');
    await app.press('Done');

    await app.press('Close');

    expect(await app.screen.findByRole('button', { name: /^Ada & Sam.*Today/ })).toBeOnTheScreen();
  });

  it('gets its date in Edit job after the sheet is discarded', async () => {
    const app = await uploadUndatedSheet();
    await app.press('Discard this run sheet');
    await app.press('Discard');
    await app.press(/^Ada & Sam.*Choose the date/);

    await app.press('Start date, Choose the date');
    await app.press('Done');
    await app.press('Save job');

    expect(await app.screen.findByRole('button', { name: /^Ada & Sam.*Today/ })).toBeOnTheScreen();
  });
});

import { addDays } from '@cuelight/domain';
import { waitFor } from '@testing-library/react-native';
import { getSampleInstant, SAMPLE_DATE, SAMPLE_NOW, seedJob, seedUser } from '../../dev/seeds';
import { launchApp } from '../support/launchApp';
import { readStoredItems, readStoredJob } from '../support/storedDocuments';

const FOUR_DAYS_BEFORE = getSampleInstant('09:00', -4);

describe('Add job', () => {
  async function openForm(): ReturnType<typeof launchApp> {
    const app = await launchApp({ user: await seedUser({ planTier: 'solo' }), now: SAMPLE_NOW });
    await app.screen.findByText('Your first job starts here');
    await app.press(/^Add job/);
    return app;
  }

  it('opens Job Detail after saving', async () => {
    const app = await openForm();

    await app.type('Title', 'Elena & Paolo');
    await app.type('Client name', 'Elena');
    await app.press('Save job');

    expect(await app.screen.findByText('Message Elena')).toBeOnTheScreen();
  });

  it('asks for a title', async () => {
    const app = await openForm();

    await app.press('Save job');

    expect(await app.screen.findByText('Give the job a title.')).toBeOnTheScreen();
  });

  it('refuses an end date before the start date', async () => {
    const app = await openForm();

    await app.press(/^End date/);
    await app.type('Date (YYYY-MM-DD)', addDays(SAMPLE_DATE, -1));
    await app.press('Done');

    expect(await app.screen.findByText('Must be on or after the start date.')).toBeOnTheScreen();
  });

  it('keeps a job typed offline across a restart', async () => {
    const app = await openForm();
    await app.type('Title', 'Elena & Paolo');
    await app.setOnline(false);
    await app.press('Save job');
    await app.screen.findByText(/What you typed is kept/);

    await app.restart();
    await app.press(/^Add job/);

    expect(await app.screen.findByDisplayValue('Elena & Paolo')).toBeOnTheScreen();
  });
});

describe('Edit job', () => {
  it('moves the items with the start date', async () => {
    const user = await seedUser();
    const { job } = await seedJob(user, { items: [{ title: 'Ceremony', start: '14:00' }] });
    const app = await launchApp({ user, now: FOUR_DAYS_BEFORE });
    await app.press(/^Test job/);
    await app.press('Edit job');

    await app.press(/^Start date/);
    await app.type('Date (YYYY-MM-DD)', addDays(SAMPLE_DATE, 35));
    await app.press('Done');
    await app.press('Save job');

    await waitFor(async () =>
      expect(await readStoredItems(job.id)).toMatchObject([
        { originalStart: getSampleInstant('14:00', 35) },
      ]),
    );
  });

  it('keeps the items’ dates when a day is added before the job', async () => {
    const user = await seedUser();
    const { job } = await seedJob(user, { items: [{ title: 'Ceremony', start: '14:00' }] });
    const app = await launchApp({ user, now: FOUR_DAYS_BEFORE });
    await app.press(/^Test job/);
    await app.press('Edit job');

    await app.press(/^Start date/);
    await app.type('Date (YYYY-MM-DD)', addDays(SAMPLE_DATE, -1));
    await app.press('Done');
    await app.press(/^End date/);
    await app.type('Date (YYYY-MM-DD)', SAMPLE_DATE);
    await app.press('Done');
    await app.press('Save job');

    await waitFor(async () =>
      expect(await readStoredItems(job.id)).toMatchObject([
        { originalStart: getSampleInstant('14:00'), dayOffset: 1 },
      ]),
    );
  });

  it('warns of the items on a day that the job loses', async () => {
    const user = await seedUser();
    const sunday = addDays(SAMPLE_DATE, 1);
    await seedJob(user, { endDate: sunday, items: [{ title: 'Ceremony', start: '14:00' }] });
    const app = await launchApp({ user, now: FOUR_DAYS_BEFORE });
    await app.press(/^Test job/);
    await app.press('Edit job');

    for (const field of [/^Start date/, /^End date/]) {
      await app.press(field);
      await app.type('Date (YYYY-MM-DD)', sunday);
      await app.press('Done');
    }

    expect(await app.screen.findByText(/^These dates leave out 1 item\./)).toBeOnTheScreen();
  });

  it('deletes the job after asking', async () => {
    const user = await seedUser();
    const { job } = await seedJob(user);
    const app = await launchApp({ user, now: FOUR_DAYS_BEFORE });
    await app.press(/^Test job/);
    await app.press('Edit job');

    await app.press('Delete job');
    await app.press('Delete for good');

    await app.screen.findByText('Your first job starts here');
    expect(await readStoredJob(job.id)).toMatchObject({ deleted: true });
  });
});

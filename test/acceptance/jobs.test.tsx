import { addDays, COLLECTION_PATHS } from '@cuelight/domain';
import { waitFor } from '@testing-library/react-native';
import {
  getSampleInstant,
  SAMPLE_DATE,
  SAMPLE_NOW,
  seedJob,
  seedUser,
  seedWedding,
} from '../../dev/seeds';
import { buildGoogleEvent } from '../../dev/seeds/googleEvents';
import { seedUpload } from '../../dev/seeds/seedUpload';
import { NoJobs } from '../../mobile/src/screens/jobs/NoJobs';
import { createConnectedUser } from '../support/calendar';
import { launchApp } from '../support/launchApp';
import { readCollection, readStoredItems, readStoredJob } from '../support/storedDocuments';

// The mock records a render that is too brief for a query to find.
jest.mock('../../mobile/src/screens/jobs/NoJobs', () => ({
  NoJobs: jest.fn(jest.requireActual('../../mobile/src/screens/jobs/NoJobs').NoJobs),
}));

const FOUR_DAYS_BEFORE = getSampleInstant('09:00', -4);
const OLD_JOB = { title: 'Old gala', startDate: addDays(SAMPLE_DATE, -400) };

describe('Jobs', () => {
  it('shows one offline message before the first sync', async () => {
    const app = await launchApp({
      user: await seedUser(),
      configure: ({ connectivity }) => connectivity.setOnline(false),
    });
    await app.screen.findByText('Your jobs aren’t on this phone yet');
    expect(app.screen.queryByText('Offline.')).toBeNull();
  });

  it('acceptance check 1: a new account sees the three add options and no sample data', async () => {
    const { screen } = await launchApp({ user: await seedUser() });

    await screen.findByText('Your first job starts here');

    for (const name of [/^Upload run sheet/, /^Connect calendar/, /^Add job/]) {
      expect(screen.getByRole('button', { name })).toBeOnTheScreen();
    }
    expect(screen.queryByText('Owner')).toBeNull();
  });

  it('shows the next item of today’s job', async () => {
    const { owner } = await seedWedding();
    const { screen } = await launchApp({ user: owner, now: SAMPLE_NOW });

    expect(await screen.findByText('Next: Family photos')).toBeOnTheScreen();
  });

  it('marks a job whose run sheet awaits review', async () => {
    const user = await seedUser();
    const { job } = await seedJob(user);
    await seedUpload(job, { rows: [{ title: 'Ceremony', startTime: '14:00' }] });
    const { screen } = await launchApp({ user, now: FOUR_DAYS_BEFORE });

    expect(
      await screen.findByRole('button', { name: /^Test job.*Check run sheet/ }),
    ).toBeOnTheScreen();
  });

  it('never shows the first-job state to an account whose jobs are all old', async () => {
    const user = await seedUser();
    await seedJob(user, OLD_JOB);
    jest.mocked(NoJobs).mockClear();
    const app = await launchApp({ user, now: SAMPLE_NOW });
    await app.screen.findByText('Nothing coming up');

    await app.setOnline(false);
    await app.restart();
    await app.screen.findByText('Nothing coming up');

    expect(NoJobs).not.toHaveBeenCalled();
  });

  it('loads past jobs on a retry after a failure', async () => {
    const user = await seedUser();
    await Promise.all([seedJob(user), seedJob(user, OLD_JOB)]);
    const app = await launchApp({ user, now: FOUR_DAYS_BEFORE });
    await app.screen.findByText('Test job');
    const { session } = app.runtime.store.getState();
    if (!session) throw new Error('The app has no session');
    jest.spyOn(session, 'fetchPastJobs').mockRejectedValueOnce(new Error('unavailable'));
    await app.press('Past', 'tab');
    await app.screen.findByText('Couldn’t load older jobs.');

    await app.press('Try again');

    expect(await app.screen.findByText('Old gala')).toBeOnTheScreen();
  });

  it('finds a past job beyond the first page', async () => {
    const user = await seedUser();
    await Promise.all(
      Array.from({ length: 32 }, (_, index) =>
        seedJob(user, {
          title: index === 31 ? 'Oldest gala' : 'Wedding',
          startDate: addDays(SAMPLE_DATE, -40 - index),
        }),
      ),
    );
    const app = await launchApp({ user, now: SAMPLE_NOW });

    await app.press('Past', 'tab');
    await app.press('Search');
    await app.type('Search jobs', 'gala');

    expect(await app.screen.findByText('Oldest gala')).toBeOnTheScreen();
  });
});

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

describe('Job Detail', () => {
  it('sends pre-event notes that were typed offline', async () => {
    const user = await seedUser();
    const { job } = await seedJob(user);
    const app = await launchApp({ user, now: FOUR_DAYS_BEFORE });
    await app.press(/^Test job/);
    await app.press('Add pre-event notes');
    await app.setOnline(false);

    await app.type('Your notes', 'Park behind the barn.');
    await app.press('Save notes');
    await app.setOnline(true);

    await waitFor(async () =>
      expect(await readCollection(COLLECTION_PATHS.clientDetails(job.id))).toMatchObject([
        { preEventNotes: 'Park behind the barn.' },
      ]),
    );
  });

  it('reschedules the client reminder', async () => {
    const user = await seedUser();
    await seedJob(user);
    const app = await launchApp({ user, now: FOUR_DAYS_BEFORE });
    await app.press(/^Test job/);
    await app.press(/^Message the client/);

    await app.press(/^Time, 09:00/);
    await app.type('Time (HH:mm)', '18:30');
    await app.press('Done');

    await waitFor(() =>
      expect(app.services.push.getScheduledAlarms()).toContainEqual(
        expect.objectContaining({ kind: 'clientReminder', fireAt: getSampleInstant('18:30', -3) }),
      ),
    );
  });

  it('removes a calendar event that is not a job', async () => {
    const app = await launchApp({ user: await createConnectedUser([buildGoogleEvent('Dentist')]) });
    await app.press(/^Dentist/);

    await app.press(/^Not a job/);
    await app.press('Hide event');

    expect(await app.screen.findByText('Your first job starts here')).toBeOnTheScreen();
  });

  it('removes the alarms of a crew member who leaves', async () => {
    const { crewMember } = await seedWedding();
    const app = await launchApp({ user: crewMember, now: FOUR_DAYS_BEFORE });
    await app.press(/^Amara & Theo/);
    await waitFor(() => expect(app.services.push.getScheduledAlarms()).not.toEqual([]));

    await app.press(/^Leave this job/);
    await app.press('Leave job');

    await waitFor(() => expect(app.services.push.getScheduledAlarms()).toEqual([]));
  });

  it('shows crew neither client details nor the edit button', async () => {
    const { crewMember } = await seedWedding();
    const app = await launchApp({ user: crewMember, now: FOUR_DAYS_BEFORE });

    await app.press(/^Amara & Theo/);
    await app.screen.findByText('Leave this job');

    expect(app.screen.queryByText(/Message Amara|Park behind the barn/)).toBeNull();
    expect(app.screen.queryByRole('button', { name: 'Edit job' })).toBeNull();
  });
});

import { addDays } from '@cuelight/domain';
import {
  getSampleInstant,
  SAMPLE_DATE,
  SAMPLE_NOW,
  seedJob,
  seedUser,
  seedWedding,
} from '../../dev/seeds';
import { seedUpload } from '../../dev/seeds/seedUpload';
import { NoJobs } from '../../mobile/src/screens/jobs/NoJobs';
import { launchApp } from '../support/launchApp';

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

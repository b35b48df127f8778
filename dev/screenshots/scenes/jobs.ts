import { addDays } from '@cuelight/domain';
import {
  getSampleInstant,
  SAMPLE_DATE,
  seedJob,
  seedOtherJobs,
  seedUser,
  seedWedding,
} from '../../seeds';
import type { Scene } from '../Scene';

export const scenes: Scene[] = [
  {
    name: 'list',
    async run({ page, open, press, capture, control }) {
      const { owner } = await seedWedding();
      await seedOtherJobs(owner);
      await seedJob(owner, {
        title: 'Annual gala dinner and awards night of the Southern Highlands Growers',
        startDate: addDays(SAMPLE_DATE, 35),
        source: 'calendar',
        isRemovedFromCalendar: true,
      });
      await open({ user: owner });
      await page.getByText('Next: Family photos').waitFor();
      await page.getByText('6 items').waitFor();
      await capture();
      await press('Add');
      await page.getByText('Join with a crew link').waitFor();
      await capture('add');
      await press('Close sheet');
      await press('Past', 'tab');
      await page.getByText('Grace & Oliver').waitFor();
      await capture('past');
      await press('Search');
      await page.getByLabel('Search jobs').fill('gala');
      await page.getByText('No past jobs match').waitFor();
      await capture('no-matches');
      await press('Search upcoming jobs');
      await control((services) => services.connectivity.setOnline(false));
      await page.getByText('Removed from calendar').waitFor();
      await capture('search-offline');
      await press('Close search');
      await press(/^Northwind/);
      await page.getByText('Not a job').waitFor();
      await capture('calendar-job');
    },
  },
  {
    name: 'empty',
    async run({ page, open, capture }) {
      await open({ user: await seedUser() });
      await page.getByText('Your first job starts here').waitFor();
      await capture();
    },
  },
  {
    name: 'first-sync-offline',
    async run({ page, open, capture }) {
      await open({ user: await seedUser(), isOffline: true });
      await page.getByText('Your jobs aren’t on this phone yet').waitFor();
      await capture();
    },
  },
  {
    name: 'nothing-upcoming',
    async run({ page, open, capture }) {
      const user = await seedUser({ planTier: 'solo' });
      await seedJob(user, { startDate: addDays(SAMPLE_DATE, -90) });
      await open({ user });
      await page.getByText('Nothing coming up').waitFor();
      await capture();
    },
  },
  {
    name: 'form',
    async run({ page, open, press, capture, control }) {
      await open({ user: await seedUser({ planTier: 'solo' }) });
      await page.getByText('Your first job starts here').waitFor();
      await press(/^Add job/);
      await page.getByRole('textbox', { name: 'Title' }).waitFor();
      await capture();
      await press(/^End date/);
      await page.getByLabel('Date (YYYY-MM-DD)').fill(addDays(SAMPLE_DATE, -1));
      await press('Done');
      await press('Save job');
      await page.getByText('Give the job a title.').waitFor();
      await capture('invalid');
      await press(/^Time zone/);
      await press('Search time zones', 'textbox');
      await page.getByLabel('Search time zones').fill('rom');
      await capture('time-zone');
      await press(/^Rome/, 'radio');
      await page.getByRole('textbox', { name: 'Title' }).fill('Elena & Paolo');
      await press(/^Start date/);
      await press('Done');
      await control((services) => services.connectivity.setOnline(false));
      await press('Save job');
      await page.getByText(/What you typed is kept/).waitFor();
      await capture('offline');
    },
  },
  {
    name: 'shortened',
    async run({ page, open, press, capture }) {
      const user = await seedUser();
      await seedJob(user, {
        endDate: addDays(SAMPLE_DATE, 1),
        items: [{ title: 'Brunch', start: '11:00', dayOffset: 1 }],
      });
      await open({ user, now: getSampleInstant('09:41', -4) });
      await press(/^Test job/);
      await press('Edit job');
      await press(/^End date/);
      await page.getByLabel('Date (YYYY-MM-DD)').fill(SAMPLE_DATE);
      await press('Done');
      await page.getByText(/^These dates leave out/).waitFor();
      await capture();
    },
  },
  {
    name: 'detail',
    async run({ page, open, press, capture }) {
      const { owner } = await seedWedding();
      await open({ user: owner, now: getSampleInstant('09:41', -4) });
      await press(/^Amara & Theo/);
      await page.getByText('Message Amara').waitFor();
      await capture();
      await press(/^Message Amara/);
      await page.getByText('Remind me').waitFor();
      await capture('reminder');
      await press('Close sheet');
      await press(/^Edit pre-event notes/);
      await page.getByLabel('Your notes').waitFor();
      await capture('notes');
      await press('Close sheet');
      await press('Timeline', 'tab');
      await page.getByText('First look').waitFor();
      await capture('timeline');
      await press('Overview', 'tab');
      await press('Edit job');
      await page.getByRole('textbox', { name: 'Title' }).waitFor();
      await capture('edit');
      await press('Delete job');
      await page.getByText('Delete for good').waitFor();
      await capture('delete');
    },
  },
  {
    name: 'detail-crew',
    async run({ page, open, press, capture }) {
      const { crewMember } = await seedWedding();
      await open({ user: crewMember, now: getSampleInstant('09:41', -1) });
      await press(/^Amara & Theo/);
      await page.getByText('Leave this job').waitFor();
      await capture();
    },
  },
];

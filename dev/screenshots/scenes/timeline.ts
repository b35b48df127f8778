import { COLLECTION_PATHS } from '@cuelight/domain';
import type { Page } from 'playwright-core';
import { getDatabase } from '../../backend/admin';
import {
  getSampleInstant,
  SAMPLE_PLACES,
  seedJob,
  seedNote,
  seedUser,
  seedWedding,
} from '../../seeds';
import { seedUpload } from '../../seeds/seedUpload';
import type { Scene } from '../Scene';
import { CURRENT_FESTIVAL_TITLE, seedFestival } from '../seedFestival';

const VENUE = {
  venueAddress: 'Fernleigh Estate, Bowral NSW',
  venueLat: SAMPLE_PLACES.fernleighEstate.latitude,
  venueLng: SAMPLE_PLACES.fernleighEstate.longitude,
};

const FIRESTORE_URL_PATTERN = /google\.firestore/;

const BANNER_PHASES = [
  { name: 'days-before', now: getSampleInstant('09:41', -4), text: '4 days' },
  { name: 'first-item', now: getSampleInstant('08:20'), text: 'First · 11:15' },
  { name: 'gap', now: getSampleInstant('15:57'), text: 'Between items' },
  { name: 'before-drive', now: getSampleInstant('16:40'), text: 'until you leave' },
  { name: 'leave-now', now: getSampleInstant('17:40'), text: 'Leave now' },
  { name: 'last-item', now: getSampleInstant('01:30', 1), text: 'Last item' },
];

async function waitForText(page: Page, text: string | RegExp): Promise<void> {
  await page.getByText(text).filter({ visible: true }).first().waitFor();
}

async function scrollDown(page: Page, distance: number): Promise<void> {
  await page.mouse.move(160, 420);
  await page.mouse.wheel(0, distance);
}

export const scenes: Scene[] = [
  {
    name: 'today',
    async run({ page, open, press, capture, control }) {
      await open({ user: (await seedWedding()).owner });
      await press('Today', 'tab');
      await waitForText(page, '35 min');
      await capture();
      await scrollDown(page, 2000);
      await page.getByRole('button', { name: 'Back to now' }).waitFor();
      await capture('scrolled');
      await press('Back to now');
      await control((services) => {
        services.clock.setTimeZone('Europe/London');
        services.connectivity.setOnline(false);
      });
      await capture('offline-in-another-zone');
    },
  },
  {
    name: 'banner',
    async run({ page, open, press, capture, control }) {
      await open({ user: (await seedWedding()).owner, now: getSampleInstant('09:41', -4) });
      await press('Today', 'tab');
      for (const { name, now, text } of BANNER_PHASES) {
        await control((services, instant) => {
          services.lifecycle.enterBackground();
          services.clock.setTime(instant);
          services.lifecycle.enterForeground();
        }, now);
        await waitForText(page, text);
        await capture(name);
      }
    },
  },
  {
    name: 'loading',
    async run({ page, open, press, capture }) {
      // A handler that does nothing leaves the request pending.
      await page.route(FIRESTORE_URL_PATTERN, () => undefined);
      await open({ user: (await seedWedding()).owner });
      await press('Today', 'tab');
      await page.getByRole('progressbar', { name: 'Loading' }).waitFor();
      await capture();
      await page.getByRole('status').getByText('Waiting for signal').waitFor();
      await capture('slow');
      await page.unroute(FIRESTORE_URL_PATTERN);
    },
  },
  {
    name: 'notices',
    async run({ page, open, press, capture, control }) {
      const { owner, crewMember, job } = await seedWedding();
      await seedUpload(job, { rows: [{ title: 'Ceremony', startTime: '15:30' }] });
      await open({ user: owner });
      await press('Today', 'tab');
      await waitForText(page, 'Now · Ceremony');
      await waitForText(page, /new run sheet/i);
      await control(({ connectivity }) => connectivity.setOnline(false));
      await capture('owner');

      await open({ user: crewMember, permissions: { notifications: 'denied' } });
      await press('Today', 'tab');
      await waitForText(page, 'Now · Ceremony');
      await waitForText(page, 'Up to date');
      await getDatabase()
        .collection(COLLECTION_PATHS.jobs())
        .doc(job.id)
        .update({ shiftMinutes: 25 });
      await waitForText(page, /See changes|Run sheet changed/);
      await control(({ connectivity }) => connectivity.setOnline(false));
      await capture('crew');
      const summaryButton = page.getByRole('button', { name: 'Details' });
      if (!(await summaryButton.isVisible())) return;
      await summaryButton.click();
      await capture('details');
    },
  },
  {
    name: '500-items',
    async run({ page, open, press, capture }) {
      await open({ user: await seedFestival() });
      await press('Today', 'tab');
      await waitForText(page, new RegExp(`^${CURRENT_FESTIVAL_TITLE}$`));
      await capture();
      await press('Shift the day');
      await press('From an item', 'radio');
      await press('5 minutes earlier');
      await press('5 minutes earlier');
      await capture('shift');
      await press('Close sheet');
      await press(/^Act 357: /);
      await capture('editor');
      await press('Close');
      await press('Jobs', 'tab');
      await press(/^Harbour Lights/);
      await press('Overview', 'tab');
      await capture('overview');
      await press('Checklists', 'tab');
      await capture('checklists');
      await press('Add shots');
      await capture('add-shots');
      await scrollDown(page, 600);
      await capture('add-shots-scrolled');
    },
  },
  {
    name: 'shift',
    async run({ page, open, press, capture }) {
      const owner = await seedUser({ planTier: 'solo' });
      await seedJob(owner, {
        ...VENUE,
        title: 'Hazel & Jun',
        isWedding: true,
        items: [
          { title: 'Ceremony', start: '15:00', end: '15:45' },
          { title: 'Portraits', start: '16:00', end: '17:20' },
          { title: 'Reception', start: '17:30', isFixed: true },
          { title: 'Sunset portraits', start: '19:00' },
          { title: 'Pack down', start: '01:00', dayOffset: 1 },
        ],
      });
      await open({ user: owner });
      await press('Today', 'tab');
      await press('Shift the day');
      await capture();
      for (let stepCount = 0; stepCount < 5; stepCount += 1) await press('5 minutes later');
      await waitForText(page, 'Shift 25 min later');
      await capture('warnings');
      await press('From an item', 'radio');
      await capture('from-an-item');
      await press('Shift 25 min later');
      await waitForText(page, 'Undo');
      await capture('applied');
      await press(/^Shift the day/);
      await press('Whole job', 'radio');
      await page.getByRole('slider').hover();
      await page.mouse.wheel(0, 100_000);
      await waitForText(page, 'Shift 24 h later');
      await capture('limit');
    },
  },
  {
    name: 'editor',
    async run({ page, open, press, capture }) {
      await open({ user: (await seedWedding()).owner });
      await press('Today', 'tab');
      await press(/^Ceremony, /);
      await capture();
      await scrollDown(page, 2000);
      await capture('scrolled');
      await press('Other', 'radio');
      await capture('alarm');
      await press('Close sheet');
      await press(/^Day, /);
      await capture('day');
      await press('Close sheet');
      await press('Close');
      await capture('closed');
      await press(/^Ceremony, /);
      await press('Delete item');
      await capture('deleted');
      await press('Undo');
      await press('Add an item on Saturday 13 March');
      await press('Save');
      await waitForText(page, 'Give this item a title.');
      await capture('new-invalid');
    },
  },
  {
    name: 'multi-day',
    async run({ page, open, press, capture }) {
      const owner = await seedUser({ planTier: 'solo' });
      await seedJob(owner, {
        title: 'Priyadarshini & Devendra’s wedding weekend',
        startDate: '2027-10-02',
        endDate: '2027-10-03',
        isWedding: true,
        items: [
          {
            title: 'Mehndi and welcome lunch with both families on the lakeside terrace',
            start: '12:00',
            end: '15:00',
            location: 'Lakeview Pavilion, lower terrace beside the boat ramp',
            locationStatus: 'atVenue',
            checklist: ['Henna details', 'Both mothers'],
          },
          { title: 'Group photo' },
          { title: 'Sangeet', start: '19:20', end: '01:10', isFixed: true },
          { title: 'Pack down', start: '01:30', dayOffset: 1 },
          { title: 'Baraat', start: '10:00', dayOffset: 1 },
        ],
      });
      await open({ user: owner });
      await press('Today', 'tab');
      await waitForText(page, 'Add venue to see golden hour');
      await capture();
      await press(/^Pack down, /);
      await press(/^Starts, /);
      await page.getByLabel('Time (HH:mm)').fill('02:30');
      await press('Done');
      await waitForText(page, /The clocks go forward/);
      await capture('skipped-hour');
    },
  },
  {
    name: 'crew',
    async run({ page, open, press, capture }) {
      await open({ user: (await seedWedding()).crewMember });
      await press('Today', 'tab');
      await waitForText(page, 'Now · Ceremony');
      await capture();
      await press(/^Ceremony, /);
      await press('Ring exchange', 'checkbox');
      await capture('item');
    },
  },
  {
    name: 'checklists',
    async run({ page, open, press, capture }) {
      await open({ user: (await seedWedding()).owner });
      await press('Jobs', 'tab');
      await press(/^Amara & Theo/);
      await press('Timeline', 'tab');
      await capture('job-timeline');
      await press('Checklists', 'tab');
      await waitForText(page, '6 of 16 shots');
      await capture();
      await press('Hide ticked');
      await capture('remaining');
    },
  },
  {
    name: 'empty',
    async run({ page, open, press, capture }) {
      const owner = await seedUser({ planTier: 'solo' });
      await open({ user: owner });
      await press('Today', 'tab');
      await waitForText(page, 'Nothing coming up');
      await capture('no-job');
      await seedJob(owner, { ...VENUE, title: 'Hazel & Jun' });
      await waitForText(page, 'No run sheet yet');
      await capture('no-items');
      await press('Jobs', 'tab');
      await press(/^Hazel & Jun/);
      await press('Checklists', 'tab');
      await capture('no-shots');
    },
  },
  {
    name: 'unavailable',
    async run({ page, open, press, capture, control }) {
      const { owner, job } = await seedWedding();
      await open({ user: owner, isOffline: true, permissions: { notifications: 'denied' } });
      await press('Today', 'tab');
      await waitForText(page, 'Not saved on this phone yet');
      await capture('never-synced');
      await control((services) => services.connectivity.setOnline(true));
      await waitForText(page, 'Now · Ceremony');
      await capture('notifications');
      await control(
        (services, jobId) => services.push.tapAlarm({ kind: 'item', jobId, itemId: 'removed' }),
        job.id,
      );
      await waitForText(page, 'This item was removed');
      await capture('item');
    },
  },
  {
    name: 'finished',
    async run({ page, open, press, capture }) {
      const owner = await seedUser({ planTier: 'solo' });
      const { job } = await seedJob(owner, {
        ...VENUE,
        title: 'Hazel & Jun',
        items: [
          { title: 'Ceremony', start: '11:00', end: '11:45' },
          { title: 'Lunch', start: '12:30', end: '15:00' },
        ],
      });
      await seedNote(owner, job, { text: 'Best vows take', capturedAt: getSampleInstant('11:20') });
      await open({ user: owner });
      await press('Today', 'tab');
      await waitForText(page, 'That’s a wrap');
      await capture();
    },
  },
];

import path from 'node:path';
import { addDays, formatMinuteOfDay } from '@cuelight/domain';
import { WORKSPACE_ROOT } from '../../../scripts/release/workspaceRoot';
import { getSampleInstant, SAMPLE_DATE, seedJob, seedUser, seedWedding } from '../../seeds';
import { seedUpload, type RowSeed } from '../../seeds/seedUpload';
import type { Scene, SceneContext } from '../Scene';

const REVISED_ROWS: RowSeed[] = [
  { title: 'Hair and make-up', startTime: '11:00', location: 'The Cottage' },
  { title: 'First look', startTime: '13:00', location: 'Rose garden' },
  { title: 'Ceremony', startTime: '14:50', endTime: '15:40', location: 'The Chapel' },
  {
    title: 'Family photos',
    startTime: '15:45',
    sourceText: '3.45 Family photos',
    warnings: [{ code: 'inferredMeridiem', message: 'Read from “3.45”. Afternoon?' }],
  },
  { title: 'Reception entrance', startTime: '17:45' },
  {
    title: 'Band sound check',
    startTime: '17:00',
    warnings: [{ code: 'outOfOrder', message: 'Earlier than the row above. Same day?' }],
  },
  {
    title: 'Bouquet toss',
    startTime: null,
    warnings: [{ code: 'missingTime', message: 'The sheet gives no time.' }],
  },
  { title: 'Speeches and toasts', startTime: '19:45' },
  { title: 'First dance', startTime: '21:00' },
  { title: 'Sparkler exit', startTime: '22:00', location: 'Front drive' },
  { title: 'Pack down', startTime: '01:00', dayOffset: 1 },
];

async function pickFixtures(
  { page, press }: SceneContext,
  option: RegExp,
  names: string[],
): Promise<void> {
  const chooser = page.waitForEvent('filechooser');
  await press(option);
  await (
    await chooser
  ).setFiles(names.map((name) => path.join(WORKSPACE_ROOT, 'packages/parser/fixtures', name)));
}

export const scenes: Scene[] = [
  {
    name: 'sources',
    async run(context) {
      const { page, open, press, capture, control } = context;
      await open({ user: await seedUser({ planTier: 'solo' }), permissions: { camera: 'denied' } });
      await page.getByText('Your first job starts here').waitFor();
      await press(/^Upload run sheet/);
      await page.getByText('20 uploads left').waitFor();
      await capture();
      await pickFixtures(context, /^Choose a PDF/, ['password-protected.pdf']);
      await page.getByText('No upload was used.').waitFor();
      await capture('failed');
      await control((services) => services.connectivity.setOnline(false));
      await pickFixtures(context, /^Choose a PDF/, ['twelve-items.pdf']);
      await page.getByText(/isn’t read yet/).waitFor();
      await capture('offline');
      await press('Remove');
      await control((services) => services.connectivity.setOnline(true));
      await press(/^Take a photo/);
      await page.getByText(/Camera access is off/).waitFor();
      await capture('camera-denied');
      await press(/^Paste text/);
      await capture('paste');
      await press('Use a file or photo instead');
      await pickFixtures(context, /^Choose photos/, ['twelve-items.png', 'twelve-items.png']);
      await page.getByText('Page 2').waitFor();
      await capture('photos');
      await press('Remove page 2');

      const heldRequest = new Promise<() => Promise<void>>((resolve) => {
        void page.route('**/parseUpload', (route) => resolve(() => route.continue()), { times: 1 });
      });
      await press('Read run sheet');
      const continueRequest = await heldRequest;
      await capture('reading');
      await continueRequest();
      await press('View the original');
      await page.getByRole('button', { name: 'Zoom in' }).waitFor();
      await capture('original-photo');
    },
  },
  {
    name: 'new-job',
    async run(context) {
      const { page, open, press, capture } = context;
      await open({ user: await seedUser({ planTier: 'solo' }) });
      await page.getByText('Your first job starts here').waitFor();
      await press(/^Upload run sheet/);
      await pickFixtures(context, /^Choose a PDF/, ['twelve-items.pdf']);
      await page.getByText('12 items', { exact: true }).waitFor();
      await capture();
      await press('Choose the date');
      await capture('date');
      await press('Close sheet');
      await press('View the original');
      await page.getByAltText('Page 1').waitFor();
      await capture('original');
      await press('Done');
      await press('Close');
      await page.getByText('Run sheet ready to check').waitFor();
      await capture('pending');
      await press(/^Ada & Sam.*Choose the date/);
      await press(/^Ada & Sam Wedding, Rosewood House, 14 Mill Road, Bowral$/);
      await page.getByRole('textbox', { name: 'Title' }).waitFor();
      await capture('edit');
    },
  },
  {
    name: 'revision',
    async run({ page, open, press, capture }) {
      const { owner, job } = await seedWedding();
      const unassignedLines = ['Planner: Tess, on site from 10', 'Wet weather plan: the barn'];
      await seedUpload(job, { rows: REVISED_ROWS, unassignedLines });
      await open({ user: owner, now: getSampleInstant('20:05', -4) });
      await press(/^Run sheet ready to check/);
      await page.getByText('3 to check').waitFor();
      await capture();
      await press('Changes', 'radio');
      await capture('changes');
      await press('All rows', 'radio');
      await press(/^Edit Ceremony/);
      await page.getByText('Edit row').waitFor();
      await capture('row');
      await press('Close sheet');
      await page.getByText('Discard this run sheet').scrollIntoViewIfNeeded();
      await page.getByText('Wet weather plan').waitFor();
      await capture('end');
      await press('Update timeline');
      await press('Check first');
      await capture('marked');
      await press('Update timeline');
      await press('Continue anyway');
      await page.getByText('Keep the shift?').waitFor();
      await capture('shift');
    },
  },
  {
    name: 'long-titles',
    async run({ page, open, press, capture }) {
      const user = await seedUser({ planTier: 'mini' });
      const { job } = await seedJob(user, {
        title: 'Annual gala dinner and awards night of the Southern Highlands Growers',
        source: 'calendar',
        timeZone: 'America/Argentina/Buenos_Aires',
      });
      const rows = Array.from({ length: 500 }, (_value, index) => ({
        title: `Presentation ${index + 1} of the lifetime achievement awards, with the chair of the judges`,
        startTime: formatMinuteOfDay(600 + index, true),
        location: 'Grand ballroom, Harbour Convention and Exhibition Centre',
      }));
      await seedUpload(job, { rows });
      await open({ user, now: getSampleInstant('20:05', -4) });
      await page.getByText('Check run sheet').waitFor();
      await capture('pending');
      await press(/^Run sheet ready to check/);
      await page.getByText('500 items', { exact: true }).waitFor();
      await capture();
      await press('Change');
      await page.getByLabel('Search time zones').waitFor();
      await capture('time-zone');
    },
  },
  {
    name: 'other-date',
    async run({ page, open, press, capture, control }) {
      const user = await seedUser({ planTier: 'mini' });
      const { job } = await seedJob(user, { endDate: addDays(SAMPLE_DATE, 1) });
      await seedUpload(job, { rows: REVISED_ROWS.slice(0, 3), startDate: addDays(SAMPLE_DATE, 7) });
      await open({ user, now: getSampleInstant('20:05', -4) });
      await press(/^Run sheet ready to check/);
      await page.getByText(/This sheet is dated/).waitFor();
      await control((services) => services.connectivity.setOnline(false));
      await capture();
      await press('Choose the date');
      await capture('question');
      await press(/^The job’s/);
      await press('View the original');
      await capture('text');
    },
  },
];

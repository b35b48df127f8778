import { HOUR_MS, SECOND_MS } from '@cuelight/domain';
import {
  getSampleInstant,
  SAMPLE_NOW,
  seedJob,
  seedNote,
  seedUser,
  seedWedding,
} from '../../seeds';
import type { Scene } from '../Scene';

export const scenes: Scene[] = [
  {
    name: 'notes',
    async run({ page, open, press, capture, control }) {
      const { owner } = await seedWedding();
      await open({ user: owner });
      await press('Today', 'tab');
      await page.getByText('Family photos').last().waitFor();
      await press('Take a note');
      await page.getByText('Grandmother’s reading').waitFor();
      await control((services) => services.connectivity.setOnline(false));
      await capture('recording');
      await press('Stop and save');
      await capture('saved');
      await press('Record a note');
      await control((services) => services.speech.fail(new Error('No connection')));
      await capture('voice-failed');
      await press('Save note');
      await press(/Drone pass/);
      await capture('editing');
      await press('Delete note');
      await capture('deleted');
    },
  },
  {
    name: 'no-microphone',
    async run({ page, open, press, capture }) {
      const { crewMember } = await seedWedding();
      await open({ user: crewMember, permissions: { microphone: 'denied' } });
      await press('Today', 'tab');
      await page.getByText('Family photos').last().waitFor();
      await press('Take a note');
      await capture('typing');
      await press('Delete note');
      await capture('empty');
      await press('Back');
      await press('Jobs', 'tab');
      await press(/^Amara & Theo/);
      await press('Overview', 'tab');
      await press('Export');
      await page.getByText('No notes to export').waitFor();
      await capture('export-empty');
    },
  },
  {
    name: 'no-job',
    async run({ page, open, press, capture }) {
      await open({ user: await seedUser() });
      await page.getByText('Join with a crew link').waitFor();
      await press('Take a note');
      await capture();
    },
  },
  {
    name: 'export',
    async run({ page, open, press, capture }) {
      const { owner, job } = await seedWedding();
      await seedNote(owner, job, {
        text: '',
        capturedAt: getSampleInstant('13:41') + 20 * SECOND_MS,
        shiftMinutes: 15,
        shiftedWithDay: true,
      });
      await open({ user: owner });
      await press('Today', 'tab');
      await page.getByText('Family photos').last().waitFor();
      await press('Take a note');
      await press('Stop and save');
      await page.getByText('Marked moment').waitFor();
      await capture('moved-note');
      await press('Export');
      await capture();
      await press('Resolve', 'radio');
      await press(/^Frame rate/);
      await capture('frame-rate');
      await press('29.97 fps', 'radio');
      await press(/^Time,/);
      await page.getByLabel('Time (HH:mm)').fill('15:05');
      await press('Done');
      await capture('resolve');
      await page.getByText('Timeline Markers from EDL').scrollIntoViewIfNeeded();
      await capture('steps');
    },
  },
  {
    name: 'export-limits',
    async run({ page, open, press, capture }) {
      const owner = await seedUser();
      const { job } = await seedJob(owner, { title: 'Harbour Lights Festival' });
      const offsets = [
        ...Array.from({ length: 1000 }, (_, index) => index * SECOND_MS),
        25 * HOUR_MS,
      ];
      await Promise.all(
        offsets.map((offsetMs, index) =>
          seedNote(owner, job, {
            text: `Take ${index + 1}`,
            capturedAt: SAMPLE_NOW - HOUR_MS + offsetMs,
          }),
        ),
      );
      await open({ user: owner, link: `cuelight://timeline/${job.id}` });
      await press('Overview', 'tab');
      await press('Notes');
      await page.getByText('Take 1001').waitFor();
      await capture('long-list');
      await press('Export');
      await press('Resolve', 'radio');
      await capture();
      await press('Export 1000 markers');
      await capture('files');
    },
  },
];

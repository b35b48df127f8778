import { SECOND_MS, type FieldNote } from '@cuelight/domain';
import { waitFor } from '@testing-library/react-native';
import { XMLParser } from 'fast-xml-parser';
import { getSampleInstant, SAMPLE_NOW, seedJob, seedNote, seedUser } from '../../dev/seeds';
import { launchApp, type TestApp } from '../support/launchApp';

const CEREMONY_START = getSampleInstant('15:00');

async function openExport(app: TestApp): Promise<void> {
  await app.press(/^Test job/);
  await app.press('Overview', 'tab');
  await app.press('Export');
}

/** Seeds notes 10, 65 and 600 seconds into the ceremony. The clip start defaults to its start. */
async function launchOnExport(noteFields: Partial<FieldNote> = {}): Promise<TestApp> {
  const user = await seedUser();
  const { job } = await seedJob(user, {
    items: [{ title: 'Ceremony', start: '15:00', end: '16:00' }],
  });
  for (const [seconds, text] of [
    [10, 'Doors'],
    [65, 'Vows'],
    [600, 'Kiss'],
  ] as const) {
    await seedNote(user, job, {
      text,
      capturedAt: CEREMONY_START + seconds * SECOND_MS,
      ...noteFields,
    });
  }
  const app = await launchApp({ user, now: SAMPLE_NOW });
  await openExport(app);
  await app.screen.findByText('Kiss');
  return app;
}

async function setClipStart(app: TestApp, time: string, seconds: string): Promise<void> {
  await app.press(/^Time,/);
  await app.type('Time (HH:mm)', time);
  await app.press('Done');
  await app.type('Seconds', seconds);
}

function readSharedFile({ services }: TestApp): { name: string; content: string } {
  const [item] = services.sharing.getSharedItems();
  if (item?.kind !== 'file') throw new Error('No file was shared');
  return { name: item.name, content: services.files.readText(item.uri) };
}

it('check 11: three notes export for Final Cut as three markers at their offsets', async () => {
  const app = await launchOnExport();
  await app.press('Final Cut', 'radio');
  await setClipStart(app, '14:59', '30');
  await app.press('Export 3 markers');

  const { name, content } = await waitFor(() => readSharedFile(app));
  const { fcpxml } = new XMLParser({ ignoreAttributes: false, attributeNamePrefix: '' }).parse(
    content,
  );
  expect(name).toBe('Test job markers.fcpxml');
  expect(fcpxml.library.event.project.sequence.spine.gap.marker).toMatchObject([
    { start: `${40 * 25}/25s`, value: 'Doors' },
    { start: `${95 * 25}/25s`, value: 'Vows' },
    { start: `${630 * 25}/25s`, value: 'Kiss' },
  ]);
});

it('reports the notes before the clip start', async () => {
  const app = await launchOnExport();
  await setClipStart(app, '15:01', '06');
  expect(await app.screen.findByText(/^2 notes are before the clip start/)).toBeTruthy();
});

it('uses moved times only when the switch is on', async () => {
  const app = await launchOnExport({ shiftMinutes: 15, shiftedWithDay: true });
  expect(app.screen.getByText('00:00:10:00')).toBeTruthy();
  await app.press(/^Use moved times/, 'switch');
  expect(await app.screen.findByText('00:15:10:00')).toBeTruthy();
});

it('does not start the clip at an item that a shift moved over the first note', async () => {
  const capturedAt = getSampleInstant('15:50') + 10 * SECOND_MS;
  const app = await launchOnExport({ capturedAt, shiftMinutes: 15, shiftedWithDay: true });
  expect(app.screen.getByRole('button', { name: 'Time, 15:50' })).toBeTruthy();
});

it('counts 29.97 fps in real time, without drop-frame', async () => {
  const app = await launchOnExport();
  await app.press(/^Frame rate/);
  await app.press('29.97 fps', 'radio');
  await setClipStart(app, '14:00', '10');
  expect(await app.screen.findByText('00:59:56:12')).toBeTruthy();
});

it('remembers the choices and exports after an offline restart', async () => {
  const app = await launchOnExport();
  await app.press('Resolve', 'radio');
  await app.press(/^Frame rate/);
  await app.press('29.97 fps', 'radio');
  await app.press(/^Drop-frame/, 'switch');
  await app.type('Seconds', '10');
  await app.setOnline(false);
  await app.restart();
  await app.press('Jobs', 'tab');
  await openExport(app);
  await app.press('Export 3 markers');
  const { content } = await waitFor(() => readSharedFile(app));
  expect(content).toMatch(/FCM: DROP FRAME\s+001 .* 01:00:00;00 /);
});

it('says so when the file cannot be written', async () => {
  const app = await launchOnExport();
  jest.spyOn(app.services.files, 'writeTextFile').mockRejectedValue(new Error('ENOSPC'));
  await app.press('Export 3 markers');
  expect(await app.screen.findByText(/^Couldn’t share the file/)).toBeTruthy();
});

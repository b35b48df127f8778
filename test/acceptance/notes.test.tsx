import { COLLECTION_PATHS, fieldNoteSchema, SECOND_MS, type FieldNote } from '@cuelight/domain';
import { act, waitFor } from '@testing-library/react-native';
import { getDatabase } from '../../dev/backend/admin';
import { getSampleInstant, seedJob, seedNote, seedUser } from '../../dev/seeds';
import { launchApp, type LaunchOptions, type TestApp } from '../support/launchApp';

const TAP_TIME = getSampleInstant('15:02') + 10 * SECOND_MS;
const EARLIER_NOTE = { text: 'Doors open', capturedAt: getSampleInstant('15:01') };

/** Launches on Today with a clock that stands at `TAP_TIME`. */
async function launchAtCeremony(configure?: LaunchOptions['configure']) {
  const user = await seedUser();
  const { job } = await seedJob(user, {
    items: [{ title: 'Ceremony', start: '15:00', end: '16:00' }],
  });
  await seedNote(user, job, EARLIER_NOTE);
  const app = await launchApp({
    user,
    configure(services) {
      jest.spyOn(services.clock, 'now').mockReturnValue(TAP_TIME);
      services.speech.setTranscript('Rings');
      return configure?.(services);
    },
  });
  await app.press('Today', 'tab');
  await app.screen.findByRole('button', { name: 'Shift the day' });
  await waitFor(() => expect(listNotes(app)).toHaveLength(1));

  async function readServerNotes(): Promise<FieldNote[]> {
    const snapshot = await getDatabase()
      .collection(COLLECTION_PATHS.notes(user.id))
      .orderBy('capturedAt')
      .get();
    return snapshot.docs.map((document) => fieldNoteSchema.parse(document.data()));
  }
  return { app, readServerNotes };
}

function listNotes(app: TestApp): FieldNote[] {
  const notesByJobId = app.runtime.store.getState().session?.account.getState().notesByJobId;
  return Object.values(notesByJobId ?? {}).flat();
}

async function waitForNewNote(app: TestApp, text: string): Promise<void> {
  await waitFor(() =>
    expect(listNotes(app)).toMatchObject([EARLIER_NOTE, { text, capturedAt: TAP_TIME }]),
  );
}

describe('a spoken note', () => {
  it('shows the live transcript after one tap', async () => {
    const { app } = await launchAtCeremony();
    await app.press('Take a note');
    await act(async () => app.services.speech.setTranscript('Rings are dropped'));
    expect(await app.screen.findByText('Rings are dropped')).toBeTruthy();
  });

  it('is listed with the time of the tap and the item that it fell in', async () => {
    const { app } = await launchAtCeremony();
    await app.press('Take a note');
    jest.spyOn(app.services.clock, 'now').mockReturnValue(TAP_TIME + 30 * SECOND_MS);
    await app.press('Stop and save');
    expect(
      await app.screen.findByRole('button', { name: '15:02:10, Ceremony, Rings' }),
    ).toBeTruthy();
  });

  it('reaches the server when the connection returns', async () => {
    const { app, readServerNotes } = await launchAtCeremony();
    await app.setOnline(false);
    await app.press('Take a note');
    await app.press('Stop and save');
    await app.setOnline(true);
    await waitFor(async () =>
      expect(await readServerNotes()).toMatchObject([
        EARLIER_NOTE,
        { text: 'Rings', source: 'voice' },
      ]),
    );
  });

  it('keeps its stamp and opens the text field when the recognizer fails offline', async () => {
    const { app } = await launchAtCeremony((services) => services.speech.setTranscript(''));
    await app.setOnline(false);
    await app.press('Take a note');
    await act(async () => app.services.speech.fail(new Error('No connection')));
    await waitForNewNote(app, '');
    expect(await app.screen.findByLabelText('Note')).toBeTruthy();
  });

  it('stays one note when the rest is typed after a failure', async () => {
    const { app } = await launchAtCeremony();
    await app.press('Take a note');
    await act(async () => app.services.speech.fail(new Error('Interrupted')));
    await app.type('Note', 'Rings exchanged');
    await app.press('Save note');
    await waitForNewNote(app, 'Rings exchanged');
  });

  it.each([
    ['the screen is left', (app: TestApp) => app.press('Back')],
    [
      'the app enters the background',
      (app: TestApp) => act(async () => app.services.lifecycle.enterBackground()),
    ],
    ['the app is killed', (app: TestApp) => app.restart()],
  ])('keeps its partial text and stops recording when %s', async (_event, interrupt) => {
    const { app } = await launchAtCeremony();
    await app.press('Take a note');
    await interrupt(app);
    await waitForNewNote(app, 'Rings');
    expect(app.services.speech.isRecording()).toBe(false);
  });

  it('starts after the microphone is allowed', async () => {
    const { app } = await launchAtCeremony((services) =>
      services.permissions.setStatus('microphone', 'undetermined'),
    );
    await app.press('Take a note');
    expect(await app.screen.findByText('Listening · stamped 15:02:10')).toBeTruthy();
  });

  it('is not saved when it is discarded', async () => {
    const { app } = await launchAtCeremony();
    await app.press('Take a note');
    await app.press('Discard note');
    expect(listNotes(app)).toHaveLength(1);
  });
});

describe('with the microphone denied', () => {
  it('the note button opens the text field and voice is hidden', async () => {
    const { app } = await launchAtCeremony((services) =>
      services.permissions.setStatus('microphone', 'denied'),
    );
    await app.press('Take a note');
    await app.type('Note', 'Quiet please');
    await app.press('Save note');
    await waitForNewNote(app, 'Quiet please');
    expect(app.screen.queryByRole('button', { name: 'Record a note' })).toBeNull();
  });
});

describe('an earlier note', () => {
  async function openEarlierNote() {
    const launch = await launchAtCeremony();
    await launch.app.press('Take a note');
    await launch.app.press('Discard note');
    await launch.app.press(/Doors open/);
    return launch;
  }

  it('keeps its stamp when it is edited', async () => {
    const { app, readServerNotes } = await openEarlierNote();
    await app.type('Note', 'Doors open, camera B');
    await app.press('Save note');
    await waitFor(async () =>
      expect(await readServerNotes()).toMatchObject([
        { ...EARLIER_NOTE, text: 'Doors open, camera B' },
      ]),
    );
  });

  it('keeps its text when an edit is cancelled', async () => {
    const { app } = await openEarlierNote();
    await app.type('Note', 'Mistake');
    await app.press('Cancel');
    expect(listNotes(app)).toMatchObject([EARLIER_NOTE]);
  });

  it('returns after delete and Undo', async () => {
    const { app, readServerNotes } = await openEarlierNote();
    await app.press('Delete note');
    await waitFor(async () => expect(await readServerNotes()).toMatchObject([{ deleted: true }]));
    await app.press('Undo');
    await waitFor(async () =>
      expect(await readServerNotes()).toMatchObject([{ ...EARLIER_NOTE, deleted: false }]),
    );
  });
});

describe('after a shift', () => {
  async function shiftFiveMinutes(answer: string): Promise<TestApp> {
    const { app } = await launchAtCeremony();
    await app.press('Shift the day');
    await app.press('5 minutes later');
    await app.press('Shift 5 min later');
    await app.press(answer);
    return app;
  }

  it('a confirmed move changes the shift of a note and not its stamp', async () => {
    const app = await shiftFiveMinutes('Move notes');
    expect(listNotes(app)).toMatchObject([
      { ...EARLIER_NOTE, shiftMinutes: 5, shiftedWithDay: true },
    ]);
  });

  it('a declined move leaves the notes', async () => {
    const app = await shiftFiveMinutes('Keep their times');
    expect(listNotes(app)).toMatchObject([{ shiftMinutes: 0 }]);
  });

  it('Undo moves the notes back', async () => {
    const app = await shiftFiveMinutes('Move notes');
    await app.press('Undo');
    expect(listNotes(app)).toMatchObject([{ shiftMinutes: 0, shiftedWithDay: false }]);
  });
});

it('offers to add a job when there is none to take a note on', async () => {
  const app = await launchApp({ user: await seedUser({ planTier: 'solo' }) });
  await app.screen.findByText('Join with a crew link');
  await app.press('Take a note');
  await app.press('Add a job');
  expect(await app.screen.findByRole('button', { name: 'Save job' })).toBeTruthy();
});

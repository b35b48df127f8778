import type { User } from '@cuelight/domain';
import { getSampleInstant, seedJob, seedUser, seedWedding } from '../../dev/seeds';
import { seedUpload, type UploadSeed } from '../../dev/seeds/seedUpload';
import { launchApp, type TestApp } from '../support/launchApp';
import { readRunSheetFixture } from '../support/runSheetFixtures';
import { readStoredItems, readStoredJob, readStoredUser } from '../support/storedDocuments';

const NOW = getSampleInstant('09:00', -4);

async function openImport(
  fields: Partial<User> = { planTier: 'solo' },
): Promise<{ app: TestApp; uid: string; jobId: string }> {
  const user = await seedUser(fields);
  const { job } = await seedJob(user);
  const app = await launchApp({ user, now: NOW });
  await app.press(/^Test job/);
  await app.press('Run sheet');
  return { app, uid: user.id, jobId: job.id };
}

async function uploadFixture(app: TestApp, name: string): Promise<void> {
  app.services.files.queuePick([readRunSheetFixture(name)]);
  await app.press(/^Choose a PDF or file/);
}

async function openReview(seed: UploadSeed): Promise<{ app: TestApp; jobId: string }> {
  const user = await seedUser();
  const { job } = await seedJob(user);
  await seedUpload(job, seed);
  const app = await launchApp({ user, now: NOW });
  await app.press(/^Run sheet ready to check/);
  return { app, jobId: job.id };
}

async function waitForTimeline(app: TestApp): Promise<void> {
  await app.screen.findByRole('tab', { name: 'Timeline', selected: true });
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

    await waitForTimeline(app);
    expect(await app.screen.findByText('Ceremony')).toBeOnTheScreen();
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

  it('offers the system settings when the camera is denied', async () => {
    const { app } = await openImport();
    app.services.permissions.setStatus('camera', 'denied');

    await app.press(/^Take a photo/);
    await app.press('Open Settings');

    expect(app.services.permissions.openedSettings).toEqual(['camera']);
  });
});

describe('Review', () => {
  const CEREMONY = { title: 'Ceremony', startTime: '14:00' };

  it('keeps an added time across a restart', async () => {
    const { app, jobId } = await openReview({ rows: [{ title: 'Cake cutting', startTime: null }] });
    await app.press('Add time, Cake cutting');
    await app.type('Time (HH:mm)', '20:15');
    await app.press('Done');

    await app.restart();
    await app.press(/^Run sheet ready to check/);
    await app.press('Add to timeline');

    await waitForTimeline(app);
    expect(await readStoredItems(jobId)).toMatchObject([
      { originalStart: getSampleInstant('20:15') },
    ]);
  });

  it('moves a marked row to the next day in one tap', async () => {
    const warnings = [{ code: 'outOfOrder', message: 'Same day?' } as const];
    const { app } = await openReview({
      rows: [CEREMONY, { title: 'Brunch', startTime: '11:00', warnings }],
    });

    await app.press('Move to Sun 14, Brunch');

    expect(await app.screen.findByText('Sunday 14 March')).toBeOnTheScreen();
  });

  it('asks before it confirms a marked row', async () => {
    const warnings = [{ code: 'lowConfidence', message: 'Hard to read.' } as const];
    const { app } = await openReview({ rows: [{ ...CEREMONY, warnings }] });

    await app.press('Add to timeline');

    expect(await app.screen.findByText('1 row still to check')).toBeOnTheScreen();
  });

  it('stores the title, time and day edited in a row', async () => {
    const { app, jobId } = await openReview({ rows: [CEREMONY] });
    await app.press(/^Edit Ceremony/);
    await app.type('Title', 'Vows');
    await app.press(/^Starts/);
    await app.type('Time (HH:mm)', '15:30');
    await app.press('Done');
    await app.press('Next day');
    await app.press('Save row');

    await app.press('Add to timeline');

    await waitForTimeline(app);
    expect(await readStoredItems(jobId)).toMatchObject([
      { title: 'Vows', originalStart: getSampleInstant('15:30', 1) },
    ]);
  });

  it('restores a deleted row with Undo', async () => {
    const { app } = await openReview({ rows: [CEREMONY, { title: 'Dinner', startTime: '18:00' }] });
    await app.press(/^Edit Dinner/);
    await app.press('Delete row');
    await app.screen.findByText('1 item');

    await app.press('Undo');

    expect(await app.screen.findByText('2 items')).toBeOnTheScreen();
  });

  it('adds unassigned text as a row', async () => {
    const { app } = await openReview({
      rows: [CEREMONY],
      unassignedLines: ['Confetti on the steps'],
    });

    await app.press('Add as a row: Confetti on the steps');
    await app.press('Save row');

    expect(
      await app.screen.findByRole('button', { name: /^Edit Confetti on the steps/ }),
    ).toBeOnTheScreen();
  });

  it('moves the job to the sheet’s date on request', async () => {
    const { app, jobId } = await openReview({ rows: [CEREMONY], startDate: '2027-03-20' });

    await app.press('Choose the date');
    await app.press(/^The sheet’s: Sat 20 Mar/);
    await app.press('Add to timeline');

    await waitForTimeline(app);
    expect(await readStoredItems(jobId)).toMatchObject([
      { originalStart: getSampleInstant('14:00', 7) },
    ]);
  });

  it('cannot be confirmed while the sheet’s date is not the job’s', async () => {
    const { app } = await openReview({ rows: [CEREMONY], startDate: '2027-03-20' });

    await app.screen.findByText(/This sheet is dated Sat 20 Mar 2027/);

    expect(app.screen.queryByRole('button', { name: 'Add to timeline' })).toBeNull();
  });

  it('asks before it moves a job that has a timeline to the sheet’s date', async () => {
    const { owner, job } = await seedWedding();
    await seedUpload(job, { rows: [CEREMONY], startDate: '2027-03-20' });
    const app = await launchApp({ user: owner, now: NOW });
    await app.press(/^Run sheet ready to check/);

    await app.press('Choose the date');
    await app.press(/^The sheet’s/);

    expect(await app.screen.findByText('Move the job to Sat 20 Mar 2027?')).toBeOnTheScreen();
  });

  it('clears an active shift when the user chooses the sheet’s times', async () => {
    const { owner, job } = await seedWedding();
    await seedUpload(job, { rows: [CEREMONY] });
    const app = await launchApp({ user: owner, now: NOW });
    await app.press(/^Run sheet ready to check/);

    await app.press('Update timeline');
    await app.press(/^Use the sheet’s times/);

    await waitForTimeline(app);
    expect(await readStoredJob(job.id)).toMatchObject({ shiftMinutes: 0 });
  });

  it('stops offering a discarded sheet', async () => {
    const { app } = await openReview({ rows: [CEREMONY] });

    await app.press('Discard this run sheet');
    await app.press('Discard');

    await app.screen.findByRole('tab', { name: 'Upcoming' });
    expect(app.screen.queryByText('Run sheet ready to check')).toBeNull();
  });
});

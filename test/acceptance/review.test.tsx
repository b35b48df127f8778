import { getSampleInstant, seedJob, seedUser, seedWedding, type JobSeed } from '../../dev/seeds';
import { seedUpload, type UploadSeed } from '../../dev/seeds/seedUpload';
import { launchApp, type TestApp } from '../support/launchApp';
import { readStoredItems, readStoredJob } from '../support/storedDocuments';

const NOW = getSampleInstant('09:00', -4);

async function openReview(
  seed: UploadSeed,
  jobSeed?: JobSeed,
): Promise<{ app: TestApp; jobId: string }> {
  const user = await seedUser();
  const { job } = await seedJob(user, jobSeed);
  await seedUpload(job, seed);
  const app = await launchApp({ user, now: NOW });
  await app.press(/^Run sheet ready to check/);
  return { app, jobId: job.id };
}

async function waitForTimeline(app: TestApp): Promise<void> {
  await app.screen.findByRole('tab', { name: 'Timeline', selected: true });
}

async function chooseRome(app: TestApp): Promise<void> {
  await app.press('Change');
  await app.type('Search time zones', 'Rome');
  await app.press(/^Rome/, 'radio');
}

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

  it('puts a time added after midnight on the next day', async () => {
    const { app } = await openReview({
      rows: [
        { title: 'Send-off', startTime: '22:00' },
        { title: 'Pack down', startTime: null },
      ],
    });

    await app.press('Add time, Pack down');
    await app.type('Time (HH:mm)', '00:30');
    await app.press('Done');

    expect(await app.screen.findByText('Sunday 14 March')).toBeOnTheScreen();
  });

  it('moves a row that is edited across midnight to the next day', async () => {
    const { app } = await openReview({ rows: [{ title: 'Pack down', startTime: '23:45' }] });
    await app.press(/^Edit Pack down/);

    await app.press(/^Starts/);
    await app.type('Time (HH:mm)', '00:15');
    await app.press('Done');

    expect(await app.screen.findByText(/^Sun(day)? 14 Mar/)).toBeOnTheScreen();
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

  it('stores the times in the zone that the user chooses', async () => {
    const { app, jobId } = await openReview({ rows: [CEREMONY] });
    await chooseRome(app);
    await app.screen.findByText('Times are in Rome time.');

    await app.press('Add to timeline');

    await waitForTimeline(app);
    expect(await readStoredItems(jobId)).toMatchObject([
      { originalStart: Date.parse('2027-03-13T14:00+01:00') },
    ]);
  });

  it('questions the zone of a calendar job whose venue has no position', async () => {
    const { app } = await openReview({ rows: [CEREMONY] }, { source: 'calendar' });

    expect(
      await app.screen.findByText('Times are in Sydney time. Is that right for the venue?'),
    ).toBeOnTheScreen();
  });

  it('asks before it changes the zone of a job that has a timeline', async () => {
    const { app } = await openReview(
      { rows: [CEREMONY] },
      { items: [{ title: 'Ceremony', start: '13:00' }] },
    );

    await chooseRome(app);

    expect(await app.screen.findByText('Change the job to Rome time?')).toBeOnTheScreen();
  });

  it('keeps the notes of a row that is dismissed without a title', async () => {
    const { app } = await openReview({ rows: [CEREMONY] });
    await app.press('Add a row');
    await app.type('Notes', 'Bring the long lens');

    await app.press('Close sheet');

    expect(await app.screen.findByText('Bring the long lens')).toBeOnTheScreen();
  });

  it('stops offering a discarded sheet', async () => {
    const { app } = await openReview({ rows: [CEREMONY] });

    await app.press('Discard this run sheet');
    await app.press('Discard');

    await app.screen.findByRole('tab', { name: 'Upcoming' });
    expect(app.screen.queryByText('Run sheet ready to check')).toBeNull();
  });
});

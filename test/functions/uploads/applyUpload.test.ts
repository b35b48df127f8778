import {
  addDays,
  applyUploadCallable,
  COLLECTION_PATHS,
  discardUploadCallable,
  type ApplyUploadRequest,
  type Job,
  type RunSheetItem,
} from '@cuelight/domain';
import { describe, expect, it } from 'vitest';
import { seedUpload } from '../../../dev/seeds/seedUpload';
import {
  createTestUser,
  getSampleInstant,
  SAMPLE_DATE,
  seedJob,
  type JobSeed,
  type TestUser,
} from '../../support';
import { readCollection, readStoredItems, readStoredJob } from '../../support/storedDocuments';

type Row = ApplyUploadRequest['rows'][number];

function buildRow(fields: Partial<Row> = {}): Row {
  return {
    itemId: null,
    title: 'Ceremony',
    dayOffset: 0,
    startTime: '14:00',
    endTime: null,
    location: null,
    notes: '',
    ...fields,
  };
}

interface SeededReview {
  user: TestUser;
  job: Job;
  items: RunSheetItem[];
  uploadId: string;
  applyUpload(fields?: Partial<ApplyUploadRequest>): Promise<unknown>;
}

async function seedReview(jobSeed: JobSeed = {}): Promise<SeededReview> {
  const user = await createTestUser();
  const { job, items } = await seedJob(user, jobSeed);
  const { id: uploadId } = await seedUpload(job, {
    rows: [{ title: 'Ceremony', startTime: '14:00' }],
  });
  const request = { uploadId, rows: [buildRow()], removedItemIds: [], shouldResetShift: false };
  return {
    user,
    job,
    items,
    uploadId,
    applyUpload: (fields) => user.call(applyUploadCallable, { ...request, ...fields }),
  };
}

describe('applyUpload', () => {
  it('stores the rows in the job’s zone', async () => {
    const { job, applyUpload } = await seedReview();

    await applyUpload();

    expect(await readStoredItems(job.id)).toMatchObject([
      { title: 'Ceremony', originalStart: getSampleInstant('14:00'), source: 'upload' },
    ]);
  });

  it('ends the run sheet reminders without advancing updatedAt', async () => {
    const { job, applyUpload } = await seedReview({ updatedAt: 5 });

    await applyUpload();

    expect(await readStoredJob(job.id)).toMatchObject({ hasAppliedUpload: true, updatedAt: 5 });
  });

  it('confirms a placeholder date', async () => {
    const { job, applyUpload } = await seedReview({ hasPlaceholderDate: true });

    await applyUpload();

    expect(await readStoredJob(job.id)).toMatchObject({ hasPlaceholderDate: false });
  });

  it('adds the rows once on a retry', async () => {
    const { job, applyUpload } = await seedReview();

    await Promise.all([applyUpload(), applyUpload()]);

    expect(await readStoredItems(job.id)).toHaveLength(1);
  });

  it('revises an item in place', async () => {
    const { job, items, applyUpload } = await seedReview({
      items: [{ title: 'Ceremony', start: '13:00', alarmLeadMin: 30, updatedAt: 5 }],
    });

    await applyUpload({ rows: [buildRow({ itemId: items[0]?.id })] });

    expect(await readStoredItems(job.id)).toMatchObject([
      {
        id: items[0]?.id,
        originalStart: getSampleInstant('14:00'),
        alarmLeadMin: 30,
        updatedAt: 5,
      },
    ]);
  });

  it('gives a new row the kept shift of the item before it', async () => {
    const { job, applyUpload } = await seedReview({
      items: [{ id: 'vows', title: 'Vows', start: '13:00' }],
      itemShiftMinutes: { vows: 25 },
    });

    await applyUpload();

    const { itemShiftMinutes } = await readStoredJob(job.id);
    expect(Object.values(itemShiftMinutes)).toEqual([25, 25]);
  });

  it('removes uploaded items only', async () => {
    const { job, items, applyUpload } = await seedReview({
      items: [
        { title: 'First look', source: 'upload' },
        { title: 'Swap cards', source: 'manual' },
      ],
    });

    await applyUpload({ removedItemIds: items.map(({ id }) => id) });

    expect(await readStoredItems(job.id)).toMatchObject([
      { title: 'Swap cards' },
      { title: 'Ceremony' },
    ]);
  });

  it.each([
    [true, 0],
    [false, 15],
  ])(
    'with shouldResetShift %s leaves a shift of %i minutes',
    async (shouldResetShift, shiftMinutes) => {
      const { job, applyUpload } = await seedReview({ shiftMinutes: 15 });

      await applyUpload({ shouldResetShift });

      expect(await readStoredJob(job.id)).toMatchObject({ shiftMinutes });
    },
  );

  it('extends the job to the sheet’s last day, not counting a row after midnight', async () => {
    const { job, applyUpload } = await seedReview();

    await applyUpload({
      rows: [buildRow({ dayOffset: 1 }), buildRow({ dayOffset: 2, startTime: '01:00' })],
    });

    expect(await readStoredJob(job.id)).toMatchObject({ endDate: addDays(SAMPLE_DATE, 1) });
  });

  it('stores 1,000 rows', async () => {
    const { job, applyUpload } = await seedReview();

    await applyUpload({ rows: Array(1000).fill(buildRow()) });

    expect(await readStoredItems(job.id)).toHaveLength(1000);
  });

  it('stores nothing when the job would exceed 1,000 items', async () => {
    const { job, applyUpload } = await seedReview({ items: [{ title: 'Swap cards' }] });

    await expect(applyUpload({ rows: Array(1000).fill(buildRow()) })).rejects.toMatchObject({
      details: { reason: 'tooManyItems' },
    });
    expect(await readStoredItems(job.id)).toHaveLength(1);
  });

  it('refuses another user’s upload', async () => {
    const { uploadId } = await seedReview();
    const { applyUpload } = await seedReview();

    await expect(applyUpload({ uploadId })).rejects.toMatchObject({
      details: { reason: 'uploadNotFound' },
    });
  });
});

describe('discardUpload', () => {
  it('drops the sheet’s text', async () => {
    const { user, uploadId } = await seedReview();

    await user.call(discardUploadCallable, { uploadId });

    const [upload] = await readCollection(COLLECTION_PATHS.uploads(user.id));
    expect(upload).not.toHaveProperty('runSheet');
  });

  it('prevents applying the upload', async () => {
    const { user, uploadId, applyUpload } = await seedReview();

    await user.call(discardUploadCallable, { uploadId });

    await expect(applyUpload()).rejects.toMatchObject({ details: { reason: 'uploadNotFound' } });
  });
});

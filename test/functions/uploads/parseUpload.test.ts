import {
  COLLECTION_PATHS,
  parseUploadCallable,
  type ParseUploadRequest,
  type Upload,
} from '@cuelight/domain';
import { describe, expect, it } from 'vitest';
import {
  createId,
  createTestUser,
  SAMPLE_DATE,
  seedJob,
  seedWedding,
  signInTestUser,
} from '../../support';
import { readRunSheetFixture } from '../../support/runSheetFixtures';
import {
  readCollection,
  readOwnedJobs,
  readStoredJob,
  readStoredUser,
} from '../../support/storedDocuments';

const SHEET_TEXT = '1:00pm First look\n2:00pm Ceremony\n6:00pm Dinner';
const LETTER_TEXT = 'Thanks again for everything. The invoice is attached.';

function buildRequest(jobId: string | null, text = SHEET_TEXT): ParseUploadRequest {
  return {
    uploadId: createId(),
    jobId,
    timeZone: 'Europe/Rome',
    today: SAMPLE_DATE,
    supportsPlaceholderDate: true,
    kind: 'text',
    content: { text },
  };
}

function buildFileRequest(jobId: string, name: string, bytes: Buffer): ParseUploadRequest {
  return {
    ...buildRequest(jobId),
    kind: 'pdf',
    content: { files: [{ name, base64: bytes.toString('base64') }] },
  };
}

function readUploads(uid: string): Promise<Upload[]> {
  return readCollection(COLLECTION_PATHS.uploads(uid));
}

describe('parseUpload for a job', () => {
  it('stores the rows for review', async () => {
    const user = await createTestUser({ planTier: 'solo' });
    const { job } = await seedJob(user);

    await user.call(parseUploadCallable, buildRequest(job.id));

    const items = [{ title: 'First look' }, { title: 'Ceremony' }, { title: 'Dinner' }];
    expect(await readUploads(user.id)).toMatchObject([
      { status: 'review', jobId: job.id, runSheet: { items } },
    ]);
  });

  it('spends event uploads, then monthly ones, then extra ones', async () => {
    const user = await createTestUser({ planTier: 'mini', periodUploadsUsed: 4, extraUploads: 1 });
    const { job } = await seedJob(user, { paidEvent: true, eventUploadsLeft: 1 });
    const balances: number[][] = [];

    for (let index = 0; index < 3; index += 1) {
      await user.call(parseUploadCallable, buildRequest(job.id));
      const { periodUploadsUsed, extraUploads } = await readStoredUser(user.id);
      balances.push([
        (await readStoredJob(job.id)).eventUploadsLeft,
        5 - periodUploadsUsed,
        extraUploads,
      ]);
    }

    expect(balances).toEqual([
      [0, 1, 1],
      [0, 0, 1],
      [0, 0, 0],
    ]);
  });

  it('answers a retry of the last upload without a charge', async () => {
    const user = await createTestUser({ extraUploads: 1 });
    const { job } = await seedJob(user);
    const request = buildRequest(job.id);
    await user.call(parseUploadCallable, request);

    await expect(user.call(parseUploadCallable, request)).resolves.toEqual({ jobId: job.id });
  });

  it('charges concurrent attempts with one id once', async () => {
    const user = await createTestUser({ extraUploads: 3 });
    const request = buildRequest((await seedJob(user)).job.id);

    await Promise.all([
      user.call(parseUploadCallable, request),
      user.call(parseUploadCallable, request),
    ]);

    expect(await readStoredUser(user.id)).toMatchObject({ extraUploads: 2 });
  });

  it('stores one of two uploads that race for the last credit', async () => {
    const user = await createTestUser({ extraUploads: 1 });
    const { job } = await seedJob(user);

    await Promise.allSettled([
      user.call(parseUploadCallable, buildRequest(job.id)),
      user.call(parseUploadCallable, buildRequest(job.id)),
    ]);

    expect(await readUploads(user.id)).toHaveLength(1);
    expect(await readStoredUser(user.id)).toMatchObject({ extraUploads: 0 });
  });

  it('checks the allowance before it reads the sheet', async () => {
    const user = await createTestUser({ planTier: 'mini', periodUploadsUsed: 5 });
    const request = buildRequest((await seedJob(user)).job.id, LETTER_TEXT);

    await expect(user.call(parseUploadCallable, request)).rejects.toMatchObject({
      details: { reason: 'noUploadsLeft' },
    });
  });

  it.each([
    ['notRunSheet', 'letter.txt', Buffer.from(LETTER_TEXT)],
    ['empty', 'sheet.pdf', Buffer.alloc(0)],
    ['corrupt', 'sheet.pdf', Buffer.from('%PDF-1.7 truncated')],
    ['passwordProtected', 'sheet.pdf', readRunSheetFixture('password-protected.pdf').bytes],
    ['tooManyCharacters', 'sheet.txt', Buffer.from('word '.repeat(40_001))],
  ])('fails with reason %s at no cost', async (reason, name, bytes) => {
    const user = await createTestUser({ extraUploads: 1 });
    const request = buildFileRequest((await seedJob(user)).job.id, name, bytes);

    await expect(user.call(parseUploadCallable, request)).rejects.toMatchObject({
      details: { reason },
    });
    expect(await readStoredUser(user.id)).toMatchObject({ extraUploads: 1 });
  });

  it('accepts the id of a failed upload again', async () => {
    const user = await createTestUser({ extraUploads: 1 });
    const request = buildRequest((await seedJob(user)).job.id);
    await Promise.allSettled([
      user.call(parseUploadCallable, { ...request, content: { text: LETTER_TEXT } }),
    ]);

    await user.call(parseUploadCallable, request);

    expect(await readUploads(user.id)).toMatchObject([{ status: 'review' }]);
  });

  it('refuses a crew member', async () => {
    const { crewMember, job } = await seedWedding();
    const client = await signInTestUser(crewMember);

    await expect(client.call(parseUploadCallable, buildRequest(job.id))).rejects.toMatchObject({
      details: { reason: 'jobNotFound' },
    });
  });
});

describe('parseUpload without a job', () => {
  it('creates the job from the sheet', async () => {
    const user = await createTestUser({ planTier: 'solo' });
    const text = `Ada & Sam Wedding\nSaturday 5 June 2027\nVenue: Rosewood House\n\n${SHEET_TEXT}\n1:00am Pack down`;

    const { jobId } = await user.call(parseUploadCallable, buildRequest(null, text));

    expect(await readStoredJob(jobId)).toMatchObject({
      title: expect.stringContaining('Ada & Sam'),
      startDate: '2027-06-05',
      endDate: '2027-06-05',
      timeZone: 'Europe/Rome',
      venueAddress: 'Rosewood House',
      isWedding: true,
      source: 'upload',
      hasPlaceholderDate: false,
    });
  });

  it('gives the job of an undated sheet today as a placeholder date', async () => {
    const user = await createTestUser({ planTier: 'solo' });

    const { jobId } = await user.call(parseUploadCallable, buildRequest(null));

    expect(await readStoredJob(jobId)).toMatchObject({
      startDate: SAMPLE_DATE,
      hasPlaceholderDate: true,
    });
  });

  it('does not mark the placeholder date for an app that cannot clear the mark', async () => {
    const user = await createTestUser({ planTier: 'solo' });
    const { supportsPlaceholderDate, ...request } = buildRequest(null);

    const { jobId } = await user.call(parseUploadCallable, request);

    expect(await readStoredJob(jobId)).not.toHaveProperty('hasPlaceholderDate');
  });

  it('spends an event credit and the first of its uploads', async () => {
    const user = await createTestUser({ eventCredits: 1 });

    await user.call(parseUploadCallable, buildRequest(null));

    expect(await readStoredUser(user.id)).toMatchObject({ eventCredits: 0 });
    expect(await readOwnedJobs(user.id)).toMatchObject([{ paidEvent: true, eventUploadsLeft: 2 }]);
  });

  it('creates no job and keeps the credit after a failure', async () => {
    const user = await createTestUser({ eventCredits: 1 });

    await Promise.allSettled([user.call(parseUploadCallable, buildRequest(null, LETTER_TEXT))]);

    expect(await readStoredUser(user.id)).toMatchObject({ eventCredits: 1 });
    expect(await readOwnedJobs(user.id)).toEqual([]);
  });

  it('creates one job on a retry', async () => {
    const user = await createTestUser({ planTier: 'solo' });
    const request = buildRequest(null);

    await user.call(parseUploadCallable, request);
    await user.call(parseUploadCallable, request);

    expect(await readOwnedJobs(user.id)).toHaveLength(1);
  });

  it('refuses a user who has only extra uploads', async () => {
    const user = await createTestUser({ extraUploads: 3 });

    await expect(user.call(parseUploadCallable, buildRequest(null))).rejects.toMatchObject({
      details: { reason: 'planRequired' },
    });
  });
});

import {
  addDays,
  buildJobDetails,
  COLLECTION_PATHS,
  createJobCallable,
  deleteJobCallable,
  LIMITS,
  type CreateJobRequest,
  type JobDetails,
} from '@cuelight/domain';
import { beforeAll, describe, expect, it } from 'vitest';
import { seedUpload } from '../../dev/seeds/seedUpload';
import {
  createId,
  createTestClient,
  createTestUser,
  getDatabase,
  SAMPLE_DATE,
  seedJob,
  seedNote,
  seedWedding,
  signInTestUser,
  type SeededWedding,
} from '../support';
import {
  readCollection,
  readOwnedJobs,
  readStoredJob,
  readStoredUser,
} from '../support/storedDocuments';

function buildRequest(fields: Partial<JobDetails> = {}): CreateJobRequest {
  const details = buildJobDetails({
    title: 'Gala',
    startDate: SAMPLE_DATE,
    timeZone: 'Europe/Rome',
    ...fields,
  });
  return { jobId: createId(), details };
}

describe('createJob', () => {
  it('keeps the client’s details out of the document that crew read', async () => {
    const user = await createTestUser({ planTier: 'solo' });
    const request = buildRequest({ clientName: 'Amara' });

    await user.call(createJobCallable, request);

    expect(await readStoredJob(request.jobId)).not.toHaveProperty('clientName');
    expect(await readCollection(COLLECTION_PATHS.clientDetails(request.jobId))).toMatchObject([
      { clientName: 'Amara' },
    ]);
  });

  it('leaves an event credit unspent with a tier', async () => {
    const user = await createTestUser({ planTier: 'mini', eventCredits: 1 });

    await user.call(createJobCallable, buildRequest());

    expect(await readStoredUser(user.id)).toMatchObject({ eventCredits: 1 });
  });

  it('spends an event credit and grants 3 uploads without a tier', async () => {
    const user = await createTestUser({ eventCredits: 1 });

    await user.call(createJobCallable, buildRequest());

    expect(await readStoredUser(user.id)).toMatchObject({ eventCredits: 0 });
    expect(await readOwnedJobs(user.id)).toMatchObject([{ paidEvent: true, eventUploadsLeft: 3 }]);
  });

  it('charges a retry once', async () => {
    const user = await createTestUser({ eventCredits: 2 });
    const request = buildRequest();

    await user.call(createJobCallable, request);
    await user.call(createJobCallable, request);

    expect(await readStoredUser(user.id)).toMatchObject({ eventCredits: 1 });
  });

  it('creates one job when two race for the last credit', async () => {
    const user = await createTestUser({ eventCredits: 1 });

    await Promise.allSettled([
      user.call(createJobCallable, buildRequest()),
      user.call(createJobCallable, buildRequest()),
    ]);

    expect(await readOwnedJobs(user.id)).toHaveLength(1);
  });

  it.each([
    ['no plan', {}],
    ['an expired plan', { planTier: 'solo', planExpiresAt: 1 } as const],
  ])('refuses a user with %s', async (_name, fields) => {
    const user = await createTestUser(fields);

    await expect(user.call(createJobCallable, buildRequest())).rejects.toMatchObject({
      details: { reason: 'planRequired' },
    });
  });

  it('refuses the id of another user’s job', async () => {
    const user = await createTestUser({ planTier: 'solo' });
    const { job } = await seedJob({ id: createId() });

    await expect(
      user.call(createJobCallable, { ...buildRequest(), jobId: job.id }),
    ).rejects.toMatchObject({ details: { reason: 'jobIdInUse' } });
  });

  it('accepts a job of 31 days', async () => {
    const user = await createTestUser({ planTier: 'solo' });
    const endDate = addDays(SAMPLE_DATE, LIMITS.daysPerJob - 1);

    await user.call(createJobCallable, buildRequest({ endDate }));

    expect(await readOwnedJobs(user.id)).toMatchObject([{ endDate }]);
  });

  it('refuses a job of 32 days, and names the limit', async () => {
    const user = await createTestUser({ planTier: 'solo' });
    const endDate = addDays(SAMPLE_DATE, LIMITS.daysPerJob);

    await expect(user.call(createJobCallable, buildRequest({ endDate }))).rejects.toThrow(
      '31 days',
    );
  });

  it('applies the form’s rules', async () => {
    const user = await createTestUser({ planTier: 'solo' });

    await expect(
      user.call(createJobCallable, buildRequest({ timeZone: 'Nowhere' })),
    ).rejects.toMatchObject({ code: 'functions/invalid-argument' });
  });

  it('refuses a signed-out client', async () => {
    await expect(createTestClient().call(createJobCallable, buildRequest())).rejects.toMatchObject({
      code: 'functions/unauthenticated',
    });
  });
});

describe('deleteJob on a shared job', () => {
  let wedding: SeededWedding;

  beforeAll(async () => {
    wedding = await seedWedding();
    await seedUpload(wedding.job, { rows: [{ title: 'Ceremony', startTime: '14:00' }] });
    await seedNote(wedding.crewMember, wedding.job, { text: 'Vows', capturedAt: 1 });
    await (await signInTestUser(wedding.owner)).call(deleteJobCallable, { jobId: wedding.job.id });
  });

  it('leaves a tombstone without members, link or venue', async () => {
    const { job } = wedding;

    expect(await readStoredJob(job.id)).toMatchObject({
      deleted: true,
      memberIds: [],
      shareToken: null,
      venueAddress: '',
    });
  });

  it('removes the job’s content', async () => {
    const { job } = wedding;

    expect(await getDatabase().doc(`jobs/${job.id}`).listCollections()).toEqual([]);
  });

  it.each(['notes', 'uploads'] as const)('removes the owner’s %s for the job', async (name) => {
    const { owner } = wedding;

    expect(await readCollection(COLLECTION_PATHS[name](owner.id))).toEqual([]);
  });

  it('leaves crew their notes under the job’s title', async () => {
    const { crewMember, job } = wedding;

    expect(await readCollection(COLLECTION_PATHS.notes(crewMember.id))).toHaveLength(1);
    expect(await readCollection(COLLECTION_PATHS.formerJobs(crewMember.id))).toMatchObject([
      { title: job.title },
    ]);
  });
});

describe('deleteJob', () => {
  it('removes the alarm overrides of that job only', async () => {
    const user = await createTestUser();
    const { job } = await seedJob(user);
    const overrides = getDatabase().collection(COLLECTION_PATHS.alarmOverrides(user.id));
    await Promise.all([overrides.add({ jobId: job.id }), overrides.add({ jobId: 'other' })]);

    await user.call(deleteJobCallable, { jobId: job.id });

    expect(await readCollection(overrides.path)).toEqual([{ jobId: 'other' }]);
  });

  it('finishes an interrupted deletion', async () => {
    const user = await createTestUser();
    const { job } = await seedJob(user, {
      deleted: true,
      memberIds: [],
      items: [{ title: 'Ceremony' }],
    });

    await user.call(deleteJobCallable, { jobId: job.id });

    expect(await readCollection(COLLECTION_PATHS.items(job.id))).toEqual([]);
  });

  it('refuses a crew member', async () => {
    const { crewMember, job } = await seedWedding();
    const client = await signInTestUser(crewMember);

    await expect(client.call(deleteJobCallable, { jobId: job.id })).rejects.toMatchObject({
      details: { reason: 'jobNotFound' },
    });
  });
});

import {
  COLLECTION_PATHS,
  createShareLinkCallable,
  joinSharedJobCallable,
  leaveSharedJobCallable,
  LIMITS,
  previewSharedJobCallable,
  revokeShareLinkCallable,
  updateCrewProfileCallable,
} from '@cuelight/domain';
import { collection, doc, getDocs, setDoc } from 'firebase/firestore';
import { describe, expect, it } from 'vitest';
import { getJobReference, getUserReference, readJob } from '../../functions/src/common/documents';
import { revokeShareLink } from '../../functions/src/sharing/revokeShareLink';
import {
  createId,
  createTestClient,
  createTestUser,
  getDatabase,
  seedJob,
  type TestUser,
} from '../support';
import { readCollection } from '../support/storedDocuments';

function buildRefusalMatcher(reason: string): object {
  return { details: { reason } };
}

async function createSharedJob() {
  const [owner, guest] = await Promise.all([
    createTestUser({ displayName: 'Maya', profession: 'Videographer' }),
    createTestUser({ displayName: 'Jonah' }),
  ]);
  const { job } = await seedJob(owner, {
    title: 'Gala',
    items: [{ title: 'Doors', start: '18:00' }],
  });
  const { token } = await owner.call(createShareLinkCallable, { jobId: job.id });
  const { id, title, startDate, endDate, timeZone } = job;
  return { owner, guest, jobId: id, token, summary: { id, title, startDate, endDate, timeZone } };
}

async function createJoinedJob() {
  const sharedJob = await createSharedJob();
  const { guest, jobId, token } = sharedJob;
  await guest.call(joinSharedJobCallable, { token });
  const syncState = {
    id: guest.id,
    tickedEntryIds: [],
    scheduleHash: '',
    syncedAt: 0,
    updatedAt: 0,
  };
  await setDoc(doc(guest.firestore, COLLECTION_PATHS.crewSyncStates(jobId), guest.id), syncState);
  return sharedJob;
}

async function countReadableItems(user: TestUser, jobId: string): Promise<number> {
  return (await getDocs(collection(user.firestore, COLLECTION_PATHS.items(jobId)))).size;
}

describe('createShareLink', () => {
  it('stores a token of 128 bits without advancing updatedAt', async () => {
    const { jobId, token } = await createSharedJob();
    expect(token).toMatch(/^[0-9a-f]{32}$/);
    expect(await readJob(jobId)).toMatchObject({ shareToken: token, updatedAt: 0 });
  });

  it('adds the owner to the crew', async () => {
    const { owner, jobId } = await createSharedJob();
    expect(await readCollection(COLLECTION_PATHS.crew(jobId))).toMatchObject([
      { userId: owner.id, role: 'owner', displayName: 'Maya' },
    ]);
  });

  it('returns the same token when it is repeated', async () => {
    const { owner, jobId, token } = await createSharedJob();
    expect(await owner.call(createShareLinkCallable, { jobId })).toEqual({ token });
  });

  it('refuses a crew member', async () => {
    const { guest, jobId } = await createJoinedJob();
    await expect(guest.call(createShareLinkCallable, { jobId })).rejects.toMatchObject(
      buildRefusalMatcher('jobNotFound'),
    );
  });
});

describe('previewSharedJob', () => {
  it('returns the job summary and its owner', async () => {
    const { guest, token, summary } = await createSharedJob();
    expect(await guest.call(previewSharedJobCallable, { token })).toEqual({
      job: summary,
      ownerName: 'Maya',
      ownerProfession: 'Videographer',
      role: null,
    });
  });

  it('reports the role of each member', async () => {
    const { owner, guest, token } = await createJoinedJob();
    const previews = await Promise.all(
      [owner, guest].map((user) => user.call(previewSharedJobCallable, { token })),
    );
    expect(previews.map(({ role }) => role)).toEqual(['owner', 'crew']);
  });

  it.each(['0'.repeat(32), '', 'a/b'])('refuses the unknown token "%s"', async (token) => {
    const guest = await createTestUser();
    await expect(guest.call(previewSharedJobCallable, { token })).rejects.toMatchObject(
      buildRefusalMatcher('linkUnknown'),
    );
  });

  it('refuses a signed-out caller', async () => {
    const { token } = await createSharedJob();
    await expect(
      createTestClient().call(previewSharedJobCallable, { token }),
    ).rejects.toMatchObject(buildRefusalMatcher('signedOut'));
  });
});

describe('joinSharedJob', () => {
  it('lets a user without a plan read the run sheet', async () => {
    const { guest, jobId } = await createJoinedJob();
    expect(await countReadableItems(guest, jobId)).toBe(1);
  });

  it('adds a member once when two requests race', async () => {
    const { owner, guest, jobId, token } = await createSharedJob();
    await Promise.all([1, 2].map(() => guest.call(joinSharedJobCallable, { token })));
    expect((await readJob(jobId))?.memberIds).toEqual([owner.id, guest.id]);
  });

  it('keeps the role of an owner who opens their own link', async () => {
    const { owner, jobId, token } = await createSharedJob();
    await owner.call(joinSharedJobCallable, { token });
    expect(await readCollection(COLLECTION_PATHS.crew(jobId))).toMatchObject([{ role: 'owner' }]);
  });

  it('admits the 100th crew member and refuses the next', async () => {
    const { owner, guest, jobId, token } = await createSharedJob();
    const crewIds = Array.from({ length: LIMITS.crewPerJob - 1 }, createId);
    await getJobReference(jobId).update({ memberIds: [owner.id, ...crewIds] });
    await guest.call(joinSharedJobCallable, { token });
    const lateGuest = await createTestUser();
    await expect(lateGuest.call(joinSharedJobCallable, { token })).rejects.toMatchObject(
      buildRefusalMatcher('crewFull'),
    );
  });

  it('removes the former job of a member who returns', async () => {
    const { guest, jobId, token } = await createJoinedJob();
    await guest.call(leaveSharedJobCallable, { jobId });
    await guest.call(joinSharedJobCallable, { token });
    expect(await readCollection(COLLECTION_PATHS.formerJobs(guest.id))).toEqual([]);
  });
});

describe('updateCrewProfile', () => {
  it('copies the caller’s name and profession to their crew document', async () => {
    const { guest, jobId } = await createJoinedJob();
    const profile = { displayName: 'Jonah Reyes', profession: 'DJ' };
    await getUserReference(guest.id).update(profile);
    await guest.call(updateCrewProfileCallable, { jobId });
    expect(await readCollection(COLLECTION_PATHS.crew(jobId))).toContainEqual(
      expect.objectContaining({ id: guest.id, role: 'crew', ...profile }),
    );
  });

  it('creates no crew document for a user who has not joined', async () => {
    const { guest, jobId } = await createSharedJob();
    await guest.call(updateCrewProfileCallable, { jobId });
    expect(await readCollection(COLLECTION_PATHS.crew(jobId))).toMatchObject([{ role: 'owner' }]);
  });
});

describe('revoking the link of a full crew', () => {
  it('gives every member a former job', async () => {
    const { owner, jobId } = await createSharedJob();
    const crewIds = Array.from({ length: LIMITS.crewPerJob }, createId);
    await getJobReference(jobId).update({ memberIds: [owner.id, ...crewIds] });
    await owner.call(revokeShareLinkCallable, { jobId });
    const formerJobs = await getDatabase().getAll(
      ...crewIds.map((uid) =>
        getDatabase().collection(COLLECTION_PATHS.formerJobs(uid)).doc(jobId),
      ),
    );
    expect(formerJobs.filter(({ exists }) => exists)).toHaveLength(LIMITS.crewPerJob);
  });
});

describe.each([
  ['leaveSharedJob', leaveSharedJobCallable, 'guest'],
  ['revokeShareLink', revokeShareLinkCallable, 'owner'],
] as const)('after %s', (_name, callable, caller) => {
  async function endMembership() {
    const joinedJob = await createJoinedJob();
    await joinedJob[caller].call(callable, { jobId: joinedJob.jobId });
    return joinedJob;
  }

  it('the former member cannot read the run sheet', async () => {
    const { guest, jobId } = await endMembership();
    await expect(countReadableItems(guest, jobId)).rejects.toMatchObject({
      code: 'permission-denied',
    });
  });

  it('the job holds nothing of the former member', async () => {
    const { owner, jobId } = await endMembership();
    expect((await readJob(jobId))?.memberIds).toEqual([owner.id]);
    expect(await readCollection(COLLECTION_PATHS.crewSyncStates(jobId))).toEqual([]);
  });

  it('the former member keeps only the job summary', async () => {
    const { guest, summary } = await endMembership();
    expect(await readCollection(COLLECTION_PATHS.formerJobs(guest.id))).toEqual([summary]);
  });

  it('a repeated request succeeds', async () => {
    const endedJob = await endMembership();
    expect(await endedJob[caller].call(callable, { jobId: endedJob.jobId })).toEqual({});
  });
});

describe('leaveSharedJob', () => {
  it('refuses the owner', async () => {
    const { owner, jobId } = await createSharedJob();
    await expect(owner.call(leaveSharedJobCallable, { jobId })).rejects.toMatchObject(
      buildRefusalMatcher('ownerCannotLeave'),
    );
  });

  it('reveals nothing of the job to a user who never joined', async () => {
    const { guest, jobId } = await createSharedJob();
    await guest.call(leaveSharedJobCallable, { jobId });
    expect(await readCollection(COLLECTION_PATHS.formerJobs(guest.id))).toEqual([]);
  });
});

describe('revokeShareLink', () => {
  it('refuses a crew member', async () => {
    const { guest, jobId } = await createJoinedJob();
    await expect(guest.call(revokeShareLinkCallable, { jobId })).rejects.toMatchObject(
      buildRefusalMatcher('jobNotFound'),
    );
  });

  it('keeps the old token revoked after a new link is created', async () => {
    const { owner, guest, jobId, token } = await createJoinedJob();
    await owner.call(revokeShareLinkCallable, { jobId });
    await owner.call(createShareLinkCallable, { jobId });
    await expect(guest.call(joinSharedJobCallable, { token })).rejects.toMatchObject(
      buildRefusalMatcher('linkRevoked'),
    );
  });

  it('readmits nobody with a new link', async () => {
    const { owner, jobId } = await createJoinedJob();
    await owner.call(revokeShareLinkCallable, { jobId });
    await owner.call(createShareLinkCallable, { jobId });
    expect(await readCollection(COLLECTION_PATHS.crew(jobId))).toMatchObject([
      { userId: owner.id },
    ]);
  });

  it('leaves a deleted job without members', async () => {
    const { jobId } = await createJoinedJob();
    await getJobReference(jobId).update({ deleted: true });
    await revokeShareLink({ id: jobId });
    expect((await getJobReference(jobId).get()).data()).toMatchObject({
      memberIds: [],
      shareToken: null,
    });
  });
});

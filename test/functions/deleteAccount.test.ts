import {
  deleteAccountCallable,
  startSessionCallable,
  type FieldNote,
  type Job,
} from '@cuelight/domain';
import type { DocumentReference } from 'firebase-admin/firestore';
import { beforeAll, describe, expect, it } from 'vitest';
import { getFakeServerUrl } from '../../dev/backend/addresses';
import { findAuthUser } from '../../functions/src/account/findAuthUser';
import { getJobReference, getUserReference, readJob } from '../../functions/src/common/documents';
import {
  createId,
  createTestUser,
  seedCrewMember,
  seedJob,
  seedNote,
  seedUser,
  type SeededUser,
  type TestUser,
} from '../support';

function deleteAccount(
  user: TestUser,
  appleAuthorizationCode: string | null = null,
): Promise<unknown> {
  return user.call(deleteAccountCallable, { appleAuthorizationCode });
}

async function hasData(reference: DocumentReference): Promise<boolean> {
  return (await reference.get()).exists || (await reference.listCollections()).length > 0;
}

describe('deleting an account', () => {
  let user: TestUser;
  let colleague: SeededUser;
  let ownJob: Job;
  let colleagueJob: Job;
  let colleagueNote: FieldNote;

  beforeAll(async () => {
    [user, colleague] = await Promise.all([createTestUser({ planTier: 'solo' }), seedUser()]);
    ownJob = (
      await seedJob(user, {
        shareToken: createId(),
        items: [{ title: 'Vows', checklist: ['Rings'] }],
      })
    ).job;
    colleagueJob = (await seedJob(colleague, { shareToken: createId() })).job;
    await seedCrewMember(ownJob, colleague);
    await seedCrewMember(colleagueJob, user);
    await seedNote(user, colleagueJob, { text: 'Mine', capturedAt: 1 });
    colleagueNote = await seedNote(colleague, ownJob, { text: 'Theirs', capturedAt: 1 });
    await deleteAccount(user);
  });

  it('removes the jobs of the user with their content and links', async () => {
    expect(await hasData(getJobReference(ownJob.id))).toBe(false);
  });

  it('removes the user document and everything under it', async () => {
    expect(await hasData(getUserReference(user.id))).toBe(false);
  });

  it('removes the user from the jobs of others', async () => {
    expect((await readJob(colleagueJob.id))?.memberIds).toEqual([colleague.id]);
    expect(await hasData(getJobReference(colleagueJob.id).collection('crew').doc(user.id))).toBe(
      false,
    );
  });

  it('keeps the notes of the crew', async () => {
    expect(
      await hasData(getUserReference(colleague.id).collection('notes').doc(colleagueNote.id)),
    ).toBe(true);
  });

  it('removes the Auth account', async () => {
    expect(await findAuthUser({ uid: user.id })).toBeNull();
  });

  it('is not undone by a session that is still running', async () => {
    await user.call(startSessionCallable, { displayName: '' }).catch(() => undefined);
    expect(await hasData(getUserReference(user.id))).toBe(false);
  });
});

it('finishes a deletion that was interrupted', async () => {
  const user = await createTestUser();
  const { job } = await seedJob(user, { deleted: true, memberIds: [], items: [{ title: 'Vows' }] });
  await getUserReference(user.id).delete();
  await deleteAccount(user);
  expect(await hasData(getJobReference(job.id))).toBe(false);
});

describe('Sign in with Apple', () => {
  it('has its token revoked', async () => {
    const code = createId();
    await deleteAccount(await createTestUser(), code);
    const response = await fetch(`${getFakeServerUrl('appleSignIn')}/revoked`);
    expect(await response.json()).toContain(`refresh-${code}`);
  });

  it('keeps the account when Apple refuses the code', async () => {
    const user = await createTestUser();
    await expect(deleteAccount(user, 'expired')).rejects.toMatchObject({
      details: { reason: 'appleRevocationFailed' },
    });
    expect(await hasData(getUserReference(user.id))).toBe(true);
  });
});

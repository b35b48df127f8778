import { COLLECTION_PATHS, LIMITS } from '@cuelight/domain';
import { fireEvent, waitFor } from '@testing-library/react-native';
import { getDatabase } from '../../dev/backend/admin';
import { createId, seedUser } from '../../dev/seeds';
import { getJobReference } from '../../functions/src/common/documents';
import { enforceRateLimit } from '../../functions/src/common/rateLimit';
import { JOIN_RATE_LIMIT } from '../../functions/src/sharing/joinSharedJob';
import { revokeShareLink } from '../../functions/src/sharing/revokeShareLink';
import { launchApp, type TestApp } from '../support/launchApp';
import { getLink, launchOnToday, NOW, seedJoinedJob, seedSharedJob } from './sharingFixture';

async function expectReadOnlyTimeline(app: TestApp): Promise<void> {
  await app.screen.findByText(/^Shared by Maya/);
  expect(app.screen.getAllByText('Ceremony')).not.toHaveLength(0);
  expect(
    app.screen.queryByRole('button', { name: /^(Shift the day|Add an item|Add item|Edit job)/ }),
  ).toBeNull();
}

describe('opening a link', () => {
  it('acceptance check 8: a user with no plan joins, and the job loads read-only', async () => {
    const { guest, job } = await seedSharedJob();
    const app = await launchApp({ user: guest, now: NOW });
    await app.openLink(getLink(job));
    await app.screen.findByText('Videographer · Owner');
    await app.press('Join');
    await expectReadOnlyTimeline(app);
  });

  it('acceptance check 8: from a signed-out cold start, the join continues after a first sign-in', async () => {
    const { job } = await seedSharedJob();
    const app = await launchApp({
      now: NOW,
      configure: ({ links }) => links.setInitialUrl(getLink(job)),
    });
    await app.press('Continue with Google');
    await app.press('Join');
    await expectReadOnlyTimeline(app);
  });

  it('accepts a pasted message that contains the link', async () => {
    const { guest, job } = await seedSharedJob();
    const app = await launchApp({ user: guest, now: NOW });
    app.services.sharing.copyText(`See you at 2! ${getLink(job)}.`);
    await app.press(/^Join with a crew link/);
    await app.press('Paste');
    expect(await app.screen.findByRole('button', { name: 'Join' })).toBeTruthy();
  });

  it('gives the owner the name that a user without one types', async () => {
    const [{ job }, guest] = await Promise.all([seedSharedJob(), seedUser({ displayName: '' })]);
    const app = await launchApp({ user: guest, now: NOW });
    await app.openLink(getLink(job));
    await app.type('Your name', 'Tess');
    await app.press('Join');
    await app.screen.findByText(/^Shared by Maya/);
    const member = await getDatabase()
      .collection(COLLECTION_PATHS.crew(job.id))
      .doc(guest.id)
      .get();
    expect(member.get('displayName')).toBe('Tess');
  });

  it('does not join without a name', async () => {
    const [{ job }, guest] = await Promise.all([seedSharedJob(), seedUser({ displayName: '' })]);
    const app = await launchApp({ user: guest, now: NOW });
    await app.openLink(getLink(job));
    await app.type('Your name', '  ');
    await app.press('Join');
    expect(await app.screen.findByText(/^Enter your name/)).toBeTruthy();
  });

  it('waits offline and loads when the connection returns', async () => {
    const { guest, job } = await seedSharedJob();
    const app = await launchApp({ user: guest, now: NOW });
    await app.setOnline(false);
    await app.openLink(getLink(job));
    await app.screen.findByText(/^Joining needs a connection/);
    await app.setOnline(true);
    expect(await app.screen.findByRole('button', { name: 'Join' })).toBeTruthy();
  });

  it.each([
    ['owner', 'This is your own job'],
    ['guest', 'You’re already on this job'],
  ] as const)('recognizes the job of its %s without a connection', async (role, heading) => {
    const joinedJob = await seedJoinedJob();
    const app = await launchOnToday(joinedJob[role]);
    await app.setOnline(false);
    await app.openLink(getLink(joinedJob.job));
    expect(await app.screen.findByText(heading)).toBeTruthy();
  });

  it('says that a revoked link was turned off', async () => {
    const { guest, job } = await seedSharedJob();
    await revokeShareLink(job);
    const app = await launchApp({ user: guest, now: NOW });
    await app.openLink(getLink(job));
    expect(await app.screen.findByText('This link was turned off')).toBeTruthy();
  });

  it('says when to retry after too many attempts', async () => {
    const { guest, job } = await seedSharedJob();
    for (let count = 0; count < JOIN_RATE_LIMIT.maximumCount; count += 1) {
      await enforceRateLimit(JOIN_RATE_LIMIT, guest.id);
    }
    const app = await launchApp({ user: guest, now: NOW });
    await app.openLink(getLink(job));
    expect(await app.screen.findByText(/Try again in \d+ min/)).toBeTruthy();
  });

  it('names the crew limit of a full job', async () => {
    const { owner, guest, job } = await seedSharedJob();
    const memberIds = [owner.id, ...Array.from({ length: LIMITS.crewPerJob }, createId)];
    await getJobReference(job.id).update({ memberIds });
    const app = await launchApp({ user: guest, now: NOW });
    await app.openLink(getLink(job));
    await app.press('Join');
    expect(await app.screen.findByText(/already has 100 crew/)).toBeTruthy();
  });

  it('keeps the tabs when a join completes after its screen was closed', async () => {
    const { guest, job } = await seedSharedJob();
    const app = await launchApp({ user: guest, now: NOW });
    await app.openLink(getLink(job));
    const triggerHaptic = jest.spyOn(app.services.haptics, 'trigger');
    const closeButton = await app.screen.findByRole('button', { name: 'Close' });
    await app.press('Join');
    await fireEvent.press(closeButton);
    await waitFor(() => expect(triggerHaptic).toHaveBeenCalledWith('success'));
    expect(await app.screen.findByRole('tab', { name: 'Settings' })).toBeTruthy();
  });

  it('says that an unknown link does not work', async () => {
    const app = await launchApp({ user: await seedUser(), now: NOW });
    await app.openLink('cuelight://join/unknown');
    expect(await app.screen.findByText('This link doesn’t work')).toBeTruthy();
  });
});

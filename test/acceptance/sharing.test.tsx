import { COLLECTION_PATHS, type Job } from '@cuelight/domain';
import { waitFor } from '@testing-library/react-native';
import { getDatabase } from '../../dev/backend/admin';
import {
  createId,
  getSampleInstant,
  seedCrewMember,
  seedJob,
  seedNote,
  seedUser,
} from '../../dev/seeds';
import { revokeShareLink } from '../../functions/src/sharing/revokeShareLink';
import { launchApp, type TestApp } from '../support/launchApp';

const NOW = getSampleInstant('12:00');
const ITEMS = [{ title: 'Ceremony', start: '15:00', checklist: ['First kiss'] }];
const CREW_SYNC_TIMEOUT_MS = 10_000;

function getLink({ shareToken }: Job): string {
  return `https://cuelight.example/join/${shareToken}`;
}

async function seedSharedJob() {
  const [owner, guest] = await Promise.all([
    seedUser({ displayName: 'Maya', profession: 'Videographer' }),
    seedUser({ displayName: 'Jonah', profession: '' }),
  ]);
  const { job } = await seedJob(owner, { title: 'Gala', shareToken: createId(), items: ITEMS });
  await seedCrewMember(job, owner, 'owner');
  return { owner, guest, job };
}

async function seedJoinedJob() {
  const sharedJob = await seedSharedJob();
  await seedCrewMember(sharedJob.job, sharedJob.guest);
  return sharedJob;
}

async function launchOnToday(user: { id: string }): Promise<TestApp> {
  const app = await launchApp({ user, now: NOW });
  await app.press('Today', 'tab');
  await app.screen.findAllByText('Ceremony');
  return app;
}

async function launchOnChecklists(user: { id: string }): Promise<TestApp> {
  const app = await launchApp({ user, now: NOW });
  await app.press(/^Gala/);
  await app.press('Checklists', 'tab');
  return app;
}

async function shiftFiveMinutes(app: TestApp): Promise<void> {
  await app.press('Shift the day');
  await app.press('5 minutes later');
  await app.press('Shift 5 min later');
}

async function expectReadOnlyTimeline(app: TestApp): Promise<void> {
  await app.screen.findByText(/^Shared by Maya/);
  expect(app.screen.getAllByText('Ceremony')).not.toHaveLength(0);
  expect(
    app.screen.queryByRole('button', { name: /^(Shift the day|Add an item|Add item|Edit job)/ }),
  ).toBeNull();
}

describe('opening a link', () => {
  it('check 8: a user with no plan joins, and the job loads read-only', async () => {
    const { guest, job } = await seedSharedJob();
    const app = await launchApp({ user: guest, now: NOW });
    await app.openLink(getLink(job));
    await app.screen.findByText('Videographer · Owner');
    await app.press('Join');
    await expectReadOnlyTimeline(app);
  });

  it('check 8: from a signed-out cold start, the join continues after a first sign-in', async () => {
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

  it('says that an unknown link does not work', async () => {
    const app = await launchApp({ user: await seedUser(), now: NOW });
    await app.openLink('cuelight://join/unknown');
    expect(await app.screen.findByText('This link doesn’t work')).toBeTruthy();
  });
});

describe('the owner', () => {
  it('creates a link and sends it', async () => {
    const owner = await seedUser();
    await seedJob(owner, { title: 'Gala', items: ITEMS });
    const app = await launchOnToday(owner);
    await app.press('Crew');
    await app.press('Create link');
    await app.press('Send link');
    expect(app.services.sharing.getSharedItems()).toEqual([
      {
        kind: 'text',
        text: expect.stringMatching(/Gala.*https:\/\/cuelight\.example\/join\/[0-9a-f]{32}$/),
      },
    ]);
  });

  it('copies the link', async () => {
    const { owner, job } = await seedSharedJob();
    const app = await launchOnToday(owner);
    await app.press('Crew');
    await app.press('Copy link');
    expect(app.services.sharing.getClipboardText()).toBe(getLink(job));
  });

  it('tells the crew about a shift in one tap', async () => {
    const { owner } = await seedJoinedJob();
    const app = await launchOnToday(owner);
    await shiftFiveMinutes(app);
    await app.press('Tell crew');
    expect(app.services.sharing.getSharedItems()).toEqual([
      { kind: 'text', text: expect.stringMatching(/moved 5 min later.*15:05 Ceremony/s) },
    ]);
  });

  it('sees that an offline crew phone has old times until it syncs', async () => {
    const { owner, guest } = await seedJoinedJob();
    const crewApp = await launchOnToday(guest);
    const ownerApp = await launchOnToday(owner);
    await ownerApp.press('Crew');
    await ownerApp.screen.findByText('Has the latest times');
    await ownerApp.press('Back');
    await crewApp.setOnline(false);
    await shiftFiveMinutes(ownerApp);
    await ownerApp.press('Crew');
    await ownerApp.screen.findByText(/^Has old times/);
    await crewApp.setOnline(true);
    expect(await ownerApp.screen.findByText('Has the latest times')).toBeTruthy();
  });

  it('sees the name that a crew member changed offline once they reconnect', async () => {
    const { owner, guest } = await seedJoinedJob();
    const ownerApp = await launchOnToday(owner);
    await ownerApp.press('Crew');
    const crewApp = await launchOnToday(guest);
    await crewApp.setOnline(false);
    await crewApp.press('Settings', 'tab');
    await crewApp.press(/^Jonah/);
    await crewApp.type('Name', 'Jonah Reyes');
    await crewApp.press('Save');
    await crewApp.setOnline(true);
    expect(await ownerApp.screen.findByText('Jonah Reyes')).toBeTruthy();
  });

  it('dismisses the shift’s Undo when a note starts', async () => {
    const { owner } = await seedJoinedJob();
    const app = await launchOnToday(owner);
    await shiftFiveMinutes(app);
    await app.screen.findByRole('button', { name: 'Undo' });
    await app.press('Take a note');
    expect(app.screen.queryByRole('button', { name: 'Undo' })).toBeNull();
  });

  it('sees who ticked a shot', async () => {
    const { owner, guest } = await seedJoinedJob();
    const ownerApp = await launchOnChecklists(owner);
    const crewApp = await launchOnChecklists(guest);
    await crewApp.press('First kiss', 'checkbox');
    expect(await ownerApp.screen.findByText('Ticked by Jonah')).toBeTruthy();
  });
});

describe('a crew member', () => {
  it('check 9: sees the owner’s new item title within 10 seconds', async () => {
    const { owner, guest } = await seedJoinedJob();
    const crewApp = await launchOnToday(guest);
    const ownerApp = await launchOnToday(owner);
    await ownerApp.press(/^Ceremony, /);
    await ownerApp.type('Title', 'Vows');
    await ownerApp.press('Save');
    const matches = await crewApp.screen.findAllByText(
      'Vows',
      {},
      { timeout: CREW_SYNC_TIMEOUT_MS },
    );
    expect(matches).not.toHaveLength(0);
  });

  it('sees what changed until they acknowledge it, also after a restart', async () => {
    const { guest, job } = await seedJoinedJob();
    const app = await launchOnToday(guest);
    await getDatabase()
      .collection(COLLECTION_PATHS.jobs())
      .doc(job.id)
      .update({ shiftMinutes: 20 });
    await app.screen.findByText('“Ceremony” moved 20 min later');
    await app.restart();
    await app.press('See changes');
    await app.screen.findByLabelText('Sat 15:20, was Sat 15:00');
    await app.press('Got it');
    expect(app.screen.queryByText('See changes')).toBeNull();
  });

  it('writes no sync state when the times are unchanged', async () => {
    const { guest, job } = await seedJoinedJob();
    const reference = getDatabase()
      .collection(COLLECTION_PATHS.crewSyncStates(job.id))
      .doc(guest.id);
    const app = await launchOnToday(guest);
    await app.runtime.refresh();
    const syncState = (await reference.get()).data();
    await app.restart();
    await app.runtime.refresh();
    expect(syncState).toBeDefined();
    expect((await reference.get()).data()).toEqual(syncState);
  });

  it('loses the job and its alarms when the owner turns the link off', async () => {
    const { owner, guest } = await seedJoinedJob();
    const crewApp = await launchOnToday(guest);
    await waitFor(() => expect(crewApp.services.push.getScheduledAlarms()).toHaveLength(1));
    const ownerApp = await launchOnToday(owner);
    await ownerApp.press('Crew');
    await ownerApp.press('Turn off link');
    await ownerApp.press('Turn it off');
    await waitFor(() => expect(crewApp.services.push.getScheduledAlarms()).toEqual([]));
    expect(crewApp.screen.queryByText('Ceremony')).toBeNull();
  });

  it('leaves the job and can still export their notes offline', async () => {
    const { guest, job } = await seedJoinedJob();
    await seedNote(guest, job, { text: 'Balcony shot', capturedAt: NOW });
    const app = await launchOnToday(guest);
    await app.press('Crew');
    await app.press('Leave this job');
    await app.press('Leave job');
    await app.screen.findByText('No longer shared');
    await app.setOnline(false);
    await app.restart();
    await app.press(/Your notes$/);
    await app.press('Export');
    await app.press('Export 1 marker');
    await waitFor(() =>
      expect(app.services.sharing.getSharedItems()).toMatchObject([{ name: 'Gala markers.xml' }]),
    );
  });
});

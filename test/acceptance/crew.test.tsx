import { addDays, COLLECTION_PATHS } from '@cuelight/domain';
import { waitFor } from '@testing-library/react-native';
import { getDatabase } from '../../dev/backend/admin';
import { seedJob, seedNote } from '../../dev/seeds';
import { revokeShareLink } from '../../functions/src/sharing/revokeShareLink';
import { launchApp } from '../support/launchApp';
import { launchOnToday, NOW, seedJoinedJob } from './sharingFixture';

const CREW_SYNC_TIMEOUT_MS = 10_000;

describe('a crew member', () => {
  it('acceptance check 9: sees the owner’s new item title within 10 seconds', async () => {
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

  it('is told about the loss of today’s job while other jobs are listed', async () => {
    const { guest, job } = await seedJoinedJob();
    await seedJob(guest, { startDate: addDays(job.startDate, 7) });
    await seedNote(guest, job, { text: 'Balcony shot', capturedAt: NOW });
    const app = await launchApp({ user: guest, now: NOW });
    await app.screen.findByRole('button', { name: /^Gala/ });
    await revokeShareLink(job);
    expect(await app.screen.findByText(/^You’re no longer on “Gala”/)).toBeTruthy();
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

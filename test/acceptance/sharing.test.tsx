import { seedJob, seedUser } from '../../dev/seeds';
import { launchApp, type TestApp } from '../support/launchApp';
import { getLink, ITEMS, launchOnToday, NOW, seedJoinedJob, seedSharedJob } from './sharingFixture';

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

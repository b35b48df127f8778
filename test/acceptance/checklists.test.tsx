import { waitFor } from '@testing-library/react-native';
import { getSampleInstant, SAMPLE_NOW, seedWedding } from '../../dev/seeds';
import { launchApp, type TestApp } from '../support/launchApp';
import { openToday, waitForRow } from '../support/openToday';

const ADD_SHOT_FIELD = 'Add a shot, or paste a list';
const CEREMONY = { title: 'Ceremony', start: '14:00', checklist: ['Rings', 'First kiss'] };

async function openCeremony(user: { id: string }): Promise<TestApp> {
  const app = await launchApp({ user, now: SAMPLE_NOW });
  await app.press('Today', 'tab');
  await app.press(/^Ceremony, /);
  return app;
}

describe('the owner', () => {
  async function openEditor(): Promise<TestApp> {
    const { app } = await openToday({ items: [CEREMONY] });
    await app.setOnline(false);
    await app.press(/^Ceremony, /);
    return app;
  }

  it('adds one shot for each line of a pasted list', async () => {
    const app = await openEditor();
    await app.type(ADD_SHOT_FIELD, '1. Processional\n2. Readings');
    expect(
      app.screen
        .getAllByRole('checkbox')
        .map(({ props }) => props.accessibilityLabel ?? props['aria-label']),
    ).toEqual(['Rings', 'First kiss', 'Processional', 'Readings']);
  });

  it('keeps a pasted list that is refused', async () => {
    const app = await openEditor();
    const text = `Readings\n${'x'.repeat(201)}`;
    await app.type(ADD_SHOT_FIELD, text);
    await app.screen.findByText(/^Keep each shot to 200 characters/);
    expect(app.screen.getByLabelText(ADD_SHOT_FIELD).props.value).toBe(text);
  });

  it('saves a shot that was typed but not yet added', async () => {
    const app = await openEditor();
    await app.type(ADD_SHOT_FIELD, 'Readings');
    await app.press('Save');
    await waitForRow(app, /^Ceremony, 14:00, 0 of 3 shots/);
  });

  it('keeps a tick without Save', async () => {
    const app = await openEditor();
    await app.press('Rings', 'checkbox');
    await app.press('Close');
    await waitForRow(app, /^Ceremony, 14:00, 1 of 2 shots/);
  });

  it('restores a deleted shot on Undo', async () => {
    const app = await openEditor();
    await app.press('Delete Rings');
    expect(app.screen.queryByRole('checkbox', { name: 'Rings' })).toBeNull();
    await app.press('Undo');
    await app.screen.findByRole('checkbox', { name: 'Rings' });
  });

  it('sees the job’s progress on the Checklists tab', async () => {
    const { app } = await openToday({ items: [CEREMONY, { title: 'Cake', checklist: ['Knife'] }] });
    await app.press('Jobs', 'tab');
    await app.press(/^Test job/);
    await app.press('Checklists', 'tab');
    await app.press('Knife', 'checkbox');
    await app.screen.findByText('1 of 3 shots');
  });

  it('opens the item that is chosen under Add shots', async () => {
    const { app } = await openToday({ items: [CEREMONY, { title: 'Cake' }] });
    await app.press('Jobs', 'tab');
    await app.press(/^Test job/);
    await app.press('Checklists', 'tab');
    await app.press('Add shots');
    await app.press('Cake, No time yet');
    await app.screen.findByDisplayValue('Cake');
  });

  it('sees which crew member ticked a shot', async () => {
    const { owner, crewMember } = await seedWedding();
    const ownerApp = await openCeremony(owner);
    const crewApp = await openCeremony(crewMember);
    await crewApp.press('First kiss', 'checkbox');
    await ownerApp.screen.findByRole('checkbox', { name: 'First kiss, Ticked by Jonah Reyes' });
  });
});

describe('a crew member', () => {
  it('cannot edit an item', async () => {
    const app = await openCeremony((await seedWedding()).crewMember);
    await app.screen.findByText('Only the owner can change this item.');
    expect(
      app.screen.queryByRole('button', { name: /^(Save|Delete item|Starts now)$/ }),
    ).toBeNull();
  });

  it('sets their own alarm', async () => {
    const app = await launchApp({ user: (await seedWedding()).crewMember, now: SAMPLE_NOW });
    await app.press('Today', 'tab');
    await app.press(/^Family photos, /);
    await app.press('30 minutes before', 'radio');
    await waitFor(() =>
      expect(app.services.push.getScheduledAlarms()[0]).toMatchObject({
        fireAt: getSampleInstant('15:30'),
      }),
    );
  });
});

import { waitFor } from '@testing-library/react-native';
import { getSampleInstant, SAMPLE_NOW } from '../../dev/seeds';
import { DOCUMENT_SCHEMAS } from '../../mobile/src/sync/collections';
import { launchApp } from '../support/launchApp';
// Phones hold this data. Never edit the file: a change that breaks these tests needs a migration.
import storedEntries from './fixtures/storageVersion1.json';

describe('a version 1 offline copy', () => {
  async function openStoredAccount() {
    const app = await launchApp({
      now: SAMPLE_NOW,
      configure: ({ connectivity }) => connectivity.setOnline(false),
    });
    await app.screen.findByText('Continue with Google');
    for (const [key, entry] of Object.entries(storedEntries)) {
      await app.services.storage.setItem(key, JSON.stringify(entry));
    }
    await app.restart({ isAuthRestored: false });
    await app.screen.findAllByText('Harbour wedding');
    return { app, account: app.runtime.store.getState().session.account.getState() };
  }

  it('opens without an unreadable entry', async () => {
    const { account } = await openStoredAccount();
    expect(account.issues).toEqual([]);
  });

  it('keeps its unsent write', async () => {
    const { account } = await openStoredAccount();
    expect(account.jobs.job1.items.map(({ title }) => title)).toEqual([
      'Ceremony',
      'Speeches and toasts',
    ]);
  });

  it('has items and shots with every field of the current schemas', async () => {
    const { items, checklistEntries } = (await openStoredAccount()).account.jobs.job1;
    expect(DOCUMENT_SCHEMAS.items.array().parse(items)).toEqual(items);
    expect(DOCUMENT_SCHEMAS.checklistEntries.array().parse(checklistEntries)).toEqual(
      checklistEntries,
    );
  });

  it('has a user without a next plan', async () => {
    const { account } = await openStoredAccount();
    expect(account.user.nextPlan).toBeNull();
  });

  it('schedules its shifted alarm with the lead of the user', async () => {
    const { app } = await openStoredAccount();
    const alarm = expect.objectContaining({
      kind: 'item',
      itemId: 'item1',
      fireAt: getSampleInstant('15:45'),
    });
    await waitFor(() => expect(app.services.push.getScheduledAlarms()).toContainEqual(alarm));
  });
});

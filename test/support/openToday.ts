import { waitFor } from '@testing-library/react-native';
import { getSampleInstant, seedJob, seedUser, type JobSeed, type SeededJob } from '../../dev/seeds';
import { launchApp, type TestApp } from './launchApp';

/** Covers a cold module cache, and a stalled emulator stream that the app has to replace. */
const FIRST_SYNC_TIMEOUT_MS = 60_000;

/** Until every listener is current, a late snapshot can render the rows again. */
async function waitForSync(app: TestApp, jobId: string): Promise<void> {
  await waitFor(
    () => {
      const account = app.runtime.store.getState().session?.account.getState();
      expect(account?.jobs[jobId]?.isLoaded).toBe(true);
      expect(account?.listenerStatus).toBe('live');
    },
    { timeout: FIRST_SYNC_TIMEOUT_MS },
  );
}

/** Launches the app as the owner of a new job, on its Today tab, once the items are shown. */
export async function openToday(
  seed: JobSeed,
  now = getSampleInstant('09:00'),
): Promise<SeededJob & { app: TestApp }> {
  const user = await seedUser({ planTier: 'solo' });
  const seededJob = await seedJob(user, { hasAppliedUpload: true, ...seed });
  const app = await launchApp({ user, now });
  await waitForSync(app, seededJob.job.id);
  await app.press('Today', 'tab');
  await app.screen.findByRole('button', { name: 'Add item' });
  return { ...seededJob, app };
}

/** Waits for the timeline row whose screen-reader label matches `label`. */
export async function waitForRow(app: TestApp, label: RegExp): Promise<void> {
  await app.screen.findByRole('button', { name: label });
}

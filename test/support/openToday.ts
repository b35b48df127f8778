import { getSampleInstant, seedJob, seedUser, type JobSeed, type SeededJob } from '../../dev/seeds';
import { launchApp, type TestApp } from './launchApp';

/** Launches the app as the owner of a new job, on its Today tab, once the items are shown. */
export async function openToday(
  seed: JobSeed,
  now = getSampleInstant('09:00'),
): Promise<SeededJob & { app: TestApp }> {
  const user = await seedUser({ planTier: 'solo' });
  const seededJob = await seedJob(user, { hasAppliedUpload: true, ...seed });
  const app = await launchApp({ user, now });
  await app.press('Today', 'tab');
  await app.screen.findByRole('button', { name: 'Add item' });
  return { ...seededJob, app };
}

/** Waits for the timeline row whose screen-reader label matches `label`. */
export async function waitForRow(app: TestApp, label: RegExp): Promise<void> {
  await app.screen.findByRole('button', { name: label });
}

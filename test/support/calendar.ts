import {
  COLLECTION_PATHS,
  connectCalendarCallable,
  jobSchema,
  syncCalendarCallable,
  type Job,
} from '@cuelight/domain';
import { getDatabase } from '../../dev/backend/admin';
import { buildPrimaryCalendar, setGoogleEvents } from '../../dev/seeds/googleEvents';
import type { FakeGoogleAccount, GoogleEvent } from '../../dev/servers/google/FakeGoogleAccount';
import { updateGoogleAccount } from '../../dev/servers/google/fakeGoogleClient';
import { createTestUser, type TestUser } from './testClients';

/** Creates a user with a plan and a Google account, which is not connected yet. */
export async function createGoogleUser(
  events: GoogleEvent[],
  account: Partial<FakeGoogleAccount> = {},
): Promise<TestUser> {
  const user = await createTestUser({ planTier: 'solo' });
  await updateGoogleAccount(user.id, { calendars: [buildPrimaryCalendar(events)], ...account });
  return user;
}

export function connectGoogleAccount(user: TestUser) {
  return user.call(connectCalendarCallable, { authCode: user.id });
}

export async function createConnectedUser(
  ...parameters: Parameters<typeof createGoogleUser>
): Promise<TestUser> {
  const user = await createGoogleUser(...parameters);
  await connectGoogleAccount(user);
  return user;
}

export function requestSync(user: TestUser) {
  return user.call(syncCalendarCallable, {});
}

/** Replaces the primary calendar's events and syncs. */
export async function syncEvents(user: TestUser, events: GoogleEvent[]): Promise<void> {
  await setGoogleEvents(user, events);
  await requestSync(user);
}

/** Ordered by start date. */
export async function listJobs(user: { id: string }): Promise<Job[]> {
  const snapshot = await getDatabase()
    .collection(COLLECTION_PATHS.jobs())
    .where('memberIds', 'array-contains', user.id)
    .get();
  return snapshot.docs
    .map((document) => jobSchema.parse(document.data()))
    .sort((first, second) => first.startDate.localeCompare(second.startDate));
}

export async function listJobTitles(user: { id: string }): Promise<string[]> {
  return (await listJobs(user)).map(({ title }) => title);
}

export async function getOnlyJob(user: { id: string }): Promise<Job> {
  const jobs = await listJobs(user);
  if (!jobs[0] || jobs.length > 1) throw new Error(`Expected 1 job, found ${jobs.length}`);
  return jobs[0];
}

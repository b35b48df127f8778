import {
  buildShareUrl,
  buildUpdateMessage,
  createShareLinkCallable,
  joinSharedJobCallable,
  leaveSharedJobCallable,
  previewSharedJobCallable,
  revokeShareLinkCallable,
  type Job,
  type SharedJobPreview,
} from '@cuelight/domain';
import type { JobData } from '../../sync/AccountState';
import { updatePreferences } from '../account/accountActions';
import type { SessionContext } from '../SessionContext';
import { getJobSchedule } from '../timeline/getJobSchedule';
import { waitForListeners } from '../waitForListeners';
import { findOwner } from './crewSelectors';

export function getShareUrl({ services }: SessionContext, { shareToken }: Job): string | null {
  return shareToken === null ? null : buildShareUrl(services.appInfo.shareBaseUrl, shareToken);
}

export async function createShareLink(session: SessionContext, jobId: string): Promise<void> {
  const { token } = await session.callFunction(createShareLinkCallable, { jobId });
  await waitForListeners(session, ({ jobs }) => jobs[jobId]?.job.shareToken === token);
}

export async function revokeShareLink(session: SessionContext, jobId: string): Promise<void> {
  await session.callFunction(revokeShareLinkCallable, { jobId });
  await waitForListeners(session, ({ jobs }) => jobs[jobId]?.job.shareToken === null);
}

export async function leaveJob(session: SessionContext, jobId: string): Promise<void> {
  await session.callFunction(leaveSharedJobCallable, { jobId });
}

/** A link to a job that is already on this phone is answered without the network. */
export async function previewSharedJob(
  session: SessionContext,
  token: string,
): Promise<SharedJobPreview> {
  const { jobs } = session.account.getState();
  const jobData = Object.values(jobs).find(({ job }) => job.shareToken === token);
  if (!jobData) return session.callFunction(previewSharedJobCallable, { token });
  const owner = findOwner(jobData);
  return {
    job: jobData.job,
    role: jobData.role,
    ownerName: owner?.displayName ?? '',
    ownerProfession: owner?.profession ?? '',
  };
}

/** `displayName` is saved first, so that the owner sees who joined. */
export async function joinSharedJob(
  session: SessionContext,
  token: string,
  displayName?: string,
): Promise<void> {
  if (displayName) {
    await updatePreferences(session, { displayName });
    await session.waitUntilWritesSent();
  }
  await session.callFunction(joinSharedJobCallable, { token });
}

/** Opens the share sheet with `summary` and the next times. Does nothing without a link. */
export async function messageCrew(
  session: SessionContext,
  jobData: JobData,
  summary: string,
): Promise<void> {
  const { job } = jobData;
  const shareUrl = getShareUrl(session, job);
  if (shareUrl === null) return;
  const { clock, sharing } = session.services;
  await sharing.shareText(
    buildUpdateMessage({
      jobTitle: job.title,
      summary,
      timedItems: getJobSchedule(jobData).timedItems,
      shareUrl,
      now: clock.now(),
      timeFormat: { timeZone: job.timeZone, uses24HourClock: clock.uses24HourClock() },
    }),
  );
}

import { updateCrewProfileCallable, type CrewMember, type User } from '@cuelight/domain';
import type { Unsubscribe } from '../../services/Unsubscribe';
import { hasUnsentWrites, type AccountState } from '../../sync/AccountState';
import type { SessionContext } from '../SessionContext';

function serializeProfile({ displayName, profession }: User | CrewMember): string {
  return JSON.stringify([displayName, profession]);
}

/** Has the server update each of the user's crew documents that differs from their profile. */
export function startCrewProfileUpdates(context: SessionContext): Unsubscribe {
  const requestedProfilesByJobId = new Map<string, string>();

  function requestUpdate(jobId: string, profile: string): void {
    if (requestedProfilesByJobId.get(jobId) === profile) return;
    requestedProfilesByJobId.set(jobId, profile);
    // After a failure, the next change of the account state repeats the request.
    context
      .callFunction(updateCrewProfileCallable, { jobId })
      .catch(() => requestedProfilesByJobId.delete(jobId));
  }

  function updateCrewProfiles(state: AccountState): void {
    // The function reads the profile on the server, so a pending edit must arrive there first.
    if (!state.user || state.listenerStatus !== 'live' || hasUnsentWrites(state)) return;
    const profile = serializeProfile(state.user);
    for (const { job, crew } of Object.values(state.jobs)) {
      const member = crew.find(({ userId }) => userId === context.uid);
      if (member && serializeProfile(member) !== profile) requestUpdate(job.id, profile);
    }
  }

  return context.account.subscribe(updateCrewProfiles);
}

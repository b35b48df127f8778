import type { CrewMember } from '@cuelight/domain';
import type { JobData } from '../../sync/AccountState';
import type { SessionContext } from '../SessionContext';
import { buildSyncStatePatch, findSyncState } from './crewSyncState';

/** Ticks a shot in the crew member's own document. The owner's checklist is not changed. */
export async function setCrewTick(
  session: SessionContext,
  jobId: string,
  entryId: string,
  isTicked: boolean,
): Promise<void> {
  const jobData = session.account.getState().jobs[jobId];
  if (!jobData) return;
  const ids = new Set(findSyncState(jobData, session.uid)?.tickedEntryIds);
  if (ids.has(entryId) === isTicked) return;
  if (isTicked) ids.add(entryId);
  else ids.delete(entryId);
  await session.write(`Your tick on “${jobData.job.title}”`, [
    buildSyncStatePatch(session, jobData, { tickedEntryIds: [...ids] }),
  ]);
}

/** Maps each checklist entry that crew have ticked to those members. */
export function getTickersByEntryId({
  crew,
  crewSyncStates,
}: Pick<JobData, 'crew' | 'crewSyncStates'>): Map<string, CrewMember[]> {
  const tickersByEntryId = new Map<string, CrewMember[]>();
  for (const member of crew) {
    const syncState = crewSyncStates.find(({ id }) => id === member.userId);
    for (const entryId of new Set(syncState?.tickedEntryIds)) {
      tickersByEntryId.set(entryId, [...(tickersByEntryId.get(entryId) ?? []), member]);
    }
  }
  return tickersByEntryId;
}

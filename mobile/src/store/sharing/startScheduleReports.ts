import type { AccountState, JobData } from '../../sync/AccountState';
import type { Unsubscribe } from '../../services/Unsubscribe';
import type { SessionContext } from '../SessionContext';
import { buildSyncStatePatch, findSyncState, getScheduleHash } from './crewSyncState';

/** Tells each shared job's owner which times this phone has, with one write for each change. */
export function startScheduleReports(context: SessionContext): Unsubscribe {
  // A refused write rolls back. Without this record it would be sent again without end.
  const handledHashesByJobId = new Map<string, string>();

  function reportSchedule(jobData: JobData): void {
    const scheduleHash = getScheduleHash(jobData);
    if (handledHashesByJobId.get(jobData.job.id) === scheduleHash) return;
    handledHashesByJobId.set(jobData.job.id, scheduleHash);
    if (findSyncState(jobData, context.uid)?.scheduleHash === scheduleHash) return;
    const syncedAt = context.services.clock.now();
    void context.write(null, [buildSyncStatePatch(context, jobData, { scheduleHash, syncedAt })]);
  }

  function reportSchedules({ jobs, listenerStatus }: AccountState): void {
    for (const jobId of handledHashesByJobId.keys()) {
      if (!jobs[jobId]) handledHashesByJobId.delete(jobId);
    }
    // Before that, the times may be stale and the document, with its ticks, may not have arrived.
    if (listenerStatus !== 'live') return;
    for (const jobData of Object.values(jobs)) {
      if (jobData.role === 'crew' && jobData.isLoaded) reportSchedule(jobData);
    }
  }

  return context.account.subscribe(reportSchedules);
}

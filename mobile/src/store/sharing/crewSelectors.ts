import { listCrewStatuses, type CrewMember, type CrewStatus } from '@cuelight/domain';
import { getScheduleHash } from './crewSyncState';
import type { JobData } from '../../sync/AccountState';

export function getCrewStatuses(jobData: JobData): CrewStatus[] {
  return listCrewStatuses(jobData.crew, jobData.crewSyncStates, getScheduleHash(jobData));
}

export function findOwner({ crew }: JobData): CrewMember | undefined {
  return crew.find(({ role }) => role === 'owner');
}

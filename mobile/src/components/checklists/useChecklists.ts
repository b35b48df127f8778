import { useMemo } from 'react';
import { useSession } from '../../hooks/useSession';
import { getChecklists, type Checklist } from '../../store/checklists/getChecklists';
import type { JobData } from '../../sync/AccountState';

export function useChecklists(jobData: JobData): ReadonlyMap<string, Checklist> {
  const { uid } = useSession();
  return useMemo(() => getChecklists(jobData, uid), [jobData, uid]);
}

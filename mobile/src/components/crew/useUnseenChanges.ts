import { buildSchedule, listScheduleChanges, type ScheduleChange } from '@cuelight/domain';
import { useMemo } from 'react';
import { useStore } from 'zustand';
import { useSession } from '../../hooks/useSession';
import { getJobSchedule } from '../../store/timeline/getJobSchedule';
import type { JobData } from '../../sync/AccountState';

/** The owner's changes that this crew member has not acknowledged. Empty for the owner. */
export function useUnseenChanges(jobData: JobData): ScheduleChange[] {
  const { seenSchedules } = useSession().sharing;
  const seenSchedule = useStore(seenSchedules, (schedules) => schedules[jobData.job.id]);
  const { scheduledItems } = getJobSchedule(jobData);
  return useMemo(
    () =>
      seenSchedule ? listScheduleChanges(seenSchedule.entries, buildSchedule(scheduledItems)) : [],
    [seenSchedule, scheduledItems],
  );
}

import { formatCount, type CalendarSyncResult } from '@cuelight/domain';

export function describeSyncResult({ addedJobCount }: CalendarSyncResult): string {
  return addedJobCount === 0
    ? 'Your jobs are up to date'
    : `${formatCount(addedJobCount, 'job')} added`;
}

import { formatCount, type CalendarSyncResult } from '@cuelight/domain';

export function describeSyncResult({ addedJobCount, changedJobCount }: CalendarSyncResult): string {
  const parts = [
    addedJobCount > 0 && `${formatCount(addedJobCount, 'job')} added`,
    changedJobCount > 0 && `${formatCount(changedJobCount, 'job')} changed`,
  ];
  return parts.filter(Boolean).join(', ') || 'Your jobs are up to date';
}

import { formatDate, formatTimeWithSeconds, getLocalDate, type JobSummary } from '@cuelight/domain';
import { useTimeFormat } from '../../hooks/useTimeFormat';

/** Formats "15:22:17" on the date of a one-day job, and "Sun 14, 00:12:05" otherwise. */
export function useStampFormatter(job: JobSummary): (instant: number) => string {
  const timeFormat = useTimeFormat(job.timeZone);
  return (instant) => {
    const date = getLocalDate(instant, job.timeZone);
    const time = formatTimeWithSeconds(instant, timeFormat);
    const isOnlyDate = date === job.startDate && date === job.endDate;
    return isOnlyDate ? time : `${formatDate(date, 'dayLabel')}, ${time}`;
  };
}

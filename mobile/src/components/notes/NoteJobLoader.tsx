import type { JobSummary, TimedItem } from '@cuelight/domain';
import type { ReactElement } from 'react';
import { useJob } from '../../hooks/useJob';
import { useAccount } from '../../hooks/useSession';
import { getJobSchedule } from '../../store/timeline/getJobSchedule';
import type { JobData } from '../../sync/AccountState';
import { JobLoader } from '../JobLoader';

export interface NoteJob {
  job: JobSummary;
  /** Empty for a former job, whose run sheet the user can no longer read. */
  timedItems: readonly TimedItem[];
  isFormer: boolean;
}

interface NoteJobLoaderProps {
  jobId: string;
  title: string;
  children(noteJob: NoteJob): ReactElement;
}

const NO_ITEMS: TimedItem[] = [];

/** Like `JobLoader`, but it waits for no run sheet and also loads a job that is no longer shared. */
export function NoteJobLoader({ jobId, title, children }: NoteJobLoaderProps): ReactElement {
  const jobData = useJob(jobId);
  const formerJob = useAccount((state) => state.formerJobs.find(({ id }) => id === jobId));

  function renderJob(data: JobData): ReactElement {
    return children({
      job: data.job,
      timedItems: getJobSchedule(data).timedItems,
      isFormer: false,
    });
  }

  if (jobData) return renderJob(jobData);
  if (formerJob) return children({ job: formerJob, timedItems: NO_ITEMS, isFormer: true });
  return (
    <JobLoader jobId={jobId} title={title}>
      {renderJob}
    </JobLoader>
  );
}

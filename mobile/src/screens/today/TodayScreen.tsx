import { MINUTE_MS } from '@cuelight/domain';
import type { ReactElement } from 'react';
import { Timeline } from '../../components/timeline/Timeline';
import { useClockSelector } from '../../hooks/useNow';
import { useAccount } from '../../hooks/useSession';
import { findCurrentJob } from '../../store/timeline/findCurrentJob';
import { Screen } from '../../ui/Screen';
import { ScreenHeader } from '../../ui/ScreenHeader';
import { NoCurrentJob, TodayLoading } from './TodayStates';
import { TodayHeader } from './TodayHeader';

export function TodayScreen(): ReactElement {
  const jobs = useAccount((state) => state.jobs);
  const hasLoadedJobs = useAccount((state) => state.hasLoadedJobs);
  const jobId = useClockSelector(
    MINUTE_MS,
    (now) => findCurrentJob(jobs, now)?.jobData.job.id ?? null,
  );
  const jobData = jobId === null ? undefined : jobs[jobId];

  if (!jobData) {
    return (
      <Screen>
        <ScreenHeader title="Today" />
        {hasLoadedJobs ? <NoCurrentJob /> : <TodayLoading />}
      </Screen>
    );
  }
  return (
    <Screen>
      <TodayHeader jobData={jobData} />
      {jobData.isLoaded ? <Timeline jobData={jobData} /> : <TodayLoading />}
    </Screen>
  );
}

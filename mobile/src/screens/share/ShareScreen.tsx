import type { ReactElement } from 'react';
import { JobLoader } from '../../components/JobLoader';
import { useSession } from '../../hooks/useSession';
import type { ScreenProps } from '../../navigation/routes';
import { getShareUrl } from '../../store/sharing/shareActions';
import type { JobData } from '../../sync/AccountState';
import { Screen } from '../../ui/Screen';
import { ScreenHeader } from '../../ui/ScreenHeader';
import { ActiveLink } from './ActiveLink';
import { CreateLink } from './CreateLink';
import { CrewView } from './CrewView';

function OwnerView({ jobData }: { jobData: JobData }): ReactElement {
  const shareUrl = getShareUrl(useSession(), jobData.job);
  if (shareUrl === null) return <CreateLink jobId={jobData.job.id} />;
  return <ActiveLink jobData={jobData} shareUrl={shareUrl} />;
}

function renderJob(jobData: JobData): ReactElement {
  const isOwner = jobData.role === 'owner';
  return (
    <Screen>
      <ScreenHeader
        title={isOwner ? 'Share with crew' : 'Crew'}
        subtitle={jobData.job.title}
        exit="back"
      />
      {isOwner ? <OwnerView jobData={jobData} /> : <CrewView jobData={jobData} />}
    </Screen>
  );
}

export function ShareScreen({ route }: ScreenProps<'Share'>): ReactElement {
  return (
    <JobLoader jobId={route.params.jobId} title="Crew">
      {renderJob}
    </JobLoader>
  );
}

import CalendarX from 'lucide-react-native/icons/calendar-x';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useJob } from '../hooks/useJob';
import { useDevice } from '../hooks/useRuntime';
import { useAccount } from '../hooks/useSession';
import type { JobData } from '../sync/AccountState';
import { MessageState } from '../ui/MessageState';
import { Screen, ScreenScroll } from '../ui/Screen';
import { ScreenHeader } from '../ui/ScreenHeader';
import { Skeleton } from '../ui/Skeleton';
import { SyncStatus } from './SyncStatus';

function UnloadedJob({ jobId }: { jobId: string }): ReactElement {
  const navigation = useNavigation();
  const isMissing = useAccount((state) => state.missingJobIds.includes(jobId));
  const isOnline = useDevice((state) => state.isOnline);
  if (isMissing) {
    return (
      <MessageState
        icon={CalendarX}
        tone="neutral"
        title="This job is no longer available"
        message="It was deleted, or its owner stopped sharing it."
        action={{
          label: 'Go to Jobs',
          onPress: () => navigation.navigate('Tabs', { screen: 'Jobs' }, { pop: true }),
        }}
      />
    );
  }
  if (!isOnline) {
    return (
      <MessageState
        icon={CloudOff}
        tone="neutral"
        title="This job isn’t saved on this phone"
        message="It opens as soon as you’re back online."
      />
    );
  }
  return (
    <>
      <SyncStatus />
      <Skeleton />
    </>
  );
}

interface JobLoaderProps {
  jobId: string;
  /** The header's title while the job is loading or unavailable. */
  title: string;
  children(jobData: JobData): ReactElement;
}

/** Renders a pushed screen once its job is loaded, and the loading, offline and missing states. */
export function JobLoader({ jobId, title, children }: JobLoaderProps): ReactElement {
  const jobData = useJob(jobId);
  if (jobData?.isLoaded) return children(jobData);
  return (
    <Screen>
      <ScreenHeader title={title} exit="back" />
      <ScreenScroll>
        <UnloadedJob jobId={jobId} />
      </ScreenScroll>
    </Screen>
  );
}

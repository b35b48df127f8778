import { getLocalDate, MINUTE_MS } from '@cuelight/domain';
import { useNavigation } from '@react-navigation/native';
import Unlink from 'lucide-react-native/icons/unlink';
import type { ReactElement } from 'react';
import { useNow } from '../../hooks/useNow';
import { useAccount } from '../../hooks/useSession';
import { Notice } from '../../ui/Notice';

/** Explains why a shared job that takes place today has left this phone. */
export function FormerJobNotice(): ReactElement | null {
  const navigation = useNavigation();
  const now = useNow(MINUTE_MS);
  const job = useAccount(({ formerJobs }) =>
    formerJobs.find(({ startDate, endDate, timeZone }) => {
      const today = getLocalDate(now, timeZone);
      return startDate <= today && today <= endDate;
    }),
  );
  if (!job) return null;
  return (
    <Notice
      tone="warning"
      icon={Unlink}
      message={`You’re no longer on “${job.title}”, so its alarms won’t ring.`}
      action={{
        label: 'Open notes',
        onPress: () => navigation.navigate('Notes', { jobId: job.id }),
      }}
    />
  );
}

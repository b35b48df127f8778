import { formatDateRange } from '@cuelight/domain';
import { useNavigation } from '@react-navigation/native';
import Users from 'lucide-react-native/icons/users';
import type { ReactElement } from 'react';
import { ShiftButton } from '../../components/timeline/ShiftButton';
import type { JobData } from '../../sync/AccountState';
import { IconButton } from '../../ui/IconButton';
import { ScreenHeader } from '../../ui/ScreenHeader';

export function TodayHeader({ jobData }: { jobData: JobData }): ReactElement {
  const navigation = useNavigation();
  const { job } = jobData;
  const [venueName] = job.venueAddress.split(',');
  const subtitle = [formatDateRange(job.startDate, job.endDate), venueName];
  return (
    <ScreenHeader title={job.title} subtitle={subtitle.filter(Boolean).join(' · ')}>
      <ShiftButton jobData={jobData} />
      <IconButton
        icon={Users}
        label="Crew"
        onPress={() => navigation.navigate('Share', { jobId: job.id })}
      />
    </ScreenHeader>
  );
}

import { formatCount } from '@cuelight/domain';
import { useNavigation } from '@react-navigation/native';
import Users from 'lucide-react-native/icons/users';
import type { ReactElement } from 'react';
import { findOwner, getCrewStatuses } from '../../store/sharing/crewSelectors';
import type { JobData } from '../../sync/AccountState';
import { ListRow, type ListRowProps } from '../../ui/ListRow';

function describeCrew(jobData: JobData): Pick<ListRowProps, 'title' | 'subtitle' | 'tone'> {
  const statuses = getCrewStatuses(jobData);
  const title = formatCount(statuses.length, 'crew member');
  if (jobData.role === 'crew') {
    return { title, subtitle: `Shared by ${findOwner(jobData)?.displayName || 'the owner'}` };
  }
  if (jobData.job.shareToken === null) {
    return { title: 'Share with crew', subtitle: 'One link for everyone' };
  }
  if (statuses.length === 0) return { title: 'Crew link is on', subtitle: 'Nobody has joined yet' };
  const behindCount = statuses.filter(({ hasLatestTimes }) => !hasLatestTimes).length;
  if (behindCount === 0) return { title, subtitle: 'Everyone has the latest times' };
  return { title, subtitle: `${behindCount} without the latest times`, tone: 'warning' };
}

export function CrewStatusRow({ jobData }: { jobData: JobData }): ReactElement {
  const navigation = useNavigation();
  return (
    <ListRow
      icon={Users}
      {...describeCrew(jobData)}
      onPress={() => navigation.navigate('Share', { jobId: jobData.job.id })}
    />
  );
}

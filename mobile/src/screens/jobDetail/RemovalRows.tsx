import type { Job } from '@cuelight/domain';
import { useNavigation } from '@react-navigation/native';
import EyeOff from 'lucide-react-native/icons/eye-off';
import LogOut from 'lucide-react-native/icons/log-out';
import type { ReactElement } from 'react';
import { useLeaveJob } from '../../components/crew/useLeaveJob';
import { useRequest } from '../../hooks/useRequest';
import { useSession } from '../../hooks/useSession';
import { hideCalendarEvent } from '../../store/calendar/hideCalendarEvent';
import type { JobData } from '../../sync/AccountState';
import { useConfirm } from '../../ui/ConfirmProvider';
import { ListGroup } from '../../ui/ListGroup';
import { ListRow } from '../../ui/ListRow';
import { ErrorNotice } from '../../ui/Notice';

export function LeaveJobRow({ jobData }: { jobData: JobData }): ReactElement {
  const leaveJob = useLeaveJob(jobData);
  return (
    <ListGroup>
      <ListRow
        icon={LogOut}
        tone="error"
        title="Leave this job"
        subtitle="You keep your notes"
        trailing={null}
        onPress={leaveJob}
      />
    </ListGroup>
  );
}

export function NotAJobRow({ job }: { job: Job }): ReactElement {
  const session = useSession();
  const navigation = useNavigation();
  const confirm = useConfirm();
  const request = useRequest();

  async function confirmHiding(): Promise<void> {
    const isConfirmed = await confirm({
      title: `Hide “${job.title}”?`,
      message:
        'It stays in your calendar and won’t come back as a job, even if it repeats. Anything you added to it here is deleted.',
      confirmLabel: 'Hide event',
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await request.run(async () => {
      await hideCalendarEvent(session, job.id);
      navigation.navigate('Tabs', { screen: 'Jobs' }, { pop: true });
    });
  }

  return (
    <>
      <ErrorNotice message={request.errorMessage} />
      <ListGroup>
        <ListRow
          icon={EyeOff}
          tone="neutral"
          title="Not a job"
          subtitle="Hide this calendar event"
          trailing={null}
          disabled={request.isPending}
          onPress={confirmHiding}
        />
      </ListGroup>
    </>
  );
}

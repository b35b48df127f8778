import LogOut from 'lucide-react-native/icons/log-out';
import type { ReactElement } from 'react';
import { useLeaveJob } from '../../components/crew/useLeaveJob';
import { SyncStatus } from '../../components/SyncStatus';
import { useSession } from '../../hooks/useSession';
import { findOwner, getCrewStatuses } from '../../store/sharing/crewSelectors';
import type { JobData } from '../../sync/AccountState';
import { Button } from '../../ui/Button';
import { ListGroup } from '../../ui/ListGroup';
import { ScreenScroll } from '../../ui/Screen';
import { Section } from '../../ui/Section';
import { Text } from '../../ui/Text';
import { MemberRow } from './CrewList';

/** What a crew member sees in place of the link: who is on the job, and the way out. */
export function CrewView({ jobData }: { jobData: JobData }): ReactElement {
  const { uid } = useSession();
  const leaveJob = useLeaveJob(jobData);
  const owner = findOwner(jobData);
  return (
    <ScreenScroll>
      <SyncStatus />
      <Section title="On this job">
        <ListGroup>
          {owner && <MemberRow member={owner} detail="Owner" />}
          {getCrewStatuses(jobData).map(({ member }) => (
            <MemberRow
              key={member.id}
              member={member}
              detail={member.userId === uid ? 'You' : undefined}
            />
          ))}
        </ListGroup>
        <Text variant="caption" color="textSecondary">
          Changes reach you while Cuelight is open. A locked phone keeps its old times and alarms,
          so open the app if you hear that the day has moved.
        </Text>
      </Section>
      <Button label="Leave this job" icon={LogOut} variant="destructive" onPress={leaveJob} />
    </ScreenScroll>
  );
}

import { formatCount } from '@cuelight/domain';
import Eye from 'lucide-react-native/icons/eye';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import Unlink from 'lucide-react-native/icons/unlink';
import type { ReactElement } from 'react';
import { useMessageCrew } from '../../components/crew/useMessageCrew';
import { SyncStatus } from '../../components/SyncStatus';
import { useRequest } from '../../hooks/useRequest';
import { useSession } from '../../hooks/useSession';
import { getCrewStatuses } from '../../store/sharing/crewSelectors';
import { revokeShareLink } from '../../store/sharing/shareActions';
import type { JobData } from '../../sync/AccountState';
import { Button } from '../../ui/Button';
import { useConfirm } from '../../ui/ConfirmProvider';
import { ErrorNotice, Notice } from '../../ui/Notice';
import { ScreenScroll } from '../../ui/Screen';
import { Section } from '../../ui/Section';
import { Text } from '../../ui/Text';
import { useToast } from '../../ui/ToastProvider';
import { CrewList } from './CrewList';
import { LinkCard } from './LinkCard';
import { MissingNameNotice } from './MissingNameNotice';

function RevokeButton({ jobId, crewCount }: { jobId: string; crewCount: number }): ReactElement {
  const session = useSession();
  const confirm = useConfirm();
  const showToast = useToast();
  const request = useRequest();

  async function revokeLink(): Promise<void> {
    const crewEffect = ` The job and its alarms leave the phones of your ${formatCount(crewCount, 'crew member')} when they next sync. They keep their own notes.`;
    const isConfirmed = await confirm({
      title: 'Turn off this link?',
      message: `The link stops working for good.${crewCount > 0 ? crewEffect : ''}`,
      confirmLabel: 'Turn it off',
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await request.run(async () => {
      await revokeShareLink(session, jobId);
      showToast({ message: 'Link turned off' });
    });
  }

  return (
    <>
      <ErrorNotice message={request.errorMessage} />
      <Button
        label="Turn off link"
        icon={Unlink}
        variant="destructive"
        isLoading={request.isPending}
        onPress={revokeLink}
      />
    </>
  );
}

export function ActiveLink({
  jobData,
  shareUrl,
}: {
  jobData: JobData;
  shareUrl: string;
}): ReactElement {
  const messageCrew = useMessageCrew();
  const statuses = getCrewStatuses(jobData);
  const latestCount = statuses.filter(({ hasLatestTimes }) => hasLatestTimes).length;
  const hasCrew = statuses.length > 0;

  return (
    <ScreenScroll>
      <SyncStatus />
      <MissingNameNotice />
      <LinkCard job={jobData.job} shareUrl={shareUrl} />
      <Notice
        icon={Eye}
        message="Anyone with the link can read the run sheet. Client details and pre-event notes stay private."
      />
      <Section title="Crew" detail={hasCrew && `${latestCount} of ${statuses.length} up to date`}>
        <CrewList statuses={statuses} />
        {hasCrew && (
          <Text variant="caption" color="textSecondary">
            A locked phone keeps its old times and alarms until Cuelight is opened on it.
          </Text>
        )}
        {latestCount < statuses.length && (
          <Button
            label="Message the crew"
            icon={MessageCircle}
            variant="soft"
            onPress={() => messageCrew(jobData, 'Here are the latest times')}
          />
        )}
      </Section>
      <RevokeButton jobId={jobData.job.id} crewCount={statuses.length} />
    </ScreenScroll>
  );
}

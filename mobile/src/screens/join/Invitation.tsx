import { formatDateRange, getMemberName, LIMITS, type SharedJobPreview } from '@cuelight/domain';
import { spacing } from '@cuelight/theme';
import BellRing from 'lucide-react-native/icons/bell-ring';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Clock from 'lucide-react-native/icons/clock';
import Mic from 'lucide-react-native/icons/mic';
import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Avatar } from '../../components/crew/Avatar';
import { useRequest } from '../../hooks/useRequest';
import { useAccount, useSession } from '../../hooks/useSession';
import { joinSharedJob } from '../../store/sharing/shareActions';
import { Button } from '../../ui/Button';
import { HeroCard } from '../../ui/HeroCard';
import { ListGroup } from '../../ui/ListGroup';
import { ListRow } from '../../ui/ListRow';
import { ErrorNotice, Notice } from '../../ui/Notice';
import { ScreenFooter, ScreenScroll } from '../../ui/Screen';
import { Column, Row } from '../../ui/Stack';
import { Text } from '../../ui/Text';
import { TextField } from '../../ui/TextField';

const ROLE_HEADINGS = { crew: 'You’re already on this job', owner: 'This is your own job' };

function JobCard({ preview }: { preview: SharedJobPreview }): ReactElement {
  const { job, role, ownerProfession } = preview;
  const ownerName = getMemberName({ displayName: preview.ownerName, role: 'owner' });
  return (
    <HeroCard>
      <Text variant="overline" color="primary">
        {role === null ? 'You’re invited to the crew' : ROLE_HEADINGS[role]}
      </Text>
      <Column gap="xs">
        <Text role="heading" variant="display">
          {job.title}
        </Text>
        <Text color="textSecondary">{formatDateRange(job.startDate, job.endDate)}</Text>
      </Column>
      <Row gap="md" style={styles.owner}>
        <Avatar name={ownerName} />
        <Column fills>
          <Text weight="semibold">{ownerName}</Text>
          <Text variant="caption" color="textSecondary">
            {[ownerProfession, 'Owner'].filter(Boolean).join(' · ')}
          </Text>
        </Column>
      </Row>
    </HeroCard>
  );
}

const CREW_FEATURES = (
  <ListGroup>
    <ListRow
      icon={Clock}
      title="The live run sheet"
      subtitle="It moves when the owner moves the day."
    />
    <ListRow icon={BellRing} title="Your own alarms" subtitle="They ring without signal." />
    <ListRow icon={Mic} title="Your own notes" subtitle="Only you can see them." />
  </ListGroup>
);

interface InvitationProps {
  token: string;
  preview: SharedJobPreview;
  onOpenJob(): void;
}

export function Invitation({ token, preview, onOpenJob }: InvitationProps): ReactElement {
  const session = useSession();
  const request = useRequest();
  const [name, setName] = useState('');
  const hasNoName = useAccount(({ user }) => user?.displayName === '');
  const canJoin = preview.role === null;

  async function joinJob(): Promise<void> {
    await joinSharedJob(session, token, name.trim());
    session.services.haptics.trigger('success');
    onOpenJob();
  }

  return (
    <>
      <ScreenScroll>
        <JobCard preview={preview} />
        {canJoin && (hasNoName || name !== '') && (
          <TextField
            label="Your name"
            hint="So that the owner knows who joined."
            value={name}
            onChangeText={setName}
            maxLength={LIMITS.nameCharacters}
            autoComplete="name"
            autoCapitalize="words"
          />
        )}
        {preview.role === 'owner' ? (
          <Notice
            tone="primary"
            icon={CircleCheck}
            message="The link works. Send it to your crew and they can join from here."
          />
        ) : (
          CREW_FEATURES
        )}
      </ScreenScroll>
      <ScreenFooter>
        <ErrorNotice message={request.errorMessage} />
        {canJoin ? (
          <>
            <Button
              label="Join"
              isLoading={request.isPending}
              onPress={() => request.run(joinJob)}
            />
            <Text variant="caption" color="textSecondary" align="center">
              Free for crew. You don’t need a plan.
            </Text>
          </>
        ) : (
          <Button label="Open job" onPress={onOpenJob} />
        )}
      </ScreenFooter>
    </>
  );
}

const styles = StyleSheet.create({ owner: { marginTop: spacing.md } });

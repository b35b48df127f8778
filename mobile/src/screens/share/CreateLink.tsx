import BellRing from 'lucide-react-native/icons/bell-ring';
import Eye from 'lucide-react-native/icons/eye';
import Link from 'lucide-react-native/icons/link';
import Lock from 'lucide-react-native/icons/lock';
import type { ReactElement } from 'react';
import { SyncStatus } from '../../components/SyncStatus';
import { useRequest } from '../../hooks/useRequest';
import { useSession } from '../../hooks/useSession';
import { createShareLink } from '../../store/sharing/shareActions';
import { Button } from '../../ui/Button';
import { HeroCard } from '../../ui/HeroCard';
import { ListGroup } from '../../ui/ListGroup';
import { ListRow } from '../../ui/ListRow';
import { ErrorNotice } from '../../ui/Notice';
import { ScreenFooter, ScreenScroll } from '../../ui/Screen';
import { Text } from '../../ui/Text';

export function CreateLink({ jobId }: { jobId: string }): ReactElement {
  const session = useSession();
  const request = useRequest();
  return (
    <>
      <ScreenScroll>
        <SyncStatus />
        <HeroCard>
          <Text variant="overline" color="primary">
            Crew link
          </Text>
          <Text role="heading" variant="title">
            Keep everyone on the same times
          </Text>
          <Text color="textSecondary">
            Send one link. Your crew see your changes as you make them, and they don’t need a plan.
          </Text>
        </HeroCard>
        <ListGroup>
          <ListRow
            icon={BellRing}
            title="Their own alarms and notes"
            subtitle="Crew can tick off shots, but only you can change the run sheet."
          />
          <ListRow
            icon={Eye}
            title="Open to anyone with the link"
            subtitle="It also opens in a browser, with times, titles and locations."
          />
          <ListRow
            icon={Lock}
            title="Client details stay private"
            subtitle="So do pre-event notes and notes on the day. Turn the link off whenever you like."
          />
        </ListGroup>
      </ScreenScroll>
      <ScreenFooter>
        <ErrorNotice message={request.errorMessage} />
        <Button
          label="Create link"
          icon={Link}
          isLoading={request.isPending}
          onPress={() => request.run(() => createShareLink(session, jobId))}
        />
      </ScreenFooter>
    </>
  );
}

import Briefcase from 'lucide-react-native/icons/briefcase';
import Calendar from 'lucide-react-native/icons/calendar';
import Link from 'lucide-react-native/icons/link';
import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import Ticket from 'lucide-react-native/icons/ticket';
import type { ReactElement } from 'react';
import { useRequest } from '../../hooks/useRequest';
import { useRuntime } from '../../hooks/useRuntime';
import { useAccount, useSession } from '../../hooks/useSession';
import { deleteAccount } from '../../store/account/accountActions';
import { Button } from '../../ui/Button';
import { useConfirm } from '../../ui/ConfirmProvider';
import { ListGroup } from '../../ui/ListGroup';
import { ListRow } from '../../ui/ListRow';
import { ErrorNotice, Notice } from '../../ui/Notice';
import { Screen, ScreenFooter, ScreenScroll } from '../../ui/Screen';
import { ScreenHeader } from '../../ui/ScreenHeader';
import { Section } from '../../ui/Section';

export function DeleteAccountScreen(): ReactElement {
  const runtime = useRuntime();
  const session = useSession();
  const confirm = useConfirm();
  const request = useRequest();
  const willRenew = useAccount((state) => Boolean(state.user?.planRenewsAt));

  async function confirmAndDelete(): Promise<void> {
    const isConfirmed = await confirm({
      title: 'Delete your account for good?',
      message: 'This can’t be undone.',
      confirmLabel: 'Delete everything',
      cancelLabel: 'Keep my account',
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await request.run(async () => {
      await deleteAccount(session);
      await runtime.signOut();
    });
  }

  return (
    <Screen>
      <ScreenHeader title="Delete account" exit="back" />
      <ScreenScroll>
        {willRenew && (
          <Notice
            tone="warning"
            message="Deleting your account doesn’t cancel your subscription. Cancel it in the store first."
            action={{
              label: 'Manage',
              onPress: () => void session.services.links.openSubscriptions(),
            }}
          />
        )}
        <Section title="What is deleted">
          <ListGroup>
            <ListRow
              icon={Briefcase}
              tone="neutral"
              title="Your jobs"
              subtitle="With their run sheets, checklists and alarms"
            />
            <ListRow
              icon={NotebookPen}
              tone="neutral"
              title="Your notes"
              subtitle="Export any markers you need first"
            />
            <ListRow
              icon={Link}
              tone="neutral"
              title="Your crew links"
              subtitle="Crew lose your jobs, and you leave theirs"
            />
            <ListRow
              icon={Calendar}
              tone="neutral"
              title="Calendar access"
              subtitle="Your Google Calendar itself is untouched"
            />
            <ListRow
              icon={Ticket}
              tone="neutral"
              title="Unused uploads and events"
              subtitle="They can’t be restored"
            />
          </ListGroup>
        </Section>
      </ScreenScroll>
      <ScreenFooter>
        <ErrorNotice message={request.errorMessage} />
        <Button
          label="Delete my account"
          variant="destructive"
          isLoading={request.isPending}
          onPress={() => void confirmAndDelete()}
        />
      </ScreenFooter>
    </Screen>
  );
}

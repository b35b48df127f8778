import { disconnectCalendarCallable } from '@cuelight/domain';
import type { ReactElement } from 'react';
import { useRequest } from '../../hooks/useRequest';
import { useSession } from '../../hooks/useSession';
import { Button } from '../../ui/Button';
import { useConfirm } from '../../ui/ConfirmProvider';
import { ErrorNotice } from '../../ui/Notice';
import { useToast } from '../../ui/ToastProvider';

export function DisconnectButton(): ReactElement {
  const session = useSession();
  const confirm = useConfirm();
  const showToast = useToast();
  const request = useRequest();

  async function disconnect(): Promise<void> {
    const isConfirmed = await confirm({
      title: 'Disconnect Google Calendar?',
      message: 'Cuelight loses access to your calendar. The jobs you already have stay.',
      confirmLabel: 'Disconnect',
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await request.run(async () => {
      await session.callFunction(disconnectCalendarCallable, {});
      showToast({ message: 'Calendar disconnected' });
    });
  }

  return (
    <>
      <ErrorNotice message={request.errorMessage} />
      <Button
        variant="outline"
        label="Disconnect calendar"
        isLoading={request.isPending}
        onPress={() => void disconnect()}
      />
    </>
  );
}

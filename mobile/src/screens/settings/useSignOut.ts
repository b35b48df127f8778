import { formatCount } from '@cuelight/domain';
import { useRuntime } from '../../hooks/useRuntime';
import { useSession } from '../../hooks/useSession';
import { useConfirm } from '../../ui/ConfirmProvider';

/** Asks first, and says what would be lost. */
export function useSignOut(): () => Promise<void> {
  const runtime = useRuntime();
  const { account } = useSession();
  const confirm = useConfirm();

  return async () => {
    const { pendingWriteCount } = account.getState();
    const isConfirmed = await confirm(
      pendingWriteCount > 0
        ? {
            title: 'Sign out before syncing?',
            message: `Signing out now loses ${formatCount(pendingWriteCount, 'change')} saved only on this phone. Go online first to keep everything.`,
            confirmLabel: 'Sign out and lose changes',
            cancelLabel: 'Stay signed in',
            isDestructive: true,
          }
        : {
            title: 'Sign out?',
            message:
              'Your jobs and notes stay in your account. Alarms on this phone stop until you sign in again.',
            confirmLabel: 'Sign out of Cuelight',
          },
    );
    if (isConfirmed) await runtime.signOut();
  };
}

import { useNavigation } from '@react-navigation/native';
import { useSession } from '../../hooks/useSession';
import { leaveJob } from '../../store/sharing/shareActions';
import type { JobData } from '../../sync/AccountState';
import { getUserMessage } from '../../sync/createFunctionCaller';
import { useConfirm } from '../../ui/ConfirmProvider';
import { useToast } from '../../ui/ToastProvider';

/** Asks, leaves the job and returns to Jobs. Never rejects. */
export function useLeaveJob({ job }: JobData): () => Promise<void> {
  const session = useSession();
  const navigation = useNavigation();
  const confirm = useConfirm();
  const showToast = useToast();

  return async () => {
    const isConfirmed = await confirm({
      title: `Leave “${job.title}”?`,
      message:
        'Its run sheet and alarms leave this phone. You keep your notes, and the link lets you join again.',
      confirmLabel: 'Leave job',
      isDestructive: true,
    });
    if (!isConfirmed) return;
    showToast({ message: 'Leaving…' });
    try {
      await leaveJob(session, job.id);
      navigation.navigate('Tabs', { screen: 'Jobs' }, { pop: true });
      showToast({ message: `You left “${job.title}”` });
    } catch (error) {
      showToast({ message: getUserMessage(error) });
    }
  };
}

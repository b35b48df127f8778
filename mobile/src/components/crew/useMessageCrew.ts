import { useSession } from '../../hooks/useSession';
import { messageCrew } from '../../store/sharing/shareActions';
import type { JobData } from '../../sync/AccountState';
import { useToast } from '../../ui/ToastProvider';

export function useMessageCrew(): (jobData: JobData, summary: string) => void {
  const session = useSession();
  const showToast = useToast();
  return (jobData, summary) => {
    messageCrew(session, jobData, summary).catch(() =>
      showToast({ message: 'Couldn’t open the share sheet. Try again from Share.' }),
    );
  };
}

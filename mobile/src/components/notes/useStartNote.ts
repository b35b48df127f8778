import { useNavigation } from '@react-navigation/native';
import { usePlanGate } from '../../hooks/usePlanGate';
import { useSession } from '../../hooks/useSession';
import { findNoteJob } from '../../store/notes/findNoteJob';
import { useConfirm } from '../../ui/ConfirmProvider';
import { useToast } from '../../ui/ToastProvider';

/** Stamps a note and starts listening before the screen opens. Without a job, it offers to add one. */
export function useStartNote(): () => void {
  const { account, notes, services } = useSession();
  const navigation = useNavigation();
  const confirm = useConfirm();
  const showToast = useToast();
  const openGatedAction = usePlanGate();

  async function offerToAddJob(): Promise<void> {
    const isConfirmed = await confirm({
      title: 'Notes start with a job',
      message:
        'On the day, tap the note button and speak. Each note is stamped to the second and exports as a marker for your edit.',
      confirmLabel: 'Add a job',
      cancelLabel: 'Not now',
    });
    if (isConfirmed) openGatedAction({ kind: 'addJob' });
  }

  return () => {
    const { jobs, hasLoadedJobs } = account.getState();
    const jobId = findNoteJob(jobs, services.clock.now())?.job.id;
    if (jobId === undefined && !hasLoadedJobs) {
      return showToast({ message: 'Your jobs haven’t loaded yet. Try again in a moment.' });
    }
    if (jobId === undefined) return void offerToAddJob();
    notes.composer.start(jobId, 'voice');
    services.haptics.trigger('impact');
    navigation.navigate('Notes', { jobId });
  };
}

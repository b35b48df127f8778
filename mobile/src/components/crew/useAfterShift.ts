import { buildSchedule, listScheduleChanges, summarizeScheduleChanges } from '@cuelight/domain';
import { useSession } from '../../hooks/useSession';
import { moveNotes } from '../../store/notes/noteActions';
import { getJobSchedule } from '../../store/timeline/getJobSchedule';
import type { JobData } from '../../sync/AccountState';
import type { Action } from '../../ui/Notice';
import { useToast } from '../../ui/ToastProvider';
import { useAskToMoveNotes } from '../notes/useAskToMoveNotes';
import { useMessageCrew } from './useMessageCrew';

interface AppliedShift {
  /** The job before the shift was written. */
  previous: JobData;
  message: string;
  undo(): void;
}

function summarizeShift(previous: JobData, shifted: JobData): string {
  return summarizeScheduleChanges(
    listScheduleChanges(
      buildSchedule(getJobSchedule(previous).scheduledItems),
      buildSchedule(getJobSchedule(shifted).scheduledItems),
    ),
  );
}

/** Asks whether earlier notes move too, then confirms the shift with Undo and "Tell crew". */
export function useAfterShift(): (shift: AppliedShift) => Promise<void> {
  const session = useSession();
  const showToast = useToast();
  const askToMoveNotes = useAskToMoveNotes();
  const messageCrew = useMessageCrew();

  return async ({ previous, message, undo }) => {
    const { jobs, notesByJobId } = session.account.getState();
    const shifted = jobs[previous.job.id];
    if (!shifted) return;
    const moves = await askToMoveNotes(
      notesByJobId[shifted.job.id] ?? [],
      getJobSchedule(previous).timedItems,
      getJobSchedule(shifted).timedItems,
    );

    function undoShift(): void {
      undo();
      void moveNotes(
        session,
        moves.map(({ note }) => ({ note, shiftMinutes: note.shiftMinutes })),
      );
    }

    const actions: Action[] = [{ label: 'Undo', onPress: undoShift }];
    // Someone can follow the link in a browser without having joined.
    if (shifted.job.shareToken !== null) {
      const onPress = (): void => messageCrew(shifted, summarizeShift(previous, shifted));
      actions.push({ label: 'Tell crew', onPress });
    }
    showToast({ message, actions });
  };
}

import type { JobSummary } from '@cuelight/domain';
import { radii, spacing } from '@cuelight/theme';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStore } from 'zustand';
import type { NoteJob } from '../../components/notes/NoteJobLoader';
import { useStampFormatter } from '../../components/notes/useStampFormatter';
import { useSession } from '../../hooks/useSession';
import type { NoteDraft } from '../../store/notes/createNoteComposer';
import { saveNote } from '../../store/notes/noteActions';
import { SCREEN_MARGIN } from '../../ui/Screen';
import { createStyles } from '../../ui/theme';
import { useToast } from '../../ui/ToastProvider';
import { IdleComposer } from './IdleComposer';
import { TextComposer } from './TextComposer';
import { VoiceComposer } from './VoiceComposer';

const COMPOSERS = {
  starting: VoiceComposer,
  listening: VoiceComposer,
  finishing: VoiceComposer,
  typing: TextComposer,
  voiceFailed: TextComposer,
  editing: TextComposer,
};

function DraftComposer({ draft, job }: { draft: NoteDraft; job: JobSummary }): ReactElement {
  const session = useSession();
  const showToast = useToast();
  const formatStamp = useStampFormatter(job);
  const Composer = COMPOSERS[draft.mode];

  function discardNote(): void {
    session.notes.composer.discard();
    showToast({
      message: 'Note deleted',
      actions: [{ label: 'Undo', onPress: () => void saveNote(session, draft.note) }],
    });
  }

  return (
    <Composer draft={draft} stamp={formatStamp(draft.note.capturedAt)} onDiscard={discardNote} />
  );
}

/** A former job takes no new notes, so its panel shows only while one is edited. */
export function ComposerPanel({ job, isFormer }: NoteJob): ReactElement | null {
  const styles = useStyles();
  const { bottom } = useSafeAreaInsets();
  const draft = useStore(useSession().notes.composer.store, (state) =>
    state.draft?.note.jobId === job.id ? state.draft : null,
  );
  if (isFormer && !draft) return null;
  return (
    <View style={[styles.panel, { paddingBottom: bottom + spacing.md }]}>
      {draft ? (
        <DraftComposer key={draft.note.id} draft={draft} job={job} />
      ) : (
        <IdleComposer job={job} />
      )}
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  panel: {
    gap: spacing.sm,
    paddingHorizontal: SCREEN_MARGIN,
    paddingTop: spacing.lg,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colors.surface,
    boxShadow: `0 0 0 1px ${colors.border}, 0 -4px 16px ${colors.shadow}`,
  },
}));

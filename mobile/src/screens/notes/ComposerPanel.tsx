import type { FieldNote } from '@cuelight/domain';
import { radii, spacing } from '@cuelight/theme';
import Trash from 'lucide-react-native/icons/trash-2';
import { useEffect, useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStore } from 'zustand';
import type { NoteJob } from '../../components/notes/NoteJobLoader';
import { useStampFormatter } from '../../components/notes/useStampFormatter';
import { useSession } from '../../hooks/useSession';
import type { NoteDraft } from '../../store/notes/createNoteComposer';
import { saveNote } from '../../store/notes/noteActions';
import { Notice } from '../../ui/Notice';
import { SCREEN_MARGIN } from '../../ui/Screen';
import { createStyles } from '../../ui/theme';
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

/** Undo is inline, because a toast would cover the record button. */
export function ComposerPanel({ job, isFormer }: NoteJob): ReactElement {
  const styles = useStyles();
  const session = useSession();
  const { bottom } = useSafeAreaInsets();
  const formatStamp = useStampFormatter(job);
  const [deletedNote, setDeletedNote] = useState<FieldNote | null>(null);
  const draft = useStore(session.notes.composer.store, (state) =>
    state.draft?.note.jobId === job.id ? state.draft : null,
  );
  const draftId = draft?.note.id;
  useEffect(() => {
    if (draftId !== undefined) setDeletedNote(null);
  }, [draftId]);

  function renderDraft(openDraft: NoteDraft): ReactElement {
    const { note, mode } = openDraft;
    const Composer = COMPOSERS[mode];
    function discardNote(): void {
      session.notes.composer.discard();
      setDeletedNote(note);
    }
    return (
      <Composer
        key={note.id}
        draft={openDraft}
        stamp={formatStamp(note.capturedAt)}
        onDiscard={discardNote}
      />
    );
  }

  function restoreNote(note: FieldNote): void {
    void saveNote(session, note);
    setDeletedNote(null);
  }

  // A former job takes no new notes, so its panel shows only while one is edited.
  const hasPanel = draft !== null || !isFormer;
  return (
    <View style={!hasPanel && { paddingBottom: bottom }}>
      {deletedNote && (
        <View style={styles.undo}>
          <Notice
            tone="primary"
            icon={Trash}
            message="Note deleted"
            action={{ label: 'Undo', onPress: () => restoreNote(deletedNote) }}
          />
        </View>
      )}
      {hasPanel && (
        <View style={[styles.panel, { paddingBottom: bottom + spacing.md }]}>
          {draft ? renderDraft(draft) : <IdleComposer job={job} />}
        </View>
      )}
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  undo: { paddingHorizontal: SCREEN_MARGIN, paddingVertical: spacing.sm },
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

import {
  findListedNoteContext,
  formatNoteContext,
  getNoteTime,
  type FieldNote,
} from '@cuelight/domain';
import { spacing } from '@cuelight/theme';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import { useMemo, type ReactElement } from 'react';
import { FlatList, ScrollView, StyleSheet } from 'react-native';
import { useStore } from 'zustand';
import type { NoteJob } from '../../components/notes/NoteJobLoader';
import { useDevice } from '../../hooks/useRuntime';
import { useAccount, useSession } from '../../hooks/useSession';
import { MessageState } from '../../ui/MessageState';
import { SCREEN_MARGIN } from '../../ui/Screen';
import { Skeleton } from '../../ui/Skeleton';
import { NoteCard } from './NoteCard';

function EmptyNotes({ isFormer }: Pick<NoteJob, 'isFormer'>): ReactElement {
  const isOnline = useDevice((state) => state.isOnline);
  const isLive = useAccount((state) => state.listenerStatus === 'live');
  if (!isFormer) {
    return (
      <MessageState
        icon={NotebookPen}
        title="No notes yet"
        message="Note a moment as it happens. Afterwards, export your notes as markers for your edit."
      />
    );
  }
  if (!isOnline) {
    return (
      <MessageState
        icon={CloudOff}
        tone="neutral"
        title="No notes on this phone"
        message="Any that you took appear as soon as you’re back online."
      />
    );
  }
  if (!isLive) return <Skeleton heights={[72, 72, 72]} />;
  return (
    <MessageState
      icon={NotebookPen}
      tone="neutral"
      title="No notes"
      message="You didn’t take any notes on this job."
    />
  );
}

type NoteListProps = NoteJob & { notes: FieldNote[] };

/** Inverted, so that the latest note stays in view above the panel and the keyboard. */
function NoteCards({ job, timedItems, notes }: NoteListProps): ReactElement {
  const { composer } = useSession().notes;
  const draftId = useStore(composer.store, ({ draft }) => draft?.note.id);
  const newestFirst = useMemo(
    () => [...notes].sort((first, second) => getNoteTime(second) - getNoteTime(first)),
    [notes],
  );

  function renderNote({ item: note }: { item: FieldNote }): ReactElement {
    const context = findListedNoteContext(timedItems, note);
    return (
      <NoteCard
        note={note}
        job={job}
        contextLabel={context && formatNoteContext(context)}
        isSelected={note.id === draftId}
        onPress={() => composer.edit(note)}
      />
    );
  }

  return (
    <FlatList
      inverted
      data={newestFirst}
      keyExtractor={({ id }) => id}
      renderItem={renderNote}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
    />
  );
}

export function NoteList(props: NoteListProps): ReactElement {
  const hasDraft = useStore(useSession().notes.composer.store, ({ draft }) => draft !== null);
  if (props.notes.length > 0) return <NoteCards {...props} />;
  return (
    <ScrollView contentContainerStyle={styles.content}>
      {!hasDraft && <EmptyNotes isFormer={props.isFormer} />}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  // In an inverted list, `flex-end` is the top.
  content: {
    flexGrow: 1,
    justifyContent: 'flex-end',
    paddingHorizontal: SCREEN_MARGIN,
    paddingVertical: spacing.sm,
  },
});

import { findNoteContext, formatNoteContext, getNoteTime, type FieldNote } from '@cuelight/domain';
import { spacing } from '@cuelight/theme';
import { FlashList, type FlashListRef } from '@shopify/flash-list';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import { useEffect, useMemo, useRef, type ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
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

export function NoteList({
  job,
  timedItems,
  isFormer,
  notes,
}: NoteJob & { notes: FieldNote[] }): ReactElement {
  const { composer } = useSession().notes;
  const draftId = useStore(composer.store, ({ draft }) => draft?.note.id);
  const list = useRef<FlashListRef<FieldNote>>(null);
  const sortedNotes = useMemo(
    () => [...notes].sort((first, second) => getNoteTime(first) - getNoteTime(second)),
    [notes],
  );

  const newestId = notes.at(-1)?.id;
  useEffect(() => {
    list.current?.scrollToEnd({ animated: false });
  }, [newestId]);

  function renderNote({ item: note }: { item: FieldNote }): ReactElement {
    const context = findNoteContext(timedItems, getNoteTime(note));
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

  if (notes.length === 0) {
    return (
      <ScrollView contentContainerStyle={[styles.content, styles.empty]}>
        {draftId === undefined && <EmptyNotes isFormer={isFormer} />}
      </ScrollView>
    );
  }
  return (
    <FlashList
      ref={list}
      data={sortedNotes}
      keyExtractor={({ id }) => id}
      renderItem={renderNote}
      onLoad={() => list.current?.scrollToEnd({ animated: false })}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: SCREEN_MARGIN, paddingTop: spacing.sm, paddingBottom: spacing.lg },
  empty: { flexGrow: 1 },
});

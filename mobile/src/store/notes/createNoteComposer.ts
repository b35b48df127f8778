import { fieldNoteSchema, LIMITS, type FieldNote } from '@cuelight/domain';
import { z } from 'zod';
import { createStore, type StoreApi } from 'zustand';
import type { SessionContext } from '../SessionContext';
import { deleteNote, saveNote } from './noteActions';

const draftSchema = z.object({
  note: fieldNoteSchema,
  /**
   * `starting` waits for the microphone permission and `finishing` for the last transcript.
   * `voiceFailed` is typing after a failed recognition, and `editing` is for an earlier note.
   */
  mode: z.enum(['starting', 'listening', 'finishing', 'typing', 'voiceFailed', 'editing']),
});
export type NoteDraft = z.infer<typeof draftSchema>;

/** The one note that is being spoken, typed or edited. Only `discard` and `cancel` lose its text. */
export interface NoteComposer {
  /** Stored on each change, so that the next launch saves a draft that a kill interrupted. */
  store: StoreApi<{ draft: NoteDraft | null }>;
  volume: StoreApi<{ level: number }>;
  /** Stamps a new note with the current time. Without the microphone, `voice` starts typing. */
  start(jobId: string, source: FieldNote['source']): void;
  edit(note: FieldNote): void;
  setText(text: string): void;
  switchToTyping(): void;
  /** Saves the note once the last transcript has arrived. */
  stopListening(): void;
  save(): void;
  /** Deletes the note, saved or not. */
  discard(): void;
  /** Ends an edit and keeps the saved text. */
  cancel(): void;
}

export function createNoteComposer(context: SessionContext): NoteComposer {
  const { clock, lifecycle, speech } = context.services;
  const store = context.createLocalStore('noteDraft', z.object({ draft: draftSchema.nullable() }), {
    draft: null,
  });
  const volume = createStore(() => ({ level: 0 }));

  function getDraft(): NoteDraft | null {
    return store.getState().draft;
  }

  function isRecognizing(): boolean {
    const mode = getDraft()?.mode;
    return mode === 'listening' || mode === 'finishing';
  }

  function updateDraft(changes: Partial<FieldNote>, mode?: NoteDraft['mode']): void {
    const draft = getDraft();
    if (!draft) return;
    store.setState({ draft: { note: { ...draft.note, ...changes }, mode: mode ?? draft.mode } });
  }

  function setText(text: string): void {
    updateDraft({ text: text.slice(0, LIMITS.notesCharacters) });
  }

  function stopRecognizer(): void {
    if (getDraft()?.mode === 'listening') speech.stop();
  }

  /** Storage runs in order, so the note's write is stored before the draft is cleared. */
  function closeDraft(writeNote?: typeof saveNote): void {
    const draft = getDraft();
    if (!draft) return;
    stopRecognizer();
    void writeNote?.(context, draft.note);
    store.setState({ draft: null });
  }

  function switchToTyping(mode: 'typing' | 'voiceFailed'): void {
    updateDraft(getDraft()?.note.text ? {} : { source: 'typed' }, mode);
  }

  function endRecognition(error: Error | null): void {
    const draft = getDraft();
    if (!error && (draft?.note.text || draft?.mode === 'finishing')) return closeDraft(saveNote);
    switchToTyping('voiceFailed');
    const note = getDraft()?.note;
    if (note) void saveNote(context, note);
  }

  function startListening(noteId: string): void {
    // A stopped recognizer still reports, possibly after the next draft has started.
    const isCurrent = (): boolean => getDraft()?.note.id === noteId && isRecognizing();
    updateDraft({}, 'listening');
    volume.setState({ level: 0 });
    speech.start({
      onTranscript: (text) => isCurrent() && setText(text),
      onVolume: (level) => isCurrent() && volume.setState({ level }),
      onEnd: (error) => isCurrent() && endRecognition(error),
    });
  }

  async function requestMicrophone(noteId: string): Promise<void> {
    const status = await context.device.requestPermission('microphone').catch(() => 'denied');
    const draft = getDraft();
    if (draft?.note.id !== noteId || draft.mode !== 'starting') return;
    if (status === 'granted') startListening(noteId);
    else switchToTyping('typing');
  }

  function start(jobId: string, source: FieldNote['source']): void {
    const note: FieldNote = {
      id: context.createId(),
      jobId,
      authorId: context.uid,
      text: '',
      capturedAt: clock.now(),
      shiftedWithDay: false,
      shiftMinutes: 0,
      source,
      deleted: false,
      updatedAt: 0,
    };
    closeDraft(saveNote);
    store.setState({ draft: { note, mode: 'starting' } });
    const { microphone } = context.device.store.getState().permissions;
    if (source === 'typed' || microphone === 'denied') switchToTyping('typing');
    else if (microphone === 'granted') startListening(note.id);
    else void requestMicrophone(note.id);
  }

  closeDraft(saveNote);
  context.onStop(lifecycle.onBackground(() => isRecognizing() && closeDraft(saveNote)));
  context.onStop(stopRecognizer);

  return {
    store,
    volume,
    start,
    setText,
    edit(note) {
      if (getDraft()?.note.id === note.id) return;
      closeDraft(saveNote);
      store.setState({ draft: { note, mode: 'editing' } });
    },
    switchToTyping() {
      stopRecognizer();
      switchToTyping('typing');
    },
    stopListening() {
      if (getDraft()?.mode !== 'listening') return closeDraft(saveNote);
      stopRecognizer();
      updateDraft({}, 'finishing');
    },
    save: () => closeDraft(saveNote),
    discard: () => closeDraft(deleteNote),
    cancel: () => closeDraft(),
  };
}

import type { FieldNote, NoteMove } from '@cuelight/domain';
import { buildSetPatch, buildUpdatePatch } from '../../sync/patches';
import type { SessionContext } from '../SessionContext';

type NoteSession = Pick<SessionContext, 'account' | 'write'>;

const WRITE_DESCRIPTION = 'Your note';

function findSavedNote({ account }: NoteSession, note: FieldNote): FieldNote | undefined {
  return account.getState().notesByJobId[note.jobId]?.find(({ id }) => id === note.id);
}

/** Creates the note, or updates its text if that changed. */
export async function saveNote(context: NoteSession, note: FieldNote): Promise<void> {
  const text = note.text.trim();
  const savedNote = findSavedNote(context, note);
  if (savedNote?.text === text) return;
  await context.write(WRITE_DESCRIPTION, [
    savedNote
      ? buildUpdatePatch('notes', note.jobId, note.id, { text })
      : buildSetPatch('notes', note.jobId, { ...note, text }),
  ]);
}

/** `saveNote` undoes it. */
export async function deleteNote(context: NoteSession, note: FieldNote): Promise<void> {
  if (!findSavedNote(context, note)) return;
  await context.write(WRITE_DESCRIPTION, [
    buildUpdatePatch('notes', note.jobId, note.id, { deleted: true }),
  ]);
}

export function moveNotes(context: NoteSession, moves: readonly NoteMove[]): Promise<void> {
  const patches = moves.map(({ note, shiftMinutes }) =>
    buildUpdatePatch('notes', note.jobId, note.id, {
      shiftMinutes,
      shiftedWithDay: shiftMinutes !== 0,
    }),
  );
  return context.write('Moving your notes', patches);
}

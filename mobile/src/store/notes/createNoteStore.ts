import type { SessionContext } from '../SessionContext';

export type NoteStore = object;

export function createNoteStore(_context: SessionContext): NoteStore {
  return {};
}

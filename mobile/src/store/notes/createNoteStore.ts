import type { StoreApi } from 'zustand';
import type { SessionContext } from '../SessionContext';
import { createNoteComposer, type NoteComposer } from './createNoteComposer';
import { DEFAULT_EXPORT_CHOICES, exportChoicesSchema, type ExportChoices } from './exportChoices';

export interface NoteStore {
  composer: NoteComposer;
  exportChoices: StoreApi<ExportChoices>;
}

export function createNoteStore(context: SessionContext): NoteStore {
  return {
    composer: createNoteComposer(context),
    exportChoices: context.createLocalStore(
      'exportChoices',
      exportChoicesSchema,
      DEFAULT_EXPORT_CHOICES,
    ),
  };
}

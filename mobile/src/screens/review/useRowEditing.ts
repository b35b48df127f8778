import {
  buildEmptyRow,
  insertDraftRow,
  LIMITS,
  removeDraftRow,
  setDraftRow,
  type DraftRow,
  type Review,
  type UploadInReview,
} from '@cuelight/domain';
import { useState } from 'react';
import { useSession } from '../../hooks/useSession';
import { updateDraft } from '../../store/imports/importActions';
import { useToast } from '../../ui/ToastProvider';

/** Each row's `dayOffset` counts from the job's start date, as in `Review`. */
export interface RowActions {
  editRow(row: DraftRow): void;
  pickTime(row: DraftRow): void;
  addRow(title: string): void;
  saveRow(row: DraftRow): void;
  deleteRow(row: DraftRow): void;
  setItemRemoved(itemId: string, isRemoved: boolean): void;
}

interface RowEditing {
  actions: RowActions;
  openEditor: { kind: 'row' | 'newRow' | 'time'; row: DraftRow } | null;
  closeEditor(): void;
}

export function useRowEditing(upload: UploadInReview, review: Review): RowEditing {
  const session = useSession();
  const showToast = useToast();
  const [openEditor, setOpenEditor] = useState<RowEditing['openEditor']>(null);

  function toSheetRow(row: DraftRow): DraftRow {
    return { ...row, dayOffset: row.dayOffset - review.firstDayOffset };
  }

  const actions: RowActions = {
    editRow: (row) => setOpenEditor({ kind: 'row', row }),
    pickTime: (row) => setOpenEditor({ kind: 'time', row }),
    addRow(title) {
      const row = buildEmptyRow(session.createId(), review.firstDayOffset);
      setOpenEditor({
        kind: 'newRow',
        row: { ...row, title: title.slice(0, LIMITS.titleCharacters) },
      });
    },
    saveRow: (row) => updateDraft(session, upload, (draft) => setDraftRow(draft, toSheetRow(row))),
    deleteRow(row) {
      const index = review.rows.findIndex((reviewRow) => reviewRow.row.id === row.id);
      updateDraft(session, upload, (draft) => removeDraftRow(draft, row.id));
      const restoreRow = (): void =>
        updateDraft(session, upload, (draft) => insertDraftRow(draft, toSheetRow(row), index));
      showToast({
        message: `Deleted “${row.title}”.`,
        actions: [{ label: 'Undo', onPress: restoreRow }],
      });
    },
    setItemRemoved: (itemId, isRemoved) =>
      updateDraft(session, upload, (draft) => ({
        ...draft,
        isRemovedByItemId: { ...draft.isRemovedByItemId, [itemId]: isRemoved },
      })),
  };

  return { actions, openEditor, closeEditor: () => setOpenEditor(null) };
}

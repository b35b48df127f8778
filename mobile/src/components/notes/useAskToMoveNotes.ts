import {
  formatCount,
  listNoteMoves,
  type FieldNote,
  type NoteMove,
  type TimedItem,
} from '@cuelight/domain';
import { useSession } from '../../hooks/useSession';
import { moveNotes } from '../../store/notes/noteActions';
import { useConfirm } from '../../ui/ConfirmProvider';

/** Resolves to the moves that were made. Each holds its note as it was before the move. */
type AskToMoveNotes = (
  notes: readonly FieldNote[],
  previousItems: readonly TimedItem[],
  shiftedItems: readonly TimedItem[],
) => Promise<NoteMove[]>;

/** Asks only when the shift moved the item of at least one note. */
export function useAskToMoveNotes(): AskToMoveNotes {
  const session = useSession();
  const confirm = useConfirm();
  return async (notes, previousItems, shiftedItems) => {
    const moves = listNoteMoves(notes, previousItems, shiftedItems);
    if (moves.length === 0) return [];
    const isConfirmed = await confirm({
      title: `Move ${formatCount(moves.length, 'earlier note')} too?`,
      message:
        'Moved notes stay with their items on the run sheet. Markers still use the time you took each note, unless you choose otherwise.',
      confirmLabel: 'Move notes',
      cancelLabel: 'Keep their times',
    });
    if (!isConfirmed) return [];
    void moveNotes(session, moves);
    return moves;
  };
}

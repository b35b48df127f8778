import type { FieldNote } from '../schemas';
import { clampShiftMinutes } from '../shift/jobShift';
import { MINUTE_MS } from '../time';
import type { TimedItem } from '../timeline/types';

export interface NoteContext {
  relation: 'before' | 'during' | 'after';
  timedItem: TimedItem;
}

export interface NoteMove {
  note: FieldNote;
  /** The note's total shift after the move. */
  shiftMinutes: number;
}

/** The time that a note is listed under: its stamp plus the moves that its author confirmed. */
export function getNoteTime(note: Pick<FieldNote, 'capturedAt' | 'shiftMinutes'>): number {
  return note.capturedAt + note.shiftMinutes * MINUTE_MS;
}

/**
 * Finds the item that `instant` falls in; of overlapping items, the one that started last. In a
 * gap it finds the preceding item. Returns `null` when `timedItems` is empty.
 */
export function findNoteContext(
  timedItems: readonly TimedItem[],
  instant: number,
): NoteContext | null {
  const startedItems = timedItems.filter(({ start }) => start <= instant).reverse();
  const currentItem = startedItems.find(({ currentUntil }) => instant < currentUntil);
  if (currentItem) return { relation: 'during', timedItem: currentItem };
  if (startedItems[0]) return { relation: 'after', timedItem: startedItems[0] };
  return timedItems[0] ? { relation: 'before', timedItem: timedItems[0] } : null;
}

/** Like `findNoteContext`, but a moved note stays in the item that moved as far as it did. */
export function findListedNoteContext(
  timedItems: readonly TimedItem[],
  note: Pick<FieldNote, 'capturedAt' | 'shiftMinutes'>,
): NoteContext | null {
  const instant = getNoteTime(note);
  if (note.shiftMinutes !== 0) {
    const movedItems = timedItems.filter(({ shiftMinutes }) => shiftMinutes === note.shiftMinutes);
    const context = findNoteContext(movedItems, instant);
    if (context?.relation === 'during') return context;
  }
  return findNoteContext(timedItems, instant);
}

/** "Ceremony", "Before Ceremony" or "After Ceremony". */
export function formatNoteContext({ relation, timedItem: { item } }: NoteContext): string {
  if (relation === 'during') return item.title;
  return `${relation === 'before' ? 'Before' : 'After'} ${item.title}`;
}

/** Lists the notes whose item a shift moved, each with the shift that keeps it in that item. */
export function listNoteMoves(
  notes: readonly FieldNote[],
  previousItems: readonly TimedItem[],
  shiftedItems: readonly TimedItem[],
): NoteMove[] {
  const startsById = new Map(shiftedItems.map(({ item, start }) => [item.id, start]));
  return notes.flatMap((note) => {
    const previous = findListedNoteContext(previousItems, note)?.timedItem;
    if (!previous) return [];
    const movedMs = (startsById.get(previous.item.id) ?? previous.start) - previous.start;
    const shiftMinutes = clampShiftMinutes(note.shiftMinutes + Math.round(movedMs / MINUTE_MS));
    return shiftMinutes === note.shiftMinutes ? [] : [{ note, shiftMinutes }];
  });
}

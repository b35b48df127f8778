import type { RowWarning } from '@cuelight/domain';
import type { DayMention } from '../language/days';
import type { TimeMention } from '../language/times';

/** A row as written. Its day, and morning or afternoon, depend on the rows around it. */
export interface Draft {
  kind: 'draft';
  /** Null when the row has no time or one that cannot be read. */
  time: TimeMention | null;
  /** The row has no time of its own: it starts with, or at the end of, the row above. */
  followsPrevious: boolean;
  durationMinutes: number | null;
  title: string;
  location: string | null;
  notes: string[];
  sourceLines: string[];
  timeConfidence: number;
  titleConfidence: number;
  warnings: RowWarning[];
  /** The y of the row on its page. */
  middle: number;
}

/** The following drafts are on this day. `text` is empty for a day that a row names itself. */
export interface DayEntry {
  kind: 'day';
  day: DayMention;
  text: string;
}

/** Text that belongs to no row. */
export interface TextEntry {
  kind: 'text';
  text: string;
}

export type Entry = Draft | DayEntry | TextEntry;

export function isDraft(entry: Entry): entry is Draft {
  return entry.kind === 'draft';
}

/** Separates schedules that run in parallel, so that the second may start earlier. */
export const TRACK_BREAK: TextEntry = { kind: 'text', text: '' };

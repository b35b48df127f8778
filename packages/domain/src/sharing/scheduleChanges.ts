import { formatCount } from '../formatCount';
import { formatShiftDirection } from '../shift/jobShift';
import { MINUTE_MS } from '../time';
import type { ScheduleEntry } from './schedule';

export type ScheduleChange =
  | { kind: 'added'; entry: ScheduleEntry }
  | { kind: 'removed'; entry: ScheduleEntry }
  | { kind: 'edited'; entry: ScheduleEntry; previous: ScheduleEntry };

function isSameEntry(first: ScheduleEntry, second: ScheduleEntry): boolean {
  return (
    first.title === second.title &&
    first.location === second.location &&
    first.start === second.start &&
    first.end === second.end
  );
}

/** Lists the changes in the order of `schedule`, with the removals last. */
export function listScheduleChanges(
  previousSchedule: readonly ScheduleEntry[],
  schedule: readonly ScheduleEntry[],
): ScheduleChange[] {
  const unmatchedEntries = new Map(previousSchedule.map((entry) => [entry.id, entry]));
  const changes: ScheduleChange[] = [];
  for (const entry of schedule) {
    const previous = unmatchedEntries.get(entry.id);
    unmatchedEntries.delete(entry.id);
    if (!previous) changes.push({ kind: 'added', entry });
    else if (!isSameEntry(previous, entry)) changes.push({ kind: 'edited', entry, previous });
  }
  for (const entry of unmatchedEntries.values()) changes.push({ kind: 'removed', entry });
  return changes;
}

/** Returns `null` unless the change moves a start time. */
function getMovedMinutes(change: ScheduleChange): number | null {
  if (change.kind !== 'edited') return null;
  const { entry, previous } = change;
  if (entry.start === null || previous.start === null || entry.start === previous.start)
    return null;
  return Math.round((entry.start - previous.start) / MINUTE_MS);
}

const CHANGE_VERBS = { added: 'added', removed: 'removed', edited: 'changed' } as const;

/** "12 items moved 15 min later", "“Vows” added" or "3 items changed". */
export function summarizeScheduleChanges(changes: readonly ScheduleChange[]): string {
  const [first] = changes;
  if (!first) return 'No times changed';
  const subject =
    changes.length === 1 ? `“${first.entry.title}”` : formatCount(changes.length, 'item');
  const minutes = getMovedMinutes(first);
  if (minutes !== null && changes.every((change) => getMovedMinutes(change) === minutes)) {
    return `${subject} moved ${formatShiftDirection(minutes)}`;
  }
  const hasOneKind = changes.every(({ kind }) => kind === first.kind);
  return `${subject} ${CHANGE_VERBS[hasOneKind ? first.kind : 'edited']}`;
}

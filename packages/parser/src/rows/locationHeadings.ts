import { parseLabelledValue } from '../language/fieldNames';
import { countWords, trimDecoration } from '../language/phrases';
import { getShare, splitWhere } from '../statistics';
import { isPlaceName } from './listFields';
import { type Entry, isDraft } from './types';

const LONGEST_NAME_WORDS = 3;

function setLocations(entries: Entry[], location: string): void {
  for (const draft of entries.filter(isDraft)) draft.location ??= trimDecoration(location);
}

/** Returns the texts above the first row of `entries`. */
function listHeadings(entries: Entry[]): string[] {
  const headings = entries.slice(0, Math.max(0, entries.findIndex(isDraft)));
  return headings.flatMap((entry) => (entry.kind === 'text' && entry.text) || []);
}

/** Schedules that are side by side, each under the name of a room, take those as locations. */
export function applyColumnHeadings(panels: Entry[][]): void {
  const headings = panels.map((panel) => listHeadings(panel).at(-1) ?? '');
  const areNames = headings.every((text) => text !== '' && countWords(text) <= LONGEST_NAME_WORDS);
  if (!areNames || getShare(headings, isPlaceName) <= 0.5) return;
  for (const [index, panel] of panels.entries()) setLocations(panel, headings[index] ?? '');
}

/**
 * Where several groups of rows are each under a line such as "Room: Loft", they take its location.
 * A single such line is the venue of the whole event.
 */
export function applyLocationHeadings(entries: Entry[]): void {
  const groups = splitWhere(
    entries,
    (previous, next) => isDraft(previous) && next.kind !== 'draft' && next.text !== '',
  );
  const sections = groups.flatMap((group) => {
    const label = listHeadings(group)
      .map(parseLabelledValue)
      .findLast((labelled) => labelled?.field === 'location');
    return label ? { group, location: label.value } : [];
  });
  if (sections.length < 2) return;
  for (const { group, location } of sections) setLocations(group, location);
}

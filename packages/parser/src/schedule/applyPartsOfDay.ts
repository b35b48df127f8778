import type { Clock } from '../language/clocks';
import { type Entry, isDraft } from '../rows/types';

interface PartOfDay {
  heading: RegExp;
  meridiem: Clock['meridiem'];
  /** Other hours, such as 1 under "Evening", are left to the order of the rows. */
  hours: number[];
}

const NON_LETTERS = /\P{L}+/gu;
const PARTS_OF_DAY: PartOfDay[] = [
  { heading: /^(?:morning|am)(?: session)?$/i, meridiem: 'am', hours: [5, 6, 7, 8, 9, 10, 11] },
  { heading: /^(?:afternoon|pm)(?: session)?$/i, meridiem: 'pm', hours: [12, 1, 2, 3, 4, 5, 6] },
  { heading: /^evening(?: session)?$/i, meridiem: 'pm', hours: [5, 6, 7, 8, 9, 10, 11] },
];

/** Gives the first time under a heading such as "Morning" its am or pm. The rest follow from it. */
export function applyPartsOfDay(entries: Entry[]): void {
  for (const [index, entry] of entries.entries()) {
    const next = entries[index + 1];
    if (entry.kind !== 'text' || !next || !isDraft(next) || !next.time?.start) continue;
    const { start } = next.time;
    const part = PARTS_OF_DAY.find(({ heading }) =>
      heading.test(entry.text.replace(NON_LETTERS, ' ').trim()),
    );
    if (start.meridiem === null && part?.hours.includes(start.hour)) {
      next.time = { ...next.time, start: { ...start, meridiem: part.meridiem } };
    }
  }
}
